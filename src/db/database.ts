export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Makes the running statement reject, if there is one. */
  interruptSync(): void;
  closeAsync(): Promise<void>;
}

export type DatabaseTask<Result> = (database: Database) => Promise<Result>;

/** The app's database file. */
export interface DatabaseStorage {
  /** Opens a new connection, and creates the file if it is missing. */
  openDatabase(): Promise<Database>;
  /** Deletes the file and its journals. No connection may be open. */
  deleteDatabase(): Promise<void>;
  /**
   * Runs `build` on an empty in-memory database, then copies that over the file in one transaction.
   * No connection to the file may be open when `build` resolves.
   */
  replaceDatabase<Result>(build: DatabaseTask<Result>): Promise<Result>;
}

/** Returns a view of `database` that passes each script to `onSql` before running it. */
export function observeSql(database: Database, onSql: (sql: string) => void): Database {
  return {
    async execAsync(sql) {
      onSql(sql);
      return database.execAsync(sql);
    },
    async runAsync(sql, parameters) {
      onSql(sql);
      return database.runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      onSql(sql);
      return database.getAllAsync(sql, parameters);
    },
    interruptSync: () => database.interruptSync(),
    closeAsync: () => database.closeAsync(),
  };
}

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
