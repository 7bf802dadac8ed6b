import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type LocalDay = string;

/** ISO 8601 weekday numbers: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** No offset transition moves noon to another date. */
function toLocalNoon(localDay: LocalDay): Date {
  return new Date(`${localDay}T12:00:00`);
}

/** Returns the date `dayCount` calendar days after `localDay`. `dayCount` may be negative. */
export function addLocalDays(localDay: LocalDay, dayCount: number): LocalDay {
  return formatISO(addDays(toLocalNoon(localDay), dayCount), { representation: 'date' });
}

export function getWeekday(localDay: LocalDay): Weekday {
  return getISODay(toLocalNoon(localDay)) as Weekday;
}
