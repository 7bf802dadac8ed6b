/** Operations on the whole file. None can run inside a transaction. */
import type { LocalDay } from '../domain/localDay';
import { type Database, getRequiredRow } from './database';
import { DamageError } from './errors';

const MEBIBYTE = 2 ** 20;
/** The check delays start-up, so a larger file is checked only in the background. */
const MAX_STARTUP_CHECK_BYTE_COUNT = 4 * MEBIBYTE;
/** expo-sqlite is compiled with SQLITE_TEMP_STORE=2, so VACUUM builds its copy in memory. */
const MAX_VACUUM_BYTE_COUNT = 100 * MEBIBYTE;

async function getUsedByteCount(database: Database): Promise<number> {
  const { byteCount } = await getRequiredRow<{ byteCount: number }>(
    database,
    `SELECT (page_count - freelist_count) * page_size AS byteCount
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return byteCount;
}

/**
 * Throws if the file is damaged. Other queries notice damage only in the pages that they read, and
 * can return wrong rows from a damaged index without an error.
 */
export async function checkIntegrity(database: Database): Promise<void> {
  const { integrity_check: result } = await getRequiredRow<{ integrity_check: string }>(
    database,
    'PRAGMA integrity_check(1)',
  );
  if (result !== 'ok') throw new DamageError(`integrity_check returned: ${result}`);
}

export async function checkIntegrityIfSmall(database: Database): Promise<void> {
  if ((await getUsedByteCount(database)) <= MAX_STARTUP_CHECK_BYTE_COUNT) {
    await checkIntegrity(database);
  }
}

/** Copies the WAL into the file and empties it, which removes the earlier versions of each page. */
export function truncateWal(database: Database): Promise<void> {
  return database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Rebuilds the file from its live rows. The vacuum stays due unless every step succeeds. */
export async function vacuumDatabase(database: Database): Promise<void> {
  // First, in case the truncation after the write failed, and to give the vacuum its space.
  await truncateWal(database);
  if ((await getUsedByteCount(database)) > MAX_VACUUM_BYTE_COUNT) return;

  await database.execAsync('VACUUM');
  await truncateWal(database);
  await database.execAsync('UPDATE Maintenance SET isVacuumDue = 0');
}

/** Checks the file if no check has passed on `today`, then vacuums it if that is due. */
export async function runDueMaintenance(database: Database, today: LocalDay): Promise<void> {
  const { isVacuumDue, lastCheckedDay } = await getRequiredRow<{
    isVacuumDue: number;
    lastCheckedDay: LocalDay | null;
  }>(database, 'SELECT isVacuumDue, lastCheckedDay FROM Maintenance');

  if (lastCheckedDay !== today) {
    await checkIntegrity(database);
    await database.runAsync('UPDATE Maintenance SET lastCheckedDay = ?', [today]);
  }
  if (isVacuumDue === 1) await vacuumDatabase(database);
}
