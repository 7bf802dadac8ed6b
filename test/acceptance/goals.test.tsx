import { screen } from '@testing-library/react-native';

import { buildGoal, buildStars } from '../../dev/fixtures/builders';
import { getButton, getHeading, getProgressBar, listPastGoalRows } from '../support/elements';
import { buildPastGoal } from '../support/recordBuilders';
import { renderGoals } from '../support/renderScreens';
import { goBack, pressButton, pressRepeatedly } from '../support/userActions';

describe('the Goals screen', () => {
  test('says when there are no goals', async () => {
    await renderGoals();

    expect(getHeading('No goals yet')).toBeOnTheScreen();
  });

  test('lists the active goal, then past goals with their status, newest first', async () => {
    await renderGoals({
      goals: [
        buildPastGoal('2026-03-02', { title: 'Tidying up', status: 'abandoned' }),
        buildPastGoal('2026-03-05', { title: 'Taking turns' }),
        buildGoal(),
      ],
      entries: buildStars(2),
    });

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(getProgressBar()).toHaveAccessibleName('Morning routine, 2 of 5 stars');
    expect(listPastGoalRows()).toEqual([
      'Taking turns, Achieved, 5 / 5 stars · 5 Mar',
      'Tidying up, Abandoned, 0 / 5 stars · 2 Mar',
    ]);
  });

  test('groups consecutive repeats', async () => {
    const localDays = ['2026-03-02', '2026-03-03', '2026-03-04', '2026-03-05'];

    await renderGoals({ goals: localDays.map((localDay) => buildPastGoal(localDay)) });

    expect(listPastGoalRows()).toEqual([
      'Morning routine, Achieved ×4, 5 / 5 stars · 2 Mar – 5 Mar',
    ]);
  });
});

describe('a goal that is ended at 3 / 10', () => {
  async function endGoalAndReturnToBoard() {
    await renderGoals({ goals: [buildGoal({ targetStars: 10 })], entries: buildStars(3) });
    await pressButton('End goal');
    expect(getHeading('End this goal?')).toBeOnTheScreen();
    await pressButton('End goal');
    await goBack();
  }

  test('leaves the Board without a goal', async () => {
    await endGoalAndReturnToBoard();

    expect(getButton('Set a goal')).toBeOnTheScreen();
  });

  test('still shows 3 / 10 after 9 more stars', async () => {
    await endGoalAndReturnToBoard();

    await pressRepeatedly(/^Add star/, 9);

    await pressButton('Goals');
    expect(listPastGoalRows()).toEqual(['Morning routine, Abandoned, 3 / 10 stars · 10 Mar']);
  });
});

describe('a past goal', () => {
  test('is reused through a prefilled form', async () => {
    const fields = {
      title: 'Taking turns',
      targetStars: 8,
      description: 'Waits',
      rewardText: 'Bubbles',
      rewardEmoji: '🫧',
    };
    const { getRows } = await renderGoals({ goals: [buildPastGoal('2026-03-05', fields)] });
    await pressButton(/^Taking turns/);

    await pressButton('Use again');
    await pressButton('Save goal');

    expect(await getRows('Goal')).toMatchObject([
      { status: 'achieved' },
      { ...fields, status: 'active' },
    ]);
  });

  test('shows its sheet again if the deletion is cancelled', async () => {
    await renderGoals({ goals: [buildPastGoal('2026-03-05')] });
    await pressButton(/^Morning routine/);
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(getButton('Use again')).toBeOnTheScreen();
  });

  test('is deleted after confirmation, and its entries stay', async () => {
    const { getRows } = await renderGoals({
      goals: [buildPastGoal('2026-03-05')],
      entries: buildStars(5, { localDay: '2026-03-05' }),
    });
    await pressButton(/^Morning routine/);
    await pressButton('Delete');
    expect(getHeading('Delete this goal?')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(getHeading('No goals yet')).toBeOnTheScreen();
    expect(await getRows('Entry')).toHaveLength(5);
  });
});
