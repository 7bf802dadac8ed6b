import { buildEntry, buildGoal, buildPerson } from '../../dev/fixtures/builders';
import { createTestServices } from '../../test/support/createTestServices';
import { appendEntry, appendGoal, evaluateGoals } from './timeline';

const people = [buildPerson(), buildPerson({ name: 'Leo' })];

test.each([
  [100, 'no other record', {}],
  [100, 'an earlier entry', { entries: [buildEntry({ occurredAt: 50 })] }],
  [101, 'an entry at the same time', { entries: [buildEntry({ occurredAt: 100 })] }],
  [201, 'a later entry', { entries: [buildEntry({ occurredAt: 200 })] }],
  [201, 'a later goal start', { goals: [buildGoal({ startedAt: 200 })] }],
  [
    201,
    'a later goal end',
    { goals: [buildGoal({ status: 'abandoned', startedAt: 50, endedAt: 200 })] },
  ],
  [
    100,
    "another person's later entry",
    { entries: [buildEntry({ personId: 'leo', occurredAt: 200 })] },
  ],
])(
  'appendEntry stamps a press at 100 with %i after %s',
  async (expected, _description, fixture) => {
    const { database, getRows } = await createTestServices({ people, ...fixture });

    await appendEntry(database, buildEntry({ occurredAt: 100 }));

    expect((await getRows('Entry')).at(-1).occurredAt).toBe(expected);
  },
);

test('appendGoal orders the last entry, the end of the replaced goal and the new start', async () => {
  const { database, getRows } = await createTestServices({
    people,
    goals: [buildGoal({ startedAt: 50 })],
    entries: [buildEntry({ occurredAt: 100 })],
  });

  await appendGoal(database, { id: 'new', personId: 'mia', fields: buildGoal() }, 100);

  expect(await getRows('Goal')).toMatchObject([
    { status: 'abandoned', endedAt: 101 },
    { id: 'new', status: 'active', startedAt: 102 },
  ]);
});

test('evaluateGoals achieves a full goal once, at the time of the first evaluation', async () => {
  const { database } = await createTestServices({
    people,
    goals: [buildGoal({ startedAt: 50, targetStars: 1 })],
    entries: [buildEntry({ occurredAt: 50 })],
  });
  const currentGoal = { status: 'achieved', endedAt: 100 };

  expect(await evaluateGoals(database, ['mia'], 100)).toMatchObject({
    currentGoals: [currentGoal],
    achievedGoals: [currentGoal],
  });
  expect(await evaluateGoals(database, ['mia'], 200)).toMatchObject({
    currentGoals: [currentGoal],
    achievedGoals: [],
  });
});
