import type { LocalDay } from '../domain/localDay';
import type { RecoveryReport } from '../domain/recoveryReport';
import { Connection } from './Connection';
import { type DatabaseStorage, type DatabaseTask, observeSql, runTransaction } from './database';
import { trackTextRemoval } from './erasure';
import { classifyError } from './errors';
import {
  checkIntegrity,
  checkIntegrityIfSmall,
  runDueMaintenance,
  truncateWal,
  vacuumDatabase,
} from './maintenance';
import { recoverDatabase } from './recovery/recoverDatabase';
import { recreateSchema } from './schema';

interface QueueListeners {
  /** Called before any task rejects because the file is damaged. */
  onDamage: () => void;
  /** Receives the failures that no caller can act on. */
  onBackgroundError: (operation: string, error: unknown) => void;
}

/**
 * Runs all database tasks one at a time, in call order. expo-sqlite does not order asynchronous
 * calls, so without the queue an undo could overtake its own insert.
 */
export class TransactionQueue {
  private readonly connection: Connection;
  private lastTask: Promise<unknown> = Promise.resolve();
  private isDamaged = false;

  constructor(
    private readonly storage: DatabaseStorage,
    private readonly listeners: QueueListeners,
  ) {
    this.connection = new Connection(storage);
  }

  /**
   * Opens, migrates and checks the file on a new connection, and runs `firstRead`. Closes the
   * connection on failure. A file that was found damaged is checked whatever its size.
   */
  open<Result>(firstRead: DatabaseTask<Result>): Promise<Result> {
    return this.enqueue(async () => {
      await this.connection.close();
      try {
        await this.connection.runTask(this.isDamaged ? checkIntegrity : checkIntegrityIfSmall);
        const result = await this.connection.runTask(firstRead);
        this.isDamaged = false;
        return result;
      } catch (error) {
        await this.connection.close();
        throw error;
      }
    });
  }

  read<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return this.enqueue(() => this.connection.runTask(task));
  }

  /**
   * Runs `task` in a transaction and resolves after the commit. If `task` removed user text, the
   * WAL is truncated after the tasks that are already waiting, so that it delays no tap.
   */
  write<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const { result, hasRemovedText } = await this.connection.runTask((database) =>
        runTransaction(database, () => trackTextRemoval(database, task)),
      );
      if (hasRemovedText) void this.runInBackground('truncateWal', truncateWal);
      return result;
    });
  }

  /** Runs the check and the vacuum that are due. `signal` interrupts them, and they stay due. */
  maintain(today: LocalDay, signal: AbortSignal): Promise<void> {
    return this.runInBackground('maintenance', async (database) => {
      if (this.isDamaged) return;
      const interruptStatement = (): void => database.interruptSync();
      const throwIfAborted = (): void => {
        if (signal.aborted) throw new Error('The maintenance signal was aborted');
      };
      signal.addEventListener('abort', interruptStatement);
      try {
        await runDueMaintenance(observeSql(database, throwIfAborted), today);
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        signal.removeEventListener('abort', interruptStatement);
      }
    });
  }

  /** Replaces the file with one built from its readable rows. Call `open` afterwards. */
  recover(): Promise<RecoveryReport> {
    return this.enqueue(async () => {
      await this.connection.close();
      const report = await recoverDatabase(this.storage);
      this.isDamaged = false;
      return report;
    });
  }

  /** Deletes all data and leaves no copy of it on disk. Call `open` afterwards. */
  wipe(): Promise<void> {
    return this.enqueue(async () => {
      const isEmptied = !this.isDamaged && (await this.tryEmptyingFile());
      await this.connection.close();
      // Deleting the file needs no free space and reads no page.
      if (!isEmptied) await this.storage.deleteDatabase();
      this.isDamaged = false;
    });
  }

  private async tryEmptyingFile(): Promise<boolean> {
    try {
      await this.connection.runTask(recreateSchema);
      await this.connection.runTask(vacuumDatabase);
      return true;
    } catch (error) {
      this.listeners.onBackgroundError('emptyFile', error);
      return false;
    }
  }

  private runInBackground(operation: string, task: DatabaseTask<void>): Promise<void> {
    return this.read(task).catch((error) => this.listeners.onBackgroundError(operation, error));
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    this.lastTask = result.catch((error) => {
      if (classifyError(error) !== 'damage') return;
      this.isDamaged = true;
      this.listeners.onDamage();
    });
    return result;
  }
}
