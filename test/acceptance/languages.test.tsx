import { screen } from '@testing-library/react-native';

import { buildGoal, buildPerson, buildStars } from '../../dev/fixtures/builders';
import { setAppState } from '../support/device';
import { getButton, getField, getHeading } from '../support/elements';
import { renderApp } from '../support/renderApp';
import {
  renderHistory,
  renderNewPerson,
  renderPeople,
  renderSettings,
} from '../support/renderScreens';
import { addStar, enterText, pressButton } from '../support/userActions';

const RIGHT_TO_LEFT_PATTERN = /\p{Script=Arabic}/u;
const ISOLATE_PATTERN = /\u2068[^\u2068\u2069]*\u2069/g;

async function switchToBackgroundAndResume() {
  await setAppState('background');
  await setAppState('active');
}

/** Returns each text on the screen whose right-to-left part can reorder the words around it. */
function listUnisolatedTexts() {
  return screen.container
    .queryAll((element) => element.type === 'Text')
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''))
    .filter((text) => {
      const outerText = text.replaceAll(ISOLATE_PATTERN, '');
      return RIGHT_TO_LEFT_PATTERN.test(outerText) && /[a-z\d]/i.test(outerText);
    });
}

describe('the interface language', () => {
  test.each([
    ['de-DE', 'Einstellungen', 'Dienstag, 10. März'],
    ['de-AT', 'Einstellungen', 'Dienstag, 10. März'],
    ['es-MX', 'Ajustes', 'martes, 10 de marzo'],
    ['en-US', 'Settings', 'Tuesday, March 10'],
  ])('under %s has "%s" and the date "%s"', async (locale, buttonName, date) => {
    await renderPeople({ locale });

    expect(getButton(buttonName)).toBeOnTheScreen();
    expect(screen.getByText(date)).toBeOnTheScreen();
  });

  test.each([
    ['en-US', 'Colors'],
    ['en-GB', 'Colours'],
    ['en-AU', 'Colours'],
    ['fr-FR', 'Colours'],
  ])('under %s spells "%s"', async (locale, expectedText) => {
    await renderSettings({ locale });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is the first supported one in the phone’s list, for dates too', async () => {
    const { clock, restartApp } = await renderPeople({ locale: 'fr-CH' });
    clock.secondaryLocales = ['it-CH', 'de-CH', 'en-GB'];

    await restartApp();

    expect(getButton('Einstellungen')).toBeOnTheScreen();
    expect(screen.getByText('Dienstag, 10. März')).toBeOnTheScreen();
  });

  test('changes on resume and keeps the screen and its draft', async () => {
    const { clock } = await renderNewPerson();
    await enterText('Name', 'Mia');
    clock.locale = 'de-DE';

    await switchToBackgroundAndResume();

    expect(getButton('Speichern')).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Mia');
  });

  test('leaves DELETE as the word to type', async () => {
    await renderPeople({ locale: 'es-ES' });
    await pressButton('Ajustes');
    await pressButton('Eliminar todo');

    await enterText('Escribe DELETE para confirmar', 'DELETE');

    expect(getButton('Eliminar todo')).toBeEnabled();
  });
});

test.each(['fa-IR', 'ar-EG', 'th-TH'])(
  'under %s a star is stored with a Gregorian day in ASCII',
  async (locale) => {
    const { getRows } = await renderPeople({ locale });

    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ localDay: '2026-03-10', localTime: '16:30' }]);
  },
);

describe.each([
  ['the name مريم and the goal قراءة', { locale: 'en-GB', name: 'مريم', title: 'قراءة' }],
  ['dates under ar-EG', { locale: 'ar-EG', name: 'Mia', title: 'Reading' }],
])('%s', (_description, { locale, name, title }) => {
  const personId = buildPerson().id;
  const options = {
    locale,
    people: [buildPerson({ id: personId, name })],
    goals: [buildGoal({ title })],
    entries: buildStars(1),
  };

  test.each<[string, (string | RegExp)[]]>([
    ['the list', []],
    ['Goals', [/, Net /, 'Goals']],
    ['History', [/, Net /, 'History']],
    ['Patterns', [/, Net /, 'History', 'Patterns']],
    ['Summary', [/, Net /, 'History', 'Summary']],
  ])('cannot reorder a sentence on %s', async (_screenName, path) => {
    await renderApp(options);

    for (const buttonName of path) await pressButton(buttonName);

    expect(listUnisolatedTexts()).toEqual([]);
  });
});

test('a header that starts with a right-to-left name keeps the interface’s direction', async () => {
  await renderHistory({ people: [buildPerson({ id: 'mia', name: 'مريم' })] });

  expect(getHeading('\u200E\u2068مريم\u2069’s history')).toBeOnTheScreen();
});
