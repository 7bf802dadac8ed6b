import { type GoalFields, isLongTarget, type MilestoneInterval } from './goal';
import { parseUnsignedInteger } from './integer';
import { REWARD_TEXT_RULE } from './reward';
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
export const DESCRIPTION_RULE: TextRule = { maxLength: 200, isMultiline: true };
export const MIN_TARGET_STARS = 1;
export const MAX_TARGET_STARS = 500;

/** The unvalidated form values. */
export type GoalInput = Record<Exclude<keyof GoalFields, 'milestoneInterval'>, string> & {
  milestoneInterval: MilestoneInterval | null;
};

const NO_MILESTONE_INPUT = {
  milestoneInterval: null,
  milestoneRewardText: '',
  milestoneRewardEmoji: '',
};

export const DEFAULT_GOAL_INPUT: GoalInput = {
  title: '',
  description: '',
  rewardText: '',
  rewardEmoji: '',
  targetStars: '5',
  ...NO_MILESTONE_INPUT,
};

/** Returns the integer in `text`, or null if there is none or it is outside the allowed range. */
export function parseTargetStars(text: string): number | null {
  const value = parseUnsignedInteger(text);
  return value !== null && value >= MIN_TARGET_STARS && value <= MAX_TARGET_STARS ? value : null;
}

/** Only a long goal with a `milestoneInterval` keeps its milestone, which then needs a reward. */
export function validateGoalInput(input: GoalInput): ValidationResult<GoalInput, GoalFields> {
  const targetStars = parseTargetStars(input.targetStars);
  const hasMilestone = input.milestoneInterval !== null && isLongTarget(targetStars ?? 0);
  const milestone = hasMilestone ? input : NO_MILESTONE_INPUT;
  const errors: FieldErrors<GoalInput> = {
    title: validateText(input.title, TITLE_RULE),
    description: validateText(input.description, DESCRIPTION_RULE),
    rewardText: validateText(input.rewardText, REWARD_TEXT_RULE),
    rewardEmoji: validateEmoji(input.rewardEmoji),
    targetStars: targetStars === null ? 'outOfRange' : undefined,
    milestoneRewardText: validateText(milestone.milestoneRewardText, {
      ...REWARD_TEXT_RULE,
      isRequired: hasMilestone && normalizeText(input.milestoneRewardEmoji, EMOJI_RULE) === '',
    }),
    milestoneRewardEmoji: validateEmoji(milestone.milestoneRewardEmoji),
  };
  if (targetStars === null || hasFieldErrors(errors)) return { errors, fields: null };

  const fields: GoalFields = {
    title: normalizeText(input.title, TITLE_RULE),
    description: normalizeOptionalText(input.description, DESCRIPTION_RULE),
    rewardText: normalizeOptionalText(input.rewardText, REWARD_TEXT_RULE),
    rewardEmoji: normalizeOptionalText(input.rewardEmoji, EMOJI_RULE),
    targetStars,
    milestoneInterval: milestone.milestoneInterval,
    milestoneRewardText: normalizeOptionalText(milestone.milestoneRewardText, REWARD_TEXT_RULE),
    milestoneRewardEmoji: normalizeOptionalText(milestone.milestoneRewardEmoji, EMOJI_RULE),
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
    milestoneInterval: goal.milestoneInterval,
    milestoneRewardText: goal.milestoneRewardText ?? '',
    milestoneRewardEmoji: goal.milestoneRewardEmoji ?? '',
  };
}
