import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { StarShape } from '../../../components/StarShape';
import { Text } from '../../../components/Text';
import { isKindHidden } from '../../../domain/entry';
import type { Person } from '../../../domain/person';
import { formatNet } from '../../../i18n/phrases';
import { layoutStyles, useLayout } from '../../../theme/layout';
import type { PersonFigures } from './usePersonFigures';

interface TileFiguresProps {
  person: Person;
  figures: PersonFigures;
}

/** Today's score and the streak. */
export function TileFigures({
  person,
  figures: { counts, streak, goal },
}: TileFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const variant = isLargeText ? 'control' : 'iconLabel';
  const iconSize = isLargeText ? 20 : 12;
  const isStarsOnly = isKindHidden(person, 'setback');

  return (
    <View style={styles.figures}>
      {isStarsOnly && <StarShape size={iconSize} />}
      <Text variant={variant} color="textSecondary" style={layoutStyles.shrink}>
        <Text variant={variant}>
          {isStarsOnly ? t('common.number', { value: counts.starCount }) : formatNet(counts)}
        </Text>
        {t('common.separator')}
        {t('common.count.day', { count: streak })}
      </Text>
      {goal?.status === 'achieved' && <Icon glyph={CheckIcon} size={iconSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
