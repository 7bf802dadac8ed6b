import { useTranslation } from 'react-i18next';

import { isKindHidden } from '../../../domain/entry';
import { useAppSelector } from '../../../store/hooks/redux';
import { usePeople } from '../../../store/hooks/usePerson';
import { selectBehaviors } from '../../../store/slices/boardSetups';
import type { EntryBatch } from '../../../store/slices/entryBatch';

interface BatchDescription {
  /** Names the kind and the person, or the number of people. */
  summary: string;
  /** Null unless the batch is one entry with a behaviour that may be named. */
  behaviorName: string | null;
  announcement: string;
}

function describeWithoutBehavior(summary: string): BatchDescription {
  return { summary, behaviorName: null, announcement: summary };
}

export function useBatchDescription(batch: EntryBatch | null): BatchDescription | null {
  const { t } = useTranslation();
  const people = usePeople(batch?.entries.map((entry) => entry.personId) ?? []);
  const behavior = useAppSelector((state) => {
    const entry = batch?.entries[0];
    return (
      entry && selectBehaviors(state, entry.personId).find(({ id }) => id === entry.behaviorId)
    );
  });
  const [firstPerson] = people;
  if (!batch || !firstPerson) return null;

  const { kind } = batch;
  if (people.some((person) => isKindHidden(person, kind))) {
    return describeWithoutBehavior(t('undo.hiddenSetback'));
  }
  if (people.length > 1) {
    return describeWithoutBehavior(t(`undo.group.${kind}`, { count: people.length }));
  }
  const { name } = firstPerson;
  const summary = t(`undo.${kind}`, { name });
  if (!behavior) return describeWithoutBehavior(summary);
  return {
    summary,
    behaviorName: behavior.name,
    announcement: t(`undo.withBehavior.${kind}`, { name, behavior: behavior.name }),
  };
}
