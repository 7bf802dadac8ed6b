/** A goal's stars and dates when the clock is, or was, wrong. */
import { buildGoal, buildPerson } from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { insertBackdatedStar, logStar } from '../../../test/support/storeActions';
import { getGoalDates } from '../../domain/goalDates';
import { summarizeGoals } from '../../domain/goalHistory';
import { createPeriod } from '../../domain/period';
import { selectCurrentGoal, selectTodayCounts } from '../selectors';
import { selectDevice } from '../slices/device';
import { syncClock } from './clock';
import { loadDayEntries } from './entries';
import { endActiveGoal, loadGoals, restartGoals, startGoal } from './goals';

async function startApp() {
  const { store, clock } = await startStore({ people: [buildPerson()] });
  const getCalendarContext = () => selectDevice(store.getState());
  const getGoal = () => selectCurrentGoal(store.getState(), 'mia');

  function setTime(utcTime) {
    clock.setTime(`${utcTime}Z`);
    store.dispatch(syncClock());
  }

  return {
    store,
    setTime,
    getGoal,
    getDates: () => getGoalDates(getGoal(), getCalendarContext()),
    async startGoalAt(utcTime, targetStars) {
      setTime(utcTime);
      await store.dispatch(startGoal(['mia'], buildGoal({ targetStars })));
    },
    async logStarsAt(utcTime, starCount = 1) {
      setTime(utcTime);
      for (let index = 0; index < starCount; index++) await logStar(store);
    },
    /** Returns how often the Summary of the period says that a goal was achieved. */
    async countAchievements(lastDay, dayCount) {
      const goals = await store.dispatch(loadGoals('mia'));
      const outcomes = summarizeGoals(goals, createPeriod(lastDay, dayCount), getCalendarContext());
      return outcomes.reduce((count, outcome) => count + outcome.achievedCount, 0);
    },
  };
}

test('a star after the clock is set back counts for the goal, and earlier stars do not', async () => {
  const app = await startApp();
  await app.logStarsAt('2026-03-10T09:30', 2);
  await app.startGoalAt('2026-03-10T10:00', 5);

  await app.logStarsAt('2026-03-10T09:00');

  expect(app.getGoal().progress).toBe(1);
  expect(selectTodayCounts(app.store.getState(), 'mia').starCount).toBe(3);
});

describe('after one star with the clock in 2030', () => {
  /** Achieves a goal on each of 1 to 6 June. The 7th has 1 live and 2 backdated stars. */
  async function useAppInJune() {
    const app = await startApp();
    await app.logStarsAt('2030-03-01T12:00');
    await app.startGoalAt('2026-06-01T08:00', 5);
    for (const day of [1, 2, 3, 4, 5, 6]) {
      await app.logStarsAt(`2026-06-0${day}T10:00`, 5);
      await app.store.dispatch(restartGoals([app.getGoal()]));
    }
    await app.logStarsAt('2026-06-07T10:00');
    app.setTime('2026-06-07T16:00');
    await insertBackdatedStar(app.store, '2026-06-07', '15:00');
    await insertBackdatedStar(app.store, '2026-06-07', '09:00');
    return app;
  }

  test('a later goal has its real start', async () => {
    const app = await useAppInJune();

    expect(app.getDates()).toEqual({ startDay: '2026-06-06', endDay: null });
  });

  test('live and backdated stars count for a later goal', async () => {
    const app = await useAppInJune();

    expect(app.getGoal()).toMatchObject({ progress: 3, targetStars: 5 });
  });

  test('the summary has every later achievement', async () => {
    const app = await useAppInJune();

    expect(await app.countAchievements('2026-06-07', 7)).toBe(6);
  });

  test("a later day's entries are in time order", async () => {
    const app = await useAppInJune();

    const entries = await app.store.dispatch(loadDayEntries('mia', '2026-06-07'));

    expect(entries.map((entry) => entry.localTime)).toEqual(['15:00', '10:00', '09:00']);
  });
});

describe('a 2-star goal that started with the clock a day ahead, and has one star', () => {
  async function addBackdatedStar(localTime) {
    const app = await startApp();
    await app.startGoalAt('2026-03-11T10:00', 2);
    await app.logStarsAt('2026-03-10T10:05');
    app.setTime('2026-03-10T16:00');
    await insertBackdatedStar(app.store, '2026-03-10', localTime);
    return app;
  }

  test.each([
    ['15:00', 'achieved'],
    ['10:04', 'active'],
  ])('after a star backdated to %s is %s', async (localTime, expectedStatus) => {
    const app = await addBackdatedStar(localTime);

    expect(app.getGoal().status).toBe(expectedStatus);
  });

  test('is in the summary of the day on which it is achieved', async () => {
    const app = await addBackdatedStar('15:00');

    expect(await app.countAchievements('2026-03-10', 1)).toBe(1);
  });
});

describe('a star with the clock in 1970', () => {
  async function logStarIn1970() {
    const app = await startApp();
    await app.startGoalAt('2026-03-02T08:00', 5);
    await app.logStarsAt('1970-01-01T00:05');
    app.setTime('2026-03-10T08:00');
    return app;
  }

  test('counts for the active goal', async () => {
    expect((await logStarIn1970()).getGoal().progress).toBe(1);
  });

  test("does not move the goal's start", async () => {
    expect((await logStarIn1970()).getDates().startDay).toBe('2026-03-02');
  });
});

test.each([
  ['2026-01-06', 1],
  ['2026-01-13', 0],
])(
  'stars for 4 to 6 Jan, entered on 13 Jan, give the week to %s %i achievements',
  async (lastDay, expectedCount) => {
    const app = await startApp();
    await app.startGoalAt('2026-01-04T08:00', 3);
    app.setTime('2026-01-13T08:00');

    for (const day of [4, 5, 6]) await insertBackdatedStar(app.store, `2026-01-0${day}`);

    expect(await app.countAchievements(lastDay, 7)).toBe(expectedCount);
  },
);

test('an ended goal gains no backdated star from within its dates', async () => {
  const app = await startApp();
  await app.startGoalAt('2026-03-02T08:00', 3);
  await app.logStarsAt('2026-03-03T08:00');
  app.setTime('2026-03-09T08:00');
  await app.store.dispatch(endActiveGoal('mia'));

  await insertBackdatedStar(app.store, '2026-03-04');
  await insertBackdatedStar(app.store, '2026-03-05');

  expect(await app.store.dispatch(loadGoals('mia'))).toMatchObject([
    { status: 'abandoned', progress: 1 },
  ]);
});
