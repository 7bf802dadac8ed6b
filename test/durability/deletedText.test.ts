/** Each text starts with a unique marker, such as <note-7>, which the tests find in the files. */
import { createFileStorage } from '../../dev/fakes/nodeDatabase';
import { buildEntry, buildGoal, buildPerson } from '../../dev/fixtures/builders';
import { removeEntries, saveEntryNote } from '../../src/store/thunks/entries';
import { editGoal, removeGoals } from '../../src/store/thunks/goals';
import { logEntry } from '../../src/store/thunks/logEntry';
import { editPerson, removePerson } from '../../src/store/thunks/people';
import { wipeAllData } from '../../src/store/thunks/startup';
import { undoEntryBatch } from '../../src/store/thunks/undo';
import { createDatabasePath, readDatabaseFiles } from '../support/databaseFiles';
import { readTables } from '../support/readTables';
import { failSql } from '../support/sqlInterceptors';
import { startStore } from '../support/startStore';
import { logWithNote } from '../support/storeActions';

const people = [0, 1, 2, 3].map((index) =>
  buildPerson({ id: `person-${index}`, name: `<name-${index}>` }),
);

// Interleaved people and uneven note lengths make deletions rebalance the table's pages.
const entries = Array.from({ length: 600 }, (_, index) =>
  buildEntry({
    id: `entry-${index}`,
    personId: people[index % people.length].id,
    note: `<note-${index}>${'x'.repeat((index * 37) % 100)}`,
  }),
);

const goals = people.map((person, index) =>
  buildGoal({
    personId: person.id,
    title: `<title-${index}>`,
    description: `<description-${index}>`,
    rewardText: `<reward-${index}>`,
    targetStars: 500,
  }),
);

function findMarkers(contents) {
  return [...new Set(JSON.stringify(contents).match(/<[a-z]+-\d+>/g))].sort();
}

async function startFileStore() {
  const path = createDatabasePath();
  const context = await startStore({ people, entries, goals, storage: createFileStorage(path) });
  return {
    ...context,
    readFileMarkers: () => findMarkers(readDatabaseFiles(path)),
    readRowMarkers: async () => findMarkers(await readTables(context.database)),
  };
}

/** Leaves a copy of every row in unused space. Rebalancing does this to an unpredictable few. */
function createStaleCopies(database) {
  return database.execAsync(`
    PRAGMA secure_delete = OFF;
    CREATE TABLE Copy AS
      SELECT name FROM Person UNION ALL
      SELECT note FROM Entry UNION ALL
      SELECT title || description || rewardText FROM Goal;
    DROP TABLE Copy`);
}

describe.each([
  ['the wipe', wipeAllData(), '<name-3>'],
  ['deleting a person', removePerson('person-1'), '<name-1>'],
  ['editing a name', editPerson('person-1', buildPerson()), '<name-1>'],
  ['deleting an entry', removeEntries([entries[300]]), '<note-300>'],
  ['editing a note', saveEntryNote('entry-300', 'Edited'), '<note-300>'],
  ['clearing a note', saveEntryNote('entry-300', null), '<note-300>'],
  ['deleting a goal', removeGoals('person-1', [goals[1].id]), '<title-1>'],
  ['editing a goal', editGoal(goals[1], buildGoal()), '<description-1>'],
])('after %s', (_description, write, deletedMarker) => {
  async function startWithMarker() {
    const context = await startFileStore();
    expect(context.readFileMarkers()).toContain(deletedMarker);
    return context;
  }

  test('the files hold no deleted text, although its row had a stale copy', async () => {
    const { store, database, readFileMarkers, readRowMarkers } = await startWithMarker();
    await createStaleCopies(database);

    await store.dispatch(write);

    expect(readFileMarkers()).not.toContain(deletedMarker);
    expect(readFileMarkers()).toEqual(await readRowMarkers());
  });

  test('the row is overwritten even if VACUUM fails', async () => {
    const { store, services, readFileMarkers } = await startWithMarker();
    services.interceptSql = failSql(/^VACUUM/);

    await store.dispatch(write);

    expect(readFileMarkers()).not.toContain(deletedMarker);
  });
});

test('an undo leaves no deleted text, wherever its rows fall in the last page', async () => {
  const { store, readFileMarkers } = await startFileStore();
  const personIds = people.map((person) => person.id);

  for (let index = 0; index < 30; index += 1) {
    await store.dispatch(logEntry({ personIds, kind: 'star' }));
    await store.dispatch(logWithNote({ personIds, kind: 'star', note: `<undone-${index}>` }));
    await store.dispatch(undoEntryBatch());

    expect(readFileMarkers()).not.toContain(`<undone-${index}>`);
  }
});

test('deleting people one by one, which rebalances pages, leaves no deleted text', async () => {
  const { store, readFileMarkers, readRowMarkers } = await startFileStore();

  for (const person of people) {
    await store.dispatch(removePerson(person.id));

    expect(readFileMarkers()).toEqual(await readRowMarkers());
  }
});

test('deleting scattered entries, which rebalances pages, leaves no deleted text', async () => {
  const { store, readFileMarkers, readRowMarkers } = await startFileStore();
  const remainingEntries = entries.map((_, index) => entries[(index * 7) % entries.length]);

  while (remainingEntries.length > 0) {
    await store.dispatch(removeEntries(remainingEntries.splice(0, 100)));

    expect(readFileMarkers()).toEqual(await readRowMarkers());
  }
});
