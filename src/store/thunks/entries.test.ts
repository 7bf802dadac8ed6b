import {
  buildBehavior,
  buildEntry,
  buildGoal,
  buildPerson,
  DEFAULT_DAY,
} from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { logStar } from '../../../test/support/storeActions';
import { selectCurrentGoal, selectCurrentStreak, selectTodayBehaviorCount } from '../selectors';
import { selectUndoableBatch } from '../slices/entryBatch';
import { editEntry, loadLatestEntry, loadRecentNotes, removeEntries } from './entries';

const people = [buildPerson(), buildPerson({ name: 'Leo' })];

describe('loadRecentNotes', () => {
  async function loadNotesFrom(notesOldestFirst, personId = 'mia') {
    const entries = notesOldestFirst.map((note, occurredAt) => buildEntry({ note, occurredAt }));
    const { store } = await startStore({ people, entries });
    return store.dispatch(loadRecentNotes(personId));
  }

  test('returns distinct notes, most recently used first', async () => {
    expect(await loadNotesFrom(['tidied  up', 'Shared', null, 'Tidied up'])).toEqual([
      'Tidied up',
      'Shared',
    ]);
  });

  test('returns at most 8 notes', async () => {
    expect(await loadNotesFrom([...'abcdefghij'])).toEqual([...'jihgfedc']);
  });

  test("omits another person's notes", async () => {
    expect(await loadNotesFrom(['Shared'], 'leo')).toEqual([]);
  });

  test('omits the notes of the other kind', async () => {
    const entries = [buildEntry({ note: 'Shared' }), buildEntry({ kind: 'setback', note: 'Hit' })];
    const { store } = await startStore({ people, entries });

    expect(await store.dispatch(loadRecentNotes('mia', 'star'))).toEqual(['Shared']);
  });

  test("puts a later day's note before one with a timestamp in the future", async () => {
    const entries = [
      buildEntry({ note: 'Old', localDay: '2026-03-01', occurredAt: Date.parse('2030-03-01') }),
      buildEntry({ note: 'New' }),
    ];
    const { store } = await startStore({ people, entries });

    expect(await store.dispatch(loadRecentNotes('mia'))).toEqual(['New', 'Old']);
  });
});

describe('loadLatestEntry', () => {
  test('returns the entry with the latest time', async () => {
    const entries = ['15:00', '09:00'].map((localTime) => buildEntry({ localTime }));
    const { store } = await startStore({ people, entries });

    expect(await store.dispatch(loadLatestEntry('mia', DEFAULT_DAY))).toEqual(entries[0]);
  });

  test('returns null if only an earlier day has entries', async () => {
    const { store } = await startStore({
      people,
      entries: [buildEntry({ localDay: '2026-03-09' })],
    });

    expect(await store.dispatch(loadLatestEntry('mia', DEFAULT_DAY))).toBeNull();
  });
});

describe('editEntry', () => {
  const behaviors = [buildBehavior(), buildBehavior({ name: 'Shares' })];
  const entry = buildEntry({ behaviorId: 'mia-waits' });

  test('updates an entry whose insert is still queued', async () => {
    const { store, getRows } = await startStore({ people });
    void logStar(store);
    const [queuedEntry] = selectUndoableBatch(store.getState()).entries;

    await store.dispatch(editEntry(queuedEntry, { note: 'Shared' }));

    expect(await getRows('Entry')).toMatchObject([{ note: 'Shared' }]);
  });

  test("moves today's count to the new behaviour", async () => {
    const { store } = await startStore({ people, behaviors, entries: [entry] });

    await store.dispatch(editEntry(entry, { behaviorId: 'mia-shares' }));

    const counts = behaviors.map((behavior) =>
      selectTodayBehaviorCount(store.getState(), behavior),
    );
    expect(counts).toEqual([0, 1]);
  });

  test('keeps the stored value of an omitted field, even if the argument is outdated', async () => {
    const { store, getRows } = await startStore({ people, behaviors, entries: [entry] });
    await store.dispatch(editEntry(entry, { note: 'Shared' }));

    await store.dispatch(editEntry(entry, { behaviorId: null }));

    expect(await getRows('Entry')).toMatchObject([{ note: 'Shared', behaviorId: null }]);
  });

  test('rejects if the entry does not exist', async () => {
    const { store } = await startStore({ people });

    await expect(store.dispatch(editEntry(entry, { note: 'Shared' }))).rejects.toThrow(
      'Expected a row',
    );
  });
});

describe('removeEntries', () => {
  test('shortens the streak', async () => {
    const entries = ['08', '09', '10'].map((day) => buildEntry({ localDay: `2026-03-${day}` }));
    const { store } = await startStore({ people, entries });

    await store.dispatch(removeEntries([entries[1]]));

    expect(selectCurrentStreak(store.getState(), 'mia')).toBe(1);
  });

  test('reduces the progress of the active goal', async () => {
    const entries = [buildEntry(), buildEntry()];
    const { store } = await startStore({ people, entries, goals: [buildGoal()] });

    await store.dispatch(removeEntries([entries[0]]));

    expect(selectCurrentGoal(store.getState(), 'mia').progress).toBe(1);
  });

  test('closes the undo window of the deleted entry', async () => {
    const { store } = await startStore({ people });
    await logStar(store);

    await store.dispatch(removeEntries(selectUndoableBatch(store.getState()).entries));

    expect(selectUndoableBatch(store.getState())).toBeNull();
  });
});
