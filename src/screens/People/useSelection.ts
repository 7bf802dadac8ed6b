import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useToggleSet } from '../../hooks/useToggleSet';

export interface Selection {
  isActive: boolean;
  personIds: string[];
  startSelection: () => void;
  stopSelection: () => void;
  setPersonIds: (personIds: string[]) => void;
  togglePerson: (personId: string) => void;
}

/** The list's selection mode. Android Back leaves the mode instead of the app. */
export function useSelection(): Selection {
  const [isActive, setIsActive] = useState(false);
  const { items, setItems, toggleItem } = useToggleSet<string>();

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
    personIds: items,
    startSelection() {
      setItems([]);
      setIsActive(true);
    },
    stopSelection: () => setIsActive(false),
    setPersonIds: setItems,
    togglePerson: toggleItem,
  };
}
