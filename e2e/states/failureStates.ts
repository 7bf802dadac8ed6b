import type { AppState } from './appState';
import { fillField, openBoard, openPersonSheet, tapButton, waitForText } from './steps';

const failStar = [tapButton(/^Add star for Mia/), waitForText('was not saved')];

export const FAILURE_STATES = {
  'failure-database-retried': {
    scenario: 'database-error',
    steps: [tapButton('Retry')],
    expectedText: 'It still does not open',
  },
  'failure-newer-schema': { scenario: 'newer-schema', expectedText: 'Update Starnook' },
  'failure-render': { scenario: 'render-error', expectedText: 'could not be shown' },
  'failure-banner-over-sheet': {
    scenario: 'write-failure',
    steps: [...failStar, openPersonSheet('Mia')],
    expectedText: 'Archive',
  },
  'failure-damage-banner': {
    scenario: 'damaged-index',
    steps: [openBoard('Mia'), ...failStar],
    expectedText: 'Your data is damaged',
  },
  'failure-damage-query': {
    scenario: 'damaged-index',
    steps: [openBoard('Mia'), tapButton('Goals')],
    expectedText: 'could not be loaded',
  },
  'failure-damage': {
    scenario: 'damaged-index',
    steps: [...failStar, tapButton('Recover')],
    expectedText: 'tells you what it found',
  },
  'failure-wipe-dialog': {
    scenario: 'damaged-rows',
    steps: [tapButton('Delete all data'), fillField('Type DELETE to confirm', 'delete')],
    expectedText: 'in capitals',
  },
  'failure-recovered': {
    scenario: 'damaged-index',
    steps: [
      ...failStar,
      tapButton('Recover'),
      waitForText('tells you what it found'),
      tapButton('Recover'),
    ],
    expectedText: 'Everything could be read',
  },
  'failure-recovered-partly': {
    scenario: 'damaged-rows',
    steps: [tapButton('Recover')],
    expectedText: 'partly recovered',
  },
} satisfies Record<string, AppState>;
