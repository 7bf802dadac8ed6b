import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntryKind, NewEntry } from '../../domain/entry';
import type { Timestamp } from '../../domain/localDateTime';
import { dataLoaded, personDeleted } from '../events';

/** The result of one tap: one entry, or one for each person in a group. */
export interface EntryBatch {
  id: string;
  kind: EntryKind;
  entries: NewEntry[];
  loggedAt: Timestamp;
}

/** The latest batch, while its undo window is open. */
export const entryBatchSlice = createSlice({
  name: 'entryBatch',
  initialState: null as EntryBatch | null,
  reducers: {
    entryBatchStarted: (_state, { payload }: PayloadAction<EntryBatch>) => payload,
    undoExpired: () => null,
    /** The entries in the payload were undone, deleted or never stored. */
    entriesDiscarded(state, { payload: entries }: PayloadAction<NewEntry[]>) {
      const entryIds = new Set(entries.map((entry) => entry.id));
      return state?.entries.some((entry) => entryIds.has(entry.id)) ? null : state;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, () => null)
      .addCase(personDeleted, (state, { payload: personId }) =>
        state?.entries.some((entry) => entry.personId === personId) ? null : state,
      );
  },
  selectors: { selectUndoableBatch: (state) => state },
});

export const { entryBatchStarted, undoExpired, entriesDiscarded } = entryBatchSlice.actions;
export const { selectUndoableBatch } = entryBatchSlice.selectors;
