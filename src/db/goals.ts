import {
  calculateGoalProgress,
  type Goal,
  type GoalFields,
  type GoalStatus,
  isTargetReached,
  type StoredGoal,
} from '../domain/goal';
import type { Timestamp } from '../domain/localDateTime';
import type { Database } from './database';
import { extractJsonColumns, JSON_VALUES } from './jsonSql';

type GoalRow = Omit<Goal, 'progress'> & { starCount: number };

const FIELD_COLUMNS: (keyof GoalFields)[] = [
  'title',
  'description',
  'rewardText',
  'rewardEmoji',
  'targetStars',
  'milestoneInterval',
  'milestoneRewardText',
  'milestoneRewardEmoji',
];
const COLUMNS = ['id', 'personId', 'status', 'startedAt', 'endedAt', ...FIELD_COLUMNS];

const SELECT_GOALS = `
  SELECT ${COLUMNS.join()},
    (SELECT count(*) FROM Entry WHERE goalId = Goal.id) AS starCount,
    (SELECT min(localDay) FROM Entry WHERE goalId = Goal.id) AS firstStarDay,
    (SELECT max(localDay) FROM Entry WHERE goalId = Goal.id) AS lastStarDay
  FROM Goal`;

function toGoal({ starCount, ...goal }: GoalRow): Goal {
  return { ...goal, progress: calculateGoalProgress(goal, starCount) };
}

/** Returns all of the person's goals, the last created first. */
export async function getGoals(database: Database, personId: string): Promise<Goal[]> {
  const rows = await database.getAllAsync<GoalRow>(
    `${SELECT_GOALS} WHERE personId = ? ORDER BY sequenceNumber DESC`,
    [personId],
  );
  return rows.map(toGoal);
}

/** Returns the goal on the Board of each of `personIds` who has one, in that order. */
export async function getCurrentGoals(database: Database, personIds: string[]): Promise<Goal[]> {
  const rows = await database.getAllAsync<GoalRow>(
    `${SELECT_GOALS} WHERE isCurrent = 1 AND personId IN ${JSON_VALUES}`,
    [JSON.stringify(personIds)],
  );
  const goalsByPersonId = new Map(rows.map((row) => [row.personId, toGoal(row)]));
  return personIds.flatMap((personId) => goalsByPersonId.get(personId) ?? []);
}

export async function getActiveGoal(database: Database, personId: string): Promise<Goal | null> {
  const [goal] = await getCurrentGoals(database, [personId]);
  return goal?.status === 'active' ? goal : null;
}

/** An achieved goal stays on the Board, and an abandoned one leaves it. */
export async function endActiveGoals(
  database: Database,
  personIds: string[],
  status: Exclude<GoalStatus, 'active'>,
  now: Timestamp,
): Promise<void> {
  await database.runAsync(
    `UPDATE Goal SET status = ?, endedAt = ?, isCurrent = ?
     WHERE status = 'active' AND personId IN ${JSON_VALUES}`,
    [status, now, Number(status === 'achieved'), JSON.stringify(personIds)],
  );
}

/** Inserts each of `goals`, at most one for each person, in place of that person's current goal. */
export async function insertGoals(database: Database, goals: StoredGoal[]): Promise<void> {
  await database.runAsync(
    `UPDATE Goal SET isCurrent = 0 WHERE isCurrent = 1 AND personId IN ${JSON_VALUES}`,
    [JSON.stringify(goals.map((goal) => goal.personId))],
  );
  await database.runAsync(
    `INSERT INTO Goal (${COLUMNS.join()}, isCurrent, sequenceNumber)
     SELECT ${extractJsonColumns(COLUMNS)}, value ->> 'status' <> 'abandoned', (
       SELECT coalesce(max(sequenceNumber), 0) + 1 FROM Goal WHERE personId = value ->> 'personId'
     ) FROM json_each(?)`,
    [JSON.stringify(goals)],
  );
}

export async function updateGoalFields(
  database: Database,
  goalId: string,
  fields: GoalFields,
): Promise<void> {
  await database.runAsync(
    `UPDATE Goal SET ${FIELD_COLUMNS.map((column) => `${column} = ?`).join()} WHERE id = ?`,
    [...FIELD_COLUMNS.map((column) => fields[column]), goalId],
  );
}

interface GoalEvaluation {
  currentGoals: Goal[];
  /** Those of `currentGoals` that were active before the evaluation. */
  evaluatedGoals: Goal[];
}

/** Marks each active goal of `personIds` as achieved if it has reached its target. */
export async function evaluateActiveGoals(
  database: Database,
  personIds: string[],
  now: Timestamp,
): Promise<GoalEvaluation> {
  const goals = await getCurrentGoals(database, personIds);
  const activeGoals = goals.filter((goal) => goal.status === 'active');
  const achieverIds = activeGoals.filter(isTargetReached).map((goal) => goal.personId);
  if (achieverIds.length > 0) await endActiveGoals(database, achieverIds, 'achieved', now);

  const evaluatedGoals = activeGoals.map((goal): Goal =>
    isTargetReached(goal) ? { ...goal, status: 'achieved', endedAt: now } : goal,
  );
  const endedGoals = goals.filter((goal) => goal.status !== 'active');
  return { currentGoals: [...evaluatedGoals, ...endedGoals], evaluatedGoals };
}

/** The foreign key keeps the goals' stars and clears their `goalId`. */
export async function deleteGoals(database: Database, goalIds: string[]): Promise<void> {
  await database.runAsync(`DELETE FROM Goal WHERE id IN ${JSON_VALUES}`, [JSON.stringify(goalIds)]);
}
