import { buildGoal } from '../../dev/fixtures/builders';
import { calculateGoalProgress, toGoalInput, validateGoalInput } from './goal';

const INPUT = {
  title: 'Reading',
  description: '',
  rewardText: '',
  rewardEmoji: '',
  targetStars: '5',
};

describe('validateGoalInput', () => {
  test.each([
    [' 5 ', 5],
    ['05', 5],
    ['５', 5],
    ['٥', 5],
    ['۲۰', 20],
    ['1', 1],
    ['500', 500],
  ])('parses the target %j as %i', (targetStars, expected) => {
    expect(validateGoalInput({ ...INPUT, targetStars }).fields.targetStars).toBe(expected);
  });

  test.each(['', '0', '501', '2.5', '1e2', '-3', '0x10', '1 0'])(
    'rejects the target %j',
    (targetStars) => {
      expect(validateGoalInput({ ...INPUT, targetStars })).toEqual({
        errors: { targetStars: 'outOfRange' },
        fields: null,
      });
    },
  );

  test('requires a title', () => {
    expect(validateGoalInput({ ...INPUT, title: ' ' })).toEqual({
      errors: { title: 'required' },
      fields: null,
    });
  });

  test.each([
    ['title', 60],
    ['rewardText', 80],
    ['description', 200],
  ])('limits %s to %i characters', (field, maxLength) => {
    const text = 'a'.repeat(maxLength);

    expect(validateGoalInput({ ...INPUT, [field]: text }).fields[field]).toBe(text);
    expect(validateGoalInput({ ...INPUT, [field]: `${text}a` }).errors[field]).toBe('tooLong');
  });

  test.each(Object.keys(INPUT))('rejects a 1 MB paste into %s', (field) => {
    const { errors } = validateGoalInput({ ...INPUT, [field]: '1'.repeat(1_000_000) });

    expect(errors[field]).toBeDefined();
  });

  test('keeps line breaks only in the description', () => {
    const { fields } = validateGoalInput({ ...INPUT, title: 'a\nb', description: 'a\nb' });

    expect(fields).toMatchObject({ title: 'a b', description: 'a\nb' });
  });
});

test.each([
  { description: 'Ten pages', rewardText: 'Park', rewardEmoji: '🛝' },
  { description: null, rewardText: null, rewardEmoji: null },
])('toGoalInput round-trips %j', (optionalFields) => {
  const fields = { title: 'Reading', targetStars: 12, ...optionalFields };

  expect(validateGoalInput(toGoalInput(fields)).fields).toEqual(fields);
});

test.each([
  ['active', 3, 3],
  ['active', 12, 10],
  ['abandoned', 3, 3],
  ['achieved', 9, 10],
])('an %s goal with %i stars shows %i / 10', (status, starCount, expected) => {
  expect(calculateGoalProgress(buildGoal({ status, targetStars: 10 }), starCount)).toBe(expected);
});
