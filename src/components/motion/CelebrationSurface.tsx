import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../../theme/theme';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { FadeIn } from './FadeIn';

const FADE_IN_DURATION_MS = 300;

/** The yellow panel of a celebration. Its children use the light colours in both themes. */
export function CelebrationSurface({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>): ReactNode {
  const { colors } = useTheme();
  return (
    <FadeIn durationMs={FADE_IN_DURATION_MS} style={[{ backgroundColor: colors.star }, style]}>
      <ThemeProvider colorScheme="light">{children}</ThemeProvider>
    </FadeIn>
  );
}
