const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** The right-to-left script blocks, and the control characters that start a right-to-left run. */
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}\u200F\u202B\u202E\u2067]/u;

/**
 * Wraps `value` in a Unicode isolate if it holds right-to-left text, so that it cannot reorder the
 * words and numbers around it. The mark keeps a sentence that starts with `value` left-to-right.
 */
export function isolateRightToLeftText(value: string): string {
  if (!RIGHT_TO_LEFT_PATTERN.test(value)) return value;
  return `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${value}${POP_DIRECTIONAL_ISOLATE}`;
}
