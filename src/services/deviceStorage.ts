import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { DatabaseStorage } from '../db/database';

const DATABASE_NAME = 'starnook.db';

/** Without `useNewConnection`, a retry would receive the cached connection that failed. */
function openConnection(databaseName: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(databaseName, { useNewConnection: true });
}

async function copyOverFile(sourceDatabase: SQLiteDatabase): Promise<void> {
  const destDatabase = await openConnection(DATABASE_NAME);
  try {
    // A WAL database then needs no shared-memory file.
    await destDatabase.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await destDatabase.closeAsync();
  }
}

export const deviceStorage: DatabaseStorage = {
  openDatabase: () => openConnection(DATABASE_NAME),
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
  async replaceDatabase(build) {
    const replacement = await openConnection(':memory:');
    try {
      const result = await build(replacement);
      await copyOverFile(replacement);
      return result;
    } finally {
      await replacement.closeAsync();
    }
  },
};
