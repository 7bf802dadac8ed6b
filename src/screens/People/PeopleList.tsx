import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MessageView } from '../../components/MessageView';
import { Text } from '../../components/Text';
import { TOAST_HEIGHT } from '../../components/Toast';
import { useOverflowDivider } from '../../components/useOverflowDivider';
import type { Person } from '../../domain/person';
import { useDateFormats } from '../../i18n/dateFormats';
import { useAppSelector } from '../../store/hooks/redux';
import { selectToday } from '../../store/slices/device';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { PersonCard } from './PersonCard';

const MIN_COLUMN_WIDTH = 370;

interface PeopleListProps {
  people: Person[];
  /** Undefined outside selection mode. */
  selectedIds?: string[];
  searchField: ReactNode;
  /** The last card can scroll clear of banners of this height. */
  bannerHeight: number;
  onPress: (personId: string) => void;
  onLongPress: (personId: string) => void;
}

export function PeopleList({
  people,
  selectedIds,
  searchField,
  bannerHeight,
  onPress,
  onLongPress,
}: PeopleListProps): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormats();
  const today = useAppSelector(selectToday);
  const paddingBottom =
    useSafeAreaInsets().bottom + Math.max(TOAST_HEIGHT, bannerHeight) + SPACING.sm;
  const columnCount = Math.max(1, Math.floor(useLayout().width / MIN_COLUMN_WIDTH));
  const dividerProps = useOverflowDivider({ hasFooter: selectedIds !== undefined });

  return (
    <FlatList
      // FlatList cannot change numColumns after it has mounted.
      key={columnCount}
      numColumns={columnCount}
      {...dividerProps}
      data={people}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, { paddingBottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text variant="overline" color="textSecondary">
            {formatFullDate(today)}
          </Text>
          {searchField}
        </View>
      }
      renderItem={({ item: person }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <PersonCard
            person={person}
            isSelected={selectedIds?.includes(person.id)}
            onPress={onPress}
            onLongPress={onLongPress}
          />
        </View>
      )}
      ListEmptyComponent={
        <MessageView
          icon={MagnifyingGlassIcon}
          title={t('people.search.emptyTitle')}
          message={t('people.search.emptyMessage')}
        />
      }
      ListFooterComponent={
        people.length > 0 && !selectedIds ? (
          <Text variant="caption" color="textSecondary" isCentered style={styles.cell}>
            {t('people.listHint')}
          </Text>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: SPACING.sm },
  header: { gap: SPACING.md, padding: SPACING.sm, paddingBottom: SPACING.xs },
  cell: { padding: SPACING.sm },
});
