import type { Settings } from '../../../src/domain/settings';
import { buildEntry, buildPerson } from '../../fixtures/builders';
import { createClassFixture } from '../../fixtures/classFixture';
import { createCrowdedFixture } from '../../fixtures/crowdedFixture';
import { createFamilyFixture } from '../../fixtures/familyFixture';
import { createLongTextFixture } from '../../fixtures/longTextFixture';
import { BOARD_SCENARIOS } from './boardScenarios';
import { FAILURE_SCENARIOS } from './failureScenarios';
import { FORM_SCENARIOS } from './formScenarios';
import { HISTORY_SCENARIOS } from './historyScenarios';
import { PEOPLE_SCENARIOS } from './peopleScenarios';
import { REPORT_SCENARIOS } from './reportScenarios';
import type { Scenario } from './scenario';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

function createFamilyScenario(settings: Partial<Settings>): Scenario {
  return { createFixture: () => ({ ...createFamilyFixture(), settings }) };
}

export const SCENARIOS: Record<string, Scenario> = {
  empty: { createFixture: () => ({}) },
  'new-person': { createFixture: () => ({ people: [buildPerson()] }) },
  'one-entry': { createFixture: () => ({ people: [buildPerson()], entries: [buildEntry()] }) },
  'all-archived': { createFixture: () => ({ people: [buildPerson({ archived: true })] }) },
  family: { createFixture: createFamilyFixture },
  class: { createFixture: createClassFixture },
  crowded: { createFixture: createCrowdedFixture },
  'long-text': { createFixture: createLongTextFixture },
  soft: createFamilyScenario({ palette: 'soft', font: 'lexend' }),
  'high-contrast': createFamilyScenario({ palette: 'highContrast', font: 'atkinson' }),
  ...BOARD_SCENARIOS,
  ...FAILURE_SCENARIOS,
  ...FORM_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...PEOPLE_SCENARIOS,
  ...REPORT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};
