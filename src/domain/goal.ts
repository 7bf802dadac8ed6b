import type { Timestamp } from './localDateTime';
import type { LocalDay } from './localDay';
import { createReward, type Reward } from './reward';

export const CELEBRATION_DURATION_MS = 3000;

/** A goal with a larger target is a long goal, which can have a milestone. */
const MAX_SHORT_TARGET_STARS = 20;
export const MILESTONE_INTERVALS = [5, 10, 20] as const;
export type MilestoneInterval = (typeof MILESTONE_INTERVALS)[number];

export type GoalStatus = 'active' | 'achieved' | 'abandoned';

/** `main` is earned at the target, and `milestone` every `milestoneInterval` stars. */
export type RewardRole = 'main' | 'milestone';

/** The fields of a goal that the caregiver edits. */
export interface GoalFields {
  title: string;
  description: string | null;
  rewardText: string | null;
  rewardEmoji: string | null;
  targetStars: number;
  /** Null exactly if both milestone reward fields are null. */
  milestoneInterval: MilestoneInterval | null;
  milestoneRewardText: string | null;
  milestoneRewardEmoji: string | null;
}

/** `startedAt` and `endedAt` are unaltered clock readings. Show the dates of `getGoalDates`. */
export interface StoredGoal extends GoalFields {
  id: string;
  personId: string;
  status: GoalStatus;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
}

/** A goal with the values that each read derives from its stars. */
export interface Goal extends StoredGoal {
  progress: number;
  firstStarDay: LocalDay | null;
  lastStarDay: LocalDay | null;
}

/** `starCount` is the number of stars with the goal's id. An achieved goal is always full. */
export function calculateGoalProgress(goal: StoredGoal, starCount: number): number {
  return goal.status === 'achieved' ? goal.targetStars : Math.min(starCount, goal.targetStars);
}

export function isTargetReached(goal: Pick<Goal, 'progress' | 'targetStars'>): boolean {
  return goal.progress >= goal.targetStars;
}

export function isLongTarget(targetStars: number): boolean {
  return targetStars > MAX_SHORT_TARGET_STARS;
}

export function getGoalReward(goal: GoalFields, role: RewardRole): Reward | null {
  return role === 'main'
    ? createReward(goal.rewardText, goal.rewardEmoji)
    : createReward(goal.milestoneRewardText, goal.milestoneRewardEmoji);
}

/** Returns the main reward and the milestone reward, each only if `goal` has it. */
export function listGoalRewards(goal: GoalFields): Reward[] {
  return [getGoalReward(goal, 'main'), getGoalReward(goal, 'milestone')].filter(
    (reward) => reward !== null,
  );
}

/** Throws if `role` is `milestone` and `goal` has no milestone. */
export function replaceGoalReward(
  goal: GoalFields,
  role: RewardRole,
  { text, emoji }: Reward,
): GoalFields {
  if (role === 'main') return { ...goal, rewardText: text, rewardEmoji: emoji };
  if (goal.milestoneInterval === null) {
    throw new RangeError('role is "milestone", but goal.milestoneInterval is null');
  }
  return { ...goal, milestoneRewardText: text, milestoneRewardEmoji: emoji };
}
