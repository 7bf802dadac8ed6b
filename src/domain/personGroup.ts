import type { TextRule } from './text';

export const GROUP_NAME_RULE: TextRule = { maxLength: 30, isRequired: true };

/** A saved selection of people. */
export interface PersonGroup {
  id: string;
  name: string;
  /** Includes archived members. In no particular order. */
  personIds: string[];
}
