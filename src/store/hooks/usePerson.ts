import { shallowEqual } from 'react-redux';

import type { Person } from '../../domain/person';
import { selectPeopleByIds, selectPerson } from '../selectors';
import { useAppSelector } from './redux';

/** A person cannot be deleted while one of their screens is open, so a missing one is a bug. */
export function usePerson(personId: string): Person {
  const person = useAppSelector((state) => selectPerson(state, personId));
  if (!person) throw new Error(`The store has no person with id ${personId}`);
  return person;
}

/** Omits the ids that are not in the store. */
export function usePeople(personIds: string[]): Person[] {
  return useAppSelector((state) => selectPeopleByIds(state, personIds), shallowEqual);
}
