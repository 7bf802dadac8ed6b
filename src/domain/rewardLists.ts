/** Lists of rewards that are derived from several people or goals. */
import { getGoalReward, type GoalFields, type RewardRole } from './goal';
import { isSameReward, type Reward } from './reward';

export interface RewardUsage {
  reward: Reward;
  goalCount: number;
}

/** Returns the rewards that each of `rewardLists` has, in the order of the first list. */
export function listSharedRewards([firstList = [], ...otherLists]: Reward[][]): Reward[] {
  return firstList.filter((reward) =>
    otherLists.every((list) => list.some((other) => isSameReward(other, reward))),
  );
}

/** Returns each distinct reward that `goals` have in `role`, in the order of `goals`. */
export function countRewardUsages(goals: GoalFields[], role: RewardRole): RewardUsage[] {
  const usages: RewardUsage[] = [];
  for (const reward of goals.flatMap((goal) => getGoalReward(goal, role) ?? [])) {
    const usage = usages.find((other) => isSameReward(other.reward, reward));
    if (usage) usage.goalCount += 1;
    else usages.push({ reward, goalCount: 1 });
  }
  return usages;
}
