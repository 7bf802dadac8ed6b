import type { Timestamp } from '../domain/localDateTime';
import type { Weekday } from '../domain/localDay';

/** Every method reads the device at call time; none of these values is constant. */
export interface Clock {
  getTimestamp(): Timestamp;
  /** An IANA zone name, such as Europe/Berlin. */
  getTimeZone(): string;
  /** BCP 47 language tags, such as en-GB, in the user's order of preference. */
  getLocales(): string[];
  getFirstWeekday(): Weekday;
  uses24HourClock(): boolean;
}
