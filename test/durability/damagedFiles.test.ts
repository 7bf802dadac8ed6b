import { statSync } from 'node:fs';

import { buildGoal, buildPerson, buildStars } from '../../dev/fixtures/builders';
import { selectTodayCounts } from '../../src/store/selectors';
import { selectStartup } from '../../src/store/slices/startup';
import { startApp } from '../../src/store/thunks/startup';
import {
  corruptFile,
  createDatabaseFile,
  executeSqlOnFile,
  incrementSchemaVersion,
  lockFile,
  PAGE_SIZE,
  readDatabaseFiles,
  truncateFile,
} from '../support/databaseFiles';
import { createFileServices, launchStore } from '../support/launchStore';
import { copySchemaFixture } from './schemaFixtures';

const FIXTURE = {
  people: [buildPerson()],
  goals: [buildGoal({ targetStars: 500 })],
  entries: buildStars(200, { note: 'Shared a toy' }),
};

/** Returns the start-up status on the file at `path`, and whether start-up changed any byte. */
async function attemptStartup(path) {
  const originalFiles = JSON.stringify(readDatabaseFiles(path));
  const store = await launchStore(createFileServices(path));
  return {
    status: selectStartup(store.getState()).status,
    isModified: JSON.stringify(readDatabaseFiles(path)) !== originalFiles,
  };
}

/** Applies `damageFile` with each of `positions` in turn, to the original file each time. */
async function expectFailureAtEach(positions, path, damageFile) {
  for (const position of positions) {
    const restoreFile = damageFile(path, position);
    const result = await attemptStartup(path);
    expect({ position, ...result }).toEqual({ position, status: 'failed', isModified: false });
    restoreFile();
  }
}

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listPageIndexes(path) {
  return listIntegers(0, statSync(path).size / PAGE_SIZE - 1);
}

function deleteSettingsRow(path) {
  return executeSqlOnFile(path, 'DELETE FROM Settings');
}

describe.each([
  ['a corrupt file', corruptFile, 'damage'],
  ['a truncated file', truncateFile, 'damage'],
  ['a locked file', lockFile, 'unknown'],
  ['a file without a Settings row', deleteSettingsRow, 'damage'],
  ['a file with a newer schemaVersion', incrementSchemaVersion, 'unsupportedSchema'],
])('%s', (_description, damageFile, reason) => {
  test('fails start-up with its bytes unchanged', async () => {
    const path = await createDatabaseFile(FIXTURE);
    const restoreFile = damageFile(path);

    expect(await attemptStartup(path)).toEqual({ status: 'failed', isModified: false });
    restoreFile();
  });

  test(`fails a retry with the reason ${reason}`, async () => {
    const path = await createDatabaseFile(FIXTURE);
    const restoreFile = damageFile(path);
    const store = await launchStore(createFileServices(path));

    await store.dispatch(startApp());

    expect(selectStartup(store.getState())).toEqual({ status: 'failed', reason });
    restoreFile();
  });

  test('opens on a retry once the cause is gone', async () => {
    const path = await createDatabaseFile(FIXTURE);
    const restoreFile = damageFile(path);
    const store = await launchStore(createFileServices(path));

    restoreFile();
    await store.dispatch(startApp());

    expect(selectStartup(store.getState())).toEqual({ status: 'ready' });
    expect(selectTodayCounts(store.getState(), 'mia').starCount).toBe(200);
  });
});

describe.each([
  ['a current file', () => createDatabaseFile(FIXTURE)],
  ['a file that needs a migration', () => copySchemaFixture(4)],
])('%s fails start-up with its bytes unchanged', (_description, createFile) => {
  test('when any one page is corrupt', async () => {
    const path = await createFile();

    await expectFailureAtEach(listPageIndexes(path), path, corruptFile);
  });

  test('when it is truncated inside the 100-byte header', async () => {
    await expectFailureAtEach(listIntegers(2, 100), await createFile(), truncateFile);
  });

  test('when it is truncated at any page boundary', async () => {
    const path = await createFile();
    const byteCounts = listPageIndexes(path)
      .slice(1)
      .map((pageIndex) => pageIndex * PAGE_SIZE);

    await expectFailureAtEach(byteCounts, path, truncateFile);
  });

  test('when it is truncated in the middle of any page', async () => {
    const path = await createFile();
    const byteCounts = listPageIndexes(path).map((pageIndex) => (pageIndex + 0.5) * PAGE_SIZE);

    await expectFailureAtEach(byteCounts, path, truncateFile);
  });

  test('when it is truncated inside the last page', async () => {
    const path = await createFile();
    const { size } = statSync(path);
    const byteCounts = [1, 2, 3, 10, 100, 1000, PAGE_SIZE - 1].map((lostCount) => size - lostCount);

    await expectFailureAtEach(byteCounts, path, truncateFile);
  });
});

// SQLite's Unix file layer reports a size of 1 as 0, so no query can tell these from a new file.
test.each([0, 1])('a %i-byte file opens as a new database', async (byteCount) => {
  const path = await createDatabaseFile(FIXTURE);
  truncateFile(path, byteCount);

  expect(await attemptStartup(path)).toEqual({ status: 'ready', isModified: true });
});

test('a table name that is stored as a BLOB does not prevent start-up', async () => {
  const path = await createDatabaseFile(FIXTURE);
  executeSqlOnFile(
    path,
    "PRAGMA writable_schema = ON; UPDATE sqlite_master SET name = CAST(name AS BLOB) WHERE name = 'Goal'",
  );

  expect((await attemptStartup(path)).status).toBe('ready');
});
