import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { CELEBRATION_DURATION_MS } from '../../domain/goal';
import { layoutStyles } from '../../theme/layout';
import { useIsMotionReduced } from '../../theme/motion';
import { StarShape } from '../StarShape';
import { useMountProgress } from './useMountProgress';

const STARS = [
  { left: '9%', top: '30%', sizeRatio: 1, fill: 'violet' },
  { left: '22%', top: '16%', sizeRatio: 0.6, fill: 'sky' },
  { left: '19%', top: '62%', sizeRatio: 0.7, fill: 'surface' },
  { left: '6%', top: '84%', sizeRatio: 0.7, fill: 'pink' },
  { left: '90%', top: '20%', sizeRatio: 0.8, fill: 'teal' },
  { left: '80%', top: '56%', sizeRatio: 0.6, fill: 'pink' },
  { left: '93%', top: '62%', sizeRatio: 1, fill: 'surface' },
  { left: '82%', top: '86%', sizeRatio: 0.6, fill: 'violet' },
] as const;

interface DriftingStarProps {
  star: (typeof STARS)[number];
  size: number;
}

function DriftingStar({ star: { left, top, fill }, size }: DriftingStarProps): ReactNode {
  const progress = useMountProgress(CELEBRATION_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [size / 2, -size]) },
      { rotate: `${progress.get() * size * 3}deg` },
    ],
  }));
  return (
    <Animated.View
      testID="drifting-star"
      style={[styles.star, { left, top, margin: -size / 2 }, animatedStyle]}
    >
      <StarShape size={size} fill={fill} />
    </Animated.View>
  );
}

interface DriftingStarsProps extends PropsWithChildren {
  maxStarSize: number;
  style: StyleProp<ViewStyle>;
}

/** Centres `children` among stars that drift on mount. They stay in this view, clear of any text. */
export function DriftingStars({ maxStarSize, style, children }: DriftingStarsProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  return (
    <View style={[layoutStyles.centered, style]}>
      {!isMotionReduced &&
        STARS.map((star) => (
          <DriftingStar key={star.left} star={star} size={maxStarSize * star.sizeRatio} />
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ star: { position: 'absolute', pointerEvents: 'none' } });
