import { buildBehavior, buildEntry, buildGoal, DEFAULT_DAY } from '../../../dev/fixtures/builders';
import { buildPupils } from '../../../test/support/recordBuilders';
import { startStore } from '../../../test/support/startStore';
import { addLocalDays } from '../../domain/localDay';
import { addBehavior } from './behaviors';
import { restartGoals, startGoal } from './goals';
import { addGroup } from './groups';
import { logEntry } from './logEntry';
import { archivePeople, editPeople } from './people';
import { undoEntryBatch } from './undo';

const createStar = ({ personIds, behaviors }) => logEntry({ personIds, kind: 'star', behaviors });

/** `arrange` and `createWrite` return thunks. Each pupil has a behaviour and an active goal. */
async function recordStatements(personCount, { targetStars = 5, entries, arrange, createWrite }) {
  const people = buildPupils(personCount);
  const personIds = people.map(({ id }) => id);
  const goals = personIds.map((personId) => buildGoal({ personId, targetStars }));
  const behaviors = personIds.map((personId) => buildBehavior({ personId }));
  const { store, services } = await startStore({ people, goals, behaviors, entries });
  if (arrange) await store.dispatch(arrange({ personIds, behaviors }));

  const statements = [];
  services.interceptSql = (sql) => void statements.push(sql);
  await store.dispatch(createWrite({ personIds, goals, behaviors }));
  return statements;
}

test.each([
  { name: 'a star', createWrite: createStar },
  { name: 'a star that achieves every goal', targetStars: 1, createWrite: createStar },
  { name: 'an undo', arrange: createStar, createWrite: undoEntryBatch },
  {
    name: 'a goal start',
    createWrite: ({ personIds }) => startGoal(personIds, buildGoal({ rewardText: 'Park' })),
  },
  {
    name: 'a goal restart',
    targetStars: 1,
    arrange: createStar,
    createWrite: ({ goals }) => restartGoals(goals),
  },
  {
    name: 'a new behaviour',
    createWrite: ({ personIds }) => addBehavior(personIds, buildBehavior({ name: 'Shares' })),
  },
  {
    name: 'an option',
    createWrite: ({ personIds }) => editPeople(personIds, { hideSetbacks: true }),
  },
  { name: 'a new group', createWrite: ({ personIds }) => addGroup({ name: 'Class', personIds }) },
  { name: 'archiving', createWrite: ({ personIds }) => archivePeople(personIds) },
])(
  '$name for 200 people is one transaction with as many statements as for one',
  async (writeCase) => {
    const statements = await recordStatements(200, writeCase);

    expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
    expect(statements).toHaveLength((await recordStatements(1, writeCase)).length);
  },
);

test('a goal start takes as many statements with a year-long streak as with none', async () => {
  const entries = Array.from({ length: 365 }, (_, index) =>
    buildEntry({ personId: 'pupil 1', localDay: addLocalDays(DEFAULT_DAY, -index) }),
  );
  const createWrite = ({ personIds }) => startGoal(personIds, buildGoal());

  const statements = await recordStatements(1, { entries, createWrite });

  expect(statements).toHaveLength((await recordStatements(1, { createWrite })).length);
});
