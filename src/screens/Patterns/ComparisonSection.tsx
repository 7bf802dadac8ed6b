import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getKindCount } from '../../domain/dailyTotal';
import type { EntryKind } from '../../domain/entry';
import type { Period } from '../../domain/period';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';
import {
  MIN_COMPARISON_DAY_COUNT,
  type PeriodComparison,
} from '../../domain/statistics/periodTotals';
import { layoutStyles } from '../../theme/layout';
import { ValueBar } from './ValueBar';

interface ComparisonBarsProps {
  comparison: PeriodComparison;
  period: Period;
  kinds: readonly EntryKind[];
}

function ComparisonBars({
  comparison: { current, previous },
  period,
  kinds,
}: ComparisonBarsProps): ReactNode {
  const { t } = useTranslation();
  const maxValue = Math.max(
    current.starCount,
    current.setbackCount,
    previous.starCount,
    previous.setbackCount,
  );
  return kinds.map((kind) => (
    <View key={kind} style={layoutStyles.stack}>
      <Text variant="bodyStrong">{t(`patterns.comparison.average.${kind}`)}</Text>
      <ValueBar
        title={t('patterns.comparison.current', { total: period.dayCount })}
        kind={kind}
        value={getKindCount(current, kind)}
        maxValue={maxValue}
      />
      <ValueBar
        title={t('patterns.comparison.previous', { total: period.dayCount })}
        kind={kind}
        value={getKindCount(previous, kind)}
        maxValue={maxValue}
      />
    </View>
  ));
}

interface ComparisonSectionProps extends Omit<ComparisonBarsProps, 'comparison'> {
  statistics: PeriodStatistics;
}

export function ComparisonSection({
  statistics: { comparison, totals, previousTotals },
  period,
  kinds,
}: ComparisonSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('patterns.comparison.title')}>
      <Card isPadded>
        {comparison ? (
          <ComparisonBars comparison={comparison} period={period} kinds={kinds} />
        ) : (
          <Text>{t('patterns.comparison.missing', { minimum: MIN_COMPARISON_DAY_COUNT })}</Text>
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
