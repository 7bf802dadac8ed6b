import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../../components/Field';
import { OptionTile } from '../../../components/OptionTile';
import { Emoji, Text } from '../../../components/Text';
import { type Behavior, isBehaviorCurrent } from '../../../domain/behavior';
import { layoutStyles } from '../../../theme/layout';
import { SPACING } from '../../../theme/tokens';

interface BehaviorFieldProps {
  behaviors: Behavior[];
  /** The id of the checked behaviour, or null for none. */
  value: string | null;
  onChange: (behaviorId: string | null) => void;
}

/** Chooses what an entry was for. Renders nothing if `behaviors` is empty. */
export function BehaviorField({ behaviors, value, onChange }: BehaviorFieldProps): ReactNode {
  const { t } = useTranslation();
  if (behaviors.length === 0) return null;

  const options = [
    ...behaviors.map((behavior) => ({
      ...behavior,
      name: isBehaviorCurrent(behavior)
        ? behavior.name
        : t('history.entry.removedBehavior', { name: behavior.name }),
    })),
    { id: null, emoji: null, name: t('history.entry.noBehavior') },
  ];

  return (
    <Field label={t('history.entry.behavior')}>
      <View role="radiogroup" aria-label={t('history.entry.behavior')} style={styles.options}>
        {options.map(({ id, emoji, name }) => (
          <OptionTile
            key={id}
            label={name}
            isChecked={id === value}
            onPress={() => onChange(id)}
            style={layoutStyles.shrink}
          >
            <View style={styles.content}>
              {emoji !== null && <Emoji emoji={emoji} size={20} />}
              <Text variant="control" isCentered style={layoutStyles.shrink}>
                {name}
              </Text>
            </View>
          </OptionTile>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { ...layoutStyles.wrappingRow, alignItems: 'stretch' },
  content: {
    ...layoutStyles.row,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
