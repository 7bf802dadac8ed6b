import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '../../../components/overlay/DeleteDialog';
import type { Person } from '../../../domain/person';
import { useAppDispatch } from '../../../store/hooks/redux';
import { useQuery } from '../../../store/hooks/useQuery';
import { removePerson } from '../../../store/thunks/people';
import { loadPersonRecordCounts } from '../../../store/thunks/recordCounts';

interface DeletePersonDialogProps {
  person: Person;
  onClose: () => void;
}

export function DeletePersonDialog({ person, onClose }: DeletePersonDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: personId, name } = person;
  const { data: recordCounts } = useQuery(loadPersonRecordCounts, personId);
  const message = recordCounts
    ? t('people.actions.deleteMessage', {
        name,
        entries: t('common.count.entry', { count: recordCounts.entryCount }),
        goals: t('common.count.goal', { count: recordCounts.goalCount }),
      })
    : t('people.actions.uncountedDeleteMessage', { name });

  return (
    <DeleteDialog
      operation="removePerson"
      title={t('people.actions.deleteTitle', { name })}
      message={message}
      onConfirm={() => dispatch(removePerson(personId)).then(onClose)}
      onCancel={onClose}
    />
  );
}
