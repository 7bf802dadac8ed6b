import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildGoal, buildStars } from '../../dev/fixtures/builders';
import { HIGH_CONTRAST_PALETTES } from '../../src/theme/palettes/highContrast';
import { SOFT_PALETTES } from '../../src/theme/palettes/soft';
import { setSystemColorScheme } from '../support/device';
import {
  getBackgroundColor,
  getButton,
  getCard,
  getField,
  getHeading,
  getModal,
  getRadio,
  getSlider,
  getSwitch,
} from '../support/elements';
import { renderSettings } from '../support/renderScreens';
import {
  addStar,
  deleteAllData,
  enterText,
  goBack,
  performAction,
  pressButton,
  savePerson,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

const getScreenColor = () => getBackgroundColor(getHeading('Appearance'));

describe('the volumes', () => {
  test('change independently and persist', async () => {
    const { restartApp } = await renderSettings();
    await performAction(getSlider('Star volume'), 'decrement');
    await performAction(getSlider('Setback volume'), 'increment');

    await restartApp();
    await pressButton('Settings');

    expect(getSlider('Star volume')).toHaveAccessibilityValue({ now: 70 });
    expect(getSlider('Setback volume')).toHaveAccessibilityValue({ now: 40 });
    expect(getSlider('Celebration volume')).toHaveAccessibilityValue({ now: 80 });
  });

  test.each([
    [0, 5, 'decrement'],
    [100, 95, 'increment'],
  ])('stop at %i', async (expectedVolume, starVolume, actionName) => {
    await renderSettings({ settings: { starVolume } });

    await performAction(getSlider('Star volume'), actionName);

    expect(getSlider('Star volume')).toHaveAccessibilityValue({ now: expectedVolume });
  });

  test('apply to the next entry', async () => {
    const { audio } = await renderSettings();
    await performAction(getSlider('Star volume'), 'decrement');
    await goBack();

    await addStar();

    expect(audio.playCalls).toMatchObject([{ cue: 'star', volume: 0.7 }]);
  });

  test('each have a preview', async () => {
    const { audio } = await renderSettings({
      settings: { starVolume: 10, setbackVolume: 20, celebrationVolume: 100 },
    });

    await pressButton('Play star sound');
    await pressButton('Play setback sound');
    await pressButton('Play celebration sound');

    expect(audio.playCalls).toMatchObject([
      { cue: 'star', volume: 0.1 },
      { cue: 'setback', volume: 0.2 },
      { cue: 'celebration', volume: 1 },
    ]);
  });

  test('have no preview at 0', async () => {
    await renderSettings({ settings: { setbackVolume: 0 } });

    expect(getButton('Play setback sound')).toBeDisabled();
  });
});

describe('the theme', () => {
  test.each([
    ['System', '#1a1033'],
    ['Light', '#fafafa'],
  ])('%s has the background %s on a device in dark mode', async (optionName, expectedColor) => {
    setSystemColorScheme('dark');
    await renderSettings();

    await selectOption(optionName);

    expect(getScreenColor()).toBe(expectedColor);
  });

  test('applies to native views', async () => {
    const { services } = await renderSettings();

    await selectOption('Dark');

    expect(services.colorScheme).toBe('dark');
  });
});

describe('Colours', () => {
  test.each([
    ['Soft', 'light', SOFT_PALETTES],
    ['Soft', 'dark', SOFT_PALETTES],
    ['High contrast', 'light', HIGH_CONTRAST_PALETTES],
    ['High contrast', 'dark', HIGH_CONTRAST_PALETTES],
  ] as const)('%s applies at once in the %s theme and persists', async (title, theme, palettes) => {
    const { restartApp } = await renderSettings({ settings: { theme } });

    await selectOption(`Colours: ${title}`);
    expect(getScreenColor()).toBe(palettes[theme].background);

    await restartApp();
    await pressButton('Settings');
    expect(getScreenColor()).toBe(palettes[theme].background);
  });

  test('is reset by the wipe', async () => {
    await renderSettings({ settings: { palette: 'soft' } });

    await deleteAllData();
    await pressButton('Settings');

    expect(getRadio('Colours: Standard')).toBeChecked();
    expect(getScreenColor()).toBe('#fafafa');
  });
});

describe('Font', () => {
  const FONTS = [
    ['Lexend', 'Lexend_400Regular'],
    ['Atkinson Hyperlegible', 'AtkinsonHyperlegible_400Regular'],
  ];
  const getBodyText = () => screen.getByText(/^Sounds stay off/);

  test.each(FONTS)('%s applies at once and persists', async (title, fontFamily) => {
    const { restartApp } = await renderSettings();

    await selectOption(`Font: ${title}`);
    expect(getBodyText()).toHaveStyle({ fontFamily });

    await restartApp();
    await pressButton('Settings');
    expect(getBodyText()).toHaveStyle({ fontFamily });
  });

  test.each(FONTS)('%s is previewed before it is chosen', async (title, fontFamily) => {
    await renderSettings();

    expect(within(getRadio(`Font: ${title}`)).getByText('10 stars')).toHaveStyle({ fontFamily });
  });

  test('is reset by the wipe', async () => {
    await renderSettings({ settings: { font: 'lexend' } });

    await deleteAllData();
    await pressButton('Settings');

    expect(getRadio('Font: Standard')).toBeChecked();
    expect(getBodyText()).toHaveStyle({ fontFamily: 'InstrumentSans_400Regular' });
  });
});

test.each([
  ['that silent mode mutes the sounds', /while your phone is on silent/],
  ['that no data is collected', /Nothing is collected, sold or shared/],
  ['that a lost phone loses the history', /lost or replaced, the history goes with it/],
  ['the app version', /^Starnook \d+\.\d+\.\d+$/],
])('Settings states %s', async (_description, expectedText) => {
  await renderSettings();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function renderWipeDialog() {
    const app = await renderSettings({ entries: buildStars(2), goals: [buildGoal()] });
    await pressButton('Delete all data');
    return app;
  }

  test('says what will be removed', async () => {
    await renderWipeDialog();

    expect(getModal()).toHaveTextContent(/This removes 1 person, 2 entries and 1 goal/);
  });

  test.each(['', 'delete', 'DELET', 'DELETE ALL'])('stays disabled for "%s"', async (text) => {
    await renderWipeDialog();

    await enterText('Type DELETE to confirm', text);

    expect(getButton('Delete all data')).toBeDisabled();
  });

  test('ignores spaces around DELETE', async () => {
    await renderWipeDialog();

    await enterText('Type DELETE to confirm', ' DELETE ');

    expect(getButton('Delete all data')).toBeEnabled();
  });

  test('turns autocorrect off', async () => {
    await renderWipeDialog();

    expect(getField('Type DELETE to confirm')).toHaveProp('autoCorrect', false);
  });

  test('can be cancelled after DELETE is typed', async () => {
    const { getRows } = await renderWipeDialog();
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButton('Cancel');

    expect(await getRows('Entry')).toHaveLength(2);
  });

  test('leaves an app that works without a restart', async () => {
    await renderSettings();
    await deleteAllData();

    await pressButton('Add person');
    await savePerson('Leo');
    await addStar();

    expect(getCard('Leo')).toHaveAccessibleName('Leo, Net +1, 1-day streak');
  });
});

test('Privacy shows the full statement', async () => {
  await renderSettings();

  await pressButton('Privacy');

  for (const title of [
    'What is stored',
    'Nothing is sent',
    'No backup',
    'Who can see it',
    'Deleting',
  ]) {
    expect(getHeading(title)).toBeOnTheScreen();
  }
});

test('a VoiceOver double tap on a muted volume is handled and changes nothing', async () => {
  await renderSettings({ settings: { setbackVolume: 0 } });
  const slider = getSlider('Setback volume');

  await fireEvent(slider, 'accessibilityTap');

  expect(slider).toHaveProp('onAccessibilityTap');
  expect(slider).toHaveAccessibilityValue({ now: 0 });
});

test('the native switch of Reduce motion shows the value that its row sets', async () => {
  await renderSettings();

  await toggleSwitch('Reduce motion');

  const [nativeSwitch] = getSwitch('Reduce motion').queryAll(({ type }) => /Switch$/.test(type));
  expect(nativeSwitch?.props.value ?? nativeSwitch?.props.on).toBe(true);
});
