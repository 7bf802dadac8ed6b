import { useTranslation } from 'react-i18next';

import { getGoalDates } from '../../domain/goalDates';
import type { GoalGroup } from '../../domain/goalHistory';
import { useDateFormats } from '../../i18n/dateFormats';
import { formatProgress } from '../../i18n/phrases';
import { useAppSelector } from '../../store/hooks/redux';
import { selectDevice } from '../../store/slices/device';
import { useLayout } from '../../theme/layout';

/** Returns the group's progress and dates: "5 / 5 stars · 4 Jan – 11 Jan". */
export function useGroupDetail({ earliestGoal, latestGoal }: GoalGroup): string {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormats();
  const calendar = useAppSelector(selectDevice);
  const separator = useLayout().isLargeText ? '\n' : t('common.separator');

  const { startDay } = getGoalDates(earliestGoal, calendar);
  const { endDay } = getGoalDates(latestGoal, calendar);
  // Goals are in creation order, so after a clock change endDay can precede startDay.
  const days = [...new Set([startDay, endDay ?? startDay])].sort();
  return formatProgress(t, latestGoal) + separator + days.map(formatShortDate).join(' – ');
}
