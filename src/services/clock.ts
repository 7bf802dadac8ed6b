import type { Timestamp } from '../domain/localDateTime';

/** Every method reads the device at call time; none of these values is constant. */
export interface Clock {
  getTimestamp(): Timestamp;
  /** An IANA zone name, such as Europe/Berlin. */
  getTimeZone(): string;
  /** A BCP 47 language tag, such as en-GB. */
  getLocale(): string;
  uses24HourClock(): boolean;
}
