import type { Scenario } from './scenario';

export const HISTORY_SCENARIOS: Record<string, Scenario> = {};
