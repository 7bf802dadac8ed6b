import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Emoji, Text } from '../../components/Text';
import type { BehaviorFields } from '../../domain/behavior';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';

interface SuggestionChipsProps {
  suggestions: BehaviorFields[];
  onAdd: (suggestion: BehaviorFields) => void;
}

export function SuggestionChips({ suggestions, onAdd }: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (suggestions.length === 0) return null;

  return (
    <View style={layoutStyles.wrappingRow}>
      {suggestions.map((suggestion) => (
        <Pressable
          key={suggestion.name}
          label={t('behaviors.addSuggestion', { name: suggestion.name })}
          onPress={() => onAdd(suggestion)}
          style={styles.chip}
        >
          <View>
            {suggestion.emoji === null ? (
              <Icon glyph={PlusIcon} size={16} />
            ) : (
              <Emoji emoji={suggestion.emoji} size={18} />
            )}
          </View>
          <Text variant="control" style={layoutStyles.shrink}>
            {suggestion.name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    ...layoutStyles.row,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH.medium,
    borderStyle: 'dashed',
    borderRadius: MIN_TARGET_SIZE / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
