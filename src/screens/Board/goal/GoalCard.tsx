import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { GoalProgress } from '../../../components/GoalProgress';
import type { Burst } from '../../../components/motion/useBurst';
import type { Flight } from '../../../components/motion/useFlight';
import type { RewardRole } from '../../../domain/goal';
import { getTokenSlotRange } from '../../../domain/goalSegments';
import type { Person } from '../../../domain/person';
import { listOfferedRewards } from '../../../domain/reward';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks/redux';
import { selectRewardList } from '../../../store/slices/boardSetups';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { SPACING } from '../../../theme/tokens';
import { RestartActions } from '../RestartActions';
import { GoalTitle } from './GoalTitle';
import { LongGoalProgress } from './LongGoalProgress';
import { RewardSection } from './RewardSection';
import { TokenSlots } from './TokenSlots';
import type { GoalView } from './useGoalView';

const BAR_HEIGHT = 12;

interface GoalCardProps {
  person: Person;
  view: GoalView;
  burst: Burst;
  flight: Flight;
  onRewardPress: (role: RewardRole) => void;
}

export function GoalCard({ person, view, burst, flight, onRewardPress }: GoalCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rewardList = useAppSelector((state) => selectRewardList(state, person.id));
  const { goal, featured, layout, isAchievementShown } = view;
  const { destinationRef } = flight;
  const isActive = goal.status === 'active';
  const isRewardBeside = layout.rewardColumnWidth !== null;
  const isCompact = useLayout().sizeClass === 'compact';
  const restartActions = isAchievementShown && (
    <View style={styles.actions}>
      <RestartActions
        goal={goal}
        size="small"
        secondaryTitle={t('goals.new')}
        onSecondaryPress={() => navigation.navigate('GoalCreate', { personIds: [person.id] })}
      />
    </View>
  );

  return (
    <Card style={[layoutStyles.grow, isRewardBeside && styles.columns]}>
      {featured && (
        <RewardSection
          featured={featured}
          colorKey={person.colorKey}
          layout={layout}
          flight={flight}
          hasAlternatives={listOfferedRewards(rewardList, featured.reward).length > 1}
          onPress={isActive ? () => onRewardPress(featured.role) : undefined}
          onDismiss={view.dismissMilestone}
        />
      )}
      <View
        style={[
          { gap: layout.gap, padding: layout.padding },
          isRewardBeside && layoutStyles.fill,
          !featured && layoutStyles.grow,
        ]}
      >
        <View style={[layoutStyles.centered, layoutStyles.grow]}>
          <View ref={destinationRef} collapsable={false}>
            <TokenSlots
              range={getTokenSlotRange(goal)}
              area={layout.slotArea}
              tokenEmoji={person.tokenEmoji}
              flight={flight}
            />
          </View>
        </View>
        {/* On a short screen the text below may be out of view, and the actions must not be. */}
        {isCompact && restartActions}
        <GoalTitle goal={goal} layout={layout} isAchievementShown={isAchievementShown} />
        {layout.track ? (
          <LongGoalProgress
            goal={goal}
            person={person}
            track={layout.track}
            burst={burst}
            onRewardPress={isActive ? () => onRewardPress('main') : undefined}
          />
        ) : (
          <GoalProgress goal={goal} barHeight={BAR_HEIGHT} />
        )}
        {!isCompact && restartActions}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  actions: { paddingVertical: SPACING.xs },
});
