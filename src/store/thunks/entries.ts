/** Reads and corrections of stored entries. Each thunk rejects on failure. */

import { deleteUnreferencedBehaviors } from '../../db/behaviors';
import { deleteEntries, getDayEntries, getLatestNotes, updateEntry } from '../../db/entries';
import type { Entry, EntryEdit, EntryKind, NewEntry } from '../../domain/entry';
import type { LocalDay } from '../../domain/localDay';
import { deduplicateNotes } from '../../domain/note';
import { entriesDiscarded } from '../slices/entryBatch';
import type { AppAsyncThunk } from '../store';
import { writeEntries } from './writes';

const MAX_RECENT_NOTE_COUNT = 8;
const RECENT_NOTE_SCAN_LIMIT = 500;

export function loadDayEntries(personId: string, localDay: LocalDay): AppAsyncThunk<Entry[]> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => getDayEntries(database, personId, localDay));
}

/** Returns the person's latest entry of `localDay`, or null if the day has none. */
export function loadLatestEntry(personId: string, localDay: LocalDay): AppAsyncThunk<Entry | null> {
  return async (_dispatch, _getState, { queue }) => {
    const [entry] = await queue.read((database) => getDayEntries(database, personId, localDay, 1));
    return entry ?? null;
  };
}

/** Returns the person's distinct notes, most recently used first. `kind` defaults to both. */
export function loadRecentNotes(personId: string, kind?: EntryKind): AppAsyncThunk<string[]> {
  return async (_dispatch, _getState, { queue }) => {
    const notes = await queue.read((database) =>
      getLatestNotes(database, personId, RECENT_NOTE_SCAN_LIMIT, kind),
    );
    return deduplicateNotes(notes).slice(0, MAX_RECENT_NOTE_COUNT);
  };
}

/** Changes the note, the behaviour or both. An omitted field keeps its stored value. */
export function editEntry(entry: NewEntry, changes: Partial<EntryEdit>): AppAsyncThunk {
  return writeEntries([entry], async (database) => {
    await updateEntry(database, entry.id, changes);
    await deleteUnreferencedBehaviors(database, [entry.personId]);
  });
}

/** Deletes `entries` in one transaction. An achieved goal stays achieved. */
export function removeEntries(entries: NewEntry[]): AppAsyncThunk {
  const entryIds = entries.map((entry) => entry.id);
  const personIds = entries.map((entry) => entry.personId);
  return async (dispatch) => {
    await dispatch(
      writeEntries(entries, async (database) => {
        await deleteEntries(database, entryIds);
        await deleteUnreferencedBehaviors(database, personIds);
      }),
    );
    dispatch(entriesDiscarded(entries));
  };
}
