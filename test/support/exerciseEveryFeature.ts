import { screen } from '@testing-library/react-native';

import { fireListLayoutEvent } from './device';
import {
  getButton,
  getCard,
  getProgressBar,
  getSlider,
  listPastGoalRows,
  queryWelcome,
  readFigure,
} from './elements';
import {
  addStar,
  deleteAllData,
  deleteEntry,
  enterText,
  goBack,
  logSetback,
  openBoard,
  openCardSheet,
  performAction,
  pressButton,
  saveGoal,
  saveNote,
  savePerson,
  selectOption,
  toggleSwitch,
} from './userActions';
import { waitForCelebration } from './waitForCelebration';

async function exercisePeople() {
  await pressButton('Add person');
  await enterText('Name', 'Mia');
  await pressButton('Save and add another');
  await savePerson('Leon');
  await openCardSheet('Leon');
  await pressButton('Move up');
  await pressButton('Edit');
  await savePerson('Leo');
  await pressButton('Select');
  await pressButton('Select all');
  await addStar();
  await pressButton('More');
  await pressButton('Save as group');
  await enterText('Group name', 'Family');
  await pressButton('Save group');
  await pressButton('Stop selecting');
  await pressButton('7 days');
  expect(screen.getByText('Everyone has had a star in these 7 days.')).toBeOnTheScreen();
  await goBack();
  await openCardSheet('Leo');
  await pressButton('Archive');
  await addStar();
  expect(getCard('Mia')).toHaveAccessibleName('Mia, Net +2, 1-day streak');
}

async function exerciseBoardAndGoals() {
  await openBoard('Mia');
  await pressButton('Set a goal');
  await saveGoal('Taking turns', '1');
  await addStar();
  await waitForCelebration();
  await pressButton('Note');
  await saveNote('Waited calmly');
  await pressButton('Start again');
  await logSetback();
  await pressButton('Undo');
  await pressButton('Goals');
  await pressButton('Edit goal');
  await saveGoal('Sharing', '5');
  await pressButton('End goal');
  await pressButton('End goal');
  await pressButton(/^Sharing, Abandoned/);
  await pressButton('Delete');
  await pressButton('Delete');
  expect(listPastGoalRows()).toEqual(['Taking turns, Achieved, 1 / 1 star · 10 Mar']);
  await goBack();
  await goBack();
}

async function exerciseBehaviorsAndRewards() {
  await openCardSheet('Mia');
  await pressButton('Behaviours');
  await pressButton('Add suggestion: Shares');
  await goBack();
  await openBoard('Mia');
  await pressButton('Set a goal');
  await enterText('Reward (optional)', 'Bubbles');
  await saveGoal('Playing together', '50');
  await pressButton('Add star for Mia: Shares, today 0');
  expect(getProgressBar()).toHaveAccessibleName('Playing together, 1 of 50 stars');
  await pressButton('Working for: Bubbles');
  await pressButton('Edit rewards');
  expect(getButton(/Bubbles/)).toBeOnTheScreen();
  await goBack();
  await goBack();
}

async function exerciseHistory() {
  await openBoard('Mia');
  await pressButton('History');
  await selectOption('90 days');
  await fireListLayoutEvent();
  await pressButton(/^Add missed entry/);
  await selectOption('Setback');
  await pressButton('Add entry');
  await deleteEntry(/^Setback at /);
  await pressButton(/^Add event/);
  await enterText('Event', 'First day of term');
  await pressButton('Save');
  await pressButton('Patterns');
  expect(readFigure('Stars')).toBe('4');
  await goBack();
  await pressButton('Summary');
  expect(screen.getByText(/4 stars and no setbacks/)).toBeOnTheScreen();
  await goBack();
  await goBack();
  await goBack();
}

async function exerciseSettingsAndDeletion() {
  await openCardSheet('Mia');
  await pressButton('Delete');
  await pressButton('Delete');
  await pressButton('Settings');
  await performAction(getSlider('Star volume'), 'decrement');
  await pressButton('Play star sound');
  await selectOption('Dark');
  await selectOption('Colours: Soft');
  await selectOption('Font: Lexend');
  await toggleSwitch('Reduce motion');
  await pressButton('Archived people, 1');
  await pressButton('Restore Leo');
  await goBack();
  await deleteAllData();
  expect(queryWelcome()).toBeOnTheScreen();
}

/** Uses every feature once, from First run to Delete all data, and checks each stage's result. */
export async function exerciseEveryFeature() {
  await exercisePeople();
  await exerciseBoardAndGoals();
  await exerciseBehaviorsAndRewards();
  await exerciseHistory();
  await exerciseSettingsAndDeletion();
}
