import type { DailyTotal, EntryCounts } from '../dailyTotal';
import type { EntryKind } from '../entry';
import { type Period, shiftPeriod } from '../period';
import { type BusiestHours, fillHourlyTotals, findBusiestHours, type HourlyTotal } from './hours';
import { type NoteCount, rankNotes } from './notes';
import {
  calculateDailyAverages,
  calculateStarsPerSetback,
  comparePeriods,
  type PeriodComparison,
  filterByPeriod,
  type PeriodTotals,
  sumByWeekday,
  sumCounts,
  sumDailyTotals,
  type WeekdayTotals,
} from './periodTotals';

interface Aggregates {
  /** Covers at least the period and the one before it. */
  dailyTotals: DailyTotal[];
  /** Covers exactly the period, without the entries whose time is not known. */
  hourlyTotals: HourlyTotal[];
  /** Covers exactly the period. */
  noteCounts: NoteCount[];
}

/** Every figure on Patterns and Summary. A null figure has too little data behind it. */
export interface PeriodStatistics {
  totals: PeriodTotals;
  previousTotals: PeriodTotals;
  dailyAverages: EntryCounts | null;
  comparison: PeriodComparison | null;
  starsPerSetback: number | null;
  hourlyTotals: HourlyTotal[];
  /** The entries that are in `totals` but in no hourly figure. */
  unknownTimeCounts: EntryCounts;
  weekdayTotals: WeekdayTotals[];
  busiestHours: Record<EntryKind, BusiestHours | null>;
  rankedNotes: Record<EntryKind, NoteCount[]>;
}

export function calculatePeriodStatistics(
  { dailyTotals, hourlyTotals, noteCounts }: Aggregates,
  period: Period,
): PeriodStatistics {
  const periodDailyTotals = filterByPeriod(dailyTotals, period);
  const totals = sumDailyTotals(periodDailyTotals);
  const previousTotals = sumDailyTotals(filterByPeriod(dailyTotals, shiftPeriod(period, -1)));
  const knownTimeCounts = sumCounts(hourlyTotals);
  return {
    totals,
    previousTotals,
    dailyAverages: calculateDailyAverages(totals),
    comparison: comparePeriods(totals, previousTotals),
    starsPerSetback: calculateStarsPerSetback(totals),
    hourlyTotals: fillHourlyTotals(hourlyTotals),
    unknownTimeCounts: {
      starCount: totals.starCount - knownTimeCounts.starCount,
      setbackCount: totals.setbackCount - knownTimeCounts.setbackCount,
    },
    weekdayTotals: sumByWeekday(periodDailyTotals),
    busiestHours: {
      star: findBusiestHours(hourlyTotals, 'star'),
      setback: findBusiestHours(hourlyTotals, 'setback'),
    },
    rankedNotes: { star: rankNotes(noteCounts, 'star'), setback: rankNotes(noteCounts, 'setback') },
  };
}
