/** Estimates of text size. An error is absorbed by a flexible section or by the scrolling body. */
import type { FontChoice } from '../../../domain/settings';
import { FONT_FAMILIES, MIN_LINE_HEIGHT_RATIOS } from '../../../theme/fonts';
import { TEXT_VARIANTS, type TextVariant } from '../../../theme/typography';

/** The mean advance of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIOS = { display: 0.57, monospace: 0.66, regular: 0.47, strong: 0.47 };
const FONT_WIDTH_RATIOS: Record<FontChoice, number> = { standard: 1, lexend: 1.12, atkinson: 1.05 };
/** Wrapping at spaces leaves the end of each line empty. */
const WRAPPING_OVERHEAD = 1.12;

export interface TextMetrics {
  getLineHeight: (variant: TextVariant) => number;
  estimateWidth: (text: string, variant: TextVariant) => number;
  /** Returns 0 if `text` is null. */
  estimateHeight: (text: string | null, variant: TextVariant, width: number) => number;
}

export function createTextMetrics(fontScale: number, font: FontChoice): TextMetrics {
  function getScale(variant: TextVariant): number {
    return Math.min(fontScale, TEXT_VARIANTS[variant].maxScale);
  }

  function getLineHeight(variant: TextVariant): number {
    const { fontSize, fontRole, lineHeight } = TEXT_VARIANTS[variant];
    const minLineHeight = fontSize * MIN_LINE_HEIGHT_RATIOS[FONT_FAMILIES[font][fontRole]];
    return Math.max(lineHeight, minLineHeight) * getScale(variant);
  }

  function estimateWidth(text: string, variant: TextVariant): number {
    const { fontSize, fontRole } = TEXT_VARIANTS[variant];
    const widthRatio = CHARACTER_WIDTH_RATIOS[fontRole] * FONT_WIDTH_RATIOS[font];
    return text.length * fontSize * getScale(variant) * widthRatio;
  }

  function estimateHeight(text: string | null, variant: TextVariant, width: number): number {
    const lineCounts = (text?.split('\n') ?? []).map((line) => {
      const ratio = estimateWidth(line, variant) / width;
      return ratio <= 1 ? 1 : Math.ceil(ratio * WRAPPING_OVERHEAD);
    });
    return lineCounts.reduce((sum, count) => sum + count, 0) * getLineHeight(variant);
  }

  return { getLineHeight, estimateWidth, estimateHeight };
}
