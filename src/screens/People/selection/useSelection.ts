import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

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

/** The list's selection mode. Android Back leaves the mode instead of the app. */
export function useSelection(activePeople: Person[]): Selection {
  const [isActive, setIsActive] = useState(false);
  const { items, setItems, toggleItem } = useToggleSet<string>();
  const people = activePeople.filter((person) => items.includes(person.id));

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsActive(false);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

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
