import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { selectDataVersion } from '../slices/dataVersion';
import type { AppAsyncThunk } from '../store';
import { type QueryResult, runQuery } from '../thunks/runQuery';
import { useAppDispatch, useAppSelector } from './redux';

export interface Query<Data> extends QueryResult<Data> {
  retryQuery: () => void;
}

/**
 * Dispatches `loadData(...parameters)` while the screen is focused: on focus, when the JSON of
 * `parameters` changes, and after each write. The previous result stays until the next one arrives.
 */
export function useQuery<Parameters extends unknown[], Data>(
  loadData: (...parameters: Parameters) => AppAsyncThunk<Data>,
  ...parameters: Parameters
): Query<Data> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  // Null on a covered screen, so that a write does not render it again.
  const dataVersion = useAppSelector((state) => (isFocused ? selectDataVersion(state) : null));
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<QueryResult<Data>>({ hasFailed: false });
  const parametersKey = JSON.stringify(parameters);
  const startQuery = useEffectEvent(() =>
    dispatch(runQuery(loadData.name, loadData(...parameters))),
  );

  useEffect(() => {
    if (dataVersion === null) return undefined;
    let isCurrent = true;
    void startQuery().then((nextResult) => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [dataVersion, parametersKey, retryCount]);

  function retryQuery(): void {
    setResult({ hasFailed: false });
    setRetryCount(retryCount + 1);
  }

  return { ...result, retryQuery };
}
