import type { NoteCount } from '../domain/statistics/notes';
import type { Database } from './database';

/** Counts each note among the person's `scanLimit` latest entries with a note and no behaviour. */
export function getLatestNoteCounts(
  database: Database,
  personId: string,
  scanLimit: number,
): Promise<NoteCount[]> {
  return database.getAllAsync(
    `SELECT kind, note, count(*) AS entryCount FROM (
       SELECT kind, note, occurredAt FROM Entry
       WHERE personId = ? AND note IS NOT NULL AND behaviorId IS NULL
       ORDER BY localDay DESC, occurredAt DESC LIMIT ?
     ) GROUP BY kind, note ORDER BY max(occurredAt) DESC`,
    [personId, scanLimit],
  );
}
