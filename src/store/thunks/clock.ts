import { getProgressOfPeople } from '../../db/personProgress';
import { getPeople } from '../../db/people';
import { type LocalDateTime, type Timestamp, toLocalDateTime } from '../../domain/localDateTime';
import { progressLoaded } from '../events';
import { clockRead, selectToday } from '../slices/device';
import type { AppAsyncThunk, AppThunk } from '../store';

export interface ClockReading extends LocalDateTime {
  timestamp: Timestamp;
}

function reloadActivities(): AppAsyncThunk {
  return async (dispatch, getState, { queue }) => {
    try {
      const activities = await queue.read(async (database) =>
        getProgressOfPeople(database, await getPeople(database), selectToday(getState())),
      );
      dispatch(progressLoaded(activities));
    } catch {
      // The store keeps the totals that it has. The next write or start-up reports the fault.
    }
  };
}

/** Reads the clock, copies its date, zone and locale into the store, and returns the reading. */
export function syncClock(): AppThunk<ClockReading> {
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
