import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Goal } from '../domain/goal';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { formatList } from '../i18n/phrases';
import { useWriteFailureMessage } from '../screens/common/failure/useWriteFailureMessage';
import { useBatchDescription } from '../screens/common/undo/useBatchDescription';
import { useAppSelector } from '../store/hooks/redux';
import { usePeople } from '../store/hooks/usePerson';
import {
  listShownGoals,
  selectCelebration,
  selectMilestoneGoals,
} from '../store/slices/celebration';
import { selectUndoableBatch } from '../store/slices/entryBatch';

/** Announces the people whose goal is added to `goals`. Removing a goal announces nothing. */
function useGoalAnnouncement(goals: Goal[], kind: 'achieved' | 'milestone'): void {
  const { t } = useTranslation();
  const [history, setHistory] = useState({ goals, addedGoals: [] as Goal[] });
  const addedGoals = goals.filter((goal) => !history.goals.includes(goal));
  if (addedGoals.length > 0) setHistory({ goals, addedGoals });

  const people = usePeople(history.addedGoals.map((goal) => goal.personId));
  const names = people.map((person) => person.name);
  useAnnouncement(
    names.length > 0
      ? t(`celebration.announcement.${kind}`, { names: formatList(t, names) })
      : null,
    history,
  );
}

/**
 * Announces entries, milestones, celebrations and failed writes. Several mounted screens can show
 * the same event, so the announcement is made here, once.
 */
export function StoreAnnouncer(): null {
  const batch = useAppSelector(selectUndoableBatch);

  useAnnouncement(useBatchDescription(batch)?.announcement ?? null, batch?.id);
  useGoalAnnouncement(useAppSelector(selectMilestoneGoals), 'milestone');
  useGoalAnnouncement(listShownGoals(useAppSelector(selectCelebration)), 'achieved');
  useAnnouncement(useWriteFailureMessage());

  return null;
}
