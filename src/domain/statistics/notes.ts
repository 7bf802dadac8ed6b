import type { EntryKind } from '../entry';
import { toComparisonKey } from '../text';

const MIN_TOP_NOTE_COUNT = 2;

export interface NoteCount {
  kind: EntryKind;
  note: string;
  entryCount: number;
}

interface TopNote extends NoteCount {
  /** Whether another note has the same `entryCount`. */
  isTied: boolean;
}

function compareByCountDescending(first: NoteCount, second: NoteCount): number {
  return second.entryCount - first.entryCount;
}

/**
 * Returns the notes of `kind`, most frequent first. Notes that differ only in case or spacing are
 * merged under their most frequent spelling.
 */
export function rankNotes(noteCounts: NoteCount[], kind: EntryKind): NoteCount[] {
  const spellings = noteCounts.filter((noteCount) => noteCount.kind === kind);
  const mergedByKey = new Map<string, NoteCount>();
  for (const spelling of spellings.sort(compareByCountDescending)) {
    const key = toComparisonKey(spelling.note);
    const merged = mergedByKey.get(key) ?? { ...spelling, entryCount: 0 };
    mergedByKey.set(key, { ...merged, entryCount: merged.entryCount + spelling.entryCount });
  }
  return [...mergedByKey.values()].sort(compareByCountDescending);
}

/** Returns the first of `rankedNotes`, or null if no note was used more than once. */
export function findTopNote([first, second]: NoteCount[]): TopNote | null {
  if (!first || first.entryCount < MIN_TOP_NOTE_COUNT) return null;
  return { ...first, isTied: first.entryCount === second?.entryCount };
}
