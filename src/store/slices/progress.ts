import { createSlice, original } from '@reduxjs/toolkit';

import type { PersonProgress } from '../../domain/personProgress';
import { progressLoaded, dataLoaded, entriesLogged, personDeleted } from '../events';

type ActivitiesByPersonId = Record<string, PersonProgress>;

function indexByPersonId(activities: PersonProgress[]): ActivitiesByPersonId {
  return Object.fromEntries(activities.map((activity) => [activity.personId, activity]));
}

/** Returns `changed` with the totals of `stored` for the days that `changed` does not have. */
function mergeActivity(
  stored: PersonProgress | undefined,
  changed: PersonProgress,
): PersonProgress {
  const changedDays = changed.dailyTotals.map((total) => total.localDay);
  const otherTotals = stored?.dailyTotals.filter((total) => !changedDays.includes(total.localDay));
  return { ...changed, dailyTotals: changed.dailyTotals.concat(otherTotals ?? []) };
}

export const progressSlice = createSlice({
  name: 'activity',
  initialState: {} as ActivitiesByPersonId,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, (_state, { payload }) => indexByPersonId(payload.activities))
      .addCase(progressLoaded, (state, { payload }) =>
        Object.assign(state, indexByPersonId(payload)),
      )
      .addCase(personDeleted, (state, { payload: personId }) => {
        delete state[personId];
      })
      .addCase(entriesLogged, (state, { payload }) => {
        for (const changed of payload) {
          // Reading the original state avoids creating a draft for each daily total.
          state[changed.personId] = mergeActivity(original(state)[changed.personId], changed);
        }
      });
  },
  selectors: {
    selectPersonProgress: (state, personId: string): PersonProgress | undefined => state[personId],
  },
});

export const { selectPersonProgress } = progressSlice.selectors;
