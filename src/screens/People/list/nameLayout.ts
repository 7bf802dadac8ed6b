import { TEXT_VARIANTS, type TextVariant } from '../../../theme/typography';

/** Estimates for the widest of the `strong` fonts, as multiples of the font size. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[fijlrtI\s\p{P}]/u, 0.36],
  // CJK scripts and emoji are above U+2E80.
  [/[mwMW\u{2E80}-\u{10FFFF}]/u, 0.95],
  [/\p{Lu}/u, 0.74],
];
const DEFAULT_CHARACTER_WIDTH = 0.62;
const DISPLAY_FONT_WIDTH_RATIO = 1.15;
/** A line can break at a space and after a hyphen. */
const WORDS = /[^\s-]+-?/g;

interface NameSpace {
  /** The width beside the star button. */
  width: number;
  fontScale: number;
  /** The variant of a name that fits on one line, and of any other name. */
  variants: [regular: TextVariant, small: TextVariant];
}

export interface NameLayout {
  variant: TextVariant;
  /** The name needs its own row, or a word would break. */
  isStacked: boolean;
}

function getCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

function estimateWidth(text: string, variant: TextVariant, fontScale: number): number {
  const { fontRole, fontSize, maxScale } = TEXT_VARIANTS[variant];
  const relativeWidth = Array.from(text, getCharacterWidth).reduce((sum, width) => sum + width, 0);
  const fontRatio = fontRole === 'display' ? DISPLAY_FONT_WIDTH_RATIO : 1;
  return relativeWidth * fontRatio * fontSize * Math.min(fontScale, maxScale);
}

/**
 * Chooses the variant and position with which `name` breaks between words only. It uses an estimate,
 * because a measurement would move the list's star buttons after the first frame.
 */
export function getNameLayout(name: string, { width, fontScale, variants }: NameSpace): NameLayout {
  const [regularVariant, smallVariant] = variants;
  const exceedsWidth = (text: string, variant: TextVariant): boolean =>
    estimateWidth(text, variant, fontScale) > width;
  const variant = exceedsWidth(name, regularVariant) ? smallVariant : regularVariant;
  const words = name.match(WORDS) ?? [];
  return { variant, isStacked: words.some((word) => exceedsWidth(word, variant)) };
}
