import { ADD_STAR, LOG_SETBACK } from '../support/locators';
import type { AppState } from './appState';
import { LONG_NAME, openBoard, type Step, tapButton } from './steps';

const ACHIEVE_GOAL = [openBoard('Mia'), tapButton(ADD_STAR), tapButton(ADD_STAR)];

function createBoardState(personName: string, expectedText: string, ...steps: Step[]): AppState {
  return { scenario: 'boards', steps: [openBoard(personName), ...steps], expectedText };
}

export const BOARD_STATES = {
  'board-empty': { scenario: 'new-person', steps: [openBoard('Mia')], expectedText: 'Set a goal' },
  'board-typical': createBoardState('Mia', 'Working for'),
  'board-behaviors': createBoardState('Leo', 'Asks for a break'),
  'board-nine-behaviors': createBoardState('Kai', 'Shouting'),
  'board-long-behaviors': createBoardState('Maximilian', 'Asks an adult'),
  'board-behaviors-no-goal': createBoardState('Elif', 'Set a goal'),
  'board-no-reward': createBoardState('Noor', '6 / 10 stars'),
  'board-long-goal': createBoardState('Ava', 'In 1 more star'),
  'board-milestone': createBoardState('Ava', 'Earned', tapButton(ADD_STAR)),
  'board-crowded': { scenario: 'crowded', steps: [openBoard('Mia')], expectedText: 'Working for' },
  'board-long-text': {
    scenario: 'long-text',
    steps: [openBoard(LONG_NAME)],
    expectedText: 'Working for',
  },
  'board-one-star': { scenario: 'targets', steps: [openBoard('0 of 1')], expectedText: '0 / 1' },
  'board-soft': {
    scenario: 'targets-soft',
    steps: [openBoard('36 of 37')],
    expectedText: '36 / 37',
  },
  'board-high-contrast': {
    scenario: 'targets-high-contrast',
    steps: [openBoard('499 of 500')],
    expectedText: '499 / 500',
  },
  'board-toast': createBoardState('Mia', '4 / 5 stars', tapButton(ADD_STAR)),
  'board-toast-long-text': {
    scenario: 'long-text',
    steps: [openBoard(LONG_NAME), tapButton(LOG_SETBACK)],
    expectedText: '231',
  },
  'board-write-failure': {
    scenario: 'write-failure',
    steps: [openBoard('Mia'), tapButton(ADD_STAR)],
    expectedText: 'was not saved',
  },
  'board-celebration': { scenario: 'family', steps: ACHIEVE_GOAL, expectedText: 'You did it' },
  'board-celebration-behaviors': createBoardState('Kai', 'You did it', tapButton(ADD_STAR)),
  'board-celebration-long-text': {
    scenario: 'long-text',
    steps: [openBoard(LONG_NAME), tapButton(ADD_STAR)],
    expectedText: 'You did it',
  },
  'board-celebration-soft': { scenario: 'soft', steps: ACHIEVE_GOAL, expectedText: 'You did it' },
  'board-celebration-high-contrast': {
    scenario: 'high-contrast',
    steps: ACHIEVE_GOAL,
    expectedText: 'You did it',
  },
  'board-achieved': {
    scenario: 'family',
    steps: [...ACHIEVE_GOAL, tapButton('Done')],
    expectedText: 'Earned',
  },
} satisfies Record<string, AppState>;
