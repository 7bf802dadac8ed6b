import type { DailyTotal } from '../domain/dailyTotal';
import type { Goal } from '../domain/goal';
import { addLocalDays, type LocalDay } from '../domain/localDay';
import { createPeriod } from '../domain/period';
import type { Person } from '../domain/person';
import type { DayChange, PersonProgress } from '../domain/personProgress';
import { hasStreakBreak } from '../domain/streak';
import { getBehaviorTotalsOfPeople, getDailyTotalsOfPeople } from './dailyTotals';
import type { Database } from './database';
import { getCurrentGoals } from './goals';

const MIN_PAGE_DAY_COUNT = 16;

/**
 * Reads pages of daily totals, newest first. Each page is one query for the people whose current
 * streak reaches into it. Each page doubles the days read, so a long streak needs few queries.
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
    const dayCount = Math.max(MIN_PAGE_DAY_COUNT, readDayCount);
    const page = createPeriod(addLocalDays(today, -readDayCount), dayCount);
    // The first page has no upper bound, because a clock or zone change can leave days after today.
    const bounds = readDayCount === 0 ? { firstDay: page.firstDay } : page;
    const personIds = pendingPeople.map((person) => person.id);
    const pageTotals = await getDailyTotalsOfPeople(database, personIds, bounds);

    for (const [personId, totals] of pageTotals) totalsByPersonId.get(personId)?.push(...totals);
    pendingPeople = pendingPeople.filter(
      ({ id, streakWeekdays }) =>
        !hasStreakBreak(pageTotals.get(id) ?? [], page, { today, streakWeekdays }),
    );
    readDayCount += dayCount;
  }
  return totalsByPersonId;
}

function indexGoals(goals: Goal[]): Map<string, Goal> {
  return new Map(goals.map((goal) => [goal.personId, goal]));
}

/** Returns the progress of each of `people` who is not archived. */
export async function getProgressOfPeople(
  database: Database,
  people: Person[],
  today: LocalDay,
): Promise<PersonProgress[]> {
  const activePeople = people.filter((person) => !person.archived);
  const personIds = activePeople.map((person) => person.id);
  const dailyTotals = await getRecentDailyTotals(database, activePeople, today);
  const behaviorTotals = await getBehaviorTotalsOfPeople(database, personIds, { firstDay: today });
  const goals = indexGoals(await getCurrentGoals(database, personIds));
  return personIds.map((personId) => ({
    personId,
    dailyTotals: dailyTotals.get(personId) ?? [],
    behaviorTotals: behaviorTotals.get(personId) ?? [],
    currentGoal: goals.get(personId) ?? null,
  }));
}

/** `currentGoals` is a parameter, because a star's transaction has already read them. */
export async function getDayChanges(
  database: Database,
  personIds: string[],
  localDay: LocalDay,
  currentGoals: Goal[],
): Promise<DayChange[]> {
  const bounds = { firstDay: localDay, lastDay: localDay };
  const dailyTotals = await getDailyTotalsOfPeople(database, personIds, bounds);
  const behaviorTotals = await getBehaviorTotalsOfPeople(database, personIds, bounds);
  const goals = indexGoals(currentGoals);
  return personIds.map((personId) => ({
    personId,
    localDay,
    counts: dailyTotals.get(personId)?.[0] ?? null,
    behaviorTotals: behaviorTotals.get(personId) ?? [],
    currentGoal: goals.get(personId) ?? null,
  }));
}
