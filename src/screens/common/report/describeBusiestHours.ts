import type { TFunction } from 'i18next';

import { getKindCount } from '../../../domain/dailyTotal';
import { ENTRY_KINDS } from '../../../domain/entry';
import type { PeriodStatistics } from '../../../domain/statistics/periodStatistics';
import type { DateFormats } from '../../../i18n/dateFormats';

/** Returns one sentence for each kind that has busiest hours. */
export function describeBusiestHours(
  t: TFunction,
  { formatHour }: DateFormats,
  { busiestHours, unknownTimeCounts }: PeriodStatistics,
): string[] {
  return ENTRY_KINDS.flatMap((kind) => {
    const hours = busiestHours[kind];
    if (!hours) return [];
    const key = getKindCount(unknownTimeCounts, kind) > 0 ? 'busiestKnownHours' : 'busiestHours';
    return t(`summary.${key}.${kind}`, {
      part: hours.entryCount,
      total: hours.totalCount,
      start: formatHour(hours.startHour),
      end: formatHour(hours.endHour),
    });
  });
}
