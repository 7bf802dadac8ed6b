import {
  buildBehavior,
  buildEntry,
  buildPerson,
  DEFAULT_DAY,
} from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { selectBehaviors } from '../slices/boardSetups';
import { addBehavior, editBehavior, moveBehavior, removeBehavior } from './behaviors';
import { editEntry, removeEntries } from './entries';

const people = ['Mia', 'Leo', 'Ava'].map((name) => buildPerson({ name }));
const behavior = buildBehavior();
const entry = buildEntry({ behaviorId: behavior.id });
const FIELDS = { kind: 'star', name: 'Waits', emoji: '⏳' };

function getNames(store, personId = 'mia') {
  return selectBehaviors(store.getState(), personId).map(({ name }) => name);
}

function buildSetbackBehaviors(personId, names) {
  return names.map((name) => buildBehavior({ personId, name, kind: 'setback' }));
}

describe('addBehavior', () => {
  test('appends the behaviour, dated today', async () => {
    const { store } = await startStore({ people, behaviors: [buildBehavior({ name: 'Shares' })] });

    await store.dispatch(addBehavior(['mia'], FIELDS));

    expect(selectBehaviors(store.getState(), 'mia')).toMatchObject([
      { name: 'Shares' },
      { ...FIELDS, addedDay: DEFAULT_DAY, removedDay: null },
    ]);
  });

  test('skips a person who has the name already and one who has no room', async () => {
    const behaviors = [behavior, ...buildSetbackBehaviors('leo', ['Hits', 'Runs', 'Shouts'])];
    const { store } = await startStore({ people, behaviors });

    await store.dispatch(addBehavior(['mia', 'leo', 'ava'], { ...FIELDS, kind: 'setback' }));

    expect(people.map(({ id }) => getNames(store, id).length)).toEqual([1, 3, 1]);
  });

  test('adds one behaviour on a double tap', async () => {
    const { store } = await startStore({ people });
    const write = addBehavior(['mia'], FIELDS);

    await Promise.all([store.dispatch(write), store.dispatch(write)]);

    expect(getNames(store)).toEqual(['Waits']);
  });

  test('restores a behaviour of that name that was removed today', async () => {
    const behaviors = [{ ...behavior, removedDay: DEFAULT_DAY }];
    const { store, getRows } = await startStore({ people, behaviors, entries: [entry] });

    await store.dispatch(addBehavior(['mia'], FIELDS));

    expect(await getRows('Behavior')).toMatchObject([
      { id: behavior.id, addedDay: behavior.addedDay, removedDay: null },
    ]);
  });

  test('leaves a behaviour of that name that was removed on an earlier day', async () => {
    const behaviors = [{ ...behavior, removedDay: '2026-03-09' }];
    const { store, getRows } = await startStore({ people, behaviors, entries: [entry] });

    await store.dispatch(addBehavior(['mia'], FIELDS));

    expect(await getRows('Behavior')).toMatchObject([
      { removedDay: '2026-03-09' },
      { removedDay: null },
    ]);
  });
});

test('editBehavior changes the name and the emoji', async () => {
  const { store } = await startStore({ people, behaviors: [behavior] });
  const fields = { name: 'Queues', emoji: '🚶' };

  await store.dispatch(editBehavior(behavior, fields));

  expect(selectBehaviors(store.getState(), 'mia')).toEqual([{ ...behavior, ...fields }]);
});

test.each([
  [1, ['Shares', 'Hits', 'Waits']],
  [-1, ['Waits', 'Hits', 'Shares']],
])(
  'moveBehavior by %i among the current ones of its kind gives %j',
  async (offset, expectedNames) => {
    const behaviors = [
      behavior,
      ...buildSetbackBehaviors('mia', ['Hits']),
      buildBehavior({ name: 'Listens', removedDay: '2026-03-09' }),
      buildBehavior({ name: 'Shares' }),
    ];
    const { store } = await startStore({ people, behaviors });

    await store.dispatch(moveBehavior(behavior, offset));

    expect(getNames(store)).toEqual(expectedNames);
  },
);

describe('removeBehavior', () => {
  test('deletes a behaviour without entries', async () => {
    const { store, getRows } = await startStore({ people, behaviors: [behavior] });

    await store.dispatch(removeBehavior(behavior));

    expect(await getRows('Behavior')).toEqual([]);
  });

  test('keeps the name of a behaviour with entries', async () => {
    const { store, getRows } = await startStore({
      people,
      behaviors: [behavior],
      entries: [entry],
    });

    await store.dispatch(removeBehavior(behavior));

    expect(await getRows('Behavior')).toMatchObject([{ name: 'Waits', removedDay: DEFAULT_DAY }]);
  });

  test('frees its position', async () => {
    const behaviors = buildSetbackBehaviors('mia', ['Hits', 'Runs', 'Shouts']);
    const entries = [buildEntry({ kind: 'setback', behaviorId: behaviors[0].id })];
    const { store } = await startStore({ people, behaviors, entries });

    await store.dispatch(removeBehavior(behaviors[0]));
    await store.dispatch(addBehavior(['mia'], { ...FIELDS, kind: 'setback', name: 'Throws' }));

    expect(getNames(store)).toEqual(['Runs', 'Shouts', 'Throws']);
  });
});

test.each([
  ['deleted', removeEntries([entry])],
  ['corrected', editEntry(entry, { behaviorId: null })],
])('a removed behaviour is deleted when its last entry is %s', async (_description, write) => {
  const behaviors = [{ ...behavior, removedDay: DEFAULT_DAY }];
  const { store, getRows } = await startStore({ people, behaviors, entries: [entry] });

  await store.dispatch(write);

  expect(await getRows('Behavior')).toEqual([]);
});
