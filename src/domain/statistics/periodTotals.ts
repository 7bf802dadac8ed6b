import type { DailyTotal, EntryCounts } from '../dailyTotal';
import { getWeekday, type Weekday, WEEKDAYS } from '../localDay';
import { containsDay, type Period } from '../period';

export const MIN_COMPARISON_DAY_COUNT = 3;

export interface PeriodTotals extends EntryCounts {
  /** The number of days with at least one entry. */
  recordedDayCount: number;
}

export interface WeekdayTotals extends PeriodTotals {
  weekday: Weekday;
}

/** The daily averages of a period and of the period before it. */
export interface PeriodComparison {
  current: EntryCounts;
  previous: EntryCounts;
}

export type ChangeDirection = 'up' | 'down' | 'equal';

/**
 * Rounds to the precision that is shown, so that equal values never read as a change: one decimal,
 * or one significant digit for a value that would otherwise read as 0.
 */
function roundForDisplay(value: number): number {
  return Math.round(value * 10) / 10 || Number(value.toPrecision(1));
}

export function countEntries({ starCount, setbackCount }: EntryCounts): number {
  return starCount + setbackCount;
}

export function getChangeDirection(current: number, previous: number): ChangeDirection {
  if (current === previous) return 'equal';
  return current > previous ? 'up' : 'down';
}

export function filterByPeriod(dailyTotals: DailyTotal[], period: Period): DailyTotal[] {
  return dailyTotals.filter((total) => containsDay(period, total.localDay));
}

export function sumCounts(totals: EntryCounts[]): EntryCounts {
  return {
    starCount: totals.reduce((sum, total) => sum + total.starCount, 0),
    setbackCount: totals.reduce((sum, total) => sum + total.setbackCount, 0),
  };
}

export function sumDailyTotals(dailyTotals: DailyTotal[]): PeriodTotals {
  return { ...sumCounts(dailyTotals), recordedDayCount: dailyTotals.length };
}

export function sumByWeekday(dailyTotals: DailyTotal[]): WeekdayTotals[] {
  return WEEKDAYS.map((weekday) => ({
    weekday,
    ...sumDailyTotals(dailyTotals.filter((total) => getWeekday(total.localDay) === weekday)),
  }));
}

/** Returns the averages per recorded day, or null if no day was recorded. */
export function calculateDailyAverages(totals: PeriodTotals): EntryCounts | null {
  if (totals.recordedDayCount === 0) return null;
  return {
    starCount: roundForDisplay(totals.starCount / totals.recordedDayCount),
    setbackCount: roundForDisplay(totals.setbackCount / totals.recordedDayCount),
  };
}

/** Returns null if `setbackCount` is 0. */
export function calculateStarsPerSetback({ starCount, setbackCount }: EntryCounts): number | null {
  return setbackCount === 0 ? null : roundForDisplay(starCount / setbackCount);
}

/** Returns null unless both periods have `MIN_COMPARISON_DAY_COUNT` recorded days. */
export function comparePeriods(
  currentTotals: PeriodTotals,
  previousTotals: PeriodTotals,
): PeriodComparison | null {
  const dayCount = Math.min(currentTotals.recordedDayCount, previousTotals.recordedDayCount);
  const current = calculateDailyAverages(currentTotals);
  const previous = calculateDailyAverages(previousTotals);
  return current && previous && dayCount >= MIN_COMPARISON_DAY_COUNT ? { current, previous } : null;
}
