import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmojiField } from '../../components/EmojiField';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Overlay } from '../../components/overlay/Overlay';
import { TextField } from '../../components/TextField';
import type { GoalFields } from '../../domain/goal';
import {
  DESCRIPTION_RULE,
  type GoalInput,
  TITLE_RULE,
  validateGoalInput,
} from '../../domain/goalInput';
import { REWARD_TEXT_RULE } from '../../domain/reward';
import { FormScreen } from '../common/form/FormScreen';
import { useForm } from '../common/form/useForm';
import { TargetField } from './TargetField';

const REWARD_PRESETS = ['🛝', '🧩', '🎮', '🫧', '📚', '🎬', '🍦', '🎵', '🚲', '🧸'];

export interface Confirmation {
  title: string;
  message: string;
  confirmTitle: string;
}

interface GoalFormProps extends PropsWithChildren {
  title: string;
  initialInput: GoalInput;
  /** Returns the question to ask before `fields` are saved, or null to save at once. */
  getConfirmation: (fields: GoalFields) => Confirmation | null;
  onSave: (fields: GoalFields) => Promise<void>;
}

/** `children` go above the fields. */
export function GoalForm({
  title,
  initialInput,
  getConfirmation,
  onSave,
  children,
}: GoalFormProps): ReactNode {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const [pendingSave, setPendingSave] = useState<{
    fields: GoalFields;
    confirmation: Confirmation;
  } | null>(null);
  const { firstInputRef, input, changeInput, ...form } = useForm({
    operation: 'saveGoal',
    initialInput,
    validateInput: validateGoalInput,
    firstField: 'title',
  });

  async function saveAndClose(fields: GoalFields): Promise<void> {
    await onSave(fields);
    setPendingSave(null);
    setIsSaved(true);
  }

  async function confirmOrSave(fields: GoalFields): Promise<void> {
    const confirmation = getConfirmation(fields);
    if (confirmation) setPendingSave({ fields, confirmation });
    else await saveAndClose(fields);
  }

  return (
    <FormScreen
      title={title}
      isDirty={form.isDirty}
      isSaved={isSaved}
      errorMessage={form.errorMessage}
      actions={<Button title={t('goalEdit.save')} onPress={() => form.submitForm(confirmOrSave)} />}
    >
      {children}
      <TextField
        ref={firstInputRef}
        label={t('goalEdit.title')}
        rule={TITLE_RULE}
        value={input.title}
        onChangeText={(text) => changeInput({ title: text })}
        requiredMessage={form.hasTriedToSave ? t('goalEdit.titleRequired') : undefined}
        returnKeyType="done"
      />
      <TargetField
        value={input.targetStars}
        hasTriedToSave={form.hasTriedToSave}
        onChange={(targetStars) => changeInput({ targetStars })}
      />
      <TextField
        label={t('goalEdit.rewardText')}
        rule={REWARD_TEXT_RULE}
        value={input.rewardText}
        onChangeText={(rewardText) => changeInput({ rewardText })}
        returnKeyType="done"
      />
      <EmojiField
        label={t('goalEdit.rewardEmoji')}
        presets={REWARD_PRESETS}
        value={input.rewardEmoji}
        onChange={(rewardEmoji) => changeInput({ rewardEmoji })}
      />
      <TextField
        label={t('goalEdit.description')}
        hint={t('goalEdit.descriptionHint')}
        rule={DESCRIPTION_RULE}
        value={input.description}
        onChangeText={(description) => changeInput({ description })}
      />
      {pendingSave && (
        <Overlay onClose={() => setPendingSave(null)}>
          <ConfirmDialog
            operation="saveGoal"
            {...pendingSave.confirmation}
            confirmVariant="primary"
            onConfirm={() => saveAndClose(pendingSave.fields)}
            onCancel={() => setPendingSave(null)}
          />
        </Overlay>
      )}
    </FormScreen>
  );
}
