import { screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { Platform, StatusBar } from 'react-native';

import type { Settings } from '../../src/domain/settings';
import { renderBoard, renderPeople, renderSettings } from '../support/renderScreens';
import { goBack, selectOption } from '../support/userActions';

const mockSetNavigationBarStyle = jest.fn((_style: string) => Promise.resolve());

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const navigationBarModule = {
    setStyle: (style: string) => mockSetNavigationBarStyle(style),
    setHidden: () => Promise.resolve(),
  };
  return {
    ...expo,
    isRunningInExpoGo: jest.fn(),
    requireNativeModule: (name: string) =>
      name === 'ExpoNavigationBar' ? navigationBarModule : expo.requireNativeModule(name),
  };
});

beforeEach(() => jest.mocked(isRunningInExpoGo).mockReturnValue(false));

/** Returns the `statusBarStyle` that each native screen received, from the bottom of the stack. */
function listStatusBarStyles() {
  return screen.container
    .queryAll((element) => element.type === 'RNSScreen')
    .map((element) => element.props.statusBarStyle);
}

describe('the status bar', () => {
  test.each<[Partial<Settings>, string]>([
    [{ theme: 'light', palette: 'standard' }, 'dark'],
    [{ theme: 'light', palette: 'soft' }, 'dark'],
    [{ theme: 'light', palette: 'highContrast' }, 'light'],
    [{ theme: 'dark', palette: 'standard' }, 'light'],
  ])('with %j has %s content', async (settings, expectedStyle) => {
    await renderPeople({ settings });

    expect(listStatusBarStyles()).toEqual([expectedStyle]);
  });

  test('has dark content on the Board’s pastel header in the dark theme', async () => {
    await renderBoard({ settings: { theme: 'dark' } });

    expect(listStatusBarStyles()).toEqual(['light', 'dark']);
  });

  test('follows a new palette on a screen that was covered', async () => {
    await renderSettings();

    await selectOption('Colours: High contrast');
    await goBack();

    expect(listStatusBarStyles()).toEqual(['light']);
  });

  test('is set without the screen option in Expo Go', async () => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);
    const pushStackEntry = jest.spyOn(StatusBar, 'pushStackEntry');

    await renderPeople({ settings: { theme: 'dark' } });

    expect(listStatusBarStyles()).toEqual([undefined]);
    expect(pushStackEntry).toHaveBeenCalledWith(
      expect.objectContaining({ barStyle: 'light-content' }),
    );
  });
});

if (Platform.OS === 'android') {
  test('the navigation bar’s buttons follow the app’s theme', async () => {
    await renderSettings({ settings: { theme: 'light' } });

    await selectOption('Dark');

    expect(mockSetNavigationBarStyle).toHaveBeenLastCalledWith('light');
  });
}
