import { type EntryCounts, getKindCount, ZERO_COUNTS } from '../dailyTotal';
import type { EntryKind } from '../entry';
import { countEntries } from './periodTotals';

const MIN_TOTAL_COUNT = 8;
const MIN_SPAN_COUNT = 2;
const HOURS_IN_DAY = 24;
/** The hours after midnight follow the evening, so that a late evening is not split. */
const FIRST_LISTED_HOUR = 4;
const DEFAULT_HOUR_RANGE = { firstHour: 7, lastHour: 20 };

export interface HourlyTotal extends EntryCounts {
  /** The hour of `localTime`, from 0 to 23. */
  hour: number;
}

export interface BusiestHours {
  startHour: number;
  /** Exclusive, from 0 to 23. It is less than `startHour` if the span reaches midnight. */
  endHour: number;
  entryCount: number;
  /** The number of entries whose time is known. */
  totalCount: number;
}

/** Returns one total for each hour of the day, with zero counts for the hours without entries. */
export function fillHourlyTotals(hourlyTotals: HourlyTotal[]): HourlyTotal[] {
  return Array.from(
    { length: HOURS_IN_DAY },
    (_, hour) => hourlyTotals.find((total) => total.hour === hour) ?? { hour, ...ZERO_COUNTS },
  );
}

/** Returns the totals of the consecutive hours that cover `DEFAULT_HOUR_RANGE` and every entry. */
export function trimHourlyTotals(hourlyTotals: HourlyTotal[]): HourlyTotal[] {
  const filledTotals = fillHourlyTotals(hourlyTotals);
  const orderedTotals = [
    ...filledTotals.slice(FIRST_LISTED_HOUR),
    ...filledTotals.slice(0, FIRST_LISTED_HOUR),
  ];
  const { firstHour, lastHour } = DEFAULT_HOUR_RANGE;
  const requiredFlags = orderedTotals.map(
    (total) => countEntries(total) > 0 || total.hour === firstHour || total.hour === lastHour,
  );
  return orderedTotals.slice(requiredFlags.indexOf(true), requiredFlags.lastIndexOf(true) + 1);
}

/**
 * Returns the earliest span of at most two hours that has the most entries of `kind`. A span may
 * cross midnight. Returns null below `MIN_TOTAL_COUNT` entries, or `MIN_SPAN_COUNT` in the span.
 */
export function findBusiestHours(
  hourlyTotals: HourlyTotal[],
  kind: EntryKind,
): BusiestHours | null {
  const countsByHour = fillHourlyTotals(hourlyTotals).map((total) => getKindCount(total, kind));
  const totalCount = countsByHour.reduce((sum, count) => sum + count, 0);
  if (totalCount < MIN_TOTAL_COUNT) return null;

  const spans = countsByHour.flatMap((count, startHour): BusiestHours[] => {
    if (count === 0) return [];
    const nextCount = countsByHour[(startHour + 1) % HOURS_IN_DAY] ?? 0;
    const endHour = (startHour + (nextCount > 0 ? 2 : 1)) % HOURS_IN_DAY;
    return [{ startHour, endHour, entryCount: count + nextCount, totalCount }];
  });
  const busiestSpan = spans.reduce((busiest, span) =>
    span.entryCount > busiest.entryCount ? span : busiest,
  );
  return busiestSpan.entryCount >= MIN_SPAN_COUNT ? busiestSpan : null;
}
