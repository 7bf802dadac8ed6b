import { useTranslation } from 'react-i18next';

import type { Person } from '../../domain/person';
import { formatNames } from '../../i18n/phrases';

/** "Mia, Leo, Amara and 27 others" */
export function useNames(people: Person[]): string {
  const { t } = useTranslation();
  const names = people.map((person) => person.name);
  return formatNames(t, names);
}
