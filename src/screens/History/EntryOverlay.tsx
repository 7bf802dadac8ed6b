import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DeleteDialog } from '../../components/overlay/DeleteDialog';
import { Overlay } from '../../components/overlay/Overlay';
import type { Entry } from '../../domain/entry';
import { useDateFormats } from '../../i18n/dateFormats';
import { useAppDispatch } from '../../store/hooks/redux';
import { editEntry, removeEntries } from '../../store/thunks/entries';
import { NoteEditor } from '../common/note/NoteEditor';

export interface EntryAction {
  entry: Entry;
  type: 'edit' | 'delete';
}

interface EntryOverlayProps extends EntryAction {
  onClose: () => void;
}

/** The sheet that edits an entry's note, or the dialog that confirms its deletion. */
export function EntryOverlay({ entry, type, onClose }: EntryOverlayProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatFullDate, formatTime } = useDateFormats();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const details = {
    kind: t(`common.kind.${entry.kind}`),
    time: formatTime(entry.localTime),
    date: formatFullDate(entry.localDay),
  };

  const deleteDialog = (
    <DeleteDialog
      operation="removeEntries"
      title={t('history.entry.deleteTitle')}
      message={t('history.entry.deleteMessage', details)}
      onConfirm={() => dispatch(removeEntries([entry])).then(onClose)}
      onCancel={type === 'delete' ? onClose : () => setIsConfirmingDelete(false)}
    />
  );

  if (type === 'delete') {
    return <Overlay onClose={onClose}>{deleteDialog}</Overlay>;
  }
  return (
    <NoteEditor
      personId={entry.personId}
      kind={entry.kind}
      title={t('history.entry.label', details)}
      subtitle={details.date}
      storedNote={entry.note}
      secondaryAction={
        <Button
          title={t('history.entry.delete')}
          icon={TrashIcon}
          variant="secondary"
          size="small"
          onPress={() => setIsConfirmingDelete(true)}
        />
      }
      dialog={isConfirmingDelete && deleteDialog}
      onSave={(note) => dispatch(editEntry(entry, { note }))}
      onClose={onClose}
    />
  );
}
