import type { Period } from '../domain/period';
import type { BehaviorFilter, EntryDayRange } from '../domain/statistics/behaviorTracking';
import type { HourlyTotal } from '../domain/statistics/hours';
import type { NoteCount } from '../domain/statistics/notes';
import { COUNT_COLUMNS } from './dailyTotals';
import type { Database } from './database';

/** One person's entries in a range of days. Without `filter`, all of them. */
export interface EntrySelection extends Pick<Period, 'firstDay' | 'lastDay'> {
  personId: string;
  filter?: BehaviorFilter;
}

const FROM_SELECTED_ENTRIES = `
  FROM Entry WHERE personId = ?1 AND localDay BETWEEN ?2 AND ?3
    AND (?4 IS NULL OR (kind = ?4 AND behaviorId IS ?5))`;

function toParameters({ personId, firstDay, lastDay, filter }: EntrySelection): (string | null)[] {
  return [personId, firstDay, lastDay, filter?.kind ?? null, filter?.behaviorId ?? null];
}

/** Returns the totals of each hour of `localTime` that has entries whose time is known. */
export function getHourlyTotals(
  database: Database,
  selection: EntrySelection,
): Promise<HourlyTotal[]> {
  return database.getAllAsync(
    `SELECT CAST(substr(localTime, 1, 2) AS INTEGER) AS hour, ${COUNT_COLUMNS}
     ${FROM_SELECTED_ENTRIES} AND isTimeKnown GROUP BY hour`,
    toParameters(selection),
  );
}

/** Returns the number of entries with each exact note and kind. */
export function getNoteCounts(database: Database, selection: EntrySelection): Promise<NoteCount[]> {
  return database.getAllAsync(
    `SELECT kind, note, count(*) AS entryCount
     ${FROM_SELECTED_ENTRIES} AND note IS NOT NULL GROUP BY kind, note`,
    toParameters(selection),
  );
}

/** Returns one range for each of the person's behaviours, over all history. */
export function getEntryDayRanges(database: Database, personId: string): Promise<EntryDayRange[]> {
  // A lone min() or max() reads one index row; together they would read all of them.
  return database.getAllAsync(
    `SELECT id AS behaviorId,
       (SELECT min(localDay) FROM Entry WHERE behaviorId = Behavior.id) AS firstEntryDay,
       (SELECT max(localDay) FROM Entry WHERE behaviorId = Behavior.id) AS lastEntryDay
     FROM Behavior WHERE personId = ?`,
    [personId],
  );
}
