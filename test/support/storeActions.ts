import { pendingNoteChanged } from '../../src/store/slices/pendingNotes';
import type { AppStore } from '../../src/store/store';
import { logEntry } from '../../src/store/thunks/logEntry';

export function logStar(store: AppStore, personIds = ['mia']) {
  return store.dispatch(logEntry({ personIds, kind: 'star' }));
}

export function logSetback(store: AppStore, personIds = ['mia']) {
  return store.dispatch(logEntry({ personIds, kind: 'setback' }));
}

/** Returns a thunk that makes `note` pending for each of `personIds` and logs their entries. */
export function logWithNote({ personIds, kind, note }) {
  return (dispatch) => {
    for (const personId of personIds) dispatch(pendingNoteChanged({ personId, note }));
    return dispatch(logEntry({ personIds, kind }));
  };
}
