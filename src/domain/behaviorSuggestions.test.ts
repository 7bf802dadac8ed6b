import { buildBehavior } from '../../dev/fixtures/builders';
import type { Behavior } from './behavior';
import { listBehaviorSuggestions } from './behaviorSuggestions';

function listNames(entryCountsByNote: Record<string, number>, behaviors: Behavior[] = []) {
  const noteCounts = Object.entries(entryCountsByNote).map(([note, entryCount]) => ({
    kind: 'star' as const,
    note,
    entryCount,
  }));
  const commonStarBehaviors = [{ name: 'Shares', emoji: '🤝' }];
  return listBehaviorSuggestions('star', { behaviors, noteCounts, commonStarBehaviors }).map(
    ({ name }) => name,
  );
}

test('lists the three most frequent notes before the common behaviours', () => {
  expect(listNames({ A: 2, B: 5, C: 3, D: 4 })).toEqual(['B', 'D', 'C', 'Shares']);
});

test('adds up the spellings of one note', () => {
  expect(listNames({ Reads: 1, reads: 1 })).toEqual(['Reads', 'Shares']);
});

test('omits a note that is too long for a name', () => {
  expect(listNames({ ['W'.repeat(31)]: 9 })).toEqual(['Shares']);
});

test('lists a note that equals a common behaviour once', () => {
  expect(listNames({ shares: 2 })).toEqual(['shares']);
});

test('omits the names of current behaviours of either kind', () => {
  const behaviors = [
    buildBehavior({ name: 'SHARES' }),
    buildBehavior({ name: 'A', kind: 'setback' }),
  ];

  expect(listNames({ A: 2 }, behaviors)).toEqual([]);
});
