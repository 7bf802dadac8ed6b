import { createInstance } from 'i18next';

import { isolateRightToLeftText } from './bidi';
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
  fallbackLng: 'en',
  // Replaces HTML escaping, which would alter names such as O'Neil.
  interpolation: { escape: isolateRightToLeftText },
});
