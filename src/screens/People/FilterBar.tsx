import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PersonGroup } from '../../domain/personGroup';
import { SPACING } from '../../theme/tokens';
import { IconChip } from './groups/Chip';
import { GroupChips } from './groups/GroupChips';
import { SearchField } from './SearchField';
import type { PeopleFilter } from './usePeopleFilter';

interface FilterBarProps {
  filter: PeopleFilter;
  canSearch: boolean;
  /** Receives undefined for All. */
  onChooseGroup: (group: PersonGroup | undefined) => void;
  onCloseSearch: () => void;
}

/** The row above the list. Where there are group chips, the search field opens in their stead. */
export function FilterBar({
  filter: { groups, shownGroup, query, setQuery },
  canSearch,
  onChooseGroup,
  onCloseSearch,
}: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const hasGroups = groups.length > 0;

  if (hasGroups && query === null) {
    return (
      <View style={styles.chipRow}>
        {canSearch && (
          <View style={styles.searchButton}>
            <IconChip
              icon={MagnifyingGlassIcon}
              label={t('people.search.open')}
              onPress={() => setQuery('')}
            />
          </View>
        )}
        <GroupChips groups={groups} shownGroupId={shownGroup?.id} onChoose={onChooseGroup} />
      </View>
    );
  }
  if (!canSearch) return null;

  return (
    <View style={styles.searchRow}>
      {hasGroups && (
        <IconChip icon={ArrowLeftIcon} label={t('people.search.close')} onPress={onCloseSearch} />
      )}
      <SearchField value={query ?? ''} autoFocus={hasGroups} onChange={setQuery} />
    </View>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
  searchButton: { paddingHorizontal: SPACING.xs },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
