import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { isKindHidden } from '../../../domain/entry';
import type { Person } from '../../../domain/person';
import { formatNames } from '../../../i18n/phrases';
import { useAppSelector } from '../../../store/hooks/redux';
import { usePeople } from '../../../store/hooks/usePerson';
import { selectIsDamaged } from '../../../store/slices/damage';
import { selectWriteFailures, type WriteFailure } from '../../../store/slices/writeFailures';

function describeFailure(
  t: TFunction,
  { operation, attemptCount }: WriteFailure,
  people: Person[],
): string {
  const names = formatNames(
    t,
    people.map((person) => person.name),
  );
  if (operation !== 'star' && operation !== 'setback') {
    return t(`errors.write.${operation}`, { names, count: people.length });
  }
  return people.some((person) => isKindHidden(person, operation))
    ? t('errors.write.hiddenEntry', { names })
    : t(`errors.write.${operation}`, { names, count: attemptCount });
}

/** Returns what was not saved and what to do about it, or null if there is nothing to report. */
export function useWriteFailureMessage(): string | null {
  const { t } = useTranslation();
  const failures = useAppSelector(selectWriteFailures);
  const isDamaged = useAppSelector(selectIsDamaged);
  const people = usePeople([...new Set(failures.flatMap((failure) => failure.targetIds))]);
  if (failures.length === 0 && !isDamaged) return null;

  const sentences = failures.map((failure) =>
    describeFailure(
      t,
      failure,
      people.filter((person) => failure.targetIds.includes(person.id)),
    ),
  );
  const reason = failures.some((failure) => failure.reason === 'storage') ? 'storage' : 'unknown';
  return [...new Set(sentences), t(`errors.advice.${isDamaged ? 'damage' : reason}`)].join(' ');
}
