import { LOG_SETBACK } from '../support/locators';
import type { AppState } from './appState';
import { fillField, LONG_NAME, openBoard, tapButton, tapControl } from './steps';

export const NOTE_STATES = {
  'note-latest-entry': {
    scenario: 'family',
    steps: [
      openBoard('Mia'),
      tapButton(LOG_SETBACK),
      tapButton('Note'),
      fillField('What happened?', 'After the timer rang'),
    ],
    expectedText: 'Recent notes',
  },
  'note-new-entry': {
    scenario: 'new-person',
    steps: [openBoard('Mia'), tapButton('Note')],
    expectedText: 'What happened?',
  },
  'note-stars-only': {
    scenario: 'family',
    steps: [
      openBoard('Amara'),
      tapButton(LOG_SETBACK),
      tapButton('Note'),
      tapControl('radio', 'New entry'),
    ],
    expectedText: 'Recent notes',
  },
  'note-long-text': {
    scenario: 'long-text',
    steps: [openBoard(LONG_NAME), tapButton('Note'), tapControl('radio', /^Setback,/)],
    expectedText: 'Recent notes',
  },
} satisfies Record<string, AppState>;
