import {
  buildBehavior,
  buildGoal,
  buildPerson,
  buildStars,
  DEFAULT_TIME,
} from '../../../dev/fixtures/builders';
import { deferSql } from '../../../test/support/deferSql';
import { flushPromises } from '../../../test/support/flushPromises';
import { launchStore } from '../../../test/support/launchStore';
import { recordCelebrations } from '../../../test/support/recordCelebrations';
import { failSql } from '../../../test/support/sqlInterceptors';
import { startStore } from '../../../test/support/startStore';
import { logSetback, logStar } from '../../../test/support/storeActions';
import { selectCurrentGoal, selectTodayBehaviorCount, selectTodayCounts } from '../selectors';
import { selectCelebration } from '../slices/celebration';
import { selectUndoableBatch } from '../slices/entryBatch';
import { selectWriteFailures } from '../slices/writeFailures';
import { logEntry } from './logEntry';

const people = ['Mia', 'Leo', 'Ava'].map((name) => buildPerson({ name }));

test('stores the kind, the note and the clock reading', async () => {
  const { store, getRows } = await startStore({ people, timeZone: 'Asia/Singapore' });

  await store.dispatch(logEntry({ personIds: ['mia'], kind: 'setback', note: 'Tired' }));

  expect(await getRows('Entry')).toMatchObject([
    {
      personId: 'mia',
      kind: 'setback',
      amount: 1,
      note: 'Tired',
      occurredAt: Date.parse(DEFAULT_TIME),
      localDay: '2026-03-11',
      localTime: '00:30',
    },
  ]);
});

test('counts stars and setbacks for each person', async () => {
  const { store } = await startStore({ people, entries: buildStars(1) });

  await logStar(store);
  await logSetback(store);

  expect(selectTodayCounts(store.getState(), 'mia')).toMatchObject({
    starCount: 2,
    setbackCount: 1,
  });
  expect(selectTodayCounts(store.getState(), 'leo')).toEqual({ starCount: 0, setbackCount: 0 });
});

test('counts an entry for its behaviour only', async () => {
  const behaviors = [buildBehavior(), buildBehavior({ name: 'Shares' })];
  const { store } = await startStore({ people, behaviors });

  await store.dispatch(logEntry({ personIds: ['mia'], kind: 'star', behaviors: [behaviors[1]] }));
  await logStar(store);

  const counts = behaviors.map((behavior) => selectTodayBehaviorCount(store.getState(), behavior));
  expect(counts).toEqual([0, 1]);
});

test('gives feedback before the commit, and changes the count after it', async () => {
  const { store, services, audio } = await startStore({ people });
  const commit = Promise.withResolvers();
  services.interceptSql = (sql) => (sql === 'COMMIT' ? commit.promise : undefined);

  const write = logStar(store);
  await flushPromises();
  expect(audio.playedCues).toEqual(['star']);
  expect(selectTodayCounts(store.getState(), 'mia').starCount).toBe(0);

  commit.resolve();
  await write;
  expect(selectTodayCounts(store.getState(), 'mia').starCount).toBe(1);
});

describe('with an active goal', () => {
  function startWithProgress(progress, targetStars) {
    return startStore({
      people,
      entries: buildStars(progress),
      goals: [buildGoal({ targetStars })],
    });
  }

  test('the star that reaches the target achieves the goal', async () => {
    const { store } = await startWithProgress(2, 3);

    await logStar(store);

    expect(selectCurrentGoal(store.getState(), 'mia')).toMatchObject({
      status: 'achieved',
      progress: 3,
    });
  });

  test('setbacks do not change the progress', async () => {
    const { store } = await startWithProgress(5, 10);

    await logSetback(store);
    await logSetback(store);

    expect(selectCurrentGoal(store.getState(), 'mia').progress).toBe(5);
  });

  test('10 taps with slow writes and a target of 5 give 10 stars and one celebration', async () => {
    const { store, services, getRows } = await startWithProgress(0, 5);
    const celebrations = recordCelebrations(store);
    services.interceptSql = deferSql();

    await Promise.all(Array.from({ length: 10 }, () => logStar(store)));

    expect(await getRows('Entry')).toHaveLength(10);
    expect(selectTodayCounts(store.getState(), 'mia').starCount).toBe(10);
    expect(celebrations).toEqual([['mia']]);
  });

  test('the celebration does not repeat after a restart', async () => {
    const { store, services } = await startWithProgress(4, 5);
    await logStar(store);

    const restartedStore = await launchStore(services);
    await logStar(restartedStore);

    expect(selectCelebration(restartedStore.getState())).toBeNull();
  });
});

describe('a group star', () => {
  test('names everyone who reached a goal in one celebration', async () => {
    const goals = [
      buildGoal({ personId: 'mia', targetStars: 1 }),
      buildGoal({ personId: 'leo', targetStars: 2 }),
      buildGoal({ personId: 'ava', targetStars: 1 }),
    ];
    const { store } = await startStore({ people, goals });
    const celebrations = recordCelebrations(store);

    await logStar(store, ['mia', 'leo', 'ava']);

    expect(celebrations).toEqual([['mia', 'ava']]);
  });

  test("gives each entry its own person's behaviour", async () => {
    const behaviors = [buildBehavior({ personId: 'leo' }), buildBehavior()];
    const { store, getRows } = await startStore({ people, behaviors });

    await store.dispatch(logEntry({ personIds: ['mia', 'leo'], kind: 'star', behaviors }));

    expect(await getRows('Entry')).toMatchObject([
      { personId: 'mia', behaviorId: 'mia-waits' },
      { personId: 'leo', behaviorId: 'leo-waits' },
    ]);
  });

  test('stores no entry if one insert fails', async () => {
    const { store, getRows } = await startStore({ people });

    await logStar(store, ['mia', 'unknown']);

    expect(await getRows('Entry')).toEqual([]);
  });
});

describe('a failed write', () => {
  test('is reported with its kind and people', async () => {
    const { store, services } = await startStore({ people });
    services.interceptSql = failSql();

    await logStar(store, ['mia', 'leo']);

    expect(selectWriteFailures(store.getState())).toMatchObject([
      { operation: 'star', targetIds: ['mia', 'leo'] },
    ]);
  });

  test('stops being the undo target', async () => {
    const { store, services } = await startStore({ people });
    services.interceptSql = failSql();

    await logStar(store);

    expect(selectUndoableBatch(store.getState())).toBeNull();
  });

  test('leaves a later tap undoable', async () => {
    const { store } = await startStore({ people });

    await Promise.all([logStar(store, ['unknown']), logSetback(store)]);

    expect(selectUndoableBatch(store.getState())).toMatchObject({ kind: 'setback' });
  });
});
