import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';

import { EmojiField } from '../../components/EmojiField';
import { TextField } from '../../components/TextField';
import { BEHAVIOR_NAME_RULE, type BehaviorInput } from '../../domain/behavior';
import type { EntryKind } from '../../domain/entry';

const EMOJI_PRESETS: Record<EntryKind, string[]> = {
  star: ['🙋', '⏳', '🧩', '🪥', '👕', '🤝', '🧸', '👂', '📖', '🥕'],
  setback: ['✋', '🚪', '📢', '🦷', '🦶', '⚾', '💬', '🪑', '🏃', '🧱'],
};

interface BehaviorFormFieldsProps {
  kind: EntryKind;
  input: BehaviorInput;
  nameInputRef: Ref<TextInputInstance>;
  hasTriedToSave: boolean;
  isNameDuplicate: boolean;
  onChange: (changes: Partial<BehaviorInput>) => void;
}

export function BehaviorFormFields({
  kind,
  input,
  nameInputRef,
  hasTriedToSave,
  isNameDuplicate,
  onChange,
}: BehaviorFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        ref={nameInputRef}
        label={t('behaviors.name')}
        hint={t(`behaviors.nameHint.${kind}`)}
        rule={BEHAVIOR_NAME_RULE}
        value={input.name}
        onChangeText={(name) => onChange({ name })}
        requiredMessage={hasTriedToSave ? t('behaviors.nameRequired') : undefined}
        duplicateMessage={isNameDuplicate ? t('behaviors.nameDuplicate') : undefined}
        returnKeyType="done"
      />
      <EmojiField
        label={t('behaviors.emoji')}
        presets={EMOJI_PRESETS[kind]}
        value={input.emoji}
        onChange={(emoji) => onChange({ emoji })}
      />
    </>
  );
}
