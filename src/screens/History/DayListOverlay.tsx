import type { ReactNode } from 'react';

import { Overlay } from '../../components/overlay/Overlay';
import type { Behavior } from '../../domain/behavior';
import type { DayEvent } from '../../domain/dayEvent';
import type { Entry } from '../../domain/entry';
import type { LocalDay } from '../../domain/localDay';
import { DayEventSheet } from './DayEventSheet';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { EntrySheet } from './EntrySheet';

/** What a row of the day list asks for. An `editEvent` without `dayEvent` adds one. */
export type RowAction =
  | { type: 'editEntry' | 'deleteEntry'; entry: Entry }
  | { type: 'editEvent'; localDay: LocalDay; dayEvent?: DayEvent };

interface DayListOverlayProps {
  action: RowAction;
  personId: string;
  behaviors: Behavior[];
  onClose: () => void;
}

/** The sheet or dialog that performs `action`. */
export function DayListOverlay({
  action,
  personId,
  behaviors,
  onClose,
}: DayListOverlayProps): ReactNode {
  switch (action.type) {
    case 'editEntry':
      return <EntrySheet entry={action.entry} behaviors={behaviors} onClose={onClose} />;
    case 'deleteEntry':
      return (
        <Overlay onClose={onClose}>
          <DeleteEntryDialog entry={action.entry} onDeleted={onClose} onCancel={onClose} />
        </Overlay>
      );
    case 'editEvent':
      return (
        <DayEventSheet
          personId={personId}
          localDay={action.localDay}
          dayEvent={action.dayEvent}
          onClose={onClose}
        />
      );
  }
}
