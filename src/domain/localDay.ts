import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type LocalDay = string;

/** A calendar date as the number of days since 1970-01-01, for loops over many days. */
export type EpochDay = number;

/** ISO 8601 weekday numbers: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** `Date.parse` reads a date without a time as UTC, in which all days have the same length. */
export function toEpochDay(localDay: LocalDay): EpochDay {
  return Date.parse(localDay) / millisecondsInDay;
}

/** Returns the date `dayCount` calendar days after `localDay`. `dayCount` may be negative. */
export function addLocalDays(localDay: LocalDay, dayCount: number): LocalDay {
  return new Date((toEpochDay(localDay) + dayCount) * millisecondsInDay).toISOString().slice(0, 10);
}

export function getEpochDayWeekday(epochDay: EpochDay): Weekday {
  return (new Date(epochDay * millisecondsInDay).getUTCDay() || 7) as Weekday;
}

export function getWeekday(localDay: LocalDay): Weekday {
  return getEpochDayWeekday(toEpochDay(localDay));
}
