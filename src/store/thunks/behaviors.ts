/** Each thunk rejects on failure. */

import {
  deleteUnreferencedBehaviors,
  getBehaviors,
  markBehaviorRemoved,
  updateBehaviorFields,
  upsertBehaviors,
} from '../../db/behaviors';
import { swapAdjacentRows } from '../../db/sortOrder';
import {
  type Behavior,
  type BehaviorFields,
  findBehaviorByName,
  findBehaviorConflict,
  isBehaviorCurrent,
  type NewBehavior,
} from '../../domain/behavior';
import { groupByPersonId } from '../../domain/groupByPersonId';
import type { AppAsyncThunk } from '../store';
import { syncClock } from './clock';
import { writeBoardData } from './writes';

/**
 * Adds the behaviour for each of `personIds` who has no conflict, in one transaction. One of the
 * same kind and name that was removed today is restored, so that its entries stay together.
 */
export function addBehavior(
  personIds: string[],
  fields: BehaviorFields & Pick<Behavior, 'kind'>,
): AppAsyncThunk {
  return (dispatch, _getState, { services }) => {
    const today = dispatch(syncClock()).localDay;
    return dispatch(
      writeBoardData(personIds, async (database) => {
        const storedLists = groupByPersonId(await getBehaviors(database, personIds), (row) => row);
        const newBehaviors: NewBehavior[] = [];
        for (const personId of personIds) {
          const behaviors = storedLists.get(personId) ?? [];
          if (findBehaviorConflict(behaviors.filter(isBehaviorCurrent), fields)) continue;
          const restorable = behaviors.filter(
            ({ kind, removedDay }) => kind === fields.kind && removedDay === today,
          );
          const id = findBehaviorByName(restorable, fields.name)?.id ?? services.createId();
          newBehaviors.push({ ...fields, id, personId, addedDay: today, removedDay: null });
        }
        await upsertBehaviors(database, newBehaviors);
      }),
    );
  };
}

/** The behaviour's earlier entries show the new name too. */
export function editBehavior({ id, personId }: Behavior, fields: BehaviorFields): AppAsyncThunk {
  return writeBoardData([personId], (database) => updateBehaviorFields(database, id, fields));
}

/** Swaps the behaviour with the one of its kind before (`offset` -1) or after (`offset` 1) it. */
export function moveBehavior({ id, personId, kind }: Behavior, offset: -1 | 1): AppAsyncThunk {
  return writeBoardData([personId], async (database) => {
    const rows = (await getBehaviors(database, [personId])).filter(
      (behavior) => isBehaviorCurrent(behavior) && behavior.kind === kind,
    );
    await swapAdjacentRows(database, 'Behavior', { rows, id, offset });
  });
}

/** Takes the behaviour off the Board. Its entries keep its name; with none, it is deleted. */
export function removeBehavior({ id, personId }: Behavior): AppAsyncThunk {
  return (dispatch) => {
    const today = dispatch(syncClock()).localDay;
    return dispatch(
      writeBoardData([personId], async (database) => {
        await markBehaviorRemoved(database, id, today);
        await deleteUnreferencedBehaviors(database, [personId]);
      }),
    );
  };
}
