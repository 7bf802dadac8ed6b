import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { BarChart } from '../../components/chart/BarChart';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { WeekdayTotals } from '../../domain/statistics/periodTotals';
import { useDateFormats } from '../../i18n/dateFormats';
import { describeCounts } from '../../i18n/phrases';

export function WeekdaysSection({ weekdayTotals }: { weekdayTotals: WeekdayTotals[] }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormats();

  const bars = weekdayTotals.map((total) => ({
    ...total,
    axisLabel: formatWeekday(total.weekday, 'narrow'),
  }));
  const recordedTotals = weekdayTotals.filter((total) => total.recordedDayCount > 0);
  const figures = recordedTotals
    .map((total) => `${formatWeekday(total.weekday, 'long')}: ${describeCounts(t, total)}.`)
    .join(' ');
  // A weekday that was recorded more often has a higher total, so the day counts are stated.
  const counts = recordedTotals
    .map((total) => `${formatWeekday(total.weekday, 'short')}\u00A0${total.recordedDayCount}`)
    .join(', ');

  return (
    <Section title={t('patterns.weekdays.title')}>
      <Card isPadded>
        <BarChart
          bars={bars}
          accessibilityProps={{
            accessible: true,
            role: 'img',
            'aria-label': t('patterns.weekdays.label', { figures }),
          }}
        />
        <Text variant="caption" color="textSecondary">
          {t('patterns.weekdays.recordedDays', { counts })}
        </Text>
      </Card>
    </Section>
  );
}
