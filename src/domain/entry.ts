import type { LocalDateTime, Timestamp } from './localDateTime';
import type { Person } from './person';

export const ENTRY_KINDS = ['star', 'setback'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const UNDO_TIMEOUT_MS = 5000;

/** An entry before it is stored. */
export interface NewEntry extends LocalDateTime {
  id: string;
  personId: string;
  kind: EntryKind;
  behaviorId: string | null;
  note: string | null;
  occurredAt: Timestamp;
  /** False for a backdated entry without a time, whose `localTime` is noon. */
  isTimeKnown: boolean;
}

export interface Entry extends NewEntry {
  /** The goal that a star counts for. It is decided once, when the star is stored. */
  goalId: string | null;
}

/** The fields of a stored entry that the caregiver can correct. */
export type EntryEdit = Pick<Entry, 'behaviorId' | 'note'>;

/**
 * The "Stars only" rule. If it returns true, nothing outside History, its reports and the edit
 * screens may name, count or sound the person's entries of `kind`.
 */
export function isKindHidden(person: Pick<Person, 'hideSetbacks'>, kind: EntryKind): boolean {
  return kind === 'setback' && person.hideSetbacks;
}
