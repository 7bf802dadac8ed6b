import {
  countNormalizedGraphemes,
  getFirstGrapheme,
  normalizeOptionalText,
  normalizeText,
  validateEmoji,
  validateText,
  validateUniqueText,
} from './text';

const RULE = { maxLength: 5 };

describe('normalizeText', () => {
  test('trims surrounding whitespace', () => {
    expect(normalizeText(' \tMia \n', RULE)).toBe('Mia');
  });

  test.each(['\0', '\t', '\n', '\r\n', '\u007f', '\u2028'])(
    'replaces %j with a space',
    (character) => {
      expect(normalizeText(`a${character}b`, RULE)).toBe('a b');
    },
  );

  test('keeps line breaks, and no other control character, in multiline text', () => {
    expect(normalizeText('a\r\nb\nc\0d', { ...RULE, isMultiline: true })).toBe('a\nb\nc d');
  });
});

test.each(['', '  ', '\u200b\u200d'])(
  'normalizeOptionalText returns null for the blank text %j',
  (text) => {
    expect(normalizeOptionalText(text, RULE)).toBeNull();
  },
);

describe('countNormalizedGraphemes', () => {
  test.each(['e\u0301', '👨‍👩‍👧‍👦', '🇬🇧', '👍🏽'])('counts %s as one grapheme', (text) => {
    expect(countNormalizedGraphemes(text, RULE)).toBe(1);
  });

  test('stops counting above 32 code units for each allowed grapheme', () => {
    expect(countNormalizedGraphemes('e'.padEnd(160, '\u0301'), RULE)).toBe(1);
    expect(countNormalizedGraphemes('e'.padEnd(161, '\u0301'), RULE)).toBe(Infinity);
  });

  test('does not segment a 1 MB paste', () => {
    expect(countNormalizedGraphemes('a'.repeat(1_000_000), RULE)).toBe(Infinity);
  });
});

describe('validateText', () => {
  test('accepts maxLength graphemes after trimming', () => {
    expect(validateText(' abcde ', RULE)).toBeUndefined();
  });

  test('rejects one grapheme more than maxLength', () => {
    expect(validateText('abcdef', RULE)).toBe('tooLong');
  });

  test('rejects blank text only if isRequired is set', () => {
    expect(validateText(' ', RULE)).toBeUndefined();
    expect(validateText(' ', { ...RULE, isRequired: true })).toBe('required');
  });
});

test.each([
  [' waits ', 'duplicate'],
  ['I’m ok', 'duplicate'],
  ['Wait', undefined],
  ['', 'required'],
])('validateUniqueText(%j) beside "Waits" and "I\'m OK" is %s', (text, expectedError) => {
  const rule = { maxLength: 10, isRequired: true };

  expect(validateUniqueText(text, rule, ['Waits', "I'm OK"])).toBe(expectedError);
});

describe('validateEmoji', () => {
  test.each(['', '🦊', ' 🦊 ', '🇬🇧', '👍🏽', '👨‍👩‍👧‍👦', '❤️', '1️⃣'])('accepts %j', (text) => {
    expect(validateEmoji(text)).toBeUndefined();
  });

  test.each(['a', '1', '#', '🦊🦊', '🦊a', '🇬', '🇬🇧🇫🇷'])('rejects %j', (text) => {
    expect(validateEmoji(text)).toBe('notOneEmoji');
  });
});

test.each([
  ['Mia', 'M'],
  ['👨‍👩‍👧‍👦 Family', '👨‍👩‍👧‍👦'],
  ['', ''],
])('getFirstGrapheme(%j) is %j', (text, expected) => {
  expect(getFirstGrapheme(text)).toBe(expected);
});

test.each(['\u3164', '\uFE0F', '\u2800'])('a required text of only %j is missing', (text) => {
  expect(validateText(text, { ...RULE, isRequired: true })).toBe('required');
});
