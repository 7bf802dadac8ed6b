import { interceptDatabase } from '../../dev/fakes/interceptDatabase';
import type { DatabaseStorage } from '../../dev/fakes/nodeDatabase';
import type { Database } from '../../src/db/database';

interface Fault {
  code: string;
  /** Whether SQLite rolls back the whole transaction itself, as it may for both codes. */
  hasAutomaticRollback: boolean;
}

export const FAULTS: Fault[] = [
  { code: 'SQLITE_FULL', hasAutomaticRollback: false },
  { code: 'SQLITE_FULL', hasAutomaticRollback: true },
  { code: 'SQLITE_IOERR', hasAutomaticRollback: false },
  { code: 'SQLITE_IOERR', hasAutomaticRollback: true },
];

/** The app's scripts have no semicolon inside a string or a trigger. */
function splitStatements(script: string) {
  return script.split(';').filter((statement) => statement.trim() !== '');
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

  private async interceptSql(sql: string, connection: Database) {
    const statementIndex = this.statements.length;
    this.statements.push(sql.trim());
    if (this.scheduledFault?.statementIndex !== statementIndex) return;

    const { code, hasAutomaticRollback } = this.scheduledFault;
    // ROLLBACK fails if the statement is outside a transaction.
    if (hasAutomaticRollback) await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw new Error(`${code} in statement ${statementIndex}: ${sql}`);
  }
}
