import { type Database, getRequiredRow, runTransaction } from './database';
import { checkIntegrity } from './maintenance';
import { MIGRATIONS } from './migrations/migrations';

export const SCHEMA_VERSION = Math.max(...MIGRATIONS.map((migration) => migration.schemaVersion));

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported version ${SCHEMA_VERSION}`);
  }
}

/** An empty `sqlite_master` is version 0. Throws if tables exist without a Settings row. */
async function getSchemaVersion(database: Database): Promise<number> {
  const schemaObjects = await database.getAllAsync('SELECT name FROM sqlite_master LIMIT 1', []);
  if (schemaObjects.length === 0) return 0;

  const { schemaVersion } = await getRequiredRow<{ schemaVersion: number }>(
    database,
    'SELECT schemaVersion FROM Settings',
  );
  return schemaVersion;
}

async function applyMigrations(database: Database, fromVersion: number): Promise<void> {
  for (const { schemaVersion, sql } of MIGRATIONS) {
    if (schemaVersion > fromVersion) await database.execAsync(sql);
  }
  await database.runAsync('UPDATE Settings SET schemaVersion = ?', [SCHEMA_VERSION]);

  const violations = await database.getAllAsync('PRAGMA foreign_key_check', []);
  if (violations.length > 0) {
    throw new Error(`foreign_key_check returned ${violations.length} rows after the migration`);
  }
}

/** Configures a new connection, checks the file, and upgrades its schema in one transaction. */
export async function initializeDatabase(database: Database): Promise<void> {
  await database.execAsync('PRAGMA secure_delete = ON');

  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > SCHEMA_VERSION) throw new UnsupportedSchemaError(schemaVersion);
  await checkIntegrity(database);
  if (schemaVersion < SCHEMA_VERSION) {
    await runTransaction(database, () => applyMigrations(database, schemaVersion));
  }

  // Enabled last: with foreign keys on, a migration that rebuilds Person would delete its children.
  await database.execAsync('PRAGMA foreign_keys = ON');
}

/** Drops every table and creates the empty schema with default settings. */
export async function recreateSchema(database: Database): Promise<void> {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
    [],
  );
  for (const { name } of tables) await database.execAsync(`DELETE FROM ${name}`);
  for (const { name } of tables) await database.execAsync(`DROP TABLE ${name}`);
  await applyMigrations(database, 0);
}
