import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { FakeServices } from '../../dev/fakes/FakeServices';
import { App } from '../../src/App';
import { type AppStore, createStore } from '../../src/store/store';
import { startApp } from '../../src/store/thunks/startup';
import { createTestServices, type TestOptions } from './createTestServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Advances the fake timers and the clock by `durationMs`, and settles the resulting updates. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderRoot(services: FakeServices, store: AppStore) {
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} store={store} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

/** Launches the whole app on `services`, as the entry point does, without seeding the database. */
export async function mountApp(services: FakeServices) {
  await services.closeConnections();
  const store = createStore(services);
  void store.dispatch(startApp());
  await renderRoot(services, store);
  return store;
}

/** Renders the whole app on a seeded in-memory database. */
export async function renderApp(options?: TestOptions) {
  const context = await createTestServices({ readElapsedMs: () => Date.now(), ...options });
  let store = await mountApp(context.services);

  async function restartApp() {
    await screen.unmount();
    store = await mountApp(context.services);
  }

  /** Remounts React and keeps the store, as Android does when it re-creates the activity. */
  async function remountApp() {
    await screen.unmount();
    await renderRoot(context.services, store);
  }

  return { ...context, restartApp, remountApp };
}
