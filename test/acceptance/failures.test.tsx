import { screen, within } from '@testing-library/react-native';

import { buildGoal, buildPerson, buildStars } from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import {
  getButton,
  getField,
  getHeading,
  getModal,
  getProgressBar,
  getSlider,
  listCardNames,
  listEntryRows,
  queryButton,
  queryCelebration,
  queryModal,
  readFigure,
} from '../support/elements';
import { buildDailyStars, buildPastGoal, buildPupils } from '../support/recordBuilders';
import { advanceTime } from '../support/renderApp';
import {
  renderBoard,
  renderHistory,
  renderNewGoal,
  renderPeople,
  renderSettings,
} from '../support/renderScreens';
import { allowSql, delaySql, failSql } from '../support/sqlInterceptors';
import {
  addStar,
  deleteAllData,
  deleteEntry,
  logSetback,
  openCardSheet,
  performAction,
  pressButton,
  pressRepeatedly,
  saveGoal,
  saveNote,
} from '../support/userActions';

describe.each([
  ['Goals', renderBoard, 'No goals yet'],
  ['History', renderBoard, 'No entries in this period'],
  ['Patterns', renderHistory, 'No entries in this period'],
  ['Summary', renderHistory, 'No entries were recorded in these 7 days.'],
])('%s', (screenName, renderParent, emptyText) => {
  test('shows a loading state, not the empty one, until its data arrives', async () => {
    const { services } = await renderParent();
    services.interceptSql = delaySql(200, /SELECT/);

    await pressButton(screenName);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeBusy();
    expect(screen.queryByText(emptyText)).not.toBeOnTheScreen();

    await advanceTime(2000);
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });

  test('reports a failed read and recovers on Retry', async () => {
    const { services } = await renderParent();
    services.interceptSql = failSql(/SELECT/);
    await pressButton(screenName);
    expect(getHeading('This could not be loaded')).toBeOnTheScreen();

    services.interceptSql = allowSql;
    await pressButton('Retry');

    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });
});

test('a day in History reports a failed read and recovers on Retry', async () => {
  const { services } = await renderHistory({ entries: buildDailyStars('2026-03-09') });
  await pressButton(/^Today/);
  services.interceptSql = failSql(/SELECT/);
  await pressButton(/^Yesterday/);
  expect(screen.getByText('These entries could not be loaded.')).toBeOnTheScreen();

  services.interceptSql = allowSql;
  await pressButton('Retry');

  expect(listEntryRows()).toEqual(['Star at 12:00']);
});

/** Renders a screen on which every later write fails. */
async function renderWithFullDisk(renderScreen: typeof renderBoard, options?: TestOptions) {
  const app = await renderScreen(options);
  app.services.interceptSql = failSql();
  return app;
}

/** Looks in the open sheet or dialog if there is one, because it covers the screen. */
function expectMessage(text: string) {
  const modal = queryModal();
  expect((modal ? within(modal) : screen).getByText(text, { exact: false })).toBeOnTheScreen();
}

