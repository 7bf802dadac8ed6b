import type { Entry } from './entry';
import type { LocalDay } from './localDay';

export const RECENT_DAY_COUNT = 7;
const MILLISECONDS_PER_DAY = 86_400_000;

export type LastStar = Pick<Entry, 'localDay' | 'occurredAt'>;

/** One person's stars up to today. Stars dated after today are ignored, as they are in streaks. */
export interface RecentStars {
  personId: string;
  /** One count for each of the last `RECENT_DAY_COUNT` days, oldest first. */
  starCounts: number[];
  /** Null if the person has never had a star. */
  lastStar: LastStar | null;
}

export function countRecentStars({ starCounts }: RecentStars): number {
  return starCounts.reduce((sum, starCount) => sum + starCount, 0);
}

/** A `LocalDay` parses as midnight UTC, so the difference is a whole number of days. */
export function countDaysSince(lastStar: LastStar, today: LocalDay): number {
  return (Date.parse(today) - Date.parse(lastStar.localDay)) / MILLISECONDS_PER_DAY;
}

function compareLastStars(first: LastStar | null, second: LastStar | null): number {
  if (!first || !second) return Number(first !== null) - Number(second !== null);
  if (first.localDay === second.localDay) return first.occurredAt - second.occurredAt;
  return first.localDay < second.localDay ? -1 : 1;
}

/** Returns the people without a star first, then the oldest last star. Ties keep their order. */
export function sortByLastStar(rows: RecentStars[]): RecentStars[] {
  return [...rows].sort((first, second) => compareLastStars(first.lastStar, second.lastStar));
}
