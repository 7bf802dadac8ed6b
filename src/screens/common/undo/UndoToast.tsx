import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '../../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../../store/hooks/redux';
import { usePeople } from '../../../store/hooks/usePerson';
import { type EntryBatch, selectUndoableBatch } from '../../../store/slices/entryBatch';
import { undoEntryBatch } from '../../../store/thunks/undo';

export function useUndoMessage(log: EntryBatch | null): string | null {
  const { t } = useTranslation();
  const people = usePeople(log?.entries.map((entry) => entry.personId) ?? []);
  const [person] = people;
  if (!log || !person) return null;
  if (log.kind === 'setback' && person.hideSetbacks) return t('undo.hiddenSetback');

  const name =
    people.length === 1 ? person.name : t('common.count.person', { count: people.length });
  return t(`undo.${log.kind}`, { name });
}

/** Offers Undo for the latest tap. With `personId`, only if that tap included the person. */
export function UndoToast({ personId }: { personId?: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const log = useAppSelector(selectUndoableBatch);
  const message = useUndoMessage(log);
  const isRelevant =
    personId === undefined || log?.entries.some((entry) => entry.personId === personId);
  if (!isFocused || !isRelevant || message === null) return null;

  return (
    <Toast
      message={message}
      actionTitle={t('undo.action')}
      onAction={() => dispatch(undoEntryBatch())}
    />
  );
}
