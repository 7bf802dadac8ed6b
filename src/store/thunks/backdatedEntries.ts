import type { Database } from '../../db/database';
import { getFirstStarDateTime } from '../../db/entries';
import { getActiveGoal } from '../../db/goals';
import {
  type BackdatedEntry,
  type ClockContext,
  getBackdatedTimestamp,
  getGoalStartTimestamp,
  joinsGoal,
} from '../../domain/backdatedEntry';
import type { Timestamp } from '../../domain/localDateTime';
import type { AppAsyncThunk } from '../store';
import { syncClock } from './clock';
import { storeEntries } from './storeEntries';

async function getActiveGoalStart(
  database: Database,
  personId: string,
  clock: ClockContext,
): Promise<Timestamp | null> {
  const goal = await getActiveGoal(database, personId);
  return goal && getGoalStartTimestamp(goal, await getFirstStarDateTime(database, goal.id), clock);
}

/** Returns the earliest time at which a backdated star joins the active goal, or null with none. */
export function loadActiveGoalStart(personId: string): AppAsyncThunk<Timestamp | null> {
  return (_dispatch, _getState, { queue, services: { clock } }) => {
    const context = { now: clock.getTimestamp(), timeZone: clock.getTimeZone() };
    return queue.read((database) => getActiveGoalStart(database, personId, context));
  };
}

/** Inserts an entry at a past time in the clock's zone, without entry feedback or undo. */
export function insertBackdatedEntry(fields: BackdatedEntry): AppAsyncThunk {
  return async (dispatch, _getState, { services }) => {
    const clock = { now: dispatch(syncClock()).timestamp, timeZone: services.clock.getTimeZone() };
    const occurredAt = getBackdatedTimestamp(fields, clock);
    if (occurredAt === null) {
      throw new RangeError(
        `localDay ${fields.localDay} with localTime ${fields.localTime} is in the future`,
      );
    }
    const entry = { ...fields, id: services.createId(), occurredAt };
    await dispatch(
      storeEntries([entry], clock.now, async (database) =>
        joinsGoal(entry, await getActiveGoalStart(database, entry.personId, clock)),
      ),
    );
  };
}
