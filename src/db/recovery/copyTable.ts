import { type Database, getRequiredRow } from '../database';
import type { Table } from '../tables';
import { overrideRootPage } from './damagedSchema';
import { getPageCount } from './pageCount';
import { tryOperation } from './tryOperation';

const MAX_BATCH_ROW_COUNT = 512;
const MAX_ROW_ID = 2 ** 32;
/** The search past damage steps by this fraction of the distance that it has covered. */
const SEARCH_STEP_RATIO = 1 / 64;

/** Copies up to `limit` rows from `firstRowId` on. Returns their count, or null if any is damaged. */
type BatchCopier = (firstRowId: number, limit: number) => Promise<number | null>;

/** The rows pass through JavaScript as one JSON string. Copying a row twice is harmless. */
function createBatchCopier(source: Database, target: Database, table: Table): BatchCopier {
  const columns = table.columns.map((column) => column.name);
  const keyColumns = table.columns.filter((column) => column.isPrimaryKey).map(({ name }) => name);
  const selectSql = `
    SELECT count(*) AS rowCount, json_group_array(json_array(${columns.join()})) AS rowsJson
    FROM (SELECT * FROM ${table.name} NOT INDEXED WHERE rowid >= ? ORDER BY rowid LIMIT ?)`;
  const upsertSql = `
    INSERT INTO ${table.name} (${columns.join()})
    SELECT ${columns.map((_column, index) => `value ->> ${index}`).join()}
    FROM json_each(?) WHERE true
    ON CONFLICT (${keyColumns.join()})
    DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`;

  async function copyBatch(firstRowId: number, limit: number): Promise<number> {
    const { rowCount, rowsJson } = await getRequiredRow<{ rowCount: number; rowsJson: string }>(
      source,
      selectSql,
      [firstRowId, limit],
    );
    await target.runAsync(upsertSql, [rowsJson]);
    return rowCount;
  }
  return (firstRowId, limit) => tryOperation(copyBatch(firstRowId, limit));
}

/** Returns the first rowid after `damagedRowId` at which copying works again, or null. */
async function findReadableRowId(
  copyBatch: BatchCopier,
  damagedRowId: number,
): Promise<number | null> {
  let rowId = damagedRowId;
  while (rowId < MAX_ROW_ID) {
    const step = Math.ceil((rowId - damagedRowId + 1) * SEARCH_STEP_RATIO);
    if ((await copyBatch(rowId + step, 1)) !== null) {
      return step === 1 ? rowId + 1 : findReadableRowId(copyBatch, rowId);
    }
    rowId += step;
  }
  return null;
}

/** Copies the rows that the root page of `table` leads to. Returns whether it met no damage. */
export async function copyTable(
  source: Database,
  target: Database,
  table: Table,
): Promise<boolean> {
  const copyBatch = createBatchCopier(source, target, table);
  let isComplete = true;
  let rowId: number | null = 0;
  let limit = MAX_BATCH_ROW_COUNT;
  while (rowId !== null) {
    const rowCount: number | null = await copyBatch(rowId, limit);
    if (rowCount !== null) {
      // A stored rowid can be damaged, so the position advances by the count instead.
      rowId = rowCount < limit ? null : rowId + rowCount;
      limit = Math.min(limit * 2, MAX_BATCH_ROW_COUNT);
    } else if (limit > 1) {
      limit /= 2;
    } else {
      isComplete = false;
      rowId = await findReadableRowId(copyBatch, rowId);
    }
  }
  return isComplete;
}

/**
 * Copies the rows of each page that is a valid root for `table`, which finds the leaves under a
 * damaged definition or interior page. The table's constraints reject the pages of other tables,
 * and `secure_delete` has zeroed the free pages.
 */
export async function copyTableByPage(
  source: Database,
  target: Database,
  table: Table,
): Promise<void> {
  const copyBatch = createBatchCopier(source, target, table);
  const pageCount = await getPageCount(source);
  for (let pageNumber = 2; pageNumber <= pageCount; pageNumber += 1) {
    // One transaction for each page, because SQLite makes it read-only once it meets damage.
    await source.execAsync('BEGIN');
    await overrideRootPage(source, table, pageNumber);
    await copyBatch(0, MAX_BATCH_ROW_COUNT);
    await source.execAsync('ROLLBACK');
  }
}
