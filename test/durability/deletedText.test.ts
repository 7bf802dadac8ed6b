/** Each text starts with a unique marker, such as <note-7>, which the tests find in the files. */
import {
  buildBehavior,
  buildDayEvent,
  buildEntry,
  buildGoal,
  buildGroup,
  buildPerson,
} from '../../dev/fixtures/builders';
import { editBehavior, removeBehavior } from '../../src/store/thunks/behaviors';
import { editDayEvent, removeDayEvent } from '../../src/store/thunks/dayEvents';
import { editEntry, removeEntries } from '../../src/store/thunks/entries';
import { changeGoalReward, editGoal, removeGoals } from '../../src/store/thunks/goals';
import { editGroup, removeGroup } from '../../src/store/thunks/groups';
import { logEntry } from '../../src/store/thunks/logEntry';
import { editPeople, removePerson } from '../../src/store/thunks/people';
import { saveRewardList } from '../../src/store/thunks/rewards';
import { wipeAllData } from '../../src/store/thunks/startup';
import { undoEntryBatch } from '../../src/store/thunks/undo';
import { createDatabaseFile, executeSqlOnFile, readDatabaseFiles } from '../support/databaseFiles';
import { createFileServices, launchStore } from '../support/launchStore';
import { runMaintenance, waitUntilQueueIsIdle } from '../support/maintenance';
import { readTables } from '../support/readTables';

const people = [0, 1, 2, 3].map((index) =>
  buildPerson({ id: `person-${index}`, name: `<name-${index}>` }),
);

// Interleaved people and uneven note lengths make deletions rebalance the table's pages.
const entries = Array.from({ length: 600 }, (_, index) =>
  buildEntry({
    personId: people[index % people.length].id,
    note: `<note-${index}>${'x'.repeat((index * 37) % 100)}`,
  }),
);
const goals = people.map(({ id: personId }, index) =>
  buildGoal({
    personId,
    title: `<title-${index}>`,
    description: `<description-${index}>`,
    rewardText: `<reward-${index}>`,
    milestoneInterval: 100,
    milestoneRewardText: `<milestone-${index}>`,
    targetStars: 500,
  }),
);
const behaviors = people.map(({ id: personId }, index) =>
  buildBehavior({ id: `behavior-${index}`, personId, name: `<behavior-${index}>` }),
);
const dayEvents = people.map(({ id: personId }, index) =>
  buildDayEvent({ personId, text: `<event-${index}>` }),
);
const groups = people.map(({ id }, index) =>
  buildGroup({ id: `group-${index}`, name: `<group-${index}>`, personIds: [id] }),
);
const rewardLists = Object.fromEntries(
  people.map(({ id }, index) => [id, [{ text: `<option-${index}>`, emoji: null }]]),
);

/** Leaves a copy of every text in unused space. Rebalancing does this to an unpredictable few. */
const STALE_COPY_SQL = `
  CREATE TABLE Copy AS
    SELECT name FROM Person UNION ALL
    SELECT note FROM Entry UNION ALL
    SELECT title || description || rewardText || milestoneRewardText FROM Goal UNION ALL
    SELECT name FROM Behavior UNION ALL
    SELECT text FROM DayEvent UNION ALL
    SELECT text FROM RewardOption UNION ALL
    SELECT name FROM PersonGroup;
  DROP TABLE Copy`;

function findMarkers(contents) {
  return [...new Set(JSON.stringify(contents).match(/<[a-z]+-\d+>/g))].sort();
}

async function startFileStore(setupSql = '') {
  const fixture = { people, entries, goals, behaviors, dayEvents, groups, rewardLists };
  const path = await createDatabaseFile(fixture);
  executeSqlOnFile(path, `VACUUM; ${setupSql}`);
  const services = createFileServices(path);
  const store = await launchStore(services);
  return {
    store,
    readFiles: () => readDatabaseFiles(path),
    readFileMarkers: () => findMarkers(readDatabaseFiles(path)),
    readRowMarkers: async () => findMarkers(await readTables([...services.connections][0])),
  };
}

const outing = { text: 'Outing', emoji: null };

describe.each([
  ['deleting a person', removePerson('person-1'), '<name-1>'],
  ['editing a name', editPeople(['person-1'], { name: 'Mia' }), '<name-1>'],
  ['deleting an entry', removeEntries([entries[300]]), '<note-300>'],
  ['editing a note', editEntry(entries[300], { note: 'Edited' }), '<note-300>'],
  ['clearing a note', editEntry(entries[300], { note: null }), '<note-300>'],
  ['deleting a goal', removeGoals('person-1', [goals[1].id]), '<title-1>'],
  ['editing a goal', editGoal(goals[1], buildGoal({ targetStars: 500 })), '<description-1>'],
  ['changing a small reward', changeGoalReward(goals[1], 'milestone', outing), '<milestone-1>'],
  ['editing the reward list', saveRewardList('person-1', [outing]), '<option-1>'],
  ['renaming a behaviour', editBehavior(behaviors[1], buildBehavior()), '<behavior-1>'],
  ['removing a behaviour', removeBehavior(behaviors[1]), '<behavior-1>'],
  ['editing an event', editDayEvent(dayEvents[1].id, 'Edited'), '<event-1>'],
  ['deleting an event', removeDayEvent(dayEvents[1].id), '<event-1>'],
  ['renaming a group', editGroup({ ...groups[1], name: 'Edited' }), '<group-1>'],
  ['deleting a group', removeGroup(groups[1].id), '<group-1>'],
])('after %s', (_description, write, deletedMarker) => {
  test('neither the file nor the WAL holds the row, before any vacuum', async () => {
    const { store, readFileMarkers } = await startFileStore();
    expect(readFileMarkers()).toContain(deletedMarker);

    await store.dispatch(write);
    await waitUntilQueueIsIdle(store);

    expect(readFileMarkers()).not.toContain(deletedMarker);
  });

  test('the background vacuum removes every stale copy', async () => {
    const { store, readFileMarkers, readRowMarkers } = await startFileStore(STALE_COPY_SQL);
    await store.dispatch(write);
    expect(readFileMarkers()).toContain(deletedMarker);

    await runMaintenance(store);

    expect(readFileMarkers()).not.toContain(deletedMarker);
    expect(readFileMarkers()).toEqual(await readRowMarkers());
  });
});

test('the wipe removes all text and every stale copy at once', async () => {
  const { store, readFileMarkers } = await startFileStore(STALE_COPY_SQL);

  await store.dispatch(wipeAllData());

  expect(readFileMarkers()).toEqual([]);
});

test('an undo removes a note that was only in the WAL', async () => {
  const { store, readFiles, readFileMarkers } = await startFileStore();
  await store.dispatch(logEntry({ personIds: ['person-1'], kind: 'star', note: '<undone-0>' }));
  expect(readFiles()['starnook.db-wal']).toContain('<undone-0>');

  await store.dispatch(undoEntryBatch());
  await waitUntilQueueIsIdle(store);

  expect(readFileMarkers()).not.toContain('<undone-0>');
});

test('deleting scattered entries, which rebalances pages, leaves no deleted text', async () => {
  const { store, readFileMarkers, readRowMarkers } = await startFileStore();
  const remainingEntries = entries.map((_, index) => entries[(index * 7) % entries.length]);

  while (remainingEntries.length > 0) {
    await store.dispatch(removeEntries(remainingEntries.splice(0, 100)));
    await runMaintenance(store);

    expect(readFileMarkers()).toEqual(await readRowMarkers());
  }
});
