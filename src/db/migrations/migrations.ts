import { VERSION_4_SQL } from './version4';
import { VERSION_5_SQL } from './version5';

interface Migration {
  /** The `schemaVersion` that `sql` produces from the version before it in the list. */
  schemaVersion: number;
  sql: string;
}

/** Released scripts are immutable: change the schema by appending one. */
export const MIGRATIONS: readonly Migration[] = [
  { schemaVersion: 4, sql: VERSION_4_SQL },
  { schemaVersion: 5, sql: VERSION_5_SQL },
];
