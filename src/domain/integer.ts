const DECIMAL_DIGIT = /^\p{Nd}$/u;
const DECIMAL_INTEGER = /^\p{Nd}{1,15}$/u;

/** Unicode encodes the decimal digits of every script in contiguous runs from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

/** Parses decimal digits of any script. Returns null if `text` has a sign, fraction or exponent. */
export function parseUnsignedInteger(text: string): number | null {
  const digits = text.trim();
  if (!DECIMAL_INTEGER.test(digits)) return null;
  return Number(Array.from(digits, getDigitValue).join(''));
}
