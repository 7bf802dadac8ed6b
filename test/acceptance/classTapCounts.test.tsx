import { buildBehavior, buildGroup } from '../../dev/fixtures/builders';
import { getHeading } from '../support/elements';
import { buildPupils } from '../support/recordBuilders';
import { renderPeople } from '../support/renderScreens';
import { pressButton, selectOption, toggleSwitch } from '../support/userActions';

// Each call of pressButton, selectOption or toggleSwitch is one tap.

const people = buildPupils(28);
const redIds = people.slice(0, 5).map(({ id }) => id);
const blueIds = people.slice(22).map(({ id }) => id);

function renderClass() {
  return renderPeople({
    people,
    groups: [
      buildGroup({ name: 'Red table', personIds: redIds }),
      buildGroup({ name: 'Blue table', personIds: blueIds }),
    ],
    behaviors: people.map(({ id }) => buildBehavior({ name: 'Teamwork', personId: id })),
  });
}

test.each([
  ['a star', /^Add star for \d people$/, () => null],
  ['a star with a behaviour', /^Teamwork, /, (personId: string) => `${personId}-teamwork`],
])('%s takes 3 taps for a group and 2 for the next', async (_name, buttonName, getBehaviorId) => {
  const { getRows } = await renderClass();
  const buildRows = (personIds: string[]) =>
    personIds.map((personId) => ({ personId, kind: 'star', behaviorId: getBehaviorId(personId) }));

  await selectOption('Red table');
  await pressButton('Select');
  await pressButton(buttonName);
  expect(await getRows('Entry')).toMatchObject(buildRows(redIds));

  await selectOption('Blue table');
  await pressButton(buttonName);
  expect(await getRows('Entry')).toMatchObject(buildRows([...redIds, ...blueIds]));
});

test('Last 7 days takes 1 tap', async () => {
  await renderClass();

  await pressButton('7 days');

  expect(getHeading('28 of 28 have had no star in these 7 days.')).toBeOnTheScreen();
});

test('one option for 28 people takes 6 taps', async () => {
  const { getRows } = await renderClass();

  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('More');
  await pressButton('Options');
  await toggleSwitch('Quiet');
  await pressButton('Save');

  expect(await getRows('Person')).toMatchObject(people.map(() => ({ isFeedbackMuted: 1 })));
});

test('archiving a class takes 5 taps', async () => {
  await renderClass();

  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('More');
  await pressButton('Archive');
  await pressButton('Archive');

  expect(getHeading('Everyone is archived')).toBeOnTheScreen();
});
