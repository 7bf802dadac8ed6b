import { createStore } from '../../src/store/store';
import { startApp } from '../../src/store/thunks/startup';
import { createTestServices, type TestOptions } from './createTestServices';

/** Starts the real store on a seeded database, without React. */
export async function startStore(options?: TestOptions) {
  const context = await createTestServices(options);
  const store = createStore(context.services);
  await store.dispatch(startApp());
  return { ...context, store };
}
