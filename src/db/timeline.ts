/**
 * The writes that take a timestamp: live entries, goal starts and goal ends. A person's timestamps
 * increase strictly, so each star counts toward one goal even if the clock is set back.
 */
import type { Entry } from '../domain/entry';
import { type Goal, type GoalFields, type GoalStatus, isTargetReached } from '../domain/goal';
import type { Timestamp } from '../domain/localDateTime';
import { type Database, getRequiredRow } from './database';
import { insertEntry } from './entries';
import { getCurrentGoal, getCurrentGoals, insertGoal, updateGoalStatus } from './goals';

interface NewGoal {
  id: string;
  personId: string;
  fields: GoalFields;
}

interface GoalEvaluation {
  currentGoals: Goal[];
  /** The current goals whose status this evaluation changed. */
  achievedGoals: Goal[];
}

/** Returns the later of `now` and the person's latest timestamp plus 1 ms. */
async function getNextTimestamp(
  database: Database,
  personId: string,
  now: Timestamp,
): Promise<Timestamp> {
  const { entryTimestamp, goalTimestamp } = await getRequiredRow<{
    entryTimestamp: Timestamp | null;
    goalTimestamp: Timestamp | null;
  }>(
    database,
    `SELECT (SELECT max(occurredAt) FROM Entry WHERE personId = ?1) AS entryTimestamp,
            (SELECT coalesce(endedAt, startedAt) FROM Goal WHERE personId = ?1
             ORDER BY startedAt DESC LIMIT 1) AS goalTimestamp`,
    [personId],
  );
  const latestTimestamp = Math.max(entryTimestamp ?? -Infinity, goalTimestamp ?? -Infinity);
  return Math.max(now, latestTimestamp + 1);
}

async function endGoal(
  database: Database,
  goal: Goal,
  status: Exclude<GoalStatus, 'active'>,
  now: Timestamp,
): Promise<Goal> {
  const endedAt = await getNextTimestamp(database, goal.personId, now);
  const endedGoal = { ...goal, status, endedAt };
  await updateGoalStatus(database, endedGoal);
  return endedGoal;
}

/** Inserts a live `entry`, whose `occurredAt` is the press time, after the person's last event. */
export async function appendEntry(database: Database, entry: Entry): Promise<void> {
  const occurredAt = await getNextTimestamp(database, entry.personId, entry.occurredAt);
  await insertEntry(database, { ...entry, occurredAt });
}

export async function abandonActiveGoal(
  database: Database,
  personId: string,
  now: Timestamp,
): Promise<void> {
  const goal = await getCurrentGoal(database, personId);
  if (goal?.status === 'active') await endGoal(database, goal, 'abandoned', now);
}

/** Abandons the person's active goal, if any, and inserts the new one as active. */
export async function appendGoal(
  database: Database,
  { id, personId, fields }: NewGoal,
  now: Timestamp,
): Promise<void> {
  await abandonActiveGoal(database, personId, now);
  const startedAt = await getNextTimestamp(database, personId, now);
  await insertGoal(database, {
    ...fields,
    id,
    personId,
    status: 'active',
    startedAt,
    endedAt: null,
  });
}

/** Marks each active goal of `personIds` as achieved if its progress has reached `targetStars`. */
export async function evaluateGoals(
  database: Database,
  personIds: string[],
  now: Timestamp,
): Promise<GoalEvaluation> {
  const unchangedGoals: Goal[] = [];
  const achievedGoals: Goal[] = [];
  for (const goal of await getCurrentGoals(database, personIds)) {
    if (goal.status === 'active' && isTargetReached(goal)) {
      achievedGoals.push(await endGoal(database, goal, 'achieved', now));
    } else {
      unchangedGoals.push(goal);
    }
  }
  return { currentGoals: [...unchangedGoals, ...achievedGoals], achievedGoals };
}
