import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Entry } from '../../domain/entry';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { expiredLogCleared, selectEntryBatch } from '../../store/slices/entryBatch';

export interface LastEntry extends Entry {
  isUndoable: boolean;
}

/** Returns the person's last entry of this visit to the Board, or one that is still undoable. */
export function useLastEntry(personId: string): LastEntry | null {
  const dispatch = useAppDispatch();
  const log = useAppSelector(selectEntryBatch);
  useFocusEffect(useCallback(() => void dispatch(expiredLogCleared()), [dispatch]));

  const entry = log?.entries.find((logged) => logged.personId === personId);
  return log && entry ? { ...entry, isUndoable: log.isUndoable } : null;
}
