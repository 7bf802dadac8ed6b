import { buildGoal, buildPerson } from '../../dev/fixtures/builders';
import { selectCelebration } from '../../src/store/slices/celebration';
import { selectUndoableBatch } from '../../src/store/slices/entryBatch';
import { selectWriteFailures } from '../../src/store/slices/writeFailures';
import { createTestServices } from '../support/createTestServices';
import { launchStore } from '../support/launchStore';
import { logStar } from '../support/storeActions';

const FAILURES = {
  throws: () => {
    throw new Error('The native call threw');
  },
  rejects: () => Promise.reject(new Error('The native call rejected')),
  hangs: () => new Promise(() => undefined),
};

function replaceServiceMethod(services, methodName, implementation) {
  services[methodName] = implementation;
}

function replacePlayerMethod(services, methodName, implementation) {
  services.createAudioPlayer = (cue) =>
    Object.assign(services.audio.createPlayer(cue), { [methodName]: implementation });
}

describe.each([
  ['playHaptic', 'throws', replaceServiceMethod],
  ['playHaptic', 'rejects', replaceServiceMethod],
  ['playHaptic', 'hangs', replaceServiceMethod],
  ['setAudioMode', 'throws', replaceServiceMethod],
  ['setAudioMode', 'rejects', replaceServiceMethod],
  ['setAudioMode', 'hangs', replaceServiceMethod],
  ['createAudioPlayer', 'throws', replaceServiceMethod],
  ['seekTo', 'throws', replacePlayerMethod],
  ['seekTo', 'rejects', replacePlayerMethod],
  ['seekTo', 'hangs', replacePlayerMethod],
  ['pause', 'throws', replacePlayerMethod],
  ['play', 'throws', replacePlayerMethod],
])('when %s %s', (methodName, failure, replaceMethod) => {
  async function startFaultyStore() {
    const { services, getRows } = await createTestServices({
      people: [buildPerson()],
      goals: [buildGoal({ targetStars: 2 })],
    });
    const failingMethod = jest.fn(FAILURES[failure]);
    replaceMethod(services, methodName, failingMethod);
    return { store: await launchStore(services), getRows, failingMethod };
  }

  test('a tap opens the undo window synchronously', async () => {
    const { store } = await startFaultyStore();

    const write = logStar(store);

    expect(selectUndoableBatch(store.getState())).toMatchObject({ kind: 'star' });
    await write;
  });

  test('entries are stored and their goal is celebrated', async () => {
    const { store, getRows, failingMethod } = await startFaultyStore();

    await logStar(store);
    await logStar(store);

    expect(failingMethod).toHaveBeenCalled();
    expect(await getRows('Entry')).toHaveLength(2);
    expect(selectCelebration(store.getState()).goals).toHaveLength(1);
    expect(selectWriteFailures(store.getState())).toEqual([]);
  });
});
