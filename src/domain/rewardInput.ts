import { createReward, isSameReward, type Reward, REWARD_TEXT_RULE } from './reward';
import { EMOJI_RULE, normalizeOptionalText, validateEmoji, validateText } from './text';
import { type FieldErrors, hasFieldErrors, type ValidationResult } from './validation';

/** The unvalidated form values. */
export type RewardInput = Record<keyof Reward, string>;

export function toRewardInput(reward: Reward | null): RewardInput {
  return { text: reward?.text ?? '', emoji: reward?.emoji ?? '' };
}

/** A reward needs a text or an emoji, and must differ from each of `otherRewards`. */
export function validateRewardInput(
  input: RewardInput,
  otherRewards: Reward[] = [],
): ValidationResult<RewardInput, Reward> {
  const errors: FieldErrors<RewardInput> = {
    text: validateText(input.text, REWARD_TEXT_RULE),
    emoji: validateEmoji(input.emoji),
  };
  if (hasFieldErrors(errors)) return { errors, fields: null };

  const reward = createReward(
    normalizeOptionalText(input.text, REWARD_TEXT_RULE),
    normalizeOptionalText(input.emoji, EMOJI_RULE),
  );
  if (!reward) return { errors: { text: 'required' }, fields: null };
  if (otherRewards.some((other) => isSameReward(other, reward))) {
    return { errors: { text: 'duplicate' }, fields: null };
  }
  return { errors, fields: reward };
}
