import { buildPerson } from '../../dev/fixtures/builders';
import { selectTodayCounts } from '../../src/store/selectors';
import { selectWriteFailures } from '../../src/store/slices/writeFailures';
import { startStore } from '../support/startStore';
import { logStar } from '../support/storeActions';

const TAP_COUNT = 100;

/** `max_page_count` stops the file from growing, so SQLite itself raises SQLITE_FULL. */
async function fillDatabase() {
  const context = await startStore({ people: [buildPerson()] });
  await context.database.execAsync('PRAGMA max_page_count = 1');
  for (let index = 0; index < TAP_COUNT; index += 1) await logStar(context.store);
  return { ...context, rowCount: (await context.getRows('Entry')).length };
}

test('each tap on a full database is either counted or reported', async () => {
  const { store, rowCount } = await fillDatabase();

  expect(selectTodayCounts(store.getState(), 'mia').starCount).toBe(rowCount);
  expect(selectWriteFailures(store.getState())).toMatchObject([
    { operation: 'star', reason: 'storage', attemptCount: TAP_COUNT - rowCount },
  ]);
});

test('logging resumes once there is space', async () => {
  const { store, database, getRows, rowCount } = await fillDatabase();

  await database.execAsync('PRAGMA max_page_count = 1000');
  await logStar(store);

  expect(await getRows('Entry')).toHaveLength(rowCount + 1);
});
