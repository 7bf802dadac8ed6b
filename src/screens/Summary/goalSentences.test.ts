import { buildEntry, buildGoal, buildPerson } from '../../../dev/fixtures/builders';
import { readSummary, summarizeFixture } from '../../../test/support/readSummary';
import { buildDailyStars, buildPastGoal } from '../../../test/support/recordBuilders';
import { startStore } from '../../../test/support/startStore';
import { logStar } from '../../../test/support/storeActions';
import type { AppStore } from '../../store/store';
import { insertBackdatedEntry } from '../../store/thunks/backdatedEntries';
import { removeGoals, startGoal } from '../../store/thunks/goals';

const people = [buildPerson()];

describe('the streaks', () => {
  const entries = buildDailyStars('2026-02-01', '2026-02-02', '2026-02-03', '2026-03-10');

  test('use all history, and say so', async () => {
    expect((await summarizeFixture({ entries })).Streaks).toEqual([
      'The current streak is 1 day. The best streak of all time is 3 days.',
    ]);
  });

  test('state their date in an earlier period', async () => {
    expect((await summarizeFixture({ entries }, '2026-03-03')).Streaks).toEqual([
      'As of Tuesday 10 March, the current streak is 1 day. The best streak of all time is 3 days.',
    ]);
  });
});

describe('the goals', () => {
  const abandoned = { status: 'abandoned' } as const;

  test.each([
    ['now stands at 0 of 5 stars.', [buildGoal()]],
    ['was ended at 0 of 5 stars.', [buildPastGoal('2026-03-05', abandoned)]],
    ['was achieved once.', [buildPastGoal('2026-03-05')]],
    [
      'was achieved 2 times. It now stands at 0 of 5 stars.',
      [buildPastGoal('2026-03-04'), buildPastGoal('2026-03-05'), buildGoal()],
    ],
    [
      'was ended once and then used again. It now stands at 0 of 5 stars.',
      [buildPastGoal('2026-03-05', abandoned), buildGoal()],
    ],
    [
      'was achieved once. It was also ended once and then used again.',
      [buildPastGoal('2026-03-05', abandoned), buildPastGoal('2026-03-06')],
    ],
    [
      'was achieved once. It was last ended at 0 of 5 stars.',
      [buildPastGoal('2026-03-05'), buildPastGoal('2026-03-06', abandoned)],
    ],
  ])('include one that "%s"', async (expectedText, goals) => {
    expect((await summarizeFixture({ goals })).Goals).toEqual([
      `“Morning routine” ${expectedText}`,
    ]);
  });

  test('omit an outcome that came after the period', async () => {
    const goals = [buildPastGoal('2026-03-05', { startedAt: Date.parse('2026-03-01') })];

    expect((await summarizeFixture({ goals }, '2026-03-03')).Goals).toEqual([
      '“Morning routine” was under way at the end of the period.',
    ]);
  });

  test('with one title are told apart by their targets', async () => {
    const goals = [
      buildPastGoal('2026-03-05', { title: 'Sit', targetStars: 1 }),
      buildGoal({ title: 'Sit', targetStars: 20 }),
    ];

    expect((await summarizeFixture({ goals })).Goals).toEqual([
      '“Sit” was used with a target of 20 stars. It now stands at 0 of 20 stars.',
      '“Sit” was used with a target of 1 star. It was achieved once.',
    ]);
  });

  test('are not mentioned once the only one is deleted', async () => {
    const goal = buildPastGoal('2026-03-05');
    const entries = buildDailyStars('2026-03-05');
    const { store } = await startStore({ people, goals: [goal], entries });

    await store.dispatch(removeGoals('mia', [goal.id]));

    expect(JSON.stringify(await readSummary(store))).not.toMatch(/goal|Morning routine/i);
  });
});

describe('a goal’s dates', () => {
  async function logStars(store: AppStore, count: number) {
    for (let index = 0; index < count; index += 1) await logStar(store);
  }

  function addBackdatedStar(store: AppStore, localDay: string, localTime: string) {
    return store.dispatch(insertBackdatedEntry(buildEntry({ localDay, localTime })));
  }

  async function readGoalParagraph(store: AppStore, lastDay?: string) {
    return (await readSummary(store, lastDay))['Goals and streaks']?.[0];
  }

  test('are not affected by an earlier star that was logged with the clock years ahead', async () => {
    const { store, clock } = await startStore({ people, time: '2030-03-01T10:00:00Z' });
    await logStar(store);
    clock.setTime('2026-06-10T10:00:00Z');
    for (const starCount of [5, 5, 5, 5, 5, 5, 1]) {
      await store.dispatch(startGoal(['mia'], buildGoal()));
      await logStars(store, starCount);
    }
    clock.setTime('2026-06-10T16:00:00Z');
    await addBackdatedStar(store, '2026-06-10', '14:00');
    await addBackdatedStar(store, '2026-06-10', '15:00');

    expect(await readGoalParagraph(store)).toBe(
      '“Morning routine” was achieved 6 times. It now stands at 3 of 5 stars.',
    );
  });

  test('follow its stars if it began with the clock a day ahead', async () => {
    const { store, clock } = await startStore({ people, time: '2026-03-11T10:00:00Z' });
    await store.dispatch(startGoal(['mia'], buildGoal({ targetStars: 2 })));
    clock.setTime('2026-03-10T10:05:00Z');
    await logStar(store);
    clock.setTime('2026-03-10T16:00:00Z');
    await addBackdatedStar(store, '2026-03-10', '15:00');

    expect(await readGoalParagraph(store, '2026-03-10')).toBe(
      '“Morning routine” was achieved once.',
    );
  });

  test.each([
    ['2026-01-06', '“Morning routine” was achieved once.'],
    ['2026-01-13', undefined],
  ])('end on its last backdated star: the week to %s has %s', async (lastDay, expectedText) => {
    const { store, clock } = await startStore({ people, time: '2026-01-04T08:00:00Z' });
    await store.dispatch(startGoal(['mia'], buildGoal({ targetStars: 3 })));
    clock.setTime('2026-01-13T10:00:00Z');
    for (const day of ['04', '05', '06']) await addBackdatedStar(store, `2026-01-${day}`, '12:00');

    expect(await readGoalParagraph(store, lastDay)).toBe(expectedText);
  });
});

test('a right-to-left goal title cannot reorder its sentence', async () => {
  expect((await summarizeFixture({ goals: [buildGoal({ title: 'قراءة' })] })).Goals).toEqual([
    '“\u200E\u2068قراءة\u2069” now stands at 0 of 5 stars.',
  ]);
});
