import { getBehaviors } from '../../db/behaviors';
import { getDailyTotals } from '../../db/dailyTotals';
import type { Database } from '../../db/database';
import { getDayEvents } from '../../db/dayEvents';
import { getGoals } from '../../db/goals';
import type { Behavior } from '../../domain/behavior';
import type { DailyTotal } from '../../domain/dailyTotal';
import type { DayEvent } from '../../domain/dayEvent';
import type { Entry } from '../../domain/entry';
import type { Goal } from '../../domain/goal';
import type { LocalDay } from '../../domain/localDay';
import type { AppAsyncThunk } from '../store';
import { loadDayEntries } from './entries';

/** A person's whole history, without the entry log. */
export interface History {
  /** Newest first. */
  dailyTotals: DailyTotal[];
  /** The last created first. */
  goals: Goal[];
  /** Current and removed, in `sortOrder`. */
  behaviors: Behavior[];
  /** Oldest first. */
  dayEvents: DayEvent[];
}

export async function getHistory(database: Database, personId: string): Promise<History> {
  return {
    dailyTotals: await getDailyTotals(database, personId),
    goals: await getGoals(database, personId),
    behaviors: await getBehaviors(database, [personId]),
    dayEvents: await getDayEvents(database, personId),
  };
}

export function loadHistory(personId: string): AppAsyncThunk<History> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => getHistory(database, personId));
}

/** Returns the entries of each of `localDays`, newest first within a day. */
export function loadEntriesOfDays(personId: string, localDays: LocalDay[]): AppAsyncThunk<Entry[]> {
  return async (dispatch) => {
    const requests = localDays.map((localDay) => dispatch(loadDayEntries(personId, localDay)));
    return (await Promise.all(requests)).flat();
  };
}
