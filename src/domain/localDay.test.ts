import { addLocalDays, getWeekday } from './localDay';

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2026-03-01', -1, '2026-02-28'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2026-03-10', -89, '2025-12-11'],
  ['1970-01-01', -1, '1969-12-31'],
])('addLocalDays(%s, %i) is %s', (localDay, dayCount, expected) => {
  expect(addLocalDays(localDay, dayCount)).toBe(expected);
});

test('getWeekday numbers Monday 1 and Sunday 7', () => {
  expect(['2026-03-09', '2026-03-15'].map(getWeekday)).toEqual([1, 7]);
});
