import { deduplicateNotes, NOTE_RULE } from './note';
import { validateText } from './text';

test.each([
  [0, undefined],
  [120, undefined],
  [121, 'tooLong'],
])('a note of %i characters has the error %s', (length, expectedError) => {
  expect(validateText('a'.repeat(length), NOTE_RULE)).toBe(expectedError);
});

describe('deduplicateNotes', () => {
  test('keeps the first of the notes that differ only in case or spacing', () => {
    expect(deduplicateNotes(['Tidied up', 'Shared', 'tidied  UP'])).toEqual([
      'Tidied up',
      'Shared',
    ]);
  });

  test('treats composed and decomposed accents as equal', () => {
    expect(deduplicateNotes(['Caf\u00e9', 'Cafe\u0301', 'Cafe'])).toEqual(['Caf\u00e9', 'Cafe']);
  });
});
