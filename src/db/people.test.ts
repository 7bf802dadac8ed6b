import { buildPerson } from '../../dev/fixtures/builders';
import { createTestServices } from '../../test/support/createTestServices';
import { COLOR_KEYS } from '../domain/person';
import { getPeople } from './people';

test.each([
  { name: "O'Neil <b>&{{count}} $t(x)" },
  { name: `${'a'.repeat(29)}👨‍👩‍👧‍👦` },
  { avatarEmoji: '👍🏽' },
  { tokenEmoji: '🚂' },
  { name: '007' },
  { name: '"\\' },
  { archived: true },
  { hideSetbacks: true },
  { isFeedbackMuted: true },
  { streakWeekdays: [1, 3, 7] },
  ...COLOR_KEYS.map((colorKey) => ({ colorKey })),
])('a person with %j is read back unchanged', async (overrides) => {
  const people = [buildPerson(overrides)];
  const { database } = await createTestServices({ people });

  expect(await getPeople(database)).toEqual(people);
});
