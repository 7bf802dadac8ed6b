import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { FADE_DURATION_MS, useIsMotionReduced } from '../../theme/motion';
import { useMountProgress } from './useMountProgress';

const SPRING_DURATION_MS = 500;

/** Grows past its full size and settles, on mount. With reduced motion, fades in. */
export function SpringIn({ children }: PropsWithChildren): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const progress = useMountProgress(isMotionReduced ? FADE_DURATION_MS : SPRING_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [
      {
        scale: isMotionReduced
          ? 1
          : interpolate(progress.get(), [0, 0.25, 0.45, 0.75, 1], [0.3, 0.95, 1.15, 0.97, 1]),
      },
    ],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
