import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import type { FieldError } from './validation';

export interface TextRule {
  /** The limit in graphemes. */
  maxLength: number;
  isRequired?: boolean;
  isMultiline?: boolean;
}

const MAX_CODE_UNITS_PER_GRAPHEME = 32;
const LINE_BREAKS = /\r\n?|[\n\u2028\u2029]/;
// Cs matches half of a surrogate pair, which has no UTF-8 form.
const CONTROL_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;
// The listed code points are the Hangul fillers and the blank Braille pattern.
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;
const EMOJI_START = /^(\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]{2}|[#*0-9]\uFE0F?\u20E3)/u;

/** Trims `text` and replaces control characters with spaces. `isMultiline` keeps line breaks. */
export function normalizeText(text: string, { isMultiline }: TextRule): string {
  const normalizedText = text
    .split(LINE_BREAKS)
    .map((line) => line.replace(CONTROL_CHARACTERS, ' '))
    .join(isMultiline ? '\n' : ' ')
    .trim();
  return VISIBLE_CHARACTER.test(normalizedText) ? normalizedText : '';
}

/** Returns the normalised `text`, or null if it is empty. */
export function normalizeOptionalText(text: string, rule: TextRule): string | null {
  return normalizeText(text, rule) || null;
}

/**
 * Returns the grapheme count of the normalised `text`. Returns Infinity, without segmenting, if
 * `text` has more code units than `rule.maxLength` graphemes may have.
 */
export function countNormalizedGraphemes(text: string, rule: TextRule): number {
  const trimmedText = text.trim();
  if (trimmedText.length > rule.maxLength * MAX_CODE_UNITS_PER_GRAPHEME) return Infinity;
  return countGraphemes(normalizeText(trimmedText, rule));
}

export function validateText(text: string, rule: TextRule): FieldError | undefined {
  const length = countNormalizedGraphemes(text, rule);
  if (length > rule.maxLength) return 'tooLong';
  if (length === 0 && rule.isRequired) return 'required';
  return undefined;
}

/** Returns a key that is equal for texts that differ only in case, spacing or apostrophe style. */
export function toComparisonKey(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/\s/g, '').replace(/[‘’]/g, "'");
}

/** Validates `text`, which must also differ from each of `otherTexts`. */
export function validateUniqueText(
  text: string,
  rule: TextRule,
  otherTexts: string[],
): FieldError | undefined {
  const error = validateText(text, rule);
  if (error) return error;
  const key = toComparisonKey(normalizeText(text, rule));
  return otherTexts.some((other) => toComparisonKey(other) === key) ? 'duplicate' : undefined;
}

export const EMOJI_RULE: TextRule = { maxLength: 1 };

/** Accepts empty `text` or exactly one emoji. */
export function validateEmoji(text: string): FieldError | undefined {
  const length = countNormalizedGraphemes(text, EMOJI_RULE);
  if (length === 0) return undefined;
  const isOneEmoji = length === 1 && EMOJI_START.test(normalizeText(text, EMOJI_RULE));
  return isOneEmoji ? undefined : 'notOneEmoji';
}

export function getFirstGrapheme(text: string): string {
  const [firstGrapheme = ''] = splitGraphemes(text);
  return firstGrapheme;
}
