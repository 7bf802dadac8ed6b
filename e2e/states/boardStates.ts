import { ADD_STAR, LOG_SETBACK } from '../support/locators';
import type { AppState } from './appState';
import { LONG_NAME, openBoard, tapButton } from './steps';

const ACHIEVE_GOAL = [openBoard('Mia'), tapButton(ADD_STAR), tapButton(ADD_STAR)];

export const BOARD_STATES = {
  'board-empty': { scenario: 'new-person', steps: [openBoard('Mia')], expectedText: 'Set a goal' },
  'board-typical': { scenario: 'family', steps: [openBoard('Mia')], expectedText: 'Working for' },
  'board-large-target': {
    scenario: 'family',
    steps: [openBoard('Leo')],
    expectedText: 'Working for',
  },
  'board-stars-only': {
    scenario: 'family',
    steps: [openBoard('Amara')],
    expectedText: 'Working for',
  },
  'board-crowded': { scenario: 'crowded', steps: [openBoard('Mia')], expectedText: 'Working for' },
  'board-long-text': {
    scenario: 'long-text',
    steps: [openBoard(LONG_NAME)],
    expectedText: 'Working for',
  },
  'board-soft': { scenario: 'soft', steps: [openBoard('Mia')], expectedText: 'Working for' },
  'board-high-contrast': {
    scenario: 'high-contrast',
    steps: [openBoard('Mia')],
    expectedText: 'Working for',
  },
  'board-toast': {
    scenario: 'family',
    steps: [openBoard('Mia'), tapButton(ADD_STAR)],
    expectedText: '4 / 5 stars',
  },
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
