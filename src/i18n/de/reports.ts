import type * as en from '../en/reports';
import type { Messages } from '../messages';

export const patterns: Messages<typeof en.patterns> = {
  title: 'Muster',
  detail: 'Tageszeit, Wochentage und Notizen',
  detailWithBehaviors: 'Verhalten, Tageszeit und Notizen',
  empty: {
    title: 'Keine Einträge in diesem Zeitraum',
    message:
      'Muster erscheinen, sobald es Sterne oder Ausrutscher gibt. Geh zurück, um andere Tage zu wählen.',
  },
  datesAndRecordedDays_one: '{{dates}} · {{count, number}}\u00A0Tag\u00A0erfasst',
  datesAndRecordedDays_other: '{{dates}} · {{count, number}}\u00A0Tage\u00A0erfasst',
  labeledValue: '{{title}}: {{value}}',
  allEntries: 'Alle Einträge',
  recordedDays: 'Erfasste Tage',
  recordedDaysValue: '{{recorded, number}} von {{total, number}}',
  starsPerSetback: 'Sterne pro Ausrutscher',
  noSetbacks: 'Entfällt',
  behaviors: {
    caption: 'Schnitt pro erfasstem Tag, verglichen mit den {{total, number}} Tagen davor.',
    unassigned: 'Ohne Verhalten',
    label: '{{name}}: {{average, number}} pro erfasstem Tag',
    change: {
      up: 'Mehr, zuvor\u00A0{{previous, number}}',
      down: 'Weniger, zuvor\u00A0{{previous, number}}',
      equal: 'Unverändert',
    },
    added: 'Neu seit {{date}}',
    firstEntry: 'Erster Eintrag am {{date}}',
    removed: 'Entfernt am {{date}}',
  },
  behavior: {
    title: 'Verhalten',
    owner: {
      star: 'Sterne für {{name}}',
      setback: 'Ausrutscher von {{name}}',
    },
    average: 'Pro erfasstem Tag',
    notes: 'Notizen',
    empty: 'Zu diesem Verhalten gibt es in diesen {{total, number}} Tagen keinen Eintrag.',
  },
  comparison: {
    title: 'Vergleich mit dem Zeitraum davor',
    average: {
      star: 'Sterne pro erfasstem Tag',
      setback: 'Ausrutscher pro erfasstem Tag',
    },
    current: 'Diese {{total, number}} Tage',
    previous: 'Die {{total, number}} Tage davor',
    missing: 'Ein Vergleich braucht {{minimum, number}} erfasste Tage in jedem Zeitraum.',
    recordedDays:
      'Erfasste Tage: {{current, number}} in diesem Zeitraum, {{previous, number}} in dem davor.',
  },
  tapHint: 'Tippe auf einen Balken für seine Zahlen.',
  notRecorded: 'Nicht erfasst',
  days: {
    title: 'Tag für Tag',
    label: {
      star: 'Diagramm der Sterne nach Tag',
      setback: 'Diagramm der Ausrutscher nach Tag',
    },
    zeroMark: 'Ein Punkt ist ein erfasster Tag mit 0.',
  },
  hours: {
    title: 'Tageszeit',
    label: {
      all: 'Diagramm der Sterne und Ausrutscher nach Stunde',
      star: 'Diagramm der Sterne nach Stunde',
      setback: 'Diagramm der Ausrutscher nach Stunde',
    },
    unknownTime_one: '{{count, number}} Eintrag fehlt hier, weil seine Uhrzeit nicht bekannt ist.',
    unknownTime_other:
      '{{count, number}} Einträge fehlen hier, weil ihre Uhrzeit nicht bekannt ist.',
  },
  weekdays: {
    title: 'Wochentag',
    label: {
      all: 'Diagramm der Sterne und Ausrutscher nach Wochentag',
      star: 'Diagramm der Sterne nach Wochentag',
      setback: 'Diagramm der Ausrutscher nach Wochentag',
    },
    recordedDays: 'Jeder Balken ist eine Summe. Erfasste Tage: {{counts}}',
    dayCount: '{{recorded, number}}\u00A0×\u00A0{{weekday}}',
  },
  notes: {
    title: {
      star: 'Notizen zu Sternen',
      setback: 'Notizen zu Ausrutschern',
    },
    empty: 'Keine Notizen in diesem Zeitraum.',
  },
};

