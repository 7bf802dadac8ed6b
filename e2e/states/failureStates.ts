import type { AppState } from './appState';
import { fillField, tapButton } from './steps';

export const FAILURE_STATES = {
  'failure-database': { scenario: 'database-error', expectedText: 'could not be opened' },
  'failure-database-retried': {
    scenario: 'database-error',
    steps: [tapButton('Retry')],
    expectedText: 'It still does not open',
  },
  'failure-wipe-dialog': {
    scenario: 'database-error',
    steps: [
      tapButton('Retry'),
      tapButton('Delete all data'),
      fillField('Type DELETE to confirm', 'delete'),
    ],
    expectedText: 'in capitals',
  },
  'failure-newer-schema': { scenario: 'newer-schema', expectedText: 'Update Starnook' },
  'failure-render': { scenario: 'render-error', expectedText: 'could not be shown' },
} satisfies Record<string, AppState>;
