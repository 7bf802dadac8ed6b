import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createTimingConfig, useIsMotionReduced } from '../../theme/motion';
import { FadeIn } from './FadeIn';
import { FLIGHT_DURATION_MS, type Point } from './useFlight';

/** Positions `children` at `x` and `y`, and moves them on a change. With reduced motion, fades them. */
export function MoveTo({ x, y, children }: PropsWithChildren<Point>): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const position = useSharedValue({ x, y });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));

  useEffect(() => {
    const config = createTimingConfig(FLIGHT_DURATION_MS, Easing.out(Easing.cubic));
    position.set(withTiming({ x, y }, config));
  }, [position, x, y]);

  return isMotionReduced ? (
    <FadeIn key={`${x},${y}`} style={[styles.origin, { left: x, top: y }]}>
      {children}
    </FadeIn>
  ) : (
    <Animated.View style={[styles.origin, animatedStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', left: 0, top: 0 } });
