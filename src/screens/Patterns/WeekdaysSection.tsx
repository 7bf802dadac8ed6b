import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { WeekdayTotals } from '../../domain/statistics/periodTotals';
import { useDateFormats } from '../../i18n/dateFormats';
import { PatternChart } from './PatternChart';

export function WeekdaysSection({ weekdayTotals }: { weekdayTotals: WeekdayTotals[] }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormats();

  const bars = weekdayTotals.map((total) => ({
    ...total,
    name: formatWeekday(total.weekday, 'long'),
    axisLabel: formatWeekday(total.weekday, 'narrow'),
  }));
  const recordedTotals = weekdayTotals.filter((total) => total.recordedDayCount > 0);
  // A weekday that was recorded more often has a higher total, so the day counts are stated.
  const counts = recordedTotals
    .map((total) => `${formatWeekday(total.weekday, 'short')}\u00A0${total.recordedDayCount}`)
    .join(', ');

  return (
    <Section title={t('patterns.weekdays.title')}>
      <Card isPadded>
        <PatternChart dimension="weekdays" bars={bars} />
        <Text variant="caption" color="textSecondary">
          {t('patterns.weekdays.recordedDays', { counts })}
        </Text>
      </Card>
    </Section>
  );
}
