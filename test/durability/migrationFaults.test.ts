import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { createFileStorage } from '../../dev/fakes/nodeDatabase';
import { DEFAULT_TIME } from '../../dev/fixtures/builders';
import { selectStartup } from '../../src/store/slices/startup';
import { startApp } from '../../src/store/thunks/startup';
import { createDatabasePath, executeSqlOnFile, readDatabaseFiles } from '../support/databaseFiles';
import { createFileServices, launchStore } from '../support/launchStore';
import { readTables } from '../support/readTables';
import { FAULTS, FaultyStorage } from './FaultyStorage';
import { copySchemaFixture, queryFile } from './schemaFixtures';

function createFaultyServices(path) {
  const storage = new FaultyStorage(createFileStorage(path));
  return { storage, services: new FakeServices(new FakeClock(DEFAULT_TIME), storage) };
}

/** Returns null for a database without a schema. */
async function readContents(database) {
  const schemaObjects = await database.getAllAsync('SELECT name FROM sqlite_master', []);
  return schemaObjects.length === 0 ? null : readTables(database);
}

async function startWithoutFault(path) {
  const contentsBefore = await queryFile(path, readContents);
  const { storage, services } = createFaultyServices(path);
  await launchStore(services);
  const contentsAfter = await queryFile(path, readContents);
  return { statements: storage.statements, contentsBefore, contentsAfter };
}

function startWithFault(path, statementIndex, fault) {
  const { storage, services } = createFaultyServices(path);
  storage.failStatement(statementIndex, fault);
  return launchStore(services);
}

async function readResult(store, path) {
  const { status } = selectStartup(store.getState());
  return { status, contents: await queryFile(path, readContents) };
}

describe.each([
  ['a new file', createDatabasePath],
  ['a schema-1 file', () => copySchemaFixture(1)],
  ['a schema-2 file', () => copySchemaFixture(2)],
])('start-up on %s', (_description, createFile) => {
  test.each(FAULTS)(
    'is atomic and recovers from $code in each statement (automatic rollback: $hasAutomaticRollback)',
    async (fault) => {
      const { statements, contentsBefore, contentsAfter } = await startWithoutFault(createFile());
      expect(contentsAfter).not.toEqual(contentsBefore);

      for (const [index, statement] of statements.entries()) {
        const path = createFile();
        const store = await startWithFault(path, index, fault);
        const firstAttempt = await readResult(store, path);
        await store.dispatch(startApp());
        const retry = await readResult(store, path);

        const isCommitted = index > statements.indexOf('COMMIT');
        expect({ statement, firstAttempt, retry }).toEqual({
          statement,
          firstAttempt: {
            status: 'failed',
            contents: isCommitted ? contentsAfter : contentsBefore,
          },
          retry: { status: 'ready', contents: contentsAfter },
        });
      }
    },
  );
});

test('a migration that throws halfway leaves 2 people and 10 entries at the old version', async () => {
  const { statements } = await startWithoutFault(copySchemaFixture(1));
  const halfwayIndex = statements.findIndex((sql) => sql.includes('ADD COLUMN streakWeekdays'));
  const path = copySchemaFixture(1);

  const store = await startWithFault(path, halfwayIndex, FAULTS[0]);

  const { status, contents } = await readResult(store, path);
  expect(status).toBe('failed');
  expect(contents.Person).toHaveLength(2);
  expect(contents.Entry).toHaveLength(10);
  expect(contents.Settings).toMatchObject([{ schemaVersion: 1 }]);
});

test('a migration that ends with a foreign key violation is rolled back', async () => {
  const path = copySchemaFixture(1);
  executeSqlOnFile(path, "DELETE FROM Person WHERE id = 'zoe'");
  const originalFiles = readDatabaseFiles(path);

  const store = await launchStore(createFileServices(path));

  expect(selectStartup(store.getState()).status).toBe('failed');
  expect(readDatabaseFiles(path)).toEqual(originalFiles);
});
