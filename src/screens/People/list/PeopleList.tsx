import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Person } from '../../../domain/person';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/tokens';
import { PersonCard } from './PersonCard';
import type { PersonItemProps } from './PersonPressable';
import { PersonTile } from './PersonTile';

const MIN_CARD_COLUMN_WIDTH = 370;
const MIN_TILE_COLUMN_WIDTH = 205;
const MIN_TILE_COLUMN_COUNT = 2;

interface PeopleListProps extends Pick<PersonItemProps, 'onLongPress' | 'onPress'> {
  people: Person[];
  /** Shows tiles instead of cards. */
  isCompact: boolean;
  /** Undefined outside selection mode. */
  selectedIds?: string[];
  emptyView: ReactElement;
  footer: ReactElement;
}

function useColumnCount(isCompact: boolean): number {
  const { width, isLargeText } = useLayout();
  if (!isCompact) return Math.max(1, Math.floor(width / MIN_CARD_COLUMN_WIDTH));
  if (isLargeText) return 1;
  return Math.max(MIN_TILE_COLUMN_COUNT, Math.floor(width / MIN_TILE_COLUMN_WIDTH));
}

function useColumnWidth(columnCount: number): number {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useLayout().width - left - right;
  const listWidth = columnCount === 1 ? Math.min(safeWidth, MAX_CONTENT_WIDTH) : safeWidth;
  return (listWidth - 2 * styles.list.padding) / columnCount;
}

export function PeopleList({
  people,
  isCompact,
  selectedIds,
  emptyView,
  footer,
  ...itemProps
}: PeopleListProps): ReactNode {
  const columnCount = useColumnCount(isCompact);
  const PersonItem = isCompact ? PersonTile : PersonCard;
  const cellStyle = isCompact ? styles.tileCell : styles.cardCell;
  const itemWidth = useColumnWidth(columnCount) - 2 * cellStyle.paddingHorizontal;

  return (
    <FlatList
      // FlatList cannot change numColumns after it has mounted.
      key={columnCount}
      numColumns={columnCount}
      data={people}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={layoutStyles.fill}
      contentContainerStyle={[
        styles.list,
        isCompact && styles.tileList,
        columnCount === 1 && layoutStyles.readableWidth,
      ]}
      renderItem={({ item: person }) => (
        <View style={[cellStyle, { width: `${100 / columnCount}%` }]}>
          <PersonItem
            {...itemProps}
            person={person}
            width={itemWidth}
            isSelected={selectedIds?.includes(person.id)}
          />
        </View>
      )}
      ListEmptyComponent={emptyView}
      ListFooterComponent={people.length > 0 ? footer : undefined}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: SPACING.sm },
  tileList: { paddingTop: 0 },
  cardCell: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  tileCell: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
