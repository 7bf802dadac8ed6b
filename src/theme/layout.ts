import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

const LARGE_TEXT_MIN_SCALE = 1.3;
const NARROW_MAX_WIDTH = 359;
const COMPACT_MAX_HEIGHT = 760;
const EXPANDED_MIN_SIZE = 600;

/** `compact` is a short phone or a phone in landscape; `expanded` is a tablet. */
export type SizeClass = 'compact' | 'regular' | 'expanded';

interface Layout {
  width: number;
  sizeClass: SizeClass;
  isLandscape: boolean;
  isLandscapePhone: boolean;
  isPortraitTablet: boolean;
  isNarrow: boolean;
  /** Rows stack when this is true. */
  isLargeText: boolean;
}

/** The system's text size as a multiple of the default. */
export const FontScaleContext = createContext(1);

function getSizeClass(width: number, height: number): SizeClass {
  if (Math.min(width, height) >= EXPANDED_MIN_SIZE) return 'expanded';
  return height <= COMPACT_MAX_HEIGHT ? 'compact' : 'regular';
}

export function useLayout(): Layout {
  const { width, height } = useSafeAreaFrame();
  const sizeClass = getSizeClass(width, height);
  const isLandscape = width > height;
  return {
    width,
    sizeClass,
    isLandscape,
    isLandscapePhone: sizeClass === 'compact' && isLandscape,
    isPortraitTablet: sizeClass === 'expanded' && !isLandscape,
    isNarrow: width <= NARROW_MAX_WIDTH,
    isLargeText: use(FontScaleContext) >= LARGE_TEXT_MIN_SCALE,
  };
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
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
