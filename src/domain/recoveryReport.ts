import type { RecordCounts } from './recordCounts';

/** The result of rebuilding a damaged database. */
export interface RecoveryReport extends RecordCounts {
  /** Whether any row of the damaged file is missing from the recovered one. */
  hasLostRows: boolean;
  /** The people whose own row was unreadable, and who were re-created to keep their other rows. */
  unnamedPersonCount: number;
}
