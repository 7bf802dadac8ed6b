import { screen } from '@testing-library/react-native';

import { buildPerson, buildStars } from '../../dev/fixtures/builders';
import { copySchemaFixture } from '../durability/schemaFixtures';
import { createTestServices, type TestOptions } from '../support/createTestServices';
import {
  corruptFile,
  createDatabaseFile,
  incrementSchemaVersion,
  lockFile,
  readDatabaseFiles,
  truncateFile,
} from '../support/databaseFiles';
import {
  getBackgroundColor,
  getCard,
  getHeading,
  listButtonNames,
  queryWelcome,
} from '../support/elements';
import { createFileServices } from '../support/launchStore';
import { advanceTime, mountApp, renderApp } from '../support/renderApp';
import { allowSql, delaySql, failSql } from '../support/sqlInterceptors';
import { pressButton } from '../support/userActions';

const UNREADABLE_TITLE = 'Your data could not be opened';
const DAMAGE_TITLE = 'Your data is damaged';
const DAMAGE_ACTIONS = ['Recover', 'Retry', 'Delete all data'];
const UPDATE_TITLE = 'Update Starnook to continue';
const fixture = { people: [buildPerson()], entries: buildStars(3) };

describe('with slow reads', () => {
  const READ_DELAY_MS = 100;
  const MAX_READ_COUNT = 50;

  /** Starts the app and stops the timers at the first frame that shows any text. */
  async function renderFirstFrame(options: TestOptions) {
    const { services } = await createTestServices(options);
    services.interceptSql = delaySql(READ_DELAY_MS, /SELECT/);
    await mountApp(services);
    for (let readCount = 0; readCount < MAX_READ_COUNT; readCount += 1) {
      if (screen.queryAllByText(/./).length > 0) return;
      await advanceTime(READ_DELAY_MS);
    }
  }

  test('the first frame is the list, never First run', async () => {
    await renderFirstFrame(fixture);

    expect(queryWelcome()).not.toBeOnTheScreen();
    expect(getCard('Mia')).toHaveAccessibleName('Mia, Net +3, 1-day streak');
  });

  test('the first frame has the stored theme', async () => {
    await renderFirstFrame({ ...fixture, settings: { theme: 'dark' } });

    expect(getBackgroundColor(getHeading('People'))).toBe('#2a1d4e');
  });
});

/** `damageFile` returns a function that repairs the file. */
async function renderDamagedFile(damageFile: (path: string) => () => void) {
  const path = await createDatabaseFile(fixture);
  const repairFile = damageFile(path);
  const damagedBytes = readDatabaseFiles(path);
  await mountApp(createFileServices(path));
  return { path, damagedBytes, repairFile };
}

describe.each([
  ['a corrupt file', corruptFile, DAMAGE_TITLE, DAMAGE_ACTIONS],
  ['a truncated file', truncateFile, DAMAGE_TITLE, DAMAGE_ACTIONS],
  ['a locked file', lockFile, UNREADABLE_TITLE, ['Retry']],
  ['a file with a newer schema', incrementSchemaVersion, UPDATE_TITLE, ['Retry']],
])('%s', (_description, damageFile, expectedTitle, expectedActions) => {
  test('reaches the error screen with the actions for its cause', async () => {
    await renderDamagedFile(damageFile);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(listButtonNames(/./)).toEqual(expectedActions);
  });

  test('is unchanged after a failed Retry', async () => {
    const { path, damagedBytes } = await renderDamagedFile(damageFile);

    await pressButton('Retry');

    expect(readDatabaseFiles(path)).toEqual(damagedBytes);
  });

  test('opens on Retry once the cause is gone', async () => {
    const { repairFile } = await renderDamagedFile(damageFile);
    repairFile();

    await pressButton('Retry');

    expect(getCard('Mia')).toHaveAccessibleName('Mia, Net +3, 1-day streak');
  });
});

test('a remount, as after a change of text size, opens no second connection', async () => {
  const { services, remountApp } = await renderApp(fixture);
  const openDatabase = jest.spyOn(services, 'openDatabase');

  await remountApp();

  expect(getCard('Mia')).toBeOnTheScreen();
  expect(openDatabase).not.toHaveBeenCalled();
});

describe('a migration that fails halfway on a full phone', () => {
  async function renderFailedMigration() {
    const path = copySchemaFixture(4);
    const originalFiles = readDatabaseFiles(path);
    const services = createFileServices(path);
    services.interceptSql = failSql(/^UPDATE Settings/, 'unable to open database file');
    await mountApp(services);
    return { path, services, originalFiles };
  }

  test('advises freeing space', async () => {
    await renderFailedMigration();

    expect(getHeading(UNREADABLE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/free space/)).toBeOnTheScreen();
  });

  test('says so when Retry fails again', async () => {
    await renderFailedMigration();

    await pressButton('Retry');

    expect(screen.getByText(/^It still does not open/)).toBeOnTheScreen();
  });

  test('offers only Retry after two failed retries', async () => {
    await renderFailedMigration();

    await pressButton('Retry');
    await pressButton('Retry');

    expect(listButtonNames(/./)).toEqual(['Retry']);
  });

  test('leaves the file unchanged', async () => {
    const { path, originalFiles } = await renderFailedMigration();

    await pressButton('Retry');

    expect(readDatabaseFiles(path)).toEqual(originalFiles);
  });

  test('completes on Retry once there is space', async () => {
    const { services } = await renderFailedMigration();
    services.interceptSql = allowSql;

    await pressButton('Retry');

    expect(getCard('Mia')).toBeOnTheScreen();
  });
});
