import { calculateGoalProgress, type Goal, type GoalFields, type StoredGoal } from '../domain/goal';
import type { Database, SqlValue } from './database';

interface GoalRow extends StoredGoal {
  starCount: number;
}

const FIELD_COLUMNS = 'title, description, rewardText, rewardEmoji, targetStars';

const SELECT_GOALS = `
  SELECT id, personId, status, startedAt, endedAt, ${FIELD_COLUMNS}, (
    SELECT count(*) FROM Entry
    WHERE Entry.personId = Goal.personId AND kind = 'star'
      AND occurredAt BETWEEN startedAt AND coalesce(endedAt, ${Number.MAX_SAFE_INTEGER})
  ) AS starCount
  FROM Goal`;

function toGoal({ starCount, ...goal }: GoalRow): Goal {
  return { ...goal, progress: calculateGoalProgress(goal, starCount) };
}

function toFieldValues(fields: GoalFields): SqlValue[] {
  return [
    fields.title,
    fields.description,
    fields.rewardText,
    fields.rewardEmoji,
    fields.targetStars,
  ];
}

/** Returns all of the person's goals, newest first. */
export async function getGoals(database: Database, personId: string): Promise<Goal[]> {
  const rows = await database.getAllAsync<GoalRow>(
    `${SELECT_GOALS} WHERE personId = ? ORDER BY startedAt DESC`,
    [personId],
  );
  return rows.map(toGoal);
}

/** Returns the latest goal of each of `personIds`, if it is active or achieved. */
export async function getCurrentGoals(database: Database, personIds: string[]): Promise<Goal[]> {
  const rows = await database.getAllAsync<GoalRow>(
    `${SELECT_GOALS} WHERE status <> 'abandoned' AND NOT hasDeletedSuccessor AND rowid IN (
       SELECT (SELECT rowid FROM Goal WHERE personId = value ORDER BY startedAt DESC LIMIT 1)
       FROM json_each(?))`,
    [JSON.stringify(personIds)],
  );
  return personIds.flatMap((id) => rows.filter((row) => row.personId === id)).map(toGoal);
}

export async function getCurrentGoal(database: Database, personId: string): Promise<Goal | null> {
  const [goal = null] = await getCurrentGoals(database, [personId]);
  return goal;
}

export async function insertGoal(database: Database, goal: StoredGoal): Promise<void> {
  await database.runAsync(
    `INSERT INTO Goal (id, personId, status, startedAt, endedAt, ${FIELD_COLUMNS})
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [goal.id, goal.personId, goal.status, goal.startedAt, goal.endedAt, ...toFieldValues(goal)],
  );
}

export async function updateGoalFields(
  database: Database,
  goalId: string,
  fields: GoalFields,
): Promise<void> {
  await database.runAsync(`UPDATE Goal SET (${FIELD_COLUMNS}) = (?, ?, ?, ?, ?) WHERE id = ?`, [
    ...toFieldValues(fields),
    goalId,
  ]);
}

export async function updateGoalStatus(
  database: Database,
  { id, status, endedAt }: StoredGoal,
): Promise<void> {
  await database.runAsync('UPDATE Goal SET status = ?, endedAt = ? WHERE id = ?', [
    status,
    endedAt,
    id,
  ]);
}

/** Marks the earlier goals, so that none of them becomes the current goal again. */
export async function deleteGoals(
  database: Database,
  personId: string,
  goalIds: string[],
): Promise<void> {
  await database.runAsync(
    `UPDATE Goal SET hasDeletedSuccessor = 1 WHERE personId = ? AND startedAt <
       (SELECT max(startedAt) FROM Goal WHERE id IN (SELECT value FROM json_each(?)))`,
    [personId, JSON.stringify(goalIds)],
  );
  await database.runAsync('DELETE FROM Goal WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(goalIds),
  ]);
}
