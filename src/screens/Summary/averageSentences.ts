import { getKindCount } from '../../domain/dailyTotal';
import { ENTRY_KINDS } from '../../domain/entry';
import {
  type BehaviorStatistics,
  sortByChangeSize,
} from '../../domain/statistics/behaviorStatistics';
import { findTrackingBounds, type TrackedBehavior } from '../../domain/statistics/behaviorTracking';
import { getChangeDirection, MIN_COMPARISON_DAY_COUNT } from '../../domain/statistics/periodTotals';
import type { Paragraph, SummaryContext } from './summaryContext';

/** `form` is `long` for the sentence that states the unit and the period for those after it. */
function describeBehaviorAverage(
  { t, period }: SummaryContext,
  name: string,
  { average, previousAverage: previous }: BehaviorStatistics,
  form: 'long' | 'short',
): string {
  if (previous === null) return t('summary.behavior.uncompared', { name, average });
  const direction = getChangeDirection(average, previous);
  const total = period.dayCount;
  return t(`summary.behavior.${form}.${direction}`, { name, average, previous, total });
}

/** Says why an average covers only some of the recorded days. */
function describeTrackedRange(
  { t, formats, period }: SummaryContext,
  behavior: TrackedBehavior,
): string[] {
  const { startDay, removedDay } = findTrackingBounds(behavior, period);
  const sentences: string[] = [];
  if (startDay !== null) {
    const date = formats.formatFullDate(startDay);
    sentences.push(t('summary.behavior.trackedFrom', { date }));
  }
  if (removedDay !== null) {
    sentences.push(t('summary.behavior.removed', { date: formats.formatFullDate(removedDay) }));
  }
  return sentences;
}

/** An average of 0 is stated only over as many recorded days as a comparison needs. */
function hasEnoughData({ entryCount, recordedDayCount }: BehaviorStatistics): boolean {
  return entryCount > 0 || recordedDayCount >= MIN_COMPARISON_DAY_COUNT;
}

/** Returns one paragraph for each behaviour with enough data, the largest change first. */
export function describeBehaviors(context: SummaryContext): Paragraph[] {
  const sortedStatistics = sortByChangeSize(context.behaviorStatistics.filter(hasEnoughData));
  return sortedStatistics.flatMap((statistics, index) => {
    const { behavior } = statistics;
    if (!behavior) return [];
    const form = index === 0 ? 'long' : 'short';
    const sentence = describeBehaviorAverage(context, behavior.name, statistics, form);
    return [[sentence, ...describeTrackedRange(context, behavior)]];
  });
}

/** Returns one paragraph for each kind that has entries in the period or the compared one. */
export function describeKindAverages({ t, period, statistics }: SummaryContext): Paragraph[] {
  const { comparison, dailyAverages } = statistics;
  if (!dailyAverages) return [];

  return ENTRY_KINDS.flatMap((kind) => {
    const average = getKindCount(dailyAverages, kind);
    const previous = comparison ? getKindCount(comparison.previous, kind) : 0;
    if (average === 0 && previous === 0) return [];
    const direction = comparison ? getChangeDirection(average, previous) : 'uncompared';
    const total = period.dayCount;
    return [[t(`summary.average.${kind}.${direction}`, { average, previous, total })]];
  });
}
