/** The steps that write thunks share. */
import { getProgressOfPeople } from '../../db/personProgress';
import type { DatabaseTask } from '../../db/database';
import { getPeopleByIds } from '../../db/people';
import { progressLoaded } from '../events';
import { selectPeopleByIds } from '../selectors';
import { selectToday } from '../slices/device';
import { writeFailed, type WriteOperation } from '../slices/writeFailures';
import type { AppAsyncThunk } from '../store';

/**
 * Runs `task` and rereads the activity of `personIds` in one transaction, so the store receives
 * exactly what was committed.
 */
export function writeAndReloadProgress<Result>(
  personIds: string[],
  task: DatabaseTask<Result>,
): AppAsyncThunk<Result> {
  return async (dispatch, getState, { queue }) => {
    const committed = await queue.write(async (database) => {
      const result = await task(database);
      const people = await getPeopleByIds(database, personIds);
      return {
        result,
        activities: await getProgressOfPeople(database, people, selectToday(getState())),
      };
    });
    dispatch(progressLoaded(committed.activities));
    return committed.result;
  };
}

/** Runs `write`. If it rejects, records the failure for the error banner instead of rejecting. */
export function withFailureReport(
  operation: WriteOperation,
  personIds: string[],
  write: AppAsyncThunk<unknown>,
): AppAsyncThunk {
  return async (dispatch, getState) => {
    const names = selectPeopleByIds(getState(), personIds).map((person) => person.name);
    try {
      await dispatch(write);
    } catch {
      dispatch(writeFailed({ operation, names }));
    }
  };
}

/** Removes stale copies of deleted text from the file. Later reads and writes wait for it. */
export function eraseDeletedText(): AppAsyncThunk {
  return withFailureReport('vacuum', [], (_dispatch, _getState, { queue }) => queue.vacuum());
}
