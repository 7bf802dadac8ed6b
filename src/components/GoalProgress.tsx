import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Goal } from '../domain/goal';
import { describeGoal, formatProgress } from '../i18n/phrases';
import { layoutStyles, useLayout } from '../theme/layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface GoalProgressProps {
  goal: Goal;
  barHeight: number;
}

/** The progress bar with its "3 / 5 stars" caption. */
export function GoalProgress({ goal, barHeight }: GoalProgressProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={describeGoal(t, goal)}
      aria-valuemin={0}
      aria-valuemax={goal.targetStars}
      aria-valuenow={goal.progress}
      style={isLargeText ? layoutStyles.stack : layoutStyles.row}
    >
      <ProgressBar fraction={goal.progress / goal.targetStars} height={barHeight} />
      <Text variant="monospace">{formatProgress(t, goal)}</Text>
    </View>
  );
}
