import { createSlice, original } from '@reduxjs/toolkit';

import type { Activity } from '../../domain/activity';
import { activitiesLoaded, dataLoaded, entriesLogged, personDeleted } from '../events';

type ActivitiesByPersonId = Record<string, Activity>;

function indexByPersonId(activities: Activity[]): ActivitiesByPersonId {
  return Object.fromEntries(activities.map((activity) => [activity.personId, activity]));
}

/** Returns `changed` with the totals of `stored` for the days that `changed` does not have. */
function mergeActivity(stored: Activity | undefined, changed: Activity): Activity {
  const changedDays = changed.dailyTotals.map((total) => total.localDay);
  const otherTotals = stored?.dailyTotals.filter((total) => !changedDays.includes(total.localDay));
  return { ...changed, dailyTotals: changed.dailyTotals.concat(otherTotals ?? []) };
}

export const activitySlice = createSlice({
  name: 'activity',
  initialState: {} as ActivitiesByPersonId,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, (_state, { payload }) => indexByPersonId(payload.activities))
      .addCase(activitiesLoaded, (state, { payload }) =>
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
    selectActivity: (state, personId: string): Activity | undefined => state[personId],
  },
});

export const { selectActivity } = activitySlice.selectors;
