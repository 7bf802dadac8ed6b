import * as fc from 'fast-check';

import {
  buildBehavior,
  buildEntry,
  buildPerson,
  buildSetbacks,
  buildStars,
} from '../../../dev/fixtures/builders';
import { buildBehaviorEntries } from '../../../test/support/behaviorEntries';
import { buildDailyStars } from '../../../test/support/recordBuilders';
import { startStore } from '../../../test/support/startStore';
import { getKindCount } from '../../domain/dailyTotal';
import { ENTRY_KINDS } from '../../domain/entry';
import { containsDay, createPeriod, listDays } from '../../domain/period';
import { countEntries, sumCounts } from '../../domain/statistics/periodTotals';
import { loadBehaviorReport, loadPeriodReport } from './reports';

const people = [buildPerson(), buildPerson({ name: 'Leo' })];
/** 4 to 10 March. The period before is 25 February to 3 March. */
const PERIOD = createPeriod('2026-03-10', 7);
const everyDay = buildDailyStars(...listDays(createPeriod('2026-03-10', 14)));

async function loadRows(behaviors, entries, period = PERIOD) {
  const { store } = await startStore({ people, behaviors, entries });
  return (await store.dispatch(loadPeriodReport('mia', period))).behaviorStatistics;
}

describe('a behaviour’s average', () => {
  test('counts a recorded day without the behaviour as 0', async () => {
    const waits = buildBehavior();
    const entries = [...buildBehaviorEntries(waits, '2026-03-04', [3]), buildEntry()];

    expect((await loadRows([waits], entries))[0].average).toBe(1.5);
  });

  test('starts on the day on which it was added', async () => {
    const waits = buildBehavior({ addedDay: '2026-03-07' });
    const entries = [...everyDay, ...buildBehaviorEntries(waits, '2026-03-10', [2])];

    expect((await loadRows([waits], entries))[0].average).toBe(0.5);
  });

  test('starts at its first entry if that is earlier', async () => {
    const waits = buildBehavior({ addedDay: '2026-03-10' });
    const entries = [...everyDay, ...buildBehaviorEntries(waits, '2026-03-07', [2])];

    expect((await loadRows([waits], entries))[0].average).toBe(0.5);
  });

  test('starts at a first entry from before both periods', async () => {
    const waits = buildBehavior({ addedDay: '2026-03-10' });
    const entries = [
      ...everyDay,
      ...buildBehaviorEntries(waits, '2025-06-01', [1]),
      ...buildBehaviorEntries(waits, '2026-03-10', [7]),
    ];

    expect((await loadRows([waits], entries))[0]).toMatchObject({ average: 1, previousAverage: 0 });
  });

  test('ends on the day on which it was removed', async () => {
    const waits = buildBehavior({ removedDay: '2026-03-05' });
    const entries = [...everyDay, ...buildBehaviorEntries(waits, '2026-03-04', [3])];

    expect((await loadRows([waits], entries))[0].average).toBe(1.5);
  });

  test('includes an entry that is dated after its removal', async () => {
    const waits = buildBehavior({ removedDay: '2026-03-04' });
    const entries = [...everyDay, ...buildBehaviorEntries(waits, '2026-03-04', [1, 2])];

    expect((await loadRows([waits], entries))[0].average).toBe(1.5);
  });
});

test.each([
  [{ addedDay: '2026-03-01' }, 0],
  [{ addedDay: '2026-03-02' }, null],
  [{ removedDay: '2026-03-06' }, 0],
  [{ removedDay: '2026-03-05' }, null],
])('with %j, the 3-day minimum gives a previous average of %s', async (dates, expectedAverage) => {
  const waits = buildBehavior(dates);
  const entries = [...everyDay, ...buildBehaviorEntries(waits, '2026-03-04', [1])];

  expect((await loadRows([waits], entries))[0].previousAverage).toBe(expectedAverage);
});

test.each([{ addedDay: '2026-03-10' }, { removedDay: '2026-03-03' }])(
  'a behaviour with %j and no tracked recorded day has no row',
  async (dates) => {
    expect(await loadRows([buildBehavior(dates)], buildDailyStars('2026-03-09'))).toEqual([]);
  },
);

describe('the entries with no behaviour', () => {
  test('have a row only for a kind that has some', async () => {
    const waits = buildBehavior();
    const entries = [...buildBehaviorEntries(waits, '2026-03-10', [1]), ...buildSetbacks(2)];

    expect(await loadRows([waits], entries)).toMatchObject([
      { kind: 'star', behavior: { name: 'Waits' } },
      { kind: 'setback', behavior: null, entryCount: 2 },
    ]);
  });

  test('have no comparison', async () => {
    expect((await loadRows([buildBehavior()], everyDay))[1]).toMatchObject({
      behavior: null,
      average: 1,
      previousAverage: null,
    });
  });
});

