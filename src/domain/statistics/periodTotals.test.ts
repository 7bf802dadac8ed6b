import { calculateDailyAverages, calculateStarsPerSetback, comparePeriods } from './periodTotals';

function buildTotals(recordedDayCount) {
  return { starCount: 10, setbackCount: 2, recordedDayCount };
}

describe('calculateDailyAverages', () => {
  test('divides by the recorded days and rounds to one decimal', () => {
    expect(calculateDailyAverages(buildTotals(3))).toEqual({ starCount: 3.3, setbackCount: 0.7 });
  });

  test('returns null without a recorded day', () => {
    expect(calculateDailyAverages(buildTotals(0))).toBeNull();
  });
});

test.each([
  [20, 3, 6.7],
  [0, 3, 0],
  [5, 0, null],
])('%i stars and %i setbacks give %s stars per setback', (starCount, setbackCount, expected) => {
  expect(calculateStarsPerSetback({ starCount, setbackCount })).toBe(expected);
});

describe('comparePeriods', () => {
  test('returns both averages from 3 recorded days in each period', () => {
    expect(comparePeriods(buildTotals(3), buildTotals(4))).toEqual({
      current: { starCount: 3.3, setbackCount: 0.7 },
      previous: { starCount: 2.5, setbackCount: 0.5 },
    });
  });

  test.each([
    [2, 3],
    [3, 2],
  ])('returns null for %i and %i recorded days', (currentDayCount, previousDayCount) => {
    expect(comparePeriods(buildTotals(currentDayCount), buildTotals(previousDayCount))).toBeNull();
  });
});

test('a positive ratio never rounds to 0', () => {
  expect(calculateStarsPerSetback({ starCount: 1, setbackCount: 30 })).toBe(0.03);
});
