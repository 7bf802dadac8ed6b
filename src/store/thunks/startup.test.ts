import { buildGoal, buildPerson, buildStars } from '../../../dev/fixtures/builders';
import { createTestServices } from '../../../test/support/createTestServices';
import { createDatabasePath } from '../../../test/support/databaseFiles';
import { deferSql } from '../../../test/support/deferSql';
import { createFileServices, launchStore } from '../../../test/support/launchStore';
import { selectPeople } from '../slices/people';
import { selectSettings } from '../slices/settings';
import { selectStartup } from '../slices/startup';
import { createStore } from '../store';
import { startApp } from './startup';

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
