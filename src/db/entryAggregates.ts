import type { DailyTotal } from '../domain/dailyTotal';
import type { Period } from '../domain/period';
import type { HourlyTotal } from '../domain/statistics/hours';
import type { NoteCount } from '../domain/statistics/notes';
import type { Database } from './database';

type DayBounds = Pick<Period, 'firstDay' | 'lastDay'>;

const MIN_DAY = '0000-01-01';
const MAX_DAY = '9999-12-31';
const COUNT_COLUMNS =
  "sum(kind = 'star') AS starCount, count(*) - sum(kind = 'star') AS setbackCount";
const FROM_ENTRIES_IN_BOUNDS = 'FROM Entry WHERE personId = ? AND localDay BETWEEN ? AND ?';

/** Returns the totals of each day that has entries, newest first. An omitted bound is unlimited. */
export function getDailyTotals(
  database: Database,
  personId: string,
  { firstDay = MIN_DAY, lastDay = MAX_DAY }: Partial<DayBounds> = {},
): Promise<DailyTotal[]> {
  return database.getAllAsync(
    `SELECT localDay, ${COUNT_COLUMNS} ${FROM_ENTRIES_IN_BOUNDS}
     GROUP BY localDay ORDER BY localDay DESC`,
    [personId, firstDay, lastDay],
  );
}

/** Returns the daily totals of each of `personIds`, newest first, from one query. */
export async function getDailyTotalsOfPeople(
  database: Database,
  personIds: string[],
  { firstDay = MIN_DAY, lastDay = MAX_DAY }: Partial<DayBounds>,
): Promise<Map<string, DailyTotal[]>> {
  const rows = await database.getAllAsync<DailyTotal & { personId: string }>(
    `SELECT personId, localDay, ${COUNT_COLUMNS} FROM Entry
     WHERE personId IN (SELECT value FROM json_each(?)) AND localDay BETWEEN ? AND ?
     GROUP BY personId, localDay ORDER BY personId DESC, localDay DESC`,
    [JSON.stringify(personIds), firstDay, lastDay],
  );
  const totalsByPersonId = new Map<string, DailyTotal[]>(personIds.map((id) => [id, []]));
  for (const { personId, localDay, starCount, setbackCount } of rows) {
    totalsByPersonId.get(personId)?.push({ localDay, starCount, setbackCount });
  }
  return totalsByPersonId;
}

/** Returns the totals of each hour of `localTime` that has entries. */
export function getHourlyTotals(
  database: Database,
  personId: string,
  { firstDay, lastDay }: DayBounds,
): Promise<HourlyTotal[]> {
  return database.getAllAsync(
    `SELECT CAST(substr(localTime, 1, 2) AS INTEGER) AS hour, ${COUNT_COLUMNS}
     ${FROM_ENTRIES_IN_BOUNDS} GROUP BY hour`,
    [personId, firstDay, lastDay],
  );
}

/** Returns the number of entries with each exact note and kind. */
export function getNoteCounts(
  database: Database,
  personId: string,
  { firstDay, lastDay }: DayBounds,
): Promise<NoteCount[]> {
  return database.getAllAsync(
    `SELECT kind, note, count(*) AS entryCount
     ${FROM_ENTRIES_IN_BOUNDS} AND note IS NOT NULL GROUP BY kind, note`,
    [personId, firstDay, lastDay],
  );
}
