import type { DailyTotal } from '../../domain/dailyTotal';
import type { Entry } from '../../domain/entry';
import type { LocalDay } from '../../domain/localDay';
import { listDays, type Period } from '../../domain/period';

/** Entries are items of the list itself, so that a day with many entries is virtualised too. */
export type DayListItem =
  | { type: 'day'; key: string; localDay: LocalDay; total?: DailyTotal; isExpanded: boolean }
  | { type: 'entry'; key: string; entry: Entry }
  | { type: 'retry'; key: string }
  | { type: 'add'; key: string; localDay: LocalDay };

interface DayListOptions {
  period: Period;
  today: LocalDay;
  /** Newest first. */
  dailyTotals: DailyTotal[];
  expandedDays: LocalDay[];
  /** The entries of `expandedDays`, or null if they could not be loaded. */
  entries: Entry[] | null;
}

/** Lists the days of `period` newest first, below any days after today that have entries. */
export function createDayListItems({
  period,
  today,
  dailyTotals,
  expandedDays,
  entries,
}: DayListOptions): DayListItem[] {
  const totalsByDay = new Map(dailyTotals.map((total) => [total.localDay, total]));
  const laterDays =
    period.lastDay === today ? [...totalsByDay.keys()].filter((day) => day > today) : [];

  function createChildItems(localDay: LocalDay): DayListItem[] {
    if (!entries) return [{ type: 'retry', key: `retry-${localDay}` }];
    const entryItems = entries
      .filter((entry) => entry.localDay === localDay)
      .map((entry): DayListItem => ({ type: 'entry', key: entry.id, entry }));
    return localDay > today
      ? entryItems
      : [...entryItems, { type: 'add', key: `add-${localDay}`, localDay }];
  }

  return [...laterDays, ...listDays(period).reverse()].flatMap((localDay): DayListItem[] => {
    const isExpanded = expandedDays.includes(localDay);
    return [
      { type: 'day', key: localDay, localDay, total: totalsByDay.get(localDay), isExpanded },
      ...(isExpanded ? createChildItems(localDay) : []),
    ];
  });
}
