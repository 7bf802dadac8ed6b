import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildGoal, buildPerson, buildStars } from '../../dev/fixtures/builders';
import { createTestServices } from '../support/createTestServices';
import { pressAndroidBack, setAppState } from '../support/device';
import {
  getButton,
  getCard,
  getField,
  getHeading,
  listButtonNames,
  listCardNames,
  queryButton,
  queryWelcome,
} from '../support/elements';
import { mountApp } from '../support/renderApp';
import { renderBoard, renderNewPerson, renderPeople } from '../support/renderScreens';
import { allowSql, CORRUPTION_MESSAGE, failSql } from '../support/sqlInterceptors';
import {
  addStar,
  deleteAllData,
  openCardSheet,
  pressButton,
  savePerson,
} from '../support/userActions';

const DAMAGE_TITLE = 'Your data is damaged';
const FIXTURE = { people: [buildPerson()], entries: buildStars(3), goals: [buildGoal()] };

const DAMAGE_ENTRY_SQL = `
  PRAGMA ignore_check_constraints = ON;
  UPDATE Entry SET kind = 'sdar' WHERE rowid = 1;
  PRAGMA ignore_check_constraints = OFF`;

async function renderDamagedDatabase(damageSql = DAMAGE_ENTRY_SQL) {
  const context = await createTestServices(FIXTURE);
  await context.database.execAsync(damageSql);
  await mountApp(context.services);
  return context;
}

/** Fails a star with a corruption error, and opens the damage screen from the banner. */
async function openDamageScreenFromBoard() {
  const app = await renderBoard(FIXTURE);
  app.services.interceptSql = failSql(/^COMMIT/, CORRUPTION_MESSAGE);
  await addStar();
  app.services.interceptSql = allowSql;
  await pressButton('Recover');
  return app;
}

describe('damage at start-up', () => {
  test('offers Recover, Retry and, below them, Delete all data', async () => {
    await renderDamagedDatabase();

    expect(getHeading(DAMAGE_TITLE)).toBeOnTheScreen();
    expect(listButtonNames(/./)).toEqual(['Recover', 'Retry', 'Delete all data']);
  });

  test('says so when Retry fails again', async () => {
    await renderDamagedDatabase();

    await pressButton('Retry');

    expect(screen.getByText('Your data is still damaged.')).toBeOnTheScreen();
  });

  test('deletes nothing before DELETE is typed', async () => {
    await renderDamagedDatabase();

    await pressButton('Delete all data');

    expect(getField('Type DELETE to confirm')).toBeOnTheScreen();
    expect(getButton('Delete all data')).toBeDisabled();
  });

  test('Delete all data leads to First run', async () => {
    await renderDamagedDatabase();

    await deleteAllData();

    expect(queryWelcome()).toBeOnTheScreen();
  });

  test('Delete all data works on a second attempt, after the file could not be deleted', async () => {
    const { services } = await renderDamagedDatabase();
    jest.spyOn(services, 'deleteDatabase').mockRejectedValueOnce(new Error('Unable to delete'));
    await deleteAllData();
    expect(screen.getByText('Nothing was deleted. Try again.')).toBeOnTheScreen();

    await pressButton('Delete all data');

    expect(queryWelcome()).toBeOnTheScreen();
  });
});

describe('Recover', () => {
  test('counts what it kept and says that something could not be read', async () => {
    await renderDamagedDatabase();

    await pressButton('Recover');

    expect(getHeading('Your data is partly recovered')).toBeOnTheScreen();
    for (const count of ['1 person', '2 entries', '1 goal']) {
      expect(screen.getByText(count)).toBeOnTheScreen();
    }
  });

  test('says so when everything could be read', async () => {
    await openDamageScreenFromBoard();

    await pressButton('Recover');

    expect(screen.getByText(/^Everything could be read/)).toBeOnTheScreen();
  });

  test('continues to the recovered people, with no banner', async () => {
    await renderDamagedDatabase();
    await pressButton('Recover');

    await pressButton('Continue');

    expect(getCard('Mia')).toHaveAccessibleName(/Net \+2/);
    expect(queryButton('Recover')).not.toBeOnTheScreen();
  });

  test('lists a person whose name was unreadable as #1, and says so', async () => {
    await renderDamagedDatabase(
      `PRAGMA foreign_keys = OFF; DELETE FROM Person; ${DAMAGE_ENTRY_SQL}`,
    );

    await pressButton('Recover');
    expect(screen.getByText(/^1 name could not be read/)).toBeOnTheScreen();
    await pressButton('Continue');

    expect(listCardNames()).toEqual(['#1']);
  });

  test('on a full phone says that nothing was lost', async () => {
    const { services, getRows } = await renderDamagedDatabase();
    services.interceptSql = failSql(/COMMIT/);

    await pressButton('Recover');

    expect(screen.getByText(/nothing was lost\. Free some space/)).toBeOnTheScreen();
    expect(await getRows('Entry')).toHaveLength(3);
  });
});

describe('damage after start-up leads to the damage screen from', () => {
  async function expectRecoverOpensDamageScreen() {
    await pressButton('Recover');
    expect(getHeading(DAMAGE_TITLE)).toBeOnTheScreen();
  }

  test('a star', async () => {
    await openDamageScreenFromBoard();

    expect(getHeading(DAMAGE_TITLE)).toBeOnTheScreen();
  });

  test('a form, which keeps its input until then', async () => {
    const { services } = await renderNewPerson();
    services.interceptSql = failSql(/^COMMIT/, CORRUPTION_MESSAGE);

    await savePerson('Leo');

    expect(getField('Name')).toHaveDisplayValue('Leo');
    await expectRecoverOpensDamageScreen();
  });

  test('a dialog', async () => {
    const { services } = await renderPeople();
    services.interceptSql = failSql(/^COMMIT/, CORRUPTION_MESSAGE);
    await openCardSheet('Mia');
    await pressButton('Delete');

    await pressButton('Delete');

    await expectRecoverOpensDamageScreen();
  });

  test('a query', async () => {
    const { services } = await renderBoard();
    await pressButton('History');
    services.interceptSql = failSql(/SELECT/, CORRUPTION_MESSAGE);

    await pressButton('Summary');

    await expectRecoverOpensDamageScreen();
  });

  test('the background check', async () => {
    const { database } = await renderPeople(FIXTURE);
    await database.execAsync(DAMAGE_ENTRY_SQL);

    await setAppState('background');
    await setAppState('active');

    await expectRecoverOpensDamageScreen();
  });
});

test('Not now returns to the app, which still offers Recover', async () => {
  await openDamageScreenFromBoard();

  await pressButton('Not now');

  expect(getCard('Mia')).toBeOnTheScreen();
  expect(getButton('Recover')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Android Back returns from the damage screen to the app', async () => {
    await openDamageScreenFromBoard();

    await pressAndroidBack();

    expect(getCard('Mia')).toBeOnTheScreen();
  });
}
