import type { ReactNode, Ref } from 'react';
import type { TextInputInstance } from 'react-native';

import { EmojiField } from '../../../components/EmojiField';
import { TextField } from '../../../components/TextField';
import { REWARD_TEXT_RULE } from '../../../domain/reward';
import type { RewardInput } from '../../../domain/rewardInput';
import { EMOJI_RULE, normalizeText } from '../../../domain/text';

const REWARD_PRESETS = ['🛝', '🧩', '🎮', '🫧', '📚', '🎬', '🍦', '🎵', '🚲', '🧸'];

interface RewardFieldsProps {
  textLabel: string;
  emojiLabel: string;
  value: RewardInput;
  textInputRef?: Ref<TextInputInstance>;
  /** If passed, it is shown while both fields are empty. */
  requiredMessage?: string;
  duplicateMessage?: string;
  onChange: (value: RewardInput) => void;
}

/** The text and the emoji of one reward. */
export function RewardFields({
  textLabel,
  emojiLabel,
  value,
  textInputRef,
  requiredMessage,
  duplicateMessage,
  onChange,
}: RewardFieldsProps): ReactNode {
  const isTextRequired = normalizeText(value.emoji, EMOJI_RULE) === '';
  return (
    <>
      <TextField
        ref={textInputRef}
        label={textLabel}
        rule={{ ...REWARD_TEXT_RULE, isRequired: isTextRequired }}
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        requiredMessage={requiredMessage}
        duplicateMessage={duplicateMessage}
        returnKeyType="done"
      />
      <EmojiField
        label={emojiLabel}
        presets={REWARD_PRESETS}
        value={value.emoji}
        onChange={(emoji) => onChange({ ...value, emoji })}
      />
    </>
  );
}
