import {
  deleteGoals,
  getCurrentGoal,
  getCurrentGoals,
  getGoals,
  updateGoalFields,
} from '../../db/goals';
import { abandonActiveGoal, appendGoal, evaluateGoals } from '../../db/timeline';
import type { Goal, GoalFields } from '../../domain/goal';
import type { AppAsyncThunk } from '../store';
import { celebrateAchievedGoals } from './feedback';
import { eraseDeletedText, withFailureReport, writeAndReloadProgress } from './writes';

type GoalReference = Pick<Goal, 'id' | 'personId'>;

/** Returns all of the person's goals, newest first. */
export function loadGoals(personId: string): AppAsyncThunk<Goal[]> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => getGoals(database, personId));
}

/** Starts a goal for each of `personIds` and abandons their active goals, in one transaction. */
export function startGoal(personIds: string[], fields: GoalFields): AppAsyncThunk {
  return (dispatch, _getState, { services }) => {
    const now = services.clock.getTimestamp();
    return dispatch(
      writeAndReloadProgress(personIds, async (database) => {
        for (const personId of personIds) {
          await appendGoal(database, { id: services.createId(), personId, fields }, now);
        }
      }),
    );
  };
}

/**
 * Starts a copy of each achieved goal at 0, in one transaction. Skips a goal that is no longer the
 * person's current one, so that a second tap does nothing.
 */
export function restartGoal(...goals: GoalReference[]): AppAsyncThunk {
  const personIds = goals.map((goal) => goal.personId);
  return withFailureReport('restartGoal', personIds, (dispatch, _getState, { services }) => {
    const now = services.clock.getTimestamp();
    return dispatch(
      writeAndReloadProgress(personIds, async (database) => {
        for (const goal of await getCurrentGoals(database, personIds)) {
          if (goal.status !== 'achieved' || !goals.some(({ id }) => id === goal.id)) continue;
          const copy = { id: services.createId(), personId: goal.personId, fields: goal };
          await appendGoal(database, copy, now);
        }
      }),
    );
  });
}

/** Edits an active goal and keeps its progress. A target at or below the progress achieves it. */
export function editGoal({ id, personId }: GoalReference, fields: GoalFields): AppAsyncThunk {
  return async (dispatch, _getState, { services }) => {
    const now = services.clock.getTimestamp();
    const { achievedGoals } = await dispatch(
      writeAndReloadProgress([personId], async (database) => {
        const goal = await getCurrentGoal(database, personId);
        if (goal?.id !== id || goal.status !== 'active') {
          throw new Error(`Goal ${id} is not active`);
        }
        await updateGoalFields(database, id, fields);
        return evaluateGoals(database, [personId], now);
      }),
    );
    dispatch(celebrateAchievedGoals(achievedGoals));
    await dispatch(eraseDeletedText());
  };
}

/** Abandons the person's active goal without starting another. */
export function endActiveGoal(personId: string): AppAsyncThunk {
  return (dispatch, _getState, { services }) => {
    const now = services.clock.getTimestamp();
    return dispatch(
      writeAndReloadProgress([personId], (database) => abandonActiveGoal(database, personId, now)),
    );
  };
}

/** Deletes goals of one person. Their entries stay. */
export function removeGoals(personId: string, goalIds: string[]): AppAsyncThunk {
  return async (dispatch) => {
    await dispatch(
      writeAndReloadProgress([personId], (database) => deleteGoals(database, personId, goalIds)),
    );
    await dispatch(eraseDeletedText());
  };
}
