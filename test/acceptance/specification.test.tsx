import { screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildGoal,
  buildPerson,
  buildSetbacks,
  buildStars,
} from '../../dev/fixtures/builders';
import { listAnnouncements } from '../support/device';
import {
  getBackgroundColor,
  getButton,
  getHeading,
  getProgressBar,
  getRadio,
  getSlider,
  getSwitch,
  listEntryRows,
  listPastGoalRows,
  queryCelebration,
  queryWelcome,
  readFigure,
} from '../support/elements';
import { exerciseEveryFeature } from '../support/exerciseEveryFeature';
import { countBurstParticles, countCelebrationParticles } from '../support/graphics';
import { readTables } from '../support/readTables';
import { recordNetworkCalls } from '../support/recordNetworkCalls';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  renderBoard,
  renderHistory,
  renderNewPerson,
  renderSettings,
} from '../support/renderScreens';
import {
  addStar,
  deleteAllData,
  logSetback,
  pressButton,
  selectOption,
} from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

test('acceptance check 1, empty start: shows the welcome screen and has no records', async () => {
  const { getRows } = await renderApp();

  expect(queryWelcome()).toBeOnTheScreen();
  expect(getButton('Add person')).toBeEnabled();
  expect(await getRows('Person')).toEqual([]);
  expect(await getRows('Entry')).toEqual([]);
  expect(await getRows('Goal')).toEqual([]);
});

test('acceptance check 2, invalid name: shows an inline error and saves nothing', async () => {
  const { getRows } = await renderNewPerson();

  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(await getRows('Person')).toEqual([]);
});

test('acceptance check 3, star feedback: counts 1, animates and plays the star cue', async () => {
  const { audio } = await renderBoard({ settings: { starVolume: 80 } });

  await addStar();

  expect(readFigure('Stars today')).toBe('1');
  expect(countBurstParticles()).toBeGreaterThan(0);
  expect(audio.playCalls).toMatchObject([{ cue: 'star', volume: 0.8 }]);
});

test('acceptance check 4, muted setback: counts the setback and plays no cue', async () => {
  const { audio } = await renderBoard({ entries: buildStars(3), settings: { setbackVolume: 0 } });

  await logSetback();

  expect(readFigure('Setbacks')).toBe('1');
  expect(readFigure('Net')).toBe('+2');
  expect(audio.playCalls).toEqual([]);
});

test('acceptance check 5, undo: reverts the count and leaves no entry in History', async () => {
  await renderBoard({ entries: [buildEntry({ localTime: '12:00' })] });
  await addStar();
  await advanceTime(4500);

  await pressButton('Undo');

  expect(readFigure('Stars today')).toBe('1');
  await pressButton('History');
  expect(listEntryRows()).toEqual(['Star at 12:00']);
});

test('acceptance check 6, goal achieved: celebrates and shows the goal as Achieved', async () => {
  const { audio } = await renderBoard({
    goals: [buildGoal({ targetStars: 3 })],
    entries: buildStars(2),
  });

  await addStar();
  await waitForCelebration();
  await advanceTime(500);

  expect(queryCelebration()).toHaveTextContent('You did it, Mia.');
  expect(countCelebrationParticles()).toBeGreaterThan(0);
  expect(audio.playedCues).toEqual(['star', 'celebration']);
  await pressButton('Goals');
  expect(listPastGoalRows()).toEqual(['Morning routine, Achieved, 3 / 3 stars · 10 Mar']);
});

test('acceptance check 7, setbacks do not reduce progress: 5 / 10 stays 5 / 10', async () => {
  await renderBoard({ goals: [buildGoal({ targetStars: 10 })], entries: buildStars(5) });

  await logSetback();
  await logSetback();

  expect(readFigure('Setbacks')).toBe('2');
  expect(getProgressBar()).toHaveTextContent('5 / 10 stars');
});

test('acceptance check 8, streak: is 3 after three positive days and no entry today', async () => {
  await renderHistory({
    entries: [
      ...buildStars(2, { localDay: '2026-03-07' }),
      ...buildStars(1, { localDay: '2026-03-08' }),
      ...buildStars(3, { localDay: '2026-03-09' }),
    ],
  });

  expect(readFigure('Current streak')).toBe('3 days');
});

test('acceptance check 9, broken streak: is 1 after a negative day and a positive day', async () => {
  await renderHistory({
    entries: [
      ...buildStars(1, { localDay: '2026-03-07' }),
      ...buildSetbacks(1, { localDay: '2026-03-08' }),
      ...buildStars(2, { localDay: '2026-03-09' }),
    ],
  });

  expect(readFigure('Current streak')).toBe('1 day');
});

test('acceptance check 10, theme: turns dark at once and stays dark after a restart', async () => {
  const { restartApp } = await renderSettings();
  expect(getBackgroundColor(getHeading('Appearance'))).toBe('#fafafa');

  await selectOption('Dark');
  expect(getBackgroundColor(getHeading('Appearance'))).toBe('#1a1033');

  await restartApp();
  await pressButton('Settings');
  expect(getBackgroundColor(getHeading('Appearance'))).toBe('#1a1033');
});

test('acceptance check 11, wipe: returns to the welcome screen with default settings', async () => {
  const { database } = await renderSettings({
    people: [buildPerson(), buildPerson({ name: 'Leo' })],
    entries: [buildEntry(), buildEntry({ personId: 'leo' })],
    goals: [buildGoal(), buildGoal({ personId: 'leo' })],
    settings: {
      starVolume: 10,
      setbackVolume: 0,
      celebrationVolume: 100,
      theme: 'dark',
      reduceMotion: true,
    },
  });

  await deleteAllData();

  expect(queryWelcome()).toBeOnTheScreen();
  expect(await readTables(database)).toMatchObject({ Person: [], Entry: [], Goal: [] });
  await pressButton('Settings');
  expect(getSlider('Star volume')).toHaveAccessibilityValue({ now: 80 });
  expect(getSlider('Setback volume')).toHaveAccessibilityValue({ now: 30 });
  expect(getSlider('Celebration volume')).toHaveAccessibilityValue({ now: 80 });
  expect(getRadio('System')).toBeChecked();
  expect(getSwitch('Reduce motion')).not.toBeChecked();
});

test('acceptance check 12, offline: every feature works without a network call', async () => {
  const networkCalls = recordNetworkCalls();
  await renderApp();

  await exerciseEveryFeature();

  expect(networkCalls).toEqual([]);
  expect(listAnnouncements().join(' ')).not.toMatch(/try again|could not/i);
});
