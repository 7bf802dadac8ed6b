import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { type GoalFields, isLongTarget } from '../../domain/goal';
import {
  DESCRIPTION_RULE,
  type GoalInput,
  parseTargetStars,
  TITLE_RULE,
  validateGoalInput,
} from '../../domain/goalInput';
import type { Reward } from '../../domain/reward';
import { FormScreen } from '../common/form/FormScreen';
import { SaveDialog } from '../common/form/SaveDialog';
import { type Confirmation, useConfirmedSave } from '../common/form/useConfirmedSave';
import { useForm } from '../common/form/useForm';
import { GoalRewardFields } from './GoalRewardFields';
import { MilestoneIntervalField } from './MilestoneIntervalField';
import { TargetField } from './TargetField';

interface GoalFormProps extends PropsWithChildren {
  title: string;
  initialInput: GoalInput;
  /** Read once, because the save appends to the stored list before the screen has closed. */
  initialRewardList: Reward[];
  /** Returns the question to ask before `fields` are saved, or null to save at once. */
  getConfirmation: (fields: GoalFields) => Confirmation | null;
  onSave: (fields: GoalFields) => Promise<void>;
}

/** `children` go above the fields. */
export function GoalForm({
  title,
  initialInput,
  initialRewardList,
  getConfirmation,
  onSave,
  children,
}: GoalFormProps): ReactNode {
  const { t } = useTranslation();
  const [rewardList] = useState(initialRewardList);
  const { isSaved, pendingSave, requestSave } = useConfirmedSave(getConfirmation, onSave);
  const { firstInputRef, input, changeInput, ...form } = useForm({
    operation: 'saveGoal',
    initialInput,
    validateInput: validateGoalInput,
    firstField: 'title',
  });
  const canHaveMilestone = isLongTarget(parseTargetStars(input.targetStars) ?? 0);
  const rewardProps = { rewardList, initialInput, input, onChange: changeInput };

  return (
    <FormScreen
      title={title}
      isDirty={form.isDirty}
      isSaved={isSaved}
      errorMessage={form.errorMessage}
      actions={<Button title={t('goalEdit.save')} onPress={() => form.submitForm(requestSave)} />}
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
      <GoalRewardFields {...rewardProps} rewardRole="main" />
      {canHaveMilestone && (
        <MilestoneIntervalField
          value={input.milestoneInterval}
          onChange={(milestoneInterval) => changeInput({ milestoneInterval })}
        />
      )}
      {canHaveMilestone && input.milestoneInterval !== null && (
        <GoalRewardFields
          {...rewardProps}
          rewardRole="milestone"
          requiredMessage={form.hasTriedToSave ? t('rewards.required') : undefined}
        />
      )}
      <TextField
        label={t('goalEdit.description')}
        hint={t('goalEdit.descriptionHint')}
        rule={DESCRIPTION_RULE}
        value={input.description}
        onChangeText={(description) => changeInput({ description })}
      />
      {pendingSave && <SaveDialog operation="saveGoal" pendingSave={pendingSave} />}
    </FormScreen>
  );
}
