import {
  celebrationDismissed,
  listPendingGoals,
  milestonesDismissed,
  selectCelebration,
} from '../../../src/store/slices/celebration';
import { showCelebration } from '../../../src/store/thunks/feedback';
import { findActiveGoal, findCurrentGoal } from '../rules/goals';
import { defineCommand, definePersonCommand } from './defineCommand';

export const FEEDBACK_COMMANDS = [
  // A screen does this when the pause after the commit has ended.
  defineCommand({
    name: 'showCelebration',
    weight: 14,
    run({ model, app }) {
      const goals = model.people
        .map(findCurrentGoal)
        .filter((goal) => goal?.celebration === 'pending');
      if (goals.length === 0) return;

      model.showCelebration(goals);
      app.dispatch(showCelebration(listPendingGoals(selectCelebration(app.state))));
    },
  }),
  defineCommand({
    name: 'dismissCelebration',
    weight: 3,
    run({ model, app }) {
      model.dismissCelebration();
      app.dispatch(celebrationDismissed());
    },
  }),
  definePersonCommand({
    name: 'dismissMilestone',
    weight: 3,
    run({ app, person }) {
      const goal = findActiveGoal(person);
      if (!goal) return;

      goal.earnedMilestone = null;
      app.dispatch(milestonesDismissed([app.getCurrentGoal(person.id).id]));
    },
  }),
];
