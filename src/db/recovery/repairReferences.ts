/** Restores the foreign keys of rows whose parent row could not be read. */
import { type Database, getRequiredRow } from '../database';
import { getTables, type Reference } from '../tables';

interface ForeignKey {
  table: string;
  column: string;
  isPrimaryKey: boolean;
  parent: Reference;
}

async function getForeignKeys(database: Database): Promise<ForeignKey[]> {
  return (await getTables(database)).flatMap((table) =>
    table.columns.flatMap(({ name, isPrimaryKey, reference }) =>
      reference ? [{ table: table.name, column: name, isPrimaryKey, parent: reference }] : [],
    ),
  );
}

/**
 * Inserts a person named "#1", "#2" and so on for each missing one that a row refers to, and returns
 * their count. One page holds dozens of people, and its loss would otherwise cost all their entries.
 */
export async function insertMissingPeople(database: Database): Promise<number> {
  // A table that is keyed by its references has too few constraints to reject another's rows.
  const referencedIds = (await getForeignKeys(database))
    .filter(({ parent, isPrimaryKey }) => parent.table === 'Person' && !isPrimaryKey)
    .map(({ table, column }) => `SELECT ${column} AS id FROM ${table}`);
  const insertedRows = await database.getAllAsync(
    `INSERT INTO Person (id, name, colorKey, createdAt, sortOrder)
     SELECT id, '#' || position, 'slate', 0,
       position + (SELECT coalesce(max(sortOrder), 0) FROM Person)
     FROM (
       SELECT id, row_number() OVER (ORDER BY id) AS position
       FROM (${referencedIds.join(' UNION ')} EXCEPT SELECT id FROM Person)
     )
     RETURNING id`,
    [],
  );
  return insertedRows.length;
}

/** Applies each foreign key's ON DELETE action to the rows without a parent, and counts them. */
export async function resolveOrphans(database: Database): Promise<number> {
  let orphanCount = 0;
  for (const { table, column, parent } of await getForeignKeys(database)) {
    const action =
      parent.onDelete === 'SET NULL'
        ? `UPDATE ${table} SET ${column} = NULL`
        : `DELETE FROM ${table}`;
    await database.execAsync(
      `${action} WHERE ${column} IS NOT NULL
       AND ${column} NOT IN (SELECT ${parent.column} FROM ${parent.table})`,
    );
    const { rowCount } = await getRequiredRow<{ rowCount: number }>(
      database,
      'SELECT changes() AS rowCount',
    );
    orphanCount += rowCount;
  }
  return orphanCount;
}
