export type FieldError = 'required' | 'tooLong' | 'notOneEmoji' | 'outOfRange' | 'duplicate';

export type FieldErrors<Input> = Partial<Record<keyof Input, FieldError>>;

export interface ValidationResult<Input, Fields> {
  errors: FieldErrors<Input>;
  /** The normalised values, or null if any field has an error. */
  fields: Fields | null;
}

export function hasFieldErrors<Input>(errors: FieldErrors<Input>): boolean {
  return Object.values(errors).some((error) => error !== undefined);
}
