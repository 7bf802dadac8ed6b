import type { Database, DatabaseStorage, DatabaseTask } from './database';
import { createTextRemovalTriggers } from './erasure';
import { initializeDatabase } from './schema';

/** The app's one connection, which opens on demand. Only `TransactionQueue` may call it. */
export class Connection {
  private database: Database | null = null;
  private hasFailedTask = false;

  constructor(private readonly storage: DatabaseStorage) {}

  /** Runs `task` on a configured connection that has no open transaction. */
  async runTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const database = (this.database ??= await this.openDatabase());
    if (this.hasFailedTask) {
      // The task's own ROLLBACK may have failed too. If it did not, SAVEPOINT opens a transaction
      // for this ROLLBACK to end.
      await database.execAsync('SAVEPOINT reset; ROLLBACK');
      this.hasFailedTask = false;
    }
    try {
      return await task(database);
    } catch (error) {
      this.hasFailedTask = true;
      throw error;
    }
  }

  async close(): Promise<void> {
    await this.database?.closeAsync();
    this.database = null;
  }

  private async openDatabase(): Promise<Database> {
    const database = await this.storage.openDatabase();
    try {
      await initializeDatabase(database);
      await createTextRemovalTriggers(database);
      return database;
    } catch (error) {
      // expo-sqlite never closes an abandoned connection, and its lock would block the next one.
      await database.closeAsync();
      throw error;
    }
  }
}
