import { buildGoal, buildPerson, buildStars } from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { selectCurrentGoal } from '../selectors';
import { selectRewardList } from '../slices/boardSetups';
import { changeGoalReward, editGoal, restartGoals, startGoal } from './goals';
import { saveRewardList } from './rewards';

const PARK = { text: 'Park', emoji: '🛝' };
const STICKER = { text: 'Sticker', emoji: null };
const BISCUIT = { text: null, emoji: '🍪' };

const REWARD_FIELDS = {
  rewardText: PARK.text,
  rewardEmoji: PARK.emoji,
  milestoneInterval: 5,
  milestoneRewardText: STICKER.text,
};
const people = [buildPerson(), buildPerson({ name: 'Leo' })];
const goal = buildGoal({ ...REWARD_FIELDS, targetStars: 50 });
const achievedGoal = { ...goal, status: 'achieved', endedAt: goal.startedAt };

describe('saveRewardList', () => {
  test.each([
    ['reorders', [STICKER, PARK], [STICKER, PARK]],
    ['shortens', [STICKER], [STICKER]],
    ['empties', [], []],
    ['removes duplicates from', [BISCUIT, PARK, BISCUIT], [BISCUIT, PARK]],
  ])('%s the list', async (_description, rewards, expectedRewards) => {
    const { store } = await startStore({ people, rewardLists: { mia: [PARK, STICKER] } });

    await store.dispatch(saveRewardList('mia', rewards));

    expect(selectRewardList(store.getState(), 'mia')).toEqual(expectedRewards);
  });

  test("keeps the goal's reward when it leaves the list", async () => {
    const { store } = await startStore({ people, goals: [goal], rewardLists: { mia: [PARK] } });

    await store.dispatch(saveRewardList('mia', []));

    expect(selectCurrentGoal(store.getState(), 'mia')).toMatchObject(REWARD_FIELDS);
  });
});

describe("a saved goal's rewards", () => {
  test.each([
    ['startGoal', startGoal(['mia'], goal)],
    ['editGoal', editGoal(goal, goal)],
  ])('join the list on %s', async (_name, write) => {
    const { store } = await startStore({ people, goals: [goal], rewardLists: { mia: [BISCUIT] } });

    await store.dispatch(write);

    expect(selectRewardList(store.getState(), 'mia')).toEqual([BISCUIT, PARK, STICKER]);
  });

  test('join only the lists that have room', async () => {
    const fullList = [...'abcdef'].map((text) => ({ text, emoji: null }));
    const { store } = await startStore({ people, rewardLists: { mia: fullList } });

    await store.dispatch(startGoal(['mia', 'leo'], goal));

    const lists = people.map(({ id }) => selectRewardList(store.getState(), id));
    expect(lists).toEqual([fullList, [PARK, STICKER]]);
  });
});

describe('changeGoalReward', () => {
  test.each([
    ['main', { rewardText: null, rewardEmoji: '🍪' }],
    ['milestone', { milestoneRewardText: null, milestoneRewardEmoji: '🍪' }],
  ])('changes the %s reward and keeps the progress', async (role, expectedFields) => {
    const { store } = await startStore({ people, goals: [goal], entries: buildStars(3) });

    await store.dispatch(changeGoalReward(goal, role, BISCUIT));

    expect(selectCurrentGoal(store.getState(), 'mia')).toMatchObject({
      ...goal,
      ...expectedFields,
      progress: 3,
    });
  });

  test('rejects a goal that has ended', async () => {
    const { store } = await startStore({ people, goals: [achievedGoal] });

    await expect(store.dispatch(changeGoalReward(goal, 'main', BISCUIT))).rejects.toThrow(
      'is not active',
    );
  });
});

test('restartGoals copies both rewards', async () => {
  const { store } = await startStore({ people, goals: [achievedGoal] });

  await store.dispatch(restartGoals([goal]));

  expect(selectCurrentGoal(store.getState(), 'mia')).toMatchObject({
    ...REWARD_FIELDS,
    status: 'active',
  });
});
