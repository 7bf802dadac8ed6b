import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { usePerson } from '../../store/hooks/usePerson';
import { useQuery } from '../../store/hooks/useQuery';
import { loadPeriodReport } from '../../store/thunks/reports';
import { QueryBoundary } from '../common/failure/QueryBoundary';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { PatternsView } from './PatternsView';

export function PatternsScreen({ navigation, route }: ScreenProps<'Patterns'>): ReactNode {
  const { t } = useTranslation();
  const { personId, period } = route.params;
  const { name } = usePerson(personId);
  const query = useQuery(loadPeriodReport, personId, period);

  return (
    <Screen header={<ScreenHeader title={t('patterns.title')} />}>
      <QueryBoundary query={query}>
        {(report) => (
          <PatternsView
            {...report}
            personName={name}
            period={period}
            onSelectBehavior={(filter) =>
              navigation.navigate('BehaviorPatterns', { personId, period, ...filter })
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
