/** Splits a person's daily totals by behaviour. */
import type { Behavior, BehaviorTotal } from '../behavior';
import { type DailyTotal, getKindCount } from '../dailyTotal';
import type { EntryKind } from '../entry';
import type { LocalDay } from '../localDay';
import { containsDay, type Period } from '../period';

/** Selects the entries of one behaviour, or with a null `behaviorId` those of `kind` with none. */
export interface BehaviorFilter {
  kind: EntryKind;
  behaviorId: string | null;
}

/** The days of a behaviour's earliest and latest entry. Both are null if it has none. */
export interface EntryDayRange {
  behaviorId: string;
  firstEntryDay: LocalDay | null;
  lastEntryDay: LocalDay | null;
}

/** A behaviour with the inclusive range of days that its averages use. */
export interface TrackedBehavior extends Behavior {
  firstTrackedDay: LocalDay;
  /** Null while the behaviour is current. */
  lastTrackedDay: LocalDay | null;
  /** Whether its averages leave out a recorded day that is before `firstTrackedDay`. */
  hasEarlierRecordedDay: boolean;
}

export interface BehaviorAggregates {
  /** Current and removed, in `sortOrder`. */
  behaviors: TrackedBehavior[];
  dailyTotals: DailyTotal[];
  /** Covers the same days as `dailyTotals`. */
  behaviorTotals: BehaviorTotal[];
}

/**
 * The range runs from `addedDay` to `removedDay`, and widens to include every entry. `dailyTotals`
 * are the person's, in the compared periods.
 */
export function trackBehavior(
  behavior: Behavior,
  range: EntryDayRange | undefined,
  dailyTotals: DailyTotal[],
): TrackedBehavior {
  const { addedDay, removedDay } = behavior;
  const firstEntryDay = range?.firstEntryDay ?? addedDay;
  const lastEntryDay = range?.lastEntryDay ?? firstEntryDay;
  const firstTrackedDay = firstEntryDay < addedDay ? firstEntryDay : addedDay;
  return {
    ...behavior,
    firstTrackedDay,
    lastTrackedDay: removedDay !== null && lastEntryDay > removedDay ? lastEntryDay : removedDay,
    hasEarlierRecordedDay: dailyTotals.some(({ localDay }) => localDay < firstTrackedDay),
  };
}

/** Returns the days that limit the behaviour's averages in `period` or the one before, or null. */
export function findTrackingBounds(
  { firstTrackedDay, hasEarlierRecordedDay, removedDay }: TrackedBehavior,
  period: Period,
): Record<'startDay' | 'removedDay', LocalDay | null> {
  return {
    startDay: hasEarlierRecordedDay ? firstTrackedDay : null,
    removedDay: removedDay !== null && containsDay(period, removedDay) ? removedDay : null,
  };
}

function isTrackedOn(behavior: TrackedBehavior, localDay: LocalDay): boolean {
  return localDay >= behavior.firstTrackedDay && localDay <= (behavior.lastTrackedDay ?? localDay);
}

function createKindTotal(localDay: LocalDay, kind: EntryKind, entryCount: number): DailyTotal {
  return {
    localDay,
    starCount: kind === 'star' ? entryCount : 0,
    setbackCount: kind === 'setback' ? entryCount : 0,
  };
}

function sumByDay(
  behaviors: Behavior[],
  behaviorTotals: BehaviorTotal[],
): ReadonlyMap<LocalDay, number> {
  const behaviorIds = new Set(behaviors.map((behavior) => behavior.id));
  const countsByDay = new Map<LocalDay, number>();
  for (const { behaviorId, localDay, entryCount } of behaviorTotals) {
    if (!behaviorIds.has(behaviorId)) continue;
    countsByDay.set(localDay, (countsByDay.get(localDay) ?? 0) + entryCount);
  }
  return countsByDay;
}

/**
 * Returns the counts of the entries that match the filter, with one total for each recorded day on
 * which they were tracked. A recorded day without such an entry has zero counts.
 */
export function filterDailyTotals(
  { behaviors, dailyTotals, behaviorTotals }: BehaviorAggregates,
  { kind, behaviorId }: BehaviorFilter,
): DailyTotal[] {
  if (behaviorId === null) {
    const kindBehaviors = behaviors.filter((behavior) => behavior.kind === kind);
    const assignedCounts = sumByDay(kindBehaviors, behaviorTotals);
    return dailyTotals.map((total) => {
      const entryCount = getKindCount(total, kind) - (assignedCounts.get(total.localDay) ?? 0);
      return createKindTotal(total.localDay, kind, entryCount);
    });
  }

  const behavior = behaviors.find(({ id }) => id === behaviorId);
  if (!behavior) return [];
  const countsByDay = sumByDay([behavior], behaviorTotals);
  return dailyTotals
    .filter(({ localDay }) => isTrackedOn(behavior, localDay))
    .map(({ localDay }) => createKindTotal(localDay, kind, countsByDay.get(localDay) ?? 0));
}
