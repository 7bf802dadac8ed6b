import type { EntryKind } from './entry';
import type { LocalDay } from './localDay';

export interface EntryCounts {
  starCount: number;
  setbackCount: number;
}

/** The counts of a day that has at least one entry. */
export interface DailyTotal extends EntryCounts {
  localDay: LocalDay;
}

export const ZERO_COUNTS: EntryCounts = { starCount: 0, setbackCount: 0 };

export function calculateNet({ starCount, setbackCount }: EntryCounts): number {
  return starCount - setbackCount;
}

export function getKindCount(counts: EntryCounts, kind: EntryKind): number {
  return kind === 'star' ? counts.starCount : counts.setbackCount;
}
