import { type TextRule, toComparisonKey } from './text';

export const REWARD_TEXT_RULE: TextRule = { maxLength: 80 };
export const MAX_REWARD_OPTION_COUNT = 6;

/** At least one of the two fields is not null. */
export interface Reward {
  text: string | null;
  emoji: string | null;
}

/** One row of the list of rewards from which a person can choose. */
export interface RewardOption extends Reward {
  personId: string;
  sortOrder: number;
}

/** Returns null if both values are null. */
export function createReward(text: string | null, emoji: string | null): Reward | null {
  return text === null && emoji === null ? null : { text, emoji };
}

export function isSameReward(first: Reward, second: Reward): boolean {
  return (
    first.emoji === second.emoji &&
    toComparisonKey(first.text ?? '') === toComparisonKey(second.text ?? '')
  );
}

/** Returns `rewards` followed by those of `newRewards` that it lacks, while there is room. */
export function appendRewards(rewards: Reward[], newRewards: Reward[]): Reward[] {
  return [...rewards, ...newRewards]
    .filter((reward, index, all) => all.findIndex((other) => isSameReward(reward, other)) === index)
    .slice(0, MAX_REWARD_OPTION_COUNT);
}

/** Whether `partialReward` is `reward` without its text or without its emoji. */
function isPartOfReward(partialReward: Reward, reward: Reward): boolean {
  if (reward.text === null || reward.emoji === null) return false;
  return (
    isSameReward(partialReward, { ...reward, text: null }) ||
    isSameReward(partialReward, { ...reward, emoji: null })
  );
}

/** Appends a saved goal's rewards. One that adds a text or an emoji to a listed one replaces it. */
export function mergeGoalRewards(rewards: Reward[], goalRewards: Reward[]): Reward[] {
  const completedRewards = rewards.map(
    (reward) => goalRewards.find((goalReward) => isPartOfReward(reward, goalReward)) ?? reward,
  );
  return appendRewards(completedRewards, goalRewards);
}

/** Returns the choices for a goal. `currentReward` is always one, in the last position if needed. */
export function listOfferedRewards(rewards: Reward[], currentReward: Reward | null): Reward[] {
  if (!currentReward || rewards.some((reward) => isSameReward(reward, currentReward))) {
    return rewards;
  }
  return [...rewards.slice(0, MAX_REWARD_OPTION_COUNT - 1), currentReward];
}
