import { screen } from '@testing-library/react-native';

import { buildGoal, buildPerson } from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import { fireListLayoutEvent } from '../support/device';
import {
  getButton,
  getCard,
  getCheckbox,
  getHeading,
  getLabel,
  getModal,
  queryCelebration,
} from '../support/elements';
import { buildPupils } from '../support/recordBuilders';
import { renderPeople } from '../support/renderScreens';
import { failSql } from '../support/sqlInterceptors';
import { addStar, pressButton, saveGoal, toggleCheckbox } from '../support/userActions';

const people = [buildPerson(), buildPerson({ name: 'Leo' }), buildPerson({ name: 'Amara' })];

describe('the star button on a card', () => {
  test('updates that card and can be undone', async () => {
    await renderPeople({ people });

    await pressButton('Add star for Leo, today 0');
    expect(getCard('Leo')).toHaveAccessibleName('Leo, Net +1, 1-day streak');

    await pressButton('Undo');
    expect(getCard('Leo')).toHaveAccessibleName('Leo, Net 0, No streak');
  });

  test('celebrates a goal without blocking the other cards', async () => {
    const { audio } = await renderPeople({ people, goals: [buildGoal({ targetStars: 1 })] });

    await pressButton('Add star for Mia, today 0');
    await pressButton('Add star for Leo, today 0');

    expect(queryCelebration()).toHaveTextContent('You did it, Mia.');
    expect(audio.playedCues).toEqual(['star', 'celebration', 'star']);
  });

  test('re-renders its own card and no other of 30', async () => {
    await renderPeople({ people: buildPupils(30) });
    await fireListLayoutEvent();
    const cardButtons = screen.getAllByRole('button', { name: /Pupil \d+, / });
    expect(cardButtons).toHaveLength(2 * 30);
    // React gives an element a new props object each time it is rendered.
    const previousProps = cardButtons.map((button) => button.props);

    await pressButton('Add star for Pupil 17, today 0');

    const renderedButtons = cardButtons.filter((button) => !previousProps.includes(button.props));
    expect(renderedButtons.map(getLabel)).toEqual([
      'Pupil 17, Net +1, 1-day streak',
      'Add star for Pupil 17, today 1',
    ]);
  });
});

async function selectMiaAndAmara(options?: TestOptions) {
  const app = await renderPeople({ people, ...options });
  await pressButton('Select');
  await toggleCheckbox(/^Mia,/);
  await toggleCheckbox(/^Amara,/);
  return app;
}

describe('a selection', () => {
  test('marks and counts the selected people', async () => {
    await selectMiaAndAmara();

    expect(getHeading('2 selected')).toBeOnTheScreen();
    expect(getCheckbox(/^Mia,/)).toBeChecked();
    expect(getCheckbox(/^Leo,/)).not.toBeChecked();
  });

  test('of no one disables both actions', async () => {
    await selectMiaAndAmara();
    await pressButton('Select all');

    await pressButton('Select none');

    expect(getButton('Add star for 0 people')).toBeDisabled();
    expect(getButton('Set goal')).toBeDisabled();
  });
});

describe('a group star', () => {
  test('gives each selected person one star, with one cue', async () => {
    const { audio, getRows } = await selectMiaAndAmara();

    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ personId: 'mia' }, { personId: 'amara' }]);
    expect(audio.playedCues).toEqual(['star']);
  });

  test('is removed by one Undo', async () => {
    const { getRows } = await selectMiaAndAmara();
    await addStar();
    expect(screen.getByText('Star for 2 people')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(await getRows('Entry')).toEqual([]);
  });

  test('is stored for no one if its write fails', async () => {
    const { services, getRows } = await selectMiaAndAmara();
    services.interceptSql = failSql();

    await addStar();

    expect(screen.getByText(/^A star for Mia and Amara was not saved/)).toBeOnTheScreen();
    expect(await getRows('Entry')).toEqual([]);
  });

  test('names everyone who reached a goal in one celebration', async () => {
    const goals = people.map(({ id }) => buildGoal({ personId: id, targetStars: 1 }));
    const { audio } = await selectMiaAndAmara({ goals });

    await addStar();

    expect(queryCelebration()).toHaveTextContent('You did it, Mia and Amara.');
    expect(audio.playedCues).toEqual(['star', 'celebration']);
  });
});

describe('a group goal', () => {
  test('starts for each selected person', async () => {
    const { getRows } = await selectMiaAndAmara();
    await pressButton('Set goal');

    await saveGoal('Kind words', '5');

    expect(await getRows('Goal')).toMatchObject([
      { personId: 'mia', title: 'Kind words', status: 'active' },
      { personId: 'amara', title: 'Kind words', status: 'active' },
    ]);
  });

  test('replaces an active goal after a confirmation that names it', async () => {
    await selectMiaAndAmara({ goals: [buildGoal({ personId: 'amara' })] });
    await pressButton('Set goal');
    await saveGoal('Kind words', '5');
    expect(getModal()).toHaveTextContent(/Amara’s goal “Morning routine” will be marked Abandoned/);

    await pressButton('Replace');

    expect(getCheckbox(/^Amara,/)).toHaveAccessibleName(/Kind words, 0 of 5 stars$/);
  });
});
