import { buildBehavior, buildGoal, buildPerson } from '../../../dev/fixtures/builders';
import { deferSql } from '../../../test/support/deferSql';
import { recordCelebrations } from '../../../test/support/recordCelebrations';
import { startStore } from '../../../test/support/startStore';
import { logSetback, logStar } from '../../../test/support/storeActions';
import {
  selectCurrentGoal,
  selectCurrentStreak,
  selectTodayBehaviorCount,
  selectTodayCounts,
} from '../selectors';
import { selectUndoableBatch } from '../slices/entryBatch';
import { syncClock } from './clock';
import { logEntry } from './logEntry';
import { expireOverdueUndo, undoEntryBatch } from './undo';

const people = [buildPerson(), buildPerson({ name: 'Leo' })];

describe('undoEntryBatch', () => {
  test.each([
    [4999, 0],
    [5000, 1],
  ])('%i ms after a star leaves a count of %i', async (elapsedMs, expectedCount) => {
    const { store, clock, getRows } = await startStore({ people });
    await logStar(store);
    clock.advanceTime(elapsedMs);

    await store.dispatch(undoEntryBatch());

    expect(await getRows('Entry')).toHaveLength(expectedCount);
    expect(selectTodayCounts(store.getState(), 'mia').starCount).toBe(expectedCount);
  });

  test('has a new 5 s after each entry', async () => {
    const { store, clock, getRows } = await startStore({ people });
    await logStar(store);
    clock.advanceTime(4000);
    await logSetback(store);
    clock.advanceTime(4000);

    await store.dispatch(undoEntryBatch());

    expect(await getRows('Entry')).toMatchObject([{ kind: 'star' }]);
  });

  test('deletes one entry on a double tap', async () => {
    const { store, getRows } = await startStore({ people });
    await logStar(store);
    await logSetback(store);

    await Promise.all([store.dispatch(undoEntryBatch()), store.dispatch(undoEntryBatch())]);

    expect(await getRows('Entry')).toMatchObject([{ kind: 'star' }]);
  });

  test('follows a slow insert, and offers no second undo', async () => {
    const { store, services, getRows } = await startStore({ people });
    services.interceptSql = deferSql();
    await logStar(store);

    await Promise.all([logSetback(store), store.dispatch(undoEntryBatch())]);

    expect(await getRows('Entry')).toMatchObject([{ kind: 'star' }]);
    expect(selectUndoableBatch(store.getState())).toBeNull();
  });

  test('deletes every entry of a group star', async () => {
    const { store, getRows } = await startStore({ people });
    await logStar(store, ['mia', 'leo']);

    await store.dispatch(undoEntryBatch());

    expect(await getRows('Entry')).toEqual([]);
  });

  test("lowers the count of the entry's behaviour", async () => {
    const behaviors = [buildBehavior()];
    const { store } = await startStore({ people, behaviors });
    await store.dispatch(logEntry({ personIds: ['mia'], kind: 'star', behaviors }));

    await store.dispatch(undoEntryBatch());

    expect(selectTodayBehaviorCount(store.getState(), behaviors[0])).toBe(0);
  });

  test('after midnight deletes the entry of the day before', async () => {
    const { store, clock } = await startStore({ people, time: '2026-03-10T23:59:59Z' });
    await logStar(store);
    clock.advanceTime(2000);
    store.dispatch(syncClock());

    await store.dispatch(undoEntryBatch());

    expect(selectCurrentStreak(store.getState(), 'mia')).toBe(0);
  });

  test('of the star that achieved a goal leaves it achieved and full', async () => {
    const { store } = await startStore({ people, goals: [buildGoal({ targetStars: 1 })] });
    await logStar(store);

    await store.dispatch(undoEntryBatch());

    expect(selectCurrentGoal(store.getState(), 'mia')).toMatchObject({
      status: 'achieved',
      progress: 1,
    });
  });

  test('of the star that achieved a goal does not let the celebration repeat', async () => {
    const { store } = await startStore({ people, goals: [buildGoal({ targetStars: 1 })] });
    const celebrations = recordCelebrations(store);
    await logStar(store);

    await store.dispatch(undoEntryBatch());
    await logStar(store);

    expect(celebrations).toHaveLength(1);
  });
});

test.each([
  ['6 s in the background', 6000],
  ['the clock is set back by an hour', -3_600_000],
])('expireOverdueUndo closes the undo window after %s', async (_description, elapsedMs) => {
  const { store, clock } = await startStore({ people });
  await logStar(store);
  clock.advanceTime(elapsedMs);

  store.dispatch(expireOverdueUndo());

  expect(selectUndoableBatch(store.getState())).toBeNull();
});
