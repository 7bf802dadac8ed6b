import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { BoardSetup, PeopleData } from '../db/peopleData';
import type { Person } from '../domain/person';
import type { PersonGroup } from '../domain/personGroup';
import type { DayChange } from '../domain/personProgress';
import type { Settings } from '../domain/settings';

/** Actions that report committed data. Several slices respond to each. */

const DATA_PREFIX = 'data/';

export interface InitialData extends PeopleData {
  settings: Settings;
  groups: PersonGroup[];
}

/** Replaces all stored data, at start-up and after a wipe. */
export const dataLoaded = createAction<InitialData>(`${DATA_PREFIX}loaded`);
/** Replaces everything that the store holds about the people in the payload. */
export const peopleLoaded = createAction<PeopleData>(`${DATA_PREFIX}peopleLoaded`);
export const peopleReordered = createAction<Person[]>(`${DATA_PREFIX}peopleReordered`);
export const personDeleted = createAction<string>(`${DATA_PREFIX}personDeleted`);
export const boardSetupsLoaded = createAction<BoardSetup[]>(`${DATA_PREFIX}boardSetupsLoaded`);
export const daysChanged = createAction<DayChange[]>(`${DATA_PREFIX}daysChanged`);
/** The store holds no day event, so this only makes focused queries run again. */
export const dayEventsChanged = createAction(`${DATA_PREFIX}dayEventsChanged`);
export const groupsLoaded = createAction<PersonGroup[]>(`${DATA_PREFIX}groupsLoaded`);
/** It has no `DATA_PREFIX`, because no query depends on the settings. */
export const settingsSaved = createAction<Settings>('settings/saved');

export function isDataEvent(action: UnknownAction): boolean {
  return action.type.startsWith(DATA_PREFIX);
}
