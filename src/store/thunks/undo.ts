import { deleteEntries } from '../../db/entries';
import { UNDO_TIMEOUT_MS } from '../../domain/entry';
import { entriesDiscarded, selectUndoableLog, undoExpired } from '../slices/lastLog';
import type { AsyncThunk, Thunk } from '../store';
import { withFailureReport, writeActivity } from './writes';

/**
 * Checks the deadline against the clock, because Android suspends timers in the background. Uses
 * the absolute difference, so that setting the clock back does not keep the window open.
 */
export function expireOverdueUndo(): Thunk {
  return (dispatch, getState, { services }) => {
    const log = selectUndoableLog(getState());
    if (log && Math.abs(services.clock.getTimestamp() - log.loggedAt) >= UNDO_TIMEOUT_MS) {
      dispatch(undoExpired());
    }
  };
}

/**
 * Deletes the entries of the latest tap, if its undo window is open. It omits `eraseDeletedText`,
 * which would delay the next tap: rows that were just appended have no stale copies.
 */
export function undoLastLog(): AsyncThunk {
  return async (dispatch, getState) => {
    dispatch(expireOverdueUndo());
    const log = selectUndoableLog(getState());
    if (!log) return;

    // Closed before the write is queued, so that a second tap has nothing to undo.
    dispatch(entriesDiscarded(log.entries));
    const personIds = log.entries.map((entry) => entry.personId);
    const entryIds = log.entries.map((entry) => entry.id);
    const write = writeActivity(personIds, (database) => deleteEntries(database, entryIds));
    await dispatch(withFailureReport('undo', personIds, write));
  };
}
