import type { AppState } from './appState';

export const BEHAVIOR_STATES: Record<string, AppState> = {};
