import { addLocalDays, type LocalDay } from './localDay';

export const PERIOD_DAY_COUNTS = [7, 30, 90] as const;

/** A run of `dayCount` consecutive days. Both bounds are inclusive. */
export interface Period {
  firstDay: LocalDay;
  lastDay: LocalDay;
  dayCount: number;
}

export function createPeriod(lastDay: LocalDay, dayCount: number): Period {
  return { firstDay: addLocalDays(lastDay, 1 - dayCount), lastDay, dayCount };
}

/** Returns the period of equal length that starts `periodCount` periods after `period`. */
export function shiftPeriod({ lastDay, dayCount }: Period, periodCount: number): Period {
  return createPeriod(addLocalDays(lastDay, periodCount * dayCount), dayCount);
}

export function listDays({ firstDay, dayCount }: Period): LocalDay[] {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(firstDay, index));
}

export function containsDay({ firstDay, lastDay }: Period, localDay: LocalDay): boolean {
  return localDay >= firstDay && localDay <= lastDay;
}
