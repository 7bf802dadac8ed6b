import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createAdjustableProps } from '../../components/adjustableProps';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/chart/BarChart';
import type { ChartBar } from '../../components/chart/chartLayout';
import { Text } from '../../components/Text';
import { type DailyTotal, ZERO_COUNTS } from '../../domain/dailyTotal';
import type { Goal } from '../../domain/goal';
import { findGoalChanges } from '../../domain/goalHistory';
import { getWeekday, type LocalDay, WEEKDAYS } from '../../domain/localDay';
import { listDays, type Period } from '../../domain/period';
import { filterByPeriod, sumDailyTotals } from '../../domain/statistics/periodTotals';
import { useDateFormats } from '../../i18n/dateFormats';
import { describeCounts } from '../../i18n/phrases';
import { useAppSelector } from '../../store/hooks/redux';
import { selectDevice } from '../../store/slices/device';
import { SPACING } from '../../theme/tokens';
import { EmptyChart } from './EmptyChart';
import { GoalChangeLegend } from './GoalChangeLegend';

const DATE_LABEL_COUNT = 4;

interface DailyChartProps extends PropsWithChildren {
  period: Period;
  dailyTotals: DailyTotal[];
  goals: Goal[];
}

/** The chart card, with `children` above the chart. A tap on the chart selects a day. */
export function DailyChart({ period, dailyTotals, goals, children }: DailyChartProps): ReactNode {
  const { t } = useTranslation();
  const formats = useDateFormats();
  const device = useAppSelector(selectDevice);
  const [tappedDay, setTappedDay] = useState<LocalDay | undefined>();

  const days = listDays(period);
  const periodTotals = filterByPeriod(dailyTotals, period);
  const totalsByDay = new Map(periodTotals.map((total) => [total.localDay, total]));
  const goalChanges = findGoalChanges(goals, period, device);
  const selectedDay = days.find((day) => day === tappedDay);
  // A screen reader starts at the last day, before any day is selected.
  const focusedDay = selectedDay ?? period.lastDay;
  const focusedIndex = days.indexOf(focusedDay);

  function getAxisLabel(day: LocalDay, index: number): string | undefined {
    if (days.length === WEEKDAYS.length) return formats.formatWeekday(getWeekday(day), 'narrow');
    const interval = Math.ceil(days.length / DATE_LABEL_COUNT);
    return index % interval === Math.floor(interval / 2)
      ? formats.formatDayAndMonth(day)
      : undefined;
  }

  function createBar(day: LocalDay, index: number): ChartBar {
    const changeNumber = goalChanges.findIndex((change) => change.localDay === day) + 1;
    return {
      ...(totalsByDay.get(day) ?? ZERO_COUNTS),
      axisLabel: getAxisLabel(day, index),
      markerLabel: changeNumber > 0 ? String(changeNumber) : undefined,
    };
  }

  function describeDay(day: LocalDay): string {
    return t('history.dayLabel', {
      day: formats.formatMediumDate(day),
      figures: describeCounts(t, totalsByDay.get(day)),
    });
  }

  const accessibilityProps = createAdjustableProps({
    label: t('history.chart.label', {
      dates: formats.formatDateRange(period.firstDay, period.lastDay),
      figures: describeCounts(t, sumDailyTotals(periodTotals)),
    }),
    value: focusedIndex,
    maxValue: days.length - 1,
    valueText: describeDay(focusedDay),
    onStep: (direction) => setTappedDay(days[focusedIndex + direction] ?? focusedDay),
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
              bars={days.map(createBar)}
              accessibilityProps={accessibilityProps}
              hasNetMarks
              selectedIndex={selectedDay ? focusedIndex : null}
              onSelect={(index) => setTappedDay(days[index])}
            />
            {selectedDay !== undefined && (
              <Text variant="label" isCentered>
                {describeDay(selectedDay)}
              </Text>
            )}
          </>
        )}
        <GoalChangeLegend goalChanges={goalChanges} selectedDay={selectedDay} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
});
