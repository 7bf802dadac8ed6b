import { type ReactNode, useCallback, useState } from 'react';

import { Screen } from '../../components/Screen';
import { filterMembers } from '../../domain/groupMembership';
import type { Person } from '../../domain/person';
import type { PersonGroup } from '../../domain/personGroup';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BottomBar } from '../common/bottomBar/BottomBar';
import { FilterBar } from './FilterBar';
import { ListFooter } from './list/ListFooter';
import { NoMatchView } from './list/NoMatchView';
import { PeopleList } from './list/PeopleList';
import { ListBar } from './ListBar';
import { PeopleHeader } from './PeopleHeader';
import { PersonActions } from './PersonActions';
import { SelectionActions } from './selection/SelectionActions';
import { SelectionBar } from './selection/SelectionBar';
import { SelectionHeader } from './selection/SelectionHeader';
import { useSelection } from './selection/useSelection';
import { useAndroidBack } from './useAndroidBack';
import { usePeopleFilter } from './usePeopleFilter';

/** With more active people than this, the list has tiles and a search. */
const MAX_CARD_COUNT = 12;

export function PeopleView({ people }: { people: Person[] }): ReactNode {
  const navigation = useAppNavigation();
  const isCompact = people.length > MAX_CARD_COUNT;
  const filter = usePeopleFilter(people, isCompact);
  const selection = useSelection(filterMembers(people, filter.shownGroup));
  const [actionsPersonId, setActionsPersonId] = useState<string | null>(null);
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  const openBoard = useCallback(
    (personId: string) => navigation.navigate('Board', { personId }),
    [navigation],
  );

  const { shownGroup, shownPeople, archivedMatches } = filter;
  const groupId = shownGroup?.id;
  const isSelecting = selection.isActive;
  const actionsPerson = people.find((person) => person.id === actionsPersonId);

  function chooseGroup(group: PersonGroup | undefined): void {
    filter.showGroup(group?.id ?? null);
    if (group && isSelecting) selection.selectPeople(filterMembers(people, group));
  }

  function closeSearch(): void {
    // A return to the previous group could hide people who were selected during the search.
    if (isSelecting) filter.showGroup(null);
    else filter.setQuery(null);
  }

  const isSearching = filter.groups.length > 0 ? filter.query !== null : Boolean(filter.query);
  useAndroidBack(isSearching || isSelecting, isSearching ? closeSearch : selection.stopSelection);

  const header = isSelecting ? (
    <SelectionHeader selection={selection} shownPeople={shownPeople} />
  ) : (
    <PeopleHeader groupId={groupId} />
  );

  return (
    <Screen header={header} hasInput={isCompact}>
      <FilterBar
        filter={filter}
        canSearch={isCompact}
        onChooseGroup={chooseGroup}
        onCloseSearch={closeSearch}
      />
      <PeopleList
        // Each group's list starts at its top.
        key={groupId}
        people={shownPeople}
        isCompact={isCompact}
        selectedIds={isSelecting ? selection.personIds : undefined}
        emptyView={<NoMatchView archivedMatches={archivedMatches} />}
        footer={
          <ListFooter
            groupId={groupId}
            archivedMatches={archivedMatches}
            isSelecting={isSelecting}
          />
        }
        onPress={isSelecting ? selection.togglePerson : openBoard}
        onLongPress={setActionsPersonId}
      />
      <BottomBar>
        {isSelecting ? (
          <SelectionBar people={selection.people} onMore={() => setIsMoreOpen(true)} />
        ) : (
          <ListBar
            hasSeveralPeople={people.length > 1}
            onSelect={() => selection.selectPeople(shownGroup ? shownPeople : [])}
            onOpenRecentStars={() =>
              navigation.navigate('RecentStars', { groupId: groupId ?? null })
            }
          />
        )}
      </BottomBar>
      {isMoreOpen && (
        <SelectionActions
          people={selection.people}
          shownGroupId={groupId}
          onShowGroup={filter.showGroup}
          onArchived={selection.stopSelection}
          onClose={() => setIsMoreOpen(false)}
        />
      )}
      {actionsPerson && (
        <PersonActions
          person={actionsPerson}
          shownPeople={shownPeople}
          onClose={() => setActionsPersonId(null)}
        />
      )}
    </Screen>
  );
}
