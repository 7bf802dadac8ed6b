import type { DailyTotal } from '../../domain/dailyTotal';
import type { DayEvent } from '../../domain/dayEvent';
import type { Entry } from '../../domain/entry';
import type { LocalDay } from '../../domain/localDay';
import { listDays, type Period } from '../../domain/period';

interface DayItem {
  type: 'day';
  localDay: LocalDay;
  total?: DailyTotal;
  eventCount: number;
  isExpanded: boolean;
}

/** Entries are items of the list itself, so that a day with many entries is virtualised too. */
export type DayListItem = { key: string } & (
  | DayItem
  | { type: 'event'; dayEvent: DayEvent }
  | { type: 'entry'; entry: Entry }
  | { type: 'retry' }
  | { type: 'actions'; localDay: LocalDay }
);

interface DayListOptions {
  period: Period;
  today: LocalDay;
  dailyTotals: DailyTotal[];
  dayEvents: DayEvent[];
  expandedDays: LocalDay[];
  /** The entries of `expandedDays`, or null if they could not be loaded. */
  entries: Entry[] | null;
}

/** Lists the days of `period` newest first, below any days after today with entries or events. */
export function createDayListItems({
  period,
  today,
  dailyTotals,
  dayEvents,
  expandedDays,
  entries,
}: DayListOptions): DayListItem[] {
  const totalsByDay = new Map(dailyTotals.map((total) => [total.localDay, total]));
  const futureDays = [...dailyTotals, ...dayEvents]
    .map((item) => item.localDay)
    .filter((localDay) => period.lastDay === today && localDay > today);
  const days = [...new Set([...listDays(period), ...futureDays])].sort().reverse();

  function createEntryItems(localDay: LocalDay): DayListItem[] {
    if (!entries) return [{ type: 'retry', key: `retry-${localDay}` }];
    return entries
      .filter((entry) => entry.localDay === localDay)
      .map((entry) => ({ type: 'entry', key: entry.id, entry }));
  }

  return days.flatMap((localDay): DayListItem[] => {
    const events = dayEvents.filter((dayEvent) => dayEvent.localDay === localDay);
    const isExpanded = expandedDays.includes(localDay);
    const dayItem: DayListItem = {
      type: 'day',
      key: localDay,
      localDay,
      total: totalsByDay.get(localDay),
      eventCount: events.length,
      isExpanded,
    };
    if (!isExpanded) return [dayItem];
    return [
      dayItem,
      ...events.map((dayEvent): DayListItem => ({ type: 'event', key: dayEvent.id, dayEvent })),
      ...createEntryItems(localDay),
      { type: 'actions', key: `actions-${localDay}`, localDay },
    ];
  });
}
