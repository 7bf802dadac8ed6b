/** Actions that report committed data. Several slices respond to each. */
import { createAction } from '@reduxjs/toolkit';

import type { Activity } from '../domain/activity';
import type { Person } from '../domain/person';
import type { Settings } from '../domain/settings';

export interface InitialData {
  settings: Settings;
  people: Person[];
  activities: Activity[];
}

/** Replaces all stored data, at start-up and after a wipe. */
export const dataLoaded = createAction<InitialData>('data/loaded');

export const peopleSaved = createAction<Person[]>('data/peopleSaved');

export const personDeleted = createAction<string>('data/personDeleted');

/** Replaces the whole activity of each person in the payload. */
export const activitiesLoaded = createAction<Activity[]>('data/activitiesLoaded');

/** Each activity in the payload has only the daily total that changed. */
export const entriesLogged = createAction<Activity[]>('data/entriesLogged');

export const noteSaved = createAction<{ entryId: string; note: string | null }>('data/noteSaved');

export const settingsSaved = createAction<Settings>('data/settingsSaved');
