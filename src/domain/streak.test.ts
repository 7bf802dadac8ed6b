import { calculateBestStreak, calculateCurrentStreak } from './streak';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

function toMarchDay(dayOfMonth) {
  return `2026-03-${String(dayOfMonth).padStart(2, '0')}`;
}

/** The keys of `netByDay`, and `today`, are days of March 2026. The 2nd and 9th are Mondays. */
function calculateStreaks(netByDay, today, streakWeekdays = EVERY_DAY) {
  const dailyTotals = Object.entries(netByDay).map(([day, net]) => ({
    localDay: toMarchDay(day),
    starCount: 1 + net,
    setbackCount: 1,
  }));
  const options = { today: toMarchDay(today), streakWeekdays };
  return {
    current: calculateCurrentStreak(dailyTotals, options),
    best: calculateBestStreak(dailyTotals, options),
  };
}

test('both streaks are 0 without entries', () => {
  expect(calculateStreaks({}, 10)).toEqual({ current: 0, best: 0 });
});

test('the streak runs through yesterday while today has no entries', () => {
  expect(calculateStreaks({ 7: 2, 8: 1, 9: 3 }, 10)).toEqual({ current: 3, best: 3 });
});

test.each([0, -1])('a net of %i today does not end the streak', (net) => {
  expect(calculateStreaks({ 8: 1, 9: 1, 10: net }, 10)).toEqual({ current: 2, best: 2 });
});

test('a positive today adds one day, whatever its net', () => {
  expect(calculateStreaks({ 9: 5, 10: 5 }, 10)).toEqual({ current: 2, best: 2 });
});

test.each([0, -1])('a finished day with a net of %i ends the streak', (net) => {
  expect(calculateStreaks({ 7: 1, 8: net, 9: 2 }, 10)).toEqual({ current: 1, best: 1 });
});

test('a day without entries ends the streak', () => {
  expect(calculateStreaks({ 2: 1, 3: 1, 4: 1 }, 6)).toEqual({ current: 0, best: 3 });
});

test('the best streak is the longest of several', () => {
  expect(calculateStreaks({ 1: 1, 3: 1, 4: 1, 5: 1, 9: 1, 10: 1 }, 10)).toEqual({
    current: 2,
    best: 3,
  });
});

test('days after today are ignored', () => {
  expect(calculateStreaks({ 11: 1, 20: 1 }, 10)).toEqual({ current: 0, best: 0 });
});

describe('streakWeekdays', () => {
  const SCHOOL_DAYS = { 2: 1, 3: 1, 4: 1, 5: 1, 6: 1, 9: 1 };

  test('Monday to Friday skips a weekend without entries', () => {
    expect(calculateStreaks(SCHOOL_DAYS, 9, MONDAY_TO_FRIDAY)).toEqual({ current: 6, best: 6 });
  });

  test('the default does not skip that weekend', () => {
    expect(calculateStreaks(SCHOOL_DAYS, 9)).toEqual({ current: 1, best: 5 });
  });

  test('a positive unselected day extends the streak', () => {
    expect(calculateStreaks({ ...SCHOOL_DAYS, 7: 1 }, 9, MONDAY_TO_FRIDAY).current).toBe(7);
  });

  test('an unselected day with a net of 0 ends the streak', () => {
    expect(calculateStreaks({ ...SCHOOL_DAYS, 7: 0 }, 9, MONDAY_TO_FRIDAY).current).toBe(1);
  });

  test('a selected day without entries ends the streak', () => {
    expect(calculateStreaks(SCHOOL_DAYS, 11, MONDAY_TO_FRIDAY)).toEqual({ current: 0, best: 6 });
  });
});
