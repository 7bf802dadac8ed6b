import { screen } from '@testing-library/react-native';

import {
  buildBehavior,
  buildGoal,
  buildPerson,
  buildSetbacks,
  buildStars,
} from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import { fireListLayoutEvent } from '../support/device';
import {
  getButton,
  getCard,
  getCheckbox,
  getHeading,
  getLabel,
  getModal,
  listButtonNames,
  listCardNames,
  queryCelebration,
} from '../support/elements';
import { buildDailyStars, buildPupils } from '../support/recordBuilders';
import { renderPeople } from '../support/renderScreens';
import { failSql } from '../support/sqlInterceptors';
import {
  addStar,
  openCardSheet,
  pressButton,
  saveGoal,
  toggleCheckbox,
} from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

const people = [buildPerson(), buildPerson({ name: 'Leo' }), buildPerson({ name: 'Amara' })];

describe('the star button on a card', () => {
  test('updates that card and can be undone', async () => {
    await renderPeople({ people });

    await pressButton('Add star for Leo, today 0');
    expect(getCard('Leo')).toHaveAccessibleName('Leo, Net +1, 1-day streak');

    await pressButton('Undo');
    expect(getCard('Leo')).toHaveAccessibleName('Leo, Net 0, No streak');
  });

  test('celebrates a goal without blocking the other cards', async () => {
    const { audio } = await renderPeople({ people, goals: [buildGoal({ targetStars: 1 })] });

    await pressButton('Add star for Mia, today 0');
    await waitForCelebration();
    await pressButton('Add star for Leo, today 0');

    expect(queryCelebration()).toHaveTextContent('You did it, Mia.');
    expect(audio.playedCues).toEqual(['star', 'celebration', 'star']);
  });

  test('ends its celebration when the person is archived', async () => {
    await renderPeople({ people, goals: [buildGoal({ targetStars: 1 })] });
    await pressButton('Add star for Mia, today 0');
    await waitForCelebration();
    expect(queryCelebration()).toBeOnTheScreen();
    await openCardSheet('Mia');

    await pressButton('Archive');

    expect(queryCelebration()).not.toBeOnTheScreen();
  });
});

describe('a tile', () => {
  const entries = [...buildDailyStars('2026-03-09'), ...buildStars(3), ...buildSetbacks(1)];

  test('replaces the card above 12 people, with the same accessible name', async () => {
    await renderPeople({
      people: [buildPerson(), ...buildPupils(12)],
      entries,
      goals: [buildGoal()],
    });

    expect(getCard('Mia')).toHaveTextContent(/Mia\+2 · 2 days$/);
    expect(getCard('Mia')).toHaveAccessibleName(
      'Mia, Net +2, 2-day streak, Morning routine, 3 of 5 stars',
    );
  });

  test('shows the star count instead of the net with Stars only', async () => {
    await renderPeople({
      people: [buildPerson({ hideSetbacks: true }), ...buildPupils(12)],
      entries,
    });

    expect(getCard('Mia')).toHaveTextContent(/Mia3 · 2 days$/);
  });

  /** Returns the names of the pupils' controls that `performAction` renders again. */
  async function listRenderedControls(role: string, performAction: () => Promise<void>) {
    await fireListLayoutEvent();
    const controls = screen.getAllByRole(role, { name: /Pupil \d+, / });
    expect(controls.length).toBeGreaterThanOrEqual(30);
    // React gives an element a new props object each time it is rendered.
    const previousProps = controls.map((control) => control.props);
    await performAction();
    return controls.filter((control) => !previousProps.includes(control.props)).map(getLabel);
  }

  test('is the only one of 30 that its star re-renders', async () => {
    await renderPeople({ people: buildPupils(30) });

    const names = await listRenderedControls('button', () =>
      pressButton('Add star for Pupil 17, today 0'),
    );

    expect(names).toEqual(['Pupil 17, Net +1, 1-day streak', 'Add star for Pupil 17, today 1']);
  });

  test('is the only one of 30 that selecting it re-renders', async () => {
    await renderPeople({ people: buildPupils(30) });
    await pressButton('Select');

    const names = await listRenderedControls('checkbox', () => toggleCheckbox(/^Pupil 17,/));

    expect(names).toEqual(['Pupil 17, Net 0, No streak']);
  });
});

async function selectMiaAndAmara(options?: TestOptions) {
  const app = await renderPeople({ people, ...options });
  await pressButton('Select');
  await toggleCheckbox(/^Mia,/);
  await toggleCheckbox(/^Amara,/);
  return app;
}

