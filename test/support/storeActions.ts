import type { AppStore } from '../../src/store/store';
import { logEntry } from '../../src/store/thunks/logEntry';

export function logStar(store: AppStore, personIds = ['mia']) {
  return store.dispatch(logEntry({ personIds, kind: 'star' }));
}

export function logSetback(store: AppStore, personIds = ['mia']) {
  return store.dispatch(logEntry({ personIds, kind: 'setback' }));
}
