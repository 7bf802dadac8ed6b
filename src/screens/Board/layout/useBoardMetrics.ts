import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { type SizeClass, useLayout } from '../../../theme/layout';
import { type TextMetrics, useTextMetrics } from '../../../theme/textMetrics';
import { SPACING } from '../../../theme/tokens';

/** The height of `HeaderContainer` below the top inset. */
const HEADER_HEIGHT = 62;

export interface BoardMetrics {
  /** The size of the area below the header and between the side insets. */
  width: number;
  height: number;
  bottomPadding: number;
  sizeClass: SizeClass;
  isLandscape: boolean;
  text: TextMetrics;
}

/** Derives the sizes from the window, so that the Board's first frame has its final layout. */
export function useBoardMetrics(): BoardMetrics {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { sizeClass, isLandscape } = useLayout();
  return {
    width: width - insets.left - insets.right,
    height: height - insets.top - HEADER_HEIGHT,
    bottomPadding: Math.max(insets.bottom + SPACING.xs, SPACING.lg),
    sizeClass,
    isLandscape,
    text: useTextMetrics(),
  };
}
