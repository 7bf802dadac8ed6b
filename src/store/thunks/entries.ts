/** Reads and corrections of stored entries. Each thunk rejects on failure. */

import { deleteUnreferencedBehaviors } from '../../db/behaviors';
import type { DatabaseTask } from '../../db/database';
import { deleteEntries, getDayEntries, getLatestNotes, updateEntry } from '../../db/entries';
import { getCurrentGoals } from '../../db/goals';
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

/** Runs `task`, which edits or deletes `entries`, and deletes the removed behaviours left unused. */
function correctEntries(entries: NewEntry[], task: DatabaseTask<void>): AppAsyncThunk {
  const personIds = entries.map((entry) => entry.personId);
  return async (dispatch) => {
    await dispatch(
      writeEntries(entries, async (database) => {
        await task(database);
        await deleteUnreferencedBehaviors(database, personIds);
        return { currentGoals: await getCurrentGoals(database, personIds) };
      }),
    );
  };
}

/** Changes the note, the behaviour or both. An omitted field keeps its stored value. */
export function editEntry(entry: NewEntry, changes: Partial<EntryEdit>): AppAsyncThunk {
  return correctEntries([entry], (database) => updateEntry(database, entry.id, changes));
}

/** Deletes `entries` in one transaction. An achieved goal stays achieved. */
export function removeEntries(entries: NewEntry[]): AppAsyncThunk {
  const entryIds = entries.map((entry) => entry.id);
  return async (dispatch) => {
    await dispatch(correctEntries(entries, (database) => deleteEntries(database, entryIds)));
    dispatch(entriesDiscarded(entries));
  };
}
