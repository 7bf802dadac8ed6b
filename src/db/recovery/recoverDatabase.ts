import type { RecoveryReport } from '../../domain/recoveryReport';
import { type Database, type DatabaseStorage, runTransaction } from '../database';
import { DamageError } from '../errors';
import { countAllRecords } from '../recordCounts';
import { applyMigrations, CONNECTION_PRAGMAS } from '../schema';
import { getTables } from '../tables';
import { copyTable } from './copyTable';
import { createMatchingSchema, overrideTableDefinitions } from './damagedSchema';
import { insertMissingPeople, resolveOrphans } from './repairReferences';

/** Copies every readable row, and returns the version of the schema that it gave `target`. */
async function copyReadableRows(
  source: Database,
  target: Database,
): Promise<{ schemaVersion: number; isComplete: boolean }> {
  // With writable_schema on, SQLite tolerates a truncated file and unparsable definitions.
  await source.execAsync(`${CONNECTION_PRAGMAS}; PRAGMA writable_schema = ON`);
  const schemaVersion = await createMatchingSchema(source, target);
  if (schemaVersion === 0) throw new DamageError('The file has no readable table');
  const tables = await getTables(target);

  await source.execAsync('BEGIN');
  await overrideTableDefinitions(source, tables);
  let isComplete = true;
  for (const table of tables) {
    if (!(await copyTable(source, target, table))) isComplete = false;
  }
  await source.execAsync('ROLLBACK');

  // A commit corrects the page count in the header of a truncated file, which the backup API would
  // refuse to overwrite. It changes no other file.
  await source.execAsync('BEGIN IMMEDIATE; COMMIT');
  return { schemaVersion, isComplete };
}

/**
 * Builds a current database in memory from the readable rows of the file, and copies it over the
 * file in one transaction. A failure or a kill before that commit leaves the damaged data in place.
 */
export function recoverDatabase(storage: DatabaseStorage): Promise<RecoveryReport> {
  return storage.replaceDatabase(async (target) => {
    const source = await storage.openDatabase();
    const { schemaVersion, isComplete } = await copyReadableRows(source, target).finally(() =>
      source.closeAsync(),
    );

    return runTransaction(target, async () => {
      const unnamedPersonCount = await insertMissingPeople(target);
      await resolveOrphans(target);
      await applyMigrations(target, schemaVersion);
      const hasLostRows = !isComplete || unnamedPersonCount > 0;
      return { ...(await countAllRecords(target)), hasLostRows, unnamedPersonCount };
    });
  });
}
