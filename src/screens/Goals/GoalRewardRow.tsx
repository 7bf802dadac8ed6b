import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRewardLabel, RewardSymbol } from '../../components/RewardSymbol';
import { Text } from '../../components/Text';
import type { Reward } from '../../domain/reward';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';

interface GoalRewardRowProps {
  reward: Reward | null;
  caption: string;
}

/** A row at the bottom of the active goal's card. Renders nothing if `reward` is null. */
export function GoalRewardRow({ reward, caption }: GoalRewardRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (reward === null) return null;

  return (
    <View
      accessible
      role="group"
      aria-label={t('goals.rewardLabel', { caption, reward: getRewardLabel(reward) })}
      style={styles.row}
    >
      <View style={styles.picture}>
        <RewardSymbol reward={reward} size={34} />
      </View>
      <View style={layoutStyles.fill}>
        <Text variant="overline" color="textSecondary">
          {caption}
        </Text>
        {reward.text !== null && <Text variant="title">{reward.text}</Text>}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    ...layoutStyles.row,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceAccent,
  },
  picture: { alignItems: 'center', minWidth: 44 },
}));
