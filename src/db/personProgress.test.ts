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
  const progressList = await getProgressOfPeople(database, [person], DEFAULT_DAY);
  return progressList.flatMap((progress) => progress.dailyTotals).length;
}

describe('getProgressOfPeople', () => {
  test('reads each day of a streak of any length once', async () => {
    const dayCounts = [...Array(80).keys(), 400];

    const loadedCounts = await Promise.all(
      dayCounts.map((dayCount) => countLoadedDays({ dayCount })),
    );

    expect(loadedCounts).toEqual(dayCounts);
  });

  test('follows a streak across unselected weekdays', async () => {
    const person = buildPerson({ streakWeekdays: [2] });

    expect(await countLoadedDays({ dayCount: 20, intervalDays: 7, person })).toBe(20);
  });

  test('reads no more of a long history than of a short one if the streak is short', async () => {
    const shortHistoryCount = await countLoadedDays({ dayCount: 50, intervalDays: 2 });

    expect(await countLoadedDays({ dayCount: 500, intervalDays: 2 })).toBe(shortHistoryCount);
  });

  test('reads nothing for an archived person', async () => {
    expect(await countLoadedDays({ dayCount: 3, person: buildPerson({ archived: true }) })).toBe(0);
  });
});
