import type { Entry, EntryEdit, EntryKind, NewEntry } from '../domain/entry';
import type { LocalDateTime } from '../domain/localDateTime';
import type { LocalDay } from '../domain/localDay';
import { type Database, getRequiredRow } from './database';
import { extractJsonColumns, JSON_VALUES } from './jsonSql';

type EntryRow = Omit<Entry, 'isTimeKnown'> & { isTimeKnown: number };

const COLUMNS: (keyof NewEntry)[] = [
  'id',
  'personId',
  'kind',
  'behaviorId',
  'note',
  'occurredAt',
  'localDay',
  'localTime',
  'isTimeKnown',
];
const EDITABLE_COLUMNS: (keyof EntryEdit)[] = ['note', 'behaviorId'];

/** Inserts `entries`. If `joinsActiveGoal` is true, each star joins its person's active goal. */
export async function insertEntries(
  database: Database,
  entries: NewEntry[],
  joinsActiveGoal: boolean,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO Entry (${COLUMNS.join()}, goalId)
     SELECT ${extractJsonColumns(COLUMNS)}, (
       SELECT Goal.id FROM Goal
       WHERE personId = value ->> 'personId' AND status = 'active'
         AND value ->> 'kind' = 'star' AND ?
     ) FROM json_each(?)`,
    [Number(joinsActiveGoal), JSON.stringify(entries)],
  );
}

/**
 * Sets the columns that `changes` defines, and leaves the others. Throws if `entryId` does not
 * exist, so that a note is never lost silently.
 */
export async function updateEntry(
  database: Database,
  entryId: string,
  changes: Partial<EntryEdit>,
): Promise<void> {
  const columns = EDITABLE_COLUMNS.filter((column) => changes[column] !== undefined);
  if (columns.length === 0) return;
  await getRequiredRow(
    database,
    `UPDATE Entry SET ${columns.map((column) => `${column} = ?`).join()} WHERE id = ? RETURNING id`,
    [...columns.map((column) => changes[column] ?? null), entryId],
  );
}

export async function deleteEntries(database: Database, entryIds: string[]): Promise<void> {
  await database.runAsync(`DELETE FROM Entry WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(entryIds),
  ]);
}

/** Returns the entries of `localDay`, newest first. Without `limit`, returns all of them. */
export async function getDayEntries(
  database: Database,
  personId: string,
  localDay: LocalDay,
  limit = -1,
): Promise<Entry[]> {
  const rows = await database.getAllAsync<EntryRow>(
    `SELECT ${COLUMNS.join()}, goalId FROM Entry
     WHERE personId = ? AND localDay = ? ORDER BY occurredAt DESC, rowid DESC LIMIT ?`,
    [personId, localDay, limit],
  );
  return rows.map((row) => ({ ...row, isTimeKnown: row.isTimeKnown === 1 }));
}

/**
 * Returns the local date and time of the earliest star of `goalId`, or null if it has none. It does
 * not use `occurredAt`, which can be later than the clock's reading in rows from schema 4.
 */
export async function getFirstStarDateTime(
  database: Database,
  goalId: string,
): Promise<LocalDateTime | null> {
  const [dateTime = null] = await database.getAllAsync<LocalDateTime>(
    'SELECT localDay, localTime FROM Entry WHERE goalId = ? ORDER BY localDay, localTime LIMIT 1',
    [goalId],
  );
  return dateTime;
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
     ORDER BY localDay DESC, occurredAt DESC, rowid DESC LIMIT ?`,
    [personId, kind ?? null, limit],
  );
  return rows.map((row) => row.note);
}
