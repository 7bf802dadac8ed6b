import { getHourlyTotals, getNoteCounts } from '../../db/reportAggregates';
import type { Period } from '../../domain/period';
import {
  calculatePeriodStatistics,
  type PeriodStatistics,
} from '../../domain/statistics/periodStatistics';
import type { AppAsyncThunk } from '../store';
import { getHistory, type History } from './history';

export interface PeriodReport extends History {
  statistics: PeriodStatistics;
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
