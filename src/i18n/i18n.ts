import { createInstance } from 'i18next';

import { isolateRightToLeftText } from './bidi';
import { translation as de } from './de/translation';
import { translation as en } from './en/translation';
import { translation as enUS } from './en-US/translation';
import { translation as es } from './es/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// A locale such as es-MX takes its messages from its language and its numbers from its region.
void i18n.init({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: {
    en: { translation: en },
    'en-US': { translation: enUS },
    de: { translation: de },
    es: { translation: es },
  },
  initAsync: false,
  // Replaces HTML escaping, which would alter names such as O'Neil.
  interpolation: { escape: isolateRightToLeftText },
});
