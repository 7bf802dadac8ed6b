import * as fc from 'fast-check';

import { DEFAULT_GOAL_INPUT, validateGoalInput } from '../../../src/domain/goalInput';
import {
  editGoal,
  endActiveGoal,
  loadGoals,
  removeGoals,
  restartGoals,
  startGoal,
} from '../../../src/store/thunks/goals';
import * as goalRules from '../rules/goals';
import type { GoalFields } from '../rules/records';
import { definePersonCommand, defineSelectionCommand } from './defineCommand';
import { rewardArbitrary } from './rewardCommands';

const inputArbitrary = fc.record({
  title: fc.constantFrom('Reading', 'Tidying'),
  targetStars: fc.constantFrom(1, 2, 3, 4, 20, 21, 21, 25),
  rewards: fc.record({ main: fc.option(rewardArbitrary), milestone: rewardArbitrary }),
  milestoneInterval: fc.constantFrom(5, 5, 5, 10, 20, null),
});

/** Returns the fields that the app's goal form saves for the model's input. */
function toAppFields({ title, targetStars, rewards, milestoneInterval }: GoalFields) {
  return validateGoalInput({
    ...DEFAULT_GOAL_INPUT,
    title,
    targetStars: String(targetStars),
    rewardText: rewards.main?.text ?? '',
    rewardEmoji: rewards.main?.emoji ?? '',
    milestoneInterval,
    milestoneRewardText: rewards.milestone.text ?? '',
    milestoneRewardEmoji: rewards.milestone.emoji ?? '',
  }).fields;
}

export const GOAL_COMMANDS = [
  defineSelectionCommand({
    name: 'startGoal',
    weight: 18,
    parameters: { input: inputArbitrary },
    async run({ model, app, people, personIds }, { input }) {
      for (const person of people) {
        goalRules.startGoal(person, goalRules.submitGoalForm(person, input), model.now);
      }
      await app.dispatch(startGoal(personIds, toAppFields(input)));
    },
  }),
  defineSelectionCommand({
    name: 'restartGoals',
    weight: 8,
    parameters: { isDoubleTap: fc.boolean() },
    async run({ model, app, people, personIds }, { isDoubleTap }) {
      for (const person of people) {
        const goal = goalRules.findCurrentGoal(person);
        if (goal?.status === 'achieved') goalRules.startGoal(person, goal, model.now);
      }
      const restart = restartGoals(personIds.flatMap((id) => app.getCurrentGoal(id) ?? []));
      await Promise.all([app.dispatch(restart), isDoubleTap && app.dispatch(restart)]);
    },
  }),
  definePersonCommand({
    name: 'editGoal',
    weight: 6,
    parameters: { input: inputArbitrary },
    async run({ model, app, person }, { input }) {
      const goal = goalRules.findActiveGoal(person);
      if (!goal) return;

      model.editGoal(person, goal, goalRules.submitGoalForm(person, input));
      await app.dispatch(editGoal(app.getCurrentGoal(person.id), toAppFields(input)));
    },
  }),
  definePersonCommand({
    name: 'endActiveGoal',
    weight: 3,
    async run({ model, app, person }) {
      goalRules.endActiveGoal(person, 'abandoned', model.now);
      await app.dispatch(endActiveGoal(person.id));
    },
  }),
  definePersonCommand({
    name: 'removeGoals',
    weight: 4,
    parameters: { goalIndex: fc.nat(2) },
    async run({ app, person }, { goalIndex }) {
      const goal = person.goals[goalIndex];
      if (!goal || goal.status === 'active') return;

      person.goals.splice(goalIndex, 1);
      const goals = await app.dispatch(loadGoals(person.id));
      await app.dispatch(removeGoals(person.id, [goals[goalIndex].id]));
    },
  }),
];
