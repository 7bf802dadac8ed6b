import { useState } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { createTimingConfig, FADE_DURATION_MS, useIsMotionReduced } from '../../theme/motion';

const BURST_DURATION_MS = 1200;

export interface Burst {
  /** Runs linearly from 0 to 1, and rests at 1. */
  progress: SharedValue<number>;
  hasStarted: boolean;
  /** Starts the animation on the UI thread, from the beginning if it is running. */
  startBurst: () => void;
}

export function useBurst(): Burst {
  const durationMs = useIsMotionReduced() ? FADE_DURATION_MS : BURST_DURATION_MS;
  const progress = useSharedValue(1);
  const [hasStarted, setHasStarted] = useState(false);

  function startBurst(): void {
    progress.set(0);
    progress.set(withTiming(1, createTimingConfig(durationMs)));
    setHasStarted(true);
  }

  return { progress, hasStarted, startBurst };
}
