import { screen } from '@testing-library/react-native';

import type { FakeAudio } from '../../dev/fakes/FakeAudio';
import { buildGoal, buildStars } from '../../dev/fixtures/builders';
import { getProgressBar, queryCelebration, readFigure } from '../support/elements';
import { countBurstParticles, countCelebrationParticles } from '../support/graphics';
import { advanceTime } from '../support/renderApp';
import { renderBoard } from '../support/renderScreens';
import { delaySql } from '../support/sqlInterceptors';
import {
  addStar,
  deleteEntry,
  goBack,
  logSetback,
  openBoard,
  pressButton,
  pressRepeatedly,
} from '../support/userActions';

const fourOfFiveStars = {
  goals: [buildGoal({ targetStars: 5, rewardText: 'Trip to the park', rewardEmoji: '🛝' })],
  entries: buildStars(4),
};

async function renderCelebration() {
  const app = await renderBoard(fourOfFiveStars);
  await addStar();
  expect(queryCelebration()).toBeOnTheScreen();
  return app;
}

function countCelebrationCues(audio: FakeAudio) {
  return audio.playedCues.filter((cue) => cue === 'celebration').length;
}

describe('the celebration', () => {
  test('shows the reward and its picture', async () => {
    await renderCelebration();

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
    expect(readFigure('Stars today')).toBe('6');
    expect(countBurstParticles()).toBeGreaterThan(0);
  });

  test('ends with an entry after its 3 s animation', async () => {
    await renderCelebration();
    await advanceTime(3000);

    await logSetback();

    expect(queryCelebration()).not.toBeOnTheScreen();
  });

  test('plays once for 10 taps in 1 s with slow writes, and not after a restart', async () => {
    const { audio, services, getRows, restartApp } = await renderBoard({
      goals: [buildGoal({ targetStars: 5 })],
    });
    services.interceptSql = delaySql(200);

    await pressRepeatedly(/^Add star/, 10, 100);
    await advanceTime(2000);

    expect(await getRows('Entry')).toHaveLength(10);
    expect(readFigure('Stars today')).toBe('10');
    expect(countCelebrationCues(audio)).toBe(1);

    await restartApp();
    await openBoard('Mia');
    expect(queryCelebration()).not.toBeOnTheScreen();
    expect(countCelebrationCues(audio)).toBe(1);
  });

  test('does not repeat when the winning star is undone and added again', async () => {
    const { audio } = await renderCelebration();

    await pressButton('Undo');
    await addStar();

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

    await pressRepeatedly('Start again', 2);
    await addStar();
    await advanceTime(600);

    expect(await getRows('Goal')).toMatchObject([{ status: 'achieved' }, { status: 'active' }]);
    expect(getProgressBar()).toHaveTextContent('1 / 5 stars');
  });
});
