import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntryKind } from '../../domain/entry';
import type { FailureReason } from '../../domain/failureReason';
import { dataLoaded, personDeleted } from '../events';

/** The writes that have no form or dialog in which to show their failure. */
export type WriteOperation =
  | EntryKind
  | 'undo'
  | 'restartGoal'
  | 'archivePerson'
  | 'restorePerson'
  | 'movePerson'
  | 'changeSettings';

interface Write {
  operation: WriteOperation;
  /** The ids of the people that the write changes, or for `changeSettings` the settings' keys. */
  targetIds: string[];
}

export interface WriteFailure extends Write {
  /** The reason of the latest attempt. */
  reason: FailureReason;
  attemptCount: number;
}

/** Removes `targetIds` from the failures of `operation`, or from all failures without it. */
function removeTargets(
  failures: WriteFailure[],
  targetIds: string[],
  operation?: WriteOperation,
): WriteFailure[] {
  return failures
    .map((failure) =>
      operation === undefined || failure.operation === operation
        ? { ...failure, targetIds: failure.targetIds.filter((id) => !targetIds.includes(id)) }
        : failure,
    )
    .filter((failure) => failure.targetIds.length > 0);
}

export const writeFailuresSlice = createSlice({
  name: 'writeFailures',
  initialState: [] as WriteFailure[],
  reducers: {
    writeFailed(state, { payload }: PayloadAction<Omit<WriteFailure, 'attemptCount'>>) {
      const earlierFailure = state.find(
        ({ operation, targetIds }) =>
          operation === payload.operation && targetIds.join() === payload.targetIds.join(),
      );
      if (earlierFailure) {
        earlierFailure.attemptCount += 1;
        earlierFailure.reason = payload.reason;
      } else {
        state.push({ ...payload, attemptCount: 1 });
      }
    },
    writeSucceeded: (state, { payload }: PayloadAction<Write>) =>
      removeTargets(state, payload.targetIds, payload.operation),
    writeFailuresDismissed: () => [],
  },
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, () => [])
      .addCase(personDeleted, (state, { payload: personId }) => removeTargets(state, [personId]));
  },
  selectors: { selectWriteFailures: (state) => state },
});

export const { writeFailed, writeFailuresDismissed, writeSucceeded } = writeFailuresSlice.actions;
export const { selectWriteFailures } = writeFailuresSlice.selectors;
