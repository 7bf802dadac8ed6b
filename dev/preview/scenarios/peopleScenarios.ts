import type { Scenario } from './scenario';

export const PEOPLE_SCENARIOS: Record<string, Scenario> = {};
