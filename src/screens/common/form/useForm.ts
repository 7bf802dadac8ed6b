import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';

import type { FieldErrors, ValidationResult } from '../../../domain/validation';
import { useSubmit } from '../../../hooks/useSubmit';

interface FormOptions<Input, Fields> {
  /** Names the save in the error log. */
  operation: string;
  initialInput: Input;
  validateInput: (input: Input) => ValidationResult<Input, Fields>;
  /** The field behind `firstInputRef`. It takes focus when a save finds an error in it. */
  firstField?: keyof Input;
}

interface Form<Input, Fields> {
  input: Input;
  errors: FieldErrors<Input>;
  firstInputRef: RefObject<TextInputInstance | null>;
  isDirty: boolean;
  hasTriedToSave: boolean;
  /** The error to show beside the save button. */
  errorMessage: string | undefined;
  changeInput: (changes: Partial<Input>) => void;
  resetInput: (input: Input) => void;
  /** Calls `saveFields` if the input is valid. A rejection sets `errorMessage` and keeps the input. */
  submitForm: (saveFields: (fields: Fields) => Promise<void> | void) => void;
}

export function useForm<Input, Fields>({
  operation,
  initialInput,
  validateInput,
  firstField,
}: FormOptions<Input, Fields>): Form<Input, Fields> {
  const { t } = useTranslation();
  const [pristineInput, setPristineInput] = useState(initialInput);
  const [input, setInput] = useState(initialInput);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const firstInputRef = useRef<TextInputInstance>(null);
  const { submitAction, failureReason } = useSubmit(operation);
  const { errors, fields } = validateInput(input);

  const hasFirstFieldError = firstField !== undefined && errors[firstField] !== undefined;

  function getErrorMessage(): string | undefined {
    if (fields) return failureReason ? t(`errors.notSaved.${failureReason}`) : undefined;
    // A field other than the first may be scrolled out of view.
    return hasTriedToSave && !hasFirstFieldError ? t('form.invalid') : undefined;
  }

  return {
    input,
    errors,
    firstInputRef,
    isDirty: JSON.stringify(input) !== JSON.stringify(pristineInput),
    hasTriedToSave,
    errorMessage: getErrorMessage(),
    changeInput: (changes) => setInput((current) => ({ ...current, ...changes })),
    resetInput(nextInput) {
      setPristineInput(nextInput);
      setInput(nextInput);
      setHasTriedToSave(false);
    },
    submitForm(saveFields) {
      setHasTriedToSave(true);
      if (fields) void submitAction(() => saveFields(fields));
      else if (hasFirstFieldError) firstInputRef.current?.focus();
    },
  };
}
