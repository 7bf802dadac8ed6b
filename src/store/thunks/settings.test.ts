import { launchStore } from '../../../test/support/launchStore';
import { startStore } from '../../../test/support/startStore';
import { selectSettings } from '../slices/settings';
import { changeSettings } from './settings';

test('a change survives a restart', async () => {
  const { store, services } = await startStore();

  await store.dispatch(changeSettings({ theme: 'dark' }));

  expect(selectSettings((await launchStore(services)).getState()).theme).toBe('dark');
});

test('overlapping changes are both applied', async () => {
  const { store } = await startStore();

  await Promise.all([
    store.dispatch(changeSettings({ theme: 'dark' })),
    store.dispatch(changeSettings({ starVolume: 5 })),
  ]);

  expect(selectSettings(store.getState())).toMatchObject({ theme: 'dark', starVolume: 5 });
});
