import type { AppState } from './appState';
import { fillField, LONG_NAME, openPersonSheet, tapButton, tapControl } from './steps';

const SELECT_ALL = [tapButton('Select'), tapButton('Select all')];
const SELECT_TABLE = [tapControl('radio', 'Red table'), tapButton('Select')];
const OPEN_MORE = [...SELECT_TABLE, tapButton('More')];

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
    scenario: 'school-30',
    steps: [tapButton(/^Add star for Aarav/)],
    expectedText: 'You did it',
  },
  'people-group-celebration': {
    scenario: 'class',
    steps: [...SELECT_ALL, tapButton('Add star for 30 people')],
    expectedText: 'You did it',
  },
  'people-sheet': {
    scenario: 'family',
    steps: [openPersonSheet('Mia')],
    expectedText: 'in the list',
  },
  'people-sheet-long-text': {
    scenario: 'long-text',
    steps: [openPersonSheet(LONG_NAME)],
    expectedText: 'in the list',
  },
  'people-delete-dialog': {
    scenario: 'family',
    steps: [openPersonSheet('Mia'), tapButton('Delete')],
    expectedText: '7 goals. It cannot be undone',
  },
  'people-one': { scenario: 'new-person', expectedText: 'Mia' },
  'people-two': { scenario: 'two-people', expectedText: 'Anne-Marie' },
  'people-thirteen': { scenario: 'school-13', expectedText: 'Aarav' },
  'people-two-hundred': { scenario: 'school-200', expectedText: 'Aarav' },
  'people-archived-match': {
    scenario: 'school-13',
    steps: [tapButton('Search'), fillField('Search people', 'theo')],
    expectedText: 'Theo is archived',
  },
  'people-group-selected': {
    scenario: 'school-30',
    steps: SELECT_TABLE,
    expectedText: '5 selected',
  },
  'people-more': { scenario: 'school-30', steps: OPEN_MORE, expectedText: 'Save as group' },
  'people-new-group': {
    scenario: 'school-30',
    steps: [...OPEN_MORE, tapButton('Save as group'), tapButton('Save group')],
    expectedText: 'Enter a name for the group',
  },
  'people-change-groups': {
    scenario: 'school-30',
    steps: [
      ...SELECT_TABLE,
      tapControl('radio', 'All'),
      tapControl('checkbox', /^Amara,/),
      tapButton('More'),
      tapButton('Change groups'),
    ],
    expectedText: 'Change groups',
  },
  'people-group-list': {
    scenario: 'school-13',
    steps: [tapButton('Groups')],
    expectedText: 'Choose one to rename',
  },
  'group-edit': {
    scenario: 'school-13',
    steps: [tapControl('radio', 'Red table'), tapButton('Edit group')],
    expectedText: 'In this group: 3',
  },
  'recent-stars': {
    scenario: 'school-30',
    steps: [tapControl('radio', 'Class 4B'), tapButton('7 days')],
    expectedText: 'had no star',
  },
} satisfies Record<string, AppState>;
