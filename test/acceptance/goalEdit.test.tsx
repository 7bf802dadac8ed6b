import { screen } from '@testing-library/react-native';

import { buildGoal, buildStars } from '../../dev/fixtures/builders';
import {
  getButton,
  getField,
  getHeading,
  getProgressBar,
  listPastGoalRows,
  queryCelebration,
} from '../support/elements';
import { renderBoard, renderGoals, renderNewGoal } from '../support/renderScreens';
import { enterText, pressButton, saveGoal, selectOption } from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

describe('a new goal', () => {
  test('shows all of its fields on the Board', async () => {
    await renderBoard();
    await pressButton('Set a goal');
    await enterText('Reward (optional)', 'Trip to the park');
    await selectOption('🛝');
    await enterText('What earns a star? (optional)', 'Waits for a turn');

    await saveGoal('Taking turns', '20');

    expect(getHeading('Taking turns')).toBeOnTheScreen();
    expect(getProgressBar()).toHaveTextContent('0 / 20 stars');
    expect(screen.getByText('Waits for a turn')).toBeOnTheScreen();
    expect(screen.getByLabelText('Working for: Trip to the park')).toHaveTextContent(/🛝/);
  });

  test('needs a title', async () => {
    const { getRows } = await renderNewGoal();

    await pressButton('Save goal');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(await getRows('Goal')).toEqual([]);
  });

  test('keeps line breaks in its description only', async () => {
    const { getRows } = await renderNewGoal();
    await enterText('What earns a star? (optional)', 'Shoes\nCoat');

    await saveGoal('Getting\nready', '5');

    expect(await getRows('Goal')).toMatchObject([
      { title: 'Getting ready', description: 'Shoes\nCoat' },
    ]);
  });
});

test.each([
  ['Title', 60],
  ['Reward (optional)', 80],
  ['What earns a star? (optional)', 200],
])('"%s" has a counter, and an inline error above %i characters', async (label, maxLength) => {
  const expectedError = `Use ${maxLength} characters or fewer.`;
  await renderNewGoal();

  await enterText(label, 'a'.repeat(maxLength));
  expect(screen.getByText(`${maxLength} / ${maxLength}`)).toBeOnTheScreen();
  expect(screen.queryByText(expectedError)).not.toBeOnTheScreen();

  await enterText(label, 'a'.repeat(maxLength + 1));
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

describe('the target', () => {
  test.each([
    [' 5 ', 5],
    ['05', 5],
    ['５', 5],
    ['٥', 5],
    ['1', 1],
    ['500', 500],
  ])('typed as "%s" is saved as %i', async (text, expectedTarget) => {
    await renderNewGoal();

    await saveGoal('Taking turns', text);

    expect(getProgressBar()).toHaveAccessibilityValue({ max: expectedTarget });
  });

  test.each(['0', '501', '2.5', '1e2', '-3', ''])(
    'typed as "%s" gets an inline error that names the range',
    async (text) => {
      const { getRows } = await renderNewGoal();

      await saveGoal('Taking turns', text);

      expect(screen.getByText('Enter a whole number from 1 to 500.')).toBeOnTheScreen();
      expect(await getRows('Goal')).toEqual([]);
    },
  );

  test.each([
    ['5', 'More stars', '6'],
    ['5', 'Fewer stars', '4'],
    ['500', 'More stars', '500'],
    ['1', 'Fewer stars', '1'],
  ])('of %s, after "%s", is %s', async (text, buttonName, expectedText) => {
    await renderNewGoal();
    await enterText('Stars to earn', text);

    await pressButton(buttonName);

    expect(getField('Stars to earn')).toHaveDisplayValue(expectedText);
  });

  test.each([3, 20, 50, 100])('can be the preset %i', async (count) => {
    await renderNewGoal();

    await selectOption(`${count} stars`);

    expect(getField('Stars to earn')).toHaveDisplayValue(String(count));
  });
});

const threeOfTenStars = { goals: [buildGoal({ targetStars: 10 })], entries: buildStars(3) };

describe('replacing the active goal', () => {
  test('abandons it after confirmation and starts the new goal at 0', async () => {
    await renderNewGoal(threeOfTenStars);
    await saveGoal('Taking turns', '5');

    await pressButton('Replace');

    expect(getProgressBar()).toHaveAccessibleName('Taking turns, 0 of 5 stars');
    expect(listPastGoalRows()).toEqual(['Morning routine, Abandoned, 3 / 10 stars · 10 Mar']);
  });

  test('can be cancelled, which keeps the goal and the input', async () => {
    const { getRows } = await renderNewGoal(threeOfTenStars);
    await saveGoal('Taking turns', '5');

    await pressButton('Cancel');

    expect(await getRows('Goal')).toMatchObject([{ title: 'Morning routine', status: 'active' }]);
    expect(getField('Title')).toHaveDisplayValue('Taking turns');
  });
});

describe('editing the active goal', () => {
  test('keeps its progress', async () => {
    await renderGoals(threeOfTenStars);
    await pressButton('Edit goal');

    await saveGoal('Getting ready', '4');

    expect(getProgressBar()).toHaveAccessibleName('Getting ready, 3 of 4 stars');
  });

  test.each(['3', '2'])(
    'to a target of %s at 3 stars achieves it once, after confirmation',
    async (target) => {
      const { audio } = await renderGoals(threeOfTenStars);
      await pressButton('Edit goal');
      await saveGoal('Morning routine', target);

      await pressButton('Achieve goal');
      await waitForCelebration();

      expect(getButton(/^Morning routine, Achieved/)).toBeOnTheScreen();
      expect(queryCelebration()).toBeOnTheScreen();
      expect(audio.playedCues).toEqual(['celebration']);
    },
  );

  test('changes nothing if achieving it is cancelled', async () => {
    const { getRows } = await renderGoals(threeOfTenStars);
    await pressButton('Edit goal');
    await saveGoal('Morning routine', '3');

    await pressButton('Cancel');

    expect(await getRows('Goal')).toMatchObject([{ targetStars: 10, status: 'active' }]);
  });
});
