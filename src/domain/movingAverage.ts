import { calculateNet, type DailyTotal } from './dailyTotal';
import type { LocalDay } from './localDay';
import { createPeriod, listDays, type Period } from './period';

const WINDOW_DAY_COUNT = 7;
const MIN_AVERAGED_PERIOD_DAY_COUNT = 90;

/** Whether the chart of `period` shows the moving average instead of each day's net. */
export function hasMovingAverage(period: Period): boolean {
  return period.dayCount >= MIN_AVERAGED_PERIOD_DAY_COUNT;
}

/**
 * Returns, for each day of `period`, the mean net of the recorded days among the 7 that end on it.
 * These may precede `period`. A day whose 7 days have no entry is omitted.
 */
export function calculateMovingAverages(
  dailyTotals: DailyTotal[],
  period: Period,
): Map<LocalDay, number> {
  const netByDay = new Map(dailyTotals.map((total) => [total.localDay, calculateNet(total)]));
  const days = listDays(createPeriod(period.lastDay, period.dayCount + WINDOW_DAY_COUNT - 1));
  const averages = new Map<LocalDay, number>();

  days.slice(WINDOW_DAY_COUNT - 1).forEach((lastDay, firstIndex) => {
    const nets = days
      .slice(firstIndex, firstIndex + WINDOW_DAY_COUNT)
      .flatMap((day) => netByDay.get(day) ?? []);
    if (nets.length > 0) averages.set(lastDay, nets.reduce((sum, net) => sum + net) / nets.length);
  });
  return averages;
}
