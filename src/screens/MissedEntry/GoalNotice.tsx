import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import {
  type BackdatedEntryInput,
  type ClockContext,
  getBackdatedTimestamp,
  joinsGoal,
  validateBackdatedEntryInput,
} from '../../domain/backdatedEntry';
import { toLocalDateTime } from '../../domain/localDateTime';
import { useAppSelector } from '../../store/hooks/redux';
import { useQuery } from '../../store/hooks/useQuery';
import { selectCurrentGoal } from '../../store/selectors';
import { loadActiveGoalStart } from '../../store/thunks/backdatedEntries';

interface GoalNoticeProps {
  star: BackdatedEntryInput;
  clock: ClockContext;
}

/** Says whether `star` will count toward the active goal. Renders nothing without one. */
export function GoalNotice({ star, clock }: GoalNoticeProps): ReactNode {
  const { t } = useTranslation();
  const goal = useAppSelector((state) => selectCurrentGoal(state, star.personId));
  const { data: goalStart = null } = useQuery(loadActiveGoalStart, star.personId);
  // Validation yields the time that is stored, which is not `star.localTime` if it is not known.
  const { fields } = validateBackdatedEntryInput({ ...star, note: '' }, clock);
  const occurredAt = fields && getBackdatedTimestamp(fields, clock);
  if (goal === null || goalStart === null || occurredAt === null) return null;

  const isOnStartDay = toLocalDateTime(goalStart, clock.timeZone).localDay === star.localDay;
  const exclusionKey = isOnStartDay && !star.isTimeKnown ? 'needsTime' : 'tooEarly';
  const messageKey = joinsGoal({ kind: star.kind, occurredAt }, goalStart) ? 'joins' : exclusionKey;

  return (
    <Notice
      icon={messageKey === 'joins' ? TargetIcon : InfoIcon}
      message={t(`missedEntry.goal.${messageKey}`, { title: goal.title })}
    />
  );
}
