import { screen, userEvent, within } from '@testing-library/react-native';

import { buildGroup, buildPerson } from '../../dev/fixtures/builders';
import { getButton, getField, getProgressBar, listCardNames } from '../support/elements';
import { renderApp } from '../support/renderApp';
import { renderNewPerson, renderPeople } from '../support/renderScreens';
import {
  addStar,
  enterText,
  openBoard,
  pressButton,
  savePerson,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
} from '../support/userActions';

async function saveAndAddAnother(name: string) {
  await enterText('Name', name);
  await pressButton('Save and add another');
}

test('a first person, goal and star take 6 taps from an empty start', async () => {
  await renderApp();

  await pressButton('Add person');
  await enterText('Name', 'Mia');
  await pressButton('Save');
  await openBoard('Mia');
  await pressButton('Set a goal');
  await enterText('Title', 'Bedtime');
  await pressButton('Save goal');
  await addStar();

  expect(getProgressBar()).toHaveAccessibleName('Bedtime, 1 of 5 stars');
});

describe('"Save and add another"', () => {
  test('saves and empties the form', async () => {
    await renderNewPerson();

    await saveAndAddAnother('Mia');

    expect(screen.getByText('Mia was added.')).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('');
  });

  test('carries the options over, and not the avatar', async () => {
    const { getRows } = await renderNewPerson();
    await selectOption('🦊');
    await pressButton('Options');
    await toggleSwitch('Quiet');
    await selectOption('🍓');

    await saveAndAddAnother('Mia');
    await savePerson('Leo');

    expect((await getRows('Person'))[1]).toMatchObject({
      isFeedbackMuted: 1,
      tokenEmoji: '🍓',
      avatarEmoji: null,
    });
  });

  test('leaves the Options row showing what is set', async () => {
    await renderNewPerson();
    await pressButton('Options');
    await toggleSwitch('Stars only');
    await toggleCheckbox('Saturday');
    await toggleCheckbox('Sunday');
    await pressButton('Options');

    await saveAndAddAnother('Mia');

    expect(getButton('Options')).toHaveTextContent(/Stars only · Mon, Tue, Wed, Thu, Fri$/);
  });

  test('is followed by the list when the empty form is saved', async () => {
    await renderNewPerson();
    await saveAndAddAnother('Mia');
    await saveAndAddAnother('Leo');

    await pressButton('Save');

    expect(listCardNames()).toEqual(['Mia', 'Leo']);
  });

  test('is followed by an error when a changed form is saved without a name', async () => {
    await renderNewPerson();
    await saveAndAddAnother('Mia');
    await selectOption('🦊');

    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});

test('each person who is added while a group is showing joins it', async () => {
  const people = [buildPerson(), buildPerson({ name: 'Leo' })];
  await renderPeople({ people, groups: [buildGroup()] });
  await selectOption(/^Red table/);
  await pressButton('Add person');

  await saveAndAddAnother('Ava');
  await savePerson('Sam');

  expect(listCardNames()).toEqual(['Mia', 'Ava', 'Sam']);
});

test('a token that is not one emoji keeps the options open with its error', async () => {
  await renderNewPerson();
  await pressButton('Options');
  await userEvent.press(within(getField('Token')).getByRole('radio', { name: 'Type an emoji' }));
  await enterText('Your own emoji', 'abc');

  await pressButton('Options');

  expect(screen.getByText('Enter one emoji, or leave this empty.')).toBeOnTheScreen();
});
