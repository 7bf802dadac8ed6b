import type { LocalDateTime, Timestamp } from './localDateTime';

export const ENTRY_KINDS = ['star', 'setback'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const UNDO_TIMEOUT_MS = 5000;

export interface Entry extends LocalDateTime {
  id: string;
  personId: string;
  kind: EntryKind;
  note: string | null;
  occurredAt: Timestamp;
}
