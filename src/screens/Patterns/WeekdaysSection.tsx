import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { WeekdayTotals } from '../../domain/statistics/periodTotals';
import { useDateFormats } from '../../i18n/dateFormats';
import { type ChartSeries, PatternChart } from './PatternChart';

interface WeekdaysSectionProps {
  weekdayTotals: WeekdayTotals[];
  series: ChartSeries;
}

export function WeekdaysSection({ weekdayTotals, series }: WeekdaysSectionProps): ReactNode {
  const { t } = useTranslation();
  const { weekdays, formatWeekday } = useDateFormats();

  const bars = weekdays
    .flatMap((weekday) => weekdayTotals.filter((total) => total.weekday === weekday))
    .map((total) => ({
      ...total,
      name: formatWeekday(total.weekday, 'long'),
      axisLabel: formatWeekday(total.weekday, 'narrow'),
    }));
  // A weekday that was recorded more often has a higher total, so the day counts are stated.
  const counts = bars
    .filter((bar) => bar.recordedDayCount > 0)
    .map((bar) =>
      t('patterns.weekdays.dayCount', {
        weekday: formatWeekday(bar.weekday, 'short'),
        recorded: bar.recordedDayCount,
      }),
    )
    .join(', ');

  return (
    <Section title={t('patterns.weekdays.title')}>
      <Card isPadded>
        <PatternChart dimension="weekdays" series={series} bars={bars} />
        <Text variant="caption" color="textSecondary">
          {t('patterns.weekdays.recordedDays', { counts })}
        </Text>
      </Card>
    </Section>
  );
}
