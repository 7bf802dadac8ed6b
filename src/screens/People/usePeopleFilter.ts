import { useState } from 'react';

import { filterMembers, getMembership } from '../../domain/groupMembership';
import type { Person } from '../../domain/person';
import type { PersonGroup } from '../../domain/personGroup';
import { filterPeopleByName } from '../../domain/personSearch';
import { useAppSelector } from '../../store/hooks/redux';
import { selectGroups } from '../../store/slices/groups';
import { selectArchivedPeople } from '../../store/slices/people';

export interface PeopleFilter {
  /** The groups that have an active member. */
  groups: PersonGroup[];
  /** Undefined under All, and during a search, which covers everyone. */
  shownGroup: PersonGroup | undefined;
  /** Null while there is no search. */
  query: string | null;
  shownPeople: Person[];
  /** The archived people who match a non-empty `query`. */
  archivedMatches: Person[];
  /** Ends the search. A null `groupId` shows everyone. */
  showGroup: (groupId: string | null) => void;
  setQuery: (query: string | null) => void;
}

/** Filters the active `people` by group or, if `canSearch`, by name. */
export function usePeopleFilter(people: Person[], canSearch: boolean): PeopleFilter {
  const archivedPeople = useAppSelector(selectArchivedPeople);
  const groups = useAppSelector(selectGroups).filter(
    (group) => getMembership(people, group) !== 'none',
  );
  const [groupId, setGroupId] = useState<string | null>(null);
  const [query, setQuery] = useState<string | null>(null);
  const [previousPeople, setPreviousPeople] = useState(people);
  const chosenGroup = groups.find((group) => group.id === groupId);

  function showGroup(nextGroupId: string | null): void {
    setGroupId(nextGroupId);
    setQuery(null);
  }

  if (people !== previousPeople) {
    setPreviousPeople(people);
    // A search must not hide a person who was just added or restored.
    if (query !== null && people.length > previousPeople.length) showGroup(null);
    else if (!canSearch) setQuery(null);
  }
  // A group that has lost its chip must not filter the list again when it regains a member.
  if (groupId !== null && !chosenGroup) setGroupId(null);

  const shownGroup = query === null ? chosenGroup : undefined;
  return {
    groups,
    shownGroup,
    query,
    shownPeople:
      query === null ? filterMembers(people, shownGroup) : filterPeopleByName(people, query),
    archivedMatches: query?.trim() ? filterPeopleByName(archivedPeople, query) : [],
    showGroup,
    setQuery,
  };
}
