import { AccessibilityInfo } from 'react-native';

import type { DatabaseStorage } from '../../src/db/database';
import { createDeviceServices } from '../../src/services/deviceServices';
import type { Services } from '../../src/services/services';
import { interceptDatabase } from '../fakes/interceptDatabase';
import { createSharedMemoryStorage } from '../fakes/sharedMemoryStorage';
import { DEFAULT_TIME } from '../fixtures/builders';
import { seedDatabase } from '../fixtures/seedDatabase';
import { openMemoryDatabase } from './openMemoryDatabase';
import { PreviewClock } from './PreviewClock';
import { SCENARIOS } from './scenarios/allScenarios';
import type { Scenario } from './scenarios/scenario';

// react-native-web has only the plain call.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

/** Seeds an in-memory database on the first open. `interceptSql` ends when the data is replaced. */
function createScenarioStorage({
  createFixture,
  setupSql,
  interceptSql,
}: Scenario): DatabaseStorage {
  const storage = createSharedMemoryStorage(openMemoryDatabase);
  let isSeeded = false;
  let isReplaced = false;
  return {
    async openDatabase() {
      const database = await storage.openDatabase();
      if (!isSeeded) {
        isSeeded = true;
        await seedDatabase(database, createFixture());
        if (setupSql) await database.execAsync(setupSql);
      }
      return interceptDatabase(database, (sql) => (isReplaced ? undefined : interceptSql?.(sql)));
    },
    async deleteDatabase() {
      await storage.deleteDatabase();
      isReplaced = true;
    },
    async replaceDatabase(build) {
      const result = await storage.replaceDatabase(build);
      isReplaced = true;
      return result;
    },
  };
}

function createScenarioServices(scenarioName: string): Partial<Services> {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${scenarioName}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const clock = new PreviewClock(DEFAULT_TIME, Date.now);
  clock.is24Hour = false;
  clock.locale = scenario.locale ?? clock.locale;
  return { clock, ...createScenarioStorage(scenario) };
}

/** The device services, with stand-ins for the calls that react-native-web does not have. */
export function createPreviewServices(scenarioName: string | null): Services {
  const services: Services = {
    ...createDeviceServices(),
    setColorScheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    // The Modal of react-native-web moves and restores focus itself.
    setAccessibilityFocus: () => undefined,
    ...(scenarioName !== null && createScenarioServices(scenarioName)),
  };
  return {
    ...services,
    // expo-sqlite cannot interrupt a statement in a browser.
    openDatabase: async () =>
      Object.assign(await services.openDatabase(), { interruptSync: () => undefined }),
  };
}
