import { buildGoal, buildPerson, buildStars } from '../../../dev/fixtures/builders';
import { createTestServices } from '../../../test/support/createTestServices';
import { createDatabasePath } from '../../../test/support/databaseFiles';
import { deferSql } from '../../../test/support/deferSql';
import { createFileServices, launchStore } from '../../../test/support/launchStore';
import { readTables } from '../../../test/support/readTables';
import { startStore } from '../../../test/support/startStore';
import { logStar } from '../../../test/support/storeActions';
import { selectPeople } from '../slices/people';
import { selectSettings } from '../slices/settings';
import { selectStartup } from '../slices/startup';
import { createStore } from '../store';
import { startApp, wipeAllData } from './startup';

const FIXTURE = {
  people: [buildPerson(), buildPerson({ name: 'Leo' })],
  entries: buildStars(4),
  goals: [buildGoal({ targetStars: 5 })],
  settings: { theme: 'dark', starVolume: 5, font: 'lexend' },
};

describe('startApp', () => {
  test('on a fresh install has no people and the default settings', async () => {
    const store = await launchStore(createFileServices(createDatabasePath()));

    expect(selectStartup(store.getState())).toEqual({ status: 'ready' });
    expect(selectPeople(store.getState())).toEqual([]);
    expect(selectSettings(store.getState())).toMatchObject({
      starVolume: 80,
      setbackVolume: 30,
      celebrationVolume: 80,
      theme: 'system',
      reduceMotion: false,
    });
  });

  test('with slow reads is never ready before the people are loaded', async () => {
    const { services } = await createTestServices(FIXTURE);
    services.interceptSql = deferSql();
    const store = createStore(services);
    const states = [store.getState()];
    store.subscribe(() => states.push(store.getState()));

    await store.dispatch(startApp());

    const firstReadyState = states.find((state) => selectStartup(state).status === 'ready');
    expect(selectPeople(firstReadyState)).toHaveLength(2);
  });
});

describe('wipeAllData', () => {
  test('leaves the tables of a fresh install', async () => {
    const { store, database } = await startStore(FIXTURE);
    const freshInstall = await startStore();

    await store.dispatch(wipeAllData());

    expect(await readTables(database)).toEqual(await readTables(freshInstall.database));
  });

  test('leaves the store of a fresh install, without an undo or a celebration', async () => {
    const { store } = await startStore(FIXTURE);
    const freshInstall = await startStore();
    await logStar(store);

    await store.dispatch(wipeAllData());

    expect(store.getState()).toEqual({
      ...freshInstall.store.getState(),
      dataVersion: expect.any(Number),
    });
  });
});
