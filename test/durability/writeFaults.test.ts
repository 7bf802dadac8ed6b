import { createInMemoryStorage } from '../../dev/fakes/nodeDatabase';
import { selectActivePeople } from '../../src/store/slices/people';
import { selectPersonProgress } from '../../src/store/slices/progress';
import { selectWriteFailures } from '../../src/store/slices/writeFailures';
import { changeSettings } from '../../src/store/thunks/settings';
import { waitUntilQueueIsIdle } from '../support/maintenance';
import { readTables } from '../support/readTables';
import { startStore } from '../support/startStore';
import { FAULTS, FaultyStorage } from './FaultyStorage';
import { WRITE_CASES, WRITE_FIXTURE } from './writeCases';

/** Uses sequential ids, so that two runs of one write produce equal rows. */
async function startFaultyStore({ arrange }) {
  const storage = new FaultyStorage(createInMemoryStorage());
  const context = await startStore({ ...WRITE_FIXTURE, storage });
  let idCount = 0;
  context.services.createId = () => `id-${idCount++}`;
  if (arrange) await context.store.dispatch(arrange);
  await waitUntilQueueIsIdle(context.store);
  return { ...context, storage };
}

function selectStoredData(state) {
  const { settings, people, groups, boardSetups } = state;
  const progress = selectActivePeople(state).map(({ id }) => selectPersonProgress(state, id));
  return { settings, people, groups, boardSetups, progress };
}

/** Returns the statements of the write's transaction, and the data around it. */
async function runWithoutFault(writeCase) {
  const { store, storage, database } = await startFaultyStore(writeCase);
  const tablesBefore = await readTables(database);
  const storeDataBefore = selectStoredData(store.getState());
  storage.startRecording();
  await store.dispatch(writeCase.write);
  const statements = storage.statements.slice(0, storage.statements.indexOf('COMMIT') + 1);
  return { statements, tablesBefore, storeDataBefore, tablesAfter: await readTables(database) };
}

async function runWithFault(writeCase, statementIndex, fault) {
  const { store, storage, database } = await startFaultyStore(writeCase);
  storage.failStatement(statementIndex, fault);
  const [{ status }] = await Promise.allSettled([store.dispatch(writeCase.write)]);

  const result = {
    isReported: status === 'rejected' || selectWriteFailures(store.getState()).length > 0,
    tables: await readTables(database),
    storeData: selectStoredData(store.getState()),
  };
  const isNextWriteSaved = await store.dispatch(changeSettings({ starVolume: 1 }));
  return { ...result, isNextWriteSaved };
}

describe.each(WRITE_CASES)('$name', (writeCase) => {
  let baseline;
  /** One result for each fault in each statement. */
  const results = [];

  beforeAll(async () => {
    baseline = await runWithoutFault(writeCase);
    for (const [index, statement] of baseline.statements.entries()) {
      for (const fault of FAULTS) {
        results.push({ statement, fault, ...(await runWithFault(writeCase, index, fault)) });
      }
    }
  });

  function expectEveryResult(key, expectedValue) {
    expect(results).not.toHaveLength(0);
    for (const { statement, fault, [key]: value } of results) {
      expect({ statement, fault, value }).toEqual({ statement, fault, value: expectedValue });
    }
  }

  test('changes the tables if no statement fails', () => {
    expect(baseline.tablesAfter).not.toEqual(baseline.tablesBefore);
  });

  test('leaves the tables unchanged, whichever statement fails', () => {
    expectEveryResult('tables', baseline.tablesBefore);
  });

  test('leaves the data in the store unchanged, whichever statement fails', () => {
    expectEveryResult('storeData', baseline.storeDataBefore);
  });

  test('reports the failure, whichever statement fails', () => {
    expectEveryResult('isReported', true);
  });

  test('lets the next write succeed, whichever statement fails', () => {
    expectEveryResult('isNextWriteSaved', true);
  });
});
