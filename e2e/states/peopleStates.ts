import type { AppState } from './appState';
import { fillField, LONG_NAME, openPersonSheet, tapButton, tapControl } from './steps';

const SELECT_ALL = [tapButton('Select'), tapButton('Select all')];

export const PEOPLE_STATES = {
  'people-first-run': { scenario: 'empty', expectedText: 'One tap, one star' },
  'people-typical': { scenario: 'family', expectedText: 'Jonah' },
  'people-crowded': { scenario: 'class', expectedText: 'Aarav' },
  'people-long-text': {
    scenario: 'long-text',
    steps: [tapButton(/^Add star for Maximiliana/)],
    expectedText: 'Net +1',
  },
  'people-soft': { scenario: 'soft', expectedText: 'Jonah' },
  'people-high-contrast': { scenario: 'high-contrast', expectedText: 'Jonah' },
  'people-all-archived': { scenario: 'all-archived', expectedText: 'Everyone is archived' },
  'people-no-match': {
    scenario: 'class',
    steps: [fillField('Search people', 'Xavier')],
    expectedText: 'No one by that name',
  },
  'people-write-failure': {
    scenario: 'write-failure',
    steps: [tapButton(/^Add star for Mia/)],
    expectedText: 'was not saved',
  },
  'people-selection': {
    scenario: 'family',
    steps: [tapButton('Select'), tapControl('checkbox', /^Leo,/)],
    expectedText: '1 selected',
  },
  'people-celebration': {
    scenario: 'class',
    steps: [tapButton(/^Add star for Aarav/)],
    expectedText: 'You did it',
  },
  'people-group-celebration': {
    scenario: 'class',
    steps: [...SELECT_ALL, tapButton('Add star for 30 people')],
    expectedText: 'You did it',
  },
  'people-sheet': { scenario: 'family', steps: [openPersonSheet('Mia')], expectedText: '7 goals' },
  'people-sheet-long-text': {
    scenario: 'long-text',
    steps: [openPersonSheet(LONG_NAME)],
    expectedText: '2 goals',
  },
  'people-delete-dialog': {
    scenario: 'family',
    steps: [openPersonSheet('Mia'), tapButton('Delete')],
    expectedText: '7 goals. It cannot be undone',
  },
  'person-edit-empty': {
    scenario: 'empty',
    steps: [tapButton('Add person')],
    expectedText: 'Colour',
  },
  'person-edit-invalid': {
    scenario: 'empty',
    steps: [tapButton('Add person'), tapButton('Save')],
    expectedText: 'Enter a name',
  },
  'person-edit-added': {
    scenario: 'empty',
    steps: [tapButton('Add person'), fillField('Name', 'Mia'), tapButton('Save and add another')],
    expectedText: 'Mia was added',
  },
  'person-edit-options': {
    scenario: 'class',
    steps: [openPersonSheet('Aarav'), tapButton('Edit'), tapButton('Options')],
    expectedText: 'A streak skips',
  },
  'person-edit-invalid-emoji': {
    scenario: 'empty',
    steps: [
      tapButton('Add person'),
      tapControl('radio', 'Type an emoji'),
      fillField('Your own emoji', 'abc'),
    ],
    expectedText: 'Enter one emoji',
  },
  'person-edit-write-failure': {
    scenario: 'write-failure',
    steps: [tapButton('Add person'), fillField('Name', LONG_NAME), tapButton('Save')],
    expectedText: 'This was not saved',
  },
  'person-edit-discard-dialog': {
    scenario: 'empty',
    steps: [tapButton('Add person'), fillField('Name', 'Mia'), tapButton('Back')],
    expectedText: 'Discard changes?',
  },
} satisfies Record<string, AppState>;
