import type { BehaviorTotal } from '../domain/behavior';
import type { DailyTotal } from '../domain/dailyTotal';
import { groupByPersonId } from '../domain/groupByPersonId';
import type { Period } from '../domain/period';
import type { Database } from './database';
import { JSON_VALUES } from './jsonSql';

/** An omitted bound is unlimited. */
type DayBounds = Partial<Pick<Period, 'firstDay' | 'lastDay'>>;

const MIN_DAY = '0000-01-01';
const MAX_DAY = '9999-12-31';

/** The columns of `EntryCounts`, for a grouped query on Entry. */
export const COUNT_COLUMNS =
  "sum(kind = 'star') AS starCount, count(*) - sum(kind = 'star') AS setbackCount";

/**
 * Returns the totals of each day that has entries, newest first, by person id. Each person's totals
 * come as one JSON array, which is parsed faster than a row for each day is converted.
 */
export async function getDailyTotalsOfPeople(
  database: Database,
  personIds: string[],
  { firstDay = MIN_DAY, lastDay = MAX_DAY }: DayBounds = {},
): Promise<Map<string, DailyTotal[]>> {
  const rows = await database.getAllAsync<{ personId: string; totalsJson: string }>(
    `SELECT value AS personId, (
       SELECT json_group_array(
         json_object('localDay', localDay, 'starCount', starCount, 'setbackCount', setbackCount)
       ) FROM (
         SELECT localDay, ${COUNT_COLUMNS} FROM Entry
         WHERE personId = value AND localDay BETWEEN ? AND ?
         GROUP BY localDay ORDER BY localDay DESC
       )
     ) AS totalsJson FROM json_each(?)`,
    [firstDay, lastDay, JSON.stringify(personIds)],
  );
  return new Map(rows.map((row) => [row.personId, JSON.parse(row.totalsJson) as DailyTotal[]]));
}

export async function getDailyTotals(
  database: Database,
  personId: string,
  bounds?: DayBounds,
): Promise<DailyTotal[]> {
  return (await getDailyTotalsOfPeople(database, [personId], bounds)).get(personId) ?? [];
}

/** Returns the entry count of each behaviour on each day that it has entries, by person id. */
export async function getBehaviorTotalsOfPeople(
  database: Database,
  personIds: string[],
  { firstDay = MIN_DAY, lastDay = MAX_DAY }: DayBounds,
): Promise<Map<string, BehaviorTotal[]>> {
  const rows = await database.getAllAsync<BehaviorTotal & { personId: string }>(
    `SELECT Behavior.personId, behaviorId, localDay, count(*) AS entryCount
     FROM Behavior JOIN Entry ON behaviorId = Behavior.id
     WHERE Behavior.personId IN ${JSON_VALUES} AND localDay BETWEEN ? AND ?
     GROUP BY behaviorId, localDay`,
    [JSON.stringify(personIds), firstDay, lastDay],
  );
  return groupByPersonId(rows, ({ behaviorId, localDay, entryCount }) => ({
    behaviorId,
    localDay,
    entryCount,
  }));
}
