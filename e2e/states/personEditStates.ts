import type { AppState } from './appState';

export const PERSON_EDIT_STATES: Record<string, AppState> = {};
