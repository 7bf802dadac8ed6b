/**
 * Estimates of text size, for layouts that must be final in their first frame: a measurement would
 * move buttons after it.
 */
import { use } from 'react';

import type { FontChoice } from '../domain/settings';
import { FONT_FAMILIES, type FontRole, MIN_LINE_HEIGHT_RATIOS } from './fonts';
import { FontScaleContext } from './layout';
import { useTheme } from './theme';
import { TEXT_VARIANTS, type TextVariant } from './typography';

/** Character advances as multiples of the font size, before `FONT_WIDTH_RATIOS` applies. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ijlI\s\p{P}]/u, 0.27],
  [/[frt]/, 0.45],
  [/[cksvxyz]/, 0.58],
  [/[mwMW]/, 1],
  // CJK scripts and emoji, which take a full em in the narrowest font too.
  [/[\u{2E80}-\u{10FFFF}]/u, 1.12],
  [/\p{Lu}/u, 0.78],
];
const DEFAULT_CHARACTER_WIDTH = 0.64;
const MONOSPACE_CHARACTER_WIDTH = 0.74;
const FONT_WIDTH_RATIOS: Record<FontChoice, { display: number; text: number }> = {
  standard: { display: 1.04, text: 0.89 },
  lexend: { display: 0.96, text: 0.98 },
  atkinson: { display: 0.9, text: 0.92 },
};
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

function sumCharacterWidths(text: string, fontRole: FontRole): number {
  if (fontRole === 'monospace') return text.length * MONOSPACE_CHARACTER_WIDTH;
  return Array.from(text, getCharacterWidth).reduce((sum, width) => sum + width, 0);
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
    const widthRatio = FONT_WIDTH_RATIOS[font][fontRole === 'display' ? 'display' : 'text'];
    return sumCharacterWidths(text, fontRole) * fontSize * getScale(variant) * widthRatio;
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
