import { type Database, getRequiredRow } from '../database';
import { DamageError } from '../errors';

/** SQLite's default for `max_page_count`. */
const DEFAULT_MAX_PAGE_COUNT = 2 ** 32 - 2;

/** Returns the page count that the file's header states. */
export async function getPageCount(database: Database): Promise<number> {
  return (await getRequiredRow<{ page_count: number }>(database, 'PRAGMA page_count')).page_count;
}

/**
 * Throws if the page count in the header is too low. No query can read the pages after it, and
 * replacing the file would destroy them.
 */
export async function checkPageCount(source: Database): Promise<void> {
  // SQLite raises max_page_count to the file's size whenever it takes a new read lock. A WAL
  // database ignores this locking_mode.
  await source.execAsync('PRAGMA locking_mode = NORMAL; PRAGMA max_page_count = 1');
  const { max_page_count: filePageCount } = await getRequiredRow<{ max_page_count: number }>(
    source,
    'PRAGMA max_page_count',
  );
  await source.execAsync(`PRAGMA max_page_count = ${DEFAULT_MAX_PAGE_COUNT}`);
  const pageCount = await getPageCount(source);
  if (pageCount < filePageCount) {
    throw new DamageError(`The header counts ${pageCount} of ${filePageCount} pages`);
  }
}
