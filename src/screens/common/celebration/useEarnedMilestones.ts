import { shallowEqual } from 'react-redux';

import type { Goal } from '../../../domain/goal';
import { useAppDispatch, useAppSelector } from '../../../store/hooks/redux';
import { selectCurrentGoal } from '../../../store/selectors';
import { milestonesDismissed, selectMilestoneGoals } from '../../../store/slices/celebration';

interface EarnedMilestones {
  /** The goals as they are now, because a reward can change after its milestone is reached. */
  goals: Goal[];
  dismissMilestones: () => void;
}

/** Returns the goals with a milestone to show as earned: everyone's, or only that of `personId`. */
export function useEarnedMilestones(personId?: string): EarnedMilestones {
  const dispatch = useAppDispatch();
  const goals = useAppSelector(
    (state) =>
      selectMilestoneGoals(state)
        .filter((goal) => personId === undefined || goal.personId === personId)
        .flatMap((goal) => selectCurrentGoal(state, goal.personId) ?? []),
    shallowEqual,
  );
  return {
    goals,
    dismissMilestones: () => dispatch(milestonesDismissed(goals.map((goal) => goal.id))),
  };
}
