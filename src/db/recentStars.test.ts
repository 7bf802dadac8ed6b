import { buildEntry, buildPerson, DEFAULT_DAY } from '../../dev/fixtures/builders';
import { createTestServices } from '../../test/support/createTestServices';
import type { Entry } from '../domain/entry';
import { createPeriod } from '../domain/period';
import { getRecentStars } from './recentStars';

const period = createPeriod(DEFAULT_DAY, 7);

async function getRowOfMia(entries: Entry[]) {
  const { database } = await createTestServices({ people: [buildPerson()], entries });
  const [row] = await getRecentStars(database, ['mia'], period);
  return row;
}

test('the last star is the latest of its day, and a later setback does not replace it', async () => {
  const lastStar = buildEntry({ localDay: '2021-03-01', localTime: '15:00' });

  const row = await getRowOfMia([
    lastStar,
    buildEntry({ localDay: '2021-03-01', localTime: '09:00' }),
    buildEntry({ localDay: '2021-03-01', localTime: '16:00', kind: 'setback' }),
    buildEntry({ kind: 'setback' }),
  ]);

  expect(row?.lastStar).toEqual({ localDay: '2021-03-01', occurredAt: lastStar.occurredAt });
});

test('a star dated after the period is neither counted nor the last star', async () => {
  const row = await getRowOfMia([
    buildEntry({ localDay: '2026-03-08' }),
    buildEntry({ localDay: '2030-03-01' }),
  ]);

  expect(row).toMatchObject({
    starCounts: [0, 0, 0, 0, 1, 0, 0],
    lastStar: { localDay: '2026-03-08' },
  });
});

test('every read of Entry is bounded by person and day', async () => {
  const { database } = await createTestServices({ people: [buildPerson()] });
  const getAllAsync = jest.spyOn(database, 'getAllAsync');
  await getRecentStars(database, ['mia'], period);

  const plans = await Promise.all(
    [...getAllAsync.mock.calls].map(([sql, parameters]) =>
      database.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );

  const entryReads = plans.flat().filter(({ detail }) => / Entry /.test(detail));
  const boundedRead = { detail: expect.stringMatching(/^SEARCH .*\(personId=\? AND localDay/) };
  expect(entryReads).toMatchObject([boundedRead, boundedRead, boundedRead]);
});
