import { millisecondsInMinute } from 'date-fns/constants';

import type { Entry } from './entry';
import { type LocalTime, type Timestamp, toLocalDateTime, toTimestamp } from './localDateTime';
import { NOTE_RULE } from './note';
import { normalizeOptionalText, validateText } from './text';
import { type FieldErrors, hasFieldErrors, type ValidationResult } from './validation';

const DEFAULT_TIME_ON_PAST_DAY: LocalTime = '12:00';

export type BackdatedEntry = Omit<Entry, 'id' | 'occurredAt'>;

/** The unvalidated form values. */
export interface BackdatedEntryInput extends Omit<BackdatedEntry, 'note'> {
  note: string;
}

/** Returns a star at the current time if `localDay` is today, and at noon otherwise. */
export function createBackdatedEntryInput(
  { personId, localDay }: Pick<Entry, 'localDay' | 'personId'>,
  now: Timestamp,
  timeZone: string,
): BackdatedEntryInput {
  const current = toLocalDateTime(now, timeZone);
  const localTime = localDay === current.localDay ? current.localTime : DEFAULT_TIME_ON_PAST_DAY;
  return { personId, localDay, localTime, kind: 'star', note: '' };
}

export function validateBackdatedEntryInput(
  input: BackdatedEntryInput,
  now: Timestamp,
  timeZone: string,
): ValidationResult<BackdatedEntryInput, BackdatedEntry> {
  const errors: FieldErrors<BackdatedEntryInput> = {
    localTime: toTimestamp(input, timeZone) > now ? 'outOfRange' : undefined,
    note: validateText(input.note, NOTE_RULE),
  };
  if (hasFieldErrors(errors)) return { errors, fields: null };
  return { errors, fields: { ...input, note: normalizeOptionalText(input.note, NOTE_RULE) } };
}

/** Adds `minuteCount`, which may be negative, to `localTime`. The result wraps at midnight. */
export function addLocalMinutes(localTime: LocalTime, minuteCount: number): LocalTime {
  const timestamp = Date.parse(`2000-01-01T${localTime}:00Z`) + minuteCount * millisecondsInMinute;
  return new Date(timestamp).toISOString().slice(11, 16);
}
