import type { Goal } from '../../src/domain/goal';
import { selectCelebration } from '../../src/store/slices/celebration';
import type { AppStore } from '../../src/store/store';

/** Returns an array that receives the `personId`s of each celebration that `store` starts. */
export function recordCelebrations(store: AppStore, celebrations: string[][] = []) {
  let previousGoals: Goal[] = [];
  store.subscribe(() => {
    const goals = selectCelebration(store.getState())?.goals ?? [];
    const newGoals = goals.filter((goal) => !previousGoals.includes(goal));
    if (newGoals.length > 0) celebrations.push(newGoals.map((goal) => goal.personId));
    previousGoals = goals;
  });
  return celebrations;
}
