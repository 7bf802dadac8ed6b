import {
  addLocalMinutes,
  createBackdatedEntryInput,
  validateBackdatedEntryInput,
} from './backdatedEntry';

const CLOCK = { now: Date.parse('2026-03-10T09:30:20Z'), timeZone: 'UTC' };

function createInput(localDay) {
  return createBackdatedEntryInput({ personId: 'mia', localDay }, CLOCK);
}

describe('createBackdatedEntryInput', () => {
  test('defaults to the current time today', () => {
    expect(createInput('2026-03-10')).toMatchObject({ isTimeKnown: true, localTime: '09:30' });
  });

  test('defaults to an unknown time on an earlier day', () => {
    expect(createInput('2026-03-09')).toMatchObject({ isTimeKnown: false });
  });
});

describe('validateBackdatedEntryInput', () => {
  test('replaces the time of an entry without a known time with noon', () => {
    const input = { ...createInput('2026-03-09'), localTime: '18:45' };

    expect(validateBackdatedEntryInput(input, CLOCK).fields.localTime).toBe('12:00');
  });

  test.each([
    ['localTime', '09:31', 'outOfRange'],
    ['note', 'a'.repeat(121), 'tooLong'],
  ])('rejects an invalid %s', (field, value, error) => {
    const input = { ...createInput('2026-03-10'), [field]: value };

    expect(validateBackdatedEntryInput(input, CLOCK)).toEqual({
      errors: { [field]: error },
      fields: null,
    });
  });
});

test.each([
  ['09:30', 45, '10:15'],
  ['23:55', 5, '00:00'],
  ['00:10', -60, '23:10'],
])('addLocalMinutes(%s, %i) is %s', (localTime, minuteCount, expected) => {
  expect(addLocalMinutes(localTime, minuteCount)).toBe(expected);
});
