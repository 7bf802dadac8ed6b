import type { Database } from '../../src/db/database';

/** Returns every row of every table. */
export async function readTables(database: Database) {
  const readRows = (table: string) =>
    database.getAllAsync(`SELECT * FROM ${table} ORDER BY id`, []);
  return {
    Person: await readRows('Person'),
    Entry: await readRows('Entry'),
    Goal: await readRows('Goal'),
    Settings: await readRows('Settings'),
  };
}
