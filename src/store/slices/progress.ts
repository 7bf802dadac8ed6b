import { createSlice, original } from '@reduxjs/toolkit';

import { applyDayChange, type PersonProgress } from '../../domain/personProgress';
import { dataLoaded, daysChanged, peopleLoaded, personDeleted } from '../events';
import { indexByPersonId } from './indexByPersonId';

export const progressSlice = createSlice({
  name: 'progress',
  initialState: {} as Record<string, PersonProgress>,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, (_state, { payload }) => indexByPersonId(payload.progressList))
      .addCase(peopleLoaded, (state, { payload }) =>
        Object.assign(state, indexByPersonId(payload.progressList)),
      )
      .addCase(personDeleted, (state, { payload: personId }) => {
        delete state[personId];
      })
      .addCase(daysChanged, (state, { payload }) => {
        // Reading the original state avoids creating a draft for each daily total.
        const progressList = payload.flatMap((change) => {
          const progress = original(state)[change.personId];
          return progress ? applyDayChange(progress, change) : [];
        });
        Object.assign(state, indexByPersonId(progressList));
      });
  },
  selectors: {
    selectPersonProgress: (state, personId: string): PersonProgress | undefined => state[personId],
  },
});

export const { selectPersonProgress } = progressSlice.selectors;
