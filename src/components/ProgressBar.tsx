import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { createTimingConfig, useIsMotionReduced } from '../theme/motion';
import { BORDER_WIDTH, RADIUS } from '../theme/tokens';
import { FadeIn } from './motion/FadeIn';

const FILL_DURATION_MS = 400;
const MIN_WIDTH = 80;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  height: number;
}

export function ProgressBar({ fraction, height }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const animatedFraction = useSharedValue(fraction);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: animatedFraction.get() }],
  }));

  useEffect(() => {
    animatedFraction.set(
      withTiming(fraction, createTimingConfig(FILL_DURATION_MS, Easing.out(Easing.cubic))),
    );
  }, [animatedFraction, fraction]);

  return (
    <View style={[styles.track, { height }]}>
      {isMotionReduced ? (
        <FadeIn key={fraction} style={[styles.fill, { width: `${fraction * 100}%` }]} />
      ) : (
        <Animated.View style={[styles.fill, animatedStyle]} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexGrow: 1,
    minWidth: MIN_WIDTH,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
}));
