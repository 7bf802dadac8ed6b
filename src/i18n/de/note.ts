import type * as en from '../en/note';
import type { Messages } from '../messages';

export const note: Messages<typeof en.note> = {
  title: 'Notiz',
  tabs: 'Zu welchem Eintrag gehört die Notiz?',
  latestEntry: {
    star: 'Stern, {{time}}',
    setback: 'Ausrutscher, {{time}}',
    unspecified: 'Letzter Eintrag, {{time}}',
  },
  latestEntryWithoutTime: {
    star: 'Letzter Stern',
    setback: 'Letzter Ausrutscher',
    unspecified: 'Letzter Eintrag',
  },
  newEntry: 'Neuer Eintrag',
  text: 'Was ist passiert?',
  recent: 'Letzte Notizen',
  save: {
    star: 'Zum Stern speichern',
    setback: 'Zum Ausrutscher speichern',
    unspecified: 'Zum Eintrag speichern',
  },
  log: { star: 'Stern geben', setback: 'Ausrutscher notieren' },
  logLabel: {
    star: 'Stern geben, mit dieser Notiz',
    setback: 'Ausrutscher notieren, mit dieser Notiz',
  },
  loadFailed:
    'Der letzte Eintrag konnte nicht geladen werden. Schließe die Notiz und versuche es erneut.',
};
