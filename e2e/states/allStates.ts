import { BEHAVIOR_STATES } from './behaviorStates';
import { BOARD_STATES } from './boardStates';
import { FAILURE_STATES } from './failureStates';
import { GOAL_STATES } from './goalStates';
import { HISTORY_STATES } from './historyStates';
import { NOTE_STATES } from './noteStates';
import { PEOPLE_STATES } from './peopleStates';
import { PERSON_EDIT_STATES } from './personEditStates';
import { REPORT_STATES } from './reportStates';
import { SETTINGS_STATES } from './settingsStates';

/** Every screen, sheet, dialog and state, by name. Each is both audited and captured. */
export const STATES = {
  ...PEOPLE_STATES,
  ...BOARD_STATES,
  ...GOAL_STATES,
  ...HISTORY_STATES,
  ...NOTE_STATES,
  ...REPORT_STATES,
  ...PERSON_EDIT_STATES,
  ...BEHAVIOR_STATES,
  ...SETTINGS_STATES,
  ...FAILURE_STATES,
};
