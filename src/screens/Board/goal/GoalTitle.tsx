import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import type { Goal } from '../../../domain/goal';
import { formatProgress } from '../../../i18n/phrases';
import { layoutStyles } from '../../../theme/layout';
import type { GoalCardLayout } from '../layout/goalCardLayout';

interface GoalTitleProps {
  goal: Goal;
  layout: GoalCardLayout;
  isAchievementShown: boolean;
}

/** The title and description. A segmented bar has no caption, so its count is here too. */
export function GoalTitle({ goal, layout, isAchievementShown }: GoalTitleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant={layout.titleVariant} style={layoutStyles.shrink}>
          {goal.title}
        </Text>
        {isAchievementShown && <StatusPill status="achieved" />}
        {layout.track && !isAchievementShown && (
          <Text aria-hidden variant="monospace">
            {formatProgress(t, goal)}
          </Text>
        )}
      </View>
      {layout.showsDescription && (
        <Text variant="caption" color="textSecondary">
          {goal.description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layoutStyles.wrappingRow, justifyContent: 'space-between', rowGap: 0 },
});
