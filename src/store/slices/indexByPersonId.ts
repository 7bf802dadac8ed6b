export function indexByPersonId<Item extends { personId: string }>(
  items: Item[],
): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.personId, item]));
}
