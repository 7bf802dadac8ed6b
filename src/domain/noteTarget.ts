/** Which entry a note is for, and when a recent note is saved without a confirmation. */
import { type Entry, type EntryKind, isKindHidden } from './entry';
import type { Person } from './person';

/** `latest` is the person's latest entry today, and `new` is an entry logged with the note. */
export type NoteTab = 'latest' | 'new';

/** Returns `latestEntry`, or null if its tab would show the note of a hidden setback. */
export function getNoteTarget(person: Person, latestEntry: Entry | null): Entry | null {
  if (latestEntry === null) return null;
  return latestEntry.note !== null && isKindHidden(person, latestEntry.kind) ? null : latestEntry;
}

export function getInitialNoteTab(target: Entry | null): NoteTab {
  return target?.note === null ? 'latest' : 'new';
}

/** Returns the kind by which the sheet names `target`. With Stars only, it names neither kind. */
export function getDisplayedKind(person: Person, target: Entry): EntryKind | 'unspecified' {
  return isKindHidden(person, 'setback') ? 'unspecified' : target.kind;
}

/** Whether a recent note is saved to `entry` at once. Otherwise it only replaces `fieldText`. */
export function canSaveRecentNote(entry: Entry, fieldText: string): boolean {
  return entry.note === null && fieldText.trim() === '';
}
