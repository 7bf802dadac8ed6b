import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from './clock';

// Hermes keeps the launch time zone in Date, so the zone comes from expo-localization.
export const deviceClock: Clock = {
  getTimestamp: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  getLocale: () => getLocales()[0].languageTag,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
