import {
  buildBehavior,
  buildDayEvent,
  buildEntry,
  buildGoal,
  buildPerson,
  buildSetbacks,
  buildStars,
} from '../../../dev/fixtures/builders';
import { buildBehaviorEntries } from '../../../test/support/behaviorEntries';
import type { TestOptions } from '../../../test/support/createTestServices';
import { buildDailyStars, buildPastGoal } from '../../../test/support/recordBuilders';
import { startStore } from '../../../test/support/startStore';
import { logStar } from '../../../test/support/storeActions';
import { WEEKDAYS } from '../../domain/localDay';
import { createPeriod } from '../../domain/period';
import { createDateFormats } from '../../i18n/dateFormats';
import { i18n } from '../../i18n/i18n';
import { selectDevice } from '../../store/slices/device';
import type { AppStore } from '../../store/store';
import { insertBackdatedEntry } from '../../store/thunks/backdatedEntries';
import { removeGoals, startGoal } from '../../store/thunks/goals';
import { loadSummaryReport } from '../../store/thunks/reports';
import { createSummarySections } from './summarySections';

const people = [buildPerson()];

/** Returns the paragraphs by heading, for the 7 days that end at `lastDay` or today. */
async function readSummary(store: AppStore, lastDay?: string) {
  const { today, timeZone } = selectDevice(store.getState());
  const period = createPeriod(lastDay ?? today, 7);
  const sections = createSummarySections({
    ...(await store.dispatch(loadSummaryReport('mia', period))),
    t: i18n.t,
    formats: createDateFormats({ today, locale: 'en-GB', uses24HourClock: false }),
    period,
    today,
    timeZone,
    streakWeekdays: WEEKDAYS,
  });
  return Object.fromEntries(
    sections.map(({ heading, paragraphs }) => [
      heading ?? 'opening',
      paragraphs.map((sentences) => sentences.join(' ').replaceAll('\u00A0', ' ')),
    ]),
  );
}

/** Summarises 4 to 10 March by default. The period before is 25 February to 3 March. */
async function summarizeFixture(options: TestOptions, lastDay?: string) {
  const { store } = await startStore({ people, ...options });
  return readSummary(store, lastDay);
}

/** Builds `counts[n]` entries on day n + 1 of March. */
function buildMarchEntries(buildEntries: typeof buildStars, counts: number[]) {
  return counts.flatMap((count, index) =>
    buildEntries(count, { localDay: `2026-03-0${index + 1}` }),
  );
}

describe('the totals', () => {
  test.each([
    [5, 2, '5 stars and 2 setbacks. That is a net gain of 3.'],
    [2, 1, '2 stars and 1 setback. That is a net gain of 1.'],
    [1, 2, '1 star and 2 setbacks. That is a net of minus 1.'],
    [1, 1, '1 star and 1 setback. That is a net of 0.'],
    [1, 0, '1 star and no setbacks. That is a net gain of 1.'],
    [0, 1, 'no stars and 1 setback. That is a net of minus 1.'],
  ])('of %i and %i read "%s"', async (starCount, setbackCount, expectedText) => {
    const entries = [...buildStars(starCount), ...buildSetbacks(setbackCount)];

    expect((await summarizeFixture({ entries })).opening).toEqual([
      `Entries were recorded on 1 of 7 days: ${expectedText}`,
    ]);
  });

  test('exclude days before the period', async () => {
    const { opening } = await summarizeFixture({ entries: buildDailyStars('2026-03-03') });

    expect(opening).toEqual(['No entries were recorded in these 7 days.']);
  });
});

test('a new person’s Summary is one sentence', async () => {
  expect(await summarizeFixture({})).toEqual({
    opening: ['No entries were recorded in these 7 days.'],
  });
});

describe('the averages of each kind', () => {
  test('have no comparison with 2 recorded days in the period before', async () => {
    const entries = [
      ...buildMarchEntries(buildStars, [0, 1, 1, 4, 3, 3]),
      ...buildMarchEntries(buildSetbacks, [0, 0, 0, 1, 1]),
    ];

    expect((await summarizeFixture({ entries })).Averages).toEqual([
      'Stars averaged 3.3 a recorded day.',
      'Setbacks averaged 0.7 a recorded day.',
    ]);
  });

  test.each([
    [1, 'up from 1 in', 'What changed'],
    [2, 'the same as in', 'Averages'],
    [3, 'down from 3 in', 'What changed'],
  ])(
    'of 2, after %i, are "%s the 7 days before" under %s',
    async (count, expectedText, heading) => {
      const entries = buildMarchEntries(buildStars, [count, count, count, 2, 2, 2]);

      expect((await summarizeFixture({ entries }))[heading]).toEqual([
        `Stars averaged 2 a recorded day, ${expectedText} the 7 days before.`,
      ]);
    },
  );

  test('state a fall to no setbacks', async () => {
    const entries = [
      ...buildMarchEntries(buildStars, [2, 2, 2, 2, 2, 2]),
      ...buildMarchEntries(buildSetbacks, [1, 1, 1]),
    ];

    expect((await summarizeFixture({ entries }))['What changed']).toContain(
      'Setbacks averaged 0 a recorded day, down from 1 in the 7 days before.',
    );
  });
});

