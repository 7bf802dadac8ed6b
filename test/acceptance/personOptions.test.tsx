import { screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildGoal,
  buildPerson,
  buildSetbacks,
  buildStars,
} from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import {
  getButton,
  getCard,
  listEntryRows,
  queryCelebration,
  readFigure,
} from '../support/elements';
import {
  countBurstParticles,
  countCelebrationParticles,
  getCounterOpacity,
} from '../support/graphics';
import { buildDailyStars } from '../support/recordBuilders';
import { advanceTime } from '../support/renderApp';
import {
  renderBoard,
  renderHistory,
  renderNewPerson,
  renderPeople,
} from '../support/renderScreens';
import {
  addStar,
  logSetback,
  openBoard,
  openCardSheet,
  pressButton,
  toggleCheckbox,
  toggleSwitch,
} from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

async function renderOptions(options?: TestOptions) {
  const app = await renderPeople(options);
  await openCardSheet('Mia');
  await pressButton('Edit');
  await pressButton('Options');
  return app;
}

test('the options are collapsed for a new person', async () => {
  await renderNewPerson();

  expect(getButton('Options')).toBeCollapsed();
  expect(screen.queryAllByRole('switch')).toEqual([]);
});

describe('Stars only', () => {
  const people = [buildPerson({ hideSetbacks: true })];
  const entries = [...buildStars(3), ...buildSetbacks(1)];

  test('replaces the card’s net with the star count', async () => {
    await renderOptions({ entries });

    await toggleSwitch('Stars only');
    await pressButton('Save');

    expect(getCard('Mia')).toHaveAccessibleName('Mia, 3 stars, 1-day streak');
    expect(getCard('Mia')).not.toHaveTextContent(/Net/);
  });

  test('hides the setback count and the net on the Board', async () => {
    await renderBoard({ people, entries });

    expect(readFigure('Stars today')).toBe('3');
    expect(screen.queryAllByLabelText(/^(Setbacks|Net): /)).toEqual([]);
    expect(getButton(/^Log setback/)).toHaveAccessibleName('Log setback for Mia');
  });

  test('logs a setback with no cue, no haptic and a neutral toast', async () => {
    const { audio, services } = await renderBoard({ people });

    await logSetback();

    expect(screen.getByText('Logged')).toBeOnTheScreen();
    expect(audio.playCalls).toEqual([]);
    expect(services.hapticCount).toBe(0);
  });

  test('still lists a setback in History', async () => {
    await renderBoard({ people });
    await logSetback();

    await pressButton('History');

    expect(listEntryRows()).toEqual(['Setback at 16:30']);
  });
});

describe('Quiet', () => {
  test('gives a star a fade, with no cue, haptic or burst', async () => {
    const { audio, services } = await renderOptions();
    await toggleSwitch('Quiet');
    await pressButton('Save');
    await openBoard('Mia');

    await addStar();
    await advanceTime(100);

    expect(getCounterOpacity()).toBeLessThan(1);
    expect(countBurstParticles()).toBe(0);
    expect(audio.playCalls).toEqual([]);
    expect(services.hapticCount).toBe(0);
  });

  test.each([
    ['the Board', renderBoard],
    ['the list', renderPeople],
  ])('celebrates on %s with no cue or moving stars', async (_screenName, renderScreen) => {
    const { audio } = await renderScreen({
      people: [buildPerson({ isFeedbackMuted: true })],
      goals: [buildGoal({ targetStars: 1 })],
    });

    await addStar();
    await waitForCelebration();
    await advanceTime(500);

    expect(queryCelebration()).toBeOnTheScreen();
    expect(countCelebrationParticles()).toBe(0);
    expect(audio.playCalls).toEqual([]);
  });
});

describe('Days that count', () => {
  const twoSchoolWeeks = {
    time: '2026-03-09T16:30:00Z',
    entries: buildDailyStars(
      '2026-03-02',
      '2026-03-03',
      '2026-03-04',
      '2026-03-05',
      '2026-03-06',
      '2026-03-09',
    ),
  };
  const people = [buildPerson({ streakWeekdays: [1, 2, 3, 4, 5] })];

  test('are all seven for a new person', async () => {
    await renderNewPerson();

    await pressButton('Options');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(7);
  });

  test('by default, an empty weekend ends the streak', async () => {
    await renderPeople(twoSchoolWeeks);

    expect(getCard('Mia')).toHaveAccessibleName('Mia, Net +1, 1-day streak');
  });

  test('with Monday to Friday, the streak skips an empty weekend', async () => {
    await renderOptions(twoSchoolWeeks);

    await toggleCheckbox('Saturday');
    await toggleCheckbox('Sunday');
    await pressButton('Save');

    expect(getCard('Mia')).toHaveAccessibleName('Mia, Net +1, 6-day streak');
  });

  test.each([
    ['star', '7 days'],
    ['setback', '1 day'],
  ] as const)('a %s on an unselected day makes the streak %s', async (kind, expectedStreak) => {
    const entries = [...twoSchoolWeeks.entries, buildEntry({ kind, localDay: '2026-03-07' })];

    await renderHistory({ ...twoSchoolWeeks, people, entries });

    expect(readFigure('Current streak')).toBe(expectedStreak);
  });

  test('are stated in History’s line about streaks', async () => {
    await renderHistory({ people });

    expect(
      screen.getByText(/It skips Saturday and Sunday when there are no entries/),
    ).toBeOnTheScreen();
  });

  test('cannot be none', async () => {
    await renderOptions({ people: [buildPerson({ streakWeekdays: [1] })] });

    await toggleCheckbox('Monday');
    await pressButton('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });
});
