const SUPPORTED_LANGUAGES = ['en', 'de', 'es'];
const FALLBACK_LOCALE = 'en-GB';

/** Captures the language and region of a BCP 47 tag, and skips its script and extensions. */
const LANGUAGE_TAG_PATTERN = /^([a-z]{2,3})(?:-[A-Z][a-z]{3})?(-(?:[A-Z]{2}|\d{3}))?(?:-|$)/;

export interface Locales {
  /** The locale of messages and of the numbers in them, such as es-MX. */
  messageLocale: string;
  /** The locale of dates and times. */
  dateLocale: string;
}

/**
 * Selects the first of `preferredLocales` whose language the app has. If there is none, messages
 * are in British English, and dates keep the phone's own language and calendar.
 */
export function selectLocales(preferredLocales: string[]): Locales {
  for (const locale of preferredLocales) {
    const [, language = '', regionSuffix = ''] = LANGUAGE_TAG_PATTERN.exec(locale) ?? [];
    if (SUPPORTED_LANGUAGES.includes(language)) {
      return { messageLocale: language + regionSuffix, dateLocale: locale };
    }
  }
  return { messageLocale: FALLBACK_LOCALE, dateLocale: preferredLocales[0] ?? FALLBACK_LOCALE };
}
