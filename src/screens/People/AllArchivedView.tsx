import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { EditGroupsButton } from './groups/EditGroupsButton';
import { PeopleHeader } from './PeopleHeader';

export function AllArchivedView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<PeopleHeader />}>
      <WriteFailureBanner />
      <ScrollBody>
        <MessageView
          icon={ArchiveIcon}
          title={t('people.allArchived.title')}
          message={t('people.allArchived.message')}
        >
          <Button
            title={t('archivedPeople.title')}
            onPress={() => navigation.navigate('ArchivedPeople')}
          />
          <EditGroupsButton />
        </MessageView>
      </ScrollBody>
    </Screen>
  );
}
