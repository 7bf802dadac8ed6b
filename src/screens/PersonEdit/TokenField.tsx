import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmojiField } from '../../components/EmojiField';
import { StarShape } from '../../components/StarShape';

const TOKEN_PRESETS = ['🚂', '🦖', '🚗', '🚀', '🐶', '🦋', '⚽', '🍓', '🌸', '💎'];

interface TokenFieldProps {
  label: string;
  /** The empty string means the default star. */
  value: string;
  onChange: (tokenEmoji: string) => void;
}

export function TokenField({ label, value, onChange }: TokenFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmojiField
      label={label}
      hint={t('personEdit.options.tokenEmojiDetail')}
      presets={TOKEN_PRESETS}
      emptyOption={{ label: t('common.kind.star'), picture: <StarShape size={28} /> }}
      isInset
      value={value}
      onChange={onChange}
    />
  );
}
