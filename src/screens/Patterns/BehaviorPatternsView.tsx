import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '../../components/Grid';
import { ScrollBody } from '../../components/ScrollBody';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import type { ChartMarker } from '../../domain/chartMarkers';
import { getKindCount, ZERO_COUNTS } from '../../domain/dailyTotal';
import type { EntryKind } from '../../domain/entry';
import type { Period } from '../../domain/period';
import { useDateFormats } from '../../i18n/dateFormats';
import type { BehaviorReport } from '../../store/thunks/reports';
import { useLayout } from '../../theme/layout';
import { ReportHeading } from '../common/report/ReportHeading';
import { ComparisonSection } from './ComparisonSection';
import { DaysSection } from './DaysSection';
import { describeTrackedDates } from './describeTrackedDates';
import { HoursSection } from './HoursSection';
import { NotesSection } from './NotesSection';
import { WeekdaysSection } from './WeekdaysSection';

interface BehaviorPatternsViewProps extends Omit<BehaviorReport, 'dayEvents'> {
  markers: ChartMarker[];
  personName: string;
  period: Period;
  kind: EntryKind;
}

export function BehaviorPatternsView({
  behavior,
  statistics,
  dailyTotals,
  markers,
  personName,
  period,
  kind,
}: BehaviorPatternsViewProps): ReactNode {
  const { t } = useTranslation();
  const formats = useDateFormats();
  const { isLargeText } = useLayout();
  const entryCount = getKindCount(statistics.totals, kind);
  const average = getKindCount(statistics.dailyAverages ?? ZERO_COUNTS, kind);
  const captions = [
    t(`patterns.behavior.owner.${kind}`, { name: personName }),
    ...(behavior ? describeTrackedDates(t, formats, behavior, period) : []),
  ];

  return (
    <ScrollBody>
      <ReportHeading
        title={behavior?.name ?? t('patterns.behaviors.unassigned')}
        emoji={behavior?.emoji}
        period={period}
        recordedDayCount={statistics.totals.recordedDayCount}
      >
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="textSecondary">
            {caption}
          </Text>
        ))}
      </ReportHeading>
      <Grid columnCount={isLargeText ? 1 : 2}>
        <StatTile
          label={t(`common.kindPlural.${kind}`)}
          value={t('common.number', { value: entryCount })}
          fill={kind === 'star' ? 'surfacePositive' : 'surface'}
        />
        <StatTile
          label={t('patterns.behavior.average')}
          value={t('common.number', { value: average })}
          fill="surfaceAccent"
        />
      </Grid>
      {entryCount > 0 ? (
        <DaysSection period={period} dailyTotals={dailyTotals} markers={markers} kind={kind} />
      ) : (
        <Text>{t('patterns.behavior.empty', { total: period.dayCount })}</Text>
      )}
      {behavior && <ComparisonSection statistics={statistics} period={period} kinds={[kind]} />}
      {entryCount > 0 && (
        <>
          <HoursSection statistics={statistics} series={kind} />
          <WeekdaysSection weekdayTotals={statistics.weekdayTotals} series={kind} />
          <NotesSection
            title={t('patterns.behavior.notes')}
            rankedNotes={statistics.rankedNotes[kind]}
          />
        </>
      )}
    </ScrollBody>
  );
}