describe('the trend', () => {
  test('averages consecutive recorded days', async () => {
    const waits = buildBehavior();
    const entries = buildBehaviorEntries(waits, '2026-03-01', [1, 2, 3, 3, 0, 4, 6, 0, 7, 9]);

    const [{ trend }] = await loadRows([waits], entries, createPeriod('2026-03-10', 30));

    expect(trend.current).toEqual([1.5, 3, 5, 8]);
  });

  test('tells a day before the behaviour was added from a day without it', async () => {
    const waits = buildBehavior({ addedDay: '2026-03-09' });
    const entries = [
      ...buildDailyStars('2026-03-03', '2026-03-08', '2026-03-09'),
      ...buildBehaviorEntries(waits, '2026-03-10', [2]),
    ];

    expect((await loadRows([waits], entries))[0].trend).toEqual({
      previous: [null, null, null, null],
      current: [null, null, 0, 2],
    });
  });
});

test.each([
  ['mia-waits', 'Queue'],
  [null, 'Kind words'],
])('the report for behaviorId %s ranks only its notes', async (behaviorId, expectedNote) => {
  const { store } = await startStore({
    people,
    behaviors: [buildBehavior(), buildBehavior({ name: 'Shares' })],
    entries: [
      ...buildStars(1, { behaviorId: 'mia-waits', note: 'Queue' }),
      ...buildStars(1, { behaviorId: 'mia-shares', note: 'Toy' }),
      ...buildStars(1, { note: 'Kind words' }),
      ...buildSetbacks(1, { note: 'Tired' }),
    ],
  });

  const report = await store.dispatch(
    loadBehaviorReport('mia', PERIOD, { kind: 'star', behaviorId }),
  );

  expect(report.statistics.rankedNotes).toMatchObject({
    star: [{ note: expectedNote }],
    setback: [],
  });
});

describe('for any behaviours and entries,', () => {
  const dayArbitrary = fc.constantFrom(...listDays(createPeriod('2026-03-12', 18)));
  const behaviorArbitrary = fc.record({
    personId: fc.constantFrom('mia', 'mia', 'leo'),
    kind: fc.constantFrom(...ENTRY_KINDS),
    addedDay: dayArbitrary,
    removedDay: fc.option(dayArbitrary, { freq: 2 }),
  });
  // "Waits" is tracked on every day, so that each period with entries has rows.
  const fixtureArbitrary = fc.array(behaviorArbitrary, { maxLength: 8 }).chain((fieldsList) => {
    const behaviors = [
      buildBehavior(),
      ...fieldsList.map((fields, index) => buildBehavior({ ...fields, name: `Step ${index}` })),
    ];
    const sources = [
      ...behaviors.map(({ id, personId, kind }) => ({ behaviorId: id, personId, kind })),
      ...ENTRY_KINDS.map((kind) => ({ kind })),
    ];
    const entryArbitrary = fc
      .tuple(fc.constantFrom(...sources), dayArbitrary, fc.boolean())
      .map(([source, localDay, isTimeKnown]) => buildEntry({ ...source, localDay, isTimeKnown }));
    return fc.record({
      behaviors: fc.constant(behaviors),
      entries: fc.array(entryArbitrary, { maxLength: 80, size: 'max' }),
    });
  });

  function listPeriodEntries(entries) {
    return entries.filter(
      (entry) => entry.personId === 'mia' && containsDay(PERIOD, entry.localDay),
    );
  }

  test.each(ENTRY_KINDS)('the rows’ counts sum to the %s total', async (kind) => {
    await fc.assert(
      fc.asyncProperty(fixtureArbitrary, async (fixture) => {
        const { store } = await startStore({ people, ...fixture });
        const expectedEntries = listPeriodEntries(fixture.entries).filter(
          (entry) => entry.kind === kind,
        );

        const report = await store.dispatch(loadPeriodReport('mia', PERIOD));

        const rows = report.behaviorStatistics.filter((row) => row.kind === kind);
        expect(rows.reduce((sum, row) => sum + row.entryCount, 0)).toBe(expectedEntries.length);
        expect(getKindCount(report.statistics.totals, kind)).toBe(expectedEntries.length);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('each row’s own report counts the same entries', async () => {
    await fc.assert(
      fc.asyncProperty(fixtureArbitrary, async (fixture) => {
        const { store } = await startStore({ people, ...fixture });
        const { behaviorStatistics } = await store.dispatch(loadPeriodReport('mia', PERIOD));

        for (const { kind, behavior, entryCount } of behaviorStatistics) {
          const behaviorId = behavior?.id ?? null;
          const expectedEntries = listPeriodEntries(fixture.entries).filter(
            (entry) => entry.kind === kind && entry.behaviorId === behaviorId,
          );

          const { statistics } = await store.dispatch(
            loadBehaviorReport('mia', PERIOD, { kind, behaviorId }),
          );

          expect(entryCount).toBe(expectedEntries.length);
          expect(countEntries(sumCounts(statistics.weekdayTotals))).toBe(expectedEntries.length);
          expect(countEntries(sumCounts(statistics.hourlyTotals))).toBe(
            expectedEntries.filter((entry) => entry.isTimeKnown).length,
          );
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
