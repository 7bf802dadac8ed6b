import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView } from '../../components/MessageView';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ENTRY_KINDS } from '../../domain/entry';
import type { Period } from '../../domain/period';
import type { BehaviorFilter } from '../../domain/statistics/behaviorTracking';
import type { PeriodReport } from '../../store/thunks/reports';
import { ReportHeading } from '../common/report/ReportHeading';
import { BehaviorSections } from './BehaviorSections';
import { ComparisonSection } from './ComparisonSection';
import { HoursSection } from './HoursSection';
import { NotesSection } from './NotesSection';
import { TotalsGrid } from './TotalsGrid';
import { WeekdaysSection } from './WeekdaysSection';

interface PatternsViewProps extends PeriodReport {
  personName: string;
  period: Period;
  onSelectBehavior: (filter: BehaviorFilter) => void;
}

export function PatternsView({
  statistics,
  behaviorStatistics,
  personName,
  period,
  onSelectBehavior,
}: PatternsViewProps): ReactNode {
  const { t } = useTranslation();
  const { recordedDayCount } = statistics.totals;

  if (recordedDayCount === 0) {
    return (
      <ScrollBody>
        <ReportHeading title={personName} period={period} />
        <MessageView
          icon={ChartBarIcon}
          title={t('patterns.empty.title')}
          message={t('patterns.empty.message')}
        />
      </ScrollBody>
    );
  }

  const totalsGrid = <TotalsGrid statistics={statistics} period={period} />;
  return (
    <ScrollBody>
      {behaviorStatistics.length === 0 ? (
        <>
          <ReportHeading title={personName} period={period} />
          {totalsGrid}
        </>
      ) : (
        <>
          <ReportHeading title={personName} period={period} recordedDayCount={recordedDayCount}>
            <Text variant="caption" color="textSecondary">
              {t('patterns.behaviors.caption', { total: period.dayCount })}
            </Text>
          </ReportHeading>
          <BehaviorSections
            behaviorStatistics={behaviorStatistics}
            period={period}
            onSelect={onSelectBehavior}
          />
          <Section title={t('patterns.allEntries')}>{totalsGrid}</Section>
        </>
      )}
      <ComparisonSection statistics={statistics} period={period} kinds={ENTRY_KINDS} />
      <HoursSection statistics={statistics} series="all" />
      <WeekdaysSection weekdayTotals={statistics.weekdayTotals} series="all" />
      {ENTRY_KINDS.map((kind) => (
        <NotesSection
          key={kind}
          title={t(`patterns.notes.title.${kind}`)}
          rankedNotes={statistics.rankedNotes[kind]}
        />
      ))}
    </ScrollBody>
  );
}
