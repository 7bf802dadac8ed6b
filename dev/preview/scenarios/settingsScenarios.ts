import type { Scenario } from './scenario';

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {};
