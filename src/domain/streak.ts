import { calculateNet, type DailyTotal } from './dailyTotal';
import { addLocalDays, getWeekday, type LocalDay, type Weekday } from './localDay';

export interface StreakOptions {
  today: LocalDay;
  streakWeekdays: readonly Weekday[];
}

interface Streak {
  dayCount: number;
  /** The latest day before the streak that neither extends it nor is skipped. */
  breakDay: LocalDay;
}

function indexNetByDay(dailyTotals: DailyTotal[]): Map<LocalDay, number> {
  return new Map(dailyTotals.map((total) => [total.localDay, calculateNet(total)]));
}

/**
 * Counts backwards from `lastDay`. A day with net > 0 extends the streak. Today is skipped until
 * it is positive, and so is a day without entries outside `streakWeekdays`. Any other day ends it.
 */
function measureStreak(
  netByDay: Map<LocalDay, number>,
  lastDay: LocalDay,
  { today, streakWeekdays }: StreakOptions,
): Streak {
  let dayCount = 0;
  for (let day = lastDay; ; day = addLocalDays(day, -1)) {
    const net = netByDay.get(day);
    if (net !== undefined && net > 0) {
      dayCount += 1;
      continue;
    }
    const isExempt = net === undefined && !streakWeekdays.includes(getWeekday(day));
    if (day !== today && !isExempt) return { dayCount, breakDay: day };
  }
}

/** Returns the length of the streak that ends at `today` or the last counted day before it. */
export function calculateCurrentStreak(dailyTotals: DailyTotal[], options: StreakOptions): number {
  return measureStreak(indexNetByDay(dailyTotals), options.today, options).dayCount;
}

/** Returns the day that bounds the current streak. Earlier totals cannot change its length. */
export function findStreakBreakDay(dailyTotals: DailyTotal[], options: StreakOptions): LocalDay {
  return measureStreak(indexNetByDay(dailyTotals), options.today, options).breakDay;
}

/** Returns the length of the longest streak up to `today`. */
export function calculateBestStreak(dailyTotals: DailyTotal[], options: StreakOptions): number {
  const netByDay = indexNetByDay(dailyTotals);
  const daysNewestFirst = [...netByDay.keys()].sort().reverse();

  let bestDayCount = 0;
  let latestUnvisitedDay = options.today;
  for (const day of daysNewestFirst) {
    if (day > latestUnvisitedDay) continue;
    const streak = measureStreak(netByDay, day, options);
    bestDayCount = Math.max(bestDayCount, streak.dayCount);
    latestUnvisitedDay = streak.breakDay;
  }
  return bestDayCount;
}
