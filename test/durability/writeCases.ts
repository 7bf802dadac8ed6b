/** One case for each thunk that writes. `arrange` runs before the fault is scheduled. */
import { buildEntry, buildGoal, buildPerson } from '../../dev/fixtures/builders';
import { insertBackdatedEntry, removeEntries, saveEntryNote } from '../../src/store/thunks/entries';
import {
  editGoal,
  endActiveGoal,
  removeGoals,
  restartGoal,
  startGoal,
} from '../../src/store/thunks/goals';
import { logEntry } from '../../src/store/thunks/logEntry';
import {
  addPerson,
  archivePerson,
  editPerson,
  movePerson,
  removePerson,
  restorePerson,
} from '../../src/store/thunks/people';
import { changeSettings } from '../../src/store/thunks/settings';
import { wipeAllData } from '../../src/store/thunks/startup';
import { undoEntryBatch } from '../../src/store/thunks/undo';
import { logWithNote } from '../support/storeActions';

const entry = buildEntry({ note: 'Shared a toy' });
const activeGoal = buildGoal({ targetStars: 2 });
const achievedGoal = buildGoal({
  personId: 'leo',
  status: 'achieved',
  endedAt: Date.parse('2026-03-10T08:00:00Z'),
});

/** Mia needs one more star, Leo has achieved his goal, and Ava is archived. */
export const WRITE_FIXTURE = {
  people: [
    buildPerson(),
    buildPerson({ name: 'Leo' }),
    buildPerson({ name: 'Ava', archived: true }),
  ],
  entries: [buildEntry({ localDay: '2026-03-09' }), entry],
  goals: [activeGoal, achievedGoal],
  settings: { starVolume: 55 },
};

const groupStar = logEntry({ personIds: ['mia', 'leo'], kind: 'star' });

export const WRITE_CASES = [
  { name: 'a star that achieves a goal', write: logEntry({ personIds: ['mia'], kind: 'star' }) },
  { name: 'a setback', write: logWithNote({ personIds: ['mia'], kind: 'setback', note: 'Tired' }) },
  { name: 'a group star', write: groupStar },
  { name: 'undoEntryBatch', arrange: groupStar, write: undoEntryBatch() },
  { name: 'saveEntryNote', write: saveEntryNote(entry.id, 'Tidied up') },
  { name: 'removeEntries', write: removeEntries([entry]) },
  { name: 'insertBackdatedEntry', write: insertBackdatedEntry(buildEntry({ localTime: '09:00' })) },
  { name: 'startGoal', write: startGoal(['mia', 'leo'], buildGoal({ title: 'Reading' })) },
  { name: 'restartGoal', write: restartGoal(achievedGoal) },
  { name: 'editGoal', write: editGoal(activeGoal, { ...activeGoal, targetStars: 1 }) },
  { name: 'endActiveGoal', write: endActiveGoal('mia') },
  { name: 'removeGoals', write: removeGoals('leo', [achievedGoal.id]) },
  { name: 'addPerson', write: addPerson(buildPerson({ name: 'Sam' })) },
  { name: 'editPerson', write: editPerson('mia', buildPerson({ name: 'Amelia' })) },
  { name: 'archivePerson', write: archivePerson('mia') },
  { name: 'restorePerson', write: restorePerson('ava') },
  { name: 'movePerson', write: movePerson('mia', 1) },
  { name: 'removePerson', write: removePerson('mia') },
  { name: 'changeSettings', write: changeSettings({ theme: 'dark' }) },
  { name: 'wipeAllData', write: wipeAllData() },
];
