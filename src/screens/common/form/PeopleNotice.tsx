import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { formatNames } from '../../../i18n/phrases';
import { useAppSelector } from '../../../store/hooks/redux';
import { usePeople } from '../../../store/hooks/usePerson';
import { selectActivePeople } from '../../../store/slices/people';

/** Names the people whom a form changes. Renders nothing while the list has only one person. */
export function PeopleNotice({ personIds }: { personIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const names = usePeople(personIds).map((person) => person.name);
  const hasSeveralPeople = useAppSelector((state) => selectActivePeople(state).length > 1);
  if (!hasSeveralPeople) return null;

  return (
    <Notice
      icon={names.length > 1 ? UsersIcon : UserIcon}
      message={t('form.forPeople', { names: formatNames(t, names) })}
    />
  );
}
