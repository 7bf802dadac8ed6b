import * as fc from 'fast-check';

import { getGoalReward } from '../../../src/domain/goal';
import { listOfferedRewards } from '../../../src/domain/reward';
import { selectRewardList } from '../../../src/store/slices/boardSetups';
import { editReward } from '../../../src/store/thunks/editReward';
import { changeGoalReward } from '../../../src/store/thunks/goals';
import { saveRewardList } from '../../../src/store/thunks/rewards';
import { findActiveGoal } from '../rules/goals';
import { listRewardChoices, replaceReward, setRewardList } from '../rules/rewards';
import { definePersonCommand, indexArbitrary, pickItem } from './defineCommand';

export const rewardArbitrary = fc.constantFrom(
  ...['Park', 'PARK', 'Film', 'Story', 'Swim', 'Game'].map((text) => ({ text, emoji: null })),
  { text: 'Park', emoji: '🛝' },
  { text: null, emoji: '🍪' },
);

export const REWARD_COMMANDS = [
  definePersonCommand({
    name: 'changeGoalReward',
    weight: 6,
    parameters: { role: fc.constantFrom('main', 'milestone'), rewardIndex: indexArbitrary },
    async run({ app, person }, { role, rewardIndex }) {
      const goal = findActiveGoal(person);
      if (!goal || (role === 'milestone' && !goal.milestoneInterval)) return;
      const reward = pickItem(listRewardChoices(person, goal.rewards[role]), rewardIndex);
      if (!reward) return;

      goal.rewards = { ...goal.rewards, [role]: reward };
      const appGoal = app.getCurrentGoal(person.id);
      const choices = listOfferedRewards(
        selectRewardList(app.state, person.id),
        getGoalReward(appGoal, role),
      );
      await app.dispatch(changeGoalReward(appGoal, role, pickItem(choices, rewardIndex)));
    },
  }),
  definePersonCommand({
    name: 'saveRewardList',
    weight: 4,
    parameters: { rewards: fc.array(rewardArbitrary, { maxLength: 12, size: 'max' }) },
    async run({ app, person }, { rewards }) {
      setRewardList(person, rewards);
      await app.dispatch(saveRewardList(person.id, rewards));
    },
  }),
  definePersonCommand({
    name: 'editReward',
    weight: 4,
    parameters: { rewardIndex: indexArbitrary, newReward: rewardArbitrary },
    async run({ app, person }, { rewardIndex, newReward }) {
      const oldReward = pickItem(person.rewards, rewardIndex);
      if (!oldReward) return;

      replaceReward(person, oldReward, newReward);
      await app.dispatch(editReward(person.id, oldReward, newReward));
    },
  }),
];
