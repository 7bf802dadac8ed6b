import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { type Flight, FLIGHT_DURATION_MS } from './useFlight';

interface FlightOverlayProps extends PropsWithChildren {
  flight: Flight;
  /** The width and height of `children`. */
  size: number;
}

/**
 * Moves `children` along the flight's path. It must be the last child of a view that contains both
 * ends, so that it is drawn on top and no scroll view clips it.
 */
export function FlightOverlay({
  flight: { elapsedMs, path, overlayRef },
  size,
  children,
}: FlightOverlayProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { start, end } = path.get();
    const progress = Math.min(elapsedMs.get() / FLIGHT_DURATION_MS, 1);
    // The two axes ease differently, which curves the path.
    const xRatio = 1 - (1 - progress) ** 3;
    const yRatio = progress * progress * (3 - 2 * progress);
    return {
      opacity: progress < 1 ? Math.min(progress * 10, 1) : 0,
      transform: [
        { translateX: start.x + (end.x - start.x) * xRatio - size / 2 },
        { translateY: start.y + (end.y - start.y) * yRatio - size / 2 },
        { rotate: `${interpolate(progress, [0, 1], [-40, 0])}deg` },
        { scale: interpolate(progress, [0, 0.5, 1], [0.6, 1.25, 1]) },
      ],
    };
  });

  return (
    <View ref={overlayRef} aria-hidden collapsable={false} style={styles.overlay}>
      <Animated.View testID="flying-token" style={[{ width: size, height: size }, animatedStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
