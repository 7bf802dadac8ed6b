import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { createTestServices, type TestOptions } from './createTestServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Advances the fake timers and the clock by `durationMs`, and settles the resulting updates. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `services`, without seeding their database. */
export async function mountApp(services: Services) {
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

/** Renders the whole app on a seeded in-memory database. */
export async function renderApp(options?: TestOptions) {
  const context = await createTestServices({ readElapsedMs: () => Date.now(), ...options });
  await mountApp(context.services);

  async function restartApp() {
    await screen.unmount();
    await mountApp(context.services);
  }

  return { ...context, restartApp };
}
