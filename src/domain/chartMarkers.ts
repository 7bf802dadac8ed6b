import type { DayEvent } from './dayEvent';
import type { Goal } from './goal';
import type { CalendarContext } from './goalDates';
import { findGoalChanges } from './goalHistory';
import type { LocalDay } from './localDay';
import { containsDay, type Period } from './period';

/** A day with a goal change, events or both. A chart draws it as one numbered line. */
export interface ChartMarker {
  /** 1 for the earliest marker of the period. */
  number: number;
  localDay: LocalDay;
  startedGoal: Goal | null;
  dayEvents: DayEvent[];
}

/** Returns the markers of `period`, oldest first. `goals` are newest first. */
export function listChartMarkers(
  { goals, dayEvents }: { goals: Goal[]; dayEvents: DayEvent[] },
  period: Period,
  context: CalendarContext,
): ChartMarker[] {
  const goalChanges = findGoalChanges(goals, period, context);
  const periodEvents = dayEvents.filter((event) => containsDay(period, event.localDay));
  const markedDays = new Set([...goalChanges, ...periodEvents].map((item) => item.localDay));

  return [...markedDays].sort().map((localDay, index) => ({
    number: index + 1,
    localDay,
    startedGoal: goalChanges.findLast((change) => change.localDay === localDay)?.goal ?? null,
    dayEvents: periodEvents.filter((event) => event.localDay === localDay),
  }));
}
