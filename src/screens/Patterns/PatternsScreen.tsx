import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ENTRY_KINDS } from '../../domain/entry';
import type { ScreenProps } from '../../navigation/routes';
import { usePerson } from '../../store/hooks/usePerson';
import { useQuery } from '../../store/hooks/useQuery';
import { loadPeriodReport } from '../../store/thunks/reports';
import { QueryBoundary } from '../common/failure/QueryBoundary';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { ReportHeading } from '../common/report/ReportHeading';
import { ComparisonSection } from './ComparisonSection';
import { HoursSection } from './HoursSection';
import { NotesSection } from './NotesSection';
import { TotalsGrid } from './TotalsGrid';
import { WeekdaysSection } from './WeekdaysSection';

export function PatternsScreen({ route }: ScreenProps<'Patterns'>): ReactNode {
  const { t } = useTranslation();
  const { personId, period } = route.params;
  const { name } = usePerson(personId);
  const query = useQuery(loadPeriodReport, personId, period);

  return (
    <Screen header={<ScreenHeader title={t('patterns.title')} />}>
      <QueryBoundary query={query}>
        {({ statistics }) => (
          <ScrollBody>
            <ReportHeading name={name} period={period} />
            {statistics.totals.recordedDayCount === 0 ? (
              <MessageView
                icon={ChartBarIcon}
                title={t('patterns.empty.title')}
                message={t('patterns.empty.message')}
              />
            ) : (
              <>
                <TotalsGrid statistics={statistics} period={period} />
                <ComparisonSection statistics={statistics} period={period} />
                <HoursSection statistics={statistics} />
                <WeekdaysSection weekdayTotals={statistics.weekdayTotals} />
                {ENTRY_KINDS.map((kind) => (
                  <NotesSection key={kind} kind={kind} rankedNotes={statistics.rankedNotes[kind]} />
                ))}
              </>
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
