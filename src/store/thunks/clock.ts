import { getPeople } from '../../db/people';
import { getPeopleData } from '../../db/peopleData';
import { type LocalDateTime, type Timestamp, toLocalDateTime } from '../../domain/localDateTime';
import { reportError } from '../../services/reportError';
import { peopleLoaded } from '../events';
import { clockRead, selectToday } from '../slices/device';
import type { AppAsyncThunk, AppThunk } from '../store';

export interface ClockReading extends LocalDateTime {
  timestamp: Timestamp;
}

function reloadPeople(): AppAsyncThunk {
  return async (dispatch, getState, { queue, services }) => {
    try {
      const peopleData = await queue.read(async (database) =>
        getPeopleData(database, await getPeople(database), selectToday(getState())),
      );
      dispatch(peopleLoaded(peopleData));
    } catch (error) {
      // The store keeps the totals that it has.
      reportError(services, 'reloadPeople', error);
    }
  };
}

/** Reads the clock, copies its date, zone and hour cycle into the store, and returns the reading. */
export function syncClock(): AppThunk<ClockReading> {
  return (dispatch, getState, { services: { clock } }) => {
    const timestamp = clock.getTimestamp();
    const timeZone = clock.getTimeZone();
    const { localDay, localTime } = toLocalDateTime(timestamp, timeZone);
    const hasDateMovedBack = localDay < selectToday(getState());

    dispatch(clockRead({ today: localDay, timeZone, uses24HourClock: clock.uses24HourClock() }));
    // The stored totals cover any later date, but an earlier date may need older ones.
    if (hasDateMovedBack) void dispatch(reloadPeople());

    return { timestamp, localDay, localTime };
  };
}
