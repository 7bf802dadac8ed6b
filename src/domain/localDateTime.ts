import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import type { LocalDay } from './localDay';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A 24-hour wall-clock time as HH:MM. */
export type LocalTime = string;

export interface LocalDateTime {
  localDay: LocalDay;
  localTime: LocalTime;
}

/** "03/10/2026, 16:05". A 12-hour time has a suffix and does not match. */
const NUMERIC_FORMAT_PATTERN = /^(\d\d)\D(\d\d)\D(\d{4})\D+(\d\d)\D(\d\d)$/;

// Constructing an Intl.DateTimeFormat is slow, and every tap needs one.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

function parseAsUtc({ localDay, localTime }: LocalDateTime): Timestamp {
  return Date.parse(`${localDay}T${localTime}:00Z`);
}

/** Throws if the formatter rejects `timeZone` or returns anything but the requested format. */
function formatInTimeZone(timestamp: Timestamp, timeZone: string): LocalDateTime {
  const formatted = getNumericFormat(timeZone).format(timestamp);
  const [, month, day, year, hour, minute] = NUMERIC_FORMAT_PATTERN.exec(formatted) ?? [];
  const dateTime = { localDay: `${year}-${month}-${day}`, localTime: `${hour}:${minute}` };

  // The round trip rejects a date that does not exist, and the offset a date of another calendar.
  const wallClock = parseAsUtc(dateTime);
  const isValid =
    Math.abs(wallClock - timestamp) < millisecondsInDay &&
    new Date(wallClock).toISOString().startsWith(`${dateTime.localDay}T${dateTime.localTime}`);
  if (!isValid) throw new RangeError(`"${formatted}" is not a Gregorian date and 24-hour time`);
  return dateTime;
}

/** Returns the Gregorian date and wall-clock time of `timestamp` in `timeZone`, in ASCII digits. */
export function toLocalDateTime(timestamp: Timestamp, timeZone: string): LocalDateTime {
  try {
    return formatInTimeZone(timestamp, timeZone);
  } catch {
    // Hermes on iOS rejects some valid zone names (facebook/hermes#1607), and the phone's calendar
    // and clock settings can override the format. Date uses the zone that was in effect at launch.
    return {
      localDay: lightFormat(timestamp, 'yyyy-MM-dd'),
      localTime: lightFormat(timestamp, 'HH:mm'),
    };
  }
}

function getUtcOffsetMs(timestamp: Timestamp, timeZone: string): number {
  return parseAsUtc(toLocalDateTime(timestamp, timeZone)) - timestamp;
}

/**
 * Returns the instant at which clocks in `timeZone` show `dateTime`. A time that an offset
 * transition repeats maps to its first occurrence; a skipped time maps to the transition, or to
 * the minute before it if the transition starts the next day.
 */
export function toTimestamp(dateTime: LocalDateTime, timeZone: string): Timestamp {
  const wallClock = parseAsUtc(dateTime);
  const withOldOffset = wallClock - getUtcOffsetMs(wallClock - millisecondsInDay, timeZone);
  const withNewOffset = wallClock - getUtcOffsetMs(wallClock + millisecondsInDay, timeZone);

  const exactMatch = [withOldOffset, withNewOffset].find(
    (candidate) => parseAsUtc(toLocalDateTime(candidate, timeZone)) === wallClock,
  );
  if (exactMatch !== undefined) return exactMatch;

  let transition = withNewOffset;
  while (parseAsUtc(toLocalDateTime(transition, timeZone)) < wallClock) {
    transition += millisecondsInMinute;
  }
  const isOnSameDay = toLocalDateTime(transition, timeZone).localDay === dateTime.localDay;
  return isOnSameDay ? transition : transition - millisecondsInMinute;
}
