import { buildEntry, buildGoal, buildPerson, DEFAULT_TIME } from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { selectCurrentGoal, selectCurrentStreak, selectPerson } from '../selectors';
import { selectActivePeople, selectArchivedPeople } from '../slices/people';
import {
  addPerson,
  archivePerson,
  editPerson,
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

describe('editPerson', () => {
  test('changes every field', async () => {
    const { store } = await startStore(FIXTURE);

    await store.dispatch(editPerson('mia', FIELDS));

    expect(selectPerson(store.getState(), 'mia')).toMatchObject(FIELDS);
  });

  test('loads the older totals that a new streakWeekdays adds to the streak', async () => {
    const tuesdays = ['2026-02-10', '2026-02-17', '2026-02-24', '2026-03-03'];
    const entries = tuesdays.map((localDay) => buildEntry({ localDay }));
    const { store } = await startStore({ ...FIXTURE, entries });

    await store.dispatch(editPerson('mia', { ...FIELDS, streakWeekdays: [2] }));

    expect(selectCurrentStreak(store.getState(), 'mia')).toBe(4);
  });
});

test('archivePerson hides the person and keeps their records', async () => {
  const { store, getRows } = await startStore(FIXTURE);

  await store.dispatch(archivePerson('mia'));

  expect(getActiveIds(store)).toEqual(['leo']);
  expect(selectArchivedPeople(store.getState())).toMatchObject([{ id: 'mia' }, { id: 'ava' }]);
  expect(await getRows('Entry')).toMatchObject(FIXTURE.entries);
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

  await store.dispatch(movePerson(personId, offset));

  expect(getActiveIds(store)).toEqual(expectedIds);
});

test("removePerson deletes that person's entries and goals only", async () => {
  const { store, getRows } = await startStore(FIXTURE);

  await store.dispatch(removePerson('mia'));

  expect(getActiveIds(store)).toEqual(['leo']);
  expect(await getRows('Entry')).toMatchObject([{ personId: 'ava' }]);
  expect(await getRows('Goal')).toMatchObject([{ personId: 'ava' }]);
});
