import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useDateFormats } from '../../i18n/dateFormats';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks/redux';
import { usePerson } from '../../store/hooks/usePerson';
import { useQuery } from '../../store/hooks/useQuery';
import { selectDevice } from '../../store/slices/device';
import { loadSummaryReport } from '../../store/thunks/reports';
import { QueryBoundary } from '../common/failure/QueryBoundary';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { ReportHeading } from '../common/report/ReportHeading';
import { createSummarySections } from './summarySections';
import { SummaryText } from './SummaryText';

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactNode {
  const { t } = useTranslation();
  const formats = useDateFormats();
  const { personId, period } = route.params;
  const { name, streakWeekdays } = usePerson(personId);
  const { today, timeZone } = useAppSelector(selectDevice);
  const query = useQuery(loadSummaryReport, personId, period);
  const context = { t, formats, period, today, timeZone, streakWeekdays };

  return (
    <Screen header={<ScreenHeader title={t('summary.title')} />}>
      <QueryBoundary query={query}>
        {(report) => (
          <ScrollBody>
            <Card isPadded>
              <ReportHeading title={name} period={period} />
              <SummaryText sections={createSummarySections({ ...report, ...context })} />
            </Card>
            {report.statistics.totals.recordedDayCount === 0 && (
              <Text color="textSecondary" isCentered>
                {t('summary.emptyHint')}
              </Text>
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
