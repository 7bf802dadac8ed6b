import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRevision } from '../../store/slices/revision';
import type { AsyncThunk } from '../../store/store';

interface QueryResult<Data> {
  /** Undefined until the first result arrives, and after a failure. */
  data?: Data;
  hasFailed: boolean;
}

export interface Query<Data> extends QueryResult<Data> {
  retryQuery: () => void;
}

/**
 * Dispatches the memoised `thunk` while the screen is focused: on focus, and after each change to
 * entries or goals. The previous result stays until the next one arrives.
 */
export function useQuery<Data>(thunk: AsyncThunk<Data>): Query<Data> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const revision = useAppSelector(selectRevision);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<QueryResult<Data>>({ hasFailed: false });

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    dispatch(thunk).then(
      (data) => isCurrent && setResult({ data, hasFailed: false }),
      () => isCurrent && setResult({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isFocused, retryCount, revision, thunk]);

  function retryQuery(): void {
    setResult({ hasFailed: false });
    setRetryCount(retryCount + 1);
  }

  return { ...result, retryQuery };
}
