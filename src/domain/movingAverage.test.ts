import { calculateMovingAverages } from './movingAverage';
import { createPeriod } from './period';

/** 1 to 30 March. */
const PERIOD = createPeriod('2026-03-30', 30);

function calculateAverages(netByDay: Record<string, number>) {
  const dailyTotals = Object.entries(netByDay).map(([localDay, net]) => ({
    localDay,
    starCount: 5 + net,
    setbackCount: 5,
  }));
  return calculateMovingAverages(dailyTotals, PERIOD);
}

test('divides by the recorded days, not by 7', () => {
  expect(calculateAverages({ '2026-03-10': 4, '2026-03-13': -1 }).get('2026-03-13')).toBe(1.5);
});

test('counts a recorded day with net 0', () => {
  expect(calculateAverages({ '2026-03-10': 4, '2026-03-11': 0 }).get('2026-03-11')).toBe(2);
});

test('covers the day itself and the 6 before it', () => {
  const averages = calculateAverages({
    '2026-03-09': 100,
    '2026-03-10': 2,
    '2026-03-16': 4,
    '2026-03-17': 100,
  });

  expect(averages.get('2026-03-16')).toBe(3);
});

test('uses the days before the period for its first days', () => {
  expect(calculateAverages({ '2026-02-23': 4, '2026-03-01': 2 }).get('2026-03-01')).toBe(3);
});

test('has no value where 7 days have no entry', () => {
  const days = [...calculateAverages({ '2026-03-10': 1 }).keys()];

  expect([days.at(0), days.at(-1)]).toEqual(['2026-03-10', '2026-03-16']);
});
