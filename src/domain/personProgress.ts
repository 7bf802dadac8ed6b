import type { BehaviorTotal } from './behavior';
import type { DailyTotal, EntryCounts } from './dailyTotal';
import type { Goal } from './goal';
import type { LocalDay } from './localDay';

/** The figures behind one person's card and Board. */
export interface PersonProgress {
  personId: string;
  /** The totals from the current streak's break day onwards, in no particular order. */
  dailyTotals: DailyTotal[];
  /** The totals from today onwards. */
  behaviorTotals: BehaviorTotal[];
  /** The goal on the Board, which is active or achieved. */
  currentGoal: Goal | null;
}

/** One person's figures after a write that changed no entry outside `localDay`. */
export interface DayChange {
  personId: string;
  localDay: LocalDay;
  /** Null if the day no longer has an entry. */
  counts: EntryCounts | null;
  behaviorTotals: BehaviorTotal[];
  currentGoal: Goal | null;
}

export function applyDayChange(progress: PersonProgress, change: DayChange): PersonProgress {
  const { personId, localDay, counts, currentGoal } = change;
  const isOtherDay = (total: { localDay: LocalDay }): boolean => total.localDay !== localDay;
  const changedTotals = counts ? [{ ...counts, localDay }] : [];
  return {
    personId,
    dailyTotals: changedTotals.concat(progress.dailyTotals.filter(isOtherDay)),
    behaviorTotals: change.behaviorTotals.concat(progress.behaviorTotals.filter(isOtherDay)),
    currentGoal,
  };
}
