import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlValue } from '../../src/db/database';

/**
 * Opens an in-memory database whose errors match a phone's. In a browser, expo-sqlite replaces the
 * error of a failed statement with "Error finalizing statement", which cannot be classified.
 */
export async function openMemoryDatabase(): Promise<Database> {
  const database = await openDatabaseAsync(':memory:', { useNewConnection: true });

  async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = await database.prepareAsync(sql);
    try {
      return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    } finally {
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: getAllAsync,
    getAllAsync,
    interruptSync: () => undefined,
    closeAsync: () => database.closeAsync(),
  };
}
