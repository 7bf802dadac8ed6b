import { getRecentStars } from '../../db/recentStars';
import type { LocalDay } from '../../domain/localDay';
import { createPeriod, type Period } from '../../domain/period';
import { RECENT_DAY_COUNT, type RecentStars } from '../../domain/recentStars';
import type { AppAsyncThunk } from '../store';

export interface RecentStarsReport {
  period: Period;
  /** In the order of `personIds`. */
  rows: RecentStars[];
}

export function loadRecentStars(
  personIds: string[],
  today: LocalDay,
): AppAsyncThunk<RecentStarsReport> {
  const period = createPeriod(today, RECENT_DAY_COUNT);
  return (_dispatch, _getState, { queue }) =>
    queue.read(async (database) => ({
      period,
      rows: await getRecentStars(database, personIds, period),
    }));
}
