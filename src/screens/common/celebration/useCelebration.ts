import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Goal } from '../../../domain/goal';
import { useAppDispatch, useAppSelector } from '../../../store/hooks/redux';
import { celebrationDismissed, selectCelebration } from '../../../store/slices/celebration';

interface ScreenCelebration {
  goals: Goal[];
  dismissCelebration: () => void;
}

/** Returns the goals to celebrate while the screen is focused, and dismisses them when it is left. */
export function useCelebration(): ScreenCelebration {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const celebration = useAppSelector(selectCelebration);
  const dismissCelebration = useCallback(() => void dispatch(celebrationDismissed()), [dispatch]);

  useFocusEffect(useCallback(() => dismissCelebration, [dismissCelebration]));

  return { goals: isFocused && celebration ? celebration.goals : [], dismissCelebration };
}
