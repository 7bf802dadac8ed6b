import type { AppState } from './appState';
import { fillField, LONG_NAME, openPersonSheet, tapButton, tapControl } from './steps';

const OPEN_SHARED_OPTIONS = ['Select', 'Select all', 'More', 'Options'].map(tapButton);

export const PERSON_EDIT_STATES = {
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
    scenario: 'board-setup',
    steps: [openPersonSheet('Mia'), tapButton('Edit'), tapButton('Options')],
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
  'people-options-mixed': {
    scenario: 'board-setup',
    steps: [...OPEN_SHARED_OPTIONS, tapControl('radio', 'Days that count: change for everyone')],
    expectedText: 'On for 1 of 4 people',
  },
} satisfies Record<string, AppState>;
