import { createContext, use } from 'react';

import type { LocalTime } from '../domain/localDateTime';
import { addLocalDays, type LocalDay, type Weekday, WEEKDAYS } from '../domain/localDay';
import { isolateRightToLeftText } from './bidi';

/** The examples are for en-GB. */
export interface DateFormats {
  /** The seven weekdays in display order, from the phone's first weekday. */
  weekdays: Weekday[];
  /** "Tuesday 10 March" */
  formatFullDate(localDay: LocalDay): string;
  /** "Tue 10 Mar" */
  formatMediumDate(localDay: LocalDay): string;
  /** "10 Mar" */
  formatShortDate(localDay: LocalDay): string;
  /** "10 Mar" in any year. The other formats add the year if it is not the current one. */
  formatDayAndMonth(localDay: LocalDay): string;
  /** "4 Mar – 10 Mar 2026" */
  formatDateRange(firstDay: LocalDay, lastDay: LocalDay): string;
  formatWeekday(weekday: Weekday, width: 'narrow' | 'short' | 'long'): string;
  /** "16:30" or "4:30 pm" */
  formatTime(localTime: LocalTime): string;
  /** "16:00" or "4 pm" */
  formatHour(hour: number): string;
}

interface DateFormatOptions {
  today: LocalDay;
  locale: string;
  uses24HourClock: boolean;
  /** Defaults to Monday. */
  firstWeekday?: Weekday;
}

const ANY_SUNDAY: LocalDay = '2023-01-01';

function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00A0');
}

/** Stored dates and times are already local, so they are parsed and formatted as UTC. */
export function createDateFormats({
  today,
  locale,
  uses24HourClock,
  firstWeekday = 1,
}: DateFormatOptions): DateFormats {
  const hourOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const formatsByOptions = new Map<string, Intl.DateTimeFormat>();

  function formatUtc(timestamp: number, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format =
      formatsByOptions.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    formatsByOptions.set(key, format);
    return isolateRightToLeftText(format.format(timestamp));
  }

  /** Keeps "4 pm" on one line. */
  function formatClockTime(timestamp: number, options: Intl.DateTimeFormatOptions): string {
    return preventLineBreaks(formatUtc(timestamp, { ...hourOptions, ...options }));
  }

  /** Returns the year in the locale's calendar, which need not start on 1 January. */
  function formatYear(localDay: LocalDay): string {
    return formatUtc(Date.parse(localDay), { year: 'numeric' });
  }

  /** Includes the year unless it equals that of `referenceDay`. */
  function formatDate(
    localDay: LocalDay,
    referenceDay: LocalDay | null,
    options?: Intl.DateTimeFormatOptions,
  ): string {
    const isSameYear = referenceDay !== null && formatYear(localDay) === formatYear(referenceDay);
    return formatUtc(Date.parse(localDay), {
      day: 'numeric',
      month: 'short',
      ...(!isSameYear && { year: 'numeric' }),
      ...options,
    });
  }

  function formatDateRange(firstDay: LocalDay, lastDay: LocalDay): string {
    if (firstDay === lastDay) return formatDate(lastDay, null);
    const dates = [formatDate(firstDay, lastDay), formatDate(lastDay, null)];
    // A range with two years is long enough to wrap, and should do so between its dates.
    const isSameYear = formatYear(firstDay) === formatYear(lastDay);
    return (isSameYear ? dates : dates.map(preventLineBreaks)).join(' – ');
  }

  const firstIndex = WEEKDAYS.indexOf(firstWeekday);

  return {
    weekdays: [...WEEKDAYS.slice(firstIndex), ...WEEKDAYS.slice(0, firstIndex)],
    formatFullDate: (localDay) => formatDate(localDay, today, { weekday: 'long', month: 'long' }),
    formatMediumDate: (localDay) => formatDate(localDay, today, { weekday: 'short' }),
    formatShortDate: (localDay) => formatDate(localDay, today),
    formatDayAndMonth: (localDay) => formatDate(localDay, localDay),
    formatDateRange,
    formatWeekday: (weekday, width) =>
      formatUtc(Date.parse(addLocalDays(ANY_SUNDAY, weekday)), { weekday: width }),
    formatTime: (localTime) =>
      formatClockTime(Date.parse(`${ANY_SUNDAY}T${localTime}:00Z`), { minute: '2-digit' }),
    formatHour: (hour) =>
      formatClockTime(Date.UTC(2000, 0, 1, hour), uses24HourClock ? { minute: '2-digit' } : {}),
  };
}

export const DateFormatsContext = createContext<DateFormats | null>(null);

export function useDateFormats(): DateFormats {
  const dateFormats = use(DateFormatsContext);
  if (!dateFormats) throw new Error('useDateFormats requires a DateFormatsContext provider');
  return dateFormats;
}
