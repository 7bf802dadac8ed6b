import type { Database } from '../../src/db/database';

/** Runs before each database call. It can record `sql`, delay the call, or throw to fail it. */
export type SqlInterceptor = (sql: string) => Promise<void> | void;

export function interceptDatabase(database: Database, interceptSql: SqlInterceptor): Database {
  return {
    async execAsync(sql) {
      await interceptSql(sql);
      return database.execAsync(sql);
    },
    async runAsync(sql, parameters) {
      await interceptSql(sql);
      return database.runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      await interceptSql(sql);
      return database.getAllAsync(sql, parameters);
    },
    interruptSync: () => database.interruptSync(),
    closeAsync: () => database.closeAsync(),
  };
}
