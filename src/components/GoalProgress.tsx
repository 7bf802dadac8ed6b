import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Goal } from '../domain/goal';
import { describeGoal, formatProgress } from '../i18n/phrases';
import { layoutStyles } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Presents `children` to a screen reader as the goal's one progress bar. */
export function GoalProgressGroup({ goal, ...props }: ViewProps & { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      {...props}
      accessible
      role="progressbar"
      aria-label={describeGoal(t, goal)}
      aria-valuemin={0}
      aria-valuemax={goal.targetStars}
      aria-valuenow={goal.progress}
    />
  );
}

interface GoalProgressProps {
  goal: Goal;
  barHeight: number;
}

/** The progress bar with its "3 / 5 stars" caption. */
export function GoalProgress({ goal, barHeight }: GoalProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <GoalProgressGroup goal={goal} style={styles.row}>
      <ProgressBar fraction={goal.progress / goal.targetStars} height={barHeight} />
      <Text variant="monospace">{formatProgress(t, goal)}</Text>
    </GoalProgressGroup>
  );
}

const styles = StyleSheet.create({ row: { ...layoutStyles.wrappingRow, rowGap: SPACING.xs } });
