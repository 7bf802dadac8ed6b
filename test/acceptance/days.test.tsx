import type { FakeClock } from '../../dev/fakes/FakeClock';
import { buildStars } from '../../dev/fixtures/builders';
import { fireListLayoutEvent, setAppState } from '../support/device';
import {
  getButton,
  getCard,
  getHeading,
  getProgressBar,
  listDayRows,
  listEntryRows,
  readFigure,
} from '../support/elements';
import { renderDayList } from '../support/historyActions';
import { advanceTime } from '../support/renderApp';
import { renderBoard } from '../support/renderScreens';
import { addStar, deleteEntry, goBack, pressButton, saveGoal } from '../support/userActions';

/** Sets the clock to `time` while the app is in the background, where no timer runs. */
async function resumeAt(clock: FakeClock, time: string) {
  await setAppState('background');
  clock.setTime(time);
  await setAppState('active');
}

describe('at midnight', () => {
  const lateEvening = {
    time: '2026-03-09T23:59:00Z',
    entries: buildStars(3, { localDay: '2026-03-09' }),
  };

  describe.each([
    ['on an open Board', () => advanceTime(60_000)],
    ['in the background', (clock: FakeClock) => resumeAt(clock, '2026-03-10T07:00:00Z')],
  ])('%s', (_situation, passMidnight) => {
    test('today’s count returns to 0 and the streak runs through yesterday', async () => {
      const { clock } = await renderBoard(lateEvening);
      expect(readFigure('Stars today')).toBe('3');

      await passMidnight(clock);

      expect(readFigure('Stars today')).toBe('0');
      await goBack();
      expect(getCard('Mia')).toHaveAccessibleName('Mia, Net 0, 1-day streak');
    });

    test('the next star is stored on the new day and extends the streak', async () => {
      const { clock, getRows } = await renderBoard(lateEvening);
      await passMidnight(clock);

      await addStar();

      expect(readFigure('Stars today')).toBe('1');
      expect((await getRows('Entry')).at(-1)).toMatchObject({ localDay: '2026-03-10' });
      await goBack();
      expect(getCard('Mia')).toHaveAccessibleName('Mia, Net +1, 2-day streak');
    });
  });
});

describe('the stored day', () => {
  test('is the local date on a Chicago evening, when UTC has the next date', async () => {
    const { getRows } = await renderBoard({
      time: '2026-09-15T19:30:00-05:00',
      timeZone: 'America/Chicago',
    });

    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ localDay: '2026-09-15', localTime: '19:30' }]);
  });

  test.each(['fa-IR', 'ar-EG', 'th-TH'])('is Gregorian and in ASCII under %s', async (locale) => {
    const { getRows } = await renderBoard({ locale });

    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ localDay: '2026-03-10' }]);
  });
});

describe('across a daylight-saving change', () => {
  test('a 23-hour day in Berlin counts toward the streak', async () => {
    const { clock } = await renderBoard({
      time: '2026-03-28T12:00:00+01:00',
      timeZone: 'Europe/Berlin',
    });
    await addStar();
    await resumeAt(clock, '2026-03-29T12:00:00+02:00');
    await addStar();
    await resumeAt(clock, '2026-03-30T12:00:00+02:00');
    await addStar();

    await pressButton('History');

    expect(readFigure('Current streak')).toBe('3 days');
  });

  test('the 7-day range in Berlin lists each day once', async () => {
    await renderDayList({ time: '2026-03-30T00:30:00+02:00', timeZone: 'Europe/Berlin' });

    expect(getHeading('24 Mar – 30 Mar 2026')).toBeOnTheScreen();
    expect(listDayRows()).toEqual([
      'Today: No entries',
      'Yesterday: No entries',
      'Sat 28 Mar: No entries',
      'Fri 27 Mar: No entries',
      'Thu 26 Mar: No entries',
      'Wed 25 Mar: No entries',
      'Tue 24 Mar: No entries',
    ]);
  });

  test('entries in New York’s repeated hour share a day and are listed newest first', async () => {
    const { clock } = await renderBoard({
      time: '2026-11-01T05:30:00Z',
      timeZone: 'America/New_York',
    });
    await addStar();
    await resumeAt(clock, '2026-11-01T06:10:00Z');
    await addStar();

    await pressButton('History');

    expect(getButton(/^Today/)).toHaveAccessibleName('Today: 2 stars, 0 setbacks, net +2');
    expect(listEntryRows()).toEqual(['Star at 01:10', 'Star at 01:30']);
  });
});

describe('after a change from Singapore to Los Angeles, where it is still the day before', () => {
  async function logStarsInBothZones() {
    const app = await renderBoard({
      time: '2026-04-11T12:00:00+08:00',
      timeZone: 'Asia/Singapore',
    });
    await addStar();
    await resumeAt(app.clock, '2026-04-12T09:00:00+08:00');
    await addStar();
    app.clock.timeZone = 'America/Los_Angeles';
    await resumeAt(app.clock, '2026-04-11T19:00:00-07:00');
    await addStar();
    await pressButton('History');
    return app;
  }

  test('each entry keeps its day, and the later day is listed above today', async () => {
    await logStarsInBothZones();

    expect(listDayRows().slice(0, 2)).toEqual([
      'Sun 12 Apr: 1 star, 0 setbacks, net +1',
      'Today: 2 stars, 0 setbacks, net +2',
    ]);
  });

  test('each entry keeps its local time', async () => {
    await logStarsInBothZones();

    await pressButton(/^Sun 12 Apr/);
    await fireListLayoutEvent();

    expect(listEntryRows()).toEqual(['Star at 09:00', 'Star at 19:00', 'Star at 12:00']);
  });

  test('the later day joins the streak when it arrives', async () => {
    const { clock } = await logStarsInBothZones();
    expect(readFigure('Current streak')).toBe('1 day');

    await resumeAt(clock, '2026-04-12T08:00:00-07:00');

    expect(readFigure('Current streak')).toBe('2 days');
  });
});

describe('after the clock is corrected from 20 March to 10 March', () => {
  async function logStarAndCorrectClock() {
    const app = await renderBoard({ time: '2026-03-20T12:00:00Z' });
    await addStar();
    await resumeAt(app.clock, '2026-03-10T12:00:00Z');
    return app;
  }

  test('the star is kept, but counts toward neither today nor a streak', async () => {
    await logStarAndCorrectClock();

    expect(readFigure('Stars today')).toBe('0');
    await pressButton('History');
    expect(readFigure('Current streak')).toBe('0 days');
    expect(readFigure('Best streak')).toBe('0 days');
    expect(listDayRows()[0]).toBe('Fri 20 Mar: 1 star, 0 setbacks, net +1');
  });

  test('the star can be deleted', async () => {
    const { getRows } = await logStarAndCorrectClock();
    await pressButton('History');
    await pressButton(/^Fri 20 Mar/);

    await deleteEntry('Star at 12:00');

    expect(await getRows('Entry')).toEqual([]);
  });
});

test('a goal counts only the stars logged after it, even if the clock is set back', async () => {
  const { clock } = await renderBoard({
    time: '2026-03-10T10:00:00Z',
    entries: buildStars(2, { localTime: '09:30' }),
  });
  await pressButton('Set a goal');
  await saveGoal('Taking turns', '5');
  await resumeAt(clock, '2026-03-10T09:00:00Z');

  await addStar();

  expect(getProgressBar()).toHaveTextContent('1 / 5 stars');
  expect(readFigure('Stars today')).toBe('3');
});
