/** A damaged file's `schemaVersion` and table definitions can be wrong, so neither is trusted. */
import type { Database } from '../database';
import { MIGRATIONS } from '../migrations/migrations';
import { getTables, type Table } from '../tables';
import { tryOperation } from './tryOperation';

const RELOAD_SCHEMA_SQL = 'PRAGMA writable_schema = RESET; PRAGMA writable_schema = ON';

/** Returns one query for each column, which fails in a database without that column. */
async function listColumnProbes(database: Database): Promise<string[]> {
  return (await getTables(database)).flatMap((table) =>
    table.columns.map((column) => `SELECT ${column.name} FROM ${table.name} LIMIT 0`),
  );
}

async function canRunAny(database: Database, probes: string[]): Promise<boolean> {
  for (const probe of probes) {
    if (await tryOperation(database.getAllAsync(probe, []))) return true;
  }
  return false;
}

/**
 * Migrates the empty `target` up to the last version that adds a column which `source` has. Returns
 * that version, or 0 if there is none.
 */
export async function createMatchingSchema(source: Database, target: Database): Promise<number> {
  let matchedVersion = 0;
  let earlierProbes = new Set<string>();
  await target.execAsync('BEGIN');
  for (const { schemaVersion, sql } of MIGRATIONS) {
    await target.execAsync(sql);
    const probes = await listColumnProbes(target);
    const addedProbes = probes.filter((probe) => !earlierProbes.has(probe));
    earlierProbes = new Set(probes);
    if (await canRunAny(source, addedProbes)) {
      matchedVersion = schemaVersion;
      await target.execAsync('COMMIT; BEGIN');
    }
  }
  await target.execAsync('ROLLBACK');
  return matchedVersion;
}

/**
 * Replaces the definitions in `source` with those of `tables`, so that one damaged character does
 * not hide a whole table. The caller rolls this back.
 */
export async function overrideTableDefinitions(source: Database, tables: Table[]): Promise<void> {
  for (const { name, sql } of tables) {
    // Any one of the three identifying values may be the damaged one.
    await tryOperation(
      source.runAsync(
        `UPDATE sqlite_master SET (type, name, tbl_name, sql) = ('table', ?1, ?1, ?2)
         WHERE (type IS 'table') + (name IS ?1) + (tbl_name IS ?1) >= 2`,
        [name, sql],
      ),
    );
  }
  await source.execAsync(RELOAD_SCHEMA_SQL);
}

/**
 * Makes `source` read `table` from `pageNumber`. The first row of the schema wins over a later one
 * with the same name, and loads before any damaged one. The caller rolls this back.
 */
export async function overrideRootPage(
  source: Database,
  { name, sql }: Table,
  pageNumber: number,
): Promise<void> {
  await source.runAsync(
    `REPLACE INTO sqlite_master (rowid, type, name, tbl_name, rootpage, sql)
     VALUES (1, 'table', ?1, ?1, ?2, ?3)`,
    [name, pageNumber, sql],
  );
  await source.execAsync(RELOAD_SCHEMA_SQL);
}
