import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type Flight, FLIGHT_DURATION_MS, LANDING_END_MS } from './useFlight';

interface LandingBounceProps extends PropsWithChildren {
  flight: Flight;
  /** The height of the bounce. 0 disables it. */
  height: number;
}

/** Lifts `children` once when the flight lands. */
export function LandingBounce({
  flight: { elapsedMs },
  height,
  children,
}: LandingBounceProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const progress =
      Math.max(elapsedMs.get() - FLIGHT_DURATION_MS, 0) / (LANDING_END_MS - FLIGHT_DURATION_MS);
    return { transform: [{ translateY: 4 * height * progress * (progress - 1) }] };
  });
  return (
    <Animated.View testID="landing-bounce" style={animatedStyle}>
      {children}
    </Animated.View>
  );
}
