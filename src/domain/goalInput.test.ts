import { DEFAULT_GOAL_INPUT, toGoalInput, validateGoalInput } from './goalInput';

const INPUT = { ...DEFAULT_GOAL_INPUT, title: 'Reading' };
const NO_MILESTONE = {
  milestoneInterval: null,
  milestoneRewardText: null,
  milestoneRewardEmoji: null,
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

  test.each(['title', 'description', 'rewardText', 'rewardEmoji', 'targetStars'])(
    'rejects a 1 MB paste into %s',
    (field) => {
      const { errors } = validateGoalInput({ ...INPUT, [field]: '1'.repeat(1_000_000) });

      expect(errors[field]).toBeDefined();
    },
  );

  test('keeps line breaks only in the description', () => {
    const { fields } = validateGoalInput({ ...INPUT, title: 'a\nb', description: 'a\nb' });

    expect(fields).toMatchObject({ title: 'a b', description: 'a\nb' });
  });
});

describe('validateGoalInput with a milestone', () => {
  function validateOverrides(overrides) {
    const milestone = { milestoneInterval: 5, milestoneRewardText: 'Sticker' };
    return validateGoalInput({ ...INPUT, targetStars: '21', ...milestone, ...overrides });
  }

  test('keeps it for a target of 21', () => {
    expect(validateOverrides({}).fields).toMatchObject({
      milestoneInterval: 5,
      milestoneRewardText: 'Sticker',
    });
  });

  test('clears it for a target of 20', () => {
    expect(validateOverrides({ targetStars: '20' }).fields).toMatchObject(NO_MILESTONE);
  });

  test('clears its reward if it has no interval', () => {
    expect(validateOverrides({ milestoneInterval: null }).fields).toMatchObject(NO_MILESTONE);
  });

  test('accepts an emoji without text as its reward', () => {
    const { fields } = validateOverrides({ milestoneRewardText: '', milestoneRewardEmoji: '🍪' });

    expect(fields).toMatchObject({ milestoneRewardText: null, milestoneRewardEmoji: '🍪' });
  });

  test.each([
    ['milestoneRewardText', ' ', 'required'],
    ['milestoneRewardText', 'a'.repeat(81), 'tooLong'],
    ['milestoneRewardEmoji', 'a', 'notOneEmoji'],
  ])('rejects %s %j as %s', (field, value, error) => {
    expect(validateOverrides({ [field]: value })).toEqual({
      errors: { [field]: error },
      fields: null,
    });
  });

  test('ignores an invalid reward that a short target clears', () => {
    expect(validateOverrides({ targetStars: '5', milestoneRewardEmoji: 'a' }).errors).toEqual({});
  });
});

test.each([
  { description: null, rewardText: null, rewardEmoji: null, ...NO_MILESTONE },
  {
    description: 'Ten pages',
    rewardText: 'Park',
    rewardEmoji: '🛝',
    milestoneInterval: 10,
    milestoneRewardText: 'Biscuit',
    milestoneRewardEmoji: '🍪',
  },
])('toGoalInput round-trips %j', (optionalFields) => {
  const fields = { title: 'Reading', targetStars: 50, ...optionalFields };

  expect(validateGoalInput(toGoalInput(fields)).fields).toEqual(fields);
});
