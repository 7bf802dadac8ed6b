import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { CELEBRATION_DURATION_MS } from '../../domain/goal';
import { layoutStyles } from '../../theme/layout';
import { useIsMotionReduced } from '../../theme/motion';
import { useTheme } from '../../theme/theme';
import { StarShape } from '../StarShape';
import { useMountProgress } from './useMountProgress';

const STARS = [
  { left: '6%', top: '32%', sizeRatio: 1, angle: -14 },
  { left: '14%', top: '9%', sizeRatio: 0.55, angle: 20 },
  { left: '13%', top: '62%', sizeRatio: 0.65, angle: 12 },
  { left: '5%', top: '86%', sizeRatio: 0.5, angle: -24 },
  { left: '86%', top: '8%', sizeRatio: 0.5, angle: -18 },
  { left: '94%', top: '25%', sizeRatio: 0.8, angle: 16 },
  { left: '92%', top: '54%', sizeRatio: 1, angle: -8 },
] as const;

interface DriftingStarProps {
  star: (typeof STARS)[number];
  size: number;
}

function DriftingStar({ star: { left, top, angle }, size }: DriftingStarProps): ReactNode {
  const { colorScheme } = useTheme();
  const progress = useMountProgress(CELEBRATION_DURATION_MS, useIsMotionReduced());
  const animatedStyle = useAnimatedStyle(() => {
    const remainingRatio = (1 - progress.get()) ** 3;
    return {
      opacity: interpolate(progress.get(), [0, 0.1, 1], [0, 1, 1]),
      transform: [
        { translateY: size * remainingRatio },
        { rotate: `${angle * (1 - 6 * remainingRatio)}deg` },
      ],
    };
  });
  return (
    <Animated.View
      testID="drifting-star"
      style={[styles.star, { left, top, margin: -size / 2 }, animatedStyle]}
    >
      <StarShape size={size} fill={colorScheme === 'dark' ? 'star' : 'surface'} />
    </Animated.View>
  );
}

interface DriftingStarsProps extends PropsWithChildren {
  maxStarSize: number;
  style: StyleProp<ViewStyle>;
}

/** Centres `children` among stars that rise on mount and then rest, or only rest if motion is reduced. */
export function DriftingStars({ maxStarSize, style, children }: DriftingStarsProps): ReactNode {
  return (
    <View style={[layoutStyles.centered, style]}>
      {STARS.map((star) => (
        <DriftingStar key={star.left} star={star} size={maxStarSize * star.sizeRatio} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ star: { position: 'absolute', pointerEvents: 'none' } });
