import type { DatabaseTask } from '../../db/database';
import { insertEntries } from '../../db/entries';
import { evaluateActiveGoals } from '../../db/goals';
import type { NewEntry } from '../../domain/entry';
import type { Timestamp } from '../../domain/localDateTime';
import type { AppAsyncThunk } from '../store';
import { celebrateAchievedGoals, markReachedMilestones } from './feedback';
import { writeEntries } from './writes';

/**
 * Inserts `entries`, at most one for each person, and celebrates the targets and milestones that
 * they reach. `checkJoinsActiveGoal` runs in the transaction, and decides whether they count for the
 * active goals.
 */
export function storeEntries(
  entries: NewEntry[],
  now: Timestamp,
  checkJoinsActiveGoal: DatabaseTask<boolean>,
): AppAsyncThunk {
  return async (dispatch) => {
    const personIds = entries.map((entry) => entry.personId);
    const { advancedGoals } = await dispatch(
      writeEntries(entries, async (database) => {
        const joinsActiveGoal = await checkJoinsActiveGoal(database);
        await insertEntries(database, entries, joinsActiveGoal);
        const { currentGoals, evaluatedGoals } = await evaluateActiveGoals(
          database,
          personIds,
          now,
        );
        return { currentGoals, advancedGoals: joinsActiveGoal ? evaluatedGoals : [] };
      }),
    );
    dispatch(celebrateAchievedGoals(advancedGoals));
    dispatch(markReachedMilestones(advancedGoals));
  };
}
