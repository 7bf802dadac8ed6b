import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useIsMotionReduced } from '../../theme/motion';
import type { Burst } from './useBurst';

const HOP_HEIGHT = 10;
/** The share of the burst's duration that the hop takes. */
const HOP_DURATION_RATIO = 0.3;

/** Lifts `children` once at the start of each burst. With reduced motion, fades them. */
export function BurstHop({
  burst: { progress },
  children,
}: PropsWithChildren<{ burst: Burst }>): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const animatedStyle = useAnimatedStyle(() => {
    const hopProgress = isMotionReduced ? 1 : Math.min(progress.get() / HOP_DURATION_RATIO, 1);
    return {
      opacity: isMotionReduced ? interpolate(progress.get(), [0, 1], [0.35, 1]) : 1,
      transform: [{ translateY: 4 * HOP_HEIGHT * hopProgress * (hopProgress - 1) }],
    };
  });
  return (
    <Animated.View testID="avatar-hop" style={animatedStyle}>
      {children}
    </Animated.View>
  );
}
