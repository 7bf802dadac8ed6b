import { deleteEntries } from '../../db/entries';
import { UNDO_TIMEOUT_MS } from '../../domain/entry';
import { entriesDiscarded, selectUndoableBatch, undoExpired } from '../slices/entryBatch';
import type { AppAsyncThunk, AppThunk } from '../store';
import { withFailureReport, writeAndReloadProgress } from './writes';

/**
 * Checks the deadline against the clock, because Android suspends timers in the background. Uses
 * the absolute difference, so that setting the clock back does not keep the window open.
 */
export function expireOverdueUndo(): AppThunk {
  return (dispatch, getState, { services }) => {
    const log = selectUndoableBatch(getState());
    if (log && Math.abs(services.clock.getTimestamp() - log.loggedAt) >= UNDO_TIMEOUT_MS) {
      dispatch(undoExpired());
    }
  };
}

/**
 * Deletes the entries of the latest tap, if its undo window is open. It omits `eraseDeletedText`,
 * which would delay the next tap: rows that were just appended have no stale copies.
 */
export function undoEntryBatch(): AppAsyncThunk {
  return async (dispatch, getState) => {
    dispatch(expireOverdueUndo());
    const log = selectUndoableBatch(getState());
    if (!log) return;

    // Closed before the write is queued, so that a second tap has nothing to undo.
    dispatch(entriesDiscarded(log.entries));
    const personIds = log.entries.map((entry) => entry.personId);
    const entryIds = log.entries.map((entry) => entry.id);
    const write = writeAndReloadProgress(personIds, (database) =>
      deleteEntries(database, entryIds),
    );
    await dispatch(withFailureReport('undo', personIds, write));
  };
}
