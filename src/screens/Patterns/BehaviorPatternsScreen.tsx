import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { listChartMarkers } from '../../domain/chartMarkers';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks/redux';
import { usePerson } from '../../store/hooks/usePerson';
import { useQuery } from '../../store/hooks/useQuery';
import { selectDevice } from '../../store/slices/device';
import { loadBehaviorReport } from '../../store/thunks/reports';
import { QueryBoundary } from '../common/failure/QueryBoundary';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { BehaviorPatternsView } from './BehaviorPatternsView';

export function BehaviorPatternsScreen({ route }: ScreenProps<'BehaviorPatterns'>): ReactNode {
  const { t } = useTranslation();
  const { personId, period, kind, behaviorId } = route.params;
  const { name } = usePerson(personId);
  const device = useAppSelector(selectDevice);
  const query = useQuery(loadBehaviorReport, personId, period, { kind, behaviorId });

  return (
    <Screen header={<ScreenHeader title={t('patterns.behavior.title')} />}>
      <QueryBoundary query={query}>
        {({ dayEvents, ...report }) => (
          <BehaviorPatternsView
            {...report}
            markers={listChartMarkers({ goals: [], dayEvents }, period, device)}
            personName={name}
            period={period}
            kind={kind}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
