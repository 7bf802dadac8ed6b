import type * as en from '../en/personEdit';
import type { Messages } from '../messages';

export const personEdit: Messages<typeof en.personEdit> = {
  editTitle: 'Person bearbeiten',
  name: 'Name',
  nameRequired: 'Gib einen Namen ein.',
  color: 'Farbe',
  colors: {
    violet: 'Violett',
    sky: 'Himmelblau',
    teal: 'Türkis',
    green: 'Grün',
    amber: 'Bernstein',
    orange: 'Orange',
    pink: 'Rosa',
    slate: 'Grau',
  },
  avatar: 'Bild (optional)',
  saveAndAddAnother: 'Speichern und weiter',
  added: '{{name}} wurde hinzugefügt.',
  joinsGroup: 'Kommt in die Gruppe „{{group}}“.',
  options: {
    title: 'Optionen',
    detail: 'Nur Sterne, Leise, Tage, Symbol',
    hideSetbacks: 'Nur Sterne',
    hideSetbacksDetail: 'Ausrutscher werden lautlos notiert und stehen nur im Verlauf.',
    isFeedbackMuted: 'Leise',
    isFeedbackMutedDetail: 'Kein Ton, keine Vibration. Sterne werden nur eingeblendet.',
    streakWeekdays: 'Tage, die zählen',
    streakWeekdaysDetail: 'Eine Serie überspringt andere Tage ohne Einträge.',
    streakWeekdaysRequired: 'Wähle mindestens einen Tag.',
    tokenEmoji: 'Symbol',
    tokenEmojiDetail: 'Das Bild, das auf der Tafel ein Ziel füllt.',
    ownToken: 'Eigenes Symbol',
  },
};

export const peopleOptions: Messages<typeof en.peopleOptions> = {
  intro: 'Was du hier änderst, gilt für alle. Der Rest bleibt, wie er ist.',
  partlyOn: 'An bei {{enabledCount}} von {{personCount}} Personen.',
  differs: 'Nicht bei allen gleich.',
  newValue: { streakWeekdays: 'Tage für alle', tokenEmoji: 'Symbol für alle' },
  choice: { keep: 'Lassen', change: 'Ändern', off: 'Aus', on: 'An' },
  choiceLabel: {
    keep: '{{option}}: so lassen',
    change: '{{option}}: für alle ändern',
    off: '{{option}}: für alle aus',
    on: '{{option}}: für alle an',
  },
};
