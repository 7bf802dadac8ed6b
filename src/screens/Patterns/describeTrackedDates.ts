import type { TFunction } from 'i18next';

import type { Period } from '../../domain/period';
import { findTrackingBounds, type TrackedBehavior } from '../../domain/statistics/behaviorTracking';
import type { DateFormats } from '../../i18n/dateFormats';

/** Returns a line for each end of the behaviour's tracked range that limits its averages. */
export function describeTrackedDates(
  t: TFunction,
  { formatShortDate }: DateFormats,
  behavior: TrackedBehavior,
  period: Period,
): string[] {
  const { startDay, removedDay } = findTrackingBounds(behavior, period);
  const lines: string[] = [];
  if (startDay !== null) {
    const key = startDay === behavior.addedDay ? 'added' : 'firstEntry';
    lines.push(t(`patterns.behaviors.${key}`, { date: formatShortDate(startDay) }));
  }
  if (removedDay !== null) {
    lines.push(t('patterns.behaviors.removed', { date: formatShortDate(removedDay) }));
  }
  return lines;
}
