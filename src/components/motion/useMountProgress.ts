import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { createTimingConfig } from '../../theme/motion';

/** Returns a value that runs linearly from 0 to 1 after mount, or stays at 1 if `isSkipped`. */
export function useMountProgress(durationMs: number, isSkipped = false): SharedValue<number> {
  const progress = useSharedValue(isSkipped ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, createTimingConfig(durationMs)));
  }, [durationMs, progress]);
  return progress;
}
