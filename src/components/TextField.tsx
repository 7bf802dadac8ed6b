import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countNormalizedGraphemes, type TextRule, validateText } from '../domain/text';
import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  value: string;
  rule: TextRule;
  hint?: string;
  /** Shown while a required `value` is empty. Pass it only after the user has tried to save. */
  requiredMessage?: string;
  /** Pass it while `validateUniqueText` returns 'duplicate' for `value`. */
  duplicateMessage?: string;
}

/** Shows the length error as the user types, and never truncates `value`. */
export function TextField({
  rule,
  hint,
  requiredMessage,
  duplicateMessage,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { maxLength } = rule;
  const length = countNormalizedGraphemes(inputProps.value, rule);
  const counter = Number.isFinite(length)
    ? t('form.counter', { length, maxLength })
    : t('form.counterOverflow', { maxLength });
  const error = validateText(inputProps.value, rule);
  const invalidMessage = error === 'tooLong' ? t('form.tooLong', { maxLength }) : requiredMessage;
  const errorMessage = error ? invalidMessage : duplicateMessage;

  return (
    <Field label={inputProps.label} counter={counter} hint={hint} errorMessage={errorMessage}>
      <TextInput
        accessibilityHint={errorMessage}
        isInvalid={errorMessage !== undefined}
        multiline={rule.isMultiline}
        {...inputProps}
      />
    </Field>
  );
}
