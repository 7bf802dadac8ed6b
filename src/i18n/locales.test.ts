import { selectLocales } from './locales';

test.each([
  [['de-DE'], 'de-DE'],
  [['es'], 'es'],
  [['es-419'], 'es-419'],
  [['en-US', 'de-DE'], 'en-US'],
  [['fr-CH', 'de-CH', 'en-GB'], 'de-CH'],
  [['ar-EG', 'es-MX'], 'es-MX'],
])('the list %j selects %s for messages and dates', (preferredLocales, expectedLocale) => {
  expect(selectLocales(preferredLocales)).toEqual({
    messageLocale: expectedLocale,
    dateLocale: expectedLocale,
  });
});

test.each(['en-US-u-fw-mon-mu-celsius', 'en-Latn-US'])('%s selects en-US messages', (locale) => {
  expect(selectLocales([locale]).messageLocale).toBe('en-US');
});

test('a language whose code starts like a supported one is not supported', () => {
  expect(selectLocales(['den-CA']).messageLocale).toBe('en-GB');
});

test('without a supported language, messages are British and dates keep the first locale', () => {
  expect(selectLocales(['fa-IR', 'fr-FR'])).toEqual({
    messageLocale: 'en-GB',
    dateLocale: 'fa-IR',
  });
});
