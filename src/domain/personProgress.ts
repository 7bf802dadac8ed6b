import type { DailyTotal } from './dailyTotal';
import type { Goal } from './goal';

/** The data behind one person's card and Board. */
export interface PersonProgress {
  personId: string;
  /** The totals from the current streak's break day onwards, in no particular order. */
  dailyTotals: DailyTotal[];
  /** The latest goal, unless it was abandoned. */
  currentGoal: Goal | null;
}

export function createActivities(
  personIds: string[],
  totalsByPersonId: Map<string, DailyTotal[]>,
  currentGoals: Goal[],
): PersonProgress[] {
  return personIds.map((personId) => ({
    personId,
    dailyTotals: totalsByPersonId.get(personId) ?? [],
    currentGoal: currentGoals.find((goal) => goal.personId === personId) ?? null,
  }));
}
