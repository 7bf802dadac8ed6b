import type { Database } from '../../db/database';
import {
  deleteGoals,
  endActiveGoals,
  evaluateActiveGoals,
  getActiveGoal,
  getCurrentGoals,
  getGoals,
  insertGoals,
  updateGoalFields,
} from '../../db/goals';
import { getPeopleByIds } from '../../db/people';
import { getRewardLists, saveRewardLists } from '../../db/rewardOptions';
import {
  type Goal,
  type GoalFields,
  listGoalRewards,
  replaceGoalReward,
  type RewardRole,
  type StoredGoal,
} from '../../domain/goal';
import type { Timestamp } from '../../domain/localDateTime';
import { mergeGoalRewards, type Reward } from '../../domain/reward';
import type { AppAsyncThunk } from '../store';
import { celebrateAchievedGoals } from './feedback';
import { withFailureReport } from './writeFailures';
import { writeBoardData } from './writes';

type GoalReference = Pick<Goal, 'id' | 'personId'>;

function createActiveGoal(
  { id, personId }: GoalReference,
  fields: GoalFields,
  now: Timestamp,
): StoredGoal {
  return { ...fields, id, personId, status: 'active', startedAt: now, endedAt: null };
}

async function requireActiveGoal(
  database: Database,
  { id, personId }: GoalReference,
): Promise<Goal> {
  const goal = await getActiveGoal(database, personId);
  if (goal?.id !== id) throw new Error(`Goal ${id} is not active`);
  return goal;
}

async function appendToRewardLists(
  database: Database,
  personIds: string[],
  fields: GoalFields,
): Promise<void> {
  const rewardLists = await getRewardLists(database, personIds);
  for (const id of personIds) {
    rewardLists.set(id, mergeGoalRewards(rewardLists.get(id) ?? [], listGoalRewards(fields)));
  }
  await saveRewardLists(database, rewardLists);
}

/** Returns all of the person's goals, the last created first. */
export function loadGoals(personId: string): AppAsyncThunk<Goal[]> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => getGoals(database, personId));
}

/** Starts a goal for each of `personIds` and abandons their active goals, in one transaction. */
export function startGoal(personIds: string[], fields: GoalFields): AppAsyncThunk {
  return (dispatch, _getState, { services }) => {
    const now = services.clock.getTimestamp();
    const goals = personIds.map((personId) =>
      createActiveGoal({ id: services.createId(), personId }, fields, now),
    );
    return dispatch(
      writeBoardData(personIds, async (database) => {
        await endActiveGoals(database, personIds, 'abandoned', now);
        await insertGoals(database, goals);
        await appendToRewardLists(database, personIds, fields);
      }),
    );
  };
}

/**
 * Starts a copy of each achieved goal at 0, in one transaction. Skips archived people, and a goal
 * that is no longer the person's current one, so that a second tap does nothing.
 */
export function restartGoals(goals: GoalReference[]): AppAsyncThunk<boolean> {
  const personIds = goals.map((goal) => goal.personId);
  const goalIds = new Set(goals.map((goal) => goal.id));
  return withFailureReport('restartGoal', personIds, (dispatch, _getState, { services }) => {
    const now = services.clock.getTimestamp();
    return dispatch(
      writeBoardData(personIds, async (database) => {
        const people = await getPeopleByIds(database, personIds);
        const activePersonIds = people.filter(({ archived }) => !archived).map(({ id }) => id);
        const copies = (await getCurrentGoals(database, activePersonIds))
          .filter((goal) => goal.status === 'achieved' && goalIds.has(goal.id))
          .map((goal) => createActiveGoal({ ...goal, id: services.createId() }, goal, now));
        await insertGoals(database, copies);
      }),
    );
  });
}

/** Edits an active goal and keeps its progress. A target at or below the progress achieves it. */
export function editGoal(goal: GoalReference, fields: GoalFields): AppAsyncThunk {
  return async (dispatch, _getState, { services }) => {
    const now = services.clock.getTimestamp();
    const { evaluatedGoals } = await dispatch(
      writeBoardData([goal.personId], async (database) => {
        await requireActiveGoal(database, goal);
        await updateGoalFields(database, goal.id, fields);
        await appendToRewardLists(database, [goal.personId], fields);
        return evaluateActiveGoals(database, [goal.personId], now);
      }),
    );
    dispatch(celebrateAchievedGoals(evaluatedGoals));
  };
}

/** Replaces one reward of an active goal and keeps its progress. */
export function changeGoalReward(
  goal: GoalReference,
  role: RewardRole,
  reward: Reward,
): AppAsyncThunk {
  return writeBoardData([goal.personId], async (database) => {
    const activeGoal = await requireActiveGoal(database, goal);
    await updateGoalFields(database, goal.id, replaceGoalReward(activeGoal, role, reward));
  });
}

/** Abandons the person's active goal without starting another. */
export function endActiveGoal(personId: string): AppAsyncThunk {
  return (dispatch, _getState, { services }) => {
    const now = services.clock.getTimestamp();
    return dispatch(
      writeBoardData([personId], (database) =>
        endActiveGoals(database, [personId], 'abandoned', now),
      ),
    );
  };
}

/** Deletes goals of one person. Their entries stay. */
export function removeGoals(personId: string, goalIds: string[]): AppAsyncThunk {
  return writeBoardData([personId], (database) => deleteGoals(database, goalIds));
}
