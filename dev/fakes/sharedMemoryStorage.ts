import type { Database, DatabaseStorage } from '../../src/db/database';
import { interceptDatabase } from './interceptDatabase';

/**
 * Storage on one in-memory database from `openMemoryDatabase`, which all connections share. Opening
 * a connection resets the PRAGMAs that a new one would not have, and closing one discards the
 * schema that it parsed.
 */
export function createSharedMemoryStorage(
  openMemoryDatabase: () => Promise<Database>,
): DatabaseStorage {
  let currentDatabase: Promise<Database> | undefined;
  return {
    async openDatabase() {
      const database = await (currentDatabase ??= openMemoryDatabase());
      await database.execAsync('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
      return {
        ...interceptDatabase(database, () => undefined),
        closeAsync: () => database.execAsync('PRAGMA writable_schema = RESET'),
      };
    },
    async deleteDatabase() {
      currentDatabase = undefined;
    },
    async replaceDatabase(build) {
      const replacement = await openMemoryDatabase();
      const result = await build(replacement);
      currentDatabase = Promise.resolve(replacement);
      return result;
    },
  };
}
