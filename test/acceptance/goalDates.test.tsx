import { screen } from '@testing-library/react-native';

import { buildGoal, buildStars } from '../../dev/fixtures/builders';
import { getProgressBar, listPastGoalRows } from '../support/elements';
import { buildPastGoal } from '../support/recordBuilders';
import { renderBoard, renderGoals } from '../support/renderScreens';
import { addStar, openBoard, pressButton, saveGoal } from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

test('goals that follow a star with the clock years ahead have the corrected dates', async () => {
  const { clock } = await renderBoard({ time: '2030-03-01T10:00:00Z' });
  await addStar();
  clock.setTime('2026-06-01T10:00:00Z');
  await pressButton('Set a goal');
  await saveGoal('Reading', '1');
  clock.setTime('2026-06-03T10:00:00Z');
  await addStar();
  await waitForCelebration();
  await pressButton('Start again');

  await pressButton('Goals');

  expect(listPastGoalRows()).toEqual(['Reading, Achieved, 1 / 1 star · 1 Jun – 3 Jun']);
  expect(screen.getByText('Since today')).toBeOnTheScreen();
});

test('a star with the clock at 1970 counts, and the goal keeps its start date', async () => {
  const goals = [buildGoal({ startedAt: Date.parse('2026-03-02T07:00:00Z') })];
  const { clock, restartApp } = await renderBoard({ goals });
  clock.setTime('1970-01-01T10:00:00Z');
  await addStar();
  clock.setTime('2026-03-10T16:30:00Z');
  await restartApp();
  await openBoard('Mia');

  await pressButton('Goals');

  expect(getProgressBar()).toHaveAccessibilityValue({ now: 1 });
  expect(screen.getByText('Since 2 Mar')).toBeOnTheScreen();
});

test('an active goal that began with the clock ahead is not dated in the future', async () => {
  await renderGoals({ goals: [buildGoal({ startedAt: Date.parse('2030-03-01T07:00:00Z') })] });

  expect(screen.getByText('Since today')).toBeOnTheScreen();
});

test('an achieved goal ends on the day of its last star', async () => {
  await renderGoals({
    goals: [buildPastGoal('2026-03-02', { endedAt: Date.parse('2026-03-09T19:00:00Z') })],
    entries: buildStars(5, { localDay: '2026-03-04' }),
  });

  expect(listPastGoalRows()).toEqual(['Morning routine, Achieved, 5 / 5 stars · 2 Mar – 4 Mar']);
});
