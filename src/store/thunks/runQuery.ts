import { reportError } from '../../services/reportError';
import type { AppAsyncThunk } from '../store';

export interface QueryResult<Data> {
  /** Undefined until the first result arrives, and after a failure. */
  data?: Data;
  hasFailed: boolean;
}

/** Dispatches `query`. If it rejects, logs the error under `operation` instead of rejecting. */
export function runQuery<Data>(
  operation: string,
  query: AppAsyncThunk<Data>,
): AppAsyncThunk<QueryResult<Data>> {
  return async (dispatch, _getState, { services }) => {
    try {
      return { data: await dispatch(query), hasFailed: false };
    } catch (error) {
      reportError(services, operation, error);
      return { hasFailed: true };
    }
  };
}
