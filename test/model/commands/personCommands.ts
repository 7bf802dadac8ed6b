import * as fc from 'fast-check';

import {
  addPerson,
  archivePerson,
  editPerson,
  movePerson,
  removePerson,
  restorePerson,
} from '../../../src/store/thunks/people';
import { defineCommand, indexArbitrary, pickItem } from './defineCommand';

const PROFILE_FIELDS = { name: 'Sam', colorKey: 'teal', avatarEmoji: null } as const;

const optionsArbitrary = fc.record({
  hideSetbacks: fc.boolean(),
  isFeedbackMuted: fc.boolean(),
  streakWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
});

export const PERSON_COMMANDS = [
  defineCommand({
    name: 'addPerson',
    weight: 5,
    parameters: { options: optionsArbitrary },
    async run({ model, app }, { options }) {
      const personId = await app.dispatch(addPerson({ ...PROFILE_FIELDS, ...options }));
      model.addPerson(personId, options);
    },
  }),
  defineCommand({
    name: 'editPerson',
    weight: 6,
    parameters: { personIndex: indexArbitrary, options: optionsArbitrary },
    async run({ model, app }, { personIndex, options }) {
      const person = pickItem(model.activePeople, personIndex);
      if (!person) return;

      person.options = options;
      await app.dispatch(editPerson(person.id, { ...PROFILE_FIELDS, ...options }));
    },
  }),
  defineCommand({
    name: 'toggleArchived',
    weight: 5,
    parameters: { personIndex: indexArbitrary },
    async run({ model, app }, { personIndex }) {
      const person = pickItem(model.people, personIndex);
      if (!person) return;

      person.archived = !person.archived;
      await app.dispatch(person.archived ? archivePerson(person.id) : restorePerson(person.id));
    },
  }),
  defineCommand({
    name: 'movePerson',
    weight: 4,
    parameters: { personIndex: indexArbitrary, offset: fc.constantFrom(-1, 1) },
    async run({ model, app }, { personIndex, offset }) {
      const person = pickItem(model.activePeople, personIndex);
      if (!person) return;

      model.movePerson(person, offset);
      await app.dispatch(movePerson(person.id, offset));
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
