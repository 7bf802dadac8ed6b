import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import type { Person } from '../../domain/person';
import { filterPeopleByName } from '../../domain/personSearch';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles } from '../../theme/layout';
import { CelebrationBanner } from '../common/celebration/CelebrationBanner';
import { BannerStack } from './BannerStack';
import { PeopleHeader } from './PeopleHeader';
import { PeopleList } from './PeopleList';
import { PersonActions } from './PersonActions';
import { SearchField } from './SearchField';
import { SelectionFooter } from './SelectionFooter';
import { SelectionHeader } from './SelectionHeader';
import { useSelection } from './useSelection';

const MAX_PERSON_COUNT_WITHOUT_SEARCH = 12;

export function PeopleView({ people }: { people: Person[] }): ReactNode {
  const navigation = useAppNavigation();
  const selection = useSelection();
  const [bannersSize, handleBannersLayout] = useMeasuredSize();
  const [query, setQuery] = useState('');
  const [actionsPersonId, setActionsPersonId] = useState<string | null>(null);
  const openBoard = useCallback(
    (personId: string) => navigation.navigate('Board', { personId }),
    [navigation],
  );

  const hasSearch = people.length > MAX_PERSON_COUNT_WITHOUT_SEARCH;
  const visiblePeople = hasSearch ? filterPeopleByName(people, query) : people;
  const actionsPerson = people.find((person) => person.id === actionsPersonId);

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} visiblePeople={visiblePeople} />
  ) : (
    <PeopleHeader onSelect={people.length > 1 ? selection.startSelection : undefined} />
  );

  return (
    <Screen header={header} hasInput={hasSearch}>
      <View style={layoutStyles.fill}>
        <PeopleList
          people={visiblePeople}
          selectedIds={selection.isActive ? selection.personIds : undefined}
          searchField={hasSearch && <SearchField value={query} onChange={setQuery} />}
          onPress={selection.isActive ? selection.togglePerson : openBoard}
          bannerHeight={bannersSize.height}
          onLongPress={setActionsPersonId}
        />
        <BannerStack isSelecting={selection.isActive} onLayout={handleBannersLayout} />
      </View>
      {selection.isActive && <CelebrationBanner placement="aboveFooter" />}
      {selection.isActive && (
        <SelectionFooter
          people={people.filter((person) => selection.personIds.includes(person.id))}
        />
      )}
      {actionsPerson && (
        <PersonActions
          person={actionsPerson}
          people={people}
          onClose={() => setActionsPersonId(null)}
        />
      )}
    </Screen>
  );
}
