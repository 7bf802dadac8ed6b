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

function openRewardSheet(personName: string, rewardName: RegExp): Step[] {
  return [openBoard(personName), tapButton(rewardName)];
}

const OPEN_LEO_REWARDS = [...openRewardSheet('Leo', /Trip to the park/), tapButton('Edit rewards')];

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
  'goals-milestone': {
    scenario: 'board-setup',
    steps: openGoals('Ava'),
    expectedText: 'Every 10 stars',
  },
  'goals-sheet': {
    scenario: 'board-setup',
    steps: [...openGoals('Leo'), tapButton(/^Table work, Achieved/)],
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
  'goal-edit-milestone': {
    scenario: 'board-setup',
    steps: [...openGoals('Ava'), tapButton('Edit goal')],
    expectedText: 'Small reward picture',
  },
  'goal-edit-typical': {
    scenario: 'board-setup',
    steps: [...openGoals('Leo'), tapButton('Edit goal')],
    expectedText: 'Stars to earn',
  },
  'goal-edit-long-text': {
    scenario: 'long-text',
    steps: [...openGoals(LONG_NAME), tapButton('Edit goal')],
    expectedText: 'Stars to earn',
  },
  'goal-edit-group': {
    scenario: 'class',
    steps: [tapButton('Select'), tapButton('Select all'), tapButton('More'), tapButton('Set goal')],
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
  'rewards-sheet': {
    scenario: 'board-setup',
    steps: openRewardSheet('Leo', /Trip to the park/),
    expectedText: 'Choose a reward',
  },
  'rewards-sheet-full': {
    scenario: 'board-setup',
    steps: openRewardSheet('Ava', /Ice cream/),
    expectedText: 'Choose a small reward',
  },
  'rewards-sheet-single': {
    scenario: 'board-setup',
    steps: openRewardSheet('Mia', /Trip to the park/),
    expectedText: 'to add choices',
  },
  'rewards-list': { scenario: 'board-setup', steps: OPEN_LEO_REWARDS, expectedText: 'Add reward' },
  'rewards-list-full': {
    scenario: 'board-setup',
    steps: [...openRewardSheet('Ava', /Ice cream/), tapButton('Edit rewards')],
    expectedText: 'This list holds up to 6',
  },
  'rewards-editor': {
    scenario: 'board-setup',
    steps: [...OPEN_LEO_REWARDS, tapButton('Edit Bubbles')],
    expectedText: 'Remove reward',
  },
} satisfies Record<string, AppState>;
