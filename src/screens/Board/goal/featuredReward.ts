import { getGoalReward, type Goal, listGoalRewards, type RewardRole } from '../../../domain/goal';
import { getNextReward, isAtMilestone } from '../../../domain/goalSegments';
import type { Reward } from '../../../domain/reward';

export interface FeaturedReward {
  role: RewardRole;
  /** Null at the end of a goal that has only a milestone reward. */
  reward: Reward | null;
  isEarned: boolean;
  /** The latest star is the one that earned the milestone reward. */
  isJustEarned: boolean;
  /** Null for a goal without milestones, whose caption needs no count. */
  remainingStarCount: number | null;
}

interface GoalState {
  isAchievementShown: boolean;
  isMilestoneEarned: boolean;
}

/** Returns the reward at the top of the goal card: the one just earned, or else the next one. */
export function getFeaturedReward(
  goal: Goal,
  { isAchievementShown, isMilestoneEarned }: GoalState,
): FeaturedReward | null {
  if (listGoalRewards(goal).length === 0) return null;

  const next = getNextReward(goal);
  const role = isMilestoneEarned ? 'milestone' : next.role;
  const hasCount = goal.milestoneInterval !== null && next.remainingStarCount > 0;
  return {
    role,
    reward: getGoalReward(goal, role),
    isEarned: isAchievementShown || isMilestoneEarned,
    isJustEarned: isMilestoneEarned && isAtMilestone(goal),
    remainingStarCount: hasCount ? next.remainingStarCount : null,
  };
}
