import { buildEntry, buildPerson, DEFAULT_DAY } from '../../dev/fixtures/builders';
import { createTestServices } from '../../test/support/createTestServices';
import { addLocalDays } from '../domain/localDay';
import { getProgressOfPeople } from './personProgress';

/** Stores a star on `dayCount` days, `intervalDays` apart, and returns the number of totals read. */
async function countLoadedDays({ dayCount, intervalDays = 1, person = buildPerson() }) {
  const entries = Array.from({ length: dayCount }, (_, index) =>
    buildEntry({ localDay: addLocalDays(DEFAULT_DAY, -index * intervalDays) }),
  );
  const { database } = await createTestServices({ people: [person], entries });
  const activities = await getProgressOfPeople(database, [person], DEFAULT_DAY);
  return activities.flatMap((activity) => activity.dailyTotals).length;
}

describe('getProgressOfPeople', () => {
  test.each([15, 16, 17, 32, 33, 400])(
    'reads each day of a %i-day streak once',
    async (dayCount) => {
      expect(await countLoadedDays({ dayCount })).toBe(dayCount);
    },
  );

  test('follows a streak across unselected weekdays', async () => {
    const person = buildPerson({ streakWeekdays: [2] });

    expect(await countLoadedDays({ dayCount: 20, intervalDays: 7, person })).toBe(20);
  });

  test('reads only the last 16 days if the streak ends within them', async () => {
    expect(await countLoadedDays({ dayCount: 100, intervalDays: 2 })).toBe(8);
  });

  test('reads nothing for an archived person', async () => {
    expect(await countLoadedDays({ dayCount: 3, person: buildPerson({ archived: true }) })).toBe(0);
  });
});
