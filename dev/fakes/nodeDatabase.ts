import { rmSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import type { Database, SqlValue } from '../../src/db/database';
import type { Services } from '../../src/services/services';

export type DatabaseStorage = Pick<Services, 'openDatabase' | 'deleteDatabase'>;

/** Foreign keys start off, as in expo-sqlite, so that a missing PRAGMA fails a test. */
function openConnection(path: string): DatabaseSync {
  return new DatabaseSync(path, { enableForeignKeyConstraints: false });
}

/** Like expo-sqlite, prepares a statement on every call and returns rows as plain objects. */
function adaptConnection(connection: DatabaseSync): Database {
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.prepare(sql).run(...parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      Array.from(connection.prepare(sql).all(...parameters), (row) => ({ ...row }) as Row),
    closeAsync: async () => connection.close(),
  };
}

export function createFileStorage(path: string): DatabaseStorage {
  return {
    openDatabase: async () => adaptConnection(openConnection(path)),
    deleteDatabase: async () => rmSync(path),
  };
}

/** Keeps its data between connections, and resets the connection's PRAGMAs on each open. */
export function createInMemoryStorage(): DatabaseStorage {
  let connection = openConnection(':memory:');
  return {
    async openDatabase() {
      connection.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
      return { ...adaptConnection(connection), closeAsync: async () => undefined };
    },
    async deleteDatabase() {
      connection = openConnection(':memory:');
    },
  };
}
