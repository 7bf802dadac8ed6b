import type { LocalDay } from './localDay';
import type { TextRule } from './text';

export const EVENT_TEXT_RULE: TextRule = { maxLength: 60, isRequired: true };

/** A dated line of text, such as "Started a new school". It does not make its day a recorded day. */
export interface DayEvent {
  id: string;
  personId: string;
  localDay: LocalDay;
  text: string;
}
