import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryKind } from '../../../domain/entry';
import type { Person } from '../../../domain/person';
import { useAppDispatch, useAppSelector } from '../../../store/hooks/redux';
import { useQuery } from '../../../store/hooks/useQuery';
import { selectToday } from '../../../store/slices/device';
import { editEntry, loadLatestEntry } from '../../../store/thunks/entries';
import { NoteEditor } from './NoteEditor';

interface NoteSheetProps {
  person: Person;
  /** Logs an entry with the Board's feedback, and resolves to whether it was stored. */
  onLog: (kind: EntryKind, note: string | null) => Promise<boolean>;
  onClose: () => void;
}

export function NoteSheet({ person, onLog, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: entry } = useQuery(loadLatestEntry, person.id, useAppSelector(selectToday));

  return (
    <NoteEditor
      personId={person.id}
      kind={entry?.kind}
      title={t('note.title')}
      subtitle={person.name}
      storedNote={entry?.note ?? null}
      onSave={async (note) => {
        await (entry ? dispatch(editEntry(entry, { note })) : onLog('star', note));
      }}
      onClose={onClose}
    />
  );
}
