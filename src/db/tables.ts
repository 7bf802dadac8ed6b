/** Reads the tables from the stored schema, so that a new table needs no entry in any list. */
import type { Database } from './database';

export interface Table {
  name: string;
  /** The CREATE TABLE statement. */
  sql: string;
  columns: Column[];
}

interface Column {
  name: string;
  type: string;
  isPrimaryKey: boolean;
  reference: Reference | null;
}

/** A foreign key of one column. */
export interface Reference {
  table: string;
  column: string;
  onDelete: string;
}

interface ColumnRow {
  tableName: string;
  sql: string;
  name: string;
  type: string;
  pk: number;
  table: string | null;
  column: string;
  onDelete: string;
}

/** Returns the app's tables in creation order. */
export async function getTables(database: Database): Promise<Table[]> {
  // One flipped bit turns a name into a BLOB, which SQLite still accepts.
  const rows = await database.getAllAsync<ColumnRow>(
    `SELECT CAST(object.name AS TEXT) AS tableName, sql, info.name, info.type, pk,
       "table", "to" AS "column", on_delete AS onDelete
     FROM sqlite_master AS object
     JOIN pragma_table_info(object.name) AS info
     LEFT JOIN pragma_foreign_key_list(object.name) ON "from" = info.name
     WHERE object.type = 'table' AND object.name NOT GLOB 'sqlite_*'
     ORDER BY object.rowid, cid`,
    [],
  );
  const tables = new Map<string, Table>();
  for (const { tableName, sql, name, type, pk, table, column, onDelete } of rows) {
    const reference = table === null ? null : { table, column, onDelete };
    const columns = tables.get(tableName)?.columns ?? [];
    columns.push({ name, type, isPrimaryKey: pk > 0, reference });
    tables.set(tableName, { name: tableName, sql, columns });
  }
  return [...tables.values()];
}
