import type { Database } from '../../db/database';
import { getDailyTotals, getHourlyTotals, getNoteCounts } from '../../db/entryAggregates';
import { getGoals } from '../../db/goals';
import type { DailyTotal } from '../../domain/dailyTotal';
import type { Goal } from '../../domain/goal';
import type { Period } from '../../domain/period';
import {
  calculatePeriodStatistics,
  type PeriodStatistics,
} from '../../domain/statistics/periodStatistics';
import type { AppAsyncThunk } from '../store';

/** All of a person's daily totals and goals, each newest first. */
export interface History {
  dailyTotals: DailyTotal[];
  goals: Goal[];
}

export interface PeriodReport extends History {
  statistics: PeriodStatistics;
}

async function getHistory(database: Database, personId: string): Promise<History> {
  return {
    dailyTotals: await getDailyTotals(database, personId),
    goals: await getGoals(database, personId),
  };
}

export function loadHistory(personId: string): AppAsyncThunk<History> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => getHistory(database, personId));
}

export function loadPeriodReport(personId: string, period: Period): AppAsyncThunk<PeriodReport> {
  return (_dispatch, _getState, { queue }) =>
    queue.read(async (database) => {
      const history = await getHistory(database, personId);
      const aggregates = {
        dailyTotals: history.dailyTotals,
        hourlyTotals: await getHourlyTotals(database, personId, period),
        noteCounts: await getNoteCounts(database, personId, period),
      };
      return { ...history, statistics: calculatePeriodStatistics(aggregates, period) };
    });
}
