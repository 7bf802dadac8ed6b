import { screen, within } from '@testing-library/react-native';

import { buildGoal } from '../../dev/fixtures/builders';
import { getField, getLabel, getModal, getRadio } from '../support/elements';
import { buildPastGoal } from '../support/recordBuilders';
import { renderGoals, renderNewGoal } from '../support/renderScreens';
import { enterText, pressButton, saveGoal, selectOption } from '../support/userActions';

const INTERVAL_LABEL = 'Stars for a small reward (optional)';
const LONG_GOAL_FIELDS = {
  targetStars: 50,
  rewardText: 'Zoo',
  milestoneInterval: 10,
  milestoneRewardText: 'Ice cream',
  milestoneRewardEmoji: '🍦',
} as const;

describe('the saved rewards in the goal form', () => {
  const rewardLists = { mia: [{ text: 'Bubbles', emoji: '🫧' }] };

  test('are absent for a first goal', async () => {
    await renderNewGoal();

    expect(screen.queryByText('Choose a reward')).not.toBeOnTheScreen();
  });

  test('fill in the text and the picture with one tap', async () => {
    await renderNewGoal({ rewardLists });

    await selectOption('Bubbles');

    expect(getField('Reward (optional)')).toHaveDisplayValue('Bubbles');
    expect(getRadio('🫧')).toBeChecked();
  });

  test('include the reward of the edited goal', async () => {
    await renderGoals({ rewardLists, goals: [buildGoal({ rewardText: 'Zoo' })] });

    await pressButton('Edit goal');

    expect(getRadio('Zoo')).toBeChecked();
  });

  test('gain the reward of a saved goal', async () => {
    await renderNewGoal();
    await enterText('Reward (optional)', 'Zoo');
    await saveGoal('Taking turns', '5');

    await pressButton('New goal');

    expect(getRadio('Zoo')).not.toBeChecked();
  });
});

describe('the small reward', () => {
  async function renderLongGoalForm() {
    const app = await renderNewGoal();
    await selectOption('100 stars');
    await selectOption('Every 20 stars');
    return app;
  }

  test.each([
    ['20', 0],
    ['21', 1],
  ])('at a target of %s has %i interval fields', async (target, expectedCount) => {
    await renderNewGoal();

    await enterText('Stars to earn', target);

    expect(screen.queryAllByLabelText(INTERVAL_LABEL)).toHaveLength(expectedCount);
  });

  test('is shown on the active goal’s card after a save', async () => {
    await renderLongGoalForm();
    await enterText('Small reward', 'Ice cream');

    await saveGoal('Saving up', '100');

    expect(screen.getByLabelText('Every 20 stars: Ice cream')).toBeOnTheScreen();
  });

  test('needs a text or a picture once it has an interval', async () => {
    const { getRows } = await renderLongGoalForm();

    await saveGoal('Saving up', '100');

    expect(screen.getByText('Enter a reward, or choose a picture.')).toBeOnTheScreen();
    expect(await getRows('Goal')).toEqual([]);
  });

  test.each(['20 stars', 'Off, no small reward'])('is cleared by "%s"', async (optionName) => {
    const { getRows } = await renderGoals({ goals: [buildGoal(LONG_GOAL_FIELDS)] });
    await pressButton('Edit goal');

    await selectOption(optionName);
    await pressButton('Save goal');

    expect(await getRows('Goal')).toMatchObject([
      { milestoneInterval: null, milestoneRewardText: null, milestoneRewardEmoji: null },
    ]);
  });

  test('is copied by "Use again"', async () => {
    const { getRows } = await renderGoals({
      goals: [buildPastGoal('2026-03-05', LONG_GOAL_FIELDS)],
    });
    await pressButton(/^Morning routine/);

    await pressButton('Use again');
    await pressButton('Save goal');

    expect((await getRows('Goal'))[1]).toMatchObject(LONG_GOAL_FIELDS);
  });
});

describe('a past goal’s sheet', () => {
  const listRewards = () => within(getModal()).getAllByRole('group').map(getLabel);

  test('lists its reward and its small reward', async () => {
    await renderGoals({ goals: [buildPastGoal('2026-03-05', LONG_GOAL_FIELDS)] });

    await pressButton(/^Morning routine/);

    expect(listRewards()).toEqual(['Zoo', 'Ice cream']);
  });

  test('counts the rewards of every goal in its run, the latest first', async () => {
    await renderGoals({
      goals: [
        buildPastGoal('2026-03-01', { title: 'Tidying up', rewardText: 'Zoo' }),
        buildPastGoal('2026-03-02', { rewardText: 'Bubbles' }),
        buildPastGoal('2026-03-03', { rewardText: 'Bubbles' }),
        buildPastGoal('2026-03-04', { rewardEmoji: '🧩' }),
      ],
    });

    await pressButton(/^Morning routine/);

    expect(listRewards()).toEqual(['🧩, 1 goal', 'Bubbles, 2 goals']);
  });
});
