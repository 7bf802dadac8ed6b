import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createAdjustableProps } from '../../components/adjustableProps';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/chart/BarChart';
import { createDayBars } from '../../components/chart/dayBars';
import { MarkerLegend } from '../../components/chart/MarkerLegend';
import { Text } from '../../components/Text';
import { listChartMarkers } from '../../domain/chartMarkers';
import type { LocalDay } from '../../domain/localDay';
import { calculateMovingAverages, hasMovingAverage } from '../../domain/movingAverage';
import { listDays, type Period } from '../../domain/period';
import { filterByPeriod, sumDailyTotals } from '../../domain/statistics/periodTotals';
import { useDateFormats } from '../../i18n/dateFormats';
import { describeCounts } from '../../i18n/phrases';
import { useAppSelector } from '../../store/hooks/redux';
import { selectDevice } from '../../store/slices/device';
import type { History } from '../../store/thunks/history';
import { SPACING } from '../../theme/tokens';
import { EmptyChart } from './EmptyChart';

interface DailyChartProps extends PropsWithChildren {
  period: Period;
  history: History;
  /** Ignored while it is outside `period`. */
  tappedDay: LocalDay | undefined;
  onTapDay: (localDay: LocalDay | undefined) => void;
}

/** The chart card, with `children` above the chart. A tap on the chart selects a day. */
export function DailyChart({
  period,
  history,
  tappedDay,
  onTapDay,
  children,
}: DailyChartProps): ReactNode {
  const { t } = useTranslation();
  const formats = useDateFormats();
  const device = useAppSelector(selectDevice);
  // Memoised because it converts the start of every goal to a date.
  const markers = useMemo(
    () => listChartMarkers(history, period, device),
    [history, period, device],
  );

  const days = listDays(period);
  const periodTotals = filterByPeriod(history.dailyTotals, period);
  const averages = hasMovingAverage(period)
    ? calculateMovingAverages(history.dailyTotals, period)
    : null;
  const bars = createDayBars(period, periodTotals, markers, formats).map((bar) => ({
    ...bar,
    averageNet: averages?.get(bar.localDay),
  }));
  const selectedDay = days.find((day) => day === tappedDay);
  // A screen reader starts at the last day, before any day is selected.
  const focusedDay = selectedDay ?? period.lastDay;
  const focusedIndex = days.indexOf(focusedDay);

  function describeDay(localDay: LocalDay): string {
    const day = formats.formatMediumDate(localDay);
    const total = periodTotals.find((dayTotal) => dayTotal.localDay === localDay);
    const figures = describeCounts(t, total);
    const average = averages?.get(localDay);
    return average === undefined
      ? t('history.dayLabel', { day, figures })
      : t('history.chart.dayWithAverage', { day, figures, average });
  }

  const accessibilityProps = createAdjustableProps({
    label: t('history.chart.label', {
      dates: formats.formatDateRange(period.firstDay, period.lastDay),
      figures: describeCounts(t, sumDailyTotals(periodTotals)),
    }),
    value: focusedIndex,
    maxValue: days.length - 1,
    valueText: describeDay(focusedDay),
    onStep: (direction) => onTapDay(days[focusedIndex + direction] ?? focusedDay),
  });

  return (
    <Card>
      {children}
      <View style={styles.content}>
        {periodTotals.length === 0 ? (
          <EmptyChart />
        ) : (
          <>
            <BarChart
              bars={bars}
              accessibilityProps={accessibilityProps}
              netDisplay={averages ? 'line' : 'marks'}
              selectedIndex={selectedDay ? focusedIndex : null}
              onSelect={(index) => onTapDay(days[index])}
            />
            {selectedDay !== undefined && (
              <Text variant="label" isCentered>
                {describeDay(selectedDay)}
              </Text>
            )}
          </>
        )}
        <MarkerLegend markers={markers} selectedDay={selectedDay} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
});
