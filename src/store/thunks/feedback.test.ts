import { buildEntry, buildGoal, buildPerson, buildStars } from '../../../dev/fixtures/builders';
import { flushPromises } from '../../../test/support/flushPromises';
import { startStore } from '../../../test/support/startStore';
import { logStar } from '../../../test/support/storeActions';
import {
  celebrationDismissed,
  selectCelebration,
  selectMilestoneGoals,
} from '../slices/celebration';
import { systemReduceMotionChanged } from '../slices/device';
import { insertBackdatedEntry } from './backdatedEntries';
import { playCue, showCelebration } from './feedback';
import { logEntry } from './logEntry';

const people = [
  buildPerson(),
  buildPerson({ name: 'Leo' }),
  buildPerson({ id: 'muted', isFeedbackMuted: true }),
  buildPerson({ id: 'starsOnly', hideSetbacks: true }),
];

describe('entry feedback', () => {
  test.each([
    ['star', ['mia'], {}, ['star'], 1],
    ['setback', ['mia'], {}, ['setback'], 1],
    ['setback', ['mia'], { setbackVolume: 0 }, [], 1],
    ['star', ['mia'], { reduceMotion: true }, ['star'], 0],
    ['star', ['starsOnly'], {}, ['star'], 1],
    ['setback', ['starsOnly'], {}, [], 0],
    ['star', ['muted'], {}, [], 0],
    ['star', ['mia', 'leo', 'muted'], {}, ['star'], 1],
  ])(
    'a %s for %j with settings %j plays %j and %i haptics',
    async (kind, personIds, settings, expectedCues, expectedHapticCount) => {
      const { store, services, audio } = await startStore({ people, settings });

      await store.dispatch(logEntry({ personIds, kind }));

      expect(audio.playedCues).toEqual(expectedCues);
      expect(services.hapticCount).toBe(expectedHapticCount);
    },
  );

  test('has no haptic once system reduce-motion is turned on', async () => {
    const { store, services } = await startStore({ people });
    store.dispatch(systemReduceMotionChanged(true));

    await logStar(store);

    expect(services.hapticCount).toBe(0);
  });
});

test.each([
  ['star', undefined, 0.1],
  ['setback', undefined, 0.2],
  ['celebration', undefined, 0.3],
  ['star', 90, 0.9],
])('playCue(%s, %s) plays at volume %d', async (cue, volume, expectedVolume) => {
  const settings = { starVolume: 10, setbackVolume: 20, celebrationVolume: 30 };
  const { store, audio } = await startStore({ settings });

  store.dispatch(playCue(cue, volume));
  await flushPromises();

  expect(audio.playCalls).toMatchObject([{ cue, volume: expectedVolume }]);
});

describe('the celebration', () => {
  async function achieveGoal(personId = 'mia', settings = {}) {
    const goals = people.map((person) => buildGoal({ personId: person.id, targetStars: 1 }));
    const context = await startStore({ people, goals, settings });
    await logStar(context.store, [personId]);
    context.store.dispatch(showCelebration(selectCelebration(context.store.getState()).goals));
    await flushPromises();
    return context;
  }

  function getCelebratedIds(store) {
    return selectCelebration(store.getState())?.goals.map((goal) => goal.personId) ?? [];
  }

  test.each([
    [80, 'celebration'],
    [0, 'star'],
  ])('at volume %i leaves only the %s cue playing', async (celebrationVolume, cue) => {
    const { audio } = await achieveGoal('mia', { celebrationVolume });

    expect(audio.players.filter((player) => player.isPlaying)).toMatchObject([{ cue }]);
  });

  test('shows without sound if isFeedbackMuted is set', async () => {
    const { store, audio } = await achieveGoal('muted');

    expect(getCelebratedIds(store)).toEqual(['muted']);
    expect(audio.playedCues).toEqual([]);
  });

  test.each([
    ['stays', 2999, ['mia']],
    ['ends', 3000, []],
    ['ends', -3_600_000, []],
  ])('%s on an entry after the clock moves by %i ms', async (_outcome, elapsedMs, expectedIds) => {
    const { store, clock } = await achieveGoal();
    clock.advanceTime(elapsedMs);

    await logStar(store);

    expect(getCelebratedIds(store)).toEqual(expectedIds);
  });

  test('adds a person who reaches a goal during its animation', async () => {
    const { store } = await achieveGoal();

    await logStar(store, ['leo']);

    expect(getCelebratedIds(store)).toEqual(['mia', 'leo']);
  });

  test('keeps a goal that has not been shown when it is dismissed', async () => {
    const { store } = await achieveGoal();
    await logStar(store, ['leo']);

    store.dispatch(celebrationDismissed());

    expect(getCelebratedIds(store)).toEqual(['leo']);
  });

  test('ends when it is dismissed', async () => {
    const { store } = await achieveGoal();

    store.dispatch(celebrationDismissed());

    expect(selectCelebration(store.getState())).toBeNull();
  });
});

describe('a milestone', () => {
  function startWithFourStars() {
    const milestone = { targetStars: 30, milestoneInterval: 5, milestoneRewardText: 'Ice cream' };
    const goals = ['mia', 'leo'].map((personId) => buildGoal({ personId, ...milestone }));
    return startStore({ people, goals, entries: buildStars(4) });
  }

  function getEarnerIds(store) {
    return selectMilestoneGoals(store.getState()).map((goal) => goal.personId);
  }

  test('is earned by those in a group whose star reaches it', async () => {
    const { store } = await startWithFourStars();

    await logStar(store, ['mia', 'leo']);

    expect(getEarnerIds(store)).toEqual(['mia']);
  });

  test.each([
    ['after', '15:00', ['mia']],
    ['before', '06:00', []],
  ])(
    'with a backdated star %s the goal’s start at %s is earned by %j',
    async (_order, localTime, expectedIds) => {
      const { store } = await startWithFourStars();

      await store.dispatch(insertBackdatedEntry(buildEntry({ localTime })));

      expect(getEarnerIds(store)).toEqual(expectedIds);
    },
  );
});
