import { readFileSync, statSync, writeFileSync } from 'node:fs';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { createFileStorage } from '../../dev/fakes/nodeDatabase';
import { buildGoal, buildPerson, buildStars, DEFAULT_TIME } from '../../dev/fixtures/builders';
import { selectDamage, selectIsDamaged } from '../../src/store/slices/damage';
import { selectStartup } from '../../src/store/slices/startup';
import { createStore } from '../../src/store/store';
import { recoverData, reloadData } from '../../src/store/thunks/startup';
import {
  corruptFile,
  createDatabaseFile,
  executeSqlOnFile,
  flipBit,
  listLeafPages,
  PAGE_SIZE,
  readDatabaseFiles,
  truncateFile,
} from '../support/databaseFiles';
import { createFileServices, launchStore } from '../support/launchStore';
import { runMaintenance } from '../support/maintenance';
import { readTables } from '../support/readTables';
import { FAULTS, FaultyStorage } from './FaultyStorage';
import { copySchemaFixture, queryFile } from './schemaFixtures';
import { WRITE_FIXTURE } from './writeCases';

/** The position of the page count in SQLite's file header. */
const PAGE_COUNT_OFFSET = 28;

function createFileWithStars(starCount, note = null) {
  return createDatabaseFile({
    people: [buildPerson()],
    goals: [buildGoal({ targetStars: 500 })],
    entries: buildStars(starCount, { note }),
  });
}

function zeroPage(path, { pageIndex }) {
  return corruptFile(path, pageIndex, 0);
}

async function getRootPage(path, tableName) {
  const [rootPage] = await queryFile(path, (database) =>
    database.getAllAsync('SELECT rootpage - 1 AS pageIndex FROM sqlite_master WHERE name = ?', [
      tableName,
    ]),
  );
  return rootPage;
}

/** Changes a key in a leaf of `indexName`. The page stays well formed. */
function flipIndexBit(path, indexName) {
  const [{ pageIndex }] = listLeafPages(path, indexName);
  return flipBit(path, readFileSync(path).indexOf('2026-', pageIndex * PAGE_SIZE));
}

/** Starts the app on the file at `path` and closes it again. Returns the migrated tables. */
async function readMigratedTables(path) {
  const services = createFileServices(path);
  await launchStore(services);
  await services.closeConnections();
  return queryFile(path, readTables);
}

/** Runs Recover, and expects the app to be ready on a file that passes SQLite's checks. */
async function recoverFile(path) {
  const services = createFileServices(path);
  const store = await launchStore(services);
  const wasDetected = selectIsDamaged(store.getState());
  await store.dispatch(recoverData());
  await services.closeConnections();

  expect(selectStartup(store.getState())).toEqual({ status: 'ready' });
  expect(
    await queryFile(path, (database) => database.getAllAsync('PRAGMA integrity_check', [])),
  ).toEqual([{ integrity_check: 'ok' }]);
  const { report } = selectDamage(store.getState());
  return { wasDetected, report, tables: await queryFile(path, readTables) };
}

describe('in 10,000 entries', () => {
  test('a flipped bit in an index costs nothing', async () => {
    const path = await createFileWithStars(10_000);
    const expectedTables = await queryFile(path, readTables);
    flipIndexBit(path, 'EntryByDay');

    const { wasDetected, report, tables } = await recoverFile(path);

    expect(wasDetected).toBe(true);
    expect(tables).toEqual(expectedTables);
    expect(report).toMatchObject({ personCount: 1, entryCount: 10_000, hasLostRows: false });
  });

  test.each([[[0]], [[100]], [[-1]], [[20, 21, 22, 23, 24, 25, 27]]])(
    'zeroing the entry pages %j costs only their entries, and the report says so',
    async (leafIndexes) => {
      const path = await createFileWithStars(10_000);
      const leafPages = listLeafPages(path, 'Entry');
      const lostPages = leafIndexes.map((leafIndex) => leafPages.at(leafIndex));
      for (const page of lostPages) zeroPage(path, page);

      const { report } = await recoverFile(path);

      const lostCount = lostPages.reduce((sum, page) => sum + page.rowCount, 0);
      expect(report).toMatchObject({ entryCount: 10_000 - lostCount, hasLostRows: true });
    },
  );
});

test('a zeroed root page of Entry costs nothing', async () => {
  const path = await createFileWithStars(500);
  const expectedTables = await queryFile(path, readTables);
  zeroPage(path, await getRootPage(path, 'Entry'));

  const { report, tables } = await recoverFile(path);

  expect(tables).toEqual(expectedTables);
  expect(report.hasLostRows).toBe(false);
});

test('deleted entries do not return from free pages', async () => {
  const path = await createFileWithStars(500);
  executeSqlOnFile(path, 'PRAGMA secure_delete = ON; DELETE FROM Entry WHERE rowid > 200');
  zeroPage(path, await getRootPage(path, 'Entry'));

  expect((await recoverFile(path)).report.entryCount).toBe(200);
});

test('a lowered schemaVersion costs nothing', async () => {
  const path = await createDatabaseFile(WRITE_FIXTURE);
  const expectedTables = await queryFile(path, readTables);
  executeSqlOnFile(path, 'UPDATE Settings SET schemaVersion = 4');

  expect(await recoverFile(path)).toMatchObject({ wasDetected: true, tables: expectedTables });
});

test('the report admits a row that is dropped for a damaged reference', async () => {
  const path = await createDatabaseFile(WRITE_FIXTURE);
  executeSqlOnFile(path, "UPDATE GroupMember SET groupId = 'damaged' WHERE rowid = 1");

  expect((await recoverFile(path)).report.hasLostRows).toBe(true);
});

