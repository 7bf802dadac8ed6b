import {
  type Behavior,
  BEHAVIOR_NAME_RULE,
  type BehaviorFields,
  findBehaviorByName,
} from './behavior';
import type { EntryKind } from './entry';
import { type NoteCount, rankNotes } from './statistics/notes';
import { toComparisonKey, validateText } from './text';

const MIN_NOTE_ENTRY_COUNT = 2;
const MAX_NOTE_SUGGESTION_COUNT = 3;
const MAX_COMMON_SUGGESTION_COUNT = 4;

interface SuggestionSources {
  /** The person's current behaviours of both kinds, whose names are not suggested. */
  behaviors: Behavior[];
  noteCounts: NoteCount[];
  commonStarBehaviors: BehaviorFields[];
}

/** Returns the frequent notes of `kind` that are valid names, then for stars the common ones. */
export function listBehaviorSuggestions(
  kind: EntryKind,
  { behaviors, noteCounts, commonStarBehaviors }: SuggestionSources,
): BehaviorFields[] {
  const isAvailable = ({ name }: BehaviorFields): boolean =>
    !validateText(name, BEHAVIOR_NAME_RULE) && !findBehaviorByName(behaviors, name);

  const noteSuggestions = rankNotes(noteCounts, kind)
    .filter(({ entryCount }) => entryCount >= MIN_NOTE_ENTRY_COUNT)
    .map(({ note }): BehaviorFields => ({ name: note, emoji: null }))
    .filter(isAvailable)
    .slice(0, MAX_NOTE_SUGGESTION_COUNT);
  if (kind === 'setback') return noteSuggestions;

  const noteKeys = new Set(noteSuggestions.map(({ name }) => toComparisonKey(name)));
  const commonSuggestions = commonStarBehaviors
    .filter((common) => isAvailable(common) && !noteKeys.has(toComparisonKey(common.name)))
    .slice(0, MAX_COMMON_SUGGESTION_COUNT);
  return [...noteSuggestions, ...commonSuggestions];
}
