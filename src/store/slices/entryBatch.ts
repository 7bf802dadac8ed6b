import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entry, EntryKind } from '../../domain/entry';
import type { Timestamp } from '../../domain/localDateTime';
import { dataLoaded, noteSaved, personDeleted } from '../events';

/** The result of the latest tap: one entry, or one for each person in a group. */
export interface EntryBatch {
  id: string;
  kind: EntryKind;
  entries: Entry[];
  loggedAt: Timestamp;
  isUndoable: boolean;
}

export const entryBatchSlice = createSlice({
  name: 'entryBatch',
  initialState: null as EntryBatch | null,
  reducers: {
    entryBatchStarted: (_state, { payload }: PayloadAction<Omit<EntryBatch, 'isUndoable'>>) => ({
      ...payload,
      isUndoable: true,
    }),
    undoExpired: (state) => state && { ...state, isUndoable: false },
    /** The entries in the payload were undone, deleted or never stored. */
    entriesDiscarded(state, { payload: entries }: PayloadAction<Entry[]>) {
      const entryIds = entries.map((entry) => entry.id);
      return state?.entries.some((entry) => entryIds.includes(entry.id)) ? null : state;
    },
    expiredLogCleared: (state) => (state?.isUndoable ? state : null),
  },
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, () => null)
      .addCase(personDeleted, (state, { payload: personId }) =>
        state?.entries.some((entry) => entry.personId === personId) ? null : state,
      )
      .addCase(noteSaved, (state, { payload }) => {
        const entry = state?.entries.find(({ id }) => id === payload.entryId);
        if (entry) entry.note = payload.note;
      });
  },
  selectors: {
    selectEntryBatch: (state) => state,
    selectUndoableBatch: (state) => (state?.isUndoable ? state : null),
  },
});

export const { entryBatchStarted, undoExpired, entriesDiscarded, expiredLogCleared } =
  entryBatchSlice.actions;
export const { selectEntryBatch, selectUndoableBatch } = entryBatchSlice.selectors;
