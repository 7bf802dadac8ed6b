import { buildEntry, buildGoal, buildPerson } from '../../../dev/fixtures/builders';
import { recordCelebrations } from '../../../test/support/recordCelebrations';
import { startStore } from '../../../test/support/startStore';
import { insertBackdatedStar } from '../../../test/support/storeActions';
import { selectCurrentGoal, selectCurrentStreak } from '../selectors';
import { selectUndoableBatch } from '../slices/entryBatch';
import { insertBackdatedEntry, loadActiveGoalStart } from './backdatedEntries';

const people = [buildPerson()];

test("converts the time in the clock's zone", async () => {
  const { store, getRows } = await startStore({ people, timeZone: 'America/Chicago' });
  const entry = {
    personId: 'mia',
    kind: 'setback',
    note: 'Tired',
    behaviorId: null,
    localDay: '2026-03-05',
    localTime: '19:30',
  };

  await store.dispatch(insertBackdatedEntry({ ...entry, isTimeKnown: true }));

  expect(await getRows('Entry')).toMatchObject([
    { ...entry, occurredAt: Date.parse('2026-03-05T19:30-06:00') },
  ]);
});

test('has no cue, haptic or undo', async () => {
  const { store, services, audio } = await startStore({ people });

  await insertBackdatedStar(store, '2026-03-09');

  expect(audio.playedCues).toEqual([]);
  expect(services.hapticCount).toBe(0);
  expect(selectUndoableBatch(store.getState())).toBeNull();
});

test('accepts the current minute and rejects the next', async () => {
  const { store, getRows } = await startStore({ people, time: '2026-03-10T16:30Z' });

  await insertBackdatedStar(store, '2026-03-10', '16:30');
  await expect(insertBackdatedStar(store, '2026-03-10', '16:31')).rejects.toThrow(RangeError);

  expect(await getRows('Entry')).toMatchObject([{ localTime: '16:30' }]);
});

test('joins two streaks', async () => {
  const entries = ['2026-03-08', '2026-03-10'].map((localDay) => buildEntry({ localDay }));
  const { store } = await startStore({ people, entries });

  await insertBackdatedStar(store, '2026-03-09');

  expect(selectCurrentStreak(store.getState(), 'mia')).toBe(3);
});

test.each([
  ['06:59', 0],
  ['07:00', 1],
])('at %s gives a goal that started at 07:00 a progress of %i', async (localTime, expected) => {
  const { store } = await startStore({ people, goals: [buildGoal()] });

  await insertBackdatedStar(store, '2026-03-10', localTime);

  expect(selectCurrentGoal(store.getState(), 'mia').progress).toBe(expected);
});

test('celebrates a goal that it completes once', async () => {
  const { store } = await startStore({ people, goals: [buildGoal({ targetStars: 1 })] });
  const celebrations = recordCelebrations(store);

  await insertBackdatedStar(store, '2026-03-10');
  await insertBackdatedStar(store, '2026-03-10');

  expect(celebrations).toEqual([['mia']]);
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

    await insertBackdatedStar(store, localDay, localTime);

    const [row] = await getRows('Entry');
    expect(row).toMatchObject({ localDay, localTime });
    expect(new Date(row.occurredAt).toLocaleDateString('sv-SE', { timeZone })).toBe(localDay);
  },
);

test('a star backdated to the current minute counts toward a goal started in that minute', async () => {
  const goals = [buildGoal({ startedAt: Date.parse('2026-03-10T16:30:10Z') })];
  const { store } = await startStore({ people, goals, time: '2026-03-10T16:30:40Z' });

  await store.dispatch(insertBackdatedEntry(buildEntry({ localTime: '16:30' })));

  expect(selectCurrentGoal(store.getState(), 'mia')).toMatchObject({ progress: 1 });
});

describe('loadActiveGoalStart', () => {
  const futureGoal = buildGoal({ startedAt: Date.parse('2030-03-01T09:00Z') });
  const star = buildEntry({ localTime: '10:05', occurredAt: futureGoal.startedAt });

  test.each([
    ['startedAt', { goals: [buildGoal()] }, '2026-03-10T07:00Z'],
    [
      'the first star if startedAt is in the future',
      { goals: [futureGoal], entries: [star] },
      '2026-03-10T10:05Z',
    ],
    ['the current time if such a goal has no star', { goals: [futureGoal] }, '2026-03-10T16:30Z'],
  ])('returns %s', async (_description, fixture, expectedTime) => {
    const { store } = await startStore({ people, ...fixture });

    expect(await store.dispatch(loadActiveGoalStart('mia'))).toBe(Date.parse(expectedTime));
  });

  test('returns null if the current goal is achieved', async () => {
    const goals = [buildGoal({ status: 'achieved', endedAt: Date.parse('2026-03-10T08:00Z') })];
    const { store } = await startStore({ people, goals });

    expect(await store.dispatch(loadActiveGoalStart('mia'))).toBeNull();
  });
});
