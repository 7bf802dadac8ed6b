import type { Timestamp } from './localDateTime';
import { type Weekday, WEEKDAYS } from './localDay';
import {
  EMOJI_RULE,
  normalizeOptionalText,
  normalizeText,
  type TextRule,
  validateEmoji,
  validateText,
} from './text';
import { type FieldErrors, hasFieldErrors, type ValidationResult } from './validation';

export const COLOR_KEYS = [
  'violet',
  'sky',
  'teal',
  'green',
  'amber',
  'orange',
  'pink',
  'slate',
] as const;
export type ColorKey = (typeof COLOR_KEYS)[number];

export const NAME_RULE: TextRule = { maxLength: 30, isRequired: true };

/** The fields of a person that the caregiver edits. */
export interface PersonFields {
  name: string;
  colorKey: ColorKey;
  avatarEmoji: string | null;
  /** The picture in the token slots, in place of a star. */
  tokenEmoji: string | null;
  /** Hides the setback count and the net outside History, and silences setbacks. */
  hideSetbacks: boolean;
  /** Disables sound and haptics, and reduces animations to fades. */
  isFeedbackMuted: boolean;
  /** The weekdays on which a day without entries ends a streak. Never empty. */
  streakWeekdays: Weekday[];
}

export interface Person extends PersonFields {
  id: string;
  archived: boolean;
  createdAt: Timestamp;
  sortOrder: number;
}

/** The unvalidated form values. */
export interface PersonInput extends Omit<PersonFields, 'avatarEmoji' | 'tokenEmoji'> {
  avatarEmoji: string;
  tokenEmoji: string;
}

export function validatePersonInput(
  input: PersonInput,
): ValidationResult<PersonInput, PersonFields> {
  const errors: FieldErrors<PersonInput> = {
    name: validateText(input.name, NAME_RULE),
    avatarEmoji: validateEmoji(input.avatarEmoji),
    tokenEmoji: validateEmoji(input.tokenEmoji),
    streakWeekdays: input.streakWeekdays.length === 0 ? 'required' : undefined,
  };
  if (hasFieldErrors(errors)) return { errors, fields: null };

  const name = normalizeText(input.name, NAME_RULE);
  const avatarEmoji = normalizeOptionalText(input.avatarEmoji, EMOJI_RULE);
  const tokenEmoji = normalizeOptionalText(input.tokenEmoji, EMOJI_RULE);
  return { errors, fields: { ...input, name, avatarEmoji, tokenEmoji } };
}

export function toPersonInput(person: PersonFields): PersonInput {
  return {
    name: person.name,
    colorKey: person.colorKey,
    avatarEmoji: person.avatarEmoji ?? '',
    tokenEmoji: person.tokenEmoji ?? '',
    hideSetbacks: person.hideSetbacks,
    isFeedbackMuted: person.isFeedbackMuted,
    streakWeekdays: person.streakWeekdays,
  };
}

function findLeastUsedColorKey(people: PersonFields[]): ColorKey {
  const countUses = (colorKey: ColorKey): number =>
    people.filter((person) => person.colorKey === colorKey).length;
  return COLOR_KEYS.reduce((leastUsed, colorKey) =>
    countUses(colorKey) < countUses(leastUsed) ? colorKey : leastUsed,
  );
}

/** Returns the form values for a new person, with the colour that `people` use least. */
export function createPersonInput(people: PersonFields[]): PersonInput {
  return {
    name: '',
    colorKey: findLeastUsedColorKey(people),
    avatarEmoji: '',
    tokenEmoji: '',
    hideSetbacks: false,
    isFeedbackMuted: false,
    streakWeekdays: [...WEEKDAYS],
  };
}
