import type { PersonFields, PersonInput } from './person';
import { EMOJI_RULE, normalizeOptionalText, validateEmoji } from './text';
import { type FieldErrors, hasFieldErrors, type ValidationResult } from './validation';

export const BOOLEAN_OPTIONS = ['hideSetbacks', 'isFeedbackMuted'] as const;
export type BooleanOption = (typeof BOOLEAN_OPTIONS)[number];
type OptionName = BooleanOption | 'streakWeekdays' | 'tokenEmoji';

export type OptionsInput = Pick<PersonInput, OptionName>;

/** The options of several people. An option is undefined while each person keeps their own value. */
export type SharedOptionsInput = Partial<OptionsInput>;

export type OptionChanges = Partial<Pick<PersonFields, OptionName>>;

function isEqualValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function findSharedValue<Value>([firstValue, ...otherValues]: Value[]): Value | undefined {
  return otherValues.every((value) => isEqualValue(value, firstValue)) ? firstValue : undefined;
}

export function pickOptions(input: PersonInput): OptionsInput {
  const { hideSetbacks, isFeedbackMuted, streakWeekdays, tokenEmoji } = input;
  return { hideSetbacks, isFeedbackMuted, streakWeekdays, tokenEmoji };
}

/** Defines the options on which all of `people` agree. */
export function toSharedOptionsInput(people: PersonFields[]): SharedOptionsInput {
  return {
    hideSetbacks: findSharedValue(people.map((person) => person.hideSetbacks)),
    isFeedbackMuted: findSharedValue(people.map((person) => person.isFeedbackMuted)),
    streakWeekdays: findSharedValue(people.map((person) => person.streakWeekdays)),
    tokenEmoji: findSharedValue(people.map((person) => person.tokenEmoji ?? '')),
  };
}

/** The resulting fields define only the options in which `input` differs from `initialInput`. */
export function validateSharedOptionsInput(
  input: SharedOptionsInput,
  initialInput: SharedOptionsInput,
): ValidationResult<SharedOptionsInput, OptionChanges> {
  const errors: FieldErrors<SharedOptionsInput> = {
    streakWeekdays: input.streakWeekdays?.length === 0 ? 'required' : undefined,
    tokenEmoji: validateEmoji(input.tokenEmoji ?? ''),
  };
  if (hasFieldErrors(errors)) return { errors, fields: null };

  const getChange = <Name extends OptionName>(name: Name): SharedOptionsInput[Name] =>
    isEqualValue(input[name], initialInput[name]) ? undefined : input[name];
  const tokenEmoji = getChange('tokenEmoji');
  const fields: OptionChanges = {
    hideSetbacks: getChange('hideSetbacks'),
    isFeedbackMuted: getChange('isFeedbackMuted'),
    streakWeekdays: getChange('streakWeekdays'),
    tokenEmoji:
      tokenEmoji === undefined ? undefined : normalizeOptionalText(tokenEmoji, EMOJI_RULE),
  };
  return { errors, fields };
}
