import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { type Entry, type EntryKind, isKindHidden } from '../../../domain/entry';
import { NOTE_RULE } from '../../../domain/note';
import {
  canSaveRecentNote,
  getDisplayedKind,
  getInitialNoteTab,
  getNoteTarget,
  type NoteTab,
} from '../../../domain/noteTarget';
import type { Person } from '../../../domain/person';
import { normalizeOptionalText, validateText } from '../../../domain/text';
import { useSubmit } from '../../../hooks/useSubmit';
import { useDateFormats } from '../../../i18n/dateFormats';
import { useAppDispatch } from '../../../store/hooks/redux';
import { editEntry } from '../../../store/thunks/entries';
import { DraftSheet } from './DraftSheet';
import { LogButtons } from './LogButtons';
import { NoteField } from './NoteField';
import { RecentNotes } from './RecentNotes';

export interface NoteTabsProps {
  person: Person;
  /** The person's latest entry today. Later values are ignored, so a draft never changes entry. */
  initialEntry: Entry | null;
  hasLoadFailed: boolean;
  /** Logs an entry with the Board's feedback, and resolves to whether it was stored. */
  onLog: (kind: EntryKind, note: string | null) => Promise<boolean>;
  onClose: () => void;
}

/** A note for the latest entry or for a new one. Each tab has its own text. */
export function NoteTabs({
  person,
  initialEntry,
  hasLoadFailed,
  onLog,
  onClose,
}: NoteTabsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTime } = useDateFormats();
  const { submitAction, failureReason } = useSubmit('saveNote');
  const [latestEntry, setLatestEntry] = useState(initialEntry);
  const target = getNoteTarget(person, latestEntry);
  const storedText = target?.note ?? '';
  const [tab, setTab] = useState(getInitialNoteTab(target));
  const [latestText, setLatestText] = useState(storedText);
  const [newText, setNewText] = useState('');
  const isDirty: Record<NoteTab, boolean> = {
    latest: target !== null && latestText !== storedText,
    new: newText !== '',
  };

  /** Closes the sheet after a save, unless `otherTab` still has unsaved text. */
  function closeOrShowTab(otherTab: NoteTab): void {
    if (isDirty[otherTab]) setTab(otherTab);
    else onClose();
  }

  function saveToEntry(entry: Entry, text: string): void {
    if (validateText(text, NOTE_RULE)) return;
    const note = normalizeOptionalText(text, NOTE_RULE);
    void submitAction(async () => {
      await dispatch(editEntry(entry, { note }));
      setLatestEntry({ ...entry, note });
      setLatestText(note ?? '');
      closeOrShowTab('new');
    });
  }

  function logWithNote(kind: EntryKind): void {
    if (validateText(newText, NOTE_RULE)) return;
    void submitAction(async () => {
      const isStored = await onLog(kind, normalizeOptionalText(newText, NOTE_RULE));
      if (!isStored) return;
      setNewText('');
      closeOrShowTab('latest');
    });
  }

  function selectRecentNote(entry: Entry, note: string): void {
    setLatestText(note);
    if (canSaveRecentNote(entry, latestText)) saveToEntry(entry, note);
  }

  function getTabTitle(entry: Entry): string {
    const kind = getDisplayedKind(person, entry);
    return entry.isTimeKnown
      ? t(`note.latestEntry.${kind}`, { time: formatTime(entry.localTime) })
      : t(`note.latestEntryWithoutTime.${kind}`);
  }

  const shownEntry = tab === 'latest' ? target : null;

  return (
    <DraftSheet
      title={t('note.title')}
      subtitle={target ? undefined : t('note.newEntry')}
      isDirty={isDirty.latest || isDirty.new}
      failureReason={failureReason}
      actions={
        shownEntry ? (
          <Button
            title={t(`note.save.${getDisplayedKind(person, shownEntry)}`)}
            onPress={() => saveToEntry(shownEntry, latestText)}
          />
        ) : (
          <LogButtons onLog={logWithNote} />
        )
      }
      onClose={onClose}
    >
      {hasLoadFailed && !target && <ErrorMessage message={t('note.loadFailed')} />}
      {target && (
        <SegmentedControl<NoteTab>
          label={t('note.tabs')}
          segments={[
            { value: 'latest', title: getTabTitle(target) },
            { value: 'new', title: t('note.newEntry') },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
      {shownEntry ? (
        <>
          <NoteField
            value={latestText}
            onChange={setLatestText}
            onSubmit={() => saveToEntry(shownEntry, latestText)}
          />
          {!isKindHidden(person, shownEntry.kind) && (
            <RecentNotes
              personId={person.id}
              kind={shownEntry.kind}
              onSelect={(note) => selectRecentNote(shownEntry, note)}
            />
          )}
        </>
      ) : (
        <>
          <NoteField value={newText} onChange={setNewText} />
          <RecentNotes
            personId={person.id}
            kind={isKindHidden(person, 'setback') ? 'star' : undefined}
            onSelect={setNewText}
          />
        </>
      )}
    </DraftSheet>
  );
}
