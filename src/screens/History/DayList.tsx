import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import { ListCell } from '../../components/ListCell';
import { useBodyStyle } from '../../components/Screen';
import type { Period } from '../../domain/period';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToggleSet } from '../../hooks/useToggleSet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../store/hooks/redux';
import { useQuery } from '../../store/hooks/useQuery';
import { selectToday } from '../../store/slices/device';
import { type History, loadEntriesOfDays } from '../../store/thunks/history';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { DayActionsRow } from './DayActionsRow';
import { DayEventRow } from './DayEventRow';
import { createDayListItems, type DayListItem } from './dayListItems';
import { DayListOverlay, type RowAction } from './DayListOverlay';
import { DayRow } from './DayRow';
import { EntryRow } from './EntryRow';

/** The rows that fit on a phone's first screen. The rest render after the first layout. */
const INITIAL_ROW_COUNT = 4;

interface DayListProps {
  personId: string;
  period: Period;
  history: History;
  /** Scrolls with the list, above its first row. */
  header: ReactElement | undefined;
}

/** The days of `period`, which expand to their events and entries. */
export function DayList({ personId, period, history, header }: DayListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bodyStyle = useBodyStyle({ hasFooter: false });
  const today = useAppSelector(selectToday);
  const { items: expandedDays, toggleItem: toggleDay } = useToggleSet([today]);
  const [action, setAction] = useState<RowAction | null>(null);
  const entriesQuery = useQuery(loadEntriesOfDays, personId, expandedDays);
  useAnnouncement(entriesQuery.hasFailed ? t('history.entry.loadFailed') : null);

  const { dailyTotals, dayEvents, behaviors } = history;
  const entries = entriesQuery.hasFailed ? null : entriesQuery.data;
  // Rows rendered before the first entries arrive would be displaced by them at once.
  const items =
    entries === undefined
      ? []
      : createDayListItems({
          period,
          today,
          dailyTotals,
          dayEvents,
          expandedDays,
          entries,
        });

  function renderRow(item: DayListItem): ReactNode {
    switch (item.type) {
      case 'day':
        return (
          <DayRow
            localDay={item.localDay}
            today={today}
            total={item.total}
            eventCount={item.eventCount}
            isExpanded={item.isExpanded}
            onToggle={toggleDay}
          />
        );
      case 'event': {
        const { dayEvent } = item;
        return (
          <DayEventRow
            text={dayEvent.text}
            onPress={() => setAction({ type: 'editEvent', localDay: dayEvent.localDay, dayEvent })}
          />
        );
      }
      case 'entry': {
        const behavior = behaviors.find(({ id }) => id === item.entry.behaviorId);
        return <EntryRow entry={item.entry} behavior={behavior} onAction={setAction} />;
      }
      case 'retry':
        return (
          <ActionRow
            icon={ArrowClockwiseIcon}
            title={t('common.retry')}
            detail={t('history.entry.loadFailed')}
            onPress={entriesQuery.retryQuery}
          />
        );
      case 'actions': {
        const { localDay } = item;
        return (
          <DayActionsRow
            localDay={localDay}
            canAddEntry={localDay <= today}
            onAddEntry={() => navigation.navigate('MissedEntry', { personId, localDay })}
            onAddEvent={() => setAction({ type: 'editEvent', localDay })}
          />
        );
      }
    }
  }

  return (
    <>
      <FlatList
        data={items}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={7}
        style={layoutStyles.fill}
        contentContainerStyle={bodyStyle}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ paddingBottom: SPACING.lg }}
        renderItem={({ item, index }) => (
          <ListCell index={index} cellCount={items.length}>
            {renderRow(item)}
          </ListCell>
        )}
      />
      {action && (
        <DayListOverlay
          action={action}
          personId={personId}
          behaviors={behaviors}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
