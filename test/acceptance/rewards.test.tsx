import { screen } from '@testing-library/react-native';

import { buildGoal, buildStars } from '../../dev/fixtures/builders';
import type { Reward } from '../../src/domain/reward';
import type { TestOptions } from '../support/createTestServices';
import { pressAndroidBack } from '../support/device';
import {
  getField,
  getLabel,
  getProgressBar,
  getRadio,
  listButtonNames,
  queryButton,
  queryModal,
} from '../support/elements';
import { buildPastGoal } from '../support/recordBuilders';
import { renderBoard } from '../support/renderScreens';
import { failSql } from '../support/sqlInterceptors';
import { enterText, pressButton, selectOption } from '../support/userActions';

const ADD_HINT = 'Tap Edit rewards to add choices.';
const BUBBLES = { text: 'Bubbles', emoji: '🫧' };
const PUZZLE = { text: 'Puzzle', emoji: '🧩' };
const SIX_REWARDS = [...'ABCDEF'].map((text) => ({ text, emoji: null }));
const BUBBLES_FIELDS = { rewardText: BUBBLES.text, rewardEmoji: BUBBLES.emoji };

async function renderSheet(rewards: Reward[] = [BUBBLES, PUZZLE], options?: TestOptions) {
  const app = await renderBoard({
    goals: [buildGoal(BUBBLES_FIELDS)],
    entries: buildStars(3),
    rewardLists: { mia: rewards },
    ...options,
  });
  await pressButton(/Bubbles/);
  return app;
}

async function renderList(rewards?: Reward[], options?: TestOptions) {
  const app = await renderSheet(rewards, options);
  await pressButton('Edit rewards');
  return app;
}

const listChoices = () => screen.getAllByRole('radio').map(getLabel);

describe('the reward sheet', () => {
  test('changes the reward in 2 taps from the Board, and keeps the progress', async () => {
    const { getRows } = await renderSheet();

    await selectOption('Puzzle');

    expect(queryModal()).not.toBeOnTheScreen();
    expect(await getRows('Goal')).toMatchObject([{ rewardText: 'Puzzle', rewardEmoji: '🧩' }]);
    expect(getProgressBar()).toHaveAccessibilityValue({ now: 3 });
  });

  test('changes only the small reward when that was tapped', async () => {
    const goal = buildGoal({
      targetStars: 50,
      rewardText: 'Zoo',
      milestoneInterval: 10,
      milestoneRewardText: 'Bubbles',
    });
    const { getRows } = await renderSheet([PUZZLE], { goals: [goal] });

    await selectOption('Puzzle');

    expect(await getRows('Goal')).toMatchObject([
      { rewardText: 'Zoo', milestoneRewardText: 'Puzzle' },
    ]);
  });

  test('marks the current reward', async () => {
    await renderSheet();

    expect(getRadio('Bubbles')).toBeChecked();
    expect(getRadio('Puzzle')).not.toBeChecked();
  });

  test('offers the current reward although the list is full without it', async () => {
    await renderSheet(SIX_REWARDS);

    expect(listChoices()).toEqual([...'ABCDE', 'Bubbles']);
  });

  test('offers a reward that is only an emoji', async () => {
    const { getRows } = await renderSheet([{ text: null, emoji: '🎮' }]);

    await selectOption('🎮');

    expect(await getRows('Goal')).toMatchObject([{ rewardText: null, rewardEmoji: '🎮' }]);
  });

  test('says how to add more to a single reward', async () => {
    await renderSheet([BUBBLES]);

    expect(screen.getByText(ADD_HINT)).toBeOnTheScreen();
  });

  test('says how to add a reward if the goal has only a small one and the list is empty', async () => {
    const goal = buildGoal({ targetStars: 21, milestoneInterval: 20, milestoneRewardText: 'Zoo' });
    await renderBoard({ goals: [goal], entries: buildStars(20) });

    await pressButton(/^In 1 more star/);

    expect(screen.queryAllByRole('radio')).toEqual([]);
    expect(screen.getByText(ADD_HINT)).toBeOnTheScreen();
  });

  test('stays open with an error if the change is not saved', async () => {
    const { services } = await renderSheet();
    services.interceptSql = failSql();

    await selectOption('Puzzle');

    expect(screen.getByText(/^This was not saved/)).toBeOnTheScreen();
    expect(getRadio('Bubbles')).toBeChecked();
  });
});

describe('the reward list', () => {
  test('adds a reward at its end', async () => {
    await renderList();
    await pressButton('Add reward');
    await enterText('Name', 'Extra story');

    await pressButton('Save');

    expect(listButtonNames(/^Edit /)).toEqual(['Edit Bubbles', 'Edit Puzzle', 'Edit Extra story']);
  });

  test('accepts a picture without a name', async () => {
    const { getRows } = await renderList([]);
    await pressButton('Add reward');
    await selectOption('🎮');

    await pressButton('Save');

    expect(await getRows('RewardOption')).toMatchObject([{ text: null, emoji: '🎮' }]);
  });

  test.each([
    ['an empty reward', '', 'Enter a reward, or choose a picture.'],
    ['a duplicate', ' a ', 'This reward is already in the list.'],
    ['81 characters', 'W'.repeat(81), 'Use 80 characters or fewer.'],
  ])('rejects %s', async (_description, text, expectedError) => {
    const { getRows } = await renderList([{ text: 'A', emoji: null }]);
    await pressButton('Add reward');
    await enterText('Name', text);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await getRows('RewardOption')).toHaveLength(1);
  });

  test('has no room for a seventh reward', async () => {
    await renderList(SIX_REWARDS);

    expect(queryButton('Add reward')).not.toBeOnTheScreen();
  });

  test('applies an edit to the active goal, and to no past goal', async () => {
    const goals = [buildPastGoal('2026-03-05', BUBBLES_FIELDS), buildGoal(BUBBLES_FIELDS)];
    const { getRows } = await renderList(undefined, { goals });
    await pressButton('Edit Bubbles');
    await enterText('Name', 'Big bubbles');

    await pressButton('Save');

    expect(listButtonNames(/^Edit /)).toEqual(['Edit Big bubbles', 'Edit Puzzle']);
    expect(await getRows('Goal')).toMatchObject([
      { rewardText: 'Bubbles' },
      { rewardText: 'Big bubbles' },
    ]);
  });

  test('leaves the active goal unchanged when another reward is edited', async () => {
    const { getRows } = await renderList();
    await pressButton('Edit Puzzle');
    await enterText('Name', 'Jigsaw');

    await pressButton('Save');

    expect(await getRows('Goal')).toMatchObject([BUBBLES_FIELDS]);
  });

  test('removes a reward, which its goal keeps', async () => {
    const { getRows } = await renderList();
    await pressButton('Edit Bubbles');

    await pressButton('Remove reward');
    await pressButton('Remove');

    expect(listButtonNames(/^Edit /)).toEqual(['Edit Puzzle']);
    expect(await getRows('Goal')).toMatchObject([BUBBLES_FIELDS]);
  });

  test('asks before typed text is discarded, and can keep it', async () => {
    await renderList();
    await pressButton('Add reward');
    await enterText('Name', 'Extra story');

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(getField('Name')).toHaveDisplayValue('Extra story');
  });

  test('keeps the input after a failed save', async () => {
    const { services } = await renderList();
    await pressButton('Add reward');
    await enterText('Name', 'Extra story');
    services.interceptSql = failSql();

    await pressButton('Save');

    expect(screen.getByText(/^This was not saved/)).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Extra story');
  });
});
