import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import type { Person } from '../../domain/person';
import { useDateFormats } from '../../i18n/dateFormats';
import { useAppDispatch } from '../../store/hooks/redux';
import { saveEntryNote } from '../../store/thunks/entries';
import { NoteEditor } from '../common/note/NoteEditor';
import type { LastEntry } from './useLastEntry';

type NoteTarget = 'last' | 'next';

interface NoteSheetProps {
  person: Person;
  lastEntry: LastEntry | null;
  pendingNote: string | null;
  onPendingNoteChange: (note: string | null) => void;
  onClose: () => void;
}

/** Edits the note of the last entry, the default while it is undoable, or of the next one. */
export function NoteSheet({
  person,
  lastEntry,
  pendingNote,
  onPendingNoteChange,
  onClose,
}: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTime } = useDateFormats();
  const [target, setTarget] = useState<NoteTarget>(lastEntry?.isUndoable ? 'last' : 'next');
  const entry = target === 'last' ? lastEntry : null;

  return (
    <NoteEditor
      personId={person.id}
      kind={entry?.kind ?? (person.hideSetbacks ? 'star' : undefined)}
      title={t('note.title')}
      subtitle={
        entry
          ? t('note.lastEntryDetail', { time: formatTime(entry.localTime) })
          : t('note.nextEntryDetail', { name: person.name })
      }
      storedNote={entry ? entry.note : pendingNote}
      onSave={entry ? (note) => dispatch(saveEntryNote(entry.id, note)) : onPendingNoteChange}
      onClose={onClose}
    >
      {lastEntry && (
        <SegmentedControl<NoteTarget>
          label={t('note.target')}
          segments={[
            {
              value: 'last',
              title: t(`note.lastEntry.${person.hideSetbacks ? 'hidden' : lastEntry.kind}`),
            },
            { value: 'next', title: t('note.nextEntry') },
          ]}
          value={target}
          onChange={setTarget}
        />
      )}
    </NoteEditor>
  );
}
