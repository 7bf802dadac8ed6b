import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/TextField';
import { NOTE_RULE } from '../../../domain/note';

interface NoteFieldProps {
  value: string;
  onChange: (text: string) => void;
  /** Called for the keyboard's Done key, which also closes the keyboard. */
  onSubmit?: () => void;
}

export function NoteField({ value, onChange, onSubmit }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('note.text')}
      rule={NOTE_RULE}
      value={value}
      onChangeText={onChange}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
