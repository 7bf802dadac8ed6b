/**
 * Estimates of text size, for layouts that must be final in their first frame: a measurement would
 * move buttons after it.
 */
import { use } from 'react';

import type { FontChoice } from '../domain/settings';
import { FONT_FAMILIES, MIN_LINE_HEIGHT_RATIOS } from './fonts';
import { FontScaleContext } from './layout';
import { useTheme } from './theme';
import { TEXT_VARIANTS, type TextVariant } from './typography';

/** The advances in Lexend, the widest text font, as multiples of the font size. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[fijlrtI\s\p{P}]/u, 0.36],
  [/[mwMW]/, 0.95],
  // CJK scripts and emoji, which take a full em in the narrowest font too.
  [/[\u{2E80}-\u{10FFFF}]/u, 1.12],
  [/\p{Lu}/u, 0.74],
];
const DEFAULT_CHARACTER_WIDTH = 0.62;
const MONOSPACE_CHARACTER_WIDTH = 0.74;
const DISPLAY_FONT_WIDTH_RATIO = 1.18;
const FONT_WIDTH_RATIOS: Record<FontChoice, number> = { standard: 0.89, lexend: 1, atkinson: 0.94 };
/** Wrapping at spaces leaves the end of each line empty. */
const WRAPPING_OVERHEAD = 1.12;
/** The margin for text that must not wrap. */
const LABEL_WIDTH_RATIO = 1.07;
/** A line can break at a space and after a hyphen. */
const WORDS = /[^\s-]+-?/g;
/** A longer word may break across lines. */
const MAX_UNBROKEN_WORD_LENGTH = 18;

function getCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

function sumCharacterWidths(text: string, variant: TextVariant): number {
  const { fontRole } = TEXT_VARIANTS[variant];
  if (fontRole === 'monospace') return text.length * MONOSPACE_CHARACTER_WIDTH;
  const width = Array.from(text, getCharacterWidth).reduce((sum, value) => sum + value, 0);
  return fontRole === 'display' ? width * DISPLAY_FONT_WIDTH_RATIO : width;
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
    const fontSize = TEXT_VARIANTS[variant].fontSize * getScale(variant);
    return sumCharacterWidths(text, variant) * fontSize * FONT_WIDTH_RATIOS[font];
  }

  function estimateLabelWidth(label: string, variant: TextVariant): number {
    return estimateWidth(label, variant) * LABEL_WIDTH_RATIO;
  }

  function estimateWordWidth(labels: string[], variant: TextVariant): number {
    const widths = labels
      .flatMap((label) => label.match(WORDS) ?? [])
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

export function useTextMetrics(): TextMetrics {
  return createTextMetrics(use(FontScaleContext), useTheme().font);
}
