import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntryKind } from '../../domain/entry';
import { dataLoaded } from '../events';

/** The writes that have no form or dialog in which to show their failure. */
export type WriteOperation =
  | EntryKind
  | 'undo'
  | 'restartGoal'
  | 'archivePerson'
  | 'restorePerson'
  | 'movePerson'
  | 'changeSettings'
  | 'vacuum';

export interface FailedWrite {
  operation: WriteOperation;
  /** The names of the people whose data the write would have changed. */
  names: string[];
}

export interface WriteFailure extends FailedWrite {
  key: string;
  attemptCount: number;
}

export const writeFailuresSlice = createSlice({
  name: 'writeFailures',
  initialState: [] as WriteFailure[],
  reducers: {
    writeFailed(state, { payload }: PayloadAction<FailedWrite>) {
      const key = JSON.stringify([payload.operation, payload.names]);
      const earlierFailure = state.find((failure) => failure.key === key);
      if (earlierFailure) earlierFailure.attemptCount += 1;
      else state.push({ ...payload, key, attemptCount: 1 });
    },
    writeFailuresDismissed: () => [],
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, () => []);
  },
  selectors: { selectWriteFailures: (state) => state },
});

export const { writeFailed, writeFailuresDismissed } = writeFailuresSlice.actions;
export const { selectWriteFailures } = writeFailuresSlice.selectors;
