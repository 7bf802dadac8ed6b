import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { DEFAULT_TIME } from '../../dev/fixtures/builders';
import { flushPromises } from '../../test/support/flushPromises';
import { CuePlayer } from './CuePlayer';

function createCuePlayer() {
  const services = new FakeServices(new FakeClock(DEFAULT_TIME));
  const cuePlayer = new CuePlayer(services);
  const playAndFlush = (cue, volume = 80) => {
    cuePlayer.playCue(cue, volume);
    return flushPromises();
  };
  return { services, audio: services.audio, cuePlayer, playAndFlush };
}

test('preloadCues creates each player once and plays nothing', async () => {
  const { audio, cuePlayer } = createCuePlayer();

  cuePlayer.preloadCues();
  cuePlayer.preloadCues();
  await flushPromises();

  expect(audio.players.map((player) => player.cue)).toEqual(['star', 'setback', 'celebration']);
  expect(audio.playCalls).toEqual([]);
});

describe('playCue', () => {
  test('maps a volume of 0–100 to 0–1', async () => {
    const { audio, playAndFlush } = createCuePlayer();

    await playAndFlush('setback', 30);

    expect(audio.playCalls).toMatchObject([{ cue: 'setback', volume: 0.3 }]);
  });

  test.each([[['star', 'star', 'star']], [['star', 'celebration', 'setback']]])(
    'plays each of %j from position 0 without overlap',
    async (cues) => {
      const { audio, playAndFlush } = createCuePlayer();

      for (const cue of cues) await playAndFlush(cue);

      expect(audio.playCalls).toMatchObject(
        cues.map((cue) => ({ cue, isAtStart: true, isOverlapping: false })),
      );
    },
  );

  test('at volume 0 plays nothing and leaves the current cue playing', async () => {
    const { audio, playAndFlush } = createCuePlayer();
    await playAndFlush('star');

    await playAndFlush('celebration', 0);

    expect(audio.players.filter((player) => player.isPlaying)).toMatchObject([{ cue: 'star' }]);
  });

  test('pauses only the player of the previous cue', async () => {
    const { audio, cuePlayer, playAndFlush } = createCuePlayer();
    cuePlayer.preloadCues();

    for (const cue of ['star', 'star', 'setback']) await playAndFlush(cue);

    expect(audio.players).toMatchObject([
      { cue: 'star', pauseCount: 2 },
      { cue: 'setback', pauseCount: 0 },
      { cue: 'celebration', pauseCount: 0 },
    ]);
  });

  test('drops a cue that is superseded while it seeks', async () => {
    const { audio, cuePlayer, playAndFlush } = createCuePlayer();

    cuePlayer.playCue('star', 80);
    await playAndFlush('celebration');

    expect(audio.playedCues).toEqual(['celebration']);
  });
});

describe('stopCues', () => {
  test('pauses and mutes the current cue', async () => {
    const { audio, cuePlayer, playAndFlush } = createCuePlayer();
    await playAndFlush('star');

    cuePlayer.stopCues();

    expect(audio.players).toMatchObject([{ isPlaying: false, volume: 0 }]);
  });

  test('cancels a cue that is still seeking', async () => {
    const { audio, cuePlayer } = createCuePlayer();

    cuePlayer.playCue('star', 80);
    cuePlayer.stopCues();
    await flushPromises();

    expect(audio.playCalls).toEqual([]);
  });
});

describe('the audio mode', () => {
  test('respects the silent switch and mixes with other audio', async () => {
    const { audio, playAndFlush } = createCuePlayer();

    await playAndFlush('star');

    expect(audio.playCalls[0].audioMode).toEqual({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
  });

  test('is set once', async () => {
    const { services, playAndFlush } = createCuePlayer();
    const setAudioMode = jest.spyOn(services, 'setAudioMode');

    await playAndFlush('star');
    await playAndFlush('star');

    expect(setAudioMode).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['ios', ['setback']],
    ['android', ['star', 'setback']],
  ])('after one rejection on %s lets %j play', async (platform, expectedCues) => {
    const { services, audio, playAndFlush } = createCuePlayer();
    services.platform = platform;
    jest.spyOn(services, 'setAudioMode').mockRejectedValueOnce(new Error('setAudioMode failed'));

    await playAndFlush('star');
    await playAndFlush('setback');

    expect(audio.playedCues).toEqual(expectedCues);
  });
});
