import type { AppState } from './appState';
import { fillField, tapButton } from './steps';

export const SETTINGS_STATES = {
  'settings-typical': {
    scenario: 'family',
    steps: [tapButton('Settings')],
    expectedText: 'Appearance',
  },
  'settings-soft': { scenario: 'soft', steps: [tapButton('Settings')], expectedText: 'Appearance' },
  'settings-high-contrast': {
    scenario: 'high-contrast',
    steps: [tapButton('Settings')],
    expectedText: 'Appearance',
  },
  'settings-wipe-dialog': {
    scenario: 'family',
    steps: [
      tapButton('Settings'),
      tapButton('Delete all data'),
      fillField('Type DELETE to confirm', 'DELETE'),
    ],
    expectedText: 'This removes 6 people',
  },
  'settings-privacy': {
    scenario: 'empty',
    steps: [tapButton('Settings'), tapButton('Privacy')],
    expectedText: 'What is stored',
  },
  'archive-empty': {
    scenario: 'empty',
    steps: [tapButton('Settings'), tapButton(/^Archived people/)],
    expectedText: 'No one is archived',
  },
  'archive-typical': {
    scenario: 'family',
    steps: [tapButton('Settings'), tapButton(/^Archived people/)],
    expectedText: 'Priya',
  },
  'archive-long-text': {
    scenario: 'long-text',
    steps: [tapButton('Settings'), tapButton(/^Archived people/)],
    expectedText: 'Restoring brings',
  },
} satisfies Record<string, AppState>;
