import { buildEntry, buildGoal, buildPerson, buildStars } from '../../../dev/fixtures/builders';
import { flushPromises } from '../../../test/support/flushPromises';
import { startStore } from '../../../test/support/startStore';
import { logStar } from '../../../test/support/storeActions';
import { createPeriod, listDays } from '../../domain/period';
import { selectCurrentGoal, selectCurrentStreak, selectTodayCounts } from '../selectors';
import { selectDevice } from '../slices/device';
import { syncClock } from './clock';
import { loadDayEntries } from './entries';
import { startGoal } from './goals';

const people = [buildPerson()];

async function logStarsAt({ store, clock }, times) {
  for (const time of times) {
    clock.setTime(time);
    await logStar(store);
  }
}

function setClock({ store, clock }, time) {
  clock.setTime(time);
  store.dispatch(syncClock());
  return flushPromises();
}

function getFigures({ store }) {
  return {
    todayStarCount: selectTodayCounts(store.getState(), 'mia').starCount,
    streak: selectCurrentStreak(store.getState(), 'mia'),
  };
}

async function loadLocalTimes({ store }, localDay) {
  return (await store.dispatch(loadDayEntries('mia', localDay))).map((entry) => entry.localTime);
}

test('syncClock copies changed device settings into the store', async () => {
  const { store, clock } = await startStore();
  Object.assign(clock, { timeZone: 'Asia/Singapore', is24Hour: false });

  store.dispatch(syncClock());

  expect(selectDevice(store.getState())).toMatchObject({
    today: '2026-03-11',
    timeZone: 'Asia/Singapore',
    uses24HourClock: false,
  });
});

test.each(['fa-IR', 'ar-EG', 'th-TH'])(
  'localDay is Gregorian and ASCII under %s',
  async (locale) => {
    const { store, getRows } = await startStore({ people, locale });

    await logStar(store);

    expect(await getRows('Entry')).toMatchObject([{ localDay: '2026-03-10' }]);
  },
);

describe('after midnight', () => {
  const options = {
    people,
    entries: buildStars(3, { localDay: '2026-03-09' }),
    time: '2026-03-09T23:59Z',
  };

  test('today starts at 0 and the streak is kept', async () => {
    const context = await startStore(options);

    await setClock(context, '2026-03-10T00:01Z');

    expect(getFigures(context)).toEqual({ todayStarCount: 0, streak: 1 });
  });

  test('a star goes on the new day without an earlier syncClock', async () => {
    const context = await startStore(options);

    await logStarsAt(context, ['2026-03-10T00:01Z']);

    expect(await loadLocalTimes(context, '2026-03-10')).toEqual(['00:01']);
    expect(getFigures(context)).toEqual({ todayStarCount: 1, streak: 2 });
  });
});

test.each([
  ['a 23-hour day', ['2026-03-28T12:00+01:00', '2026-03-29T12:00+02:00', '2026-03-30T12:00+02:00']],
  ['the end of a year', ['2026-12-31T12:00+01:00', '2027-01-01T12:00+01:00']],
])('a streak continues across %s', async (_description, times) => {
  const context = await startStore({ people, timeZone: 'Europe/Berlin' });

  await logStarsAt(context, times);

  expect(getFigures(context).streak).toBe(times.length);
});

test('entries in a repeated hour share a day and are ordered by instant, newest first', async () => {
  const context = await startStore({ people, timeZone: 'America/New_York' });

  await logStarsAt(context, ['2026-11-01T05:30Z', '2026-11-01T06:10Z']);

  expect(await loadLocalTimes(context, '2026-11-01')).toEqual(['01:10', '01:30']);
});

describe('after the zone changes to an earlier date', () => {
  async function logAcrossZoneChange() {
    const context = await startStore({ people, timeZone: 'Asia/Singapore' });
    await logStarsAt(context, ['2026-04-11T12:00+08:00', '2026-04-12T09:00+08:00']);
    context.clock.timeZone = 'America/Los_Angeles';
    await logStarsAt(context, ['2026-04-11T19:00-07:00']);
    return context;
  }

  test('entries keep their original day and time', async () => {
    const context = await logAcrossZoneChange();

    expect(await loadLocalTimes(context, '2026-04-11')).toEqual(['19:00', '12:00']);
    expect(await loadLocalTimes(context, '2026-04-12')).toEqual(['09:00']);
  });

  test('the later day joins the streak when it arrives', async () => {
    const context = await logAcrossZoneChange();
    expect(getFigures(context)).toEqual({ todayStarCount: 2, streak: 1 });

    await setClock(context, '2026-04-12T00:00-07:00');

    expect(getFigures(context)).toEqual({ todayStarCount: 1, streak: 2 });
  });
});

describe('after the clock is set back', () => {
  test('a future entry is kept but not counted', async () => {
    const context = await startStore({ people });
    await logStarsAt(context, ['2026-03-20T12:00Z']);

    await setClock(context, '2026-03-10T12:00Z');

    expect(getFigures(context)).toEqual({ todayStarCount: 0, streak: 0 });
    expect(await loadLocalTimes(context, '2026-03-20')).toEqual(['12:00']);
  });

  test('totals older than those read at start-up are loaded', async () => {
    const entries = listDays(createPeriod('2026-01-10', 5)).map((localDay) =>
      buildEntry({ localDay }),
    );
    const context = await startStore({ people, entries });

    await setClock(context, '2026-01-10T18:00Z');

    expect(getFigures(context)).toEqual({ todayStarCount: 1, streak: 5 });
  });

  test('a new star counts toward the active goal, and stars from before its start do not', async () => {
    const entries = buildStars(2, { localTime: '09:30' });
    const context = await startStore({ people, entries, time: '2026-03-10T10:00Z' });
    await context.store.dispatch(startGoal(['mia'], buildGoal()));

    await logStarsAt(context, ['2026-03-10T09:00Z']);

    expect(selectCurrentGoal(context.store.getState(), 'mia').progress).toBe(1);
    expect(getFigures(context).todayStarCount).toBe(3);
  });
});
