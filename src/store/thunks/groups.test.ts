import { buildGroup, buildPerson } from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { selectGroups } from '../slices/groups';
import { selectPeople } from '../slices/people';
import { addGroup, changeMemberships, editGroup, removeGroup } from './groups';
import { addPerson, archivePeople, removePerson } from './people';

const FIXTURE = {
  people: [
    buildPerson(),
    buildPerson({ name: 'Leo' }),
    buildPerson({ name: 'Ava', archived: true }),
  ],
  groups: [
    buildGroup({ name: 'Red', personIds: ['mia', 'ava'] }),
    buildGroup({ name: 'Blue', personIds: ['mia', 'leo'] }),
  ],
};

/** Returns each group after `write` as "name: its members' sorted names". */
async function describeGroupsAfter(write) {
  const { store } = await startStore(FIXTURE);
  await store.dispatch(write);
  const names = new Map(selectPeople(store.getState()).map(({ id, name }) => [id, name]));
  return selectGroups(store.getState()).map(
    ({ name, personIds }) => `${name}: ${personIds.map((id) => names.get(id) ?? id).sort()}`,
  );
}

test.each([
  [
    'addGroup appends a group',
    addGroup({ name: 'Amber', personIds: ['leo'] }),
    ['Red: Ava,Mia', 'Blue: Leo,Mia', 'Amber: Leo'],
  ],
  [
    'editGroup replaces the name and the active members, and keeps archived members',
    editGroup({ id: 'red', name: 'Owls', personIds: ['leo'] }),
    ['Owls: Ava,Leo', 'Blue: Leo,Mia'],
  ],
  [
    'changeMemberships joins and leaves groups',
    changeMemberships(['mia', 'leo'], { joinedGroupIds: ['red'], leftGroupIds: ['blue'] }),
    ['Red: Ava,Leo,Mia', 'Blue: '],
  ],
  ['removeGroup leaves the other groups', removeGroup('red'), ['Blue: Leo,Mia']],
  [
    'addPerson joins the given group',
    addPerson(buildPerson({ name: 'Sam' }), ['blue']),
    ['Red: Ava,Mia', 'Blue: Leo,Mia,Sam'],
  ],
  ['archivePeople keeps memberships', archivePeople(['mia']), ['Red: Ava,Mia', 'Blue: Leo,Mia']],
  ['removePerson ends memberships', removePerson('mia'), ['Red: Ava', 'Blue: Leo']],
])('%s', async (_description, write, expectedGroups) => {
  expect(await describeGroupsAfter(write)).toEqual(expectedGroups);
});

test("removeGroup keeps the group's people", async () => {
  const { store, getRows } = await startStore(FIXTURE);

  await store.dispatch(removeGroup('red'));

  expect(await getRows('Person')).toHaveLength(3);
});
