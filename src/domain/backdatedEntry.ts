import { millisecondsInMinute } from 'date-fns/constants';

import type { NewEntry } from './entry';
import type { StoredGoal } from './goal';
import {
  type LocalDateTime,
  type LocalTime,
  type Timestamp,
  toLocalDateTime,
  toTimestamp,
} from './localDateTime';
import { NOTE_RULE } from './note';
import { normalizeOptionalText, validateText } from './text';
import { type FieldErrors, hasFieldErrors, type ValidationResult } from './validation';

/** The `localTime` of an entry whose time is not known. */
const NOON: LocalTime = '12:00';

export interface ClockContext {
  now: Timestamp;
  timeZone: string;
}

export type BackdatedEntry = Omit<NewEntry, 'id' | 'occurredAt'>;

/** The unvalidated form values. */
export interface BackdatedEntryInput extends Omit<BackdatedEntry, 'note'> {
  note: string;
}

/** Returns a star at the current time if `localDay` is today, and with no known time otherwise. */
export function createBackdatedEntryInput(
  { personId, localDay }: Pick<NewEntry, 'localDay' | 'personId'>,
  { now, timeZone }: ClockContext,
): BackdatedEntryInput {
  const current = toLocalDateTime(now, timeZone);
  const isTimeKnown = localDay === current.localDay;
  const localTime = isTimeKnown ? current.localTime : NOON;
  return { personId, localDay, localTime, isTimeKnown, kind: 'star', behaviorId: null, note: '' };
}

/** Returns the instant of `dateTime`, or null if it is in the future. */
export function getBackdatedTimestamp(
  dateTime: LocalDateTime,
  { now, timeZone }: ClockContext,
): Timestamp | null {
  const { localDay, localTime } = toLocalDateTime(now, timeZone);
  // The current minute means now, so that it is after a goal that started seconds ago.
  if (dateTime.localDay === localDay && dateTime.localTime === localTime) return now;
  const timestamp = toTimestamp(dateTime, timeZone);
  return timestamp > now ? null : timestamp;
}

/**
 * Returns the instant at which `goal` began. A `startedAt` in the future came from a wrong clock,
 * so the goal's earliest star replaces it, or `now` if no star is earlier.
 */
export function getGoalStartTimestamp(
  goal: StoredGoal,
  firstStar: LocalDateTime | null,
  { now, timeZone }: ClockContext,
): Timestamp {
  if (goal.startedAt <= now) return goal.startedAt;
  return firstStar ? Math.min(toTimestamp(firstStar, timeZone), now) : now;
}

/** Whether a backdated `entry` counts for the active goal. `goalStart` is null without one. */
export function joinsGoal(
  entry: Pick<NewEntry, 'kind' | 'occurredAt'>,
  goalStart: Timestamp | null,
): boolean {
  return entry.kind === 'star' && goalStart !== null && entry.occurredAt >= goalStart;
}

export function validateBackdatedEntryInput(
  input: BackdatedEntryInput,
  clock: ClockContext,
): ValidationResult<BackdatedEntryInput, BackdatedEntry> {
  const entry = { ...input, localTime: input.isTimeKnown ? input.localTime : NOON };
  const errors: FieldErrors<BackdatedEntryInput> = {
    localTime: getBackdatedTimestamp(entry, clock) === null ? 'outOfRange' : undefined,
    note: validateText(input.note, NOTE_RULE),
  };
  if (hasFieldErrors(errors)) return { errors, fields: null };
  return { errors, fields: { ...entry, note: normalizeOptionalText(input.note, NOTE_RULE) } };
}

/** Adds `minuteCount`, which may be negative, to `localTime`. The result wraps at midnight. */
export function addLocalMinutes(localTime: LocalTime, minuteCount: number): LocalTime {
  const timestamp = Date.parse(`2000-01-01T${localTime}:00Z`) + minuteCount * millisecondsInMinute;
  return new Date(timestamp).toISOString().slice(11, 16);
}
