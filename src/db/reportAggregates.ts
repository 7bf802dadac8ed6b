import type { Period } from '../domain/period';
import type { HourlyTotal } from '../domain/statistics/hours';
import type { NoteCount } from '../domain/statistics/notes';
import { COUNT_COLUMNS } from './dailyTotals';
import type { Database } from './database';

type DayBounds = Pick<Period, 'firstDay' | 'lastDay'>;

const FROM_ENTRIES_IN_BOUNDS = 'FROM Entry WHERE personId = ? AND localDay BETWEEN ? AND ?';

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
