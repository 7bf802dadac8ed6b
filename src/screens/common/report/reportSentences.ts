/** The sentences that Patterns and Summary share. */
import type { TFunction } from 'i18next';

import type { EntryKind } from '../../../domain/entry';
import type { Period } from '../../../domain/period';
import { type BusiestHours, MIN_BUSIEST_HOURS_ENTRY_COUNT } from '../../../domain/statistics/hours';
import { MIN_COMPARISON_DAY_COUNT } from '../../../domain/statistics/periodTotals';
import type { DateFormats } from '../../../i18n/dateFormats';

export function describeBusiestHours(
  t: TFunction,
  { formatHour }: DateFormats,
  kind: EntryKind,
  hours: BusiestHours | null,
): string {
  if (!hours)
    return t(`summary.noBusiestHours.${kind}`, { minimum: MIN_BUSIEST_HOURS_ENTRY_COUNT });
  return t('summary.busiestHours', {
    count: hours.entryCount,
    total: t(`common.count.${kind}`, { count: hours.totalCount }),
    start: formatHour(hours.startHour),
    end: formatHour(hours.endHour),
  });
}

export function describeMissingComparison(t: TFunction, period: Period): string {
  return t('summary.noComparison', { total: period.dayCount, minimum: MIN_COMPARISON_DAY_COUNT });
}
