import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Overlay } from '../../components/overlay/Overlay';
import { Sheet } from '../../components/overlay/Sheet';
import type { Reward } from '../../domain/reward';
import { type RewardInput, toRewardInput, validateRewardInput } from '../../domain/rewardInput';
import { DiscardDialog } from '../common/form/DiscardDialog';
import { RewardFields } from '../common/form/RewardFields';
import { useForm } from '../common/form/useForm';

interface RewardEditorProps {
  /** Null for a new reward. */
  reward: Reward | null;
  otherRewards: Reward[];
  onSave: (reward: Reward) => Promise<void>;
  onRemove: () => Promise<void>;
  onClose: () => void;
}

/** A sheet that adds, edits or removes one reward, and closes when that is stored. */
export function RewardEditor({
  reward,
  otherRewards,
  onSave,
  onRemove,
  onClose,
}: RewardEditorProps): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'discard' | 'remove' | null>(null);
  const { firstInputRef, input, changeInput, ...form } = useForm({
    operation: 'saveReward',
    initialInput: toRewardInput(reward),
    validateInput: (nextInput: RewardInput) => validateRewardInput(nextInput, otherRewards),
    firstField: 'text',
  });

  function closeDialog(): void {
    setDialog(null);
  }

  function requestClose(): void {
    if (form.isDirty) setDialog('discard');
    else onClose();
  }

  const footer = (
    <>
      {form.errorMessage !== undefined && <ErrorMessage message={form.errorMessage} />}
      <Button
        title={t('common.save')}
        onPress={() => form.submitForm((fields) => onSave(fields).then(onClose))}
      />
    </>
  );

  return (
    <Overlay onClose={dialog ? closeDialog : requestClose}>
      {dialog === 'discard' && <DiscardDialog onDiscard={onClose} onCancel={closeDialog} />}
      {dialog === 'remove' && (
        <ConfirmDialog
          operation="removeReward"
          title={t('rewards.remove.title')}
          message={t('rewards.remove.message')}
          confirmTitle={t('form.remove')}
          onConfirm={() => onRemove().then(onClose)}
          onCancel={closeDialog}
        />
      )}
      {dialog === null && (
        <Sheet
          title={t(reward ? 'rewards.edit' : 'rewards.add')}
          subtitle={t('rewards.editorHint')}
          footer={footer}
          onClose={requestClose}
        >
          <RewardFields
            textInputRef={firstInputRef}
            textLabel={t('rewards.text')}
            emojiLabel={t('rewards.emoji')}
            value={input}
            requiredMessage={form.hasTriedToSave ? t('rewards.required') : undefined}
            duplicateMessage={form.errors.text === 'duplicate' ? t('rewards.duplicate') : undefined}
            onChange={changeInput}
          />
          {reward && (
            <Button
              title={t('rewards.remove.action')}
              icon={TrashIcon}
              variant="secondary"
              size="small"
              onPress={() => setDialog('remove')}
            />
          )}
        </Sheet>
      )}
    </Overlay>
  );
}
