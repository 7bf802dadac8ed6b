import { buildGoal } from '../../dev/fixtures/builders';
import { findGoalChanges, groupRepeatedGoals, summarizeGoals } from './goalHistory';

const PERIOD = { firstDay: '2026-03-04', lastDay: '2026-03-10', dayCount: 7 };
const CALENDAR = { today: '2026-03-20', timeZone: 'UTC' };

/** `start` and `end` are a day of March 2026 and an hour in UTC, as DDTHH. */
function buildMarchGoal(start, end, overrides = {}) {
  return buildGoal({
    status: end === null ? 'active' : 'achieved',
    startedAt: Date.parse(`2026-03-${start}:00Z`),
    endedAt: end === null ? null : Date.parse(`2026-03-${end}:00Z`),
    ...overrides,
  });
}

describe('groupRepeatedGoals', () => {
  test('groups consecutive achieved repeats', () => {
    const goals = ['c', 'b', 'a'].map((id) => buildGoal({ id, status: 'achieved' }));

    expect(groupRepeatedGoals(goals)).toEqual([
      { latestGoal: goals[0], earliestGoal: goals[2], goalIds: ['c', 'b', 'a'] },
    ]);
  });

  test.each([{ title: 'Reading' }, { targetStars: 6 }, { status: 'abandoned' }])(
    'splits a group at a goal with %j',
    (difference) => {
      const goals = [{}, difference, {}].map((overrides) =>
        buildGoal({ status: 'achieved', ...overrides }),
      );

      expect(groupRepeatedGoals(goals)).toHaveLength(3);
    },
  );

  test('keeps an active repeat separate', () => {
    expect(groupRepeatedGoals([buildGoal(), buildGoal({ status: 'achieved' })])).toHaveLength(2);
  });
});

describe('findGoalChanges', () => {
  function findChangeDays(goals, timeZone = 'UTC') {
    return findGoalChanges(goals, PERIOD, { ...CALENDAR, timeZone }).map(
      (change) => change.localDay,
    );
  }

  test.each([{ title: 'Reading' }, { targetStars: 6 }])('marks a change to %j', (difference) => {
    const goals = [buildMarchGoal('08T09', null, difference), buildMarchGoal('05T09', '05T10')];

    expect(findChangeDays(goals)).toEqual(['2026-03-05', '2026-03-08']);
  });

  test('does not mark a repeat of a goal from before the period', () => {
    expect(
      findChangeDays([buildMarchGoal('08T09', null), buildMarchGoal('01T09', '01T10')]),
    ).toEqual([]);
  });

  test('keeps only the last change of a day', () => {
    const goals = [
      buildMarchGoal('05T11', null, { title: 'Reading' }),
      buildMarchGoal('05T09', '05T10'),
    ];

    expect(findGoalChanges(goals, PERIOD, CALENDAR)).toEqual([
      { localDay: '2026-03-05', goal: goals[0] },
    ]);
  });

  test.each([
    ['03T15', []],
    ['03T16', ['2026-03-04']],
    ['10T15', ['2026-03-10']],
    ['10T16', []],
  ])('in Singapore, a start at %s UTC marks %j', (start, expectedDays) => {
    expect(findChangeDays([buildMarchGoal(start, null)], 'Asia/Singapore')).toEqual(expectedDays);
  });
});

describe('summarizeGoals', () => {
  test('counts the achievements of each title within the period', () => {
    const goals = [
      buildMarchGoal('09T09', null),
      buildMarchGoal('07T09', '08T09', { title: 'Reading', status: 'abandoned' }),
      buildMarchGoal('06T09', '06T10'),
      buildMarchGoal('03T09', '04T10'),
      buildMarchGoal('01T09', '02T10'),
    ];

    expect(summarizeGoals(goals, PERIOD, CALENDAR)).toEqual([
      { latestGoal: goals[0], hasEnded: false, achievedCount: 2, reusedCount: 0 },
      { latestGoal: goals[1], hasEnded: true, achievedCount: 0, reusedCount: 0 },
    ]);
  });

  test('counts a goal that was abandoned in the period and then used again', () => {
    const goals = [
      buildMarchGoal('09T09', '09T10', { status: 'abandoned' }),
      buildMarchGoal('05T09', '06T10', { status: 'abandoned' }),
      buildMarchGoal('01T09', '02T10', { status: 'abandoned' }),
    ];

    expect(summarizeGoals(goals, PERIOD, CALENDAR)).toMatchObject([{ reusedCount: 1 }]);
  });

  test('treats a goal achieved after the period as still running', () => {
    const goal = buildMarchGoal('09T09', '11T00');

    expect(summarizeGoals([goal], PERIOD, CALENDAR)).toEqual([
      { latestGoal: goal, hasEnded: false, achievedCount: 0, reusedCount: 0 },
    ]);
  });

  test('omits a goal that started after the period', () => {
    expect(summarizeGoals([buildMarchGoal('11T00', null)], PERIOD, CALENDAR)).toEqual([]);
  });
});
