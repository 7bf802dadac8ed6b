import { buildDayEvent, buildSetbacks, buildStars } from '../../../dev/fixtures/builders';
import { summarizeFixture } from '../../../test/support/readSummary';
import { buildDailyStars } from '../../../test/support/recordBuilders';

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
