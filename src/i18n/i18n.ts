import { createInstance } from 'i18next';

import { translation } from './en/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would alter names such as O'Neil.
  interpolation: { escapeValue: false },
});
