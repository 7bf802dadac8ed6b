import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '../../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../../store/hooks/redux';
import { selectUndoableBatch } from '../../../store/slices/entryBatch';
import { undoEntryBatch } from '../../../store/thunks/undo';
import { useBatchDescription } from './useBatchDescription';

/**
 * Offers Undo for the latest tap. With `personId`, as on the Board, it does so only if that tap
 * included the person, and it names the entry's behaviour if there is one.
 */
export function UndoToast({ personId }: { personId?: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const batch = useAppSelector(selectUndoableBatch);
  const description = useBatchDescription(batch);
  const isRelevant =
    personId === undefined || batch?.entries.some((entry) => entry.personId === personId);
  if (!isFocused || !isRelevant || description === null) return null;

  const { summary, behaviorName } = description;
  return (
    <Toast
      message={personId === undefined ? summary : (behaviorName ?? summary)}
      actionTitle={t('undo.action')}
      onAction={() => dispatch(undoEntryBatch())}
    />
  );
}
