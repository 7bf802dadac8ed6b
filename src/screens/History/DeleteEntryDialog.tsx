import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '../../components/overlay/DeleteDialog';
import type { Entry } from '../../domain/entry';
import { useDateFormats } from '../../i18n/dateFormats';
import { useAppDispatch } from '../../store/hooks/redux';
import { removeEntries } from '../../store/thunks/entries';

interface DeleteEntryDialogProps {
  entry: Entry;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteEntryDialog({
  entry,
  onDeleted,
  onCancel,
}: DeleteEntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatFullDate, formatTime } = useDateFormats();
  const date = formatFullDate(entry.localDay);

  return (
    <DeleteDialog
      operation="removeEntries"
      title={t('history.entry.deleteTitle')}
      message={
        entry.isTimeKnown
          ? t(`history.entry.deleteMessage.${entry.kind}`, {
              date,
              time: formatTime(entry.localTime),
            })
          : t(`history.entry.deleteMessageWithoutTime.${entry.kind}`, { date })
      }
      onConfirm={() => dispatch(removeEntries([entry])).then(onDeleted)}
      onCancel={onCancel}
    />
  );
}
