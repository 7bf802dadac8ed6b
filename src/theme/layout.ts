import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

const LARGE_TEXT_MIN_SCALE = 1.3;
const NARROW_MAX_WIDTH = 359;
const WIDE_MIN_WIDTH = 600;
const SHORT_MAX_HEIGHT = 740;

interface Layout {
  width: number;
  /** Rows stack when this is true. */
  isLargeText: boolean;
  isNarrow: boolean;
  isWide: boolean;
  isShort: boolean;
}

/** The system's text size as a multiple of the default. */
export const FontScaleContext = createContext(1);

export function useLayout(): Layout {
  const { width, height } = useSafeAreaFrame();
  return {
    width,
    isLargeText: use(FontScaleContext) >= LARGE_TEXT_MIN_SCALE,
    isNarrow: width <= NARROW_MAX_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    isShort: height <= SHORT_MAX_HEIGHT,
  };
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  readableWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  /** Covers the parent, centres its children and takes no touches. */
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
