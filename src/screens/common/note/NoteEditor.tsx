import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { Overlay } from '../../../components/overlay/Overlay';
import { Sheet } from '../../../components/overlay/Sheet';
import { TextField } from '../../../components/TextField';
import type { EntryKind } from '../../../domain/entry';
import { NOTE_RULE } from '../../../domain/note';
import { normalizeOptionalText, validateText } from '../../../domain/text';
import { useSubmit } from '../../../hooks/useSubmit';
import { DiscardDialog } from '../form/DiscardDialog';
import { RecentNotes } from './RecentNotes';

interface NoteEditorProps extends PropsWithChildren {
  personId: string;
  /** The kind of the recent notes to offer. Undefined offers both. */
  kind: EntryKind | undefined;
  title: string;
  subtitle: string;
  storedNote: string | null;
  /** A button at the end of the sheet. */
  secondaryAction?: ReactNode;
  /** Replaces the sheet while it is set. The typed text is kept. */
  dialog?: ReactNode;
  /** The editor closes when this resolves, and shows an error if it rejects. */
  onSave: (note: string | null) => Promise<void> | void;
  onClose: () => void;
}

/** A sheet for typing a note, or applying a recent one with one tap. `children` go at its top. */
export function NoteEditor({
  personId,
  kind,
  title,
  subtitle,
  storedNote,
  secondaryAction,
  dialog,
  onSave,
  onClose,
  children,
}: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const [discardRequest, setDiscardRequest] = useState<{ onDiscard: () => void } | null>(null);
  const { submitAction, failureReason } = useSubmit('saveNote');
  const storedText = storedNote ?? '';
  const text = draft ?? storedText;

  function saveNote(noteText: string): void {
    if (validateText(noteText, NOTE_RULE)) return;
    void submitAction(async () => {
      await onSave(normalizeOptionalText(noteText, NOTE_RULE));
      onClose();
    });
  }

  /** Runs `onDiscard`, after asking if that would drop typed text. */
  function confirmDiscard(onDiscard: () => void): void {
    if (text === storedText) onDiscard();
    else setDiscardRequest({ onDiscard });
  }

  function discardDraft(): void {
    setDiscardRequest(null);
    discardRequest?.onDiscard();
  }

  function requestClose(): void {
    if (discardRequest) setDiscardRequest(null);
    else confirmDiscard(onClose);
  }

  const footer = (
    <>
      {failureReason && <ErrorMessage message={t(`errors.notSaved.${failureReason}`)} />}
      <Button title={t('note.save')} onPress={() => saveNote(text)} />
    </>
  );
  const sheet = (
    <Sheet title={title} subtitle={subtitle} footer={footer} onClose={requestClose}>
      {children}
      <TextField
        label={t('note.text')}
        rule={NOTE_RULE}
        value={text}
        onChangeText={setDraft}
        multiline
        submitBehavior="submit"
        returnKeyType="done"
        onSubmitEditing={() => saveNote(text)}
      />
      <RecentNotes
        personId={personId}
        kind={kind}
        onSelect={(note) => confirmDiscard(() => saveNote(note))}
      />
      {secondaryAction}
    </Sheet>
  );

  return (
    <Overlay onClose={requestClose}>
      {discardRequest ? (
        <DiscardDialog onDiscard={discardDraft} onCancel={() => setDiscardRequest(null)} />
      ) : (
        dialog || sheet
      )}
    </Overlay>
  );
}
