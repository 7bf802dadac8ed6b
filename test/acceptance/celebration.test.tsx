import { screen } from '@testing-library/react-native';

import type { FakeAudio } from '../../dev/fakes/FakeAudio';
import { buildGoal, buildPerson, buildStars } from '../../dev/fixtures/builders';
import { FADE_DURATION_MS } from '../../src/theme/motion';
import {
  getButton,
  getProgressBar,
  queryButton,
  queryCelebration,
  readFigure,
} from '../support/elements';
import {
  countBurstParticles,
  countCelebrationParticles,
  countTokenSlots,
} from '../support/graphics';
import { advanceTime } from '../support/renderApp';
import { renderBoard, renderPeople } from '../support/renderScreens';
import { delaySql } from '../support/sqlInterceptors';
import {
  addStar,
  deleteEntry,
  goBack,
  logSetback,
  openBoard,
  openCardSheet,
  pressButton,
  pressRepeatedly,
} from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

const fourOfFiveStars = {
  goals: [buildGoal({ targetStars: 5, rewardText: 'Trip to the park', rewardEmoji: '🛝' })],
  entries: buildStars(4),
};

async function renderCelebration() {
  const app = await renderBoard(fourOfFiveStars);
  await addStar();
  await waitForCelebration();
  expect(queryCelebration()).toBeOnTheScreen();
  return app;
}

function countCelebrationCues(audio: FakeAudio) {
  return audio.playedCues.filter((cue) => cue === 'celebration').length;
}

describe('the pause after the last star', () => {
  async function renderPause(options = {}) {
    const app = await renderBoard({ ...fourOfFiveStars, ...options });
    await addStar();
    return app;
  }

  test('shows the full row, without Start again', async () => {
    await renderPause();

    expect(countTokenSlots()).toEqual({ filled: 5, empty: 0 });
    expect(queryButton('Start again')).not.toBeOnTheScreen();
  });

  test('lasts 700 ms from the commit', async () => {
    const { services } = await renderBoard(fourOfFiveStars);
    services.interceptSql = delaySql(200);
    await addStar();
    await advanceTime(200);

    await advanceTime(699);
    expect(queryCelebration()).not.toBeOnTheScreen();

    await advanceTime(1);
    expect(queryCelebration()).toBeOnTheScreen();
  });

  test.each([/^Add star/, /^Log setback/, 'Undo'])(
    'is neither restarted nor cancelled by %s',
    async (buttonName) => {
      await renderPause();
      await advanceTime(400);

      await pressRepeatedly(buttonName, 1, 300);

      expect(queryCelebration()).toBeOnTheScreen();
    },
  );

  test('lets a double tap sound before the celebration cue', async () => {
    const { audio } = await renderBoard(fourOfFiveStars);

    await pressRepeatedly(/^Add star/, 2, 150);
    await waitForCelebration();

    expect(audio.playedCues).toEqual(['star', 'star', 'celebration']);
  });

  test.each(['Back', 'Goals', 'History'])(
    'ends in one celebration on the next screen after %s',
    async (buttonName) => {
      const { audio } = await renderPause();

      await pressButton(buttonName);
      await waitForCelebration();

      expect(queryCelebration()).toBeOnTheScreen();
      expect(countCelebrationCues(audio)).toBe(1);
    },
  );

  test('is not restarted by a change of screen', async () => {
    await renderBoard(fourOfFiveStars);
    await pressRepeatedly(/^Add star/, 1, 400);

    await pressRepeatedly('Back', 1, 299);
    expect(queryCelebration()).not.toBeOnTheScreen();

    await advanceTime(1);
    expect(queryCelebration()).toBeOnTheScreen();
  });

  test('is not extended by a clock that is set back', async () => {
    let offsetMs = 0;
    await renderPause({ readElapsedMs: () => offsetMs });
    offsetMs = -3_600_000;

    await goBack();
    await waitForCelebration();

    expect(queryCelebration()).toBeOnTheScreen();
  });

  test('lasts for as long as another person’s Board is open', async () => {
    const { audio } = await renderPause({ people: [buildPerson(), buildPerson({ name: 'Leo' })] });
    await goBack();
    await openBoard('Leo');
    await advanceTime(5000);
    expect(countCelebrationCues(audio)).toBe(0);

    await goBack();
    await waitForCelebration();

    expect(queryCelebration()).toBeOnTheScreen();
  });
});

