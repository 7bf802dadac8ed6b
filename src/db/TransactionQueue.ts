import { type Database, type DatabaseTask, runTransaction } from './database';
import { vacuumDatabase } from './maintenance';
import { initializeDatabase } from './schema';

/**
 * Owns the connection and runs its tasks one at a time, in call order. expo-sqlite does not order
 * asynchronous calls, so without the queue an undo could overtake its own insert.
 */
export class TransactionQueue {
  private database: Database | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();
  private hasFailedWrite = false;

  constructor(private readonly openDatabase: () => Promise<Database>) {}

  /**
   * Opens and migrates the database and runs `firstRead`, as one step, because a corrupt file fails
   * only when it is read. Closes the connection on failure, so a retry gets a new one.
   */
  open<Result>(firstRead: DatabaseTask<Result>): Promise<Result> {
    return this.enqueue(async () => {
      try {
        this.database ??= await this.openDatabase();
        await initializeDatabase(this.database);
        return await firstRead(this.database);
      } catch (error) {
        await this.closeConnection();
        throw error;
      }
    });
  }

  read<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return this.enqueue(async () => task(await this.getConnection()));
  }

  /** Runs `task` in a transaction. Resolves after the commit. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return this.enqueue(async () => {
      try {
        return await runTransaction(await this.getConnection(), task);
      } catch (error) {
        this.hasFailedWrite = true;
        throw error;
      }
    });
  }

  /** Rebuilds the file from its live rows. SQLite cannot do this inside a transaction. */
  vacuum(): Promise<void> {
    return this.enqueue(async () => vacuumDatabase(await this.getConnection()));
  }

  close(): Promise<void> {
    return this.enqueue(() => this.closeConnection());
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Returns the connection with no open transaction. */
  private async getConnection(): Promise<Database> {
    if (this.database === null) throw new Error('The database connection is not open');
    if (this.hasFailedWrite) {
      // The write's own ROLLBACK may have failed too. If it did not, SAVEPOINT opens a transaction
      // for this ROLLBACK to end.
      await this.database.execAsync('SAVEPOINT recovery; ROLLBACK');
      this.hasFailedWrite = false;
    }
    return this.database;
  }

  private async closeConnection(): Promise<void> {
    const { database } = this;
    this.database = null;
    await database?.closeAsync();
  }
}
