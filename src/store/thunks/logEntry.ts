import type { Database } from '../../db/database';
import { getDailyTotalsOfPeople } from '../../db/entryAggregates';
import { appendEntry, evaluateGoals } from '../../db/timeline';
import { type PersonProgress, createActivities } from '../../domain/personProgress';
import type { Entry, EntryKind } from '../../domain/entry';
import type { Goal } from '../../domain/goal';
import { entriesLogged } from '../events';
import { entriesDiscarded, entryBatchStarted } from '../slices/entryBatch';
import { pendingNotesRestored, selectPendingNote } from '../slices/pendingNotes';
import type { AppAsyncThunk } from '../store';
import { type ClockReading, syncClock } from './clock';
import { celebrateAchievedGoals, dismissFinishedCelebration, playEntryFeedback } from './feedback';
import { withFailureReport } from './writes';

interface LogRequest {
  personIds: string[];
  kind: EntryKind;
}

interface LogResult {
  activities: PersonProgress[];
  achievedGoals: Goal[];
}

async function storeEntries(
  database: Database,
  entries: Entry[],
  { timestamp, localDay }: ClockReading,
): Promise<LogResult> {
  for (const entry of entries) await appendEntry(database, entry);

  const personIds = entries.map((entry) => entry.personId);
  const { currentGoals, achievedGoals } = await evaluateGoals(database, personIds, timestamp);
  const totalsByPersonId = await getDailyTotalsOfPeople(database, personIds, {
    firstDay: localDay,
    lastDay: localDay,
  });
  return { activities: createActivities(personIds, totalsByPersonId, currentGoals), achievedGoals };
}

/**
 * Logs one entry for each of `personIds`, with their pending note, in one transaction. The cue, the
 * haptic and the undo window start synchronously; the counts change only after the commit.
 */
export function logEntry({ personIds, kind }: LogRequest): AppAsyncThunk {
  return withFailureReport(kind, personIds, async (dispatch, getState, { services, queue }) => {
    dispatch(playEntryFeedback(personIds, kind));

    const reading = dispatch(syncClock());
    const { timestamp, localDay, localTime } = reading;
    const entries = personIds.map((personId): Entry => ({
      id: services.createId(),
      personId,
      kind,
      note: selectPendingNote(getState(), personId),
      occurredAt: timestamp,
      localDay,
      localTime,
    }));
    dispatch(entryBatchStarted({ id: services.createId(), kind, entries, loggedAt: timestamp }));
    dispatch(dismissFinishedCelebration(timestamp));

    try {
      const result = await queue.write((database) => storeEntries(database, entries, reading));
      dispatch(entriesLogged(result.activities));
      dispatch(celebrateAchievedGoals(result.achievedGoals));
    } catch (error) {
      dispatch(entriesDiscarded(entries));
      dispatch(pendingNotesRestored(entries));
      throw error;
    }
  });
}
