import { createBoardSetupFixture } from '../../fixtures/boardSetupFixture';
import type { Scenario } from './scenario';

export const FORM_SCENARIOS: Record<string, Scenario> = {
  'board-setup': { createFixture: createBoardSetupFixture },
};
