import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { trimHourlyTotals } from '../../domain/statistics/hours';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';
import { countEntries } from '../../domain/statistics/periodTotals';
import { useDateFormats } from '../../i18n/dateFormats';
import { describeBusiestHours } from '../common/report/describeBusiestHours';
import { type ChartSeries, PatternChart } from './PatternChart';

const MAX_SHORT_CHART_HOUR_COUNT = 16;
/** A longer chart has fewer labels, so that they fit a narrow phone. */
const LABEL_INTERVAL_HOURS = { short: 4, long: 6 };

interface HoursSectionProps {
  statistics: PeriodStatistics;
  series: ChartSeries;
}

export function HoursSection({ statistics, series }: HoursSectionProps): ReactNode {
  const { t } = useTranslation();
  const formats = useDateFormats();
  const unknownTimeCount = countEntries(statistics.unknownTimeCounts);

  const hourlyTotals = trimHourlyTotals(statistics.hourlyTotals);
  const labelInterval =
    LABEL_INTERVAL_HOURS[hourlyTotals.length > MAX_SHORT_CHART_HOUR_COUNT ? 'long' : 'short'];
  const bars = hourlyTotals.map((total) => {
    const name = formats.formatHour(total.hour);
    return {
      ...total,
      name,
      axisLabel: total.hour % labelInterval === 0 ? name : undefined,
    };
  });

  return (
    <Section title={t('patterns.hours.title')}>
      <Card isPadded>
        {bars.some((bar) => countEntries(bar) > 0) && (
          <PatternChart dimension="hours" series={series} bars={bars} />
        )}
        {describeBusiestHours(t, formats, statistics).map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
        {unknownTimeCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('patterns.hours.unknownTime', { count: unknownTimeCount })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
