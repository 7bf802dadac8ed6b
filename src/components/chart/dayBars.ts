import type { ChartMarker } from '../../domain/chartMarkers';
import { type DailyTotal, ZERO_COUNTS } from '../../domain/dailyTotal';
import { getWeekday, type LocalDay, WEEKDAYS } from '../../domain/localDay';
import { listDays, type Period } from '../../domain/period';
import type { DateFormats } from '../../i18n/dateFormats';
import type { ChartBar } from './chartLayout';

const DATE_LABEL_COUNT = 4;

export type DayBar = ChartBar & DailyTotal;

/** Returns one bar for each day of `period`, labelled with weekdays for a week and dates otherwise. */
export function createDayBars(
  period: Period,
  dailyTotals: DailyTotal[],
  markers: ChartMarker[],
  formats: DateFormats,
): DayBar[] {
  const totalsByDay = new Map(dailyTotals.map((total) => [total.localDay, total]));
  const markersByDay = new Map(markers.map((marker) => [marker.localDay, marker]));
  const labelInterval = Math.ceil(period.dayCount / DATE_LABEL_COUNT);

  function getAxisLabel(localDay: LocalDay, index: number): string | undefined {
    if (period.dayCount === WEEKDAYS.length) {
      return formats.formatWeekday(getWeekday(localDay), 'narrow');
    }
    const hasLabel = index % labelInterval === Math.floor(labelInterval / 2);
    return hasLabel ? formats.formatDayAndMonth(localDay) : undefined;
  }

  return listDays(period).map((localDay, index) => ({
    ...(totalsByDay.get(localDay) ?? ZERO_COUNTS),
    localDay,
    axisLabel: getAxisLabel(localDay, index),
    markerLabel: markersByDay.get(localDay)?.number.toString(),
  }));
}
