import type { Activity } from '../domain/activity';
import type { DailyTotal } from '../domain/dailyTotal';
import { addLocalDays, type LocalDay } from '../domain/localDay';
import type { Person } from '../domain/person';
import { findStreakBreakDay } from '../domain/streak';
import type { Database } from './database';
import { getDailyTotals } from './entryAggregates';
import { getCurrentGoal } from './goals';

const MIN_PAGE_DAY_COUNT = 16;

/** Reads pages of daily totals, newest first, until they include the end of the current streak. */
async function getRecentDailyTotals(
  database: Database,
  person: Person,
  today: LocalDay,
): Promise<DailyTotal[]> {
  const streakOptions = { today, streakWeekdays: person.streakWeekdays };
  let firstDay = addLocalDays(today, 1 - MIN_PAGE_DAY_COUNT);
  const dailyTotals = await getDailyTotals(database, person.id, { firstDay });

  while (findStreakBreakDay(dailyTotals, streakOptions) < firstDay) {
    // Pages grow with the streak, so the query count is logarithmic in its length.
    const pageDayCount = Math.max(MIN_PAGE_DAY_COUNT, dailyTotals.length);
    const lastDay = addLocalDays(firstDay, -1);
    firstDay = addLocalDays(firstDay, -pageDayCount);
    dailyTotals.push(...(await getDailyTotals(database, person.id, { firstDay, lastDay })));
  }
  return dailyTotals;
}

async function getActivity(database: Database, person: Person, today: LocalDay): Promise<Activity> {
  return {
    personId: person.id,
    dailyTotals: await getRecentDailyTotals(database, person, today),
    currentGoal: await getCurrentGoal(database, person.id),
  };
}

/** Returns the activity of each of `people` who is not archived. */
export async function getActivities(
  database: Database,
  people: Person[],
  today: LocalDay,
): Promise<Activity[]> {
  const activities: Activity[] = [];
  for (const person of people) {
    if (!person.archived) activities.push(await getActivity(database, person, today));
  }
  return activities;
}
