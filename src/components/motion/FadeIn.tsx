import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '../../theme/motion';
import { useMountProgress } from './useMountProgress';

interface FadeInProps extends ViewProps {
  durationMs?: number;
}

/** Fades in on mount. Change its `key` to fade in again. */
export function FadeIn({ durationMs = FADE_DURATION_MS, style, ...props }: FadeInProps): ReactNode {
  const progress = useMountProgress(durationMs);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
