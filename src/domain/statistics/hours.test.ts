import { findBusiestHours, trimHourlyTotals } from './hours';

function findBusiestStarHours(starCountsByHour) {
  const hourlyTotals = Object.entries(starCountsByHour).map(([hour, starCount]) => ({
    hour: Number(hour),
    starCount,
    setbackCount: 10,
  }));
  return findBusiestHours(hourlyTotals, 'star');
}

describe('findBusiestHours', () => {
  test('needs 8 entries of the requested kind', () => {
    expect(findBusiestStarHours({ 9: 7 })).toBeNull();
    expect(findBusiestStarHours({ 9: 8 })).toMatchObject({ startHour: 9, endHour: 10 });
  });

  test('prefers two adjacent hours with more entries than the busiest single hour', () => {
    expect(findBusiestStarHours({ 8: 5, 16: 3, 17: 3 })).toEqual({
      startHour: 16,
      endHour: 18,
      entryCount: 6,
      totalCount: 11,
    });
  });

  test('returns the earliest of equal spans', () => {
    expect(findBusiestStarHours({ 8: 4, 16: 4 }).startHour).toBe(8);
  });

  test('spans midnight', () => {
    expect(findBusiestStarHours({ 0: 3, 15: 4, 23: 3 })).toEqual({
      startHour: 23,
      endHour: 1,
      entryCount: 6,
      totalCount: 10,
    });
  });

  test('returns null if no span has more than one entry', () => {
    const starCountsByHour = { 6: 1, 8: 1, 10: 1, 12: 1, 14: 1, 16: 1, 18: 1, 20: 1 };

    expect(findBusiestStarHours(starCountsByHour)).toBeNull();
  });
});

test.each([
  [[12], 7, 20],
  [[5, 22], 5, 22],
  [[0, 23], 7, 0],
  [[3, 4], 4, 3],
])('with entries in the hours %j, trimHourlyTotals runs from %i to %i', (hours, first, last) => {
  const totals = trimHourlyTotals(hours.map((hour) => ({ hour, starCount: 1, setbackCount: 0 })));

  expect([totals[0].hour, totals.at(-1).hour]).toEqual([first, last]);
});
