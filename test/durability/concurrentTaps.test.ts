import { buildGoal, buildPerson } from '../../dev/fixtures/builders';
import { selectCurrentGoal, selectTodayCounts } from '../../src/store/selectors';
import { selectCelebration } from '../../src/store/slices/celebration';
import { selectUndoableBatch } from '../../src/store/slices/entryBatch';
import { selectPersonProgress } from '../../src/store/slices/progress';
import { selectWriteFailures } from '../../src/store/slices/writeFailures';
import { logEntry } from '../../src/store/thunks/logEntry';
import { removePerson } from '../../src/store/thunks/people';
import { wipeAllData } from '../../src/store/thunks/startup';
import { deferSql } from '../support/deferSql';
import { startStore } from '../support/startStore';
import { logStar } from '../support/storeActions';

async function startSlowStore(targetStars) {
  const context = await startStore({
    people: [buildPerson(), buildPerson({ name: 'Leo' })],
    goals: [buildGoal({ targetStars })],
  });
  context.services.interceptSql = deferSql();
  return context;
}

function tapStars(store, tapCount, personId = 'mia') {
  return Promise.all(Array.from({ length: tapCount }, () => logStar(store, [personId])));
}

test('500 taps with slow, unordered replies give 500 rows in tap order', async () => {
  const { store, getRows } = await startSlowStore(500);
  const notes = Array.from({ length: 500 }, (_, index) => `Tap ${index}`);

  await Promise.all(
    notes.map((note) => store.dispatch(logEntry({ personIds: ['mia'], kind: 'star', note }))),
  );

  expect((await getRows('Entry')).map((row) => row.note)).toEqual(notes);
  expect(selectTodayCounts(store.getState(), 'mia').starCount).toBe(500);
  expect(selectCurrentGoal(store.getState(), 'mia').status).toBe('achieved');
});

describe.each([
  ['the deletion of their person', removePerson('mia')],
  ['a wipe', wipeAllData()],
])('taps queued before and after %s', (_description, deletion) => {
  async function tapAroundDeletion() {
    const context = await startSlowStore(2);
    const { store } = context;
    const [earlierResults, , laterResults] = await Promise.all([
      tapStars(store, 5),
      store.dispatch(deletion),
      tapStars(store, 3),
    ]);
    return { ...context, results: [...earlierResults, ...laterResults] };
  }

  test('leave no orphan row', async () => {
    const { getRows } = await tapAroundDeletion();

    expect(await getRows('Entry')).toEqual([]);
    expect(await getRows('Goal')).toEqual([]);
  });

  test('leave no count, undo or celebration in the store', async () => {
    const { store } = await tapAroundDeletion();

    expect(selectPersonProgress(store.getState(), 'mia')).toBeUndefined();
    expect(selectUndoableBatch(store.getState())).toBeNull();
    expect(selectCelebration(store.getState())).toBeNull();
  });

  test('resolve as unsaved only if they came after it', async () => {
    const { results } = await tapAroundDeletion();

    expect(results).toEqual([true, true, true, true, true, false, false, false]);
  });

  test('leave no failure message', async () => {
    const { store } = await tapAroundDeletion();

    expect(selectWriteFailures(store.getState())).toEqual([]);
  });
});

test('taps queued around the deletion of another person are all stored', async () => {
  const { store, getRows } = await startSlowStore(2);

  await Promise.all([
    tapStars(store, 5, 'leo'),
    store.dispatch(removePerson('mia')),
    tapStars(store, 3, 'leo'),
  ]);

  expect(await getRows('Entry')).toHaveLength(8);
  expect(selectTodayCounts(store.getState(), 'leo').starCount).toBe(8);
});
