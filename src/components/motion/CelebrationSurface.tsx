import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../../theme/theme';
import { FadeIn } from './FadeIn';

/** The fill of a celebration, which fades in. Text on it uses the colour `onCelebration`. */
export function CelebrationSurface({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>): ReactNode {
  const { colors } = useTheme();
  return <FadeIn style={[{ backgroundColor: colors.celebration }, style]}>{children}</FadeIn>;
}
