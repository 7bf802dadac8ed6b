import { buildBehavior } from '../../dev/fixtures/builders';
import { findBehaviorConflict, validateBehaviorInput } from './behavior';

function buildBehaviors(kind, count) {
  return Array.from({ length: count }, (_, index) =>
    buildBehavior({ kind, name: `${kind} ${index}` }),
  );
}

describe('findBehaviorConflict', () => {
  test.each([
    ['star', 5, 3, null],
    ['star', 6, 0, 'full'],
    ['setback', 6, 2, null],
    ['setback', 0, 3, 'full'],
  ])(
    'for a %s beside %i star and %i setback behaviours is %s',
    (kind, starCount, setbackCount, expected) => {
      const behaviors = [
        ...buildBehaviors('star', starCount),
        ...buildBehaviors('setback', setbackCount),
      ];

      expect(findBehaviorConflict(behaviors, { kind, name: 'Waits' })).toBe(expected);
    },
  );

  test('finds a duplicate name of the other kind', () => {
    expect(findBehaviorConflict([buildBehavior()], { kind: 'setback', name: 'WAITS' })).toBe(
      'duplicate',
    );
  });
});

describe('validateBehaviorInput', () => {
  test('trims the name and turns a blank emoji into null', () => {
    const name = 'W'.repeat(30);

    const { fields } = validateBehaviorInput({ name: ` ${name} `, emoji: ' ' }, []);

    expect(fields).toEqual({ name, emoji: null });
  });

  test.each([
    ['name', ' ', 'required'],
    ['name', 'W'.repeat(31), 'tooLong'],
    ['name', 'waits', 'duplicate'],
    ['emoji', '🦊🦊', 'notOneEmoji'],
  ])('rejects the %s %j as %s', (field, value, error) => {
    const input = { name: 'Shares', emoji: '', [field]: value };

    expect(validateBehaviorInput(input, [buildBehavior()])).toEqual({
      errors: { [field]: error },
      fields: null,
    });
  });
});
