import { useCallback, useState } from 'react';

interface ToggleSet<Item> {
  items: Item[];
  setItems: (items: Item[]) => void;
  /** Adds `item`, or removes it if it is present. The function's identity is stable. */
  toggleItem: (item: Item) => void;
}

export function useToggleSet<Item>(initialItems: Item[] = []): ToggleSet<Item> {
  const [items, setItems] = useState(initialItems);
  const toggleItem = useCallback((item: Item) => {
    setItems((current) =>
      current.includes(item) ? current.filter((other) => other !== item) : [...current, item],
    );
  }, []);
  return { items, setItems, toggleItem };
}
