import { type DailyTotal, getKindCount } from '../dailyTotal';
import { ENTRY_KINDS, type EntryKind } from '../entry';
import type { LocalDay } from '../localDay';
import { containsDay, type Period, shiftPeriod } from '../period';
import {
  type BehaviorAggregates,
  filterDailyTotals,
  type TrackedBehavior,
} from './behaviorTracking';
import {
  calculateDailyAverages,
  comparePeriods,
  countEntries,
  filterByPeriod,
  sumDailyTotals,
} from './periodTotals';

const TREND_BUCKET_COUNT = 4;

/**
 * Each period has `TREND_BUCKET_COUNT` averages of consecutive recorded days, oldest first. A null
 * is a bucket with no day on which the behaviour was tracked.
 */
export type Trend = Record<'current' | 'previous', (number | null)[]>;

/** The figures of one behaviour, or with a null `behavior` of the entries of `kind` with none. */
export interface BehaviorStatistics {
  kind: EntryKind;
  behavior: TrackedBehavior | null;
  entryCount: number;
  /** The number of recorded days on which the behaviour was tracked. */
  recordedDayCount: number;
  /** `entryCount` divided by `recordedDayCount`. */
  average: number;
  /** Null if there is no comparison. */
  previousAverage: number | null;
  trend: Trend;
}

/**
 * Splits `recordedDays`, oldest first, into buckets of nearly equal size. With fewer days than
 * buckets, the first buckets are empty. `totalsByDay` has the days on which the behaviour was tracked.
 */
function calculateBucketAverages(
  recordedDays: LocalDay[],
  totalsByDay: Map<LocalDay, DailyTotal>,
): (number | null)[] {
  const bucketSize = Math.max(1, recordedDays.length / TREND_BUCKET_COUNT);
  const getStartIndex = (bucketIndex: number): number =>
    Math.max(0, Math.round(recordedDays.length - (TREND_BUCKET_COUNT - bucketIndex) * bucketSize));

  return Array.from({ length: TREND_BUCKET_COUNT }, (_, index) => {
    const days = recordedDays.slice(getStartIndex(index), getStartIndex(index + 1));
    const totals = sumDailyTotals(days.flatMap((day) => totalsByDay.get(day) ?? []));
    return totals.recordedDayCount === 0 ? null : countEntries(totals) / totals.recordedDayCount;
  });
}

/** `recordedTotals` are the person's, and `trackedTotals` the behaviour's. */
function calculateTrend(
  recordedTotals: DailyTotal[],
  trackedTotals: DailyTotal[],
  period: Period,
): Trend {
  const recordedDays = recordedTotals.map((total) => total.localDay).sort();
  const totalsByDay = new Map(trackedTotals.map((total) => [total.localDay, total]));
  function getAverages(bucketPeriod: Period): (number | null)[] {
    const days = recordedDays.filter((day) => containsDay(bucketPeriod, day));
    return calculateBucketAverages(days, totalsByDay);
  }
  return { current: getAverages(period), previous: getAverages(shiftPeriod(period, -1)) };
}

/** Returns null if the behaviour was tracked on no recorded day of `period`. */
function calculateStatistics(
  aggregates: BehaviorAggregates,
  period: Period,
  { kind, behavior }: Pick<BehaviorStatistics, 'behavior' | 'kind'>,
): BehaviorStatistics | null {
  const dailyTotals = filterDailyTotals(aggregates, { kind, behaviorId: behavior?.id ?? null });
  const totals = sumDailyTotals(filterByPeriod(dailyTotals, period));
  const averages = calculateDailyAverages(totals);
  if (!averages) return null;

  const previousTotals = sumDailyTotals(filterByPeriod(dailyTotals, shiftPeriod(period, -1)));
  // The entries with no behaviour change in number whenever a behaviour is added or removed.
  const comparison = behavior && comparePeriods(totals, previousTotals);

  return {
    kind,
    behavior,
    entryCount: getKindCount(totals, kind),
    recordedDayCount: totals.recordedDayCount,
    average: getKindCount(averages, kind),
    previousAverage: comparison && getKindCount(comparison.previous, kind),
    trend: calculateTrend(aggregates.dailyTotals, dailyTotals, period),
  };
}

/**
 * Returns the figures of each behaviour that was tracked on a recorded day of `period`. If there is
 * one, the figures of each kind's entries with no behaviour follow. `aggregates` covers `period`
 * and the one before it.
 */
export function calculateBehaviorStatistics(
  aggregates: BehaviorAggregates,
  period: Period,
): BehaviorStatistics[] {
  const assigned = aggregates.behaviors.flatMap(
    (behavior) => calculateStatistics(aggregates, period, { kind: behavior.kind, behavior }) ?? [],
  );
  if (assigned.length === 0) return [];

  const unassigned = ENTRY_KINDS.flatMap(
    (kind) => calculateStatistics(aggregates, period, { kind, behavior: null }) ?? [],
  );
  return [...assigned, ...unassigned.filter(({ entryCount }) => entryCount > 0)];
}

/** In hundredths, the finest precision of an average, so that equal changes compare as equal. */
function getChangeSize({ average, previousAverage }: BehaviorStatistics): number {
  return previousAverage === null ? -1 : Math.round(Math.abs(average - previousAverage) * 100);
}

/** Orders by the largest change in either direction. Figures with no comparison come last. */
export function sortByChangeSize(statistics: BehaviorStatistics[]): BehaviorStatistics[] {
  return [...statistics].sort((first, second) => getChangeSize(second) - getChangeSize(first));
}
