import type { Timestamp } from '../../src/domain/localDateTime';
import type { Weekday } from '../../src/domain/localDay';
import type { Clock } from '../../src/services/clock';

/** A clock with a settable time. It advances only as far as `readElapsedMs` does. */
export class FakeClock implements Clock {
  timeZone = 'UTC';
  locale = 'en-GB';
  /** The preferred languages after `locale`. */
  secondaryLocales: string[] = [];
  firstWeekday: Weekday = 1;
  is24Hour = true;
  private offsetMs = 0;

  /** `time` is an ISO 8601 date and time with an offset. */
  constructor(
    time: string,
    private readonly readElapsedMs: () => number = () => 0,
  ) {
    this.setTime(time);
  }

  setTime(time: string): void {
    this.offsetMs = Date.parse(time) - this.readElapsedMs();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  getTimestamp(): Timestamp {
    return this.offsetMs + this.readElapsedMs();
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  getLocales(): string[] {
    return [this.locale, ...this.secondaryLocales];
  }

  getFirstWeekday(): Weekday {
    return this.firstWeekday;
  }

  uses24HourClock(): boolean {
    return this.is24Hour;
  }
}
