import type { FakeAudio } from '../../dev/fakes/FakeAudio';
import { buildGoal } from '../../dev/fixtures/builders';
import { enableSystemReduceMotion, setAppState } from '../support/device';
import { getButton, queryCelebration, readFigure } from '../support/elements';
import {
  countBurstParticles,
  countCelebrationParticles,
  getCounterOpacity,
} from '../support/graphics';
import { advanceTime } from '../support/renderApp';
import { renderBoard, renderPeople } from '../support/renderScreens';
import {
  addStar,
  goBack,
  logSetback,
  openBoard,
  pressButton,
  pressRepeatedly,
  toggleSwitch,
} from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

describe('a star', () => {
  test('bursts into 8 to 12 particles that have faded after about 1.2 s', async () => {
    await renderBoard();
    await addStar();

    await advanceTime(1100);
    expect(countBurstParticles()).toBeGreaterThanOrEqual(8);
    expect(countBurstParticles()).toBeLessThanOrEqual(12);

    await advanceTime(150);
    expect(countBurstParticles()).toBe(0);
  });

  test('restarts a running burst instead of queueing another', async () => {
    await renderBoard();
    await addStar();
    await advanceTime(500);
    await addStar();

    await advanceTime(1100);
    expect(countBurstParticles()).toBeGreaterThan(0);

    await advanceTime(150);
    expect(countBurstParticles()).toBe(0);
  });

  test.each([
    ['the Board', renderBoard],
    ['a card', renderPeople],
  ])(
    'on %s starts its cue, haptic and burst before any storage call resolves',
    async (_source, renderScreen) => {
      const { audio, services } = await renderScreen();
      services.interceptSql = () => new Promise(() => undefined);

      await addStar();

      expect(audio.playedCues).toEqual(['star']);
      expect(services.hapticCount).toBe(1);
      expect(countBurstParticles()).toBeGreaterThan(0);
      expect(getButton(/^Add star/)).toHaveAccessibleName('Add star for Mia, today 0');
    },
  );
});

test('a setback has its own cue and a haptic, but no burst', async () => {
  const { audio, services } = await renderBoard();

  await logSetback();

  expect(audio.playCalls).toMatchObject([{ cue: 'setback', volume: 0.3 }]);
  expect(services.hapticCount).toBe(1);
  expect(countBurstParticles()).toBe(0);
});

describe('a cue', () => {
  function listPlayingCues(audio: FakeAudio) {
    return audio.players.filter((player) => player.isPlaying).map((player) => player.cue);
  }

  test('plays from its start, without overlap, for stars at 0 s, 0.1 s and 3 s', async () => {
    const { audio } = await renderBoard();

    await pressRepeatedly(/^Add star/, 2, 100);
    await advanceTime(2800);
    await addStar();

    const expectedCall = { cue: 'star', isAtStart: true, isOverlapping: false };
    expect(audio.playCalls).toMatchObject([expectedCall, expectedCall, expectedCall]);
  });

  test('respects the silent switch and mixes with other audio', async () => {
    const { audio } = await renderBoard();

    await addStar();

    expect(audio.playCalls).toMatchObject([
      { audioMode: { playsInSilentMode: false, interruptionMode: 'mixWithOthers' } },
    ]);
  });

  test('is skipped at volume 0, while the burst still shows', async () => {
    const { audio } = await renderBoard({ settings: { starVolume: 0 } });

    await addStar();

    expect(audio.playCalls).toEqual([]);
    expect(countBurstParticles()).toBeGreaterThan(0);
  });

  test.each([
    ['is stopped by the celebration', 80, 'celebration'],
    ['plays on at celebration volume 0', 0, 'star'],
  ])('of the winning star %s', async (_description, celebrationVolume, expectedCue) => {
    const { audio } = await renderBoard({
      goals: [buildGoal({ targetStars: 1 })],
      settings: { celebrationVolume },
    });

    await addStar();
    await waitForCelebration();

    expect(listPlayingCues(audio)).toEqual([expectedCue]);
  });

  test('stops when the app enters the background', async () => {
    const { audio } = await renderBoard();
    await addStar();

    await setAppState('background');

    expect(listPlayingCues(audio)).toEqual([]);
  });
});

async function enableAppReduceMotion() {
  await pressButton('Settings');
  await toggleSwitch('Reduce motion');
  await goBack();
}

describe.each([
  ['in Settings', enableAppReduceMotion],
  ['by the system while the app runs', enableSystemReduceMotion],
])('with motion reduced %s', (_source, enableReduceMotion) => {
  test('a star has a visible fade, no burst and no haptic', async () => {
    const { services } = await renderPeople();
    await enableReduceMotion();
    await openBoard('Mia');

    await addStar();
    await advanceTime(100);

    expect(getCounterOpacity()).toBeLessThan(1);
    expect(countBurstParticles()).toBe(0);
    expect(services.hapticCount).toBe(0);
    await advanceTime(200);
    expect(getCounterOpacity()).toBe(1);
  });

  test('a celebration has no moving stars', async () => {
    await renderPeople({ goals: [buildGoal({ targetStars: 1 })] });
    await enableReduceMotion();
    await openBoard('Mia');

    await addStar();
    await waitForCelebration();
    await advanceTime(500);

    expect(queryCelebration()).toBeOnTheScreen();
    expect(countCelebrationParticles()).toBe(0);
  });
});

function throwNativeError(): never {
  throw new Error('The native call failed');
}

describe.each([
  ['throws', throwNativeError],
  ['rejects', async () => throwNativeError()],
  ['hangs', () => new Promise<void>(() => undefined)],
])('a star is stored and animated when a native call %s', (_fault, faultyCall) => {
  test('in the audio player', async () => {
    const { audio } = await renderBoard();
    for (const player of audio.players) player.seekTo = faultyCall;

    await addStar();

    expect(audio.playCalls).toEqual([]);
    expect(readFigure('Stars today')).toBe('1');
    expect(countBurstParticles()).toBeGreaterThan(0);
  });

  test('in the haptic', async () => {
    const { services } = await renderBoard();
    services.playHaptic = jest.fn(faultyCall);

    await addStar();

    expect(services.playHaptic).toHaveBeenCalledTimes(1);
    expect(readFigure('Stars today')).toBe('1');
    expect(countBurstParticles()).toBeGreaterThan(0);
  });
});
