import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { type Behavior, isBehaviorCurrent } from '../../domain/behavior';
import type { Entry } from '../../domain/entry';
import { NOTE_RULE } from '../../domain/note';
import { canSaveRecentNote } from '../../domain/noteTarget';
import { normalizeOptionalText, validateText } from '../../domain/text';
import { useSubmit } from '../../hooks/useSubmit';
import { useDateFormats } from '../../i18n/dateFormats';
import { useAppDispatch } from '../../store/hooks/redux';
import { editEntry } from '../../store/thunks/entries';
import { BehaviorField } from '../common/note/BehaviorField';
import { DraftSheet } from '../common/note/DraftSheet';
import { NoteField } from '../common/note/NoteField';
import { RecentNotes } from '../common/note/RecentNotes';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { describeEntry } from './describeEntry';

interface EntrySheetProps {
  entry: Entry;
  /** The person's current and removed behaviours. */
  behaviors: Behavior[];
  onClose: () => void;
}

/** Corrects an entry's behaviour and note, or deletes the entry. */
export function EntrySheet({ entry, behaviors, onClose }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useDateFormats();
  const { submitAction, failureReason } = useSubmit('editEntry');
  const storedText = entry.note ?? '';
  const [text, setText] = useState(storedText);
  const [behaviorId, setBehaviorId] = useState(entry.behaviorId);
  const offeredBehaviors = behaviors.filter(
    (behavior) =>
      behavior.kind === entry.kind &&
      (isBehaviorCurrent(behavior) || behavior.id === entry.behaviorId),
  );

  function saveEntry(noteText: string): void {
    if (validateText(noteText, NOTE_RULE)) return;
    const note = normalizeOptionalText(noteText, NOTE_RULE);
    void submitAction(() => dispatch(editEntry(entry, { note, behaviorId })).then(onClose));
  }

  function selectRecentNote(note: string): void {
    setText(note);
    if (canSaveRecentNote(entry, text)) saveEntry(note);
  }

  return (
    <DraftSheet
      title={describeEntry(t, formats, entry)}
      subtitle={formats.formatFullDate(entry.localDay)}
      isDirty={text !== storedText || behaviorId !== entry.behaviorId}
      failureReason={failureReason}
      actions={<Button title={t('common.save')} onPress={() => saveEntry(text)} />}
      deleteAction={{
        title: t('history.entry.delete'),
        renderDialog: (onCancel) => (
          <DeleteEntryDialog entry={entry} onDeleted={onClose} onCancel={onCancel} />
        ),
      }}
      onClose={onClose}
    >
      <NoteField value={text} onChange={setText} onSubmit={() => saveEntry(text)} />
      <RecentNotes personId={entry.personId} kind={entry.kind} onSelect={selectRecentNote} />
      <BehaviorField behaviors={offeredBehaviors} value={behaviorId} onChange={setBehaviorId} />
    </DraftSheet>
  );
}
