import { screen } from '@testing-library/react-native';

import { buildGoal, buildPerson, buildStars } from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import { listAnnouncements } from '../support/device';
import { getButton, getProgressBar, queryButton, queryCelebration } from '../support/elements';
import { countBouncingViews, countTokenSlots } from '../support/graphics';
import { advanceTime } from '../support/renderApp';
import { renderBoard, renderPeople } from '../support/renderScreens';
import { delaySql } from '../support/sqlInterceptors';
import {
  addStar,
  goBack,
  logSetback,
  openBoard,
  pressButton,
  pressRepeatedly,
} from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

const EARNED = 'Earned: Ice cream';
const MID_BOUNCE_MS = 575;

function createOptions(progress: number, targetStars = 40): TestOptions {
  const goal = buildGoal({
    targetStars,
    rewardText: 'Theme park',
    milestoneInterval: 10,
    milestoneRewardText: 'Ice cream',
  });
  return { goals: [goal], entries: buildStars(progress) };
}

async function renderEarnedMilestone(options?: TestOptions) {
  const app = await renderBoard({ ...createOptions(9), ...options });
  await addStar();
  expect(getButton(EARNED)).toBeOnTheScreen();
  return app;
}

test.each([
  [6, 'In 4 more stars: Ice cream'],
  [10, 'In 10 more stars: Ice cream'],
  [39, 'In 1 more star: Theme park'],
])('at %i of 40 stars the Board shows "%s"', async (progress, expectedName) => {
  await renderBoard(createOptions(progress));

  expect(getButton(expectedName)).toBeOnTheScreen();
});

describe('an earned milestone', () => {
  test('has a full row', async () => {
    await renderEarnedMilestone();

    expect(countTokenSlots()).toEqual({ filled: 10, empty: 0 });
  });

  test('bounces with its row', async () => {
    await renderEarnedMilestone();

    await advanceTime(MID_BOUNCE_MS);

    expect(countBouncingViews()).toBe(2);
  });

  test('does not bounce for a later star', async () => {
    await renderEarnedMilestone();

    await addStar();
    await advanceTime(MID_BOUNCE_MS);

    expect(countBouncingViews()).toBe(0);
  });

  test('stays through later entries', async () => {
    await renderEarnedMilestone();
    await advanceTime(10_000);

    await addStar();
    await logSetback();

    expect(getButton(EARNED)).toBeOnTheScreen();
  });

  test.each(['Close', 'Undo'])('goes with %s', async (buttonName) => {
    await renderEarnedMilestone();

    await pressButton(buttonName);

    expect(queryButton(EARNED)).not.toBeOnTheScreen();
  });

  test('stays when a later star is undone', async () => {
    await renderEarnedMilestone();
    await addStar();

    await pressButton('Undo');

    expect(getButton(EARNED)).toBeOnTheScreen();
  });

  test('is not shown again by a setback after it is dismissed', async () => {
    await renderEarnedMilestone();
    await pressButton('Close');

    await logSetback();

    expect(queryButton(EARNED)).not.toBeOnTheScreen();
  });

  test('is not stored', async () => {
    const { restartApp } = await renderEarnedMilestone();

    await restartApp();
    await openBoard('Mia');

    expect(queryButton(EARNED)).not.toBeOnTheScreen();
  });

  test('is announced once', async () => {
    await renderEarnedMilestone();

    await goBack();

    expect(listAnnouncements()).toEqual(['Star for Mia', 'Small reward earned: Mia']);
  });

  test('is not shown on another person’s Board', async () => {
    await renderEarnedMilestone({ people: [buildPerson(), buildPerson({ name: 'Leo' })] });

    await goBack();
    await openBoard('Leo');

    expect(screen.queryByText(/Earned/)).not.toBeOnTheScreen();
  });

  test('from a star on the list is shown there, and then on the Board', async () => {
    await renderPeople(createOptions(9));

    await addStar();
    expect(screen.getByRole('heading', { name: EARNED })).toBeOnTheScreen();

    await openBoard('Mia');
    expect(getButton(EARNED)).toBeOnTheScreen();
  });
});

test('only the celebration plays at a target that is a multiple of the interval', async () => {
  await renderPeople(createOptions(39));
  await addStar();
  await waitForCelebration();
  expect(queryCelebration()).toBeOnTheScreen();

  await pressButton('Close');

  expect(screen.queryByText(EARNED)).not.toBeOnTheScreen();
});

describe('after 50 rapid taps through the milestones and the target', () => {
  async function tapPastTarget() {
    const app = await renderBoard(createOptions(0, 37));
    app.services.interceptSql = delaySql(60);
    await pressRepeatedly(/^Add star/, 50, 40);
    await advanceTime(1000);
    await waitForCelebration();
    return app;
  }

  test('50 entries are stored, and there is one celebration', async () => {
    const { audio, getRows } = await tapPastTarget();

    expect(await getRows('Entry')).toHaveLength(50);
    expect(audio.playedCues.filter((cue) => cue === 'celebration')).toHaveLength(1);
  });

  test('the last row is full, and no milestone remains', async () => {
    await tapPastTarget();

    await pressButton('Done');

    expect(countTokenSlots()).toEqual({ filled: 7, empty: 0 });
    expect(getProgressBar()).toHaveAccessibleName('Morning routine, 37 of 37 stars');
    expect(screen.getByLabelText('Earned: Theme park')).toBeOnTheScreen();
  });
});
