/** Operations that read the whole file. Each has a size limit, because its cost grows with the file. */
import { type Database, getRequiredRow } from './database';

const MEBIBYTE = 2 ** 20;
/** The check delays every start-up. */
const MAX_INTEGRITY_CHECK_BYTE_COUNT = 4 * MEBIBYTE;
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
 * SQLite pads a truncated last page with zeros.
 */
export async function checkIntegrity(database: Database): Promise<void> {
  if ((await getUsedByteCount(database)) > MAX_INTEGRITY_CHECK_BYTE_COUNT) return;

  const { integrity_check: result } = await getRequiredRow<{ integrity_check: string }>(
    database,
    'PRAGMA integrity_check(1)',
  );
  if (result !== 'ok') throw new Error(`integrity_check returned: ${result}`);
}

/**
 * Rebuilds the file from its live rows. `secure_delete` overwrites a deleted row, but not the copies
 * of it that page rebalancing left in unused space.
 */
export async function vacuumDatabase(database: Database): Promise<void> {
  if ((await getUsedByteCount(database)) > MAX_VACUUM_BYTE_COUNT) return;

  await database.execAsync('VACUUM');
}
