/**
 * Detects the writes that remove user text. `secure_delete` overwrites the row, but its earlier
 * versions stay in the WAL until that is truncated, and page rebalancing can leave a copy in unused
 * space until a vacuum.
 */
import { type Database, type DatabaseTask, observeSql } from './database';
import { getTables, type Table } from './tables';

const ROW_CHANGING_SQL = /\b(UPDATE|DELETE|REPLACE)\b/i;

/** Returns the TEXT columns that are not keys and that no CHECK limits to a list or a pattern. */
function listUserTextColumns({ sql, columns }: Table): string[] {
  return columns
    .filter(({ type, isPrimaryKey, reference }) => type === 'TEXT' && !isPrimaryKey && !reference)
    .map((column) => column.name)
    .filter((name) => !new RegExp(`CHECK \\(${name} (IN|GLOB) `).test(sql));
}

function createTriggerSql(table: Table): string {
  const columns = listUserTextColumns(table);
  if (columns.length === 0) return '';

  const hadText = columns.map((column) => `old.${column} IS NOT NULL`);
  const lostText = columns.map(
    (column) => `(old.${column} IS NOT NULL AND old.${column} IS NOT new.${column})`,
  );
  const action = 'BEGIN UPDATE TextRemoval SET hasOccurred = 1 WHERE hasOccurred = 0; END';
  return `
    CREATE TEMP TRIGGER IF NOT EXISTS ${table.name}TextDeleted
    AFTER DELETE ON main.${table.name} WHEN ${hadText.join(' OR ')} ${action};
    CREATE TEMP TRIGGER IF NOT EXISTS ${table.name}TextUpdated
    AFTER UPDATE OF ${columns.join()} ON main.${table.name} WHEN ${lostText.join(' OR ')} ${action};`;
}

/** Creates the triggers that `trackTextRemoval` needs. They last as long as the connection. */
export async function createTextRemovalTriggers(database: Database): Promise<void> {
  const tables = await getTables(database);
  // With recursive_triggers off, a row that REPLACE deletes would fire no trigger.
  await database.execAsync(`
    PRAGMA recursive_triggers = ON;
    CREATE TEMP TABLE IF NOT EXISTS TextRemoval AS SELECT 0 AS hasOccurred;
    ${tables.map(createTriggerSql).join('')}`);
}

/**
 * Runs `task` inside the caller's transaction, and records in it that a vacuum is due if `task`
 * removed user text. A `task` that only inserts and reads costs no further statement.
 */
export async function trackTextRemoval<Result>(
  database: Database,
  task: DatabaseTask<Result>,
): Promise<{ result: Result; hasRemovedText: boolean }> {
  let hasChangedRows = false;
  const result = await task(
    observeSql(database, (sql) => {
      hasChangedRows ||= ROW_CHANGING_SQL.test(sql);
    }),
  );
  if (!hasChangedRows) return { result, hasRemovedText: false };

  const removals = await database.getAllAsync(
    'UPDATE TextRemoval SET hasOccurred = 0 WHERE hasOccurred = 1 RETURNING 1',
    [],
  );
  const hasRemovedText = removals.length > 0;
  if (hasRemovedText) await database.execAsync('UPDATE Maintenance SET isVacuumDue = 1');
  return { result, hasRemovedText };
}
