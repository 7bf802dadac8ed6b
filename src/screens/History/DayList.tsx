import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import { ListCell } from '../../components/ListCell';
import { useBodyStyle } from '../../components/Screen';
import type { DailyTotal } from '../../domain/dailyTotal';
import type { Entry } from '../../domain/entry';
import type { LocalDay } from '../../domain/localDay';
import type { Period } from '../../domain/period';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToggleSet } from '../../hooks/useToggleSet';
import { useDateFormats } from '../../i18n/dateFormats';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../store/hooks/redux';
import { useQuery } from '../../store/hooks/useQuery';
import { selectToday } from '../../store/slices/device';
import type { AppAsyncThunk } from '../../store/store';
import { loadDayEntries } from '../../store/thunks/entries';
import { SPACING } from '../../theme/tokens';
import { createDayListItems, type DayListItem } from './dayListItems';
import { DayRow } from './DayRow';
import { type EntryAction, EntryOverlay } from './EntryOverlay';
import { EntryRow } from './EntryRow';

interface DayListProps extends PropsWithChildren {
  personId: string;
  period: Period;
  dailyTotals: DailyTotal[];
}

function loadEntries(personId: string, localDays: LocalDay[]): AppAsyncThunk<Entry[]> {
  return async (dispatch) => {
    const requests = localDays.map((localDay) => dispatch(loadDayEntries(personId, localDay)));
    return (await Promise.all(requests)).flat();
  };
}

/** The scrolling body of History: `children`, then the days, which expand to their entries. */
export function DayList({ personId, period, dailyTotals, children }: DayListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMediumDate } = useDateFormats();
  const bodyStyle = useBodyStyle({ hasFooter: false });
  const today = useAppSelector(selectToday);
  const { items: expandedDays, toggleItem: toggleDay } = useToggleSet([today]);
  const [entryAction, setEntryAction] = useState<EntryAction | null>(null);
  const {
    data: entries = [],
    hasFailed,
    retryQuery,
  } = useQuery(loadEntries, personId, expandedDays);
  useAnnouncement(hasFailed ? t('history.entry.loadFailed') : null);

  const items = createDayListItems({
    period,
    today,
    dailyTotals,
    expandedDays,
    entries: hasFailed ? null : entries,
  });

  function renderRow(item: DayListItem): ReactNode {
    switch (item.type) {
      case 'day':
        return (
          <DayRow
            localDay={item.localDay}
            today={today}
            total={item.total}
            isExpanded={item.isExpanded}
            onToggle={toggleDay}
          />
        );
      case 'entry':
        return <EntryRow entry={item.entry} onAction={setEntryAction} />;
      case 'retry':
        return (
          <ActionRow
            icon={ArrowClockwiseIcon}
            title={t('common.retry')}
            detail={t('history.entry.loadFailed')}
            onPress={retryQuery}
          />
        );
      case 'add':
        return (
          <ActionRow
            icon={PlusIcon}
            title={t('missedEntry.title')}
            label={t('missedEntry.openLabel', { day: formatMediumDate(item.localDay) })}
            onPress={() =>
              navigation.navigate('MissedEntry', { personId, localDay: item.localDay })
            }
          />
        );
    }
  }

  return (
    <>
      <FlatList
        data={items}
        initialNumToRender={12}
        windowSize={7}
        contentContainerStyle={bodyStyle}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderItem={({ item, index }) => (
          <ListCell index={index} cellCount={items.length}>
            {renderRow(item)}
          </ListCell>
        )}
      />
      {entryAction && <EntryOverlay {...entryAction} onClose={() => setEntryAction(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.lg } });
