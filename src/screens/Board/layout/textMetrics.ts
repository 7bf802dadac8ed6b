/** Estimates of text size. An error is absorbed by a flexible section or by the scrolling body. */
import type { FontChoice } from '../../../domain/settings';
import { FONT_FAMILIES, MIN_LINE_HEIGHT_RATIOS } from '../../../theme/fonts';
import { TEXT_VARIANTS, type TextVariant } from '../../../theme/typography';

/** The mean advance of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIOS = { display: 0.57, monospace: 0.66, regular: 0.47, strong: 0.47 };
const FONT_WIDTH_RATIOS: Record<FontChoice, number> = { standard: 1, lexend: 1.12, atkinson: 1.05 };
/** Wrapping at spaces leaves the end of each line empty. */
const WRAPPING_OVERHEAD = 1.12;
/** A word or a name has few narrow spaces, so it is wider than running text of its length. */
const LABEL_WIDTH_RATIO = 1.15;
/** A longer word may break across lines. */
const MAX_UNBROKEN_WORD_LENGTH = 18;
/** The width of these characters beyond that of a mean one, which is 1. */
const WIDE_CHARACTERS = [
  { pattern: /[A-Z](?=[A-Z])/g, extraWidth: 0.6 },
  // Chinese, Japanese and Korean
  { pattern: /[\u2e80-\ud7a3]/g, extraWidth: 1 },
];

function countCharacterWidths(text: string): number {
  return WIDE_CHARACTERS.reduce(
    (sum, { pattern, extraWidth }) => sum + (text.match(pattern)?.length ?? 0) * extraWidth,
    text.length,
  );
}

export interface TextMetrics {
  getLineHeight: (variant: TextVariant) => number;
  estimateWidth: (text: string, variant: TextVariant) => number;
  estimateLabelWidth: (label: string, variant: TextVariant) => number;
  /** Returns the width of the longest word in `labels`. */
  estimateWordWidth: (labels: string[], variant: TextVariant) => number;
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
    return countCharacterWidths(text) * fontSize * getScale(variant) * widthRatio;
  }

  function estimateLabelWidth(label: string, variant: TextVariant): number {
    return estimateWidth(label, variant) * LABEL_WIDTH_RATIO;
  }

  function estimateWordWidth(labels: string[], variant: TextVariant): number {
    const widths = labels
      .flatMap((label) => label.split(' '))
      .map((word) => estimateLabelWidth(word.slice(0, MAX_UNBROKEN_WORD_LENGTH), variant));
    return Math.max(0, ...widths);
  }

  function estimateHeight(text: string | null, variant: TextVariant, width: number): number {
    const lineCounts = (text?.split('\n') ?? []).map((line) => {
      const ratio = estimateWidth(line, variant) / width;
      return ratio <= 1 ? 1 : Math.ceil(ratio * WRAPPING_OVERHEAD);
    });
    return lineCounts.reduce((sum, count) => sum + count, 0) * getLineHeight(variant);
  }

  return { getLineHeight, estimateWidth, estimateLabelWidth, estimateWordWidth, estimateHeight };
}
