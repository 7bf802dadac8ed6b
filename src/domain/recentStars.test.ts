import { countDaysSince, type LastStar, sortByLastStar } from './recentStars';

function sortIds(lastStars: Record<string, LastStar | null>) {
  const rows = Object.entries(lastStars).map(([personId, lastStar]) => ({
    personId,
    starCounts: [],
    lastStar,
  }));
  return sortByLastStar(rows).map((row) => row.personId);
}

test('people without a star come first and keep their order', () => {
  const ids = sortIds({ mia: { localDay: '1970-01-01', occurredAt: 0 }, leo: null, amara: null });

  expect(ids).toEqual(['leo', 'amara', 'mia']);
});

test('the day decides the order, and the timestamp only within a day', () => {
  const ids = sortIds({
    mia: { localDay: '2026-03-10', occurredAt: 2 },
    leo: { localDay: '2026-03-10', occurredAt: 1 },
    amara: { localDay: '2026-03-09', occurredAt: 3 },
  });

  expect(ids).toEqual(['amara', 'leo', 'mia']);
});

test('countDaysSince counts whole days across a daylight saving change', () => {
  expect(countDaysSince({ localDay: '2026-03-28', occurredAt: 0 }, '2026-03-30')).toBe(2);
});
