import { useTranslation } from 'react-i18next';

import type { EntryCounts } from '../../../domain/dailyTotal';
import { isKindHidden } from '../../../domain/entry';
import type { Goal } from '../../../domain/goal';
import type { Person } from '../../../domain/person';
import { describeGoal, formatNet } from '../../../i18n/phrases';
import { useAppSelector } from '../../../store/hooks/redux';
import {
  selectCurrentGoal,
  selectCurrentStreak,
  selectTodayCounts,
} from '../../../store/selectors';

export interface PersonFigures {
  counts: EntryCounts;
  streak: number;
  goal: Goal | null;
  /** "Net +2", or "3 stars" for a person with Stars only. */
  scoreText: string;
  streakText: string;
  /** The screen-reader name of the card or tile. */
  label: string;
}

/** Subscribes to one person's figures, so that a star re-renders no other card or tile. */
export function usePersonFigures(person: Person): PersonFigures {
  const { t } = useTranslation();
  const counts = useAppSelector((state) => selectTodayCounts(state, person.id));
  const streak = useAppSelector((state) => selectCurrentStreak(state, person.id));
  const goal = useAppSelector((state) => selectCurrentGoal(state, person.id));

  const scoreText = isKindHidden(person, 'setback')
    ? t('common.count.star', { count: counts.starCount })
    : t('common.netValue', { net: formatNet(counts) });
  const streakText = streak > 0 ? t('people.streak', { count: streak }) : t('people.noStreak');
  const facts = [person.name, scoreText, streakText, ...(goal ? [describeGoal(t, goal)] : [])];
  return { counts, streak, goal, scoreText, streakText, label: facts.join(', ') };
}
