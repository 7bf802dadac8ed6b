/** Views of one person's goals. Each function takes `goals` newest first. */
import type { Goal } from './goal';
import { type CalendarContext, getGoalDates } from './goalDates';
import type { LocalDay } from './localDay';
import { containsDay, type Period } from './period';

/** Consecutive achieved repeats of one goal, or a single goal. */
export interface GoalGroup {
  latestGoal: Goal;
  earliestGoal: Goal;
  goalIds: string[];
}

/** A day on which a goal began that was not a repeat of the goal before it. */
interface GoalChange {
  localDay: LocalDay;
  goal: Goal;
}

/** What happened in one period to the goals that share a title and a target. */
export interface GoalOutcome {
  /** The last of these goals to start by the end of the period. */
  latestGoal: Goal;
  /** Whether `latestGoal` ended within the period. */
  hasEnded: boolean;
  achievedCount: number;
  /** The number of these goals that were abandoned within the period, before `latestGoal`. */
  reusedCount: number;
}

function getRepeatKey({ targetStars, title }: Goal): string {
  return `${targetStars} ${title}`;
}

function isRepeat(goal: Goal, otherGoal: Goal | undefined): boolean {
  return otherGoal !== undefined && getRepeatKey(goal) === getRepeatKey(otherGoal);
}

export function groupRepeatedGoals(goals: Goal[]): GoalGroup[] {
  const groups: GoalGroup[] = [];
  for (const goal of goals) {
    const group = groups.at(-1);
    const areBothAchieved = goal.status === 'achieved' && group?.latestGoal.status === 'achieved';
    if (areBothAchieved && isRepeat(goal, group.latestGoal)) {
      group.earliestGoal = goal;
      group.goalIds.push(goal.id);
    } else {
      groups.push({ latestGoal: goal, earliestGoal: goal, goalIds: [goal.id] });
    }
  }
  return groups;
}

/** Returns the last change of each day of `period`, oldest first. */
export function findGoalChanges(
  goals: Goal[],
  period: Period,
  context: CalendarContext,
): GoalChange[] {
  return goals
    .filter((goal, index) => !isRepeat(goal, goals[index + 1]))
    .map((goal) => ({ goal, localDay: getGoalDates(goal, context).startDay }))
    .filter((change) => containsDay(period, change.localDay))
    .filter((change, index, changes) => change.localDay !== changes[index - 1]?.localDay)
    .reverse();
}

/** Returns one outcome for each title and target that was active during `period`, latest first. */
export function summarizeGoals(
  goals: Goal[],
  period: Period,
  context: CalendarContext,
): GoalOutcome[] {
  const outcomesByKey = new Map<string, GoalOutcome>();
  for (const goal of goals) {
    const { startDay, endDay } = getGoalDates(goal, context);
    if (startDay > period.lastDay || (endDay !== null && endDay < period.firstDay)) continue;

    const key = getRepeatKey(goal);
    const hasEnded = endDay !== null && endDay <= period.lastDay;
    const outcome = outcomesByKey.get(key) ?? {
      latestGoal: goal,
      hasEnded,
      achievedCount: 0,
      reusedCount: 0,
    };
    if (hasEnded && goal.status === 'achieved') outcome.achievedCount += 1;
    if (hasEnded && goal.status === 'abandoned' && goal !== outcome.latestGoal) {
      outcome.reusedCount += 1;
    }
    outcomesByKey.set(key, outcome);
  }
  return [...outcomesByKey.values()];
}
