import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppDispatch } from '../store/hooks/redux';
import { systemReduceMotionChanged } from '../store/slices/device';
import { syncClock } from '../store/thunks/clock';
import { stopCues } from '../store/thunks/feedback';
import { expireOverdueUndo } from '../store/thunks/undo';

/** Reads the clock at the start of each minute, which detects midnight and a time-zone change. */
function useMinuteTimer(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function handleTick(): void {
      const { timestamp } = dispatch(syncClock());
      timer = setTimeout(handleTick, millisecondsInMinute - (timestamp % millisecondsInMinute));
    }
    handleTick();
    return () => clearTimeout(timer);
  }, [dispatch]);
}

/** Timers stop in the background, so the date and the undo deadline are checked on resume. */
function useAppStateListener(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        dispatch(syncClock());
        dispatch(expireOverdueUndo());
      } else {
        dispatch(stopCues());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}

/** Reanimated's value is fixed at launch, so later changes come from AccessibilityInfo. */
function useReduceMotionListener(): void {
  const dispatch = useAppDispatch();
  const isReducedAtLaunch = useReducedMotion();
  useEffect(() => {
    dispatch(systemReduceMotionChanged(isReducedAtLaunch));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) => {
      dispatch(systemReduceMotionChanged(isReduced));
    });
    return () => subscription.remove();
  }, [dispatch, isReducedAtLaunch]);
}

/** Keeps the store synchronised with the device's clock, app state and motion setting. */
export function DeviceListener(): null {
  useMinuteTimer();
  useAppStateListener();
  useReduceMotionListener();
  return null;
}
