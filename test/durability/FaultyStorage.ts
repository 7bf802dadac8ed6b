import { interceptDatabase } from '../../dev/fakes/interceptDatabase';
import type { Database, DatabaseStorage, DatabaseTask } from '../../src/db/database';

interface Fault {
  message: string;
  /** Whether SQLite rolls back the whole transaction itself, as it may for both errors. */
  hasAutomaticRollback: boolean;
}

export const FAULTS: Fault[] = [
  { message: 'database or disk is full', hasAutomaticRollback: false },
  { message: 'disk I/O error', hasAutomaticRollback: true },
];

/** The app's scripts have no semicolon inside a string, and one statement in each trigger. */
function splitStatements(script: string) {
  return script.split(/;(?! END)/).filter((statement) => statement.trim() !== '');
}

/** Records every statement, including each one of a script, and fails a chosen one. */
export class FaultyStorage implements DatabaseStorage {
  /** The statements since the last call of `startRecording` or `failStatement`. */
  statements: string[] = [];
  private scheduledFault: (Fault & { statementIndex: number }) | null = null;

  constructor(private readonly storage: DatabaseStorage) {}

  startRecording() {
    this.statements = [];
  }

  /** Fails one statement. The next statement has `statementIndex` 0. */
  failStatement(statementIndex: number, fault: Fault) {
    this.startRecording();
    this.scheduledFault = { ...fault, statementIndex };
  }

  async openDatabase() {
    const connection = await this.storage.openDatabase();
    const database = interceptDatabase(connection, (sql) => this.interceptSql(sql, connection));
    return {
      ...database,
      async execAsync(script: string) {
        for (const statement of splitStatements(script)) await database.execAsync(statement);
      },
    };
  }

  deleteDatabase() {
    return this.storage.deleteDatabase();
  }

  replaceDatabase<Result>(build: DatabaseTask<Result>) {
    return this.storage.replaceDatabase(build);
  }

  private async interceptSql(sql: string, connection: Database) {
    const statementIndex = this.statements.length;
    this.statements.push(sql.trim());
    if (this.scheduledFault?.statementIndex !== statementIndex) return;

    const { message, hasAutomaticRollback } = this.scheduledFault;
    // ROLLBACK fails if the statement is outside a transaction.
    if (hasAutomaticRollback) await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw new Error(message);
  }
}
