import type { AppState } from './appState';

export const NOTE_STATES: Record<string, AppState> = {};
