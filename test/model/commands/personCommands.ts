import * as fc from 'fast-check';

import {
  addPerson,
  archivePeople,
  editPeople,
  movePerson,
  removePerson,
  restorePerson,
} from '../../../src/store/thunks/people';
import { swapItems } from '../rules/records';
import { defineCommand, defineSelectionCommand, indexArbitrary, pickItem } from './defineCommand';

const PROFILE_FIELDS = { name: 'Sam', colorKey: 'teal', avatarEmoji: null } as const;

const OPTION_ARBITRARIES = {
  tokenEmoji: fc.constantFrom(null, '🚂'),
  hideSetbacks: fc.boolean(),
  isFeedbackMuted: fc.boolean(),
  streakWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
};

export const PERSON_COMMANDS = [
  defineCommand({
    name: 'addPerson',
    weight: 5,
    parameters: { options: fc.record(OPTION_ARBITRARIES), groupIndex: fc.nat(2) },
    async run({ model, app }, { options, groupIndex }) {
      const group = model.groups[groupIndex];

      const id = await app.dispatch(
        addPerson({ ...PROFILE_FIELDS, ...options }, group ? [group.id] : []),
      );
      const person = model.addPerson(id, options);
      group?.members.add(person);
    },
  }),
  defineSelectionCommand({
    name: 'editPeople',
    weight: 6,
    parameters: { changes: fc.record(OPTION_ARBITRARIES, { requiredKeys: [] }) },
    async run({ app, people, personIds }, { changes }) {
      for (const person of people) Object.assign(person.options, changes);
      await app.dispatch(editPeople(personIds, changes));
    },
  }),
  defineSelectionCommand({
    name: 'archivePeople',
    weight: 2,
    async run({ model, app, people, personIds }) {
      for (const person of people) model.archivePerson(person);
      await app.dispatch(archivePeople(personIds));
    },
  }),
  defineCommand({
    name: 'restorePerson',
    weight: 12,
    parameters: { personIndex: indexArbitrary },
    async run({ model, app }, { personIndex }) {
      const person = pickItem(
        model.people.filter(({ archived }) => archived),
        personIndex,
      );
      if (!person) return;

      person.archived = false;
      await app.dispatch(restorePerson(person.id));
    },
  }),
  // The selection is the people whom a search or a group shows. The first one picked moves.
  defineSelectionCommand({
    name: 'movePerson',
    weight: 4,
    parameters: { offset: fc.constantFrom(-1, 1) },
    async run({ model, app, people }, { offset }) {
      const [person] = people;
      const shownPeople = model.people.filter((candidate) => people.includes(candidate));

      model.people = swapItems(
        model.people,
        person,
        shownPeople[shownPeople.indexOf(person) + offset],
      );
      await app.dispatch(
        movePerson(
          person.id,
          offset,
          shownPeople.map(({ id }) => id),
        ),
      );
    },
  }),
  defineCommand({
    name: 'removePerson',
    weight: 1,
    parameters: { personIndex: indexArbitrary },
    async run({ model, app }, { personIndex }) {
      const person = pickItem(model.people, personIndex);
      if (!person) return;

      model.deletePerson(person);
      await app.dispatch(removePerson(person.id));
    },
  }),
];
