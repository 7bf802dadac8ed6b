import { buildGoal, buildPerson } from '../../dev/fixtures/builders';
import { createTestServices } from '../support/createTestServices';
import { listAnnouncements } from '../support/device';
import { buildPupils } from '../support/recordBuilders';
import { mountApp } from '../support/renderApp';
import { renderBoard, renderNewPerson, renderPeople } from '../support/renderScreens';
import { failSql } from '../support/sqlInterceptors';
import {
  addStar,
  enterText,
  goBack,
  logSetback,
  pressButton,
  savePerson,
} from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

const WRITE_ADVICE = 'Check that your phone has free space, then try again.';

describe('an entry', () => {
  test('is announced once, also when it equals the one before', async () => {
    await renderBoard();

    await addStar();
    await addStar();
    await logSetback();

    expect(listAnnouncements()).toEqual(['Star for Mia', 'Star for Mia', 'Setback for Mia']);
  });

  test('is not announced again when its toast moves to the list', async () => {
    await renderBoard();
    await addStar();

    await goBack();

    expect(listAnnouncements()).toEqual(['Star for Mia']);
  });

  test('for a group is announced once', async () => {
    await renderPeople({ people: buildPupils(3) });
    await pressButton('Select');
    await pressButton('Select all');

    await addStar();

    expect(listAnnouncements()).toEqual(['Star for 3 people']);
  });

  test('is not called a setback under "Stars only"', async () => {
    await renderBoard({ people: [buildPerson({ hideSetbacks: true })] });

    await logSetback();

    expect(listAnnouncements()).toEqual(['Logged']);
  });
});

test('a celebration is announced once, also when another star follows', async () => {
  await renderBoard({ goals: [buildGoal({ targetStars: 1 })] });

  await addStar();
  await waitForCelebration();
  await addStar();

  expect(listAnnouncements()).toEqual(['Star for Mia', 'Goal achieved: Mia', 'Star for Mia']);
});

describe('an error is announced once', () => {
  test('for an empty required field', async () => {
    await renderNewPerson();

    await pressButton('Save');

    expect(listAnnouncements()).toEqual(['Enter a name.']);
  });

  test('while a field stays too long', async () => {
    await renderNewPerson();

    await enterText('Name', 'a'.repeat(31));
    await enterText('Name', 'a'.repeat(32));

    expect(listAnnouncements()).toEqual(['Use 30 characters or fewer.']);
  });

  test('for a failed save', async () => {
    const { services } = await renderNewPerson();
    services.interceptSql = failSql();

    await savePerson('Mia');

    expect(listAnnouncements()).toEqual([`This was not saved. ${WRITE_ADVICE}`]);
  });

  test('for a failed entry, although several screens show it', async () => {
    const { services } = await renderBoard();
    services.interceptSql = failSql();

    await addStar();
    await pressButton('History');

    expect(listAnnouncements().filter((text) => text.includes('not saved'))).toEqual([
      `A star for Mia was not saved. ${WRITE_ADVICE}`,
    ]);
  });

  test('for a failed read', async () => {
    const { services } = await renderBoard();
    services.interceptSql = failSql(/SELECT/);

    await pressButton('History');

    expect(listAnnouncements()).toEqual(['This could not be loaded']);
  });

  test('for a failed start-up', async () => {
    const { services } = await createTestServices();
    services.interceptSql = failSql(/SELECT/);

    await mountApp(services);

    expect(listAnnouncements()).toEqual([expect.stringMatching(/^Your data could not be opened/)]);
  });
});
