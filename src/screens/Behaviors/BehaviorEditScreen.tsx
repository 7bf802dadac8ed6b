import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Overlay } from '../../components/overlay/Overlay';
import {
  type BehaviorFields,
  type BehaviorInput,
  validateBehaviorInput,
} from '../../domain/behavior';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectBehaviors } from '../../store/slices/boardSetups';
import { editBehavior, removeBehavior } from '../../store/thunks/behaviors';
import { FormScreen } from '../common/form/FormScreen';
import { useForm } from '../common/form/useForm';
import { BehaviorFormFields } from './BehaviorFormFields';

export function BehaviorEditScreen({ route }: ScreenProps<'BehaviorEdit'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { behavior } = route.params;
  const behaviors = useAppSelector((state) => selectBehaviors(state, behavior.personId));
  const otherBehaviors = behaviors.filter(({ id }) => id !== behavior.id);
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { firstInputRef, input, changeInput, ...form } = useForm({
    operation: 'editBehavior',
    initialInput: { name: behavior.name, emoji: behavior.emoji ?? '' },
    validateInput: (nextInput: BehaviorInput) => validateBehaviorInput(nextInput, otherBehaviors),
    firstField: 'name',
  });

  async function saveAndClose(fields: BehaviorFields): Promise<void> {
    await dispatch(editBehavior(behavior, fields));
    setIsSaved(true);
  }

  async function removeAndClose(): Promise<void> {
    await dispatch(removeBehavior(behavior));
    setIsConfirmingRemoval(false);
    setIsSaved(true);
  }

  return (
    <FormScreen
      title={t('behaviors.edit')}
      isDirty={form.isDirty}
      isSaved={isSaved}
      errorMessage={form.errorMessage}
      actions={<Button title={t('common.save')} onPress={() => form.submitForm(saveAndClose)} />}
    >
      <BehaviorFormFields
        kind={behavior.kind}
        input={input}
        nameInputRef={firstInputRef}
        hasTriedToSave={form.hasTriedToSave}
        isNameDuplicate={form.errors.name === 'duplicate'}
        onChange={changeInput}
      />
      <Button
        title={t('behaviors.remove.action')}
        icon={TrashIcon}
        variant="secondary"
        size="small"
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <Overlay onClose={() => setIsConfirmingRemoval(false)}>
          <ConfirmDialog
            operation="removeBehavior"
            title={t('behaviors.remove.title')}
            message={t('behaviors.remove.message', { name: behavior.name })}
            confirmTitle={t('form.remove')}
            onConfirm={removeAndClose}
            onCancel={() => setIsConfirmingRemoval(false)}
          />
        </Overlay>
      )}
    </FormScreen>
  );
}
