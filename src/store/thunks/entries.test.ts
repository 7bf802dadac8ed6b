import { buildEntry, buildGoal, buildPerson } from '../../../dev/fixtures/builders';
import { recordCelebrations } from '../../../test/support/recordCelebrations';
import { startStore } from '../../../test/support/startStore';
import { logStar } from '../../../test/support/storeActions';
import { selectCurrentGoal, selectCurrentStreak } from '../selectors';
import { selectEntryBatch } from '../slices/entryBatch';
import { insertBackdatedEntry, loadRecentNotes, removeEntries, saveEntryNote } from './entries';
import { loadGoals } from './goals';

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
});

describe('saveEntryNote', () => {
  test('updates the row and the last log while the insert is still queued', async () => {
    const { store, getRows } = await startStore({ people });
    void logStar(store);
    const [entry] = selectEntryBatch(store.getState()).entries;

    await store.dispatch(saveEntryNote(entry.id, 'Shared'));

    expect(await getRows('Entry')).toMatchObject([{ note: 'Shared' }]);
    expect(selectEntryBatch(store.getState()).entries).toMatchObject([{ note: 'Shared' }]);
  });

  test('rejects if the entry does not exist', async () => {
    const { store } = await startStore({ people });

    await expect(store.dispatch(saveEntryNote('unknown', 'Shared'))).rejects.toThrow(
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

    await store.dispatch(removeEntries(selectEntryBatch(store.getState()).entries));

    expect(selectEntryBatch(store.getState())).toBeNull();
  });
});

describe('insertBackdatedEntry', () => {
  function insertStar(store, localDay, localTime = '12:00') {
    return store.dispatch(
      insertBackdatedEntry({ personId: 'mia', kind: 'star', note: null, localDay, localTime }),
    );
  }

  test("converts the time in the clock's zone", async () => {
    const { store, getRows } = await startStore({ people, timeZone: 'America/Chicago' });
    const entry = {
      personId: 'mia',
      kind: 'setback',
      note: 'Tired',
      localDay: '2026-03-05',
      localTime: '19:30',
    };

    await store.dispatch(insertBackdatedEntry(entry));

    expect(await getRows('Entry')).toMatchObject([
      { ...entry, occurredAt: Date.parse('2026-03-05T19:30-06:00') },
    ]);
  });

  test('has no cue, haptic or undo', async () => {
    const { store, services, audio } = await startStore({ people });

    await insertStar(store, '2026-03-09');

    expect(audio.playedCues).toEqual([]);
    expect(services.hapticCount).toBe(0);
    expect(selectEntryBatch(store.getState())).toBeNull();
  });

  test('accepts the current minute and rejects the next', async () => {
    const { store, getRows } = await startStore({ people, time: '2026-03-10T16:30Z' });

    await insertStar(store, '2026-03-10', '16:30');
    await expect(insertStar(store, '2026-03-10', '16:31')).rejects.toThrow(RangeError);

    expect(await getRows('Entry')).toMatchObject([{ localTime: '16:30' }]);
  });

  test('joins two streaks', async () => {
    const entries = ['2026-03-08', '2026-03-10'].map((localDay) => buildEntry({ localDay }));
    const { store } = await startStore({ people, entries });

    await insertStar(store, '2026-03-09');

    expect(selectCurrentStreak(store.getState(), 'mia')).toBe(3);
  });

  test.each([
    ['06:59', 0],
    ['07:00', 1],
  ])('at %s gives a goal that started at 07:00 a progress of %i', async (localTime, expected) => {
    const { store } = await startStore({ people, goals: [buildGoal()] });

    await insertStar(store, '2026-03-10', localTime);

    expect(selectCurrentGoal(store.getState(), 'mia').progress).toBe(expected);
  });

  test('celebrates a goal that it completes once', async () => {
    const { store } = await startStore({ people, goals: [buildGoal({ targetStars: 1 })] });
    const celebrations = recordCelebrations(store);

    await insertStar(store, '2026-03-10');
    await insertStar(store, '2026-03-10');

    expect(celebrations).toEqual([['mia']]);
  });

  test('leaves an abandoned goal abandoned, even at its target', async () => {
    const goal = buildGoal({
      targetStars: 1,
      status: 'abandoned',
      endedAt: Date.parse('2026-03-10T13:00Z'),
    });
    const { store } = await startStore({ people, goals: [goal] });

    await insertStar(store, '2026-03-10');

    expect(await store.dispatch(loadGoals('mia'))).toEqual([{ ...goal, progress: 1 }]);
  });

  test.each([
    ['skipped', 'Europe/Berlin', '2026-03-29', '02:30', '2026-03-29T03:10+02:00'],
    ['skipped', 'America/Santiago', '2026-09-06', '00:30', '2026-09-06T01:10-03:00'],
    ['skipped', 'America/Nuuk', '2026-03-28', '23:30', '2026-03-29T00:10-01:00'],
    ['repeated', 'America/New_York', '2026-11-01', '01:30', '2026-11-01T01:10-05:00'],
    ['repeated', 'America/Havana', '2026-11-01', '00:30', '2026-11-01T00:10-05:00'],
    ['repeated', 'America/Santiago', '2026-04-04', '23:30', '2026-04-04T23:10-04:00'],
  ])(
    'keeps a time %s 10 minutes ago in %s on the chosen day',
    async (_transition, timeZone, localDay, localTime, time) => {
      const { store, getRows } = await startStore({ people, timeZone, time });

      await insertStar(store, localDay, localTime);

      const [row] = await getRows('Entry');
      expect(row).toMatchObject({ localDay, localTime });
      expect(new Date(row.occurredAt).toLocaleDateString('sv-SE', { timeZone })).toBe(localDay);
    },
  );
});

test('a star backdated to the current minute counts toward a goal started in that minute', async () => {
  const goals = [buildGoal({ startedAt: Date.parse('2026-03-10T16:30:10Z') })];
  const { store } = await startStore({ people, goals, time: '2026-03-10T16:30:40Z' });

  await store.dispatch(insertBackdatedEntry(buildEntry({ localTime: '16:30' })));

  expect(selectCurrentGoal(store.getState(), 'mia')).toMatchObject({ progress: 1 });
});
