import type * as en from '../en/history';
import type { Messages } from '../messages';

export const history: Messages<typeof en.history> = {
  title: 'Verlauf von {{name}}',
  range: 'Zeitraum',
  earlier: 'Früherer Zeitraum',
  later: 'Späterer Zeitraum',
  today: 'Heute',
  yesterday: 'Gestern',
  noEntries: 'Keine Einträge',
  counts: '{{stars}} · {{setbacks}}',
  countsLabel: '{{stars}}, {{setbacks}}, Bilanz {{net}}',
  dayLabel: '{{day}}: {{figures}}',
  editHint: 'Bearbeiten oder löschen',
  chart: {
    label: 'Diagramm der Sterne und Ausrutscher pro Tag, {{dates}}: {{figures}}',
    empty: 'Keine Einträge in diesem Zeitraum',
    emptyHint: 'Gib auf der Tafel einen Stern oder öffne einen Tag, um einen Eintrag nachzutragen.',
    cutBar: {
      star: 'Der Balken mit der Lücke ist gekürzt: Er steht für {{total, number}} Sterne.',
      setback: 'Der Balken mit der Lücke ist gekürzt: Er steht für {{total, number}} Ausrutscher.',
    },
    net: { marks: 'Bilanz', line: 'Bilanz, 7-Tage-Schnitt' },
    dayWithAverage:
      '{{day}}: {{figures}}. 7-Tage-Schnitt: {{average, number(maximumFractionDigits: 1)}}.',
    event: '{{date}}: {{text}}',
    goalChange_one: '{{date}}: „{{title}}“ begonnen, {{count, number}} Stern',
    goalChange_other: '{{date}}: „{{title}}“ begonnen, {{count, number}} Sterne',
    showAllMarkers: 'Alle zeigen ({{markerCount, number}})',
  },
  currentStreak: 'Aktuelle Serie',
  bestStreak: 'Beste Serie',
  streakRule: 'Eine Serie besteht aus Tagen in Folge mit mehr Sternen als Ausrutschern.',
  streakRuleWithSkips:
    'Eine Serie besteht aus Tagen in Folge mit mehr Sternen als Ausrutschern. Sie überspringt {{weekdays}}, wenn es keine Einträge gibt.',
  entry: {
    title: { star: 'Stern um {{time}}', setback: 'Ausrutscher um {{time}}' },
    titleWithoutTime: {
      star: 'Stern, Uhrzeit unbekannt',
      setback: 'Ausrutscher, Uhrzeit unbekannt',
    },
    behavior: 'Verhalten',
    noBehavior: 'Ohne Verhalten',
    removedBehavior: '{{name}} (entfernt)',
    delete: 'Eintrag löschen',
    deleteTitle: 'Diesen Eintrag löschen?',
    deleteMessage: {
      star: 'Stern am {{date}} um {{time}}. Das lässt sich nicht rückgängig machen.',
      setback: 'Ausrutscher am {{date}} um {{time}}. Das lässt sich nicht rückgängig machen.',
    },
    deleteMessageWithoutTime: {
      star: 'Stern am {{date}}. Das lässt sich nicht rückgängig machen.',
      setback: 'Ausrutscher am {{date}}. Das lässt sich nicht rückgängig machen.',
    },
    loadFailed: 'Diese Einträge konnten nicht geladen werden.',
  },
};

export const dayEvent: Messages<typeof en.dayEvent> = {
  add: 'Neues Ereignis',
  addLabel: 'Neues Ereignis, {{day}}',
  edit: 'Ereignis bearbeiten',
  label: 'Ereignis: {{text}}',
  count_one: '{{count, number}} Ereignis',
  count_other: '{{count, number}} Ereignisse',
  text: 'Ereignis',
  hint: 'Zum Beispiel „Neue Schule“. Es erscheint im Diagramm und im Überblick.',
  required: 'Gib ein, was an diesem Tag passiert ist.',
  delete: 'Ereignis löschen',
  deleteTitle: 'Dieses Ereignis löschen?',
  deleteMessage: '„{{text}}“ am {{date}}. Das lässt sich nicht rückgängig machen.',
};

export const missedEntry: Messages<typeof en.missedEntry> = {
  title: 'Eintrag nachtragen',
  openLabel: 'Eintrag nachtragen, {{day}}',
  kind: 'Art',
  time: 'Uhrzeit',
  timeNotKnown: 'Unbekannt',
  setTime: 'Angeben',
  timeNotKnownHint: 'Der Eintrag zählt für den Tag, aber nicht für die Tageszeit.',
  hour: { label: 'Stunde', decrease: 'Eine Stunde früher', increase: 'Eine Stunde später' },
  minute: {
    label: 'Minuten',
    decrease: 'Einige Minuten früher',
    increase: 'Einige Minuten später',
  },
  inFuture: 'Diese Uhrzeit liegt in der Zukunft. Wähle eine frühere.',
  goal: {
    joins: 'Dieser Stern zählt für „{{title}}“.',
    tooEarly: 'Dieser Stern zählt nicht für „{{title}}“, weil das Ziel später begann.',
    needsTime:
      'Dieser Stern zählt nur für „{{title}}“, wenn du eine Uhrzeit nach dem Beginn des Ziels angibst.',
  },
  note: 'Notiz (optional)',
  save: 'Eintrag hinzufügen',
};
