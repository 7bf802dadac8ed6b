/** What the screens get from the app. `expectedSnapshots` has the same shapes. */
import { getGoalReward, type Goal } from '../../src/domain/goal';
import { getGoalDates } from '../../src/domain/goalDates';
import { calculateBestStreak } from '../../src/domain/streak';
import {
  selectCurrentGoal,
  selectCurrentStreak,
  selectPerson,
  selectTodayBehaviorCount,
  selectTodayCounts,
} from '../../src/store/selectors';
import { selectRewardList } from '../../src/store/slices/boardSetups';
import { selectCelebration, selectMilestoneGoals } from '../../src/store/slices/celebration';
import { selectDevice, selectToday } from '../../src/store/slices/device';
import { selectUndoableBatch } from '../../src/store/slices/entryBatch';
import { selectGroups } from '../../src/store/slices/groups';
import { selectActivePeople, selectPeople } from '../../src/store/slices/people';
import type { RootState } from '../../src/store/store';
import { loadHistory } from '../../src/store/thunks/history';
import type { AppDriver } from './AppDriver';
import { describeBehavior, KINDS } from './snapshotParts';

function getGoalSnapshot(state: RootState, goal: Goal) {
  const { title, targetStars, milestoneInterval, status, startedAt, endedAt, progress } = goal;
  return {
    title,
    targetStars,
    rewards: { main: getGoalReward(goal, 'main'), milestone: getGoalReward(goal, 'milestone') },
    milestoneInterval,
    status,
    startedAt,
    endedAt,
    progress,
    ...getGoalDates(goal, selectDevice(state)),
  };
}

function getCelebrationStatus(state: RootState, personId: string) {
  const celebration = selectCelebration(state);
  const goal = celebration?.goals.find((candidate) => candidate.personId === personId);
  if (!goal) return null;
  return celebration.pendingGoalIds.includes(goal.id) ? 'pending' : 'shown';
}

function getBoardSnapshot(app: AppDriver, personId: string) {
  const { state } = app;
  const { starCount, setbackCount } = selectTodayCounts(state, personId);
  const goal = selectCurrentGoal(state, personId);
  const milestoneGoal = selectMilestoneGoals(state).find((other) => other.personId === personId);
  return {
    starCount,
    setbackCount,
    currentStreak: selectCurrentStreak(state, personId),
    goal: goal && getGoalSnapshot(state, goal),
    celebration: getCelebrationStatus(state, personId),
    earnedMilestone: milestoneGoal?.progress ?? null,
    behaviors: KINDS.flatMap((kind) => app.listBehaviors(personId, kind)).map((behavior) => [
      describeBehavior(behavior),
      selectTodayBehaviorCount(state, behavior),
    ]),
    rewards: selectRewardList(state, personId),
  };
}

/** Reads only the store. */
export function getAppState(app: AppDriver) {
  const { state, services } = app;
  return {
    people: selectPeople(state).map(
      ({ name, colorKey, avatarEmoji, createdAt, sortOrder, ...fields }) => fields,
    ),
    boards: selectActivePeople(state).map(({ id }) => getBoardSnapshot(app, id)),
    groups: selectGroups(state).map(({ name, personIds }) => ({
      name,
      personIds: personIds.toSorted(),
    })),
    celebrations: app.celebrations,
    hapticCount: services.hapticCount,
    canUndo: selectUndoableBatch(state) !== null,
    loggedErrors: services.loggedErrors,
  };
}

/** Queries the database. */
export async function readAppHistory(app: AppDriver, personId: string) {
  const { dailyTotals, goals, behaviors, dayEvents } = await app.dispatch(loadHistory(personId));
  const entries = await app.readEntries(personId);
  const { state } = app;
  const { streakWeekdays } = selectPerson(state, personId);
  const behaviorsById = new Map(
    behaviors.map((behavior) => [behavior.id, describeBehavior(behavior)]),
  );
  return {
    dailyTotals,
    bestStreak: calculateBestStreak(dailyTotals, { today: selectToday(state), streakWeekdays }),
    goals: goals.map((goal) => getGoalSnapshot(state, goal)),
    behaviors: [...behaviorsById.values()].sort(),
    events: dayEvents.map(({ localDay, text }) => ({ localDay, text })),
    entries: entries.map(
      ({ id, personId, amount, behaviorId, goalId, isTimeKnown, ...fields }) => ({
        ...fields,
        isTimeKnown: Boolean(isTimeKnown),
        behavior: behaviorId && behaviorsById.get(behaviorId),
        goalIndex: goals.findIndex((goal) => goal.id === goalId),
      }),
    ),
  };
}
