import type { ModelBehavior } from './rules/records';

export const KINDS = ['star', 'setback'] as const;

/** Identifies a behaviour of the model or of the app without its id. */
export function describeBehavior({ kind, name, addedDay, removedDay }: ModelBehavior) {
  return `${kind} "${name}" from ${addedDay} to ${removedDay}`;
}
