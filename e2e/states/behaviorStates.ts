import type { AppState } from './appState';
import { fillField, openBoard, type Step, tapButton } from './steps';

function openBehaviors(personName: string): Step[] {
  return [openBoard(personName), tapButton('Goals'), tapButton('Behaviours')];
}

const ADD_FOR_EVERYONE = ['Select', 'Select all', 'More', 'Add behaviour'].map(tapButton);

export const BEHAVIOR_STATES = {
  'behaviors-empty': {
    scenario: 'board-setup',
    steps: openBehaviors('Mia'),
    expectedText: 'Asked for help',
  },
  'behaviors-typical': {
    scenario: 'board-setup',
    steps: openBehaviors('Leo'),
    expectedText: 'Tidies up',
  },
  'behaviors-full-reordering': {
    scenario: 'board-setup',
    steps: [...openBehaviors('Ava'), tapButton('Reorder: Earns a star')],
    expectedText: 'This list holds up to 6',
  },
  'behavior-edit-duplicate': {
    scenario: 'board-setup',
    steps: [...openBehaviors('Leo'), tapButton('Edit Hitting'), fillField('Name', 'Waits')],
    expectedText: 'already a behaviour',
  },
  'behavior-create-group': {
    scenario: 'board-setup',
    steps: ADD_FOR_EVERYONE,
    expectedText: 'What does it do?',
  },
  'behavior-create-conflict-dialog': {
    scenario: 'board-setup',
    steps: [...ADD_FOR_EVERYONE, fillField('Name', 'Waits'), tapButton('Save')],
    expectedText: 'Add it for 2 people?',
  },
} satisfies Record<string, AppState>;
