import { createHistoryFixture } from '../../fixtures/historyFixture';
import type { Scenario } from './scenario';

export const HISTORY_SCENARIOS: Record<string, Scenario> = {
  'history-events': { createFixture: createHistoryFixture },
};
