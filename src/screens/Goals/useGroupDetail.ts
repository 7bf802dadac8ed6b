import { useTranslation } from 'react-i18next';

import { getGoalDates } from '../../domain/goalDates';
import type { GoalGroup } from '../../domain/goalHistory';
import { useDateFormats } from '../../i18n/dateFormats';
import { formatProgress } from '../../i18n/phrases';
import { useAppSelector } from '../../store/hooks/redux';
import { selectDevice } from '../../store/slices/device';
import { useLayout } from '../../theme/layout';

/** A longer range, such as one with two years, would wrap inside a date after the progress. */
const MAX_INLINE_DATES_LENGTH = 20;

/** Returns the group's progress and dates: "5 / 5 stars · 4 Jan – 11 Jan". */
export function useGroupDetail({ earliestGoal, latestGoal }: GoalGroup): string {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormats();
  const calendar = useAppSelector(selectDevice);
  const { isLargeText } = useLayout();

  const { startDay } = getGoalDates(earliestGoal, calendar);
  const { endDay } = getGoalDates(latestGoal, calendar);
  // Goals are in creation order, so after a clock change endDay can precede startDay.
  const days = [...new Set([startDay, endDay ?? startDay])].sort();
  const dates = days.map(formatShortDate).join(' – ');
  const isStacked = isLargeText || dates.length > MAX_INLINE_DATES_LENGTH;
  return formatProgress(t, latestGoal) + (isStacked ? '\n' : t('common.separator')) + dates;
}
