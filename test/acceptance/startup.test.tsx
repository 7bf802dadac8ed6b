import { screen } from '@testing-library/react-native';

import { buildPerson, buildStars } from '../../dev/fixtures/builders';
import { copySchemaFixture, queryFile } from '../durability/schemaFixtures';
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
  getButton,
  getCard,
  getField,
  getHeading,
  listButtonNames,
  queryWelcome,
} from '../support/elements';
import { createFileServices } from '../support/launchStore';
import { readTables } from '../support/readTables';
import { advanceTime, mountApp } from '../support/renderApp';
import { allowSql, delaySql, failSql } from '../support/sqlInterceptors';
import { deleteAllData, pressButton } from '../support/userActions';

const UNREADABLE_TITLE = 'Your data could not be opened';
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
  ['a corrupt file', corruptFile, UNREADABLE_TITLE],
  ['a truncated file', truncateFile, UNREADABLE_TITLE],
  ['a locked file', lockFile, UNREADABLE_TITLE],
  ['a file with a newer schema', incrementSchemaVersion, UPDATE_TITLE],
])('%s', (_description, damageFile, expectedTitle) => {
  test('reaches the error screen, which offers only Retry', async () => {
    await renderDamagedFile(damageFile);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(listButtonNames(/./)).toEqual(['Retry']);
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

describe('after a failed Retry', () => {
  test('Delete all data is not offered for a locked file, which is intact', async () => {
    const { repairFile } = await renderDamagedFile(lockFile);

    await pressButton('Retry');

    expect(listButtonNames(/./)).toEqual(['Retry']);
    repairFile();
  });

  test('Delete all data is offered, behind typing DELETE', async () => {
    await renderDamagedFile(corruptFile);
    await pressButton('Retry');

    await pressButton('Delete all data');

    expect(getField('Type DELETE to confirm')).toBeOnTheScreen();
    expect(getButton('Delete all data')).toBeDisabled();
  });

  test('Delete all data replaces a corrupt file and leads to First run', async () => {
    await renderDamagedFile(corruptFile);
    await pressButton('Retry');

    await deleteAllData();

    expect(queryWelcome()).toBeOnTheScreen();
  });

  test('Delete all data is not offered for a newer schema', async () => {
    await renderDamagedFile(incrementSchemaVersion);

    await pressButton('Retry');

    expect(listButtonNames(/./)).toEqual(['Retry']);
  });
});

describe('a migration that throws halfway', () => {
  async function renderFailedMigration() {
    const path = copySchemaFixture(1);
    const services = createFileServices(path);
    services.interceptSql = failSql(/ALTER TABLE Settings/);
    await mountApp(services);
    return { path, services };
  }

  test('reaches the error screen and leaves every row at the old version', async () => {
    const { path } = await renderFailedMigration();

    expect(getHeading(UNREADABLE_TITLE)).toBeOnTheScreen();
    const tables = await queryFile(path, readTables);
    expect(tables.Person).toHaveLength(2);
    expect(tables.Entry).toHaveLength(10);
    expect(tables.Settings).toMatchObject([{ schemaVersion: 1 }]);
  });

  test('completes on Retry once the cause is gone', async () => {
    const { services } = await renderFailedMigration();
    services.interceptSql = allowSql;

    await pressButton('Retry');

    expect(getCard('Mia')).toBeOnTheScreen();
  });
});
