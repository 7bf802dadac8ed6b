import type { EntryKind } from './entry';
import type { LocalDay } from './localDay';
import {
  EMOJI_RULE,
  normalizeOptionalText,
  normalizeText,
  type TextRule,
  toComparisonKey,
  validateEmoji,
  validateUniqueText,
} from './text';
import { type FieldErrors, hasFieldErrors, type ValidationResult } from './validation';

export const BEHAVIOR_NAME_RULE: TextRule = { maxLength: 30, isRequired: true };
export const MAX_BEHAVIOR_COUNTS: Record<EntryKind, number> = { star: 6, setback: 3 };

/** The fields of a behaviour that the caregiver edits. */
export interface BehaviorFields {
  name: string;
  emoji: string | null;
}

export interface NewBehavior extends BehaviorFields {
  id: string;
  personId: string;
  kind: EntryKind;
  addedDay: LocalDay;
  /** Null while the behaviour is current. A removed one exists only while it has entries. */
  removedDay: LocalDay | null;
}

export interface Behavior extends NewBehavior {
  sortOrder: number;
}

/** The number of entries that one behaviour has on one day. Never 0. */
export interface BehaviorTotal {
  behaviorId: string;
  localDay: LocalDay;
  entryCount: number;
}

/** The unvalidated form values. */
export type BehaviorInput = Record<keyof BehaviorFields, string>;

/** Why a behaviour cannot be added to a person's list. */
export type BehaviorConflict = 'duplicate' | 'full';

export function isBehaviorCurrent(behavior: Behavior): boolean {
  return behavior.removedDay === null;
}

export function findBehaviorByName(behaviors: Behavior[], name: string): Behavior | undefined {
  const nameKey = toComparisonKey(name);
  return behaviors.find((behavior) => toComparisonKey(behavior.name) === nameKey);
}

/** `behaviors` are one person's current behaviours. */
export function hasRoomForBehavior(behaviors: Behavior[], kind: EntryKind): boolean {
  return behaviors.filter((behavior) => behavior.kind === kind).length < MAX_BEHAVIOR_COUNTS[kind];
}

/** `behaviors` are one person's current behaviours. Returns null if the new one can be added. */
export function findBehaviorConflict(
  behaviors: Behavior[],
  { kind, name }: Pick<Behavior, 'kind' | 'name'>,
): BehaviorConflict | null {
  if (findBehaviorByName(behaviors, name)) return 'duplicate';
  return hasRoomForBehavior(behaviors, kind) ? null : 'full';
}

/** `otherBehaviors` are the person's current behaviours without the edited one. */
export function validateBehaviorInput(
  input: BehaviorInput,
  otherBehaviors: Behavior[],
): ValidationResult<BehaviorInput, BehaviorFields> {
  const otherNames = otherBehaviors.map((behavior) => behavior.name);
  const errors: FieldErrors<BehaviorInput> = {
    name: validateUniqueText(input.name, BEHAVIOR_NAME_RULE, otherNames),
    emoji: validateEmoji(input.emoji),
  };
  if (hasFieldErrors(errors)) return { errors, fields: null };

  const name = normalizeText(input.name, BEHAVIOR_NAME_RULE);
  return { errors, fields: { name, emoji: normalizeOptionalText(input.emoji, EMOJI_RULE) } };
}