export const summary: Messages<typeof en.summary> = {
  title: 'Überblick',
  heading: {
    changes: 'Was sich geändert hat',
    averages: 'Durchschnitt',
    overall: 'Insgesamt',
    goalsAndStreaks: 'Ziele und Serien',
    goals: 'Ziele',
    streaks: 'Serien',
    hours: 'Wann',
    notes: 'Notizen',
    events: 'Ereignisse',
  },
  noEntries: 'In diesen {{total, number}} Tagen gab es keine Einträge.',
  emptyHint: 'Geh zurück, um andere Tage zu wählen oder einen Eintrag nachzutragen.',
  totals: {
    noStars_one:
      'An {{recorded, number}} von {{total, number}} Tagen gab es Einträge: keine Sterne und {{count, number}} Ausrutscher.',
    noStars_other:
      'An {{recorded, number}} von {{total, number}} Tagen gab es Einträge: keine Sterne und {{count, number}} Ausrutscher.',
    noSetbacks_one:
      'An {{recorded, number}} von {{total, number}} Tagen gab es Einträge: {{count, number}} Stern und keine Ausrutscher.',
    noSetbacks_other:
      'An {{recorded, number}} von {{total, number}} Tagen gab es Einträge: {{count, number}} Sterne und keine Ausrutscher.',
    oneSetback_one:
      'An {{recorded, number}} von {{total, number}} Tagen gab es Einträge: {{count, number}} Stern und 1 Ausrutscher.',
    oneSetback_other:
      'An {{recorded, number}} von {{total, number}} Tagen gab es Einträge: {{count, number}} Sterne und 1 Ausrutscher.',
    severalSetbacks_one:
      'An {{recorded, number}} von {{total, number}} Tagen gab es Einträge: {{count, number}} Stern und {{setbacks, number}} Ausrutscher.',
    severalSetbacks_other:
      'An {{recorded, number}} von {{total, number}} Tagen gab es Einträge: {{count, number}} Sterne und {{setbacks, number}} Ausrutscher.',
  },
  net: {
    up: 'Das ergibt eine Bilanz von plus {{value, number}}.',
    down: 'Das ergibt eine Bilanz von minus {{value, number}}.',
    equal: 'Das ergibt eine Bilanz von 0.',
  },
  behavior: {
    uncompared: 'Der Schnitt für „{{name}}“ lag bei {{average, number}} pro erfasstem Tag.',
    long: {
      up: 'Der Schnitt für „{{name}}“ stieg auf {{average, number}} pro erfasstem Tag, nach {{previous, number}} in den {{total, number}} Tagen davor.',
      down: 'Der Schnitt für „{{name}}“ sank auf {{average, number}} pro erfasstem Tag, nach {{previous, number}} in den {{total, number}} Tagen davor.',
      equal:
        'Der Schnitt für „{{name}}“ lag bei {{average, number}} pro erfasstem Tag, wie in den {{total, number}} Tagen davor.',
    },
    short: {
      up: 'Der Schnitt für „{{name}}“ stieg von {{previous, number}} auf {{average, number}}.',
      down: 'Der Schnitt für „{{name}}“ sank von {{previous, number}} auf {{average, number}}.',
      equal: 'Der Schnitt für „{{name}}“ blieb bei {{average, number}}.',
    },
    trackedFrom: 'Gezählt wurde ab {{date}}.',
    removed: 'Das Verhalten wurde am {{date}} entfernt.',
  },
  average: {
    star: {
      uncompared: 'Der Schnitt der Sterne lag bei {{average, number}} pro erfasstem Tag.',
      up: 'Der Schnitt der Sterne stieg auf {{average, number}} pro erfasstem Tag, nach {{previous, number}} in den {{total, number}} Tagen davor.',
      down: 'Der Schnitt der Sterne sank auf {{average, number}} pro erfasstem Tag, nach {{previous, number}} in den {{total, number}} Tagen davor.',
      equal:
        'Der Schnitt der Sterne lag bei {{average, number}} pro erfasstem Tag, wie in den {{total, number}} Tagen davor.',
    },
    setback: {
      uncompared: 'Der Schnitt der Ausrutscher lag bei {{average, number}} pro erfasstem Tag.',
      up: 'Der Schnitt der Ausrutscher stieg auf {{average, number}} pro erfasstem Tag, nach {{previous, number}} in den {{total, number}} Tagen davor.',
      down: 'Der Schnitt der Ausrutscher sank auf {{average, number}} pro erfasstem Tag, nach {{previous, number}} in den {{total, number}} Tagen davor.',
      equal:
        'Der Schnitt der Ausrutscher lag bei {{average, number}} pro erfasstem Tag, wie in den {{total, number}} Tagen davor.',
    },
  },
  goal: {
    target_one: '„{{title}}“ wurde mit einem Ziel von {{count, number}} Stern verwendet.',
    target_other: '„{{title}}“ wurde mit einem Ziel von {{count, number}} Sternen verwendet.',
    named: {
      achieved_one: '„{{title}}“ wurde einmal geschafft.',
      achieved_other: '„{{title}}“ wurde {{count, number}}-mal geschafft.',
      reused_one: '„{{title}}“ wurde einmal beendet und dann wieder verwendet.',
      reused_other: '„{{title}}“ wurde {{count, number}}-mal beendet und dann wieder verwendet.',
      active_one: '„{{title}}“ steht jetzt bei {{progress, number}} von {{count, number}} Stern.',
      active_other:
        '„{{title}}“ steht jetzt bei {{progress, number}} von {{count, number}} Sternen.',
      abandoned_one:
        '„{{title}}“ wurde bei {{progress, number}} von {{count, number}} Stern beendet.',
      abandoned_other:
        '„{{title}}“ wurde bei {{progress, number}} von {{count, number}} Sternen beendet.',
      unfinished: '„{{title}}“ lief am Ende des Zeitraums noch.',
    },
    continued: {
      achieved_one: 'Es wurde einmal geschafft.',
      achieved_other: 'Es wurde {{count, number}}-mal geschafft.',
      reused_one: 'Es wurde auch einmal beendet und dann wieder verwendet.',
      reused_other: 'Es wurde auch {{count, number}}-mal beendet und dann wieder verwendet.',
      active_one: 'Es steht jetzt bei {{progress, number}} von {{count, number}} Stern.',
      active_other: 'Es steht jetzt bei {{progress, number}} von {{count, number}} Sternen.',
      abandoned_one:
        'Es wurde zuletzt bei {{progress, number}} von {{count, number}} Stern beendet.',
      abandoned_other:
        'Es wurde zuletzt bei {{progress, number}} von {{count, number}} Sternen beendet.',
      unfinished: 'Es lief am Ende des Zeitraums noch.',
    },
  },
  streak: {
    current_one: 'Die aktuelle Serie beträgt {{count, number}} Tag.',
    current_other: 'Die aktuelle Serie beträgt {{count, number}} Tage.',
    dated_one: 'Die aktuelle Serie (Stand: {{date}}) beträgt {{count, number}} Tag.',
    dated_other: 'Die aktuelle Serie (Stand: {{date}}) beträgt {{count, number}} Tage.',
    best_one: 'Die beste Serie überhaupt beträgt {{count, number}} Tag.',
    best_other: 'Die beste Serie überhaupt beträgt {{count, number}} Tage.',
  },
  busiestHours: {
    star: '{{part, number}} von {{total, number}} Sternen wurden zwischen {{start}} und {{end}} gegeben.',
    setback:
      '{{part, number}} von {{total, number}} Ausrutschern wurden zwischen {{start}} und {{end}} notiert.',
  },
  busiestKnownHours: {
    star: '{{part, number}} der {{total, number}} Sterne mit bekannter Uhrzeit wurden zwischen {{start}} und {{end}} gegeben.',
    setback:
      '{{part, number}} der {{total, number}} Ausrutscher mit bekannter Uhrzeit wurden zwischen {{start}} und {{end}} notiert.',
  },
  topNote: {
    star: 'Die häufigste Notiz zu Sternen war „{{note}}“ ({{times, number}}-mal).',
    setback: 'Die häufigste Notiz zu Ausrutschern war „{{note}}“ ({{times, number}}-mal).',
  },
  tiedTopNote: {
    star: 'Eine der häufigsten Notizen zu Sternen war „{{note}}“ ({{times, number}}-mal).',
    setback: 'Eine der häufigsten Notizen zu Ausrutschern war „{{note}}“ ({{times, number}}-mal).',
  },
  event: '{{date}}: „{{text}}“.',
};
