import { buildGoal } from '../../../dev/fixtures/builders';
import type { Goal } from '../../domain/goal';
import { createPeriod } from '../../domain/period';
import type { HourlyTotal } from '../../domain/statistics/hours';
import type { NoteCount } from '../../domain/statistics/notes';
import { calculatePeriodStatistics } from '../../domain/statistics/periodStatistics';
import { createDateFormats } from '../../i18n/dateFormats';
import { i18n } from '../../i18n/i18n';
import { createSummaryParagraphs } from './summaryParagraphs';

const TODAY = '2026-03-10';

interface SummaryInput {
  /** The counts of each recorded day, by its number in March 2026. */
  days?: Record<number, [starCount: number, setbackCount: number]>;
  hourlyTotals?: HourlyTotal[];
  noteCounts?: NoteCount[];
  /** Newest first. */
  goals?: Goal[];
  lastDay?: string;
}

function toMarchDay(dayNumber: number | string) {
  return `2026-03-${String(dayNumber).padStart(2, '0')}`;
}

/** Returns the paragraphs for the 7 days that end at `lastDay`: 4 to 10 March by default. */
function summarizeWeek({
  days = {},
  hourlyTotals = [],
  noteCounts = [],
  goals = [],
  lastDay = TODAY,
}: SummaryInput) {
  const period = createPeriod(lastDay, 7);
  const dailyTotals = Object.entries(days).map(([dayNumber, [starCount, setbackCount]]) => ({
    localDay: toMarchDay(dayNumber),
    starCount,
    setbackCount,
  }));
  return createSummaryParagraphs({
    t: i18n.t,
    formats: createDateFormats({ today: TODAY, locale: 'en-GB', uses24HourClock: true }),
    statistics: calculatePeriodStatistics({ dailyTotals, hourlyTotals, noteCounts }, period),
    dailyTotals,
    goals,
    period,
    today: TODAY,
    timeZone: 'UTC',
    streakWeekdays: [1, 2, 3, 4, 5, 6, 7],
  });
}

describe('the totals', () => {
  test.each([
    [5, 2, '5 stars and 2 setbacks, a net gain of 3'],
    [1, 1, '1 star and 1 setback, a net of 0'],
    [1, 0, '1 star and no setbacks, a net gain of 1'],
    [0, 2, 'no stars and 2 setbacks, a net of minus 2'],
  ])('of %i and %i read "%s"', (starCount, setbackCount, expectedText) => {
    expect(summarizeWeek({ days: { 10: [starCount, setbackCount] } })).toContain(
      `Entries were recorded on 1 of 7 days: ${expectedText}.`,
    );
  });

  test('exclude days before the period', () => {
    expect(summarizeWeek({ days: { 3: [5, 0] } })).toContain(
      'No entries were recorded in these 7 days.',
    );
  });
});

describe('the averages', () => {
  test('are per recorded day, to one decimal place', () => {
    const [, averages] = summarizeWeek({ days: { 4: [4, 1], 6: [3, 1], 10: [3, 0] } });

    expect(averages).toContain(
      'That is 3.3 stars a recorded day. Setbacks averaged 0.7 a recorded day.',
    );
  });

  test('use the singular for 1 star', () => {
    const [, averages] = summarizeWeek({ days: { 10: [1, 0] } });

    expect(averages).toContain('That is 1 star a recorded day.');
  });

  test.each([
    [1, 'up from 1 in'],
    [2, 'the same as in'],
    [3, 'down from 3 in'],
  ])('of 2, after %i, are "%s the 7 days before"', (previousCount, expectedText) => {
    const paragraphs = summarizeWeek({
      days: {
        1: [previousCount, 0],
        2: [previousCount, 0],
        3: [previousCount, 0],
        4: [2, 0],
        5: [2, 0],
        6: [2, 0],
      },
    });

    expect(paragraphs).toContain(
      `That is 2 stars a recorded day, ${expectedText} the 7 days before.`,
    );
  });

  test('state a fall to no setbacks', () => {
    const [, averages] = summarizeWeek({
      days: { 1: [2, 1], 2: [2, 1], 3: [2, 1], 4: [2, 0], 5: [2, 0], 6: [2, 0] },
    });

    expect(averages).toContain('Setbacks averaged 0 a recorded day, down from 1');
  });
});

