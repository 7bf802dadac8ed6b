import { clamp } from '../../domain/clamp';
import type { EntryKind } from '../../domain/entry';
import type { Palette } from '../../theme/palettes/palette';

/** On a narrower bar, an outline would cover the fill. */
const MIN_OUTLINED_BAR_WIDTH = 4;

interface BarPaint {
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** A bar without an outline takes a fill that contrasts with the surface by itself. */
export function getBarPaint(kind: EntryKind, barWidth: number, colors: Palette): BarPaint {
  if (barWidth >= MIN_OUTLINED_BAR_WIDTH) {
    return { fill: colors[kind], stroke: colors.outline, strokeWidth: clamp(barWidth / 9, 0.5, 2) };
  }
  const fill = kind === 'star' ? colors.thinStarBar : colors.thinSetbackBar;
  return { fill, stroke: fill, strokeWidth: 0 };
}
