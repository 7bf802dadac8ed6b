import { getBehaviors } from '../../db/behaviors';
import { getBehaviorTotalsOfPeople, getDailyTotals } from '../../db/dailyTotals';
import type { Database } from '../../db/database';
import { getDayEvents } from '../../db/dayEvents';
import {
  type EntrySelection,
  getEntryDayRanges,
  getHourlyTotals,
  getNoteCounts,
} from '../../db/reportAggregates';
import type { DailyTotal } from '../../domain/dailyTotal';
import type { DayEvent } from '../../domain/dayEvent';
import { type Period, shiftPeriod } from '../../domain/period';
import {
  type BehaviorStatistics,
  calculateBehaviorStatistics,
} from '../../domain/statistics/behaviorStatistics';
import {
  type BehaviorAggregates,
  type BehaviorFilter,
  filterDailyTotals,
  trackBehavior,
  type TrackedBehavior,
} from '../../domain/statistics/behaviorTracking';
import {
  calculatePeriodStatistics,
  type PeriodStatistics,
} from '../../domain/statistics/periodStatistics';
import type { AppAsyncThunk } from '../store';
import { getHistory, type History } from './history';

export interface PeriodReport {
  statistics: PeriodStatistics;
  behaviorStatistics: BehaviorStatistics[];
}

export type SummaryReport = History & PeriodReport;

/** The figures of the entries that match a `BehaviorFilter`. */
export interface BehaviorReport {
  /** Null for the entries with no behaviour. */
  behavior: TrackedBehavior | null;
  statistics: PeriodStatistics;
  /** One for each recorded day on which the behaviour was tracked, in the two compared periods. */
  dailyTotals: DailyTotal[];
  dayEvents: DayEvent[];
}

/** Reads `period` and the one before it. */
async function getBehaviorAggregates(
  database: Database,
  personId: string,
  period: Period,
): Promise<BehaviorAggregates> {
  const bounds = { firstDay: shiftPeriod(period, -1).firstDay, lastDay: period.lastDay };
  const behaviors = await getBehaviors(database, [personId]);
  const ranges = await getEntryDayRanges(database, personId);
  const rangesById = new Map(ranges.map((range) => [range.behaviorId, range]));
  const behaviorTotals = await getBehaviorTotalsOfPeople(database, [personId], bounds);
  const dailyTotals = await getDailyTotals(database, personId, bounds);
  return {
    behaviors: behaviors.map((behavior) =>
      trackBehavior(behavior, rangesById.get(behavior.id), dailyTotals),
    ),
    dailyTotals,
    behaviorTotals: behaviorTotals.get(personId) ?? [],
  };
}

/** `dailyTotals` count the same entries as `selection`, in its period and the one before it. */
async function getPeriodStatistics(
  database: Database,
  selection: EntrySelection & Period,
  dailyTotals: DailyTotal[],
): Promise<PeriodStatistics> {
  const hourlyTotals = await getHourlyTotals(database, selection);
  const noteCounts = await getNoteCounts(database, selection);
  return calculatePeriodStatistics({ dailyTotals, hourlyTotals, noteCounts }, selection);
}

async function getPeriodReport(
  database: Database,
  personId: string,
  period: Period,
): Promise<PeriodReport> {
  const aggregates = await getBehaviorAggregates(database, personId, period);
  const selection = { ...period, personId };
  return {
    statistics: await getPeriodStatistics(database, selection, aggregates.dailyTotals),
    behaviorStatistics: calculateBehaviorStatistics(aggregates, period),
  };
}

/** Its cost depends on the length of `period`, not on the length of the person's history. */
export function loadPeriodReport(personId: string, period: Period): AppAsyncThunk<PeriodReport> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => getPeriodReport(database, personId, period));
}

export function loadSummaryReport(personId: string, period: Period): AppAsyncThunk<SummaryReport> {
  return (_dispatch, _getState, { queue }) =>
    queue.read(async (database) => ({
      ...(await getHistory(database, personId)),
      ...(await getPeriodReport(database, personId, period)),
    }));
}

export function loadBehaviorReport(
  personId: string,
  period: Period,
  filter: BehaviorFilter,
): AppAsyncThunk<BehaviorReport> {
  return (_dispatch, _getState, { queue }) =>
    queue.read(async (database) => {
      const aggregates = await getBehaviorAggregates(database, personId, period);
      const dailyTotals = filterDailyTotals(aggregates, filter);
      const selection = { ...period, personId, filter };
      return {
        behavior: aggregates.behaviors.find(({ id }) => id === filter.behaviorId) ?? null,
        statistics: await getPeriodStatistics(database, selection, dailyTotals),
        dailyTotals,
        dayEvents: await getDayEvents(database, personId),
      };
    });
}
