import type { AppState } from './appState';

export const REPORT_STATES: Record<string, AppState> = {};
