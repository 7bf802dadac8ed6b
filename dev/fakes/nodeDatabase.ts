import { rmSync } from 'node:fs';
import { backup, DatabaseSync } from 'node:sqlite';

import type { Database, DatabaseStorage, SqlValue } from '../../src/db/database';
import { createSharedMemoryStorage } from './sharedMemoryStorage';

/** As in expo-sqlite, foreign keys and defensive mode start off, so a missing PRAGMA fails a test. */
function openConnection(path: string): DatabaseSync {
  return new DatabaseSync(path, { enableForeignKeyConstraints: false, defensive: false });
}

/** Like expo-sqlite, prepares a statement on every call and returns rows as plain objects. */
function adaptConnection(connection: DatabaseSync): Database {
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.prepare(sql).run(...parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      Array.from(connection.prepare(sql).all(...parameters), (row) => ({ ...row }) as Row),
    // node:sqlite is synchronous, so no statement is running when this is called.
    interruptSync: () => undefined,
    closeAsync: async () => connection.close(),
  };
}

export function createFileStorage(path: string): DatabaseStorage {
  return {
    openDatabase: async () => adaptConnection(openConnection(path)),
    async deleteDatabase() {
      rmSync(path);
      for (const suffix of ['-journal', '-wal', '-shm']) rmSync(path + suffix, { force: true });
    },
    async replaceDatabase(build) {
      const replacement = openConnection(':memory:');
      try {
        const result = await build(adaptConnection(replacement));
        await backup(replacement, path);
        return result;
      } finally {
        replacement.close();
      }
    },
  };
}

export function createInMemoryStorage(): DatabaseStorage {
  return createSharedMemoryStorage(async () => adaptConnection(openConnection(':memory:')));
}
