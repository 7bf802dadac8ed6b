import type { Goal } from './goal';
import { toLocalDateTime } from './localDateTime';
import type { LocalDay } from './localDay';

/** The device's current date and zone. */
export interface CalendarContext {
  today: LocalDay;
  timeZone: string;
}

export interface GoalDates {
  startDay: LocalDay;
  /** Null while the goal is active. */
  endDay: LocalDay | null;
}

function getEarlierDay(first: LocalDay, second: LocalDay): LocalDay {
  return first < second ? first : second;
}

function getEndDay(goal: Goal, { today, timeZone }: CalendarContext): LocalDay | null {
  if (goal.endedAt === null) return null;
  const lastStarDay = goal.status === 'achieved' ? goal.lastStarDay : null;
  return getEarlierDay(lastStarDay ?? toLocalDateTime(goal.endedAt, timeZone).localDay, today);
}

/**
 * Returns the dates to show for `goal`. Its timestamps may come from a wrong clock, so its stars
 * correct them: `startDay` is never after `endDay`, and neither is after `today`.
 */
export function getGoalDates(goal: Goal, context: CalendarContext): GoalDates {
  const endDay = getEndDay(goal, context);
  const lastDay = endDay ?? context.today;
  const startDay = toLocalDateTime(goal.startedAt, context.timeZone).localDay;
  if (startDay <= lastDay) return { startDay, endDay };
  return { startDay: getEarlierDay(goal.firstStarDay ?? lastDay, lastDay), endDay };
}
