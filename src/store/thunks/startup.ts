import type { Database } from '../../db/database';
import { isCorruptionError, isTransientError } from '../../db/errors';
import { getGroups } from '../../db/groups';
import { getPeople } from '../../db/people';
import { getPeopleData } from '../../db/peopleData';
import { recreateSchema, UnsupportedSchemaError } from '../../db/schema';
import { getSettings } from '../../db/settings';
import type { LocalDay } from '../../domain/localDay';
import { dataLoaded, type InitialData } from '../events';
import { startupFailed, type StartupFailureReason } from '../slices/startup';
import type { AppAsyncThunk } from '../store';
import { syncClock } from './clock';

async function getInitialData(database: Database, today: LocalDay): Promise<InitialData> {
  const settings = await getSettings(database);
  const people = await getPeople(database);
  const groups = await getGroups(database);
  return { settings, groups, ...(await getPeopleData(database, people, today)) };
}

function getFailureReason(error: unknown): StartupFailureReason {
  if (error instanceof UnsupportedSchemaError) return 'unsupportedSchema';
  return isTransientError(error) ? 'unavailable' : 'unreadable';
}

/** Opens the database and fills the store. Dispatch it again to retry after a failure. */
export function startApp(): AppAsyncThunk {
  return async (dispatch, _getState, { queue, cuePlayer }) => {
    const { localDay } = dispatch(syncClock());
    cuePlayer.preloadCues();
    try {
      dispatch(dataLoaded(await queue.open((database) => getInitialData(database, localDay))));
    } catch (error) {
      dispatch(startupFailed(getFailureReason(error)));
    }
  };
}

/** Deletes all data and resets the settings. Rejects, with nothing deleted, on failure. */
export function wipeAllData(): AppAsyncThunk {
  return async (dispatch, _getState, { queue }) => {
    const { localDay } = dispatch(syncClock());
    try {
      const initialData = await queue.write(async (database) => {
        await recreateSchema(database);
        return getInitialData(database, localDay);
      });
      dispatch(dataLoaded(initialData));
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      // SQLite cannot drop a damaged table.
      await dispatch(replaceUnreadableDatabase());
    }
    await queue.vacuum();
  };
}

/** Deletes a database file that cannot be read, and starts with an empty one. */
export function replaceUnreadableDatabase(): AppAsyncThunk {
  return async (dispatch, _getState, { services, queue }) => {
    await queue.close();
    await services.deleteDatabase();
    await dispatch(startApp());
  };
}
