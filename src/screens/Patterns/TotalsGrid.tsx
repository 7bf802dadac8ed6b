import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '../../components/Grid';
import { StatTile } from '../../components/StatTile';
import type { Period } from '../../domain/period';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';
import { useLayout } from '../../theme/layout';

interface TotalsGridProps {
  statistics: PeriodStatistics;
  period: Period;
}

export function TotalsGrid({
  statistics: { totals, starsPerSetback },
  period,
}: TotalsGridProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <Grid columnCount={isLargeText ? 1 : 2}>
      <StatTile
        label={t('common.kindPlural.star')}
        value={t('common.number', { value: totals.starCount })}
        fill="surfacePositive"
      />
      <StatTile
        label={t('common.kindPlural.setback')}
        value={t('common.number', { value: totals.setbackCount })}
      />
      <StatTile
        label={t('patterns.starsPerSetback')}
        value={
          starsPerSetback === null
            ? t('patterns.noSetbacks')
            : t('common.number', { value: starsPerSetback })
        }
        fill="surfaceAccent"
      />
      <StatTile
        label={t('patterns.recordedDays')}
        value={t('patterns.recordedDaysValue', {
          recorded: totals.recordedDayCount,
          total: period.dayCount,
        })}
      />
    </Grid>
  );
}
