import * as fc from 'fast-check';

import { buildEntry, buildGoal, buildPerson, DEFAULT_DAY } from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { WEEKDAYS } from '../../domain/localDay';
import { createPeriod, listDays } from '../../domain/period';
import { calculateBestStreak } from '../../domain/streak';
import { selectCurrentStreak } from '../selectors';
import { loadSummaryReport } from './reports';

const people = [buildPerson(), buildPerson({ name: 'Leo' })];
const PERIOD = { firstDay: '2026-02-09', lastDay: '2026-03-10', dayCount: 30 };

async function loadReport(entries, goals = []) {
  const { store } = await startStore({ people, entries, goals });
  return store.dispatch(loadSummaryReport('mia', PERIOD));
}

test('400 positive days give a current and a best streak of 400', async () => {
  const entries = listDays(createPeriod(DEFAULT_DAY, 400)).map((localDay) =>
    buildEntry({ localDay }),
  );
  const { store } = await startStore({ people, entries });

  const { dailyTotals } = await store.dispatch(loadSummaryReport('mia', PERIOD));

  expect(selectCurrentStreak(store.getState(), 'mia')).toBe(400);
  expect(calculateBestStreak(dailyTotals, { today: DEFAULT_DAY, streakWeekdays: WEEKDAYS })).toBe(
    400,
  );
});

describe('the report of a small month', () => {
  const ENTRIES = [
    // The day before the previous period
    ['01-09', '08:00', 'star', 'Shared'],
    // The previous period, 10 January to 8 February
    ['01-10', '08:00', 'star', 'Shared'],
    ['01-10', '17:00', 'setback', 'Shouted'],
    ['01-20', '08:00', 'star', null],
    ['01-20', '17:00', 'setback', null],
    ['02-08', '17:00', 'setback', null],
    ['02-08', '23:59', 'setback', null],
    // Monday
    ['02-09', '00:00', 'star', null],
    ['02-09', '08:10', 'star', 'Got dressed'],
    ['02-09', '17:30', 'setback', 'Shouted'],
    // Saturday
    ['02-14', '09:00', 'star', 'Shared'],
    ['02-14', '09:59', 'star', 'got  dressed'],
    // Monday
    ['02-23', '08:00', 'star', 'Got dressed'],
    ['02-23', '08:45', 'star', null],
    ['02-23', '16:00', 'star', 'Shared'],
    // Thursday
    ['03-05', '17:05', 'setback', 'Shouted'],
    // Tuesday
    ['03-10', '08:20', 'star', null],
    ['03-10', '12:00', 'setback', 'Lunch'],
    ['03-10', '12:15', 'star', 'Lunch'],
    ['03-10', '16:10', 'star', null],
    // The day after the period
    ['03-11', '00:00', 'star', 'Shared'],
  ].map(([day, localTime, kind, note]) =>
    buildEntry({ localDay: `2026-${day}`, localTime, kind, note }),
  );

  let report;
  beforeAll(async () => {
    const otherPersonEntry = buildEntry({ personId: 'leo', note: 'Shared' });
    const goal = buildGoal({ status: 'abandoned', endedAt: Date.parse('2026-03-10T13:00Z') });
    report = await loadReport([...ENTRIES, otherPersonEntry], [goal]);
  });

  test('has the totals of every recorded day, newest first', () => {
    expect(report.dailyTotals).toEqual([
      { localDay: '2026-03-11', starCount: 1, setbackCount: 0 },
      { localDay: '2026-03-10', starCount: 3, setbackCount: 1 },
      { localDay: '2026-03-05', starCount: 0, setbackCount: 1 },
      { localDay: '2026-02-23', starCount: 3, setbackCount: 0 },
      { localDay: '2026-02-14', starCount: 2, setbackCount: 0 },
      { localDay: '2026-02-09', starCount: 2, setbackCount: 1 },
      { localDay: '2026-02-08', starCount: 0, setbackCount: 2 },
      { localDay: '2026-01-20', starCount: 1, setbackCount: 1 },
      { localDay: '2026-01-10', starCount: 1, setbackCount: 1 },
      { localDay: '2026-01-09', starCount: 1, setbackCount: 0 },
    ]);
  });

  test('has the goal with its stars from 07:00 to 13:00 on the last day', () => {
    expect(report.goals).toMatchObject([{ progress: 2 }]);
  });

  test('totals the period and the one before it', () => {
    expect(report.statistics).toMatchObject({
      totals: { starCount: 10, setbackCount: 3, recordedDayCount: 5 },
      previousTotals: { starCount: 2, setbackCount: 4, recordedDayCount: 3 },
    });
  });

  test('averages over the 5 recorded days', () => {
    expect(report.statistics.dailyAverages).toEqual({ starCount: 2, setbackCount: 0.6 });
  });

  test('compares the averages with 2 stars and 4 setbacks over 3 days', () => {
    expect(report.statistics.comparison).toEqual({
      current: { starCount: 2, setbackCount: 0.6 },
      previous: { starCount: 0.7, setbackCount: 1.3 },
    });
  });

  test('divides 10 stars by 3 setbacks', () => {
    expect(report.statistics.starsPerSetback).toBe(3.3);
  });

  test('totals each of the 24 hours', () => {
    const starCounts = { 0: 1, 8: 4, 9: 2, 12: 1, 16: 2 };
    const setbackCounts = { 12: 1, 17: 2 };

    expect(report.statistics.hourlyTotals).toEqual(
      Array.from({ length: 24 }, (_, hour) => ({
        hour,
        starCount: starCounts[hour] ?? 0,
        setbackCount: setbackCounts[hour] ?? 0,
      })),
    );
  });

  test('totals each weekday', () => {
    expect(report.statistics.weekdayTotals).toEqual([
      { weekday: 1, starCount: 5, setbackCount: 1, recordedDayCount: 2 },
      { weekday: 2, starCount: 3, setbackCount: 1, recordedDayCount: 1 },
      { weekday: 3, starCount: 0, setbackCount: 0, recordedDayCount: 0 },
      { weekday: 4, starCount: 0, setbackCount: 1, recordedDayCount: 1 },
      { weekday: 5, starCount: 0, setbackCount: 0, recordedDayCount: 0 },
      { weekday: 6, starCount: 2, setbackCount: 0, recordedDayCount: 1 },
      { weekday: 7, starCount: 0, setbackCount: 0, recordedDayCount: 0 },
    ]);
  });

  test('has busiest hours for 10 stars but not for 3 setbacks', () => {
    expect(report.statistics.busiestHours).toEqual({
      star: { startHour: 8, endHour: 10, entryCount: 6, totalCount: 10 },
      setback: null,
    });
  });

  test('ranks the notes of each kind', () => {
    expect(report.statistics.rankedNotes).toMatchObject({
      star: [
        { note: 'Got dressed', entryCount: 3 },
        { note: 'Shared', entryCount: 2 },
        { note: 'Lunch', entryCount: 1 },
      ],
      setback: [
        { note: 'Shouted', entryCount: 2 },
        { note: 'Lunch', entryCount: 1 },
      ],
    });
  });
});

