import { buildPerson } from '../../dev/fixtures/builders';
import { createPersonInput, toPersonInput, validatePersonInput } from './person';

function validateOverrides(overrides) {
  return validatePersonInput({ ...createPersonInput([]), name: 'Mia', ...overrides });
}

describe('validatePersonInput', () => {
  test.each(['W', 'W'.repeat(30), `${'a'.repeat(29)}👨‍👩‍👧‍👦`, "O'Neil <b>&{{count}} $t(x)"])(
    'keeps the name %s whole',
    (name) => {
      expect(validateOverrides({ name }).fields.name).toBe(name);
    },
  );

  test.each([
    ['an empty name', { name: '' }, { name: 'required' }],
    ['a name of 31 characters', { name: 'W'.repeat(31) }, { name: 'tooLong' }],
    ['an avatar that is not an emoji', { avatarEmoji: 'M' }, { avatarEmoji: 'notOneEmoji' }],
    ['a token of two emoji', { tokenEmoji: '🚂🚂' }, { tokenEmoji: 'notOneEmoji' }],
    ['an empty streakWeekdays', { streakWeekdays: [] }, { streakWeekdays: 'required' }],
  ])('rejects %s', (_description, overrides, errors) => {
    expect(validateOverrides(overrides)).toEqual({ errors, fields: null });
  });

  test('normalises the name and a blank avatar', () => {
    expect(validateOverrides({ name: ' Mia\0Rose ', avatarEmoji: ' ' }).fields).toMatchObject({
      name: 'Mia Rose',
      avatarEmoji: null,
    });
  });
});

test.each(['🦊', null])('toPersonInput round-trips fields with the emoji %s', (emoji) => {
  const fields = {
    name: 'Mia',
    colorKey: 'teal',
    avatarEmoji: emoji,
    tokenEmoji: emoji,
    hideSetbacks: true,
    isFeedbackMuted: false,
    streakWeekdays: [1, 3],
  };

  expect(validatePersonInput(toPersonInput(fields)).fields).toEqual(fields);
});

describe('createPersonInput', () => {
  test('starts with the options off and all seven weekdays', () => {
    expect(createPersonInput([])).toMatchObject({
      hideSetbacks: false,
      isFeedbackMuted: false,
      streakWeekdays: [1, 2, 3, 4, 5, 6, 7],
    });
  });

  test('chooses the first of the least used colours', () => {
    const people = [buildPerson({ colorKey: 'violet' }), buildPerson({ colorKey: 'teal' })];

    expect(createPersonInput(people).colorKey).toBe('sky');
  });
});
