import * as fc from 'fast-check';

import {
  editGoal,
  endActiveGoal,
  loadGoals,
  removeGoals,
  restartGoal,
  startGoal,
} from '../../../src/store/thunks/goals';
import { findActiveGoal, findCurrentGoal } from '../Model';
import {
  defineCommand,
  indexArbitrary,
  indexesArbitrary,
  pickDistinctItems,
  pickItem,
} from './defineCommand';

const OPTIONAL_FIELDS = { description: null, rewardText: null, rewardEmoji: null };

const fieldsArbitrary = fc.record({
  title: fc.constantFrom('Reading', 'Tidying'),
  targetStars: fc.integer({ min: 1, max: 4 }),
});

export const GOAL_COMMANDS = [
  defineCommand({
    name: 'startGoal',
    weight: 14,
    parameters: { personIndexes: indexesArbitrary, fields: fieldsArbitrary },
    async run({ model, app }, { personIndexes, fields }) {
      const people = pickDistinctItems(model.activePeople, personIndexes);
      const personIds = people.map(({ id }) => id);

      for (const person of people) model.startGoal(person, fields);
      await app.dispatch(startGoal(personIds, { ...OPTIONAL_FIELDS, ...fields }));
    },
  }),
  defineCommand({
    name: 'restartGoal',
    weight: 8,
    parameters: { personIndex: indexArbitrary, isDoubleTap: fc.boolean() },
    async run({ model, app }, { personIndex, isDoubleTap }) {
      const person = pickItem(model.activePeople, personIndex);
      if (!person || findCurrentGoal(person)?.status !== 'achieved') return;

      model.startGoal(person, person.goals[0]);
      const [latestGoal] = await app.dispatch(loadGoals(person.id));
      await app.dispatch(restartGoal(latestGoal));
      if (isDoubleTap) await app.dispatch(restartGoal(latestGoal));
    },
  }),
  defineCommand({
    name: 'editGoal',
    weight: 6,
    parameters: { personIndex: indexArbitrary, fields: fieldsArbitrary },
    async run({ model, app }, { personIndex, fields }) {
      const person = pickItem(model.activePeople, personIndex);
      const goal = person && findActiveGoal(person);
      if (!goal) return;

      model.editGoal(person, goal, fields);
      const [latestGoal] = await app.dispatch(loadGoals(person.id));
      await app.dispatch(editGoal(latestGoal, { ...OPTIONAL_FIELDS, ...fields }));
    },
  }),
  defineCommand({
    name: 'endActiveGoal',
    weight: 3,
    parameters: { personIndex: indexArbitrary },
    async run({ model, app }, { personIndex }) {
      const person = pickItem(model.activePeople, personIndex);
      if (!person) return;

      model.endActiveGoal(person, 'abandoned');
      await app.dispatch(endActiveGoal(person.id));
    },
  }),
  defineCommand({
    name: 'removeGoals',
    weight: 4,
    parameters: { personIndex: indexArbitrary, goalIndex: fc.nat(2) },
    async run({ model, app }, { personIndex, goalIndex }) {
      const person = pickItem(model.activePeople, personIndex);
      const goal = person && person.goals[goalIndex];
      if (!goal || goal.status === 'active') return;

      person.goals.splice(goalIndex, 1);
      const goals = await app.dispatch(loadGoals(person.id));
      await app.dispatch(removeGoals(person.id, [goals[goalIndex].id]));
    },
  }),
];
