import { findBusiestHours } from './hours';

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

  test('does not span midnight', () => {
    expect(findBusiestStarHours({ 0: 3, 23: 5 })).toMatchObject({ startHour: 23, endHour: 24 });
  });
});
