import { buildGoal, buildPerson, buildStars } from '../../../dev/fixtures/builders';
import { deferSql } from '../../../test/support/deferSql';
import { recordCelebrations } from '../../../test/support/recordCelebrations';
import { startStore } from '../../../test/support/startStore';
import { logStar } from '../../../test/support/storeActions';
import { selectCurrentGoal } from '../selectors';
import { selectCelebration } from '../slices/celebration';
import { editGoal, endActiveGoal, loadGoals, removeGoals, restartGoals, startGoal } from './goals';
import { archivePeople } from './people';

const FIELDS = {
  title: 'Reading',
  description: 'Ten pages',
  rewardText: 'Park',
  rewardEmoji: '🛝',
  targetStars: 10,
  milestoneInterval: null,
  milestoneRewardText: null,
  milestoneRewardEmoji: null,
};
const goal = buildGoal(FIELDS);

function startWithProgress(progress) {
  const people = [buildPerson(), buildPerson({ name: 'Leo' })];
  return startStore({ people, goals: [goal], entries: buildStars(progress) });
}

function getCurrentGoal(store, personId = 'mia') {
  return selectCurrentGoal(store.getState(), personId);
}

describe('startGoal', () => {
  test('starts the goal at 0 for each person', async () => {
    const { store } = await startWithProgress(3);

    await store.dispatch(startGoal(['mia', 'leo'], FIELDS));

    const expectedGoal = { ...FIELDS, status: 'active', progress: 0 };
    expect(getCurrentGoal(store, 'mia')).toMatchObject(expectedGoal);
    expect(getCurrentGoal(store, 'leo')).toMatchObject(expectedGoal);
  });

  test('abandons the replaced goal, whose progress later stars do not change', async () => {
    const { store } = await startWithProgress(3);

    await store.dispatch(startGoal(['mia'], FIELDS));
    await Promise.all(Array.from({ length: 9 }, () => logStar(store)));

    expect(await store.dispatch(loadGoals('mia'))).toMatchObject([
      { status: 'active', progress: 9 },
      { status: 'abandoned', progress: 3 },
    ]);
  });
});

describe('restartGoals', () => {
  test('with a fixed clock and slow writes, two taps and a star give one new goal at 1', async () => {
    const { store, services } = await startWithProgress(9);
    services.interceptSql = deferSql();

    await Promise.all([
      logStar(store),
      store.dispatch(restartGoals([goal])),
      store.dispatch(restartGoals([goal])),
      logStar(store),
    ]);

    expect(await store.dispatch(loadGoals('mia'))).toMatchObject([
      { ...FIELDS, status: 'active', progress: 1 },
      { id: goal.id, status: 'achieved' },
    ]);
  });

  test('does not carry extra stars over', async () => {
    const { store } = await startWithProgress(9);
    await logStar(store);
    await logStar(store);

    await store.dispatch(restartGoals([goal]));

    expect(getCurrentGoal(store)).toMatchObject({ status: 'active', progress: 0 });
  });

  test('ends the celebration', async () => {
    const { store } = await startWithProgress(9);
    await logStar(store);

    await store.dispatch(restartGoals([goal]));

    expect(selectCelebration(store.getState())).toBeNull();
  });

  test('ignores the goal of an archived person', async () => {
    const { store } = await startWithProgress(9);
    await logStar(store);
    await store.dispatch(archivePeople(['mia']));

    await store.dispatch(restartGoals([goal]));

    expect(await store.dispatch(loadGoals('mia'))).toMatchObject([{ status: 'achieved' }]);
  });

  test('ignores a goal that is still active', async () => {
    const { store } = await startWithProgress(3);

    await store.dispatch(restartGoals([goal]));

    expect(getCurrentGoal(store)).toMatchObject({ id: goal.id, progress: 3 });
  });
});

describe('editGoal', () => {
  test('changes every field and keeps the progress', async () => {
    const { store } = await startWithProgress(3);
    const fields = {
      title: 'Writing',
      description: null,
      rewardText: 'Zoo',
      rewardEmoji: '🦒',
      targetStars: 40,
      milestoneInterval: 10,
      milestoneRewardText: 'Biscuit',
      milestoneRewardEmoji: '🍪',
    };

    await store.dispatch(editGoal(goal, fields));

    expect(getCurrentGoal(store)).toMatchObject({ ...goal, ...fields, progress: 3 });
  });

  test.each([3, 2])(
    'to a target of %i at a progress of 3 achieves the goal once',
    async (targetStars) => {
      const { store } = await startWithProgress(3);
      const celebrations = recordCelebrations(store);

      await store.dispatch(editGoal(goal, { ...FIELDS, targetStars }));

      expect(getCurrentGoal(store)).toMatchObject({ status: 'achieved', progress: targetStars });
      expect(celebrations).toEqual([['mia']]);
    },
  );

  test('rejects a goal that has ended', async () => {
    const { store } = await startWithProgress(9);
    await logStar(store);

    await expect(store.dispatch(editGoal(goal, FIELDS))).rejects.toThrow('is not active');
  });
});

describe('endActiveGoal', () => {
  test('abandons the goal without a replacement', async () => {
    const { store } = await startWithProgress(3);

    await store.dispatch(endActiveGoal('mia'));

    expect(getCurrentGoal(store)).toBeNull();
    expect(await store.dispatch(loadGoals('mia'))).toMatchObject([{ status: 'abandoned' }]);
  });

  test('leaves an achieved goal achieved', async () => {
    const { store } = await startWithProgress(9);
    await logStar(store);

    await store.dispatch(endActiveGoal('mia'));

    expect(getCurrentGoal(store).status).toBe('achieved');
  });
});

test('removeGoals deletes a past goal and keeps its entries', async () => {
  const { store, getRows } = await startWithProgress(9);
  await logStar(store);

  await store.dispatch(removeGoals('mia', [goal.id]));

  expect(getCurrentGoal(store)).toBeNull();
  expect(await getRows('Goal')).toEqual([]);
  expect(await getRows('Entry')).toHaveLength(10);
});

test('deleting the latest goal does not make an earlier achieved goal current', async () => {
  const goals = [
    buildGoal({ status: 'achieved', startedAt: 1, endedAt: 2 }),
    buildGoal({ status: 'abandoned', startedAt: 3, endedAt: 4 }),
  ];
  const { store } = await startStore({ people: [buildPerson()], goals });

  await store.dispatch(removeGoals('mia', [goals[1].id]));

  expect(selectCurrentGoal(store.getState(), 'mia')).toBeNull();
});
