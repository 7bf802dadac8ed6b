import { type Database, runTransaction } from './database';
import { DamageError } from './errors';
import { checkIntegrityIfSmall } from './maintenance';
import { MIGRATIONS } from './migrations/migrations';
import { getTables } from './tables';

export const SCHEMA_VERSION = Math.max(...MIGRATIONS.map((migration) => migration.schemaVersion));

/**
 * Must precede the first read. With an exclusive lock, a WAL database needs no shared-memory file,
 * which a full disk could not hold.
 */
export const CONNECTION_PRAGMAS =
  'PRAGMA locking_mode = EXCLUSIVE; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY';

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported version ${SCHEMA_VERSION}`);
  }
}

/** An empty `sqlite_master` is version 0. */
async function getSchemaVersion(database: Database): Promise<number> {
  const schemaObjects = await database.getAllAsync('SELECT name FROM sqlite_master LIMIT 1', []);
  if (schemaObjects.length === 0) return 0;

  const [settings] = await database.getAllAsync<{ schemaVersion: number }>(
    'SELECT schemaVersion FROM Settings',
    [],
  );
  if (!settings) throw new DamageError('The Settings table has no row');
  return settings.schemaVersion;
}

/** Upgrades the schema from `fromVersion`. Needs foreign keys off and the caller's transaction. */
export async function applyMigrations(database: Database, fromVersion: number): Promise<void> {
  for (const { schemaVersion, sql } of MIGRATIONS) {
    if (schemaVersion > fromVersion) await database.execAsync(sql);
  }
  await database.runAsync('UPDATE Settings SET schemaVersion = ?', [SCHEMA_VERSION]);

  const violations = await database.getAllAsync('PRAGMA foreign_key_check', []);
  if (violations.length > 0) {
    throw new DamageError(`foreign_key_check returned ${violations.length} rows after migrating`);
  }
}

/**
 * Configures a new connection and upgrades its schema in one transaction. A file that is damaged,
 * too new or fails to migrate keeps its bytes.
 */
export async function initializeDatabase(database: Database): Promise<void> {
  await database.execAsync(CONNECTION_PRAGMAS);

  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > SCHEMA_VERSION) throw new UnsupportedSchemaError(schemaVersion);
  if (schemaVersion < SCHEMA_VERSION) {
    await checkIntegrityIfSmall(database);
    await runTransaction(database, () => applyMigrations(database, schemaVersion));
  }

  // Last: the journal mode is stored in the file, and with foreign keys on, a migration that
  // rebuilds Person would delete its children.
  await database.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
}

/**
 * Drops every table and creates the empty schema in one transaction. It leaves foreign keys off,
 * because DROP TABLE would otherwise delete row by row, so close the connection afterwards.
 */
export async function recreateSchema(database: Database): Promise<void> {
  await database.execAsync('PRAGMA foreign_keys = OFF');
  await runTransaction(database, async () => {
    for (const { name } of await getTables(database)) {
      await database.execAsync(`DROP TABLE ${name}`);
    }
    await applyMigrations(database, 0);
    // The dropped rows stay in the file until a checkpoint, which a kill can prevent.
    await database.execAsync('UPDATE Maintenance SET isVacuumDue = 1');
  });
}
