import type { Entry, EntryKind } from '../domain/entry';
import type { LocalDay } from '../domain/localDay';
import { type Database, getRequiredRow } from './database';

type NoteRow = Pick<Entry, 'note'>;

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

/** Returns the replaced note. Throws if `entryId` does not exist, so `note` is never lost silently. */
export async function updateEntryNote(
  database: Database,
  entryId: string,
  note: string | null,
): Promise<string | null> {
  const row = await getRequiredRow<NoteRow>(database, 'SELECT note FROM Entry WHERE id = ?', [
    entryId,
  ]);
  await database.runAsync('UPDATE Entry SET note = ? WHERE id = ?', [note, entryId]);
  return row.note;
}

/** Returns the notes of the deleted entries that had one. */
export async function deleteEntries(database: Database, entryIds: string[]): Promise<string[]> {
  const rows = await database.getAllAsync<NoteRow>(
    'DELETE FROM Entry WHERE id IN (SELECT value FROM json_each(?)) RETURNING note',
    [JSON.stringify(entryIds)],
  );
  return rows.flatMap((row) => row.note ?? []);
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
  kind?: EntryKind,
): Promise<string[]> {
  const rows = await database.getAllAsync<{ note: string }>(
    `SELECT note FROM Entry WHERE personId = ? AND note IS NOT NULL AND kind = coalesce(?, kind)
     ORDER BY occurredAt DESC LIMIT ?`,
    [personId, kind ?? null, limit],
  );
  return rows.map((row) => row.note);
}
