import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildGroup, buildPerson } from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import { pressAndroidBack } from '../support/device';
import {
  getCheckbox,
  getField,
  getHeading,
  getLabel,
  getModal,
  getRadio,
  listCardNames,
  queryButton,
} from '../support/elements';
import { buildPupils } from '../support/recordBuilders';
import { renderPeople } from '../support/renderScreens';
import { failSql } from '../support/sqlInterceptors';
import {
  addStar,
  enterText,
  goBack,
  openCardSheet,
  pressButton,
  savePerson,
  selectOption,
  toggleCheckbox,
} from '../support/userActions';

const people = [
  ...['Mia', 'Leo', 'Amara'].map((name) => buildPerson({ name })),
  buildPerson({ name: 'Theo', archived: true }),
];
const groups = [
  buildGroup({ name: 'Red table', personIds: ['amara', 'mia', 'theo'] }),
  buildGroup({ name: 'Choir', personIds: ['leo', 'amara'] }),
  buildGroup({ name: 'Last year', personIds: ['theo'] }),
];

const renderGroups = (options?: TestOptions) => renderPeople({ people, groups, ...options });
const listChipNames = () => screen.queryAllByRole('radio').map(getLabel);
const listSelectedNames = () =>
  screen.queryAllByRole('checkbox', { checked: true }).map((item) => getLabel(item)?.split(',')[0]);

describe('the chips', () => {
  test('are absent until a group exists', async () => {
    await renderGroups({ groups: [] });

    expect(listChipNames()).toEqual([]);
    expect(queryButton('Edit groups')).not.toBeOnTheScreen();
  });

  test('omit a group with no active member', async () => {
    await renderGroups();

    expect(listChipNames()).toEqual(['All', 'Red table', 'Choir']);
  });

  test('filter the list to the active members, in list order', async () => {
    await renderGroups();

    await selectOption('Red table');

    expect(listCardNames()).toEqual(['Mia', 'Amara']);
  });

  test('return to All when the shown group loses its last active member', async () => {
    await renderGroups({ groups: [buildGroup({ personIds: ['mia'] })] });
    await selectOption('Red table');
    await openCardSheet('Mia');

    await pressButton('Archive');

    expect(listCardNames()).toEqual(['Leo', 'Amara']);
  });
});

describe('while a group is shown', () => {
  test('a new person joins it', async () => {
    await renderGroups();
    await selectOption('Choir');

    await pressButton('Add person');
    await savePerson('Harry');

    expect(listCardNames()).toEqual(['Leo', 'Amara', 'Harry']);
  });

  test('Move up passes the previous member', async () => {
    await renderGroups();
    await selectOption('Red table');
    await openCardSheet('Amara');

    await pressButton('Move up');

    expect(listCardNames()).toEqual(['Amara', 'Mia']);
  });

  test('a search covers everyone, and closing it returns to the group', async () => {
    await renderGroups({ people: [...people, ...buildPupils(10)] });
    await selectOption('Red table');

    await pressButton('Search');
    await enterText('Search people', 'leo');
    expect(listCardNames()).toEqual(['Leo']);

    await pressButton('Close search');
    expect(listCardNames()).toEqual(['Mia', 'Amara']);
  });

  // BackHandler is a no-op under the iOS preset.
  if (Platform.OS === 'android') {
    test('Android Back closes a search and returns to the group', async () => {
      await renderGroups({ people: [...people, ...buildPupils(10)] });
      await selectOption('Red table');
      await pressButton('Search');

      await pressAndroidBack();

      expect(listCardNames()).toEqual(['Mia', 'Amara']);
    });
  }
});

describe('selection mode', () => {
  async function selectRedTable() {
    const app = await renderGroups();
    await selectOption('Red table');
    await pressButton('Select');
    return app;
  }

  test('starts empty under All', async () => {
    await renderGroups();

    await pressButton('Select');

    expect(getHeading('0 selected')).toBeOnTheScreen();
  });

  test('starts with the shown group, and gives no star to an archived member', async () => {
    const { getRows } = await selectRedTable();

    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ personId: 'mia' }, { personId: 'amara' }]);
  });

  test('selects exactly the group of a chip', async () => {
    await selectRedTable();

    await selectOption('Choir');

    expect(getHeading('2 selected')).toBeOnTheScreen();
    expect(listSelectedNames()).toEqual(['Leo', 'Amara']);
  });

  test('gives no star to a person who was since removed from the shown group', async () => {
    const { getRows } = await selectRedTable();
    await pressButton('Groups');
    await pressButton('Red table');
    await toggleCheckbox('Mia');
    await pressButton('Save group');

    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ personId: 'amara' }]);
  });

  test('shows everyone and keeps the selection under All', async () => {
    await selectRedTable();

    await selectOption('All');

    expect(getCheckbox(/^Leo,/)).not.toBeChecked();
    expect(listSelectedNames()).toEqual(['Mia', 'Amara']);
  });

  test('changes only the memberships that were touched', async () => {
    const { getRows } = await selectRedTable();
    await pressButton('More');
    await pressButton('Change groups');
    expect(getCheckbox('Choir')).toBePartiallyChecked();

    await toggleCheckbox('Red table');
    await toggleCheckbox('Last year');
    await pressButton('Save');

    const rows = (await getRows('GroupMember')) as { groupId: string; personId: string }[];
    expect(rows.map(({ groupId, personId }) => `${groupId}: ${personId}`).toSorted()).toEqual([
      'choir: amara',
      'choir: leo',
      'last year: amara',
      'last year: mia',
      'last year: theo',
      'red table: theo',
    ]);
  });
});

