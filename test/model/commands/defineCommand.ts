import * as fc from 'fast-check';

import type { AppDriver } from '../AppDriver';
import type { Model } from '../Model';

interface Context {
  model: Model;
  app: AppDriver;
}

interface CommandDefinition<Parameters> {
  name: string;
  /** The frequency relative to the other commands. */
  weight: number;
  parameters?: { [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]> };
  /** Applies the action to both the model and the app. */
  run(context: Context, parameters: Parameters): Promise<void> | void;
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
