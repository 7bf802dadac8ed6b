import { DatabaseSync, type StatementSync } from 'node:sqlite';

import { createSharedMemoryStorage } from '../../dev/fakes/sharedMemoryStorage';
import type { Database, SqlValue } from '../../src/db/database';

async function openCachingDatabase(): Promise<Database> {
  const connection = new DatabaseSync(':memory:');
  const statementsBySql = new Map<string, StatementSync>();

  function getStatement(sql: string) {
    if (!statementsBySql.has(sql)) statementsBySql.set(sql, connection.prepare(sql));
    return statementsBySql.get(sql);
  }

  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => getStatement(sql).run(...parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      Array.from(getStatement(sql).all(...parameters), (row) => ({ ...row }) as Row),
    interruptSync: () => undefined,
    closeAsync: async () => connection.close(),
  };
}

/** In-memory storage that prepares each statement once, which shortens a long run. */
export function createCachingStorage() {
  return createSharedMemoryStorage(openCachingDatabase);
}
