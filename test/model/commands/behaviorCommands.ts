import * as fc from 'fast-check';

import { validateBehaviorInput } from '../../../src/domain/behavior';
import { selectBehaviors } from '../../../src/store/slices/boardSetups';
import {
  addBehavior,
  editBehavior,
  moveBehavior,
  removeBehavior,
} from '../../../src/store/thunks/behaviors';
import * as behaviorRules from '../rules/behaviors';
import { KINDS } from '../snapshotParts';
import {
  definePersonCommand,
  defineSelectionCommand,
  indexArbitrary,
  pickItem,
} from './defineCommand';

const kindArbitrary = fc.constantFrom(...KINDS);
const nameArbitrary = fc.constantFrom('A', 'a', 'B', 'C', 'D', 'E', 'F', 'G', 'H');

/** Defines a command on one current behaviour of an active person, if there is one. */
function defineBehaviorCommand({ parameters = {}, run, ...definition }) {
  return definePersonCommand({
    ...definition,
    parameters: { ...parameters, kind: kindArbitrary, behaviorIndex: indexArbitrary },
    run(context, { kind, behaviorIndex, ...values }) {
      const { app, person } = context;
      const behavior = pickItem(behaviorRules.listCurrentBehaviors(person, kind), behaviorIndex);
      const appBehavior = pickItem(app.listBehaviors(person.id, kind), behaviorIndex);
      return behavior && run({ ...context, behavior, appBehavior }, values);
    },
  });
}

export const BEHAVIOR_COMMANDS = [
  defineSelectionCommand({
    name: 'addBehaviors',
    weight: 24,
    parameters: {
      kind: kindArbitrary,
      names: fc.array(nameArbitrary, { minLength: 1, maxLength: 4 }),
    },
    async run({ model, app, people, personIds }, { kind, names }) {
      for (const name of names) {
        for (const person of people) behaviorRules.addBehavior(person, kind, name, model.today);
        await app.dispatch(addBehavior(personIds, { kind, name, emoji: null }));
      }
    },
  }),
  defineBehaviorCommand({
    name: 'editBehavior',
    weight: 4,
    parameters: { name: nameArbitrary },
    async run({ app, person, behavior, appBehavior }, { name }) {
      const behaviorWithName = behaviorRules.findCurrentBehavior(person, name) ?? behavior;
      if (behaviorWithName === behavior) behavior.name = name;

      const others = selectBehaviors(app.state, person.id).filter(
        ({ id }) => id !== appBehavior.id,
      );
      const { fields } = validateBehaviorInput({ name, emoji: '' }, others);
      if (fields) await app.dispatch(editBehavior(appBehavior, fields));
    },
  }),
  defineBehaviorCommand({
    name: 'moveBehavior',
    weight: 4,
    parameters: { offset: fc.constantFrom(-1, 1) },
    async run({ app, person, behavior, appBehavior }, { offset }) {
      behaviorRules.moveBehavior(person, behavior, offset);
      await app.dispatch(moveBehavior(appBehavior, offset));
    },
  }),
  defineBehaviorCommand({
    name: 'removeBehavior',
    weight: 24,
    async run({ model, app, person, behavior, appBehavior }) {
      behavior.removedDay = model.today;
      behaviorRules.deleteUnusedBehaviors(person);
      await app.dispatch(removeBehavior(appBehavior));
    },
  }),
];
