import type { AppState } from './appState';
import { LONG_NAME, openBoard, type Step, tapButton, tapControl, waitForText } from './steps';

function openHistory(personName: string): Step[] {
  return [openBoard(personName), tapButton('History')];
}

export const HISTORY_STATES = {
  'history-empty': {
    scenario: 'new-person',
    steps: openHistory('Mia'),
    expectedText: 'No entries in this period',
  },
  'history-loading': {
    scenario: 'loading',
    steps: openHistory('Mia'),
    expectedText: 'Mia’s history',
  },
  'history-read-failure': {
    scenario: 'read-failure',
    steps: openHistory('Mia'),
    expectedText: 'could not be loaded',
  },
  'history-one-entry': { scenario: 'one-entry', steps: openHistory('Mia'), expectedText: '12:00' },
  'history-typical': {
    scenario: 'family',
    steps: openHistory('Mia'),
    expectedText: 'Asked for help',
  },
  'history-selected-day': {
    scenario: 'family',
    steps: [...openHistory('Mia'), tapControl('radio', '30 days'), tapControl('slider', /^Chart/)],
    expectedText: ', net',
  },
  'history-crowded': {
    scenario: 'crowded',
    steps: [...openHistory('Mia'), tapControl('radio', '90 days')],
    expectedText: 'it has 300 stars',
  },
  'history-behaviors': {
    scenario: 'history-events',
    steps: openHistory('Mia'),
    expectedText: 'Asks for a break',
  },
  'history-90-days': {
    scenario: 'history-events',
    steps: [...openHistory('Mia'), tapControl('radio', '90 days')],
    expectedText: 'Net, 7-day average',
  },
  'history-event-sheet': {
    scenario: 'history-events',
    steps: [...openHistory('Mia'), tapButton(/^Event: /)],
    expectedText: 'Delete event',
  },
  'history-long-text': {
    scenario: 'long-text',
    steps: openHistory(LONG_NAME),
    expectedText: 'Asked for help',
  },
  'history-soft': { scenario: 'soft', steps: openHistory('Mia'), expectedText: 'Asked for help' },
  'history-high-contrast': {
    scenario: 'high-contrast',
    steps: openHistory('Mia'),
    expectedText: 'Asked for help',
  },
  'history-entry-sheet': {
    scenario: 'history-events',
    steps: [...openHistory('Mia'), tapButton(/^Star at .*Tidies up/)],
    expectedText: 'Recent notes',
  },
  'history-delete-dialog': {
    scenario: 'one-entry',
    steps: [...openHistory('Mia'), tapButton(/^Star at/), tapButton('Delete entry')],
    expectedText: 'Delete this entry?',
  },
  'missed-entry-typical': {
    scenario: 'history-events',
    steps: [
      ...openHistory('Mia'),
      tapButton(/^Today/),
      tapButton(/^Yesterday/),
      waitForText('Asks for a break'),
      tapButton(/^Add missed entry/),
    ],
    expectedText: 'will count toward',
  },
  'missed-entry-invalid': {
    scenario: 'new-person',
    steps: [...openHistory('Mia'), tapButton(/^Add missed entry/), tapButton('Later hour')],
    expectedText: 'has not happened yet',
  },
} satisfies Record<string, AppState>;
