import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { MessageView } from '../../../components/MessageView';
import type { Person } from '../../../domain/person';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useNames } from '../useNames';

/** Shown when no active person matches the search. */
export function NoMatchView({ archivedMatches }: { archivedMatches: Person[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const names = useNames(archivedMatches);
  const count = archivedMatches.length;
  const title =
    count > 0 ? t('people.search.archived', { names, count }) : t('people.search.emptyTitle');
  useAnnouncement(title);

  if (count === 0) {
    return (
      <MessageView
        icon={MagnifyingGlassIcon}
        title={title}
        message={t('people.search.emptyMessage')}
      />
    );
  }
  return (
    <MessageView icon={ArchiveIcon} title={title} message={t('people.search.archivedMessage')}>
      <Button
        title={t('archivedPeople.title')}
        variant="secondary"
        onPress={() => navigation.navigate('ArchivedPeople')}
      />
    </MessageView>
  );
}
