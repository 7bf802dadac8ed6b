import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/TextField';
import type { TextInputProps } from '../../../components/TextInput';
import type { GroupFields } from '../../../domain/groupMembership';
import { GROUP_NAME_RULE } from '../../../domain/personGroup';
import type { useForm } from '../form/useForm';

export type GroupForm = ReturnType<typeof useForm<GroupFields, GroupFields>>;

interface GroupNameFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  form: GroupForm;
}

export function GroupNameField({
  form: { firstInputRef, input, changeInput, hasTriedToSave },
  ...inputProps
}: GroupNameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...inputProps}
      ref={firstInputRef}
      label={t('groups.name')}
      placeholder={t('groups.namePlaceholder')}
      rule={GROUP_NAME_RULE}
      value={input.name}
      onChangeText={(name) => changeInput({ name })}
      requiredMessage={hasTriedToSave ? t('groups.nameRequired') : undefined}
      returnKeyType="done"
    />
  );
}
