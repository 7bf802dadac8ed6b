import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getKindCount } from '../../domain/dailyTotal';
import { ENTRY_KINDS } from '../../domain/entry';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';
import { useDateFormats } from '../../i18n/dateFormats';
import { describeBusiestHours } from '../common/report/reportSentences';
import { PatternChart } from './PatternChart';

// The chart always spans these hours, and widens to include any entry outside them.
const DEFAULT_FIRST_HOUR = 7;
const DEFAULT_LAST_HOUR = 20;
const LABEL_INTERVAL_HOURS = 4;

export function HoursSection({
  statistics: { hourlyTotals, busiestHours, totals },
}: {
  statistics: PeriodStatistics;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useDateFormats();

  const recordedTotals = hourlyTotals.filter((total) => total.starCount + total.setbackCount > 0);
  const recordedHours = recordedTotals.map((total) => total.hour);
  const bars = hourlyTotals
    .slice(
      Math.min(DEFAULT_FIRST_HOUR, ...recordedHours),
      Math.max(DEFAULT_LAST_HOUR, ...recordedHours) + 1,
    )
    .map((total) => ({
      ...total,
      name: formats.formatHour(total.hour),
      axisLabel:
        total.hour % LABEL_INTERVAL_HOURS === 0 ? formats.formatHour(total.hour) : undefined,
    }));

  return (
    <Section title={t('patterns.hours.title')}>
      <Card isPadded>
        <PatternChart dimension="hours" bars={bars} />
        {ENTRY_KINDS.filter((kind) => getKindCount(totals, kind) > 0).map((kind) => (
          <Text key={kind}>{describeBusiestHours(t, formats, kind, busiestHours[kind])}</Text>
        ))}
      </Card>
    </Section>
  );
}
