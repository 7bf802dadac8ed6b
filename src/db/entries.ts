import type { Entry } from '../domain/entry';
import type { LocalDay } from '../domain/localDay';
import type { Database } from './database';

export async function insertEntry(database: Database, entry: Entry): Promise<void> {
  await database.runAsync(
    `INSERT INTO Entry (id, personId, kind, note, occurredAt, localDay, localTime)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.id,
      entry.personId,
      entry.kind,
      entry.note,
      entry.occurredAt,
      entry.localDay,
      entry.localTime,
    ],
  );
}

/** Throws if `entryId` does not exist, so that a note is never discarded silently. */
export async function updateEntryNote(
  database: Database,
  entryId: string,
  note: string | null,
): Promise<void> {
  const updatedRows = await database.getAllAsync(
    'UPDATE Entry SET note = ? WHERE id = ? RETURNING id',
    [note, entryId],
  );
  if (updatedRows.length === 0) throw new Error(`No Entry row has id ${entryId}`);
}

export async function deleteEntry(database: Database, entryId: string): Promise<void> {
  await database.runAsync('DELETE FROM Entry WHERE id = ?', [entryId]);
}

/** Returns the entries of `localDay`, newest first. */
export function getDayEntries(
  database: Database,
  personId: string,
  localDay: LocalDay,
): Promise<Entry[]> {
  // Without INDEXED BY, the planner may scan all of the person's entries to avoid the sort.
  return database.getAllAsync(
    `SELECT id, personId, kind, note, occurredAt, localDay, localTime
     FROM Entry INDEXED BY EntryByDay WHERE personId = ? AND localDay = ?
     ORDER BY occurredAt DESC`,
    [personId, localDay],
  );
}

/** Returns the notes of the person's `limit` latest entries that have one, newest first. */
export async function getLatestNotes(
  database: Database,
  personId: string,
  limit: number,
): Promise<string[]> {
  const rows = await database.getAllAsync<{ note: string }>(
    `SELECT note FROM Entry WHERE personId = ? AND note IS NOT NULL
     ORDER BY occurredAt DESC LIMIT ?`,
    [personId, limit],
  );
  return rows.map((row) => row.note);
}
