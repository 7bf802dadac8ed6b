import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { validateEmoji } from '../domain/text';
import { useLayout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { Field } from './Field';
import { Grid } from './Grid';
import { Icon } from './Icon';
import { OptionTile } from './OptionTile';
import { Emoji } from './Text';
import { TextInput } from './TextInput';

interface EmojiFieldProps {
  label: string;
  hint?: string;
  presets: readonly string[];
  /** The tile for the empty `value`. Defaults to "None". */
  emptyOption?: { label: string; picture: ReactNode };
  /** Uses fewer columns on a phone, for a field inside a card. */
  isInset?: boolean;
  /** The empty string means no emoji. */
  value: string;
  onChange: (value: string) => void;
}

/** A grid of None, `presets` and a key that reveals an input for any other emoji. */
export function EmojiField({
  label,
  hint,
  presets,
  emptyOption,
  isInset = false,
  value,
  onChange,
}: EmojiFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, sizeClass } = useLayout();
  const columnCount = isNarrow || (isInset && sizeClass !== 'expanded') ? 4 : 6;
  const [hasChosenInput, setHasChosenInput] = useState(false);
  const isInputVisible = hasChosenInput || (value !== '' && !presets.includes(value));

  function selectPreset(emoji: string): void {
    setHasChosenInput(false);
    onChange(emoji);
  }

  function changeInput(text: string): void {
    setHasChosenInput(true);
    onChange(text);
  }

  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={validateEmoji(value) && t('form.emoji.notOneEmoji')}
    >
      <Grid role="radiogroup" aria-label={label} columnCount={columnCount}>
        <OptionTile
          label={emptyOption?.label ?? t('form.emoji.none')}
          isChecked={!isInputVisible && value === ''}
          onPress={() => selectPreset('')}
        >
          {emptyOption?.picture ?? <Icon glyph={ProhibitIcon} />}
        </OptionTile>
        {presets.map((emoji) => (
          <OptionTile
            key={emoji}
            label={emoji}
            isChecked={!isInputVisible && value === emoji}
            onPress={() => selectPreset(emoji)}
          >
            <Emoji emoji={emoji} size={26} />
          </OptionTile>
        ))}
        <OptionTile
          label={t('form.emoji.type')}
          isChecked={isInputVisible}
          onPress={() => setHasChosenInput(true)}
        >
          <Icon glyph={KeyboardIcon} />
        </OptionTile>
      </Grid>
      {isInputVisible && (
        <TextInput
          label={t('form.emoji.typed')}
          placeholder={t('form.emoji.typed')}
          value={value}
          onChangeText={changeInput}
          isInvalid={validateEmoji(value) !== undefined}
          autoCorrect={false}
          autoFocus={hasChosenInput}
          selectTextOnFocus
          style={styles.input}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ input: { marginTop: SPACING.sm } });
