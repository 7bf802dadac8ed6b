import { screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildGoal,
  buildPerson,
  buildSetbacks,
  buildStars,
} from '../../dev/fixtures/builders';
import {
  getButton,
  getCard,
  getHeading,
  getModal,
  listButtonNames,
  listCardNames,
} from '../support/elements';
import { buildDailyStars, buildPastGoal, buildPupils } from '../support/recordBuilders';
import { renderApp } from '../support/renderApp';
import { renderNewPerson, renderPeople, renderSettings } from '../support/renderScreens';
import {
  addStar,
  enterText,
  goBack,
  longPressCard,
  openCardSheet,
  pressButton,
  savePerson,
} from '../support/userActions';

const people = [buildPerson(), buildPerson({ name: 'Leo' }), buildPerson({ name: 'Amara' })];

describe('First run', () => {
  test('leads through Person Edit to the list', async () => {
    await renderApp();

    await pressButton('Add person');
    await savePerson('Mia');

    expect(getCard('Mia')).toHaveAccessibleName('Mia, Net 0, No streak');
  });

  test('links to Settings', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  test('shows today’s net, the streak and the active goal’s progress', async () => {
    await renderPeople({
      entries: [...buildDailyStars('2026-03-09'), ...buildStars(3), ...buildSetbacks(1)],
      goals: [buildGoal()],
    });

    expect(getCard('Mia')).toHaveTextContent(/Net \+2.*2-day streak.*3 \/ 5 stars/);
    expect(getCard('Mia')).toHaveAccessibleName(
      'Mia, Net +2, 2-day streak, Morning routine, 3 of 5 stars',
    );
  });

  test('shows the net and the streak beside a name of 30 wide letters', async () => {
    const name = 'W'.repeat(30);
    await renderNewPerson();
    await savePerson(name);

    await addStar();

    expect(getCard(name)).toHaveTextContent(/W{30}.*Net \+1.*1-day streak/);
  });

  test('offers Edit, Behaviours, Archive and Delete on a long press', async () => {
    await renderPeople();

    await longPressCard('Mia');

    expect(listButtonNames(/./)).toEqual(['Close', 'Edit', 'Behaviours', 'Archive', 'Delete']);
  });
});

describe('the order of people', () => {
  test('does not follow the score', async () => {
    await renderPeople({
      people,
      entries: [...buildSetbacks(2), ...buildStars(9, { personId: 'leo' })],
    });

    expect(listCardNames()).toEqual(['Mia', 'Leo', 'Amara']);
  });

  test.each([
    ['Move up', ['Leo', 'Mia', 'Amara']],
    ['Move down', ['Mia', 'Amara', 'Leo']],
  ])('changes with %s and persists', async (buttonName, expectedNames) => {
    const { restartApp } = await renderPeople({ people });
    await openCardSheet('Leo');

    await pressButton(buttonName);
    expect(listCardNames()).toEqual(expectedNames);

    await restartApp();
    expect(listCardNames()).toEqual(expectedNames);
  });

  test.each([
    ['Move up', 'first', 'Mia'],
    ['Move down', 'last', 'Amara'],
  ])('disables %s for the %s person', async (buttonName, _position, name) => {
    await renderPeople({ people });

    await openCardSheet(name);

    expect(getButton(buttonName)).toBeDisabled();
  });
});

describe('archiving', () => {
  test('hides the person and keeps their entries', async () => {
    const { getRows } = await renderPeople({ people, entries: buildStars(2) });
    await openCardSheet('Mia');

    await pressButton('Archive');

    expect(listCardNames()).toEqual(['Leo', 'Amara']);
    expect(await getRows('Entry')).toHaveLength(2);
  });

  test('is reversed by Restore in Settings', async () => {
    await renderSettings({ people: [buildPerson({ archived: true })], entries: buildStars(2) });
    await pressButton('Archived people, 1');

    await pressButton('Restore Mia');

    expect(getHeading('No one is archived')).toBeOnTheScreen();
    await goBack();
    await goBack();
    expect(getCard('Mia')).toHaveAccessibleName('Mia, Net +2, 1-day streak');
  });

  test('the last person leaves a message that links to the archived people', async () => {
    await renderPeople();
    await openCardSheet('Mia');

    await pressButton('Archive');

    expect(getHeading('Everyone is archived')).toBeOnTheScreen();
    await pressButton('Archived people');
    expect(getButton('Restore Mia')).toBeOnTheScreen();
  });
});

describe('deleting a person', () => {
  async function renderDeleteDialog() {
    const app = await renderPeople({
      people,
      entries: [...buildStars(2), buildEntry({ personId: 'leo' })],
      goals: [buildGoal()],
    });
    await openCardSheet('Mia');
    await pressButton('Delete');
    return app;
  }

  test('first says what will be removed', async () => {
    await renderDeleteDialog();

    expect(getModal()).toHaveTextContent(/This removes Mia, 2 entries and 1 goal\./);
  });

  test('removes their entries and goals, and no one else’s', async () => {
    const { getRows } = await renderDeleteDialog();

    await pressButton('Delete');

    expect(listCardNames()).toEqual(['Leo', 'Amara']);
    expect(await getRows('Entry')).toMatchObject([{ personId: 'leo' }]);
    expect(await getRows('Goal')).toEqual([]);
  });

  test('is offered on Archived people', async () => {
    const { getRows } = await renderSettings({
      people: [buildPerson({ archived: true }), buildPerson({ name: 'Leo' })],
      entries: buildStars(2),
    });
    await pressButton('Archived people, 1');
    await pressButton('Delete Mia');
    expect(getModal()).toHaveTextContent(/This removes Mia, 2 entries and 0 goals\./);

    await pressButton('Delete');

    expect(getHeading('No one is archived')).toBeOnTheScreen();
    expect(await getRows('Person')).toMatchObject([{ name: 'Leo' }]);
  });

  test('can be cancelled', async () => {
    await renderDeleteDialog();

    await pressButton('Cancel');

    expect(listCardNames()).toEqual(['Mia', 'Leo', 'Amara']);
  });
});

describe('search', () => {
  const thirteenPeople = [
    buildPerson({ name: 'Émile' }),
    ...buildPupils(11),
    buildPerson({ name: 'Zoë' }),
  ];

  test('is absent with 12 people', async () => {
    await renderPeople({ people: buildPupils(12) });

    expect(screen.queryByLabelText('Search people')).not.toBeOnTheScreen();
  });

  test.each([
    ['ZOE', 'Zoë'],
    ['emi', 'Émile'],
    ['mïle', 'Émile'],
  ])('ignores case and accents: %s finds %s', async (query, expectedName) => {
    await renderPeople({ people: thirteenPeople });

    await enterText('Search people', query);

    expect(listCardNames()).toEqual([expectedName]);
  });

  test('says that no one matches until it is cleared', async () => {
    await renderPeople({ people: thirteenPeople });

    await enterText('Search people', 'Xavier');
    expect(getHeading('No one by that name')).toBeOnTheScreen();

    await pressButton('Clear search');
    expect(getCard('Émile')).toBeOnTheScreen();
  });

  const archivedZola = buildPerson({ name: 'Zola', archived: true });

  test('says that the only match is archived, and links to the archived people', async () => {
    await renderPeople({ people: [...thirteenPeople, archivedZola] });

    await enterText('Search people', 'zola');

    expect(getHeading('Zola is archived')).toBeOnTheScreen();
    await pressButton('Archived people');
    expect(getButton('Restore Zola')).toBeOnTheScreen();
  });

  test('names an archived match below the active ones', async () => {
    await renderPeople({ people: [...thirteenPeople, archivedZola] });

    await enterText('Search people', 'zo');

    expect(listCardNames()).toEqual(['Zoë']);
    expect(getButton('Zola is archived')).toBeOnTheScreen();
  });

  test('ends when a person is added', async () => {
    await renderPeople({ people: thirteenPeople });
    await enterText('Search people', 'zo');

    await pressButton('Add person');
    await savePerson('Harry');

    expect(getCard('Harry')).toBeOnTheScreen();
  });

  test('does not return after the list has shrunk to 12 people and grown again', async () => {
    await renderPeople({ people: thirteenPeople });
    await enterText('Search people', 'zo');
    await openCardSheet('Zoë');
    await pressButton('Archive');

    await pressButton('Add person');
    await savePerson('Harry');

    expect(getCard('Harry')).toBeOnTheScreen();
  });

  test('makes Move up pass the previous match', async () => {
    await renderPeople({ people: [buildPerson({ name: 'Zola' }), ...thirteenPeople] });
    await enterText('Search people', 'zo');
    await openCardSheet('Zoë');

    await pressButton('Move up');

    expect(listCardNames()).toEqual(['Zoë', 'Zola']);
  });

  test('makes Select none keep the selected people whom it hides', async () => {
    await renderPeople({ people: thirteenPeople });
    await pressButton('Select');
    await pressButton('Select all');
    await enterText('Search people', 'zo');

    await pressButton('Select none');

    expect(getHeading('12 selected')).toBeOnTheScreen();
  });
});

test('the list of one person has no control for a class', async () => {
  await renderPeople();

  expect(listButtonNames(/./)).toEqual([
    'Settings',
    'Add person',
    'Mia, Net 0, No streak',
    'Add star for Mia, today 0',
  ]);
});

test('the sheet of a card leads to the person’s behaviours', async () => {
  await renderPeople();
  await openCardSheet('Mia');

  await pressButton('Behaviours');

  expect(getHeading(/behaviours/i)).toBeOnTheScreen();
});

test('the sheet of a card restarts its achieved goal', async () => {
  await renderPeople({ goals: [buildPastGoal('2026-03-09')] });
  await openCardSheet('Mia');

  await pressButton('Start again');

  expect(getCard('Mia')).toHaveAccessibleName(/, 0 of 5 stars$/);
});