describe('the behaviours', () => {
  const waits = buildBehavior();
  const hitting = buildBehavior({ name: 'Hitting', kind: 'setback' });
  const runsOff = buildBehavior({ name: 'Runs off', kind: 'setback' });

  test('state opposite changes that cancel out in the total', async () => {
    const entries = [
      ...buildBehaviorEntries(hitting, '2026-02-28', [3, 3, 3, 3, 1, 1, 1, 1]),
      ...buildBehaviorEntries(runsOff, '2026-02-28', [1, 1, 1, 1, 3, 3, 3, 3]),
    ];

    const summary = await summarizeFixture({ behaviors: [hitting, runsOff], entries });

    expect(Object.entries(summary).slice(1, 3)).toEqual([
      [
        'What changed',
        [
          '“Hitting” averaged 1 a recorded day, down from 3 in the 7 days before.',
          '“Runs off” averaged 3, up from 1.',
        ],
      ],
      ['Overall', ['Setbacks averaged 4 a recorded day, the same as in the 7 days before.']],
    ]);
  });

  test('are ordered by the size of the change, with no comparison last', async () => {
    const shares = buildBehavior({ name: 'Shares', addedDay: '2026-03-04' });
    const entries = [
      ...buildBehaviorEntries(shares, '2026-03-04', [9, 9, 9]),
      ...buildBehaviorEntries(waits, '2026-03-01', [2, 2, 2, 2, 2, 2]),
      ...buildBehaviorEntries(runsOff, '2026-03-01', [1, 1, 1, 2, 2, 2]),
      ...buildBehaviorEntries(hitting, '2026-03-01', [3, 3, 3]),
    ];

    const summary = await summarizeFixture({
      behaviors: [shares, waits, runsOff, hitting],
      entries,
    });

    expect(summary['What changed']).toEqual([
      '“Hitting” averaged 0 a recorded day, down from 3 in the 7 days before.',
      '“Runs off” averaged 2, up from 1.',
      '“Waits” averaged 2, the same as before.',
      '“Shares” averaged 9 a recorded day.',
    ]);
  });

  test.each([
    [{ addedDay: '2026-03-08' }, '2026-03-08', 'It was counted from Sunday 8 March.'],
    [{ removedDay: '2026-03-05' }, '2026-03-04', 'It was removed on Thursday 5 March.'],
  ])('with %j say which days were averaged', async (dates, firstDay, expectedText) => {
    const behavior = buildBehavior(dates);
    const entries = [
      ...buildMarchEntries(buildStars, [0, 0, 0, 1, 1, 1, 1, 1, 1]),
      ...buildBehaviorEntries(behavior, firstDay, [1, 2]),
    ];

    expect((await summarizeFixture({ behaviors: [behavior], entries })).Averages).toEqual([
      `“Waits” averaged 1.5 a recorded day. ${expectedText}`,
    ]);
  });
});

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

describe('the time of day', () => {
  test('crosses midnight', async () => {
    const entries = [
      ...buildSetbacks(3, { localDay: '2026-03-09', localTime: '23:30' }),
      ...buildSetbacks(3, { localTime: '00:15' }),
      ...buildSetbacks(4, { localTime: '15:10' }),
    ];

    expect((await summarizeFixture({ entries })).When).toEqual([
      '6 of 10 setbacks were logged between 11 pm and 1 am.',
    ]);
  });

  test('is named for 8 entries of a kind, but not for 7', async () => {
    const entries = [...buildStars(8), ...buildSetbacks(7)];

    expect((await summarizeFixture({ entries })).When).toEqual([
      '8 of 8 stars were logged between 12 pm and 1 pm.',
    ]);
  });

  test('is not named for entries whose time is not known', async () => {
    const entries = buildSetbacks(8, { isTimeKnown: false });

    expect(await summarizeFixture({ entries })).not.toHaveProperty('When');
  });

  test('says when its total leaves entries out', async () => {
    const entries = [
      ...buildSetbacks(9, { isTimeKnown: false }),
      ...buildSetbacks(8, { localTime: '15:00' }),
    ];

    expect((await summarizeFixture({ entries })).When).toEqual([
      '8 of the 8 setbacks with a known time were logged between 3 pm and 4 pm.',
    ]);
  });
});

test.each([
  [2, 1, ['The most common star note was “Asked” (2 times).']],
  [2, 2, ['One of the most common star notes was “Asked” (2 times).']],
  [1, 0, undefined],
])('notes that were used %i and %i times give %j', async (firstCount, secondCount, expected) => {
  const entries = [
    ...buildStars(firstCount, { note: 'Asked' }),
    ...buildStars(secondCount, { note: 'Shared' }),
  ];

  expect((await summarizeFixture({ entries })).Notes).toEqual(expected);
});

test('the period’s events are listed by date, and make no day a recorded day', async () => {
  const dayEvents = [
    buildDayEvent({ localDay: '2026-03-09', text: 'Last day of term' }),
    buildDayEvent({ localDay: '2026-03-04' }),
    buildDayEvent({ localDay: '2026-03-03', text: 'Moved house' }),
  ];

  expect(await summarizeFixture({ dayEvents })).toEqual({
    opening: ['No entries were recorded in these 7 days.'],
    Events: ['Wednesday 4 March: “Started a new school”.', 'Monday 9 March: “Last day of term”.'],
  });
});

test('a right-to-left goal title cannot reorder its sentence', async () => {
  expect((await summarizeFixture({ goals: [buildGoal({ title: 'قراءة' })] })).Goals).toEqual([
    '“\u200E\u2068قراءة\u2069” now stands at 0 of 5 stars.',
  ]);
});
