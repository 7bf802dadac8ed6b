/** Each thunk rejects on failure. */

import type { DatabaseTask } from '../../db/database';
import { deleteDayEvent, insertDayEvent, updateDayEventText } from '../../db/dayEvents';
import type { DayEvent } from '../../domain/dayEvent';
import { dayEventsChanged } from '../events';
import type { AppAsyncThunk } from '../store';
import { writeAndDispatch } from './writes';

function writeDayEvents(task: DatabaseTask<void>): AppAsyncThunk {
  return writeAndDispatch(task, async () => dayEventsChanged());
}

export function addDayEvent(fields: Omit<DayEvent, 'id'>): AppAsyncThunk {
  return (dispatch, _getState, { services }) => {
    const event = { ...fields, id: services.createId() };
    return dispatch(writeDayEvents((database) => insertDayEvent(database, event)));
  };
}

export function editDayEvent(eventId: string, text: string): AppAsyncThunk {
  return writeDayEvents((database) => updateDayEventText(database, eventId, text));
}

export function removeDayEvent(eventId: string): AppAsyncThunk {
  return writeDayEvents((database) => deleteDayEvent(database, eventId));
}
