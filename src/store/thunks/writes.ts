/** Each thunk runs a task and rereads what it changed in one transaction, and rejects on failure. */

import type { UnknownAction } from '@reduxjs/toolkit';
import type { Database, DatabaseTask } from '../../db/database';
import { getCurrentGoals } from '../../db/goals';
import { getPeopleByIds } from '../../db/people';
import { getBoardSetups, getPeopleData } from '../../db/peopleData';
import { getDayChanges } from '../../db/personProgress';
import type { NewEntry } from '../../domain/entry';
import type { Goal } from '../../domain/goal';
import type { LocalDay } from '../../domain/localDay';
import { boardSetupsLoaded, daysChanged, peopleLoaded } from '../events';
import { selectToday } from '../slices/device';
import type { AppAsyncThunk } from '../store';

/** Returns the action that brings the store up to date with `database`. */
type EventReader<Result = unknown> = (
  database: Database,
  today: LocalDay,
  taskResult: Result,
) => Promise<UnknownAction>;

/** Dispatches the actions of `eventReaders` after the commit, so the store has only stored data. */
export function writeAndDispatch<Result>(
  task: DatabaseTask<Result>,
  ...eventReaders: EventReader<Result>[]
): AppAsyncThunk<Result> {
  return async (dispatch, getState, { queue }) => {
    const events: UnknownAction[] = [];
    const result = await queue.write(async (database) => {
      const taskResult = await task(database);
      const today = selectToday(getState());
      for (const readEvent of eventReaders)
        events.push(await readEvent(database, today, taskResult));
      return taskResult;
    });
    for (const event of events) dispatch(event);
    return result;
  };
}

export function createPeopleReader(personIds: string[]): EventReader {
  return async (database, today) =>
    peopleLoaded(await getPeopleData(database, await getPeopleByIds(database, personIds), today));
}

/** For a `task` that can change any data of `personIds`. */
export function writePeopleData<Result>(
  personIds: string[],
  task: DatabaseTask<Result>,
): AppAsyncThunk<Result> {
  return writeAndDispatch(task, createPeopleReader(personIds));
}

/** For a `task` that changes only the goals, behaviours or rewards of `personIds`, so no streak. */
export function writeBoardData<Result>(
  personIds: string[],
  task: DatabaseTask<Result>,
): AppAsyncThunk<Result> {
  return writeAndDispatch(
    task,
    async (database) => boardSetupsLoaded(await getBoardSetups(database, personIds)),
    async (database, today) => {
      const currentGoals = await getCurrentGoals(database, personIds);
      return daysChanged(await getDayChanges(database, personIds, today, currentGoals));
    },
  );
}

/**
 * For a `task` that inserts, edits or deletes `entries`, and ends by reading their people's current
 * goals. Today cannot move a streak's break day, so a change to today rereads only that day.
 */
export function writeEntries<Result extends { currentGoals: Goal[] }>(
  entries: Pick<NewEntry, 'localDay' | 'personId'>[],
  task: DatabaseTask<Result>,
): AppAsyncThunk<Result> {
  const personIds = entries.map((entry) => entry.personId);
  return writeAndDispatch(task, async (database, today, result) =>
    entries.every((entry) => entry.localDay === today)
      ? daysChanged(await getDayChanges(database, personIds, today, result.currentGoals))
      : createPeopleReader(personIds)(database, today, result),
  );
}
