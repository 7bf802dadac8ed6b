import type { LocalDay } from '../domain/localDay';
import { listDays, type Period } from '../domain/period';
import type { LastStar, RecentStars } from '../domain/recentStars';
import { getDailyTotalsOfPeople } from './dailyTotals';
import type { Database } from './database';

/** Reads `EntryByDay` backwards from `lastDay`, so the cost does not grow with the history. */
async function getLastStars(
  database: Database,
  personIds: string[],
  lastDay: LocalDay,
): Promise<Map<string, LastStar>> {
  const rows = await database.getAllAsync<LastStar & { personId: string }>(
    `SELECT personId, localDay, max(occurredAt) AS occurredAt
     FROM json_each(?) AS personIds CROSS JOIN Entry
     WHERE personId = personIds.value AND kind = 'star' AND localDay = (
       SELECT localDay FROM Entry WHERE personId = personIds.value AND kind = 'star' AND localDay <= ?
       ORDER BY localDay DESC LIMIT 1
     )
     GROUP BY personId`,
    [JSON.stringify(personIds), lastDay],
  );
  return new Map(rows.map(({ personId, ...lastStar }) => [personId, lastStar]));
}

/** Returns one row for each of `personIds`, in order. */
export async function getRecentStars(
  database: Database,
  personIds: string[],
  period: Period,
): Promise<RecentStars[]> {
  const totalsByPersonId = await getDailyTotalsOfPeople(database, personIds, period);
  const lastStars = await getLastStars(database, personIds, period.lastDay);
  const days = listDays(period);
  return personIds.map((personId) => {
    const totals = totalsByPersonId.get(personId) ?? [];
    return {
      personId,
      starCounts: days.map((day) => totals.find((total) => total.localDay === day)?.starCount ?? 0),
      lastStar: lastStars.get(personId) ?? null,
    };
  });
}
