import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entry } from '../../domain/entry';
import { dataLoaded, personDeleted } from '../events';
import { entryBatchStarted } from './entryBatch';

type PendingNote = Pick<Entry, 'note' | 'personId'>;

/** The note for each person's next entry, by person id. */
export const pendingNotesSlice = createSlice({
  name: 'pendingNotes',
  initialState: {} as Record<string, string | null>,
  reducers: {
    pendingNoteChanged(state, { payload }: PayloadAction<PendingNote>) {
      state[payload.personId] = payload.note;
    },
    /** Returns the notes of entries that were not stored, unless a newer note is pending. */
    pendingNotesRestored(state, { payload }: PayloadAction<PendingNote[]>) {
      for (const { personId, note } of payload) state[personId] ??= note;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, () => ({}))
      .addCase(personDeleted, (state, { payload: personId }) => {
        delete state[personId];
      })
      .addCase(entryBatchStarted, (state, { payload }) => {
        for (const { personId } of payload.entries) delete state[personId];
      });
  },
  selectors: { selectPendingNote: (state, personId: string) => state[personId] ?? null },
});

export const { pendingNoteChanged, pendingNotesRestored } = pendingNotesSlice.actions;
export const { selectPendingNote } = pendingNotesSlice.selectors;
