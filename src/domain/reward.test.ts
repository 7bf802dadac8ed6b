import { appendRewards, listOfferedRewards, mergeGoalRewards } from './reward';

/** Returns one reward for each character of `letters`. */
function buildRewards(letters) {
  return [...letters].map((text) => ({ text, emoji: null }));
}

describe('appendRewards', () => {
  test.each([
    ['appends new rewards in order', 'ab', 'cd', 'abcd'],
    ['skips a reward that differs only in case', 'ab', 'Ac', 'abc'],
    ['stops at 6 rewards', 'abcde', 'fg', 'abcdef'],
  ])('%s', (_description, rewards, newRewards, expected) => {
    expect(appendRewards(buildRewards(rewards), buildRewards(newRewards))).toEqual(
      buildRewards(expected),
    );
  });

  test('treats the same text with another emoji as another reward', () => {
    expect(appendRewards(buildRewards('a'), [{ text: 'a', emoji: '🍪' }])).toHaveLength(2);
  });
});

test.each([
  ['the list if the goal has no reward', 'ab', '', 'ab'],
  ['the list if it has the current reward', 'ab', 'a', 'ab'],
  ['the current reward after the list', 'ab', 'x', 'abx'],
  ['the current reward instead of the last of a full list', 'abcdef', 'x', 'abcdex'],
])('listOfferedRewards returns %s', (_description, rewards, current, expected) => {
  const [currentReward = null] = buildRewards(current);

  expect(listOfferedRewards(buildRewards(rewards), currentReward)).toEqual(buildRewards(expected));
});

describe('mergeGoalRewards', () => {
  const zoo = { text: 'Zoo', emoji: '🦁' };

  test.each([
    ['emoji', { text: 'zoo', emoji: null }],
    ['text', { text: null, emoji: '🦁' }],
  ])('replaces a listed reward that lacks only the %s', (_field, partialReward) => {
    expect(mergeGoalRewards([partialReward], [zoo])).toEqual([zoo]);
  });

  test('keeps a listed reward that has another emoji', () => {
    const otherZoo = { text: 'Zoo', emoji: '🐘' };

    expect(mergeGoalRewards([otherZoo], [zoo])).toEqual([otherZoo, zoo]);
  });
});
