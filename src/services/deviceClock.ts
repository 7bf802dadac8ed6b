import { getCalendars, getLocales, Weekday as DeviceWeekday } from 'expo-localization';

import type { Weekday } from '../domain/localDay';
import type { Clock } from './clock';

/** The device numbers the weekdays from Sunday, and ISO 8601 from Monday. */
function toIsoWeekday(weekday: DeviceWeekday): Weekday {
  return weekday === DeviceWeekday.SUNDAY ? 7 : ((weekday - 1) as Weekday);
}

// Hermes keeps the launch time zone in Date, so the zone comes from expo-localization.
export const deviceClock: Clock = {
  getTimestamp: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  getLocales: () => getLocales().map((locale) => locale.languageTag),
  getFirstWeekday: () => toIsoWeekday(getCalendars()[0].firstWeekday ?? DeviceWeekday.MONDAY),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
