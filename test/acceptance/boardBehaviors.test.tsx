import { screen } from '@testing-library/react-native';

import {
  buildBehavior,
  buildEntry,
  buildGoal,
  buildPerson,
  buildStars,
} from '../../dev/fixtures/builders';
import { listAnnouncements } from '../support/device';
import { getButton, listButtonNames } from '../support/elements';
import { countBurstParticles, countTokenSlots } from '../support/graphics';
import { renderBoard } from '../support/renderScreens';
import { addStar, goBack, logSetback, pressButton, pressRepeatedly } from '../support/userActions';

const behaviors = [
  buildBehavior({ name: 'Waits', emoji: '⏳' }),
  buildBehavior({ name: 'Shares' }),
  buildBehavior({ name: 'Hitting', emoji: '✋', kind: 'setback' }),
  buildBehavior({ name: 'Runs off', kind: 'setback' }),
];
const ENTRY_BUTTONS = /^(Add star|Log setback) for /;
const WAITS = /^Add star for Mia: Waits/;
const HITTING = /^Log setback for Mia: Hitting/;

test('a Board without behaviours has only its two buttons', async () => {
  await renderBoard();

  expect(listButtonNames(ENTRY_BUTTONS)).toHaveLength(2);
});

describe('a behaviour’s button', () => {
  test.each([
    [WAITS, { kind: 'star', behaviorId: 'mia-waits' }],
    [HITTING, { kind: 'setback', behaviorId: 'mia-hitting' }],
  ])('%s logs a labelled entry in 1 tap', async (buttonName, expectedEntry) => {
    const { getRows } = await renderBoard({ behaviors });

    await pressButton(buttonName);

    expect(await getRows('Entry')).toMatchObject([expectedEntry]);
  });

  test('gives a star the usual feedback and a token', async () => {
    const { audio } = await renderBoard({ behaviors, goals: [buildGoal()] });

    await pressButton(WAITS);

    expect(audio.playedCues).toEqual(['star']);
    expect(countBurstParticles()).toBeGreaterThan(0);
    expect(countTokenSlots().filled).toBe(1);
  });

  test('shows and speaks the count of today alone', async () => {
    const behaviorId = 'mia-waits';
    const entries = [
      ...buildStars(2, { behaviorId }),
      buildEntry({ behaviorId, localDay: '2026-03-09' }),
    ];

    await renderBoard({ behaviors, entries });

    expect(getButton('Add star for Mia: Waits, today 2').parent).toHaveTextContent(/Waits2$/);
  });

  test('keeps its position when it is used most', async () => {
    await renderBoard({ behaviors });

    await pressRepeatedly(/: Shares/, 2);

    expect(listButtonNames(ENTRY_BUTTONS)).toEqual([
      'Add star for Mia: Waits, today 0',
      'Add star for Mia: Shares, today 2',
      'Add star for Mia, today 2',
      'Log setback for Mia, today 0',
      'Log setback for Mia: Hitting, today 0',
      'Log setback for Mia: Runs off, today 0',
    ]);
  });

  test('has its count reduced by Undo', async () => {
    await renderBoard({ behaviors });
    await pressRepeatedly(WAITS, 2);

    await pressButton('Undo');

    expect(getButton(WAITS)).toHaveAccessibleName('Add star for Mia: Waits, today 1');
  });

  test('names the behaviour in the toast on the Board', async () => {
    await renderBoard({ behaviors });

    await pressButton(HITTING);

    expect(getButton('Undo').parent?.parent).toHaveTextContent('HittingUndo');
  });

  test('names the person in the toast on the list', async () => {
    await renderBoard({ behaviors });
    await pressButton(WAITS);

    await goBack();

    expect(screen.getByText('Star for Mia')).toBeOnTheScreen();
  });

  test('is announced with the person and the behaviour', async () => {
    await renderBoard({ behaviors });

    await pressButton(WAITS);

    expect(listAnnouncements()).toEqual(['Star for Mia: Waits']);
  });
});

test('Add star and Log setback log an entry without a behaviour', async () => {
  const { getRows } = await renderBoard({ behaviors });

  await addStar();
  await logSetback();

  expect(await getRows('Entry')).toMatchObject([{ behaviorId: null }, { behaviorId: null }]);
});

describe('under Stars only, a setback behaviour', () => {
  const options = { behaviors, people: [buildPerson({ hideSetbacks: true })] };

  test.each([
    ['Log setback for Mia: Hitting', '✋'],
    ['Log setback for Mia: Runs off, number 2', '2'],
  ])('with the label "%s" shows only "%s"', async (label, expectedText) => {
    await renderBoard(options);

    expect(getButton(label)).toHaveTextContent(expectedText);
  });

  test('is named in neither the toast nor the announcement', async () => {
    await renderBoard(options);

    await pressButton(HITTING);

    expect(screen.queryByText(/Hitting/)).not.toBeOnTheScreen();
    expect(screen.getByText('Logged')).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual(['Logged']);
  });
});
