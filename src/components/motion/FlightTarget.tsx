import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { type Flight, FLIGHT_DURATION_MS, LANDING_END_MS } from './useFlight';

const LANDING_PEAK_MS = FLIGHT_DURATION_MS + 90;

interface FlightTargetProps extends PropsWithChildren {
  flight: Flight;
  id: number;
}

/** Hides `children` while a flight to `id` is running, and enlarges them briefly when it lands. */
export function FlightTarget({
  flight: { elapsedMs, targetId },
  id,
  children,
}: FlightTargetProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const timeMs = targetId.get() === id ? elapsedMs.get() : LANDING_END_MS;
    const scale = interpolate(
      timeMs,
      [0, FLIGHT_DURATION_MS, LANDING_PEAK_MS, LANDING_END_MS],
      [1, 1, 1.16, 1],
    );
    return { opacity: timeMs < FLIGHT_DURATION_MS ? 0 : 1, transform: [{ scale }] };
  });
  return (
    <Animated.View testID="flight-target" style={animatedStyle}>
      {children}
    </Animated.View>
  );
}
