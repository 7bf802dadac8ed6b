import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { Overlay } from '../../../components/overlay/Overlay';
import { type GroupFields, validateGroupInput } from '../../../domain/groupMembership';
import type { Person } from '../../../domain/person';
import { useAppDispatch } from '../../../store/hooks/redux';
import { addGroup } from '../../../store/thunks/groups';
import { archivePeople } from '../../../store/thunks/people';
import { DiscardDialog } from '../../common/form/DiscardDialog';
import { useForm } from '../../common/form/useForm';
import { MembershipSheet } from '../groups/MembershipSheet';
import { NewGroupSheet } from '../groups/NewGroupSheet';
import { useNames } from '../useNames';
import { type MenuChoice, SelectionMenu } from './SelectionMenu';

type Step = 'menu' | 'discardName' | MenuChoice;

interface SelectionActionsProps {
  /** The selected people. */
  people: Person[];
  shownGroupId: string | undefined;
  onShowGroup: (groupId: string | null) => void;
  onArchived: () => void;
  onClose: () => void;
}

/** The sheet that More opens, and the sheets and dialogs that replace it in the same modal. */
export function SelectionActions({
  people,
  shownGroupId,
  onShowGroup,
  onArchived,
  onClose,
}: SelectionActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>('menu');
  const names = useNames(people);
  const personIds = people.map((person) => person.id);
  const groupForm = useForm({
    operation: 'addGroup',
    initialInput: { name: '' },
    validateInput: validateGroupInput,
    firstField: 'name',
  });

  function requestClose(): void {
    if (step === 'discardName') setStep('newGroup');
    else if (groupForm.isDirty) setStep('discardName');
    else onClose();
  }

  async function saveGroup({ name }: GroupFields): Promise<void> {
    onShowGroup(await dispatch(addGroup({ name, personIds })));
    onClose();
  }

  function finishMembershipChange(leftGroupIds: string[]): void {
    // Otherwise the list would hide the people who are still selected.
    if (shownGroupId !== undefined && leftGroupIds.includes(shownGroupId)) onShowGroup(null);
    onClose();
  }

  async function archiveSelection(): Promise<void> {
    onClose();
    if (await dispatch(archivePeople(personIds))) onArchived();
  }

  return (
    <Overlay onClose={requestClose}>
      {step === 'menu' && <SelectionMenu people={people} onChoose={setStep} onClose={onClose} />}
      {step === 'newGroup' && (
        <NewGroupSheet form={groupForm} names={names} onSave={saveGroup} onClose={requestClose} />
      )}
      {step === 'discardName' && <DiscardDialog onDiscard={onClose} onCancel={requestClose} />}
      {step === 'memberships' && (
        <MembershipSheet people={people} onSaved={finishMembershipChange} onClose={onClose} />
      )}
      {step === 'archive' && (
        <ConfirmDialog
          operation="archivePeople"
          title={t('selection.archiveTitle', { count: people.length })}
          message={t('selection.archiveMessage', { names })}
          confirmTitle={t('people.actions.archive')}
          confirmVariant="primary"
          onConfirm={archiveSelection}
          onCancel={onClose}
        />
      )}
    </Overlay>
  );
}
