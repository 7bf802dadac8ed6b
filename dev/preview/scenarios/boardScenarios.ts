import type { Scenario } from './scenario';

export const BOARD_SCENARIOS: Record<string, Scenario> = {};
