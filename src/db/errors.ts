/** expo-sqlite exposes no result code, so errors are classified by SQLite's message for each code. */

/** SQLITE_FULL or SQLITE_BUSY. The file is intact, and a later attempt can succeed. */
export function isTransientError(error: unknown): boolean {
  return /database or disk is full|database is locked/.test(String(error));
}

/** SQLITE_CORRUPT or SQLITE_NOTADB. */
export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|file is not a database/.test(String(error));
}
