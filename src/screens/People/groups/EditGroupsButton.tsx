import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../components/TextButton';
import { useAppSelector } from '../../../store/hooks/redux';
import { selectGroups } from '../../../store/slices/groups';
import { GroupListSheet } from './GroupListSheet';

/** Renders nothing until a group exists. */
export function EditGroupsButton(): ReactNode {
  const { t } = useTranslation();
  const hasGroups = useAppSelector((state) => selectGroups(state).length > 0);
  const [isListOpen, setIsListOpen] = useState(false);
  if (!hasGroups) return null;

  return (
    <>
      <TextButton title={t('groups.editAll')} onPress={() => setIsListOpen(true)} />
      {isListOpen && <GroupListSheet onClose={() => setIsListOpen(false)} />}
    </>
  );
}
