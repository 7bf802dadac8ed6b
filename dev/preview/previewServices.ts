import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../../src/db/database';
import { createDeviceServices } from '../../src/services/deviceServices';
import type { Services } from '../../src/services/services';
import { FakeClock } from '../fakes/FakeClock';
import { interceptDatabase } from '../fakes/interceptDatabase';
import { DEFAULT_TIME } from '../fixtures/builders';
import { seedDatabase } from '../fixtures/seedDatabase';
import { SCENARIOS } from './scenarios/allScenarios';
import type { Scenario } from './scenarios/scenario';

async function openScenarioDatabase({
  createFixture,
  setupSql,
  interceptSql,
}: Scenario): Promise<Database> {
  const database = await openDatabaseAsync(':memory:', { useNewConnection: true });
  await seedDatabase(database, createFixture());
  if (setupSql) await database.execAsync(setupSql);
  return interceptSql ? interceptDatabase(database, interceptSql) : database;
}

function createScenarioServices(scenarioName: string, locale: string | null): Partial<Services> {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${scenarioName}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const clock = new FakeClock(DEFAULT_TIME, Date.now);
  clock.is24Hour = false;
  clock.locale = scenario.locale ?? locale ?? clock.locale;
  return {
    clock,
    openDatabase: () => openScenarioDatabase(scenario),
    deleteDatabase: async () => undefined,
  };
}

/** The device services, with stand-ins for the calls that react-native-web does not have. */
export function createPreviewServices(
  scenarioName: string | null,
  locale: string | null,
): Services {
  return {
    ...createDeviceServices(),
    setColorScheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    // The Modal of react-native-web moves and restores focus itself.
    setAccessibilityFocus: () => undefined,
    ...(scenarioName !== null && createScenarioServices(scenarioName, locale)),
  };
}
