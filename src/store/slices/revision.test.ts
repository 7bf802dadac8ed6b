import { buildEntry, buildGoal, buildPerson } from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { removeEntries, saveEntryNote } from '../thunks/entries';
import { startGoal } from '../thunks/goals';
import { loadHistory } from '../thunks/history';
import { logEntry } from '../thunks/logEntry';
import { changeSettings } from '../thunks/settings';
import { selectRevision } from './revision';

const entry = buildEntry();

test.each([
  ['logEntry', 1, logEntry({ personIds: ['mia'], kind: 'star' })],
  ['saveEntryNote', 1, saveEntryNote(entry.id, 'Shared')],
  ['removeEntries', 1, removeEntries([entry])],
  ['startGoal', 1, startGoal(['mia'], buildGoal())],
  ['changeSettings', 0, changeSettings({ theme: 'dark' })],
  ['loadHistory', 0, loadHistory('mia')],
])('%s increases the revision by %i', async (_name, expectedRevision, thunk) => {
  const { store } = await startStore({ people: [buildPerson()], entries: [entry] });

  await store.dispatch(thunk);

  expect(selectRevision(store.getState())).toBe(expectedRevision);
});
