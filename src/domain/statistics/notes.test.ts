import { rankNotes } from './notes';

function buildNoteCount(note, entryCount, kind = 'star') {
  return { kind, note, entryCount };
}

describe('rankNotes', () => {
  test('returns only the requested kind', () => {
    const noteCounts = [buildNoteCount('Dinner', 1), buildNoteCount('Dinner', 4, 'setback')];

    expect(rankNotes(noteCounts, 'star')).toEqual([buildNoteCount('Dinner', 1)]);
  });

  test('merges case and spacing variants under the most frequent spelling', () => {
    const noteCounts = [buildNoteCount('tidied  up', 1), buildNoteCount('Tidied up', 2)];

    expect(rankNotes(noteCounts, 'star')).toEqual([buildNoteCount('Tidied up', 3)]);
  });

  test('orders by the merged count', () => {
    const noteCounts = [
      buildNoteCount('Shared', 4),
      buildNoteCount('Read', 3),
      buildNoteCount('read', 2),
    ];

    expect(rankNotes(noteCounts, 'star').map(({ note }) => note)).toEqual(['Read', 'Shared']);
  });
});
