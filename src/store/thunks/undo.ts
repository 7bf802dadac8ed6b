import { UNDO_TIMEOUT_MS } from '../../domain/entry';
import { entriesDiscarded, selectUndoableBatch, undoExpired } from '../slices/entryBatch';
import type { AppAsyncThunk, AppThunk } from '../store';
import { removeEntries } from './entries';
import { withFailureReport } from './writeFailures';

/**
 * Checks the deadline against the clock, because Android suspends timers in the background. Uses
 * the absolute difference, so that setting the clock back does not keep the window open.
 */
export function expireOverdueUndo(): AppThunk {
  return (dispatch, getState, { services }) => {
    const batch = selectUndoableBatch(getState());
    if (batch && Math.abs(services.clock.getTimestamp() - batch.loggedAt) >= UNDO_TIMEOUT_MS) {
      dispatch(undoExpired());
    }
  };
}

/** Deletes the entries of the latest tap, if its undo window is open. */
export function undoEntryBatch(): AppAsyncThunk {
  return async (dispatch, getState) => {
    dispatch(expireOverdueUndo());
    const batch = selectUndoableBatch(getState());
    if (!batch) return;

    // Closed before the write is queued, so that a second tap has nothing to undo.
    dispatch(entriesDiscarded(batch.entries));
    const personIds = batch.entries.map((entry) => entry.personId);
    await dispatch(withFailureReport('undo', personIds, removeEntries(batch.entries)));
  };
}
