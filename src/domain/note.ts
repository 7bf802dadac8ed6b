import type { TextRule } from './text';

export const NOTE_RULE: TextRule = { maxLength: 120 };

/** Returns a key that is equal for notes that differ only in case or spacing. */
export function toNoteKey(note: string): string {
  return note.normalize('NFC').toLowerCase().replace(/\s/g, '');
}

/** Keeps the first of each set of `notes` with an equal key. */
export function deduplicateNotes(notes: string[]): string[] {
  const notesByKey = new Map<string, string>();
  for (const note of notes) {
    const key = toNoteKey(note);
    if (!notesByKey.has(key)) notesByKey.set(key, note);
  }
  return [...notesByKey.values()];
}
