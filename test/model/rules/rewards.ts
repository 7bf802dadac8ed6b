import type { ModelPerson, Reward } from './records';

const MAX_REWARD_COUNT = 6;

function includesReward(rewards: Reward[], { text, emoji }: Reward) {
  return rewards.some(
    (reward) => reward.emoji === emoji && reward.text?.toUpperCase() === text?.toUpperCase(),
  );
}

/** Each reward joins the person's list while there is room. */
function addRewards(person: ModelPerson, rewards: (Reward | null)[]) {
  for (const reward of rewards) {
    const hasRoom = person.rewards.length < MAX_REWARD_COUNT;
    if (reward && hasRoom && !includesReward(person.rewards, reward)) person.rewards.push(reward);
  }
}

/** A goal's reward with both a text and an emoji takes the index of one with only one of them. */
export function addGoalRewards(person: ModelPerson, rewards: (Reward | null)[]) {
  const completeRewards = rewards.filter((reward) => reward?.text && reward.emoji);
  const completedList = person.rewards.map(
    (listedReward) =>
      completeRewards.find(({ text, emoji }) =>
        includesReward(
          [
            { text, emoji: null },
            { text: null, emoji },
          ],
          listedReward,
        ),
      ) ?? listedReward,
  );
  setRewardList(person, completedList);
  addRewards(person, rewards);
}

export function setRewardList(person: ModelPerson, rewards: Reward[]) {
  person.rewards = [];
  addRewards(person, rewards);
}

/** A correction reaches the list and the active goal, and no past goal. */
export function replaceReward(person: ModelPerson, oldReward: Reward, newReward: Reward) {
  const mapReward = (reward: Reward | null) =>
    reward && includesReward([reward], oldReward) ? newReward : reward;
  setRewardList(person, person.rewards.map(mapReward));
  for (const goal of person.goals.filter(({ status }) => status === 'active')) {
    goal.rewards = {
      main: mapReward(goal.rewards.main),
      milestone: mapReward(goal.rewards.milestone),
    };
  }
}

/** There are at most 6 choices, and `currentReward` is always one of them. */
export function listRewardChoices({ rewards }: ModelPerson, currentReward: Reward | null) {
  if (!currentReward || includesReward(rewards, currentReward)) return rewards;
  return rewards.toSpliced(MAX_REWARD_COUNT - 1, 1, currentReward);
}
