import type { Database } from '../../src/db/database';

type Rows = Record<string, unknown>[];

/** Returns every row of every table by table name, ordered by the first two columns. */
export async function readTables(database: Database) {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
    [],
  );
  const rowsByTable: Record<string, Rows> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database.getAllAsync(`SELECT * FROM ${name} ORDER BY 1, 2`, []);
  }
  return rowsByTable;
}
