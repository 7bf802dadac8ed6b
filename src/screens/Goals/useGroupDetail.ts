import { useTranslation } from 'react-i18next';

import type { GoalGroup } from '../../domain/goalHistory';
import { toLocalDateTime } from '../../domain/localDateTime';
import { useDateFormats } from '../../i18n/dateFormats';
import { formatProgress } from '../../i18n/phrases';
import { useAppSelector } from '../../store/hooks/redux';
import { selectTimeZone } from '../../store/slices/device';
import { useLayout } from '../../theme/layout';

/** Returns the group's progress and dates: "5 / 5 stars · 4 Jan – 11 Jan". */
export function useGroupDetail({ earliestGoal, latestGoal }: GoalGroup): string {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormats();
  const timeZone = useAppSelector(selectTimeZone);
  const separator = useLayout().isLargeText ? '\n' : t('common.separator');

  const dates = [earliestGoal.startedAt, latestGoal.endedAt ?? latestGoal.startedAt].map(
    (timestamp) => formatShortDate(toLocalDateTime(timestamp, timeZone).localDay),
  );
  return formatProgress(t, latestGoal) + separator + [...new Set(dates)].join(' – ');
}
