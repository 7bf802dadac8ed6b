import type { Goal } from '../../../domain/goal';
import { useAppSelector } from '../../../store/hooks/redux';
import { selectCurrentGoal } from '../../../store/selectors';
import { useEarnedMilestones } from '../../common/celebration/useEarnedMilestones';
import type { BoardLayout } from '../layout/boardLayout';
import { calculateGoalCardLayout, type GoalCardLayout } from '../layout/goalCardLayout';
import type { BoardMetrics } from '../layout/useBoardMetrics';
import { type FeaturedReward, getFeaturedReward } from './featuredReward';

export interface GoalView {
  goal: Goal;
  featured: FeaturedReward | null;
  layout: GoalCardLayout;
  /** False for an achieved goal until its celebration ends, so that its slots stay in position. */
  isAchievementShown: boolean;
  /** Defined while a milestone is shown as earned. */
  dismissMilestone?: () => void;
}

interface GoalViewOptions {
  personId: string;
  /** The person has a pending or visible celebration. */
  hasCelebration: boolean;
  boardLayout: BoardLayout;
  metrics: BoardMetrics;
}

/** Returns what the goal card shows, or null if the person has no current goal. */
export function useGoalView({
  personId,
  hasCelebration,
  boardLayout,
  metrics,
}: GoalViewOptions): GoalView | null {
  const goal = useAppSelector((state) => selectCurrentGoal(state, personId));
  const milestones = useEarnedMilestones(personId);
  if (!goal) return null;

  const isAchievementShown = goal.status === 'achieved' && !hasCelebration;
  const isMilestoneEarned = milestones.goals.length > 0;
  const featured = getFeaturedReward(goal, { isAchievementShown, isMilestoneEarned });
  const content = { goal, reward: featured?.reward ?? null, hasRestartActions: isAchievementShown };
  return {
    goal,
    featured,
    layout: calculateGoalCardLayout(content, boardLayout, metrics),
    isAchievementShown,
    dismissMilestone: isMilestoneEarned ? milestones.dismissMilestones : undefined,
  };
}
