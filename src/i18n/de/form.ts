import type * as en from '../en/form';
import type { Messages } from '../messages';

export const form: Messages<typeof en.form> = {
  counter: '{{length}} / {{maxLength}}',
  counterOverflow: '{{maxLength}}+ / {{maxLength}}',
  tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
  invalid: 'Korrigiere das markierte Feld und speichere erneut.',
  forPeople: 'Für {{names}}',
  editItem: '{{name}} bearbeiten',
  listFull:
    'Mehr als {{maxCount}} passen nicht in die Liste. Entferne etwas, um Platz zu schaffen.',
  remove: 'Entfernen',
  off: 'Aus',
  emoji: {
    none: 'Kein Emoji',
    type: 'Emoji eingeben',
    typed: 'Dein eigenes Emoji',
    notOneEmoji: 'Gib ein Emoji ein oder lass das Feld leer.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
