import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

import type { Goal } from '../../../domain/goal';
import { useAppDispatch, useAppSelector } from '../../../store/hooks/redux';
import {
  celebrationDismissed,
  listPendingGoals,
  listShownGoals,
  selectCelebration,
} from '../../../store/slices/celebration';
import { getRemainingCelebrationDelay, showCelebration } from '../../../store/thunks/feedback';
import { CELEBRATION_DELAY_MS } from '../../../theme/motion';

interface ScreenCelebration {
  goals: Goal[];
  /** True from the commit of the last star until the celebration appears. */
  isPending: boolean;
  dismissCelebration: () => void;
}

/**
 * Returns the goals that the focused screen celebrates: everyone's, or only that of `personId`. Only
 * a screen that can show a goal ends its delay, so leaving a screen cannot lose a pending
 * celebration. Leaving it does dismiss one that has appeared.
 */
export function useCelebration(personId?: string): ScreenCelebration {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const celebration = useAppSelector(selectCelebration);
  const isOnScreen = (goal: Goal): boolean =>
    isFocused && (personId === undefined || goal.personId === personId);
  const pendingGoals = listPendingGoals(celebration).filter(isOnScreen);
  const isPending = pendingGoals.length > 0;

  const showPendingGoals = useEffectEvent(() => dispatch(showCelebration(pendingGoals)));
  useEffect(() => {
    if (!isPending) return undefined;
    const delayMs = dispatch(getRemainingCelebrationDelay(CELEBRATION_DELAY_MS));
    const timer = setTimeout(() => showPendingGoals(), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, isPending]);

  const dismissCelebration = useCallback(() => void dispatch(celebrationDismissed()), [dispatch]);
  useFocusEffect(useCallback(() => dismissCelebration, [dismissCelebration]));

  return { goals: listShownGoals(celebration).filter(isOnScreen), isPending, dismissCelebration };
}
