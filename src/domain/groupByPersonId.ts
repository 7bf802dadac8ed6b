/** Returns the result of `mapRow` for each of `rows`, in order, by the row's `personId`. */
export function groupByPersonId<Row extends { personId: string }, Item>(
  rows: Row[],
  mapRow: (row: Row) => Item,
): Map<string, Item[]> {
  const itemsByPersonId = new Map<string, Item[]>();
  for (const row of rows) {
    const items = itemsByPersonId.get(row.personId);
    if (items) items.push(mapRow(row));
    else itemsByPersonId.set(row.personId, [mapRow(row)]);
  }
  return itemsByPersonId;
}
