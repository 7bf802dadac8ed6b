import { buildGoal } from '../../dev/fixtures/builders';
import { getGoalDates } from './goalDates';

/** Each number is a day of March 2026. Today is the 10th. */
function getDaysOfMonth({ status = 'active', start, end, stars = [] }) {
  const toLocalDay = (day) => day && `2026-03-${String(day).padStart(2, '0')}`;
  const goal = {
    ...buildGoal({ status }),
    startedAt: Date.parse(toLocalDay(start)),
    endedAt: end ? Date.parse(toLocalDay(end)) : null,
    firstStarDay: toLocalDay(stars.at(0)) ?? null,
    lastStarDay: toLocalDay(stars.at(-1)) ?? null,
  };
  const { startDay, endDay } = getGoalDates(goal, { today: '2026-03-10', timeZone: 'UTC' });
  return [startDay, endDay].map((localDay) => localDay && Number(localDay.slice(-2)));
}

test.each([
  ['an active goal has no end', { start: 2, stars: [3] }, [2, null]],
  ['an earlier star does not move the start', { start: 5, stars: [1] }, [5, null]],
  [
    'an achieved goal ends on its latest star',
    { status: 'achieved', start: 2, end: 9, stars: [3, 4] },
    [2, 4],
  ],
  [
    'an achieved goal without stars ends on endedAt',
    { status: 'achieved', start: 2, end: 9 },
    [2, 9],
  ],
  [
    'an abandoned goal ends on endedAt',
    { status: 'abandoned', start: 2, end: 9, stars: [3] },
    [2, 9],
  ],
  ['an end after today becomes today', { status: 'abandoned', start: 2, end: 20 }, [2, 10]],
  ['a start after today becomes the earliest star', { start: 20, stars: [7, 8] }, [7, null]],
  ['a start after today without stars becomes today', { start: 20 }, [10, null]],
  ['a start and stars after today become today', { start: 20, stars: [21] }, [10, null]],
  [
    'a start after the end becomes the earliest star',
    { status: 'achieved', start: 9, end: 4, stars: [3, 4] },
    [3, 4],
  ],
  [
    'a start after the end without stars becomes the end',
    { status: 'abandoned', start: 9, end: 4 },
    [4, 4],
  ],
])('%s', (_description, goal, expectedDays) => {
  expect(getDaysOfMonth(goal)).toEqual(expectedDays);
});

test("the start is a date in the device's zone", () => {
  const goal = buildGoal({ startedAt: Date.parse('2026-03-05T02:00Z') });

  const { startDay } = getGoalDates(goal, { today: '2026-03-10', timeZone: 'America/Chicago' });

  expect(startDay).toBe('2026-03-04');
});
