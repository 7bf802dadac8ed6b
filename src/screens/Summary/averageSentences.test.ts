import { buildBehavior, buildSetbacks, buildStars } from '../../../dev/fixtures/builders';
import { buildBehaviorEntries } from '../../../test/support/behaviorEntries';
import { summarizeFixture } from '../../../test/support/readSummary';

/** Builds `counts[n]` entries on day n + 1 of March. */
function buildMarchEntries(buildEntries: typeof buildStars, counts: number[]) {
  return counts.flatMap((count, index) =>
    buildEntries(count, { localDay: `2026-03-0${index + 1}` }),
  );
}

describe('the averages of each kind', () => {
  test('have no comparison with 2 recorded days in the period before', async () => {
    const entries = [
      ...buildMarchEntries(buildStars, [0, 1, 1, 4, 3, 3]),
      ...buildMarchEntries(buildSetbacks, [0, 0, 0, 1, 1]),
    ];

    expect((await summarizeFixture({ entries })).Averages).toEqual([
      'Stars averaged 3.3 a recorded day.',
      'Setbacks averaged 0.7 a recorded day.',
    ]);
  });

  test.each([
    [1, 'up from 1 in', 'What changed'],
    [2, 'the same as in', 'Averages'],
    [3, 'down from 3 in', 'What changed'],
  ])(
    'of 2, after %i, are "%s the 7 days before" under %s',
    async (count, expectedText, heading) => {
      const entries = buildMarchEntries(buildStars, [count, count, count, 2, 2, 2]);

      expect((await summarizeFixture({ entries }))[heading]).toEqual([
        `Stars averaged 2 a recorded day, ${expectedText} the 7 days before.`,
      ]);
    },
  );

  test('state a fall to no setbacks', async () => {
    const entries = [
      ...buildMarchEntries(buildStars, [2, 2, 2, 2, 2, 2]),
      ...buildMarchEntries(buildSetbacks, [1, 1, 1]),
    ];

    expect((await summarizeFixture({ entries }))['What changed']).toContain(
      'Setbacks averaged 0 a recorded day, down from 1 in the 7 days before.',
    );
  });
});

describe('the behaviours', () => {
  const waits = buildBehavior();
  const hitting = buildBehavior({ name: 'Hitting', kind: 'setback' });
  const runsOff = buildBehavior({ name: 'Runs off', kind: 'setback' });

  test('state opposite changes that cancel out in the total', async () => {
    const entries = [
      ...buildBehaviorEntries(hitting, '2026-02-28', [3, 3, 3, 3, 1, 1, 1, 1]),
      ...buildBehaviorEntries(runsOff, '2026-02-28', [1, 1, 1, 1, 3, 3, 3, 3]),
    ];

    const summary = await summarizeFixture({ behaviors: [hitting, runsOff], entries });

    expect(Object.entries(summary).slice(1, 3)).toEqual([
      [
        'What changed',
        [
          '“Hitting” averaged 1 a recorded day, down from 3 in the 7 days before.',
          '“Runs off” averaged 3, up from 1.',
        ],
      ],
      ['Overall', ['Setbacks averaged 4 a recorded day, the same as in the 7 days before.']],
    ]);
  });

  test('are ordered by the size of the change, with no comparison last', async () => {
    const shares = buildBehavior({ name: 'Shares', addedDay: '2026-03-04' });
    const entries = [
      ...buildBehaviorEntries(shares, '2026-03-04', [9, 9, 9]),
      ...buildBehaviorEntries(waits, '2026-03-01', [2, 2, 2, 2, 2, 2]),
      ...buildBehaviorEntries(runsOff, '2026-03-01', [1, 1, 1, 2, 2, 2]),
      ...buildBehaviorEntries(hitting, '2026-03-01', [3, 3, 3]),
    ];

    const summary = await summarizeFixture({
      behaviors: [shares, waits, runsOff, hitting],
      entries,
    });

    expect(summary['What changed']).toEqual([
      '“Hitting” averaged 0 a recorded day, down from 3 in the 7 days before.',
      '“Runs off” averaged 2, up from 1.',
      '“Waits” averaged 2, the same as before.',
      '“Shares” averaged 9 a recorded day. It was counted from Wednesday 4 March.',
    ]);
  });

  test.each([
    [{ addedDay: '2026-03-08' }, '2026-03-08', 'It was counted from Sunday 8 March.'],
    [{ removedDay: '2026-03-05' }, '2026-03-04', 'It was removed on Thursday 5 March.'],
  ])('with %j say which days were averaged', async (dates, firstDay, expectedText) => {
    const behavior = buildBehavior(dates);
    const entries = [
      ...buildMarchEntries(buildStars, [0, 0, 0, 1, 1, 1, 1, 1, 1]),
      ...buildBehaviorEntries(behavior, firstDay, [1, 2]),
    ];

    expect((await summarizeFixture({ behaviors: [behavior], entries })).Averages).toEqual([
      `“Waits” averaged 1.5 a recorded day. ${expectedText}`,
    ]);
  });

  test('state a start that leaves out recorded days of the period before', async () => {
    const behavior = buildBehavior({ addedDay: '2026-03-01' });
    const entries = [
      ...buildStars(1, { localDay: '2026-02-27' }),
      ...buildBehaviorEntries(behavior, '2026-03-01', [1, 1, 1, 2, 2, 2]),
    ];

    expect((await summarizeFixture({ behaviors: [behavior], entries }))['What changed']).toEqual([
      '“Waits” averaged 2 a recorded day, up from 1 in the 7 days before. It was counted from Sunday 1 March.',
    ]);
  });

  test('omit a start that leaves out no recorded day', async () => {
    const behavior = buildBehavior({ addedDay: '2026-03-09' });
    const entries = buildBehaviorEntries(behavior, '2026-03-09', [1, 2]);

    expect((await summarizeFixture({ behaviors: [behavior], entries })).Averages).toEqual([
      '“Waits” averaged 1.5 a recorded day.',
    ]);
  });

  test.each([
    [2, 'Stars averaged 1 a recorded day.'],
    [3, '“Hitting” averaged 0 a recorded day.'],
  ])('with no entry in %i recorded days open with "%s"', async (dayCount, expectedText) => {
    const entries = buildMarchEntries(buildStars, [0, 0, 0, 1, 1, 1].slice(0, 3 + dayCount));

    expect((await summarizeFixture({ behaviors: [hitting], entries })).Averages).toEqual([
      expectedText,
    ]);
  });
});
