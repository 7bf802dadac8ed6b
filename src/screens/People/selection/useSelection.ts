import { useState } from 'react';

import type { Person } from '../../../domain/person';
import { useToggleSet } from '../../../hooks/useToggleSet';

export interface Selection {
  isActive: boolean;
  /** The selected people, in list order. */
  people: Person[];
  personIds: string[];
  /** Starts selection mode if it is off, and selects exactly `people`. */
  selectPeople: (people: Person[]) => void;
  stopSelection: () => void;
  togglePerson: (personId: string) => void;
}

/** The list's selection mode. A person who leaves `selectablePeople` leaves the selection. */
export function useSelection(selectablePeople: Person[]): Selection {
  const [isActive, setIsActive] = useState(false);
  const { items, setItems, toggleItem } = useToggleSet<string>();
  const people = selectablePeople.filter((person) => items.includes(person.id));

  return {
    isActive,
    people,
    personIds: people.map((person) => person.id),
    selectPeople(nextPeople) {
      setItems(nextPeople.map((person) => person.id));
      setIsActive(true);
    },
    stopSelection: () => setIsActive(false),
    togglePerson: toggleItem,
  };
}
