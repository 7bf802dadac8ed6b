import * as fc from 'fast-check';

import type { AppDriver } from '../AppDriver';
import type { Model } from '../rules/Model';
import type { ModelPerson } from '../rules/records';

interface Context {
  model: Model;
  app: AppDriver;
}

interface CommandDefinition<Parameters, CommandContext = Context> {
  name: string;
  /** The frequency relative to the other commands. */
  weight: number;
  parameters?: { [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]> };
  /** Applies the action to both the model and the app. */
  run(context: CommandContext, parameters: Parameters): Promise<void> | void;
}

/** Returns a weighted arbitrary for `fc.oneof`. A failure prints `name` with its parameters. */
export function defineCommand<Parameters>({
  name,
  weight,
  parameters,
  run,
}: CommandDefinition<Parameters>) {
  const arbitrary = fc.record(parameters ?? {}).map((values) => ({
    run: (context: Context) => run(context, values as Parameters),
    toString: () => `${name}(${JSON.stringify(values)})`,
  }));
  return { weight, arbitrary };
}

export const indexArbitrary = fc.nat(59);
export const indexesArbitrary = fc.array(indexArbitrary, { minLength: 1, maxLength: 3 });

/** Wraps `index` to the length of `items`. Returns undefined if `items` is empty. */
export function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

export function pickDistinctItems<Item>(items: Item[], indexes: number[]) {
  return [...new Set(indexes.flatMap((index) => pickItem(items, index) ?? []))];
}

/** Defines a command on one active person. It does nothing if there is none. */
export function definePersonCommand<Parameters>({
  parameters,
  run,
  ...definition
}: CommandDefinition<Parameters, Context & { person: ModelPerson }>) {
  return defineCommand({
    ...definition,
    parameters: { ...parameters, personIndex: indexArbitrary },
    run(context, { personIndex, ...values }) {
      const person = pickItem(context.model.activePeople, personIndex);
      return person && run({ ...context, person }, values as Parameters);
    },
  });
}

/** Defines a command on a selection of active people. It does nothing if there is none. */
export function defineSelectionCommand<Parameters>({
  parameters,
  run,
  ...definition
}: CommandDefinition<Parameters, Context & { people: ModelPerson[]; personIds: string[] }>) {
  return defineCommand({
    ...definition,
    parameters: { ...parameters, personIndexes: indexesArbitrary },
    run(context, { personIndexes, ...values }) {
      const people = pickDistinctItems(context.model.activePeople, personIndexes);
      if (people.length === 0) return;
      const personIds = people.map(({ id }) => id);
      return run({ ...context, people, personIds }, values as Parameters);
    },
  });
}
