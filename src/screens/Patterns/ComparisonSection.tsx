import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getKindCount } from '../../domain/dailyTotal';
import { ENTRY_KINDS } from '../../domain/entry';
import type { Period } from '../../domain/period';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';
import type { PeriodComparison } from '../../domain/statistics/periodTotals';
import { layoutStyles } from '../../theme/layout';
import { describeMissingComparison } from '../common/report/reportSentences';
import { ValueBar } from './ValueBar';

function ComparisonBars({
  comparison: { current, previous },
  period,
}: {
  comparison: PeriodComparison;
  period: Period;
}): ReactNode {
  const { t } = useTranslation();
  const maxValue = Math.max(
    current.starCount,
    current.setbackCount,
    previous.starCount,
    previous.setbackCount,
  );
  return ENTRY_KINDS.map((kind) => (
    <View key={kind} style={layoutStyles.stack}>
      <Text variant="bodyStrong">{t(`patterns.comparison.average.${kind}`)}</Text>
      <ValueBar
        title={t('patterns.comparison.current', { count: period.dayCount })}
        kind={kind}
        value={getKindCount(current, kind)}
        maxValue={maxValue}
      />
      <ValueBar
        title={t('patterns.comparison.previous', { count: period.dayCount })}
        kind={kind}
        value={getKindCount(previous, kind)}
        maxValue={maxValue}
      />
    </View>
  ));
}

interface ComparisonSectionProps {
  statistics: PeriodStatistics;
  period: Period;
}

export function ComparisonSection({
  statistics: { comparison, totals, previousTotals },
  period,
}: ComparisonSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('patterns.comparison.title')}>
      <Card isPadded>
        {comparison ? (
          <ComparisonBars comparison={comparison} period={period} />
        ) : (
          <Text>{describeMissingComparison(t, period)}</Text>
        )}
        <Text variant="caption" color="textSecondary">
          {t('patterns.comparison.recordedDays', {
            current: totals.recordedDayCount,
            previous: previousTotals.recordedDayCount,
          })}
        </Text>
      </Card>
    </Section>
  );
}
