import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Goal } from '../../domain/goal';
import type { Timestamp } from '../../domain/localDateTime';
import { dataLoaded, peopleLoaded, personDeleted } from '../events';

export interface Celebration {
  /** The achieved goals, at most one for each person. Never empty. */
  goals: Goal[];
  startedAt: Timestamp;
}

function removeGoals(
  celebration: Celebration | null,
  shouldRemove: (goal: Goal) => boolean,
): Celebration | null {
  if (!celebration?.goals.some(shouldRemove)) return celebration;
  const goals = celebration.goals.filter((goal) => !shouldRemove(goal));
  return goals.length > 0 ? { ...celebration, goals } : null;
}

export const celebrationSlice = createSlice({
  name: 'celebration',
  initialState: null as Celebration | null,
  reducers: {
    /** Extends a celebration that is still showing, so that every achieved goal is named. */
    celebrationStarted: (state, { payload }: PayloadAction<Celebration>) => ({
      goals: [...(state?.goals ?? []), ...payload.goals],
      startedAt: payload.startedAt,
    }),
    celebrationDismissed: () => null,
  },
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, () => null)
      .addCase(personDeleted, (state, { payload: personId }) =>
        removeGoals(state, (goal) => goal.personId === personId),
      )
      // A goal that was restarted, replaced or deleted is no longer celebrated.
      .addCase(peopleLoaded, (state, { payload }) =>
        removeGoals(state, (goal) =>
          payload.progressList.some(
            ({ personId, currentGoal }) =>
              personId === goal.personId && currentGoal?.id !== goal.id,
          ),
        ),
      );
  },
  selectors: { selectCelebration: (state) => state },
});

export const { celebrationStarted, celebrationDismissed } = celebrationSlice.actions;
export const { selectCelebration } = celebrationSlice.selectors;
