import { reportError } from '../../services/reportError';
import { selectPeopleByIds } from '../selectors';
import { writeFailed, type WriteOperation } from '../slices/writeFailures';
import type { AppAsyncThunk } from '../store';

/**
 * Runs `write` and resolves to whether it succeeded. A failure goes to the error banner instead of
 * rejecting.
 */
export function withFailureReport(
  operation: WriteOperation,
  personIds: string[],
  write: AppAsyncThunk<unknown>,
): AppAsyncThunk<boolean> {
  return async (dispatch, getState, { services }) => {
    const names = selectPeopleByIds(getState(), personIds).map((person) => person.name);
    try {
      await dispatch(write);
      return true;
    } catch (error) {
      reportError(services, operation, error);
      dispatch(writeFailed({ operation, names }));
      return false;
    }
  };
}
