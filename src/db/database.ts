export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type DatabaseTask<Result> = (database: Database) => Promise<Result>;

/** Returns the first row of `sql`. Throws if there is none. */
export async function getRequiredRow<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await database.getAllAsync<Row>(sql, parameters);
  if (row === undefined) throw new Error(`Expected a row from query: ${sql}`);
  return row;
}

/** Commits the writes of `task`, or rolls all of them back and rethrows. */
export async function runTransaction<Result>(
  database: Database,
  task: DatabaseTask<Result>,
): Promise<Result> {
  try {
    await database.execAsync('BEGIN IMMEDIATE');
    const result = await task(database);
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK fails.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
