import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { Sheet } from '../../../components/overlay/Sheet';
import type { GroupFields } from '../../../domain/groupMembership';
import { type GroupForm, GroupNameField } from '../../common/group/GroupNameField';

interface NewGroupSheetProps {
  form: GroupForm;
  /** The members' names, as one phrase. */
  names: string;
  onSave: (fields: GroupFields) => Promise<void>;
  onClose: () => void;
}

export function NewGroupSheet({ form, names, onSave, onClose }: NewGroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const submitGroup = (): void => form.submitForm(onSave);
  const footer = (
    <>
      {form.errorMessage !== undefined && <ErrorMessage message={form.errorMessage} />}
      <Button title={t('groups.save')} onPress={submitGroup} />
    </>
  );

  return (
    <Sheet title={t('selection.saveAsGroup')} subtitle={names} footer={footer} onClose={onClose}>
      <GroupNameField form={form} autoFocus onSubmitEditing={submitGroup} />
    </Sheet>
  );
}
