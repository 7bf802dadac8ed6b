import { parseUnsignedInteger } from './integer';
import type { Timestamp } from './localDateTime';
import {
  EMOJI_RULE,
  normalizeOptionalText,
  normalizeText,
  type TextRule,
  validateEmoji,
  validateText,
} from './text';
import { type FieldErrors, hasFieldErrors, type ValidationResult } from './validation';

export const TITLE_RULE: TextRule = { maxLength: 60, isRequired: true };
export const REWARD_TEXT_RULE: TextRule = { maxLength: 80 };
export const DESCRIPTION_RULE: TextRule = { maxLength: 200, isMultiline: true };
export const MIN_TARGET_STARS = 1;
export const MAX_TARGET_STARS = 500;

export const CELEBRATION_DURATION_MS = 3000;

export type GoalStatus = 'active' | 'achieved' | 'abandoned';

/** The fields of a goal that the caregiver edits. */
export interface GoalFields {
  title: string;
  description: string | null;
  rewardText: string | null;
  rewardEmoji: string | null;
  targetStars: number;
}

export interface StoredGoal extends GoalFields {
  id: string;
  personId: string;
  status: GoalStatus;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
}

export interface Goal extends StoredGoal {
  /** Derived by `calculateGoalProgress` on every read. */
  progress: number;
}

/** The unvalidated form values. */
export type GoalInput = Record<keyof GoalFields, string>;

/** `starCount` is the number of stars from `startedAt` to `endedAt`. An achieved goal is full. */
export function calculateGoalProgress(goal: StoredGoal, starCount: number): number {
  return goal.status === 'achieved' ? goal.targetStars : Math.min(starCount, goal.targetStars);
}

export function isTargetReached(goal: Pick<Goal, 'progress' | 'targetStars'>): boolean {
  return goal.progress >= goal.targetStars;
}

/** Returns the integer in `text`, or null if there is none or it is outside the allowed range. */
export function parseTargetStars(text: string): number | null {
  const value = parseUnsignedInteger(text);
  return value !== null && value >= MIN_TARGET_STARS && value <= MAX_TARGET_STARS ? value : null;
}

export function validateGoalInput(input: GoalInput): ValidationResult<GoalInput, GoalFields> {
  const targetStars = parseTargetStars(input.targetStars);
  const errors: FieldErrors<GoalInput> = {
    title: validateText(input.title, TITLE_RULE),
    description: validateText(input.description, DESCRIPTION_RULE),
    rewardText: validateText(input.rewardText, REWARD_TEXT_RULE),
    rewardEmoji: validateEmoji(input.rewardEmoji),
    targetStars: targetStars === null ? 'outOfRange' : undefined,
  };
  if (targetStars === null || hasFieldErrors(errors)) return { errors, fields: null };

  const fields: GoalFields = {
    title: normalizeText(input.title, TITLE_RULE),
    description: normalizeOptionalText(input.description, DESCRIPTION_RULE),
    rewardText: normalizeOptionalText(input.rewardText, REWARD_TEXT_RULE),
    rewardEmoji: normalizeOptionalText(input.rewardEmoji, EMOJI_RULE),
    targetStars,
  };
  return { errors, fields };
}

export function toGoalInput(goal: GoalFields): GoalInput {
  return {
    title: goal.title,
    description: goal.description ?? '',
    rewardText: goal.rewardText ?? '',
    rewardEmoji: goal.rewardEmoji ?? '',
    targetStars: String(goal.targetStars),
  };
}
