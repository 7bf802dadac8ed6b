import type { FailureReason } from '../domain/failureReason';

/** Damage that the app's own checks find. */
export class DamageError extends Error {}

// expo-sqlite exposes no result code, so errors are classified by their messages.

/** SQLITE_FULL, SQLITE_IOERR and SQLITE_CANTOPEN, and expo-sqlite's text for a failed open. */
const STORAGE_MESSAGE =
  /database or disk is full|disk I\/O error|unable to open database file|could not open database/i;

/** SQLITE_CORRUPT, SQLITE_NOTADB, and an invalid schema format number in the header. */
const CORRUPTION_MESSAGE =
  /disk image is malformed|malformed database schema|is not a database|unsupported file format/;

/** The app's SQL is fixed, so these mean that the stored schema or `schemaVersion` is damaged. */
const SCHEMA_MISMATCH_MESSAGE =
  /no such (table|column|index)|has no column named|duplicate column name|table \w+ already exists/;

export function classifyError(error: unknown): FailureReason {
  const message = String(error);
  if (STORAGE_MESSAGE.test(message)) return 'storage';
  const isDamage =
    error instanceof DamageError ||
    CORRUPTION_MESSAGE.test(message) ||
    SCHEMA_MISMATCH_MESSAGE.test(message);
  return isDamage ? 'damage' : 'unknown';
}