describe('the celebration', () => {
  test('keeps the full row and shows the avatar', async () => {
    await renderBoard({ ...fourOfFiveStars, people: [buildPerson({ avatarEmoji: '🦊' })] });
    const countAvatars = () => screen.getAllByText('🦊', { includeHiddenElements: true }).length;
    const initialAvatarCount = countAvatars();

    await addStar();
    await waitForCelebration();
    await advanceTime(FADE_DURATION_MS);

    expect(countTokenSlots()).toEqual({ filled: 5, empty: 0 });
    expect(countAvatars()).toBe(initialAvatarCount + 1);
  });

  test('has stars that drift', async () => {
    await renderCelebration();

    await advanceTime(500);

    expect(countCelebrationParticles()).toBeGreaterThan(0);
  });

  test('on the list closes when its person is archived', async () => {
    await renderPeople({
      ...fourOfFiveStars,
      people: [buildPerson(), buildPerson({ name: 'Leo' })],
    });
    await pressButton(/^Add star for Mia/);
    await waitForCelebration();
    expect(queryCelebration()).toBeOnTheScreen();

    await openCardSheet('Mia');
    await pressButton('Archive');

    expect(queryCelebration()).not.toBeOnTheScreen();
  });

  test('shows the reward and its picture', async () => {
    await renderCelebration();
    await advanceTime(FADE_DURATION_MS);

    expect(screen.getByText('Trip to the park')).toBeOnTheScreen();
    expect(screen.getByText('🛝', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('stays after its animation until it is dismissed', async () => {
    await renderCelebration();

    await advanceTime(10_000);
    expect(countCelebrationParticles()).toBe(0);
    expect(queryCelebration()).toBeOnTheScreen();

    await pressButton('Done');
    expect(queryCelebration()).not.toBeOnTheScreen();
  });

  test('ends when the Board is left', async () => {
    await renderCelebration();

    await goBack();
    expect(queryCelebration()).not.toBeOnTheScreen();

    await openBoard('Mia');
    expect(queryCelebration()).not.toBeOnTheScreen();
  });

  test('stays, counts and bursts for a star during its 3 s animation', async () => {
    await renderCelebration();
    await advanceTime(2500);

    await addStar();

    expect(queryCelebration()).toBeOnTheScreen();
    expect(getButton('Add star for Mia, today 6')).toBeOnTheScreen();
    expect(countBurstParticles()).toBeGreaterThan(0);
  });

  test('ends with an entry after its 3 s animation', async () => {
    await renderCelebration();
    await advanceTime(3000);

    await logSetback();

    expect(queryCelebration()).not.toBeOnTheScreen();
  });

  describe('for 10 taps in 1 s with slow writes', () => {
    async function tapPastTarget() {
      const app = await renderBoard({ goals: [buildGoal({ targetStars: 5 })] });
      app.services.interceptSql = delaySql(200);
      await pressRepeatedly(/^Add star/, 10, 100);
      await advanceTime(1000);
      await waitForCelebration();
      return app;
    }

    test('loses no star', async () => {
      const { getRows } = await tapPastTarget();

      expect(await getRows('Entry')).toHaveLength(10);
      expect(getButton('Add star for Mia, today 10')).toBeOnTheScreen();
    });

    test('plays once', async () => {
      const { audio } = await tapPastTarget();

      expect(countCelebrationCues(audio)).toBe(1);
    });
  });

  test('does not repeat after a restart', async () => {
    const { audio, restartApp } = await renderCelebration();

    await restartApp();
    await openBoard('Mia');
    await waitForCelebration();

    expect(queryCelebration()).not.toBeOnTheScreen();
    expect(countCelebrationCues(audio)).toBe(1);
  });

  test('does not repeat when the winning star is undone and added again', async () => {
    const { audio } = await renderCelebration();

    await pressButton('Undo');
    await addStar();
    await waitForCelebration();

    expect(countCelebrationCues(audio)).toBe(1);
  });
});

describe('an achieved goal', () => {
  function expectFullGoalCard() {
    expect(screen.getByText('Achieved')).toBeOnTheScreen();
    expect(getProgressBar()).toHaveTextContent('5 / 5 stars');
  }

  test('stays full on the Board after a restart', async () => {
    const { restartApp } = await renderCelebration();

    await restartApp();
    await openBoard('Mia');

    expectFullGoalCard();
  });

  test('stays full after the winning star is undone', async () => {
    await renderCelebration();
    await pressButton('Done');

    await pressButton('Undo');

    expect(readFigure('Stars today')).toBe('4');
    expectFullGoalCard();
  });

  test('stays full after the winning star is deleted', async () => {
    await renderCelebration();
    await pressButton('History');

    await deleteEntry('Star at 16:30');
    await goBack();

    expectFullGoalCard();
  });
});

describe('Start again', () => {
  test('starts the same goal at 0, without the extra stars', async () => {
    await renderCelebration();
    await addStar();

    await pressButton('Start again');

    expect(getProgressBar()).toHaveAccessibleName('Morning routine, 0 of 5 stars');
    expect(screen.getByLabelText('Working for: Trip to the park')).toBeOnTheScreen();
  });

  test('pressed twice before a star gives one goal at 1, with a fixed clock and slow writes', async () => {
    const { services, getRows } = await renderBoard({ ...fourOfFiveStars, readElapsedMs: () => 0 });
    services.interceptSql = delaySql(200);
    await addStar();
    await advanceTime(200);
    await waitForCelebration();

    await pressRepeatedly('Start again', 2);
    await addStar();
    await advanceTime(600);

    expect(await getRows('Goal')).toMatchObject([{ status: 'achieved' }, { status: 'active' }]);
    expect(getProgressBar()).toHaveTextContent('1 / 5 stars');
  });
});
