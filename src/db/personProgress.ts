import { type PersonProgress, createActivities } from '../domain/personProgress';
import type { DailyTotal } from '../domain/dailyTotal';
import { addLocalDays, type LocalDay } from '../domain/localDay';
import type { Person } from '../domain/person';
import { findStreakBreakDay } from '../domain/streak';
import type { Database } from './database';
import { getDailyTotalsOfPeople } from './entryAggregates';
import { getCurrentGoals } from './goals';

const PAGE_DAY_COUNT = 16;

/**
 * Reads pages of daily totals, newest first. Each page is one query for the people whose current
 * streak reaches into it. Later pages are longer, so that long streaks need few queries.
 */
async function getRecentDailyTotals(
  database: Database,
  people: Person[],
  today: LocalDay,
): Promise<Map<string, DailyTotal[]>> {
  const totalsByPersonId = new Map<string, DailyTotal[]>(people.map(({ id }) => [id, []]));
  let pendingPeople = people;
  let readDayCount = 0;

  while (pendingPeople.length > 0) {
    // The first page has no upper bound, because a time-zone change can leave days after today.
    const lastDay = readDayCount === 0 ? undefined : addLocalDays(today, -readDayCount);
    readDayCount += Math.max(PAGE_DAY_COUNT, Math.floor(readDayCount / 2));
    const firstDay = addLocalDays(today, 1 - readDayCount);

    const personIds = pendingPeople.map((person) => person.id);
    const page = await getDailyTotalsOfPeople(database, personIds, { firstDay, lastDay });
    for (const [personId, totals] of page) totalsByPersonId.get(personId)?.push(...totals);

    pendingPeople = pendingPeople.filter(
      ({ id, streakWeekdays }) =>
        findStreakBreakDay(totalsByPersonId.get(id) ?? [], { today, streakWeekdays }) < firstDay,
    );
  }
  return totalsByPersonId;
}

/** Returns the activity of each of `people` who is not archived. */
export async function getProgressOfPeople(
  database: Database,
  people: Person[],
  today: LocalDay,
): Promise<PersonProgress[]> {
  const activePeople = people.filter((person) => !person.archived);
  const personIds = activePeople.map((person) => person.id);
  const totalsByPersonId = await getRecentDailyTotals(database, activePeople, today);
  const currentGoals = await getCurrentGoals(database, personIds);
  return createActivities(personIds, totalsByPersonId, currentGoals);
}
