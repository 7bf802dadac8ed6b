import type { Scenario } from './scenario';

export const REPORT_SCENARIOS: Record<string, Scenario> = {};
