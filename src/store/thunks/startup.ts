import type { Database } from '../../db/database';
import { getGroups } from '../../db/groups';
import { getPeople } from '../../db/people';
import { getPeopleData } from '../../db/peopleData';
import { UnsupportedSchemaError } from '../../db/schema';
import { getSettings } from '../../db/settings';
import type { LocalDay } from '../../domain/localDay';
import { reportError } from '../../services/reportError';
import { dataLoaded, type InitialData } from '../events';
import { dataRecovered } from '../slices/damage';
import { startupFailed } from '../slices/startup';
import type { AppAsyncThunk } from '../store';
import { syncClock } from './clock';

async function getInitialData(database: Database, today: LocalDay): Promise<InitialData> {
  const settings = await getSettings(database);
  const people = await getPeople(database);
  const groups = await getGroups(database);
  return { settings, groups, ...(await getPeopleData(database, people, today)) };
}

/** Opens the database on a new connection and fills the store. Rejects on failure. */
export function reloadData(): AppAsyncThunk {
  return async (dispatch, _getState, { queue }) => {
    const { localDay } = dispatch(syncClock());
    dispatch(dataLoaded(await queue.open((database) => getInitialData(database, localDay))));
  };
}

/** Runs `reloadData`. A failure leads to the start-up error screen instead of rejecting. */
export function startApp(): AppAsyncThunk {
  return async (dispatch, _getState, { services, cuePlayer }) => {
    cuePlayer.preloadCues();
    try {
      await dispatch(reloadData());
    } catch (error) {
      const reason = reportError(services, 'startApp', error);
      dispatch(
        startupFailed(error instanceof UnsupportedSchemaError ? 'unsupportedSchema' : reason),
      );
    }
  };
}

/** Deletes all data and resets the settings, also on a full disk or in a damaged file. */
export function wipeAllData(): AppAsyncThunk {
  return async (dispatch, _getState, { queue }) => {
    await queue.wipe();
    await dispatch(startApp());
  };
}

/** Rebuilds a damaged database from its readable rows. Rejects, with no row lost, on failure. */
export function recoverData(): AppAsyncThunk {
  return async (dispatch, _getState, { queue }) => {
    const report = await queue.recover();
    await dispatch(startApp());
    dispatch(dataRecovered(report));
  };
}

/** Runs the integrity check and the vacuum that are due, until `signal` aborts. Never rejects. */
export function maintainDatabase(signal: AbortSignal): AppAsyncThunk {
  return (dispatch, _getState, { queue }) => queue.maintain(dispatch(syncClock()).localDay, signal);
}
