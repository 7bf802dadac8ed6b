import * as fc from 'fast-check';

import {
  addGroup,
  changeMemberships,
  editGroup,
  removeGroup,
} from '../../../src/store/thunks/groups';
import {
  defineCommand,
  defineSelectionCommand,
  indexArbitrary,
  indexesArbitrary,
  pickDistinctItems,
  pickItem,
} from './defineCommand';

const nameArbitrary = fc.constantFrom('Red', 'Blue', 'Green');

export const GROUP_COMMANDS = [
  defineSelectionCommand({
    name: 'addGroup',
    weight: 5,
    parameters: { name: nameArbitrary },
    async run({ model, app, people, personIds }, { name }) {
      const id = await app.dispatch(addGroup({ name, personIds }));
      model.groups.push({ id, name, members: new Set(people) });
    },
  }),
  defineSelectionCommand({
    name: 'editGroup',
    weight: 4,
    parameters: { groupIndex: indexArbitrary, name: nameArbitrary },
    async run({ model, app, people, personIds }, { groupIndex, name }) {
      const group = pickItem(model.groups, groupIndex);
      if (!group) return;

      const archivedMembers = [...group.members].filter((person) => person.archived);
      Object.assign(group, { name, members: new Set([...archivedMembers, ...people]) });
      await app.dispatch(editGroup({ id: group.id, name, personIds }));
    },
  }),
  defineSelectionCommand({
    name: 'changeMemberships',
    weight: 4,
    parameters: { groupIndexes: indexesArbitrary, joinedCount: fc.nat(2) },
    async run({ model, app, people, personIds }, { groupIndexes, joinedCount }) {
      const groups = pickDistinctItems(model.groups, groupIndexes);
      const [joinedGroups, leftGroups] = [groups.slice(0, joinedCount), groups.slice(joinedCount)];

      for (const person of people) {
        for (const group of joinedGroups) group.members.add(person);
        for (const group of leftGroups) group.members.delete(person);
      }
      await app.dispatch(
        changeMemberships(personIds, {
          joinedGroupIds: joinedGroups.map(({ id }) => id),
          leftGroupIds: leftGroups.map(({ id }) => id),
        }),
      );
    },
  }),
  defineCommand({
    name: 'removeGroup',
    weight: 1,
    parameters: { groupIndex: indexArbitrary },
    async run({ model, app }, { groupIndex }) {
      const group = pickItem(model.groups, groupIndex);
      if (!group) return;

      model.groups.splice(model.groups.indexOf(group), 1);
      await app.dispatch(removeGroup(group.id));
    },
  }),
];
