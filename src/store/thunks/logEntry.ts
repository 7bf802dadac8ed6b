import type { Database } from '../../db/database';
import { getDailyTotals } from '../../db/entryAggregates';
import { appendEntry, evaluateGoal, type GoalEvaluation } from '../../db/timeline';
import type { Activity } from '../../domain/activity';
import type { Entry, EntryKind } from '../../domain/entry';
import { entriesLogged } from '../events';
import { entriesDiscarded, logStarted } from '../slices/lastLog';
import type { AsyncThunk } from '../store';
import { syncClock } from './clock';
import { celebrateAchievedGoals, dismissFinishedCelebration, playEntryFeedback } from './feedback';
import { withFailureReport } from './writes';

interface LogRequest {
  personIds: string[];
  kind: EntryKind;
  note?: string | null;
}

interface LogResult {
  activities: Activity[];
  evaluations: GoalEvaluation[];
}

async function storeEntries(database: Database, entries: Entry[]): Promise<LogResult> {
  const result: LogResult = { activities: [], evaluations: [] };
  for (const entry of entries) {
    const { personId, localDay, occurredAt } = entry;
    await appendEntry(database, entry);
    const evaluation = await evaluateGoal(database, personId, occurredAt);
    const dailyTotals = await getDailyTotals(database, personId, {
      firstDay: localDay,
      lastDay: localDay,
    });
    result.activities.push({ personId, dailyTotals, currentGoal: evaluation.currentGoal });
    result.evaluations.push(evaluation);
  }
  return result;
}

/**
 * Logs one entry for each of `personIds` in one transaction. The cue, the haptic and the undo
 * window start synchronously; the counts change only after the commit.
 */
export function logEntry({ personIds, kind, note = null }: LogRequest): AsyncThunk<boolean> {
  return withFailureReport(kind, personIds, async (dispatch, _getState, { services, queue }) => {
    dispatch(playEntryFeedback(personIds, kind));

    const { timestamp, localDay, localTime } = dispatch(syncClock());
    const entries = personIds.map((personId): Entry => ({
      id: services.createId(),
      personId,
      kind,
      note,
      occurredAt: timestamp,
      localDay,
      localTime,
    }));
    dispatch(logStarted({ id: services.createId(), kind, entries, loggedAt: timestamp }));
    dispatch(dismissFinishedCelebration(timestamp));

    try {
      const result = await queue.write((database) => storeEntries(database, entries));
      dispatch(entriesLogged(result.activities));
      dispatch(celebrateAchievedGoals(result.evaluations));
    } catch (error) {
      dispatch(entriesDiscarded(entries));
      throw error;
    }
  });
}
