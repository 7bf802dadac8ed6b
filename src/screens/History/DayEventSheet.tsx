import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DeleteDialog } from '../../components/overlay/DeleteDialog';
import { TextField } from '../../components/TextField';
import { type DayEvent, EVENT_TEXT_RULE } from '../../domain/dayEvent';
import type { LocalDay } from '../../domain/localDay';
import { normalizeText, validateText } from '../../domain/text';
import { useSubmit } from '../../hooks/useSubmit';
import { useDateFormats } from '../../i18n/dateFormats';
import { useAppDispatch } from '../../store/hooks/redux';
import { addDayEvent, editDayEvent, removeDayEvent } from '../../store/thunks/dayEvents';
import { DraftSheet } from '../common/note/DraftSheet';

interface DayEventSheetProps {
  personId: string;
  localDay: LocalDay;
  /** The event to edit or delete. Without it, the sheet adds one. */
  dayEvent?: DayEvent;
  onClose: () => void;
}

export function DayEventSheet({
  personId,
  localDay,
  dayEvent,
  onClose,
}: DayEventSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const date = useDateFormats().formatFullDate(localDay);
  const { submitAction, failureReason } = useSubmit('saveDayEvent');
  const storedText = dayEvent?.text ?? '';
  const [draft, setDraft] = useState(storedText);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  function saveEvent(): void {
    setHasTriedToSave(true);
    if (validateText(draft, EVENT_TEXT_RULE)) return;
    const text = normalizeText(draft, EVENT_TEXT_RULE);
    const write = dayEvent
      ? editDayEvent(dayEvent.id, text)
      : addDayEvent({ personId, localDay, text });
    void submitAction(() => dispatch(write).then(onClose));
  }

  const deleteAction = dayEvent && {
    title: t('dayEvent.delete'),
    renderDialog: (onCancel: () => void) => (
      <DeleteDialog
        operation="removeDayEvent"
        title={t('dayEvent.deleteTitle')}
        message={t('dayEvent.deleteMessage', { text: dayEvent.text, date })}
        onConfirm={() => dispatch(removeDayEvent(dayEvent.id)).then(onClose)}
        onCancel={onCancel}
      />
    ),
  };

  return (
    <DraftSheet
      title={t(dayEvent ? 'dayEvent.edit' : 'dayEvent.add')}
      subtitle={date}
      isDirty={draft !== storedText}
      failureReason={failureReason}
      actions={<Button title={t('common.save')} onPress={saveEvent} />}
      deleteAction={deleteAction}
      onClose={onClose}
    >
      <TextField
        label={t('dayEvent.text')}
        hint={t('dayEvent.hint')}
        rule={EVENT_TEXT_RULE}
        requiredMessage={hasTriedToSave ? t('dayEvent.required') : undefined}
        value={draft}
        onChangeText={setDraft}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onSubmitEditing={saveEvent}
      />
    </DraftSheet>
  );
}