describe('a failed entry', () => {
  test.each([
    ['A star for Mia was not saved.', addStar],
    ['A setback for Mia was not saved.', logSetback],
  ])('keeps the stored counts, offers no Undo and says "%s"', async (message, logEntry) => {
    await renderWithFullDisk(renderBoard, { entries: buildStars(2) });

    await logEntry();

    expectMessage(message);
    expect(readFigure('Net')).toBe('+2');
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('is counted together with earlier ones', async () => {
    await renderWithFullDisk(renderBoard);

    await pressRepeatedly(/^Add star/, 3);

    expectMessage('3 stars for Mia were not saved.');
  });

  test('does not start a celebration', async () => {
    await renderWithFullDisk(renderBoard, { goals: [buildGoal({ targetStars: 1 })] });

    await addStar();

    expect(queryCelebration()).not.toBeOnTheScreen();
  });

  test('is no longer reported once the same entry is saved', async () => {
    const { services } = await renderWithFullDisk(renderBoard);
    await addStar();
    services.interceptSql = allowSql;

    await addStar();

    expect(screen.queryByText(/was not saved/)).not.toBeOnTheScreen();
  });

  test('is no longer reported after Dismiss', async () => {
    await renderWithFullDisk(renderBoard);
    await addStar();

    await pressButton('Dismiss');

    expect(screen.queryByText(/was not saved/)).not.toBeOnTheScreen();
  });

  test('is reported on top of an open sheet', async () => {
    await renderWithFullDisk(renderBoard);
    await addStar();

    await pressButton('Note');

    expect(within(getModal()).getByText(/^A star for Mia was not saved/)).toBeOnTheScreen();
  });

  test('is neither named nor counted as a setback for a person with Stars only', async () => {
    await renderWithFullDisk(renderBoard, { people: [buildPerson({ hideSetbacks: true })] });

    await logSetback();
    await logSetback();

    expect(screen.getByText(/not saved/)).toHaveTextContent(
      'An entry for Mia was not saved. Check that your phone has free space, then try again.',
    );
  });

  test('does not advise freeing space for an error that is not about storage', async () => {
    const { services } = await renderBoard();
    services.interceptSql = failSql(/^COMMIT/, 'undefined is not a function');

    await addStar();

    expect(screen.getByText('A star for Mia was not saved. Try again.')).toBeOnTheScreen();
  });

  test('is logged with its operation and without the name', async () => {
    const { services } = await renderWithFullDisk(renderBoard);

    await addStar();

    expect(services.loggedErrors).toEqual([expect.stringMatching(/^star failed: .*disk is full/)]);
    expect(services.loggedErrors.join()).not.toContain('Mia');
  });
});

describe('the screen keeps the stored state and reports a failure to', () => {
  test('undo', async () => {
    const { services } = await renderBoard();
    await addStar();
    services.interceptSql = failSql();

    await pressButton('Undo');

    expectMessage('Undo was not saved.');
    expect(readFigure('Stars today')).toBe('1');
  });

  test('restart a goal', async () => {
    await renderWithFullDisk(renderBoard, { goals: [buildPastGoal('2026-03-09')] });

    await pressButton('Start again');

    expectMessage('The goal for Mia was not started again.');
    expect(getProgressBar()).toHaveTextContent('5 / 5 stars');
  });

  test('replace a goal', async () => {
    const { getRows } = await renderWithFullDisk(renderNewGoal, { goals: [buildGoal()] });
    await saveGoal('Taking turns', '5');

    await pressButton('Replace');

    expectMessage('This was not saved.');
    expect(await getRows('Goal')).toMatchObject([{ title: 'Morning routine', status: 'active' }]);
  });

  test.each([
    ['archive a person', 'Archive', 'Pupil 1 was not archived.'],
    ['move a person', 'Move down', 'Pupil 1 was not moved.'],
  ])('%s', async (_operation, buttonName, message) => {
    await renderWithFullDisk(renderPeople, { people: buildPupils(2) });
    await openCardSheet('Pupil 1');

    await pressButton(buttonName);

    expectMessage(message);
    expect(listCardNames()).toEqual(['Pupil 1', 'Pupil 2']);
  });

  test('restore a person', async () => {
    await renderWithFullDisk(renderPeople, { people: [buildPerson({ archived: true })] });
    await pressButton('Archived people');

    await pressButton('Restore Mia');

    expectMessage('Mia was not restored.');
    expect(getButton('Restore Mia')).toBeOnTheScreen();
  });

  test('delete a person', async () => {
    await renderWithFullDisk(renderPeople);
    await openCardSheet('Mia');
    await pressButton('Delete');

    await pressButton('Delete');

    expectMessage('Nothing was deleted.');
    expect(listCardNames()).toEqual(['Mia']);
  });

  test('save a note', async () => {
    await renderWithFullDisk(renderHistory, { entries: buildStars(1) });
    await pressButton('Star at 12:00');

    await saveNote('Waited calmly');

    expectMessage('This was not saved.');
    expect(getField('What happened?')).toHaveDisplayValue('Waited calmly');
  });

  test('delete an entry', async () => {
    await renderWithFullDisk(renderHistory, { entries: buildStars(1) });

    await deleteEntry('Star at 12:00');

    expectMessage('Nothing was deleted.');
    await pressButton('Cancel');
    expect(listEntryRows()).toEqual(['Star at 12:00']);
  });

  test('change a setting', async () => {
    await renderWithFullDisk(renderSettings);

    await performAction(getSlider('Star volume'), 'decrement');

    expectMessage('The setting was not saved.');
    expect(getSlider('Star volume')).toHaveAccessibilityValue({ now: 80 });
  });

  test('delete all data', async () => {
    const { getRows, services } = await renderWithFullDisk(renderSettings);
    jest.spyOn(services, 'deleteDatabase').mockRejectedValue(new Error('Unable to delete'));

    await deleteAllData();

    expectMessage('Nothing was deleted.');
    expect(await getRows('Person')).toHaveLength(1);
  });
});
