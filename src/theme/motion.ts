import { createContext, use } from 'react';
import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

export const FADE_DURATION_MS = 250;
/** The time from the commit of a goal's last star until its celebration appears. */
export const CELEBRATION_DELAY_MS = 700;

/** True if the app setting, the system setting or a person's Quiet option reduces motion. */
export const ReducedMotionContext = createContext(false);

export function useIsMotionReduced(): boolean {
  return use(ReducedMotionContext);
}

/**
 * Components choose between movement and a fade themselves. Reanimated's default would skip the
 * fade too while the system setting is on, hence `ReduceMotion.Never`.
 */
export function createTimingConfig(
  durationMs: number,
  easing: WithTimingConfig['easing'] = Easing.linear,
): WithTimingConfig {
  return { duration: durationMs, easing, reduceMotion: ReduceMotion.Never };
}
