import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { CELEBRATION_DURATION_MS } from '../../domain/goal';
import { useIsMotionReduced } from '../../theme/motion';
import { useTheme } from '../../theme/theme';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { StarShape } from '../StarShape';
import { FadeIn } from './FadeIn';
import { useMountProgress } from './useMountProgress';

const FADE_IN_DURATION_MS = 300;

const DRIFTING_STARS = [
  { left: '6%', top: '22%', size: 30, fill: 'violet' },
  { left: '18%', top: '40%', size: 18, fill: 'surface' },
  { left: '22%', top: '12%', size: 16, fill: 'sky' },
  { left: '3%', top: '58%', size: 20, fill: 'pink' },
  { left: '78%', top: '42%', size: 18, fill: 'pink' },
  { left: '86%', top: '16%', size: 22, fill: 'teal' },
  { left: '89%', top: '46%', size: 30, fill: 'surface' },
  { left: '92%', top: '68%', size: 16, fill: 'violet' },
] as const;

function DriftingStar({ left, top, size, fill }: (typeof DRIFTING_STARS)[number]): ReactNode {
  const progress = useMountProgress(CELEBRATION_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [size, -2 * size]) },
      { rotate: `${progress.get() * size * 3}deg` },
    ],
  }));
  return (
    <Animated.View testID="drifting-star" style={[styles.star, { left, top }, animatedStyle]}>
      <StarShape size={size} fill={fill} />
    </Animated.View>
  );
}

/** The yellow panel of a celebration. Its children use the light colours in both themes. */
export function CelebrationSurface({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  return (
    <FadeIn
      durationMs={FADE_IN_DURATION_MS}
      style={[styles.surface, { backgroundColor: colors.star }, style]}
    >
      <ThemeProvider colorScheme="light">
        {!isMotionReduced &&
          DRIFTING_STARS.map((star) => <DriftingStar key={star.left} {...star} />)}
        {children}
      </ThemeProvider>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  star: { position: 'absolute', pointerEvents: 'none' },
});
