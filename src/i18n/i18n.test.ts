import { i18n } from './i18n';

test.each([
  ['en-GB', '12,000 stars'],
  ['de-DE', '12.000 Sterne'],
  ['es-ES', '12.000 estrellas'],
  ['es-MX', '12,000 estrellas'],
])('under %s a count reads "%s"', (locale, expectedText) => {
  expect(i18n.getFixedT(locale)('common.count.star', { count: 12_000 })).toBe(expectedText);
});

test.each([
  [0, '0 Sterne'],
  [1, '1 Stern'],
  [2, '2 Sterne'],
])(
  'without Intl.PluralRules, as on Hermes, %i takes its plural form',
  async (count, expectedText) => {
    const { PluralRules } = Intl;
    Reflect.deleteProperty(Intl, 'PluralRules');
    try {
      await jest.isolateModulesAsync(async () => {
        const { i18n: hermesI18n } = jest.requireActual('./i18n');

        expect(hermesI18n.getFixedT('de-DE')('common.count.star', { count })).toBe(expectedText);
      });
    } finally {
      Object.assign(Intl, { PluralRules });
    }
  },
);

test('a right-to-left value is isolated from its sentence', () => {
  expect(i18n.t('common.listEnd', { first: 'مريم', last: 'Leo' })).toBe(
    '\u200E\u2068مريم\u2069 and Leo',
  );
});
