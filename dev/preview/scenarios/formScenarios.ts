import type { Scenario } from './scenario';

export const FORM_SCENARIOS: Record<string, Scenario> = {};
