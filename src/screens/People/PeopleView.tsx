import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/Screen';
import type { Person } from '../../domain/person';
import { filterPeopleByName } from '../../domain/personSearch';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectCelebration } from '../../store/slices/celebration';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { CelebrationBanner } from '../shared/CelebrationBanner';
import { UndoToast } from '../shared/UndoToast';
import { WriteFailureBanner } from '../shared/WriteFailureBanner';
import { STAR_BUTTON_SIZE } from './CardStarButton';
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
  const insets = useSafeAreaInsets();
  const selection = useSelection();
  const hasCelebration = useAppSelector((state) => selectCelebration(state) !== null);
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
    <PeopleHeader onSelect={people.length > 1 ? selection.start : undefined} />
  );

  return (
    <Screen header={header}>
      <WriteFailureBanner />
      <View style={layoutStyles.fill}>
        <PeopleList
          people={visiblePeople}
          selectedIds={selection.isActive ? selection.personIds : undefined}
          searchField={hasSearch && <SearchField value={query} onChange={setQuery} />}
          onPress={selection.isActive ? selection.togglePerson : openBoard}
          onLongPress={setActionsPersonId}
        />
        <View
          style={[
            styles.toast,
            { bottom: SPACING.sm + (selection.isActive || hasCelebration ? 0 : insets.bottom) },
          ]}
        >
          <UndoToast />
        </View>
      </View>
      <CelebrationBanner hasFooter={selection.isActive} />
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

const styles = StyleSheet.create({
  // Leaves the column of star buttons free, so that a repeated tap cannot land on Undo.
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: STAR_BUTTON_SIZE + SPACING.xxxl + SPACING.sm,
    maxWidth: 280,
    pointerEvents: 'box-none',
  },
});
