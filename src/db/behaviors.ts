import type { Behavior, BehaviorFields, NewBehavior } from '../domain/behavior';
import type { LocalDay } from '../domain/localDay';
import type { Database } from './database';
import { extractJsonColumns, JSON_VALUES } from './jsonSql';

const COLUMNS: (keyof NewBehavior)[] = [
  'id',
  'personId',
  'kind',
  'name',
  'emoji',
  'addedDay',
  'removedDay',
];

/** Returns the current and removed behaviours of `personIds`, each person's in `sortOrder`. */
export function getBehaviors(database: Database, personIds: string[]): Promise<Behavior[]> {
  return database.getAllAsync(
    `SELECT ${COLUMNS.join()}, sortOrder FROM Behavior
     WHERE personId IN ${JSON_VALUES} ORDER BY personId, sortOrder`,
    [JSON.stringify(personIds)],
  );
}

/**
 * Puts each of `behaviors` at the end of its person's list. One whose `id` exists is restored, and
 * keeps its `addedDay` and its entries.
 */
export async function upsertBehaviors(database: Database, behaviors: NewBehavior[]): Promise<void> {
  // "WHERE true" keeps the parser from reading ON CONFLICT as a join constraint.
  await database.runAsync(
    `INSERT INTO Behavior (${COLUMNS.join()}, sortOrder)
     SELECT ${extractJsonColumns(COLUMNS)}, key + (
       SELECT coalesce(max(sortOrder) + 1, 0) FROM Behavior WHERE personId = value ->> 'personId'
     ) FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET (name, emoji, sortOrder, removedDay) =
       (excluded.name, excluded.emoji, excluded.sortOrder, excluded.removedDay)`,
    [JSON.stringify(behaviors)],
  );
}

export async function updateBehaviorFields(
  database: Database,
  behaviorId: string,
  { name, emoji }: BehaviorFields,
): Promise<void> {
  await database.runAsync('UPDATE Behavior SET name = ?, emoji = ? WHERE id = ?', [
    name,
    emoji,
    behaviorId,
  ]);
}

export async function markBehaviorRemoved(
  database: Database,
  behaviorId: string,
  today: LocalDay,
): Promise<void> {
  await database.runAsync('UPDATE Behavior SET removedDay = ? WHERE id = ?', [today, behaviorId]);
}

/** Deletes the removed behaviours of `personIds` that no entry refers to. */
export async function deleteUnreferencedBehaviors(
  database: Database,
  personIds: string[],
): Promise<void> {
  await database.runAsync(
    `DELETE FROM Behavior WHERE personId IN ${JSON_VALUES} AND removedDay IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM Entry WHERE behaviorId = Behavior.id)`,
    [JSON.stringify(personIds)],
  );
}