test('a truncated file keeps the entries of its remaining pages', async () => {
  const path = await createFileWithStars(2000);
  const leafPages = listLeafPages(path, 'Entry');
  const keptPageCount = leafPages.at(-5).pageIndex;
  truncateFile(path, keptPageCount * PAGE_SIZE);

  const { report } = await recoverFile(path);

  const keptPages = leafPages.filter((page) => page.pageIndex < keptPageCount);
  expect(report.entryCount).toBe(keptPages.reduce((sum, page) => sum + page.rowCount, 0));
});

describe.each([
  ['a current file', () => createDatabaseFile(WRITE_FIXTURE)],
  ['a schema-4 file', async () => copySchemaFixture(4)],
])('%s', (_description, createFile) => {
  test.each([
    ['a zeroed index', (path) => zeroPage(path, listLeafPages(path, 'EntryByDay')[0])],
    [
      'a flipped keyword',
      (path) => flipBit(path, readFileSync(path).indexOf('CREATE TABLE Entry')),
    ],
    ['a flipped column name', (path) => flipBit(path, readFileSync(path).indexOf('title TEXT'))],
  ])('with %s gets every row of every table back', async (_damage, damageFile) => {
    const expectedTables = await readMigratedTables(await createFile());
    const path = await createFile();
    damageFile(path);

    const { wasDetected, report, tables } = await recoverFile(path);

    expect(wasDetected).toBe(true);
    expect(tables).toEqual(expectedTables);
    expect(report.hasLostRows).toBe(false);
  });

  test('gets every row back without the definitions of all tables but Person', async () => {
    const expectedTables = await readMigratedTables(await createFile());
    const path = await createFile();
    executeSqlOnFile(
      path,
      "PRAGMA writable_schema = ON; DELETE FROM sqlite_master WHERE tbl_name <> 'Person'",
    );

    expect((await recoverFile(path)).tables).toEqual(expectedTables);
  });

  test('stays unchanged if its header counts too few pages', async () => {
    const path = await createFile();
    const bytes = readFileSync(path);
    bytes.writeUInt32BE(bytes.length / PAGE_SIZE - 1, PAGE_COUNT_OFFSET);
    writeFileSync(path, bytes);
    const damagedFiles = readDatabaseFiles(path);
    const store = await launchStore(createFileServices(path));

    await expect(store.dispatch(recoverData())).rejects.toThrow('The header counts');

    expect(readDatabaseFiles(path)).toEqual(damagedFiles);
  });

  test.each(['Person', 'Goal', 'Settings'])('keeps every entry without %s', async (tableName) => {
    const path = await createFile();
    const { Entry: expectedEntries } = await queryFile(path, readTables);
    zeroPage(path, listLeafPages(path, tableName)[0]);

    const { report } = await recoverFile(path);

    expect(report).toMatchObject({ entryCount: expectedEntries.length, hasLostRows: true });
  });

  test('loses only the row that holds an invalid value', async () => {
    const path = await createFile();
    const { Entry: entries } = await queryFile(path, readTables);
    executeSqlOnFile(
      path,
      "PRAGMA ignore_check_constraints = ON; UPDATE Entry SET kind = 'sdar' WHERE rowid = 2",
    );

    const { report } = await recoverFile(path);

    expect(report).toMatchObject({ entryCount: entries.length - 1, hasLostRows: true });
  });
});

test('a file without a readable table stays unchanged', async () => {
  const path = await createFileWithStars(10);
  corruptFile(path);
  const damagedFiles = readDatabaseFiles(path);
  const store = await launchStore(createFileServices(path));

  await expect(store.dispatch(recoverData())).rejects.toThrow(/not a database|no readable table/);

  expect(readDatabaseFiles(path)).toEqual(damagedFiles);
});

test('a storage error in any statement loses no row', async () => {
  const path = await createDatabaseFile(WRITE_FIXTURE);
  const expectedTables = await queryFile(path, readTables);
  flipIndexBit(path, 'EntryByDay');
  const damagedBytes = readFileSync(path);

  /** Returns the statements that Recover ran on the file. */
  async function recoverWithFault(statementIndex) {
    writeFileSync(path, damagedBytes);
    const storage = new FaultyStorage(createFileStorage(path));
    const services = new FakeServices(new FakeClock(DEFAULT_TIME), storage);
    storage.failStatement(statementIndex, FAULTS[0]);
    await Promise.allSettled([createStore(services).dispatch(recoverData())]);
    await services.closeConnections();
    return storage.statements;
  }

  const statements = await recoverWithFault(Infinity);
  expect(statements).toContain('ROLLBACK');
  for (const [index, statement] of statements.entries()) {
    await recoverWithFault(index);

    const tables = await queryFile(path, readTables);
    expect({ statement, tables }).toEqual({ statement, tables: expectedTables });
  }
});

describe('damage in a file that is too large to check at start-up', () => {
  async function launchOnLargeFile() {
    const path = await createFileWithStars(10_000, 'x'.repeat(400));
    expect(statSync(path).size).toBeGreaterThan(4 * 2 ** 20);
    flipIndexBit(path, 'EntryByDay');
    const store = await launchStore(createFileServices(path));
    expect(selectIsDamaged(store.getState())).toBe(false);
    return store;
  }

  test('is found in the background', async () => {
    const store = await launchOnLargeFile();

    await runMaintenance(store);

    expect(selectIsDamaged(store.getState())).toBe(true);
  });

  test('fails a retry once it is known', async () => {
    const store = await launchOnLargeFile();
    await runMaintenance(store);

    await expect(store.dispatch(reloadData())).rejects.toThrow('integrity_check');
  });
});
