import type { AppStore } from '../../src/store/store';
import { maintainDatabase } from '../../src/store/thunks/startup';

/** Resolves after the tasks that are queued, such as the WAL truncation that follows a write. */
export function waitUntilQueueIsIdle(store: AppStore) {
  return store.dispatch((_dispatch, _getState, { queue }) => queue.read(async () => undefined));
}

/** Runs the maintenance that the app starts when it goes to the background. */
export function runMaintenance(store: AppStore, signal = new AbortController().signal) {
  return store.dispatch(maintainDatabase(signal));
}
