import type { RecoveryReport } from '../../domain/recoveryReport';
import { type Database, type DatabaseStorage, getRequiredRow, runTransaction } from '../database';
import { DamageError } from '../errors';
import { countAllRecords } from '../recordCounts';
import { applyMigrations, CONNECTION_PRAGMAS } from '../schema';
import { getTables, type Table } from '../tables';
import { copyTable, copyTableByPage } from './copyTable';
import { createMatchingSchema, overrideTableDefinitions } from './damagedSchema';
import { checkPageCount } from './pageCount';
import { insertMissingPeople, resolveOrphans } from './repairReferences';
import { tryOperation } from './tryOperation';

async function countRows(database: Database, table: Table): Promise<number> {
  const sql = `SELECT count(*) AS rowCount FROM ${table.name}`;
  return (await getRequiredRow<{ rowCount: number }>(database, sql)).rowCount;
}

/** Copies the readable rows of each table of `target`. Returns whether that is known to be all. */
async function copyTables(source: Database, target: Database): Promise<boolean> {
  const tables = await getTables(target);
  const incompleteTables: { table: Table; expectedRowCount: number }[] = [];
  await source.execAsync('BEGIN');
  await overrideTableDefinitions(source, tables);
  for (const table of tables) {
    const isIntact = await copyTable(source, target, table);
    // SQLite counts in an index, which reveals the rows that a page omits without an error.
    const expectedRowCount =
      (await tryOperation(countRows(source, table))) ?? (isIntact ? 0 : Infinity);
    if (!isIntact || (await countRows(target, table)) < expectedRowCount) {
      incompleteTables.push({ table, expectedRowCount });
    }
  }
  await source.execAsync('ROLLBACK');

  let isComplete = true;
  for (const { table, expectedRowCount } of incompleteTables) {
    await copyTableByPage(source, target, table);
    if ((await countRows(target, table)) !== expectedRowCount) isComplete = false;
  }
  return isComplete;
}

/** Copies every readable row, and returns the version of the schema that it gave `target`. */
async function copyReadableRows(
  source: Database,
  target: Database,
): Promise<{ schemaVersion: number; isComplete: boolean }> {
  // With writable_schema on, SQLite tolerates a truncated file and unparsable definitions.
  await source.execAsync(`${CONNECTION_PRAGMAS}; PRAGMA writable_schema = ON`);
  const schemaVersion = await createMatchingSchema(source, target);
  if (schemaVersion === 0) throw new DamageError('The file has no readable table');
  await checkPageCount(source);
  const isComplete = await copyTables(source, target);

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
    // The copy includes the free pages, which must hold no row.
    await target.execAsync('PRAGMA secure_delete = ON');
    const source = await storage.openDatabase();
    const { schemaVersion, isComplete } = await copyReadableRows(source, target).finally(() =>
      source.closeAsync(),
    );

    return runTransaction(target, async () => {
      const unnamedPersonCount = await insertMissingPeople(target);
      const orphanCount = await resolveOrphans(target);
      await applyMigrations(target, schemaVersion);
      const hasLostRows = !isComplete || unnamedPersonCount > 0 || orphanCount > 0;
      return { ...(await countAllRecords(target)), hasLostRows, unnamedPersonCount };
    });
  });
}
