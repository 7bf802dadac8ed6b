/** Selectors that combine slices or apply domain rules. */
import { createSelector } from '@reduxjs/toolkit';

import type { Behavior } from '../domain/behavior';
import { type EntryCounts, ZERO_COUNTS } from '../domain/dailyTotal';
import type { Goal } from '../domain/goal';
import type { Person } from '../domain/person';
import { calculateCurrentStreak } from '../domain/streak';
import { selectDevice, selectToday } from './slices/device';
import { selectPeopleById } from './slices/people';
import { selectPersonProgress } from './slices/progress';
import { selectSettings } from './slices/settings';
import type { RootState } from './store';

export function selectPerson(state: RootState, personId: string): Person | undefined {
  return selectPeopleById(state)[personId];
}

/** Returns a new array on each call; pass `shallowEqual` when subscribing to it. */
export function selectPeopleByIds(state: RootState, personIds: string[]): Person[] {
  return personIds.flatMap((personId) => selectPerson(state, personId) ?? []);
}

export function selectTodayCounts(state: RootState, personId: string): EntryCounts {
  const today = selectToday(state);
  const dailyTotals = selectPersonProgress(state, personId)?.dailyTotals;
  return dailyTotals?.find((total) => total.localDay === today) ?? ZERO_COUNTS;
}

export function selectTodayBehaviorCount(state: RootState, { id, personId }: Behavior): number {
  const today = selectToday(state);
  const totals = selectPersonProgress(state, personId)?.behaviorTotals;
  return (
    totals?.find((total) => total.behaviorId === id && total.localDay === today)?.entryCount ?? 0
  );
}

export function selectCurrentGoal(state: RootState, personId: string): Goal | null {
  return selectPersonProgress(state, personId)?.currentGoal ?? null;
}

export const selectCurrentStreak = createSelector(
  [selectPerson, selectPersonProgress, selectToday],
  (person, progress, today): number => {
    if (!person || !progress) return 0;
    return calculateCurrentStreak(progress.dailyTotals, {
      today,
      streakWeekdays: person.streakWeekdays,
    });
  },
);

export function selectIsMotionReduced(state: RootState): boolean {
  return selectSettings(state).reduceMotion || selectDevice(state).isSystemMotionReduced;
}
