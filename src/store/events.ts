/** Actions that report committed data. Several slices respond to each. */
import { createAction } from '@reduxjs/toolkit';

import type { PersonProgress } from '../domain/personProgress';
import type { Person } from '../domain/person';
import type { Settings } from '../domain/settings';

export interface InitialData {
  settings: Settings;
  people: Person[];
  activities: PersonProgress[];
}

/** Replaces all stored data, at start-up and after a wipe. */
export const dataLoaded = createAction<InitialData>('data/loaded');

export const peopleSaved = createAction<Person[]>('data/peopleSaved');

export const personDeleted = createAction<string>('data/personDeleted');

/** Replaces the whole activity of each person in the payload. */
export const progressLoaded = createAction<PersonProgress[]>('data/progressLoaded');

/** Each activity in the payload has only the daily total that changed. */
export const entriesLogged = createAction<PersonProgress[]>('data/entriesLogged');

export const noteSaved = createAction<{ entryId: string; note: string | null }>('data/noteSaved');

export const settingsSaved = createAction<Settings>('data/settingsSaved');
