import { getActivities } from '../../db/activity';
import { getPeople } from '../../db/people';
import { type LocalDateTime, type Timestamp, toLocalDateTime } from '../../domain/localDateTime';
import { activitiesLoaded } from '../events';
import { clockRead, selectToday } from '../slices/device';
import type { AsyncThunk, Thunk } from '../store';

export interface ClockReading extends LocalDateTime {
  timestamp: Timestamp;
}

function reloadActivities(): AsyncThunk {
  return async (dispatch, getState, { queue }) => {
    try {
      const activities = await queue.read(async (database) =>
        getActivities(database, await getPeople(database), selectToday(getState())),
      );
      dispatch(activitiesLoaded(activities));
    } catch {
      // The store keeps the totals that it has. The next write or start-up reports the fault.
    }
  };
}

/** Reads the clock, copies its date, zone and locale into the store, and returns the reading. */
export function syncClock(): Thunk<ClockReading> {
  return (dispatch, getState, { services: { clock } }) => {
    const timestamp = clock.getTimestamp();
    const timeZone = clock.getTimeZone();
    const { localDay, localTime } = toLocalDateTime(timestamp, timeZone);
    const hasDateMovedBack = localDay < selectToday(getState());

    dispatch(
      clockRead({
        today: localDay,
        timeZone,
        locale: clock.getLocale(),
        uses24HourClock: clock.uses24HourClock(),
      }),
    );
    // The stored totals cover any later date, but an earlier date may need older ones.
    if (hasDateMovedBack) void dispatch(reloadActivities());

    return { timestamp, localDay, localTime };
  };
}
