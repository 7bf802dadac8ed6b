import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import type { ScreenProps } from '../../navigation/routes';
import { usePerson } from '../../store/hooks/usePerson';
import { useQuery } from '../../store/hooks/useQuery';
import { loadGoals } from '../../store/thunks/goals';
import { CelebrationBanner } from '../common/celebration/CelebrationBanner';
import { QueryBoundary } from '../common/failure/QueryBoundary';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { BehaviorsLink } from './BehaviorsLink';
import { GoalList } from './GoalList';

export function GoalsScreen({ navigation, route }: ScreenProps<'Goals'>): ReactNode {
  const { t } = useTranslation();
  const { personId } = route.params;
  const { name } = usePerson(personId);
  const query = useQuery(loadGoals, personId);

  const emptyState = (
    <ScrollBody hasFooter>
      <MessageView
        icon={TargetIcon}
        title={t('goals.empty.title')}
        message={t('goals.empty.message')}
      />
      <BehaviorsLink personId={personId} />
    </ScrollBody>
  );

  return (
    <Screen header={<ScreenHeader title={t('goals.title', { name })} />}>
      <WriteFailureBanner />
      <QueryBoundary query={query} hasFooter>
        {(goals) =>
          goals.length > 0 ? <GoalList personId={personId} goals={goals} /> : emptyState
        }
      </QueryBoundary>
      <CelebrationBanner personId={personId} placement="aboveFooter" />
      <ScreenFooter>
        <Button
          title={t('goals.new')}
          icon={PlusIcon}
          onPress={() => navigation.navigate('GoalCreate', { personIds: [personId] })}
        />
      </ScreenFooter>
    </Screen>
  );
}
