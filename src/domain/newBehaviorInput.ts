import {
  type Behavior,
  type BehaviorFields,
  type BehaviorInput,
  findBehaviorConflict,
  hasRoomForBehavior,
  validateBehaviorInput,
} from './behavior';
import type { EntryKind } from './entry';
import type { ValidationResult } from './validation';

export interface NewBehaviorInput extends BehaviorInput {
  kind: EntryKind;
}

export interface NewBehaviorFields extends BehaviorFields {
  kind: EntryKind;
}

/**
 * `behaviorLists` has the current behaviours of each person who is to get the new one. A conflict
 * is an error only if every person has one.
 */
export function validateNewBehaviorInput(
  input: NewBehaviorInput,
  behaviorLists: Behavior[][],
): ValidationResult<NewBehaviorInput, NewBehaviorFields> {
  const { kind } = input;
  const { errors, fields } = validateBehaviorInput(input, []);
  if (!behaviorLists.some((behaviors) => hasRoomForBehavior(behaviors, kind))) {
    return { errors: { ...errors, kind: 'outOfRange' }, fields: null };
  }
  if (!fields) return { errors, fields: null };

  const newFields = { ...fields, kind };
  return behaviorLists.every((behaviors) => findBehaviorConflict(behaviors, newFields))
    ? { errors: { name: 'duplicate' }, fields: null }
    : { errors, fields: newFields };
}
