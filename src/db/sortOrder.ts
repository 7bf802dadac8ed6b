import type { Database } from './database';

interface SortedRow {
  id: string;
  sortOrder: number;
}

/**
 * Swaps the row `id` of `table` with the row before (`offset` -1) or after (`offset` 1) it in
 * `rows`. Does nothing at either end.
 */
export async function swapAdjacentRows(
  database: Database,
  table: 'Behavior' | 'Person',
  { rows, id, offset }: { rows: SortedRow[]; id: string; offset: -1 | 1 },
): Promise<void> {
  const index = rows.findIndex((row) => row.id === id);
  const [row, adjacentRow] = [rows[index], rows[index + offset]];
  if (!row || !adjacentRow) return;
  const sql = `UPDATE ${table} SET sortOrder = ? WHERE id = ?`;
  await database.runAsync(sql, [adjacentRow.sortOrder, row.id]);
  await database.runAsync(sql, [row.sortOrder, adjacentRow.id]);
}
