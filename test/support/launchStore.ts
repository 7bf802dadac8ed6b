import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { createFileStorage } from '../../dev/fakes/nodeDatabase';
import { DEFAULT_TIME } from '../../dev/fixtures/builders';
import { createStore } from '../../src/store/store';
import { startApp } from '../../src/store/thunks/startup';

/** Starts a new store on the existing data of `services`, as a restart of the app does. */
export async function launchStore(services: FakeServices) {
  await services.closeConnections();
  const store = createStore(services);
  await store.dispatch(startApp());
  return store;
}

/** Returns fake services on the file at `path`, without opening or seeding it. */
export function createFileServices(path: string) {
  return new FakeServices(new FakeClock(DEFAULT_TIME), createFileStorage(path));
}
