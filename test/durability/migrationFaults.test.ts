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
  await services.closeConnections();
  const contentsAfter = await queryFile(path, readContents);
  return { statements: storage.statements, contentsBefore, contentsAfter };
}

async function startWithFault(path, statementIndex, fault) {
  const { storage, services } = createFaultyServices(path);
  storage.failStatement(statementIndex, fault);
  return { store: await launchStore(services), services };
}

async function readResult({ store, services }, path) {
  await services.closeConnections();
  const { status } = selectStartup(store.getState());
  return { status, contents: await queryFile(path, readContents) };
}

describe.each([
  ['a new file', createDatabasePath],
  ['a schema-4 file', () => copySchemaFixture(4)],
])('start-up on %s', (_description, createFile) => {
  test.each(FAULTS)(
    'is atomic and recovers from $message in each statement (automatic rollback: $hasAutomaticRollback)',
    async (fault) => {
      const { statements, contentsBefore, contentsAfter } = await startWithoutFault(createFile());
      expect(contentsAfter).not.toEqual(contentsBefore);

      for (const [index, statement] of statements.entries()) {
        const path = createFile();
        const app = await startWithFault(path, index, fault);
        const firstAttempt = await readResult(app, path);
        await app.store.dispatch(startApp());
        const retry = await readResult(app, path);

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

test('a migration that throws halfway leaves the bytes of the file unchanged', async () => {
  const { statements } = await startWithoutFault(copySchemaFixture(4));
  const halfwayIndex = statements.findIndex((sql) => sql.includes('CREATE TABLE DayEvent'));
  const path = copySchemaFixture(4);
  const originalFiles = readDatabaseFiles(path);

  const { store } = await startWithFault(path, halfwayIndex, FAULTS[0]);

  expect(selectStartup(store.getState())).toEqual({ status: 'failed', reason: 'storage' });
  expect(readDatabaseFiles(path)).toEqual(originalFiles);
});

test('a migration leaves no rollback journal, which would keep deleted text', async () => {
  const path = copySchemaFixture(4);

  await launchStore(createFileServices(path));

  expect(Object.keys(readDatabaseFiles(path))).toEqual(['starnook.db', 'starnook.db-wal']);
});

test('a migration that ends with a foreign key violation is rolled back', async () => {
  const path = copySchemaFixture(4);
  executeSqlOnFile(path, 'DELETE FROM Person WHERE id = (SELECT personId FROM Entry)');
  const originalFiles = readDatabaseFiles(path);

  const store = await launchStore(createFileServices(path));

  expect(selectStartup(store.getState())).toEqual({ status: 'failed', reason: 'damage' });
  expect(readDatabaseFiles(path)).toEqual(originalFiles);
});
