import { screen } from '@testing-library/react-native';

import { buildGoal, buildPerson, buildStars } from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import { getButton, getProgressBar, queryButton } from '../support/elements';
import {
  countBouncingViews,
  countFlyingTokens,
  countHoppingAvatars,
  countLandedTokens,
  countProgressStops,
  countTokenSlots,
  hasSwapIcon,
  listFadingTokenOpacities,
} from '../support/graphics';
import { advanceTime } from '../support/renderApp';
import { renderBoard } from '../support/renderScreens';
import { delaySql, failSql } from '../support/sqlInterceptors';
import { addStar, logSetback, pressRepeatedly } from '../support/userActions';

function renderGoal(progress: number, targetStars: number, options?: TestOptions) {
  return renderBoard({
    goals: [buildGoal({ targetStars })],
    entries: buildStars(progress),
    ...options,
  });
}

describe('the token slots', () => {
  test.each([
    [3, 20, { filled: 3, empty: 17 }],
    [36, 100, { filled: 6, empty: 4 }],
  ])('at %i of %i stars are %j', async (progress, targetStars, expectedSlots) => {
    await renderGoal(progress, targetStars);

    expect(countTokenSlots()).toEqual(expectedSlots);
  });

  test('are not filled by a star that was not stored', async () => {
    const { services } = await renderGoal(2, 5);
    services.interceptSql = failSql();

    await addStar();
    await advanceTime(1000);

    expect(countTokenSlots()).toEqual({ filled: 2, empty: 3 });
  });

  test('show a personal token, as does the flight, while the words say stars', async () => {
    await renderGoal(3, 5, { people: [buildPerson({ tokenEmoji: '🚂' })] });

    expect(screen.getAllByText('🚂', { includeHiddenElements: true })).toHaveLength(3 + 1);
    expect(getProgressBar()).toHaveTextContent('3 / 5 stars');
  });
});

test.each([
  [20, 0],
  [100, 9],
])('a target of %i has %i stops before its end', async (targetStars, expectedCount) => {
  await renderGoal(3, targetStars);

  expect(countProgressStops()).toBe(expectedCount);
});

describe('a token', () => {
  test('flies before any storage call resolves', async () => {
    const { services } = await renderGoal(2, 5);
    services.interceptSql = () => new Promise(() => undefined);

    await addStar();
    await advanceTime(100);

    expect(countFlyingTokens()).toBe(1);
  });

  test('appears in its slot when it lands, after about 450 ms', async () => {
    await renderGoal(2, 5);
    await addStar();

    await advanceTime(400);
    expect([countFlyingTokens(), countLandedTokens()]).toEqual([1, 2]);

    await advanceTime(100);
    expect([countFlyingTokens(), countLandedTokens()]).toEqual([0, 3]);
  });

  test('is replaced in flight by the next one, whose slot follows the pending stars', async () => {
    const { services } = await renderGoal(0, 5);
    services.interceptSql = delaySql(150);

    await pressRepeatedly(/^Add star/, 2, 50);
    await advanceTime(250);

    expect(countTokenSlots().filled).toBe(2);
    expect([countFlyingTokens(), countLandedTokens()]).toEqual([1, 1]);
  });

  test('does not fly for a setback', async () => {
    await renderGoal(2, 5);

    await logSetback();
    await advanceTime(100);

    expect(countFlyingTokens()).toBe(0);
  });

  test('does not fly beyond the target', async () => {
    await renderGoal(4, 5);
    await addStar();
    await advanceTime(1000);

    await addStar();
    await advanceTime(100);

    expect(countFlyingTokens()).toBe(0);
  });

  test.each([
    [3, 0],
    [4, 1],
  ])('added at %i of 5 stars bounces %i rows', async (progress, expectedCount) => {
    await renderGoal(progress, 5);

    await addStar();
    await advanceTime(570);

    expect(countBouncingViews()).toBe(expectedCount);
  });
});

test('the avatar hops for a star', async () => {
  await renderGoal(2, 5);

  await addStar();
  await advanceTime(150);

  expect(countHoppingAvatars()).toBe(1);
});

describe.each<[string, TestOptions]>([
  ['Quiet', { people: [buildPerson({ isFeedbackMuted: true })] }],
  ['Reduce motion', { settings: { reduceMotion: true } }],
])('with %s', (_setting, options) => {
  test('a token fades into its slot', async () => {
    await renderGoal(0, 5, options);
    await addStar();

    await advanceTime(120);
    expect(listFadingTokenOpacities()).toEqual([expect.closeTo(0.5, 0)]);

    await advanceTime(200);
    expect(listFadingTokenOpacities()).toEqual([1]);
  });

  test.each([150, 570])('nothing moves %i ms after a star that earns a reward', async (timeMs) => {
    const goal = buildGoal({ targetStars: 30, milestoneInterval: 5, milestoneRewardEmoji: '🍦' });
    await renderGoal(4, 30, { ...options, goals: [goal] });

    await addStar();
    await advanceTime(timeMs);

    expect([countFlyingTokens(), countHoppingAvatars(), countBouncingViews()]).toEqual([0, 0, 0]);
  });
});

describe('the reward', () => {
  const park = { text: 'Trip to the park', emoji: null };
  const goals = [buildGoal({ rewardText: park.text })];

  test.each([
    [[park], false],
    [[{ text: 'Bubbles', emoji: '🫧' }], true],
  ])('with the list %j has a swap icon: %s', async (rewards, expectedValue) => {
    await renderBoard({ goals, rewardLists: { mia: rewards } });

    expect(getButton('Working for: Trip to the park')).toBeOnTheScreen();
    expect(hasSwapIcon()).toBe(expectedValue);
  });

  test('cannot be changed once the goal is achieved', async () => {
    await renderGoal(4, 5, { goals });

    await addStar();

    expect(queryButton(/Trip to the park/)).not.toBeOnTheScreen();
  });

  test('has no section in a goal without one', async () => {
    await renderGoal(2, 5);

    expect(screen.queryByText('Working for')).not.toBeOnTheScreen();
  });
});
