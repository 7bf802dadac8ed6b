import { saveRewardLists } from '../../db/rewardOptions';
import { appendRewards, type Reward } from '../../domain/reward';
import type { AppAsyncThunk } from '../store';
import { writeBoardData } from './writes';

/** Replaces the person's reward list, without duplicates. No goal changes. */
export function saveRewardList(personId: string, rewards: Reward[]): AppAsyncThunk {
  const rewardLists = new Map([[personId, appendRewards([], rewards)]]);
  return writeBoardData([personId], (database) => saveRewardLists(database, rewardLists));
}
