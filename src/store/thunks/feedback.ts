import { clamp } from '../../domain/clamp';
import { type EntryKind, isKindHidden } from '../../domain/entry';
import { CELEBRATION_DURATION_MS, type Goal } from '../../domain/goal';
import { isAtMilestone } from '../../domain/goalSegments';
import type { Timestamp } from '../../domain/localDateTime';
import type { Person } from '../../domain/person';
import { type Cue, getVolumeKey } from '../../domain/settings';
import { runBestEffort } from '../../services/runBestEffort';
import { selectIsMotionReduced, selectPeopleByIds } from '../selectors';
import {
  celebrationDismissed,
  celebrationQueued,
  celebrationShown,
  milestonesReached,
  selectCelebration,
} from '../slices/celebration';
import { selectSettings } from '../slices/settings';
import type { AppThunk } from '../store';

/** Plays `cue` at `volume`, which defaults to the cue's stored volume. */
export function playCue(cue: Cue, volume?: number): AppThunk {
  return (_dispatch, getState, { cuePlayer }) => {
    cuePlayer.playCue(cue, volume ?? selectSettings(getState())[getVolumeKey(cue)]);
  };
}

export function stopCues(): AppThunk {
  return (_dispatch, _getState, { cuePlayer }) => cuePlayer.stopCues();
}

function isEntrySilent(person: Person, kind: EntryKind): boolean {
  return person.isFeedbackMuted || isKindHidden(person, kind);
}

/** Plays one cue and one haptic, unless `kind` is silent for all of `personIds`. */
export function playEntryFeedback(personIds: string[], kind: EntryKind): AppThunk {
  return (dispatch, getState, { services }) => {
    const people = selectPeopleByIds(getState(), personIds);
    if (people.every((person) => isEntrySilent(person, kind))) return;

    dispatch(playCue(kind));
    if (!selectIsMotionReduced(getState())) void runBestEffort(() => services.playHaptic());
  };
}

/** Queues one celebration for those of `changedGoals` that are achieved, if there are any. */
export function celebrateAchievedGoals(changedGoals: Goal[]): AppThunk {
  return (dispatch, _getState, { services }) => {
    const goals = changedGoals.filter((goal) => goal.status === 'achieved');
    if (goals.length === 0) return;
    dispatch(celebrationQueued({ goals, queuedAt: services.clock.getTimestamp() }));
  };
}

/** Returns how much of `delayMs` remains since the latest goal was queued. */
export function getRemainingCelebrationDelay(delayMs: number): AppThunk<number> {
  return (_dispatch, getState, { services }) => {
    const queuedAt = selectCelebration(getState())?.queuedAt ?? 0;
    return clamp(queuedAt + delayMs - services.clock.getTimestamp(), 0, delayMs);
  };
}

/** Marks the milestones of `advancedGoals` as earned. Each of them has just gained one star. */
export function markReachedMilestones(advancedGoals: Goal[]): AppThunk {
  return (dispatch) => {
    const goals = advancedGoals.filter(isAtMilestone);
    if (goals.length > 0) dispatch(milestonesReached(goals));
  };
}

/** Shows the pending `goals` and plays the cue, unless all of their people are muted. */
export function showCelebration(goals: Goal[]): AppThunk {
  return (dispatch, getState, { services }) => {
    const goalIds = goals.map((goal) => goal.id);
    dispatch(celebrationShown({ goalIds, shownAt: services.clock.getTimestamp() }));

    const personIds = goals.map((goal) => goal.personId);
    const people = selectPeopleByIds(getState(), personIds);
    if (people.some((person) => !person.isFeedbackMuted)) dispatch(playCue('celebration'));
  };
}

/** Dismisses the celebration if its animation has ended by `now`, or the clock was set back. */
export function dismissFinishedCelebration(now: Timestamp): AppThunk {
  return (dispatch, getState) => {
    const shownAt = selectCelebration(getState())?.shownAt ?? null;
    if (shownAt !== null && Math.abs(now - shownAt) >= CELEBRATION_DURATION_MS) {
      dispatch(celebrationDismissed());
    }
  };
}
