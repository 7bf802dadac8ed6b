import { reportError } from '../../services/reportError';
import { selectPerson } from '../selectors';
import {
  selectWriteFailures,
  writeFailed,
  type WriteOperation,
  writeSucceeded,
} from '../slices/writeFailures';
import type { AppAsyncThunk } from '../store';

/**
 * Runs `write` and resolves to whether it succeeded. A failure goes to the banner instead of
 * rejecting, and a success removes the earlier failures of `operation` for `targetIds`.
 */
export function withFailureReport(
  operation: WriteOperation,
  targetIds: string[],
  write: AppAsyncThunk<unknown>,
): AppAsyncThunk<boolean> {
  return async (dispatch, getState, { services }) => {
    try {
      await dispatch(write);
    } catch (error) {
      const reason = reportError(services, operation, error);
      // A write that was queued behind the deletion of its person needs no message.
      const existingIds = targetIds.filter(
        (id) => operation === 'changeSettings' || selectPerson(getState(), id),
      );
      if (existingIds.length > 0)
        dispatch(writeFailed({ operation, targetIds: existingIds, reason }));
      return false;
    }
    if (selectWriteFailures(getState()).length > 0) {
      dispatch(writeSucceeded({ operation, targetIds }));
    }
    return true;
  };
}