test('a report without entries has no derived figures', async () => {
  expect((await loadReport([])).statistics).toMatchObject({
    totals: { starCount: 0, setbackCount: 0, recordedDayCount: 0 },
    dailyAverages: null,
    comparison: null,
    starsPerSetback: null,
    busiestHours: { star: null, setback: null },
    rankedNotes: { star: [], setback: [] },
  });
});

test('the hour of an entry comes from localTime, not occurredAt', async () => {
  const entry = buildEntry({ localTime: '09:00', occurredAt: Date.parse('2026-03-10T01:00Z') });

  expect((await loadReport([entry])).statistics.hourlyTotals[9].starCount).toBe(1);
});

test.each(['star', 'setback'])(
  'hours, weekdays and days sum to the same %s total',
  async (kind) => {
    const entryArbitrary = fc.record({
      personId: fc.constantFrom('mia', 'leo'),
      kind: fc.constantFrom('star', 'setback'),
      localDay: fc.constantFrom(...listDays(createPeriod('2026-03-13', 36))),
      localTime: fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:59`),
    });
    const isInPeriod = ({ localDay }) => localDay >= PERIOD.firstDay && localDay <= PERIOD.lastDay;
    const sumCounts = (totals) => totals.reduce((sum, total) => sum + total[`${kind}Count`], 0);

    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary, { maxLength: 100, size: 'max' }),
        async (entries) => {
          const expectedCount = entries.filter(
            (entry) => entry.personId === 'mia' && entry.kind === kind && isInPeriod(entry),
          ).length;

          const { statistics, dailyTotals } = await loadReport(entries.map(buildEntry));

          expect(sumCounts(statistics.hourlyTotals)).toBe(expectedCount);
          expect(sumCounts(statistics.weekdayTotals)).toBe(expectedCount);
          expect(sumCounts(dailyTotals.filter(isInPeriod))).toBe(expectedCount);
          expect(sumCounts([statistics.totals])).toBe(expectedCount);
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  },
);
