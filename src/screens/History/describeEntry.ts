import type { TFunction } from 'i18next';

import type { Entry } from '../../domain/entry';
import type { DateFormats } from '../../i18n/dateFormats';

/** "Star at 16:30" or "Star, time not known" */
export function describeEntry(t: TFunction, formats: DateFormats, entry: Entry): string {
  return entry.isTimeKnown
    ? t(`history.entry.title.${entry.kind}`, { time: formats.formatTime(entry.localTime) })
    : t(`history.entry.titleWithoutTime.${entry.kind}`);
}
