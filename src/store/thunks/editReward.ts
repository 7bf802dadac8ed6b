import { getActiveGoal, updateGoalFields } from '../../db/goals';
import { getRewardLists, saveRewardLists } from '../../db/rewardOptions';
import { getGoalReward, type GoalFields, replaceGoalReward } from '../../domain/goal';
import { appendRewards, isSameReward, type Reward } from '../../domain/reward';
import type { AppAsyncThunk } from '../store';
import { writeBoardData } from './writes';

/**
 * Replaces `oldReward` in the person's reward list and in their active goal, so that the Board shows
 * a correction too. Past goals keep `oldReward`. Rejects on failure.
 */
export function editReward(personId: string, oldReward: Reward, newReward: Reward): AppAsyncThunk {
  const isOldReward = (reward: Reward | null): boolean =>
    reward !== null && isSameReward(reward, oldReward);

  return writeBoardData([personId], async (database) => {
    const storedRewards = (await getRewardLists(database, [personId])).get(personId) ?? [];
    const rewards = storedRewards.map((reward) => (isOldReward(reward) ? newReward : reward));
    await saveRewardLists(database, new Map([[personId, appendRewards([], rewards)]]));

    const goal = await getActiveGoal(database, personId);
    if (!goal) return;
    let fields: GoalFields = goal;
    for (const role of ['main', 'milestone'] as const) {
      if (isOldReward(getGoalReward(goal, role))) {
        fields = replaceGoalReward(fields, role, newReward);
      }
    }
    await updateGoalFields(database, goal.id, fields);
  });
}
