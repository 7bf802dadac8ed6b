import { useEffect } from 'react';

import { UNDO_TIMEOUT_MS } from '../domain/entry';
import { useAppDispatch, useAppSelector } from '../store/hooks/redux';
import { selectUndoableBatch, undoExpired } from '../store/slices/entryBatch';

/** Closes the undo window `UNDO_TIMEOUT_MS` after the latest tap. */
export function UndoTimer(): null {
  const dispatch = useAppDispatch();
  const batchId = useAppSelector((state) => selectUndoableBatch(state)?.id);

  useEffect(() => {
    if (batchId === undefined) return undefined;
    const timer = setTimeout(() => dispatch(undoExpired()), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, batchId]);

  return null;
}
