import type { AppState } from './appState';
import {
  fillField,
  LONG_NAME,
  openBoard,
  type Step,
  tapButton,
  tapControl,
  waitForText,
} from './steps';

function openGoals(personName: string): Step[] {
  return [openBoard(personName), tapButton('Goals')];
}

export const GOAL_STATES = {
  'goals-empty': { scenario: 'new-person', steps: openGoals('Mia'), expectedText: 'No goals yet' },
  'goals-loading': { scenario: 'loading', steps: openGoals('Mia'), expectedText: 'Mia’s goals' },
  'goals-read-failure': {
    scenario: 'read-failure',
    steps: openGoals('Mia'),
    expectedText: 'could not be loaded',
  },
  'goals-typical': { scenario: 'family', steps: openGoals('Mia'), expectedText: 'Past goals' },
  'goals-crowded': { scenario: 'crowded', steps: openGoals('Mia'), expectedText: 'Past goals' },
  'goals-long-text': {
    scenario: 'long-text',
    steps: openGoals(LONG_NAME),
    expectedText: 'Past goals',
  },
  'goals-end-dialog': {
    scenario: 'family',
    steps: [...openGoals('Mia'), tapButton('End goal')],
    expectedText: 'End this goal?',
  },
  'goals-none-active': {
    scenario: 'family',
    steps: [
      ...openGoals('Mia'),
      tapButton('End goal'),
      waitForText('End this goal?'),
      tapButton('End goal'),
    ],
    expectedText: 'No goal is active',
  },
  'goals-sheet': {
    scenario: 'family',
    steps: [...openGoals('Mia'), tapButton(/^Taking turns/)],
    expectedText: 'Use again',
  },
  'goals-delete-dialog': {
    scenario: 'family',
    steps: [...openGoals('Mia'), tapButton(/^Taking turns/), tapButton('Delete')],
    expectedText: 'Delete this goal?',
  },
  'goal-edit-empty': {
    scenario: 'new-person',
    steps: [openBoard('Mia'), tapButton('Set a goal')],
    expectedText: 'Stars to earn',
  },
  'goal-edit-invalid': {
    scenario: 'new-person',
    steps: [
      openBoard('Mia'),
      tapButton('Set a goal'),
      fillField('Stars to earn', '501'),
      tapButton('Save goal'),
    ],
    expectedText: 'Enter a title',
  },
  'goal-edit-typical': {
    scenario: 'family',
    steps: [...openGoals('Mia'), tapButton('Edit goal')],
    expectedText: 'Stars to earn',
  },
  'goal-edit-long-text': {
    scenario: 'long-text',
    steps: [...openGoals(LONG_NAME), tapButton('Edit goal')],
    expectedText: 'Stars to earn',
  },
  'goal-edit-group': {
    scenario: 'class',
    steps: [tapButton('Select'), tapButton('Select all'), tapButton('Set goal')],
    expectedText: '27 others',
  },
  'goal-edit-replace-dialog': {
    scenario: 'long-text',
    steps: [
      ...openGoals(LONG_NAME),
      tapButton('New goal'),
      fillField('Title', 'Bedtime'),
      tapButton('Save goal'),
    ],
    expectedText: 'Replace the active goal?',
  },
  'goal-edit-achieve-dialog': {
    scenario: 'family',
    steps: [
      ...openGoals('Mia'),
      tapButton('Edit goal'),
      tapControl('radio', '3 stars'),
      tapButton('Save goal'),
    ],
    expectedText: 'Achieve the goal now?',
  },
} satisfies Record<string, AppState>;
