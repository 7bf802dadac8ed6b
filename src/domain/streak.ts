import { calculateNet, type DailyTotal } from './dailyTotal';
import {
  type EpochDay,
  getEpochDayWeekday,
  type LocalDay,
  toEpochDay,
  type Weekday,
} from './localDay';
import type { Period } from './period';

export interface StreakOptions {
  today: LocalDay;
  streakWeekdays: readonly Weekday[];
}

interface Streak {
  dayCount: number;
  /** The latest day before the streak that neither extends it nor is skipped. */
  breakDay: EpochDay;
}

function indexNetByDay(dailyTotals: DailyTotal[]): Map<EpochDay, number> {
  const netByDay = new Map<EpochDay, number>();
  for (const total of dailyTotals) netByDay.set(toEpochDay(total.localDay), calculateNet(total));
  return netByDay;
}

/**
 * Counts backwards from `lastDay`. A day with net > 0 extends the streak. Today is skipped until
 * it is positive, and so is a day without entries outside `streakWeekdays`. Any other day ends it.
 */
function measureStreak(
  netByDay: Map<EpochDay, number>,
  lastDay: EpochDay,
  { today, streakWeekdays }: StreakOptions,
): Streak {
  const currentDay = toEpochDay(today);
  let dayCount = 0;
  for (let day = lastDay; ; day -= 1) {
    const net = netByDay.get(day);
    if (net !== undefined && net > 0) {
      dayCount += 1;
      continue;
    }
    const isExempt = net === undefined && !streakWeekdays.includes(getEpochDayWeekday(day));
    if (day !== currentDay && !isExempt) return { dayCount, breakDay: day };
  }
}

/** Returns the length of the streak that ends at `today` or the last counted day before it. */
export function calculateCurrentStreak(dailyTotals: DailyTotal[], options: StreakOptions): number {
  return measureStreak(indexNetByDay(dailyTotals), toEpochDay(options.today), options).dayCount;
}

/** Whether any day of `period` ends a streak. `dailyTotals` must cover `period`. */
export function hasStreakBreak(
  dailyTotals: DailyTotal[],
  { firstDay, lastDay }: Period,
  options: StreakOptions,
): boolean {
  const { breakDay } = measureStreak(indexNetByDay(dailyTotals), toEpochDay(lastDay), options);
  return breakDay >= toEpochDay(firstDay);
}

/** Returns the length of the longest streak up to `today`. */
export function calculateBestStreak(dailyTotals: DailyTotal[], options: StreakOptions): number {
  const netByDay = indexNetByDay(dailyTotals);
  const daysNewestFirst = [...netByDay.keys()].sort((first, second) => second - first);

  let bestDayCount = 0;
  let latestUnvisitedDay = toEpochDay(options.today);
  for (const day of daysNewestFirst) {
    if (day > latestUnvisitedDay) continue;
    const streak = measureStreak(netByDay, day, options);
    bestDayCount = Math.max(bestDayCount, streak.dayCount);
    latestUnvisitedDay = streak.breakDay;
  }
  return bestDayCount;
}