describe('Save as group', () => {
  async function renderNameSheet() {
    const app = await renderGroups({ groups: [] });
    await pressButton('Select');
    await toggleCheckbox(/^Leo,/);
    await pressButton('More');
    await pressButton('Save as group');
    return app;
  }

  test('shows the new group, which survives a restart', async () => {
    const { restartApp } = await renderNameSheet();

    await enterText('Group name', '  Readers ');
    await pressButton('Save group');
    expect(getRadio('Readers')).toBeChecked();

    await restartApp();
    await selectOption('Readers');
    expect(listCardNames()).toEqual(['Leo']);
  });

  test.each([
    ['an empty name', ' ', /Enter a name for the group\./],
    ['a name of 31 characters', 'W'.repeat(31), /Use 30 characters or fewer\./],
  ])('rejects %s', async (_description, name, expectedError) => {
    const { getRows } = await renderNameSheet();

    await enterText('Group name', name);
    await pressButton('Save group');

    expect(getModal()).toHaveTextContent(expectedError);
    expect(await getRows('PersonGroup')).toEqual([]);
  });

  test('keeps the name if the write fails', async () => {
    const { services } = await renderNameSheet();
    services.interceptSql = failSql();

    await enterText('Group name', 'Readers');
    await pressButton('Save group');

    expect(getModal()).toHaveTextContent(/not saved/);
    expect(getField('Group name')).toHaveDisplayValue('Readers');
  });

  test('asks before it discards a typed name', async () => {
    await renderNameSheet();
    await enterText('Group name', 'Readers');

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(getField('Group name')).toHaveDisplayValue('Readers');
  });
});

describe('Edit group', () => {
  async function renderRedTableForm() {
    const app = await renderGroups();
    await selectOption('Red table');
    await pressButton('Edit group');
    return app;
  }

  test('renames the chip', async () => {
    await renderRedTableForm();

    await enterText('Group name', 'Ruby table');
    await pressButton('Save group');

    expect(listChipNames()).toEqual(['All', 'Ruby table', 'Choir']);
  });

  test('replaces the active members and keeps the archived one', async () => {
    const { getRows } = await renderRedTableForm();

    await toggleCheckbox('Mia');
    await toggleCheckbox('Leo');
    await pressButton('Save group');

    expect(listCardNames()).toEqual(['Leo', 'Amara']);
    expect(await getRows('GroupMember')).toContainEqual({ groupId: 'red table', personId: 'theo' });
  });

  test('does not filter the list again after the group was emptied and refilled', async () => {
    await renderRedTableForm();
    await toggleCheckbox('Mia');
    await toggleCheckbox('Amara');
    await pressButton('Save group');

    await pressButton('Edit groups');
    await pressButton('Red table');
    await toggleCheckbox('Leo');
    await pressButton('Save group');

    expect(getRadio('All')).toBeChecked();
  });

  test('asks before it discards a change of members', async () => {
    await renderRedTableForm();
    await toggleCheckbox('Mia');

    await goBack();

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('deletes the group and none of its people', async () => {
    await renderRedTableForm();

    await pressButton('Delete group');
    await pressButton('Delete');

    expect(listChipNames()).toEqual(['All', 'Choir']);
    expect(listCardNames()).toEqual(['Mia', 'Leo', 'Amara']);
  });

  test.each([
    ['below the list', people],
    ['when everyone is archived', people.slice(-1)],
  ])('is reached %s for a group without a chip', async (_description, storedPeople) => {
    await renderGroups({ people: storedPeople, groups: groups.slice(-1) });

    await pressButton('Edit groups');
    await pressButton('Last year');

    expect(screen.getByText('1 archived person also stays in this group.')).toBeOnTheScreen();
  });
});
