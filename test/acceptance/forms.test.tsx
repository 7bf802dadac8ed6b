import { screen } from '@testing-library/react-native';

import { buildStars } from '../../dev/fixtures/builders';
import { getField } from '../support/elements';
import { buildPupils } from '../support/recordBuilders';
import { advanceTime } from '../support/renderApp';
import {
  renderBoard,
  renderGoals,
  renderHistory,
  renderMissedEntry,
  renderNewGoal,
  renderNewPerson,
  renderPeople,
  renderSettings,
} from '../support/renderScreens';
import { allowSql, delaySql, failSql } from '../support/sqlInterceptors';
import {
  enterText,
  goBack,
  pressButton,
  pressRepeatedly,
  selectOption,
} from '../support/userActions';

async function renderNewBehavior() {
  const app = await renderGoals();
  await pressButton('Behaviours');
  await pressButton('Add behaviour: Earns a star');
  return app;
}

describe.each([
  {
    form: 'Add behaviour',
    renderForm: renderNewBehavior,
    label: 'Name',
    saveButton: 'Save',
    table: 'Behavior',
  },
  {
    form: 'Person Edit',
    renderForm: renderNewPerson,
    label: 'Name',
    saveButton: 'Save',
    table: 'Person',
  },
  {
    form: 'Goal Edit',
    renderForm: renderNewGoal,
    label: 'Title',
    saveButton: 'Save goal',
    table: 'Goal',
  },
  {
    form: 'Add missed entry',
    renderForm: renderMissedEntry,
    label: 'Note (optional)',
    saveButton: 'Add entry',
    table: 'Entry',
  },
])('$form', ({ renderForm, label, saveButton, table }) => {
  async function renderFilledForm() {
    const app = await renderForm();
    await enterText(label, 'Sam');
    return app;
  }

  test('closes on Back without a question if nothing changed', async () => {
    await renderForm();

    await goBack();

    expect(screen.queryByLabelText(label)).not.toBeOnTheScreen();
  });

  test('asks on Back, and keeps the input after "Keep editing"', async () => {
    await renderFilledForm();

    await goBack();
    await pressButton('Keep editing');

    expect(getField(label)).toHaveDisplayValue('Sam');
  });

  test('asks on Back, and closes without saving after "Discard"', async () => {
    const { getRows } = await renderFilledForm();

    await goBack();
    await pressButton('Discard');

    expect(screen.queryByLabelText(label)).not.toBeOnTheScreen();
    expect(await getRows(table)).toEqual([]);
  });

  test('saves once on a double tap', async () => {
    const { services, getRows } = await renderFilledForm();
    services.interceptSql = delaySql(200);

    await pressRepeatedly(saveButton, 2);
    await advanceTime(1000);

    expect(await getRows(table)).toHaveLength(1);
  });

  test('reports a failed save and keeps the input', async () => {
    const { services } = await renderFilledForm();
    services.interceptSql = failSql();

    await pressButton(saveButton);

    expect(screen.getByText(/^This was not saved/)).toBeOnTheScreen();
    expect(getField(label)).toHaveDisplayValue('Sam');
  });

  test('saves on the attempt after a failed one', async () => {
    const { services, getRows } = await renderFilledForm();
    services.interceptSql = failSql();
    await pressButton(saveButton);
    services.interceptSql = allowSql;

    await pressButton(saveButton);

    expect(await getRows(table)).toHaveLength(1);
  });
});

describe('a 1 MB paste gets an inline error', () => {
  async function expectErrorAfterPaste(label: string, expectedError: string) {
    await enterText(label, '9'.repeat(2 ** 20));
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  }

  test.each([
    ['Name', renderNewPerson, 'Use 30 characters or fewer.'],
    ['Title', renderNewGoal, 'Use 60 characters or fewer.'],
    ['Stars to earn', renderNewGoal, 'Enter a whole number from 1 to 500.'],
    ['Reward (optional)', renderNewGoal, 'Use 80 characters or fewer.'],
    ['What earns a star? (optional)', renderNewGoal, 'Use 200 characters or fewer.'],
    ['Note (optional)', renderMissedEntry, 'Use 120 characters or fewer.'],
  ])('in "%s"', async (label, renderForm, expectedError) => {
    await renderForm();

    await expectErrorAfterPaste(label, expectedError);
  });

  test.each([
    ['avatar', renderNewPerson],
    ['reward picture', renderNewGoal],
  ])('in the %s', async (_field, renderForm) => {
    await renderForm();
    await selectOption('Type an emoji');

    await expectErrorAfterPaste('Your own emoji', 'Enter one emoji, or leave this empty.');
  });

  test.each([
    ['the Board', renderBoard, 'Note'],
    ['History', renderHistory, 'Star at 12:00'],
  ])('in the note sheet of %s', async (_screenName, renderScreen, buttonName) => {
    await renderScreen({ entries: buildStars(1) });
    await pressButton(buttonName);

    await expectErrorAfterPaste('What happened?', 'Use 120 characters or fewer.');
  });

  test('in the search field', async () => {
    await renderPeople({ people: buildPupils(13) });

    await expectErrorAfterPaste('Search people', 'Use 30 characters or fewer.');
  });

  test('in the confirmation of Delete all data', async () => {
    await renderSettings();
    await pressButton('Delete all data');

    await expectErrorAfterPaste('Type DELETE to confirm', 'Type only DELETE, in capitals.');
  });
});
