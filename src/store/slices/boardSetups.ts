import { createSlice } from '@reduxjs/toolkit';

import type { BoardSetup } from '../../db/peopleData';
import type { Behavior } from '../../domain/behavior';
import type { Reward } from '../../domain/reward';
import { boardSetupsLoaded, dataLoaded, peopleLoaded, personDeleted } from '../events';
import { indexByPersonId } from './indexByPersonId';

const EMPTY_LIST: never[] = [];

export const boardSetupsSlice = createSlice({
  name: 'boardSetups',
  initialState: {} as Record<string, BoardSetup>,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, (_state, { payload }) => indexByPersonId(payload.boardSetups))
      .addCase(peopleLoaded, (state, { payload }) =>
        Object.assign(state, indexByPersonId(payload.boardSetups)),
      )
      .addCase(boardSetupsLoaded, (state, { payload }) =>
        Object.assign(state, indexByPersonId(payload)),
      )
      .addCase(personDeleted, (state, { payload: personId }) => {
        delete state[personId];
      });
  },
  selectors: {
    /** The person's current behaviours of both kinds, in `sortOrder`. */
    selectBehaviors: (state, personId: string): Behavior[] =>
      state[personId]?.behaviors ?? EMPTY_LIST,
    selectRewardList: (state, personId: string): Reward[] => state[personId]?.rewards ?? EMPTY_LIST,
  },
});

export const { selectBehaviors, selectRewardList } = boardSetupsSlice.selectors;
