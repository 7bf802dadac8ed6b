import { buildGoal } from '../../dev/fixtures/builders';
import { calculateGoalProgress, getGoalReward, replaceGoalReward } from './goal';

test.each([
  ['active', 3, 3],
  ['active', 12, 10],
  ['abandoned', 3, 3],
  ['achieved', 9, 10],
])('an %s goal with %i stars shows %i / 10', (status, starCount, expected) => {
  expect(calculateGoalProgress(buildGoal({ status, targetStars: 10 }), starCount)).toBe(expected);
});

describe('replaceGoalReward', () => {
  const reward = { text: null, emoji: '🍪' };

  test.each([
    ['main', [reward, { text: 'Sticker', emoji: null }]],
    ['milestone', [{ text: 'Park', emoji: null }, reward]],
  ])('replaces only the %s reward', (role, expectedRewards) => {
    const goal = buildGoal({
      rewardText: 'Park',
      milestoneInterval: 5,
      milestoneRewardText: 'Sticker',
    });

    const fields = replaceGoalReward(goal, role, reward);

    expect([getGoalReward(fields, 'main'), getGoalReward(fields, 'milestone')]).toEqual(
      expectedRewards,
    );
  });

  test('rejects a milestone reward for a goal without a milestone', () => {
    expect(() => replaceGoalReward(buildGoal(), 'milestone', reward)).toThrow(RangeError);
  });
});
