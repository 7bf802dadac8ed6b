import { type EntryCounts, getKindCount, ZERO_COUNTS } from '../dailyTotal';
import type { EntryKind } from '../entry';

export const MIN_BUSIEST_HOURS_ENTRY_COUNT = 8;
const HOURS_IN_DAY = 24;

export interface HourlyTotal extends EntryCounts {
  /** The hour of `localTime`, from 0 to 23. */
  hour: number;
}

export interface BusiestHours {
  startHour: number;
  /** Exclusive; 24 is the end of the day. */
  endHour: number;
  entryCount: number;
  totalCount: number;
}

/** Returns one total for each hour of the day, with zero counts for the hours without entries. */
export function fillHourlyTotals(hourlyTotals: HourlyTotal[]): HourlyTotal[] {
  return Array.from(
    { length: HOURS_IN_DAY },
    (_, hour) => hourlyTotals.find((total) => total.hour === hour) ?? { hour, ...ZERO_COUNTS },
  );
}

/**
 * Returns the earliest span of at most two hours that has the most entries of `kind`. Returns null
 * below `MIN_BUSIEST_HOURS_ENTRY_COUNT` entries.
 */
export function findBusiestHours(
  hourlyTotals: HourlyTotal[],
  kind: EntryKind,
): BusiestHours | null {
  const countsByHour = fillHourlyTotals(hourlyTotals).map((total) => getKindCount(total, kind));
  const totalCount = countsByHour.reduce((sum, count) => sum + count, 0);
  if (totalCount < MIN_BUSIEST_HOURS_ENTRY_COUNT) return null;

  const spans = countsByHour.flatMap((count, startHour): BusiestHours[] => {
    if (count === 0) return [];
    const nextCount = countsByHour[startHour + 1] ?? 0;
    const endHour = startHour + (nextCount > 0 ? 2 : 1);
    return [{ startHour, endHour, entryCount: count + nextCount, totalCount }];
  });
  return spans.reduce((busiest, span) => (span.entryCount > busiest.entryCount ? span : busiest));
}
