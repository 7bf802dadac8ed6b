import { createInMemoryStorage } from '../../dev/fakes/nodeDatabase';
import { selectActivePeople, selectPeople } from '../../src/store/slices/people';
import { selectPersonProgress } from '../../src/store/slices/progress';
import { selectSettings } from '../../src/store/slices/settings';
import { selectWriteFailures } from '../../src/store/slices/writeFailures';
import { changeSettings } from '../../src/store/thunks/settings';
import { launchStore } from '../support/launchStore';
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
  return { ...context, storage };
}

function selectStoredData(state) {
  return {
    settings: selectSettings(state),
    people: selectPeople(state),
    activities: selectActivePeople(state).map((person) => selectPersonProgress(state, person.id)),
  };
}

async function runWithoutFault(writeCase) {
  const { store, storage, database } = await startFaultyStore(writeCase);
  const tablesBefore = await readTables(database);
  storage.startRecording();
  await store.dispatch(writeCase.write);
  const statements = [...storage.statements];
  return { statements, tablesBefore, tablesAfter: await readTables(database) };
}

async function runWithFault(writeCase, statementIndex, fault) {
  const { store, storage, database, services } = await startFaultyStore(writeCase);
  storage.failStatement(statementIndex, fault);
  const [{ status }] = await Promise.allSettled([store.dispatch(writeCase.write)]);

  const result = {
    isReported: status === 'rejected' || selectWriteFailures(store.getState()).length > 0,
    tables: await readTables(database),
    storeData: selectStoredData(store.getState()),
    databaseData: selectStoredData((await launchStore(services)).getState()),
  };
  await store.dispatch(changeSettings({ starVolume: 1 }));
  return { ...result, isNextWriteSaved: (await readTables(database)).Settings[0].starVolume === 1 };
}

describe.each(WRITE_CASES)('$name', (writeCase) => {
  test.each(FAULTS)(
    'is atomic and reports $code in each statement (automatic rollback: $hasAutomaticRollback)',
    async (fault) => {
      const { statements, tablesBefore, tablesAfter } = await runWithoutFault(writeCase);
      expect(tablesAfter).not.toEqual(tablesBefore);

      for (const [index, statement] of statements.entries()) {
        const { databaseData, ...result } = await runWithFault(writeCase, index, fault);

        expect({ statement, ...result }).toEqual({
          statement,
          tables: index > statements.indexOf('COMMIT') ? tablesAfter : tablesBefore,
          storeData: databaseData,
          isReported: true,
          isNextWriteSaved: true,
        });
      }
    },
  );
});
