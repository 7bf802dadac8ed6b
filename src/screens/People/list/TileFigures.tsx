import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { StarShape } from '../../../components/StarShape';
import { Text } from '../../../components/Text';
import { isKindHidden } from '../../../domain/entry';
import { NAME_RULE, type Person } from '../../../domain/person';
import { countNormalizedGraphemes } from '../../../domain/text';
import { formatNet } from '../../../i18n/phrases';
import { useLayout } from '../../../theme/layout';
import { SPACING } from '../../../theme/tokens';
import type { PersonFigures } from './usePersonFigures';

/** A longer name is set smaller, so that it breaks between words rather than inside one. */
const MAX_FULL_SIZE_NAME_LENGTHS = { compact: 8, regular: 10, expanded: 12 };

interface TileTextProps {
  person: Person;
  figures: PersonFigures;
}

/** A tile's name, today's score and streak. */
export function TileText({ person, figures: { counts, streak, goal } }: TileTextProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, sizeClass } = useLayout();
  const isNameLong =
    countNormalizedGraphemes(person.name, NAME_RULE) > MAX_FULL_SIZE_NAME_LENGTHS[sizeClass];
  const nameVariant = isNameLong ? 'iconLabel' : 'control';
  const figureVariant = isLargeText ? 'control' : 'iconLabel';
  const isStarsOnly = isKindHidden(person, 'setback');

  return (
    <View style={styles.text}>
      <Text variant={isLargeText ? 'bodyStrong' : nameVariant}>{person.name}</Text>
      <View style={styles.figures}>
        {isStarsOnly && <StarShape size={isLargeText ? 20 : 12} />}
        <Text variant={figureVariant} color="textSecondary" style={styles.figureText}>
          <Text variant={figureVariant}>
            {isStarsOnly ? t('common.number', { value: counts.starCount }) : formatNet(counts)}
          </Text>
          {t('common.separator')}
          {t('common.count.day', { count: streak })}
        </Text>
        {goal?.status === 'achieved' && <Icon glyph={CheckIcon} size={isLargeText ? 20 : 12} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    paddingLeft: 6,
    paddingRight: 2,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  figureText: { flexShrink: 1 },
});
