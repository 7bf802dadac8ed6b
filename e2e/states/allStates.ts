import { BOARD_STATES } from './boardStates';
import { FAILURE_STATES } from './failureStates';
import { GOAL_STATES } from './goalStates';
import { HISTORY_STATES } from './historyStates';
import { PEOPLE_STATES } from './peopleStates';
import { SETTINGS_STATES } from './settingsStates';

/** Every screen, sheet, dialog and state, by name. Each is both audited and captured. */
export const STATES = {
  ...PEOPLE_STATES,
  ...BOARD_STATES,
  ...GOAL_STATES,
  ...HISTORY_STATES,
  ...SETTINGS_STATES,
  ...FAILURE_STATES,
};
