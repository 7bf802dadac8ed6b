import { screen, within } from '@testing-library/react-native';

import { buildPerson, buildStars } from '../../dev/fixtures/builders';
import {
  getBackgroundColor,
  getCard,
  getField,
  getHeading,
  listButtonNames,
  listCardNames,
} from '../support/elements';
import {
  renderBoard,
  renderHistory,
  renderNewPerson,
  renderPeople,
  renderSummary,
} from '../support/renderScreens';
import {
  addStar,
  enterText,
  openBoard,
  openCardSheet,
  pressButton,
  savePerson,
  selectOption,
} from '../support/userActions';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('the name', () => {
  test.each([
    ['is trimmed', '  Mia  ', 'Mia'],
    ['has control characters replaced by spaces', 'Mia\tRose\u0000Lee', 'Mia Rose Lee'],
    [
      'is saved whole with 29 letters and a family emoji',
      'a'.repeat(29) + FAMILY_EMOJI,
      'a'.repeat(29) + FAMILY_EMOJI,
    ],
  ])('%s', async (_description, text, expectedName) => {
    const { getRows } = await renderNewPerson();

    await savePerson(text);

    expect(await getRows('Person')).toMatchObject([{ name: expectedName }]);
  });

  test('cannot be only spaces', async () => {
    await renderNewPerson();

    await savePerson('   ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('gets an inline error at 31 letters, and is not truncated', async () => {
    const { getRows } = await renderNewPerson();

    await savePerson('W'.repeat(31));

    expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('W'.repeat(31));
    expect(await getRows('Person')).toEqual([]);
  });

  test('may duplicate another', async () => {
    await renderNewPerson({ people: [buildPerson()] });

    await savePerson('Mia');

    expect(listCardNames()).toEqual(['Mia', 'Mia']);
  });
});

describe('a name with markup and template syntax is shown verbatim', () => {
  const name = "O'Neil <b>&{{count}} $t(x)";
  const people = [buildPerson({ name })];

  test('in the Board’s header', async () => {
    await renderBoard({ people });

    expect(getHeading(name)).toBeOnTheScreen();
  });

  test('in History’s header', async () => {
    await renderHistory({ people });

    expect(getHeading(/history$/)).toHaveTextContent(`${name}’s history`);
  });

  test('in the toast', async () => {
    await renderBoard({ people });

    await addStar();

    expect(screen.getByText(/^Star for /)).toHaveTextContent(`Star for ${name}`);
  });

  test('in the buttons’ labels', async () => {
    await renderBoard({ people });

    expect(listButtonNames(/^(Add star|Log setback)/)).toEqual([
      `Add star for ${name}, today 0`,
      `Log setback for ${name}, today 0`,
    ]);
  });

  test('in the Summary', async () => {
    await renderSummary({ people });

    expect(getHeading(name)).toBeOnTheScreen();
  });
});

describe('the colour', () => {
  test('has 8 choices', async () => {
    await renderNewPerson();

    expect(within(getField('Colour')).getAllByRole('radio')).toHaveLength(8);
  });

  test('fills the card’s avatar and the Board’s header', async () => {
    await renderNewPerson();
    await selectOption('Sky');

    await savePerson('Mia');

    const initial = within(getCard('Mia')).getByText('M', { includeHiddenElements: true });
    expect(getBackgroundColor(initial)).toBe('#7dd3fc');
    await openBoard('Mia');
    expect(getBackgroundColor(getHeading('Mia'))).toBe('#7dd3fc');
  });
});

describe('the avatar', () => {
  test('can be chosen from the grid', async () => {
    await renderNewPerson();
    await selectOption('🦊');

    await savePerson('Mia');

    expect(getCard('Mia')).toHaveTextContent(/🦊/);
  });

  test.each(['🇬🇧', '👍🏽', FAMILY_EMOJI])('can be the typed emoji %s', async (avatarEmoji) => {
    const { getRows } = await renderNewPerson();
    await selectOption('Type an emoji');
    await enterText('Your own emoji', avatarEmoji);

    await savePerson('Mia');

    expect(await getRows('Person')).toMatchObject([{ avatarEmoji }]);
  });

  test.each(['a', '7', '🦊🦊'])('cannot be %s', async (text) => {
    const { getRows } = await renderNewPerson();
    await selectOption('Type an emoji');
    await enterText('Your own emoji', text);

    await savePerson('Mia');

    expect(screen.getByText('Enter one emoji, or leave this empty.')).toBeOnTheScreen();
    expect(await getRows('Person')).toEqual([]);
  });
});

test('Edit renames the person and keeps their entries', async () => {
  await renderPeople({ entries: buildStars(2) });
  await openCardSheet('Mia');
  await pressButton('Edit');
  expect(getField('Name')).toHaveDisplayValue('Mia');

  await savePerson('Amelia');

  expect(listButtonNames(/, Net /)).toEqual(['Amelia, Net +2, 1-day streak']);
});
