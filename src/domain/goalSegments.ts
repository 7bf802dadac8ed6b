/** How the Board divides a goal into rows of token slots, progress stops and milestones. */
import { type Goal, isLongTarget, type RewardRole } from './goal';

const DEFAULT_SEGMENT_SIZE = 10;
const MAX_STOP_COUNT = 10;

type GoalTarget = Pick<Goal, 'milestoneInterval' | 'targetStars'>;
type GoalPosition = GoalTarget & Pick<Goal, 'progress'>;

export interface TokenSlotRange {
  /** The number of stars before the first slot. */
  offset: number;
  slotCount: number;
  filledCount: number;
}

export interface NextReward {
  role: RewardRole;
  remainingStarCount: number;
}

/** Returns the largest number of slots that the goal shows at once. */
export function getSegmentSize({ targetStars, milestoneInterval }: GoalTarget): number {
  return isLongTarget(targetStars) ? (milestoneInterval ?? DEFAULT_SEGMENT_SIZE) : targetStars;
}

/** Returns the slots of the segment that holds the latest star, so an exact multiple is full. */
export function getTokenSlotRange(goal: GoalPosition): TokenSlotRange {
  const segmentSize = getSegmentSize(goal);
  const offset = Math.floor(Math.max(goal.progress - 1, 0) / segmentSize) * segmentSize;
  return {
    offset,
    slotCount: Math.min(segmentSize, goal.targetStars - offset),
    filledCount: goal.progress - offset,
  };
}

/** The target itself is never a milestone. */
export function isAtMilestone({ progress, targetStars, milestoneInterval }: GoalPosition): boolean {
  if (milestoneInterval === null) return false;
  return progress > 0 && progress < targetStars && progress % milestoneInterval === 0;
}

export function getNextReward(goal: GoalPosition): NextReward {
  const { progress, targetStars, milestoneInterval } = goal;
  const mainReward: NextReward = { role: 'main', remainingStarCount: targetStars - progress };
  if (milestoneInterval === null) return mainReward;

  const remainingStarCount = milestoneInterval - (progress % milestoneInterval);
  return remainingStarCount < mainReward.remainingStarCount
    ? { role: 'milestone', remainingStarCount }
    : mainReward;
}

/** Returns the star count at each stop. Each stop ends a segment, and the last is the target. */
export function listProgressStops(goal: GoalTarget): number[] {
  const segmentSize = getSegmentSize(goal);
  const step = segmentSize * Math.ceil(goal.targetStars / segmentSize / MAX_STOP_COUNT);
  return Array.from({ length: Math.ceil(goal.targetStars / step) }, (_, index) =>
    Math.min((index + 1) * step, goal.targetStars),
  );
}

/** Returns the number of `stops` that `progress` has passed, with the fraction of the next one. */
export function getStopPosition(stops: number[], progress: number): number {
  const nextIndex = stops.findIndex((stop) => stop > progress);
  const nextStop = stops[nextIndex];
  if (nextStop === undefined) return stops.length;
  const previousStop = stops[nextIndex - 1] ?? 0;
  return nextIndex + (progress - previousStop) / (nextStop - previousStop);
}
