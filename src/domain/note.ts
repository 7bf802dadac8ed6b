import { type TextRule, toComparisonKey } from './text';

export const NOTE_RULE: TextRule = { maxLength: 120 };

/** Keeps the first of each set of `notes` with an equal key. */
export function deduplicateNotes(notes: string[]): string[] {
  const notesByKey = new Map<string, string>();
  for (const note of notes) {
    const key = toComparisonKey(note);
    if (!notesByKey.has(key)) notesByKey.set(key, note);
  }
  return [...notesByKey.values()];
}
