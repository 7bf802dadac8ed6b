import { copyFileSync, existsSync } from 'node:fs';

import { buildGoal, buildPerson, buildStars } from '../../dev/fixtures/builders';
import { selectIsDamaged } from '../../src/store/slices/damage';
import { selectPeople } from '../../src/store/slices/people';
import { selectStartup } from '../../src/store/slices/startup';
import { loadDayEntries } from '../../src/store/thunks/entries';
import { wipeAllData } from '../../src/store/thunks/startup';
import {
  corruptFile,
  createDatabaseFile,
  createDatabasePath,
  listLeafPages,
  readDatabaseFiles,
} from '../support/databaseFiles';
import { createFileServices, launchStore } from '../support/launchStore';
import { runMaintenance } from '../support/maintenance';
import { readTables } from '../support/readTables';
import { allowSql, failSql } from '../support/sqlInterceptors';
import { startStore } from '../support/startStore';
import { logStar } from '../support/storeActions';

const FIXTURE = {
  people: [buildPerson(), buildPerson({ name: 'Leo' })],
  entries: buildStars(4),
  goals: [buildGoal({ targetStars: 5 })],
  settings: { theme: 'dark', starVolume: 5, font: 'lexend' },
};

function expectFirstRun(store, path) {
  expect(selectStartup(store.getState())).toEqual({ status: 'ready' });
  expect(selectIsDamaged(store.getState())).toBe(false);
  expect(selectPeople(store.getState())).toEqual([]);
  expect(JSON.stringify(readDatabaseFiles(path))).not.toContain('Mia');
}

test('leaves the tables of a fresh install, without one that no code lists', async () => {
  const { store, database } = await startStore(FIXTURE);
  const freshInstall = await startStore();
  await database.execAsync("CREATE TABLE Diary AS SELECT 1 AS id, 'Private' AS body");

  await store.dispatch(wipeAllData());

  expect(await readTables(database)).toEqual(await readTables(freshInstall.database));
});

test('leaves the store of a fresh install, without an undo or a celebration', async () => {
  const { store } = await startStore(FIXTURE);
  const freshInstall = await startStore();
  await logStar(store);

  await store.dispatch(wipeAllData());

  expect(store.getState()).toEqual({
    ...freshInstall.store.getState(),
    dataVersion: expect.any(Number),
  });
});

test('leaves foreign keys enforced', async () => {
  const { store } = await startStore(FIXTURE);

  await store.dispatch(wipeAllData());

  expect(await logStar(store)).toBe(false);
});

describe('with no free space', () => {
  /** Every commit fails until the file is deleted. */
  async function launchOnFullDisk() {
    const path = await createDatabaseFile(FIXTURE);
    const services = createFileServices(path);
    const deleteDatabase = services.deleteDatabase.bind(services);
    services.interceptSql = failSql(/COMMIT|VACUUM|^UPDATE/);
    services.deleteDatabase = async () => {
      await deleteDatabase();
      services.interceptSql = allowSql;
    };
    return { path, store: await launchStore(services) };
  }

  test('the app starts and reads without writing a byte', async () => {
    const { store, path } = await launchOnFullDisk();

    expect(await store.dispatch(loadDayEntries('mia', '2026-03-10'))).toHaveLength(4);
    expect(readDatabaseFiles(path)).toEqual({
      'starnook.db': expect.any(String),
      'starnook.db-wal': '',
    });
  });

  test('the wipe ends at First run', async () => {
    const { store, path } = await launchOnFullDisk();

    await store.dispatch(wipeAllData());

    expectFirstRun(store, path);
  });
});

test.each([/^DROP TABLE Goal/, /^VACUUM/, /wal_checkpoint/])(
  'ends at First run although %s fails',
  async (pattern) => {
    const path = await createDatabaseFile(FIXTURE);
    const services = createFileServices(path);
    const store = await launchStore(services);
    services.interceptSql = failSql(pattern);

    await store.dispatch(wipeAllData());

    expectFirstRun(store, path);
  },
);

test('removes the old text in the background after a kill that followed the drop', async () => {
  const path = await createDatabaseFile(FIXTURE);
  const services = createFileServices(path);
  const store = await launchStore(services);
  const killedPath = createDatabasePath();
  services.interceptSql = (sql) => {
    if (!sql.includes('wal_checkpoint') || existsSync(killedPath)) return;
    for (const suffix of ['', '-wal']) copyFileSync(path + suffix, killedPath + suffix);
  };
  await store.dispatch(wipeAllData());
  const restartedStore = await launchStore(createFileServices(killedPath));

  await runMaintenance(restartedStore);

  expectFirstRun(restartedStore, killedPath);
});

test('ends at First run on a file whose damage appears after start-up', async () => {
  const path = await createDatabaseFile(FIXTURE);
  const [{ pageIndex }] = listLeafPages(path, 'Entry');
  const services = createFileServices(path);
  const store = await launchStore(services);
  corruptFile(path, pageIndex);
  for (const connection of services.connections) await connection.execAsync('PRAGMA shrink_memory');

  await store.dispatch(wipeAllData());

  expectFirstRun(store, path);
});

test('ends at First run on a second attempt, after deleting a damaged file failed', async () => {
  const path = await createDatabaseFile(FIXTURE);
  corruptFile(path);
  const services = createFileServices(path);
  const store = await launchStore(services);
  jest.spyOn(services, 'deleteDatabase').mockRejectedValueOnce(new Error('Unable to delete'));
  await expect(store.dispatch(wipeAllData())).rejects.toThrow('Unable to delete');

  await store.dispatch(wipeAllData());

  expectFirstRun(store, path);
});

test('leaves the data usable if neither dropping nor deleting works', async () => {
  const services = createFileServices(await createDatabaseFile(FIXTURE));
  const store = await launchStore(services);
  services.interceptSql = failSql();
  jest.spyOn(services, 'deleteDatabase').mockRejectedValueOnce(new Error('Unable to delete'));

  await expect(store.dispatch(wipeAllData())).rejects.toThrow('Unable to delete');

  expect(await store.dispatch(loadDayEntries('mia', '2026-03-10'))).toHaveLength(4);
});
