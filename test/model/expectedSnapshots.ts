/** What the screens should show, derived from the model. `appSnapshots` has the same shapes. */
import { listCurrentBehaviors } from './rules/behaviors';
import { calculateStreaks, countEntries, listRecordedDays, sortEvents } from './rules/days';
import { calculateProgress, deriveGoalDates, findCurrentGoal } from './rules/goals';
import type { Model } from './rules/Model';
import type { ModelGoal, ModelPerson } from './rules/records';
import { describeBehavior, KINDS } from './snapshotParts';

function getGoalSnapshot(model: Model, person: ModelPerson, goal: ModelGoal) {
  const { celebration, earnedMilestone, ...storedFields } = goal;
  const progress = calculateProgress(person, goal);
  return { ...storedFields, progress, ...deriveGoalDates(person, goal, model) };
}

function getBoardSnapshot(model: Model, person: ModelPerson) {
  const goal = findCurrentGoal(person);
  const todayEntries = person.entries.filter((entry) => entry.localDay === model.today);
  return {
    ...countEntries(person, model.today),
    currentStreak: calculateStreaks(person, model.today).currentStreak,
    goal: goal ? getGoalSnapshot(model, person, goal) : null,
    celebration: goal?.celebration ?? null,
    earnedMilestone: goal?.earnedMilestone ?? null,
    behaviors: KINDS.flatMap((kind) => listCurrentBehaviors(person, kind)).map((behavior) => [
      describeBehavior(behavior),
      todayEntries.filter((entry) => entry.behavior === behavior).length,
    ]),
    rewards: person.rewards,
  };
}

export function getExpectedState(model: Model) {
  return {
    people: model.people.map(({ id, archived, options }) => ({ id, archived, ...options })),
    boards: model.activePeople.map((person) => getBoardSnapshot(model, person)),
    groups: model.groups.map(({ name, members }) => ({
      name,
      personIds: [...members].map(({ id }) => id).sort(),
    })),
    celebrations: model.celebrations,
    hapticCount: model.hapticCount,
    canUndo: model.canUndo,
    loggedErrors: [],
  };
}

export function getExpectedHistory(model: Model, person: ModelPerson) {
  return {
    dailyTotals: listRecordedDays(person)
      .reverse()
      .map((localDay) => ({ localDay, ...countEntries(person, localDay) })),
    bestStreak: calculateStreaks(person, model.today).bestStreak,
    goals: person.goals.map((goal) => getGoalSnapshot(model, person, goal)),
    behaviors: person.behaviors.map(describeBehavior).sort(),
    events: sortEvents(person),
    entries: person.entries.map(({ behavior, goal, ...fields }) => ({
      ...fields,
      behavior: behavior && describeBehavior(behavior),
      goalIndex: person.goals.indexOf(goal),
    })),
  };
}
