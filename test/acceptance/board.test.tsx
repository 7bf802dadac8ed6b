import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildGoal, buildPerson, buildSetbacks, buildStars } from '../../dev/fixtures/builders';
import { setAppState } from '../support/device';
import { getButton, queryButton, readFigure } from '../support/elements';
import { advanceTime } from '../support/renderApp';
import { renderBoard, renderHistory } from '../support/renderScreens';
import { delaySql } from '../support/sqlInterceptors';
import {
  addStar,
  goBack,
  logSetback,
  openBoard,
  pressButton,
  pressRepeatedly,
} from '../support/userActions';

describe('the counts', () => {
  test('persist after a restart', async () => {
    const { restartApp } = await renderBoard();
    await pressRepeatedly(/^Add star/, 2);
    await logSetback();

    await restartApp();
    await openBoard('Mia');

    expect(['Stars today', 'Setbacks', 'Net'].map(readFigure)).toEqual(['2', '1', '+1']);
  });

  test('exclude an undone star after a restart', async () => {
    const { restartApp } = await renderBoard();
    await pressRepeatedly(/^Add star/, 3);
    await pressButton('Undo');

    await restartApp();
    await openBoard('Mia');

    expect(readFigure('Stars today')).toBe('2');
  });

  test('are all shown above a goal', async () => {
    await renderBoard({ goals: [buildGoal()], entries: [...buildStars(3), ...buildSetbacks(1)] });

    expect(['Stars today', 'Setbacks', 'Net'].map(readFigure)).toEqual(['3', '1', '+2']);
  });

  test('may have a negative net', async () => {
    await renderBoard();

    await logSetback();

    expect(readFigure('Net')).toBe('−1');
  });

  test('are part of the buttons’ labels', async () => {
    await renderBoard({ entries: [...buildStars(5), ...buildSetbacks(1)] });

    expect(getButton('Add star for Mia, today 5')).toBeOnTheScreen();
    expect(getButton('Log setback for Mia, today 1')).toBeOnTheScreen();
  });
});

test.each([/^Add star/, /^Log setback/])('the button %s is at least 64 pt tall', async (name) => {
  await renderBoard();

  expect(StyleSheet.flatten(getButton(name).props.style).minHeight).toBeGreaterThanOrEqual(64);
});

describe('Undo', () => {
  test.each([
    ['Star for Mia', addStar],
    ['Setback for Mia', logSetback],
  ])('is offered in a toast that says "%s"', async (expectedMessage, logEntry) => {
    await renderBoard();

    await logEntry();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton('Undo')).toBeOnTheScreen();
  });

  test('stays for 5 s', async () => {
    await renderBoard();
    await addStar();

    await advanceTime(4999);
    expect(queryButton('Undo')).toBeOnTheScreen();

    await advanceTime(1);
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('gets a new 5 s with each entry', async () => {
    await renderBoard();
    await addStar();
    await advanceTime(4000);

    await addStar();
    await advanceTime(4000);

    expect(queryButton('Undo')).toBeOnTheScreen();
  });

  test('removes only the latest entry and is not offered again', async () => {
    const { getRows } = await renderBoard();
    await logSetback();
    await addStar();

    await pressButton('Undo');

    expect(await getRows('Entry')).toMatchObject([{ kind: 'setback' }]);
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('removes an entry whose write is still pending, and not the one before it', async () => {
    const { services, getRows } = await renderBoard();
    services.interceptSql = delaySql(200);
    await addStar();
    await advanceTime(200);

    await logSetback();
    await pressButton('Undo');
    await advanceTime(400);

    expect(await getRows('Entry')).toMatchObject([{ kind: 'star' }]);
    expect(readFigure('Net')).toBe('+1');
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('has expired after 6 s in the background, where timers stop', async () => {
    const { clock } = await renderBoard();
    await addStar();

    await setAppState('background');
    clock.advanceTime(6000);
    await setAppState('active');

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('is not offered on another person’s Board', async () => {
    await renderBoard({ people: [buildPerson(), buildPerson({ name: 'Leo' })] });
    await addStar();

    await goBack();
    await openBoard('Leo');

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });
});

describe('the display', () => {
  test('stays awake on the Board, and not on the list', async () => {
    const { services } = await renderBoard();
    expect(services.isKeepAwakeEnabled).toBe(true);

    await goBack();
    expect(services.isKeepAwakeEnabled).toBe(false);
  });

  test('may sleep while another screen covers the Board', async () => {
    const { services } = await renderHistory();
    expect(services.isKeepAwakeEnabled).toBe(false);

    await goBack();
    expect(services.isKeepAwakeEnabled).toBe(true);
  });
});
