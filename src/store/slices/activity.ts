import { createEntityAdapter, createSlice, original } from '@reduxjs/toolkit';

import type { Activity } from '../../domain/activity';
import type { DailyTotal } from '../../domain/dailyTotal';
import { activitiesLoaded, dataLoaded, entriesLogged, peopleSaved, personDeleted } from '../events';

const adapter = createEntityAdapter({ selectId: (activity: Activity) => activity.personId });

function mergeDailyTotals(storedTotals: DailyTotal[], changedTotals: DailyTotal[]): DailyTotal[] {
  const changedDays = changedTotals.map((total) => total.localDay);
  return [
    ...changedTotals,
    ...storedTotals.filter((total) => !changedDays.includes(total.localDay)),
  ];
}

export const activitySlice = createSlice({
  name: 'activity',
  initialState: adapter.getInitialState(),
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, (state, { payload }) => adapter.setAll(state, payload.activities))
      .addCase(peopleSaved, (state, { payload }) => adapter.setMany(state, payload.activities))
      .addCase(activitiesLoaded, (state, { payload }) => adapter.setMany(state, payload))
      .addCase(personDeleted, (state, { payload: personId }) => adapter.removeOne(state, personId))
      .addCase(entriesLogged, (state, { payload }) => {
        for (const { personId, dailyTotals, currentGoal } of payload) {
          const storedTotals = original(state).entities[personId]?.dailyTotals ?? [];
          adapter.setOne(state, {
            personId,
            dailyTotals: mergeDailyTotals(storedTotals, dailyTotals),
            currentGoal,
          });
        }
      });
  },
  selectors: {
    selectActivity: (state, personId: string): Activity | undefined => state.entities[personId],
  },
});

export const { selectActivity } = activitySlice.selectors;
