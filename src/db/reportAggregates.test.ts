import { createTestServices } from '../../test/support/createTestServices';
import type { Database } from './database';
import { getEntryDayRanges, getHourlyTotals, getNoteCounts } from './reportAggregates';

const SELECTION = { personId: 'mia', firstDay: '2026-03-04', lastDay: '2026-03-10' };

/** Returns the steps of the plan of `runQuery` that read the Entry table. */
async function explainEntryReads(runQuery: (database: Database) => Promise<unknown>) {
  const { database } = await createTestServices();
  const steps = (await runQuery({
    ...database,
    getAllAsync: (sql, parameters) => database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  })) as { detail: string }[];
  return steps.map((step) => step.detail).filter((detail) => /\bEntry\b/.test(detail));
}

describe.each([
  ['getHourlyTotals', getHourlyTotals],
  ['getNoteCounts', getNoteCounts],
])('%s', (_name, getAggregates) => {
  test.each([
    undefined,
    { kind: 'star', behaviorId: 'mia-waits' },
    { kind: 'star', behaviorId: null },
  ] as const)('with the filter %j reads only the selected days', async (filter) => {
    const reads = await explainEntryReads((database) =>
      getAggregates(database, { ...SELECTION, filter }),
    );

    expect(reads).toEqual([expect.stringMatching(/^SEARCH .*localDay>\? AND localDay<\?/)]);
  });
});

test('getEntryDayRanges reads only an index', async () => {
  const indexSearch = expect.stringMatching(/^SEARCH .*COVERING INDEX .*\(behaviorId=\?\)/);

  expect(await explainEntryReads((database) => getEntryDayRanges(database, 'mia'))).toEqual([
    indexSearch,
    indexSearch,
  ]);
});
