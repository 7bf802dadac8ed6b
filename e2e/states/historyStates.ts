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
    scenario: 'family',
    steps: [...openHistory('Mia'), tapButton(/^Setback at/)],
    expectedText: 'Recent notes',
  },
  'history-delete-dialog': {
    scenario: 'one-entry',
    steps: [...openHistory('Mia'), tapButton(/^Star at/), tapButton('Delete entry')],
    expectedText: 'Delete this entry?',
  },
  'missed-entry-typical': {
    scenario: 'family',
    steps: [...openHistory('Mia'), waitForText('Asked for help'), tapButton(/^Add missed entry/)],
    expectedText: 'Recent notes',
  },
  'missed-entry-invalid': {
    scenario: 'new-person',
    steps: [...openHistory('Mia'), tapButton(/^Add missed entry/), tapButton('Later hour')],
    expectedText: 'has not happened yet',
  },
  'patterns-empty': {
    scenario: 'new-person',
    steps: [...openHistory('Mia'), tapButton('Patterns')],
    expectedText: 'Patterns appear once',
  },
  'patterns-one-entry': {
    scenario: 'one-entry',
    steps: [...openHistory('Mia'), tapButton('Patterns')],
    expectedText: 'Stars per setback',
  },
  'patterns-typical': {
    scenario: 'family',
    steps: [...openHistory('Mia'), tapControl('radio', '30 days'), tapButton('Patterns')],
    expectedText: 'Stars per setback',
  },
  'patterns-crowded': {
    scenario: 'crowded',
    steps: [...openHistory('Mia'), tapControl('radio', '90 days'), tapButton('Patterns')],
    expectedText: 'Stars per setback',
  },
  'patterns-long-text': {
    scenario: 'long-text',
    steps: [...openHistory(LONG_NAME), tapButton('Patterns')],
    expectedText: 'Stars per setback',
  },
  'summary-empty': {
    scenario: 'new-person',
    steps: [...openHistory('Mia'), tapButton('Summary')],
    expectedText: 'No entries were recorded',
  },
  'summary-read-failure': {
    scenario: 'read-failure',
    steps: [...openHistory('Mia'), tapButton('Summary')],
    expectedText: 'could not be loaded',
  },
  'summary-typical': {
    scenario: 'family',
    steps: [...openHistory('Mia'), tapButton('Summary')],
    expectedText: 'Entries were recorded',
  },
  'summary-long-text': {
    scenario: 'long-text',
    steps: [...openHistory(LONG_NAME), tapButton('Summary')],
    expectedText: 'Entries were recorded',
  },
} satisfies Record<string, AppState>;
