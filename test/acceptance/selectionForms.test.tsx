/** The forms that change several selected people at once. */
import { screen } from '@testing-library/react-native';

import { buildBehavior, buildPerson } from '../../dev/fixtures/builders';
import { getPeopleByIds } from '../../src/db/people';
import type { Person } from '../../src/domain/person';
import type { TestOptions } from '../support/createTestServices';
import { getHeading, getRadio, getSwitch } from '../support/elements';
import { renderNewGoal, renderPeople } from '../support/renderScreens';
import { failSql } from '../support/sqlInterceptors';
import {
  enterText,
  pressButton,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
} from '../support/userActions';

const PEOPLE = ['Mia', 'Leo', 'Ava'].map((name) => buildPerson({ name }));

async function renderFormForEveryone(actionName: string, options?: TestOptions) {
  const app = await renderPeople({ people: PEOPLE, ...options });
  for (const name of ['Select', 'Select all', 'More', actionName]) await pressButton(name);
  return app;
}

describe('Options', () => {
  function renderOptions(miaOptions: Partial<Person> = {}) {
    const people = [buildPerson(miaOptions), buildPerson({ name: 'Leo' })];
    return renderFormForEveryone('Options', { people });
  }

  test('shows a value that everyone has as a switch', async () => {
    const people = PEOPLE.map((person) => ({ ...person, isFeedbackMuted: true }));

    await renderFormForEveryone('Options', { people });

    expect(getSwitch('Quiet')).toBeChecked();
  });

  test('counts the people who have an option that not everyone has', async () => {
    await renderOptions({ hideSetbacks: true });

    expect(screen.getByText('On for 1 of 2 people.')).toBeOnTheScreen();
    expect(getRadio('Stars only: keep as it is')).toBeChecked();
  });

  test('changes only the option that was touched', async () => {
    const { getRows } = await renderOptions({
      hideSetbacks: true,
      tokenEmoji: '🚂',
      streakWeekdays: [1],
    });
    const storedPeople = await getRows('Person');

    await toggleSwitch('Quiet');
    await pressButton('Save');

    expect(await getRows('Person')).toEqual(
      storedPeople.map((person) => Object.assign({}, person, { isFeedbackMuted: 1 })),
    );
  });

  test.each([
    ['on', 1],
    ['off', 0],
  ])('turns a mixed option %s for everyone in 2 taps', async (choice, hideSetbacks) => {
    const { getRows } = await renderOptions({ hideSetbacks: true });

    await selectOption(`Stars only: ${choice} for everyone`);
    await pressButton('Save');

    expect(await getRows('Person')).toMatchObject([{ hideSetbacks }, { hideSetbacks }]);
  });

  test('keeps each value if a choice is taken back', async () => {
    const { getRows } = await renderOptions({ hideSetbacks: true });

    await selectOption('Stars only: on for everyone');
    await selectOption('Stars only: keep as it is');
    await pressButton('Save');

    expect(await getRows('Person')).toMatchObject([{ hideSetbacks: 1 }, { hideSetbacks: 0 }]);
  });

  test('sets mixed days to Monday to Friday in 4 taps', async () => {
    const { database } = await renderOptions({ streakWeekdays: [6, 7] });

    await selectOption('Days that count: change for everyone');
    await toggleCheckbox('Saturday');
    await toggleCheckbox('Sunday');
    await pressButton('Save');

    const streakWeekdays = [1, 2, 3, 4, 5];
    expect(await getPeopleByIds(database, ['mia', 'leo'])).toMatchObject([
      { streakWeekdays },
      { streakWeekdays },
    ]);
  });

  test('resets mixed tokens to the star', async () => {
    const { getRows } = await renderOptions({ tokenEmoji: '🚂' });

    await selectOption('Token: change for everyone');
    await pressButton('Save');

    expect(await getRows('Person')).toMatchObject([{ tokenEmoji: null }, { tokenEmoji: null }]);
  });

  test('keeps the choice after a failed save', async () => {
    const { services } = await renderOptions();
    services.interceptSql = failSql();

    await toggleSwitch('Quiet');
    await pressButton('Save');

    expect(screen.getByText(/^This was not saved/)).toBeOnTheScreen();
    expect(getSwitch('Quiet')).toBeChecked();
  });
});

describe('Add behaviour', () => {
  const buildFullList = (personId: string) =>
    [...'ABCDEF'].map((name) => buildBehavior({ personId, name }));
  const conflicts = { behaviors: [...buildFullList('mia'), buildBehavior({ personId: 'leo' })] };

  async function saveName(name: string) {
    await enterText('Name', name);
    await pressButton('Save');
  }

  test('adds one of the chosen kind for everyone', async () => {
    const { getRows } = await renderFormForEveryone('Add behaviour');
    await selectOption('Logs a setback');

    await saveName('Shouting');

    expect(await getRows('Behavior')).toMatchObject(
      PEOPLE.map(({ id }) => ({ personId: id, kind: 'setback', name: 'Shouting' })),
    );
  });

  test('names the people who have no room or already have the name', async () => {
    await renderFormForEveryone('Add behaviour', conflicts);

    await saveName('waits');

    expect(getHeading('Add it for 1 person?')).toBeOnTheScreen();
    expect(screen.getByText(/^Mia has no room .* Leo already has /)).toBeOnTheScreen();
  });

  test('adds it for the others after confirmation', async () => {
    const { getRows } = await renderFormForEveryone('Add behaviour', conflicts);
    await saveName('waits');

    await pressButton('Add');

    expect((await getRows('Behavior')).slice(conflicts.behaviors.length)).toMatchObject([
      { personId: 'ava', name: 'waits' },
    ]);
  });

  test('names a person who has no room while the others already have the name', async () => {
    const behaviors = [...conflicts.behaviors, buildBehavior({ personId: 'ava' })];
    await renderFormForEveryone('Add behaviour', { behaviors });

    await saveName('Waits');

    expect(screen.getByText(/^Mia has no room/)).toBeOnTheScreen();
  });

  test('says at once if no one has room', async () => {
    const behaviors = PEOPLE.flatMap(({ id }) => buildFullList(id));

    await renderFormForEveryone('Add behaviour', { behaviors });

    expect(screen.getByText(/^Mia, Leo and Ava have no room/)).toBeOnTheScreen();
  });
});

describe('Set goal', () => {
  test('names a single selected person', async () => {
    await renderPeople({ people: PEOPLE });
    await pressButton('Select');
    await toggleCheckbox(/^Leo,/);
    await pressButton('More');

    await pressButton('Set goal');

    expect(screen.getByText('For Leo')).toBeOnTheScreen();
  });

  test('names no one while the list has one person', async () => {
    await renderNewGoal();

    expect(screen.queryByText('For Mia')).not.toBeOnTheScreen();
  });

  test('offers the rewards that everyone has', async () => {
    const bubbles = { text: 'Bubbles', emoji: null };
    const puzzle = { text: 'Puzzle', emoji: null };
    const rewardLists = { mia: [puzzle, bubbles], leo: [bubbles], ava: [bubbles, puzzle] };

    await renderFormForEveryone('Set goal', { rewardLists });

    expect(screen.getByLabelText('Choose a reward')).toHaveTextContent('Bubbles');
  });
});
