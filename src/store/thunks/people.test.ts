import {
  buildBehavior,
  buildDayEvent,
  buildEntry,
  buildGoal,
  buildGroup,
  buildPerson,
  DEFAULT_TIME,
} from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { selectCurrentGoal, selectCurrentStreak, selectPerson } from '../selectors';
import { selectActivePeople, selectArchivedPeople } from '../slices/people';
import {
  addPerson,
  archivePeople,
  editPeople,
  movePerson,
  removePerson,
  restorePerson,
} from './people';

const FIXTURE = {
  people: [
    buildPerson(),
    buildPerson({ name: 'Ava', archived: true }),
    buildPerson({ name: 'Leo' }),
  ],
  entries: [buildEntry(), buildEntry({ personId: 'ava' })],
  goals: [buildGoal(), buildGoal({ personId: 'ava' })],
};

const FIELDS = {
  name: 'Leo',
  colorKey: 'teal',
  avatarEmoji: '🦊',
  tokenEmoji: '🚂',
  hideSetbacks: true,
  isFeedbackMuted: true,
  streakWeekdays: [2],
};

function getActiveIds(store) {
  return selectActivePeople(store.getState()).map((person) => person.id);
}

test('addPerson appends a person, even with a duplicate name', async () => {
  const { store } = await startStore(FIXTURE);

  const id = await store.dispatch(addPerson(FIELDS));

  expect(selectActivePeople(store.getState())).toMatchObject([
    { id: 'mia' },
    { id: 'leo' },
    { ...FIELDS, id, createdAt: Date.parse(DEFAULT_TIME) },
  ]);
});

describe('editPeople', () => {
  test('changes every field', async () => {
    const { store } = await startStore(FIXTURE);

    await store.dispatch(editPeople(['mia'], FIELDS));

    expect(selectPerson(store.getState(), 'mia')).toMatchObject(FIELDS);
  });

  test('changes only the given fields of each person', async () => {
    const people = [buildPerson({ isFeedbackMuted: true }), buildPerson({ name: 'Leo' })];
    const { store } = await startStore({ people });

    await store.dispatch(editPeople(['mia', 'leo'], { hideSetbacks: true }));

    expect(selectActivePeople(store.getState())).toEqual(
      people.map((person, sortOrder) => ({ ...person, sortOrder, hideSetbacks: true })),
    );
  });

  test('clears an emoji that is set to null', async () => {
    const { store } = await startStore({ people: [buildPerson({ tokenEmoji: '🚂' })] });

    await store.dispatch(editPeople(['mia'], { tokenEmoji: null }));

    expect(selectPerson(store.getState(), 'mia').tokenEmoji).toBeNull();
  });

  test('loads the older totals that a new streakWeekdays adds to the streak', async () => {
    const tuesdays = ['2026-02-10', '2026-02-17', '2026-02-24', '2026-03-03'];
    const entries = tuesdays.map((localDay) => buildEntry({ localDay }));
    const { store } = await startStore({ ...FIXTURE, entries });

    await store.dispatch(editPeople(['mia'], { ...FIELDS, streakWeekdays: [2] }));

    expect(selectCurrentStreak(store.getState(), 'mia')).toBe(4);
  });
});

test('archivePeople hides the person and keeps their records', async () => {
  const { store, getRows } = await startStore(FIXTURE);

  await store.dispatch(archivePeople(['mia']));

  expect(getActiveIds(store)).toEqual(['leo']);
  expect(selectArchivedPeople(store.getState())).toMatchObject([{ id: 'mia' }, { id: 'ava' }]);
  expect(await getRows('Entry')).toHaveLength(2);
});

test('restorePerson returns the person to their position with their goal progress', async () => {
  const { store } = await startStore(FIXTURE);

  await store.dispatch(restorePerson('ava'));

  expect(getActiveIds(store)).toEqual(['mia', 'ava', 'leo']);
  expect(selectCurrentGoal(store.getState(), 'ava').progress).toBe(1);
});

test.each([
  ['mia', 1, ['leo', 'mia']],
  ['leo', -1, ['leo', 'mia']],
  ['mia', -1, ['mia', 'leo']],
  ['leo', 1, ['mia', 'leo']],
])('movePerson(%s, %i) orders the active people %j', async (personId, offset, expectedIds) => {
  const { store } = await startStore(FIXTURE);

  await store.dispatch(movePerson(personId, offset, ['mia', 'leo']));

  expect(getActiveIds(store)).toEqual(expectedIds);
});

test('movePerson passes over people who are not shown', async () => {
  const people = ['Mia', 'Ava', 'Leo'].map((name) => buildPerson({ name }));
  const { store } = await startStore({ people });

  await store.dispatch(movePerson('leo', -1, ['mia', 'leo']));

  expect(getActiveIds(store)).toEqual(['leo', 'ava', 'mia']);
});

test.each(['Entry', 'Goal', 'Behavior', 'DayEvent', 'RewardOption', 'GroupMember'])(
  "removePerson deletes that person's %s rows only",
  async (table) => {
    const rewards = [{ text: 'Park', emoji: null }];
    const { store, getRows } = await startStore({
      ...FIXTURE,
      behaviors: [buildBehavior(), buildBehavior({ personId: 'ava' })],
      dayEvents: [buildDayEvent(), buildDayEvent({ personId: 'ava' })],
      rewardLists: { mia: rewards, ava: rewards },
      groups: [buildGroup({ personIds: ['mia', 'ava'] })],
    });

    await store.dispatch(removePerson('mia'));

    expect(await getRows(table)).toMatchObject([{ personId: 'ava' }]);
  },
);
