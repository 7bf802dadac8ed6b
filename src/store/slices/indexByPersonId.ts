import { freeze } from '@reduxjs/toolkit';

/** Freezes each item shallowly, so that Immer does not visit every daily total of a long streak. */
export function indexByPersonId<Item extends { personId: string }>(
  items: Item[],
): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.personId, freeze(item)]));
}
