import type { Behavior } from '../../domain/behavior';
import type { EntryKind, NewEntry } from '../../domain/entry';
import { entriesDiscarded, entryBatchStarted } from '../slices/entryBatch';
import type { AppAsyncThunk } from '../store';
import { syncClock } from './clock';
import { dismissFinishedCelebration, playEntryFeedback } from './feedback';
import { storeEntries } from './storeEntries';
import { withFailureReport } from './writeFailures';

export interface LogRequest {
  personIds: string[];
  kind: EntryKind;
  /** Each entry takes the behaviour with its `personId`, if there is one. */
  behaviors?: Pick<Behavior, 'id' | 'personId'>[];
  note?: string | null;
}

/**
 * Logs one entry for each of `personIds` in one transaction, and resolves to whether they were
 * stored. The cue, the haptic and the undo window start synchronously; the counts change only
 * after the commit.
 */
export function logEntry({
  personIds,
  kind,
  behaviors = [],
  note = null,
}: LogRequest): AppAsyncThunk<boolean> {
  return withFailureReport(kind, personIds, async (dispatch, _getState, { services }) => {
    dispatch(playEntryFeedback(personIds, kind));

    const { timestamp, localDay, localTime } = dispatch(syncClock());
    const behaviorIds = new Map(behaviors.map(({ id, personId }) => [personId, id]));
    const entries = personIds.map((personId): NewEntry => ({
      id: services.createId(),
      personId,
      kind,
      behaviorId: behaviorIds.get(personId) ?? null,
      note,
      occurredAt: timestamp,
      localDay,
      localTime,
      isTimeKnown: true,
    }));
    dispatch(entryBatchStarted({ id: services.createId(), kind, entries, loggedAt: timestamp }));
    dispatch(dismissFinishedCelebration(timestamp));

    try {
      await dispatch(storeEntries(entries, timestamp, async () => kind === 'star'));
    } catch (error) {
      dispatch(entriesDiscarded(entries));
      throw error;
    }
  });
}
