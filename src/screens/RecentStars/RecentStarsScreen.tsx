import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { filterMembers } from '../../domain/groupMembership';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks/redux';
import { useQuery } from '../../store/hooks/useQuery';
import { selectToday } from '../../store/slices/device';
import { selectGroups } from '../../store/slices/groups';
import { selectActivePeople } from '../../store/slices/people';
import { loadRecentStars } from '../../store/thunks/recentStars';
import { layoutStyles } from '../../theme/layout';
import { BottomBar } from '../common/bottomBar/BottomBar';
import { TodayCaption, UndoSlot } from '../common/bottomBar/UndoSlot';
import { QueryBoundary } from '../common/failure/QueryBoundary';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { RecentStarsList } from './RecentStarsList';

export function RecentStarsScreen({ route }: ScreenProps<'RecentStars'>): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const group = useAppSelector(selectGroups).find(({ id }) => id === route.params.groupId);
  const personIds = filterMembers(useAppSelector(selectActivePeople), group).map(({ id }) => id);
  const query = useQuery(loadRecentStars, personIds, today);

  return (
    <Screen header={<ScreenHeader title={t('recentStars.title')} />}>
      <QueryBoundary query={query}>
        {(report) => (
          <RecentStarsList report={report} groupName={group?.name ?? t('recentStars.everyone')} />
        )}
      </QueryBoundary>
      <BottomBar>
        <UndoSlot style={layoutStyles.readableWidth}>
          <TodayCaption textAlign="center" />
        </UndoSlot>
      </BottomBar>
    </Screen>
  );
}