test('the streaks use all history, whatever the period', () => {
  const paragraphs = summarizeWeek({ days: { 1: [1, 0], 2: [1, 0], 3: [1, 0], 10: [1, 0] } });

  expect(paragraphs).toContain('The current streak is 1 day. The best is 3 days.');
});

describe('the goals', () => {
  /** Builds "Morning routine" at 2 of 5 stars. The days are numbers in March 2026. */
  function buildMarchGoal(status: Goal['status'], startDay: number, endDay?: number): Goal {
    const startedAt = Date.parse(toMarchDay(startDay));
    const endedAt = endDay === undefined ? null : Date.parse(toMarchDay(endDay));
    return { ...buildGoal({ status, startedAt, endedAt }), progress: 2 };
  }

  test.each([
    ['now stands at 2 of 5 stars', [buildMarchGoal('active', 1)]],
    ['was ended at 2 of 5 stars', [buildMarchGoal('abandoned', 1, 5)]],
    ['was achieved once', [buildMarchGoal('achieved', 1, 5)]],
    [
      'was achieved 2 times and now stands at 2 of 5 stars',
      [
        buildMarchGoal('active', 8),
        buildMarchGoal('achieved', 6, 7),
        buildMarchGoal('achieved', 4, 5),
      ],
    ],
  ])('include one that "%s"', (expectedText, goals) => {
    expect(summarizeWeek({ goals })).toContain(`“Morning routine” ${expectedText}.`);
  });

  test('omit an outcome that came after the period', () => {
    const goals = [buildMarchGoal('achieved', 1, 5)];

    expect(summarizeWeek({ goals, lastDay: '2026-03-03' })).toContain(
      '“Morning routine” was under way at the end of the period.',
    );
  });

  test('omit a goal that ended before the period', () => {
    const goals = [buildMarchGoal('achieved', 1, 3)];

    expect(summarizeWeek({ goals })).toContain('No goal was active in this period.');
  });
});

describe('the patterns', () => {
  test.each([
    [2, 'The most common star note was “Waited” (3 times).'],
    [3, 'One of the most common star notes was “Waited” (3 times).'],
  ])('with note counts of 3 and %i read "%s"', (entryCount, expectedText) => {
    const paragraphs = summarizeWeek({
      days: { 10: [6, 0] },
      noteCounts: [
        { kind: 'star', note: 'Waited', entryCount: 3 },
        { kind: 'star', note: 'Shared', entryCount },
      ],
    });

    expect(paragraphs.at(-1)).toContain(expectedText);
  });

  test('name the busiest hours of each kind', () => {
    const paragraphs = summarizeWeek({
      days: { 10: [9, 8] },
      hourlyTotals: [
        { hour: 10, starCount: 4, setbackCount: 1 },
        { hour: 11, starCount: 3, setbackCount: 0 },
        { hour: 16, starCount: 2, setbackCount: 7 },
      ],
    });

    expect(paragraphs.slice(-2)).toEqual([
      '7 of 9 stars were logged between 10:00 and 12:00.',
      '7 of 8 setbacks were logged between 16:00 and 17:00.',
    ]);
  });
});

test('the streaks of an earlier period state their date', () => {
  expect(summarizeWeek({ days: { 10: [1, 0] }, lastDay: '2026-03-03' })).toContain(
    'As of 10 Mar, the current streak is 1 day. The best is 1 day.',
  );
});

test('goals with one title and different targets are told apart', () => {
  const activeGoal = { ...buildGoal({ title: 'Sit', targetStars: 20 }), progress: 0 };
  const achievedGoal: Goal = {
    ...activeGoal,
    targetStars: 1,
    status: 'achieved',
    endedAt: activeGoal.startedAt,
  };

  expect(summarizeWeek({ goals: [activeGoal, achievedGoal] })).toContain(
    '“Sit”, with a target of 20 stars, now stands at 0 of 20 stars. “Sit”, with a target of 1 star, was achieved once.',
  );
});
