import { buildEntry } from '../../dev/fixtures/builders';
import type { AppStore } from '../../src/store/store';
import { insertBackdatedEntry } from '../../src/store/thunks/backdatedEntries';
import { logEntry } from '../../src/store/thunks/logEntry';

export function logStar(store: AppStore, personIds = ['mia']) {
  return store.dispatch(logEntry({ personIds, kind: 'star' }));
}

export function logSetback(store: AppStore, personIds = ['mia']) {
  return store.dispatch(logEntry({ personIds, kind: 'setback' }));
}

export function insertBackdatedStar(store: AppStore, localDay: string, localTime = '12:00') {
  return store.dispatch(insertBackdatedEntry(buildEntry({ localDay, localTime })));
}
