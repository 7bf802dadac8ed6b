import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Goal } from '../../domain/goal';
import type { Timestamp } from '../../domain/localDateTime';
import type { PersonProgress } from '../../domain/personProgress';
import { dataLoaded, daysChanged, peopleLoaded, personDeleted } from '../events';

export interface Celebration {
  /** The achieved goals, at most one for each person. Never empty. */
  goals: Goal[];
  /** Those of `goals` that no screen has shown yet. */
  pendingGoalIds: string[];
  /** When the latest of `goals` was committed. */
  queuedAt: Timestamp;
  /** When a goal last appeared, or null if none has. */
  shownAt: Timestamp | null;
}

interface CelebrationState {
  current: Celebration | null;
  /** Each goal whose milestone is shown as earned, at the progress that reached the milestone. */
  milestoneGoals: Goal[];
}

type GoalUpdate = Pick<PersonProgress, 'currentGoal' | 'personId'>;

const INITIAL_STATE: CelebrationState = { current: null, milestoneGoals: [] };

function removeAchievedGoals(state: CelebrationState, shouldRemove: (goal: Goal) => boolean): void {
  if (!state.current?.goals.some(shouldRemove)) return;
  const goals = state.current.goals.filter((goal) => !shouldRemove(goal));
  const goalIds = new Set(goals.map((goal) => goal.id));
  const pendingGoalIds = state.current.pendingGoalIds.filter((id) => goalIds.has(id));
  state.current = goals.length > 0 ? { ...state.current, goals, pendingGoalIds } : null;
}

function removeMilestones(state: CelebrationState, shouldRemove: (goal: Goal) => boolean): void {
  if (!state.milestoneGoals.some(shouldRemove)) return;
  state.milestoneGoals = state.milestoneGoals.filter((goal) => !shouldRemove(goal));
}

function removePeople(state: CelebrationState, personIds: string[]): void {
  removeAchievedGoals(state, (goal) => personIds.includes(goal.personId));
  removeMilestones(state, (goal) => personIds.includes(goal.personId));
}

function isMilestoneValid(milestoneGoal: Goal, currentGoal: Goal | null): boolean {
  return (
    currentGoal?.id === milestoneGoal.id &&
    currentGoal.status === 'active' &&
    currentGoal.milestoneInterval !== null &&
    currentGoal.progress >= milestoneGoal.progress
  );
}

/** Removes the goals that were restarted, replaced or deleted, and the milestones that were undone. */
function applyGoalUpdates(state: CelebrationState, updates: GoalUpdate[]): void {
  const goals = new Map(updates.map((update) => [update.personId, update.currentGoal]));
  removeAchievedGoals(
    state,
    ({ id, personId }) => goals.has(personId) && goals.get(personId)?.id !== id,
  );
  removeMilestones(
    state,
    (goal) => goals.has(goal.personId) && !isMilestoneValid(goal, goals.get(goal.personId) ?? null),
  );
}

export const celebrationSlice = createSlice({
  name: 'celebration',
  initialState: INITIAL_STATE,
  reducers: {
    /** Extends a celebration that has not ended, so that every achieved goal is named. */
    celebrationQueued(
      state,
      { payload: { goals, queuedAt } }: PayloadAction<Pick<Celebration, 'goals' | 'queuedAt'>>,
    ) {
      state.current ??= { goals: [], pendingGoalIds: [], queuedAt, shownAt: null };
      state.current.queuedAt = queuedAt;
      state.current.goals.push(...goals);
      state.current.pendingGoalIds.push(...goals.map((goal) => goal.id));
    },
    celebrationShown(
      { current },
      { payload }: PayloadAction<{ goalIds: string[]; shownAt: Timestamp }>,
    ) {
      if (!current) return;
      const shownIds = new Set(payload.goalIds);
      current.pendingGoalIds = current.pendingGoalIds.filter((id) => !shownIds.has(id));
      current.shownAt = payload.shownAt;
    },
    /** Keeps the pending goals, so that each is shown exactly once. */
    celebrationDismissed(state) {
      const pendingGoalIds = new Set(state.current?.pendingGoalIds);
      removeAchievedGoals(state, (goal) => !pendingGoalIds.has(goal.id));
    },
    milestonesReached(state, { payload: goals }: PayloadAction<Goal[]>) {
      const goalIds = new Set(goals.map((goal) => goal.id));
      removeMilestones(state, (goal) => goalIds.has(goal.id));
      state.milestoneGoals.push(...goals);
    },
    milestonesDismissed(state, { payload: goalIds }: PayloadAction<string[]>) {
      removeMilestones(state, (goal) => goalIds.includes(goal.id));
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, () => INITIAL_STATE)
      .addCase(personDeleted, (state, { payload: personId }) => removePeople(state, [personId]))
      .addCase(daysChanged, (state, { payload }) => applyGoalUpdates(state, payload))
      .addCase(peopleLoaded, (state, { payload }) => {
        const archivedIds = payload.people.filter((person) => person.archived).map(({ id }) => id);
        removePeople(state, archivedIds);
        applyGoalUpdates(state, payload.progressList);
      });
  },
  selectors: {
    selectCelebration: (state) => state.current,
    selectMilestoneGoals: (state) => state.milestoneGoals,
  },
});

export const {
  celebrationQueued,
  celebrationShown,
  celebrationDismissed,
  milestonesReached,
  milestonesDismissed,
} = celebrationSlice.actions;
export const { selectCelebration, selectMilestoneGoals } = celebrationSlice.selectors;

export function listShownGoals(celebration: Celebration | null): Goal[] {
  return celebration?.goals.filter((goal) => !celebration.pendingGoalIds.includes(goal.id)) ?? [];
}

export function listPendingGoals(celebration: Celebration | null): Goal[] {
  return celebration?.goals.filter((goal) => celebration.pendingGoalIds.includes(goal.id)) ?? [];
}
