/** Reads and corrections of stored entries. Each thunk rejects on failure. */
import {
  deleteEntries,
  getDayEntries,
  getLatestNotes,
  insertEntry,
  updateEntryNote,
} from '../../db/entries';
import { evaluateGoals } from '../../db/timeline';
import type { BackdatedEntry } from '../../domain/backdatedEntry';
import type { Entry, EntryKind } from '../../domain/entry';
import { toTimestamp } from '../../domain/localDateTime';
import type { LocalDay } from '../../domain/localDay';
import { deduplicateNotes } from '../../domain/note';
import { noteSaved } from '../events';
import { entriesDiscarded } from '../slices/entryBatch';
import type { AppAsyncThunk } from '../store';
import { syncClock } from './clock';
import { celebrateAchievedGoals } from './feedback';
import { eraseDeletedText, writeAndReloadProgress } from './writes';

const MAX_RECENT_NOTE_COUNT = 8;
const RECENT_NOTE_SCAN_LIMIT = 500;

export function loadDayEntries(personId: string, localDay: LocalDay): AppAsyncThunk<Entry[]> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => getDayEntries(database, personId, localDay));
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

export function saveEntryNote(entryId: string, note: string | null): AppAsyncThunk {
  return async (dispatch, _getState, { queue }) => {
    const previousNote = await queue.write((database) => updateEntryNote(database, entryId, note));
    dispatch(noteSaved({ entryId, note }));
    if (previousNote !== null) await dispatch(eraseDeletedText());
  };
}

/** Deletes `entries` in one transaction. An achieved goal stays achieved. */
export function removeEntries(entries: Entry[]): AppAsyncThunk {
  return async (dispatch) => {
    const personIds = entries.map((entry) => entry.personId);
    const entryIds = entries.map((entry) => entry.id);
    const deletedNotes = await dispatch(
      writeAndReloadProgress(personIds, (database) => deleteEntries(database, entryIds)),
    );
    dispatch(entriesDiscarded(entries));
    if (deletedNotes.length > 0) await dispatch(eraseDeletedText());
  };
}

/** Inserts an entry at a past time in the clock's zone, without entry feedback or undo. */
export function insertBackdatedEntry(entry: BackdatedEntry): AppAsyncThunk {
  return async (dispatch, _getState, { services }) => {
    const { timestamp: now, localDay, localTime } = dispatch(syncClock());
    // The current minute means now, so that it is after a goal that started seconds ago.
    const isCurrentMinute = entry.localDay === localDay && entry.localTime === localTime;
    const occurredAt = isCurrentMinute ? now : toTimestamp(entry, services.clock.getTimeZone());
    if (occurredAt > now) {
      throw new RangeError(
        `localDay ${entry.localDay} with localTime ${entry.localTime} is in the future`,
      );
    }

    const { achievedGoals } = await dispatch(
      writeAndReloadProgress([entry.personId], async (database) => {
        await insertEntry(database, { ...entry, id: services.createId(), occurredAt });
        return evaluateGoals(database, [entry.personId], now);
      }),
    );
    dispatch(celebrateAchievedGoals(achievedGoals));
  };
}