describe('a selection', () => {
  test('marks and counts the selected people', async () => {
    await selectMiaAndAmara();

    expect(getHeading('2 selected')).toBeOnTheScreen();
    expect(getCheckbox(/^Mia,/)).toBeChecked();
    expect(getCheckbox(/^Leo,/)).not.toBeChecked();
  });

  test('of no one disables both actions', async () => {
    await selectMiaAndAmara();
    await pressButton('Select all');

    await pressButton('Select none');

    expect(getButton('Add star for 0 people')).toBeDisabled();
    expect(getButton('More')).toBeDisabled();
  });
});

describe('a group star', () => {
  test('gives each selected person one star, with one cue', async () => {
    const { audio, getRows } = await selectMiaAndAmara();

    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ personId: 'mia' }, { personId: 'amara' }]);
    expect(audio.playedCues).toEqual(['star']);
  });

  test('is removed by one Undo', async () => {
    const { getRows } = await selectMiaAndAmara();
    await addStar();
    expect(screen.getByText('Star for 2 people')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(await getRows('Entry')).toEqual([]);
  });

  test('is stored for no one if its write fails', async () => {
    const { services, getRows } = await selectMiaAndAmara();
    services.interceptSql = failSql();

    await addStar();

    expect(screen.getByText(/^A star for Mia and Amara was not saved/)).toBeOnTheScreen();
    expect(await getRows('Entry')).toEqual([]);
  });

  test('names everyone who reached a goal in one celebration', async () => {
    const goals = people.map(({ id }) => buildGoal({ personId: id, targetStars: 1 }));
    const { audio } = await selectMiaAndAmara({ goals });

    await addStar();
    await waitForCelebration();

    expect(queryCelebration()).toHaveTextContent('You did it, Mia and Amara.');
    expect(audio.playedCues).toEqual(['star', 'celebration']);
  });
});

describe('a group goal', () => {
  test('starts for each selected person', async () => {
    const { getRows } = await selectMiaAndAmara();
    await pressButton('More');
    await pressButton('Set goal');

    await saveGoal('Kind words', '5');

    expect(await getRows('Goal')).toMatchObject([
      { personId: 'mia', title: 'Kind words', status: 'active' },
      { personId: 'amara', title: 'Kind words', status: 'active' },
    ]);
  });

  test('replaces an active goal after a confirmation that names it', async () => {
    await selectMiaAndAmara({ goals: [buildGoal({ personId: 'amara' })] });
    await pressButton('More');
    await pressButton('Set goal');
    await saveGoal('Kind words', '5');
    expect(getModal()).toHaveTextContent(/Amara’s goal “Morning routine” will be marked Abandoned/);

    await pressButton('Replace');

    expect(getCheckbox(/^Amara,/)).toHaveAccessibleName(/Kind words, 0 of 5 stars$/);
  });
});

describe('the behaviours of a selection', () => {
  const behaviors = [
    buildBehavior({ name: 'Listening' }),
    buildBehavior({ name: 'Waits' }),
    buildBehavior({ name: 'Shouts', kind: 'setback' }),
    buildBehavior({ name: 'listening', personId: 'amara' }),
    buildBehavior({ name: 'Shouts', kind: 'setback', personId: 'amara' }),
  ];

  test('are the star behaviours that everyone has by name', async () => {
    await selectMiaAndAmara({ behaviors });

    expect(listButtonNames(/, star for /)).toEqual(['Listening, star for 2 people']);
  });

  test('log each person’s own behaviour', async () => {
    const { getRows } = await selectMiaAndAmara({ behaviors });

    await pressButton('Listening, star for 2 people');

    expect(await getRows('Entry')).toMatchObject([
      { personId: 'mia', kind: 'star', behaviorId: 'mia-listening' },
      { personId: 'amara', kind: 'star', behaviorId: 'amara-listening' },
    ]);
  });

  test('go when a person without them is selected', async () => {
    await selectMiaAndAmara({ behaviors });

    await toggleCheckbox(/^Leo,/);

    expect(listButtonNames(/, star for /)).toEqual([]);
  });
});

describe('archiving a selection', () => {
  async function renderArchiveDialog() {
    const app = await selectMiaAndAmara();
    await pressButton('More');
    await pressButton('Archive');
    return app;
  }

  test('first names the people', async () => {
    await renderArchiveDialog();

    expect(getModal()).toHaveTextContent(/Archive 2 people\?This hides Mia and Amara/);
  });

  test('hides them and ends selection mode', async () => {
    await renderArchiveDialog();

    await pressButton('Archive');

    expect(listCardNames()).toEqual(['Leo']);
  });

  test('keeps everyone and the selection if the write fails', async () => {
    const { services, getRows } = await renderArchiveDialog();
    services.interceptSql = failSql();

    await pressButton('Archive');

    expect(screen.getByText(/Mia and Amara.* not archived/)).toBeOnTheScreen();
    expect(getHeading('2 selected')).toBeOnTheScreen();
    expect(await getRows('Person')).toMatchObject(people.map(() => ({ archived: 0 })));
  });
});
