import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { buildStars } from '../../dev/fixtures/builders';
import { performEscapeGesture, pressAndroidBack } from '../support/device';
import { getButton, getHeading, listEntryRows, queryModal } from '../support/elements';
import { buildPupils } from '../support/recordBuilders';
import { advanceTime } from '../support/renderApp';
import {
  renderBoard,
  renderHistory,
  renderNewPerson,
  renderPeople,
  renderSettings,
} from '../support/renderScreens';
import {
  addStar,
  deleteAllData,
  enterText,
  goBack,
  openCardSheet,
  performAction,
  pressButton,
} from '../support/userActions';

describe('a render error', () => {
  /** "Add missed entry" reads the clock while it renders. */
  async function renderFailingScreen() {
    const { clock } = await renderHistory();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const getTimeZone = jest.spyOn(clock, 'getTimeZone').mockImplementation(() => {
      throw new Error('getTimeZone failed');
    });
    await pressButton(/^Add missed entry/);
    return { restoreClockMock: () => getTimeZone.mockRestore() };
  }

  test('shows the error screen', async () => {
    await renderFailingScreen();

    expect(getHeading('This screen could not be shown')).toBeOnTheScreen();
  });

  test('clears on Retry once the cause is gone', async () => {
    const { restoreClockMock } = await renderFailingScreen();
    restoreClockMock();

    await pressButton('Retry');

    expect(getHeading('Add missed entry')).toBeOnTheScreen();
  });

  test('leaves the previous screen usable', async () => {
    await renderFailingScreen();

    await goBack();

    expect(getHeading('Mia’s history')).toBeOnTheScreen();
  });
});

test('the screen reader’s escape gesture closes a sheet', async () => {
  await renderBoard();
  await pressButton('Note');

  await performEscapeGesture();

  expect(queryModal()).not.toBeOnTheScreen();
});

test('a sheet that opens another screen leaves the screen reader’s focus there', async () => {
  const { services } = await renderPeople();
  await openCardSheet('Mia');

  await pressButton('Edit');
  await advanceTime(1000);

  expect(services.focusedElements).toEqual([]);
});

test('an announcement waits for the one that is being spoken', async () => {
  await renderBoard();

  await addStar();

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Star for Mia',
    { queue: true },
  );
});

// BackHandler is a no-op under the iOS preset.
if (Platform.OS === 'android') {
  describe('Android Back', () => {
    test('returns one screen at a time', async () => {
      await renderHistory();

      await pressAndroidBack();
      expect(getHeading('Mia')).toBeOnTheScreen();

      await pressAndroidBack();
      expect(getHeading('People')).toBeOnTheScreen();
    });

    test('closes a sheet and stays on the screen', async () => {
      await renderBoard();
      await pressButton('Note');

      await pressAndroidBack();

      expect(queryModal()).not.toBeOnTheScreen();
      expect(getHeading('Mia')).toBeOnTheScreen();
    });

    test('cancels a dialog', async () => {
      await renderHistory({ entries: buildStars(1) });
      await performAction(getButton('Star at 12:00'), 'delete');

      await pressAndroidBack();

      expect(listEntryRows()).toEqual(['Star at 12:00']);
    });

    test('asks before it discards a form’s changes', async () => {
      await renderNewPerson();
      await enterText('Name', 'Mia');

      await pressAndroidBack();

      expect(getHeading('Discard changes?')).toBeOnTheScreen();
    });

    test('asks before it discards a typed note', async () => {
      await renderBoard();
      await pressButton('Note');
      await enterText('What happened?', 'Shared a toy');

      await pressAndroidBack();

      expect(getHeading('Discard changes?')).toBeOnTheScreen();
    });

    test('leaves selection mode instead of the app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderPeople({ people: buildPupils(2) });
      await pressButton('Select');

      await pressAndroidBack();

      expect(getHeading('People')).toBeOnTheScreen();
      expect(exitApp).not.toHaveBeenCalled();
    });

    test('leaves the app after a wipe, because no earlier screen remains', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderSettings();
      await deleteAllData();

      await pressAndroidBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
