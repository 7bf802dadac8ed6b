export const patterns = {
  title: 'Patterns',
  detail: 'Time of day, weekdays and notes',
  detailWithBehaviors: 'Behaviours, time of day and notes',
  empty: {
    title: 'No entries in this period',
    message: 'Patterns appear once stars or setbacks are logged. Go back to choose other dates.',
  },
  datesAndRecordedDays_one: '{{dates}} · {{count, number}}\u00A0day\u00A0recorded',
  datesAndRecordedDays_other: '{{dates}} · {{count, number}}\u00A0days\u00A0recorded',
  labeledValue: '{{title}}: {{value}}',
  allEntries: 'All entries',
  recordedDays: 'Days recorded',
  recordedDaysValue: '{{recorded, number}} of {{total, number}}',
  starsPerSetback: 'Stars per setback',
  noSetbacks: 'No setbacks',
  behaviors: {
    caption: 'Averages for a recorded day, beside the {{total, number}} days before.',
    unassigned: 'No behaviour',
    label: '{{name}}: {{average, number}} a recorded day',
    change: {
      up: 'Up from {{previous, number}}',
      down: 'Down from {{previous, number}}',
      equal: 'No change',
    },
    added: 'Added on {{date}}',
    firstEntry: 'First entry on {{date}}',
    removed: 'Removed on {{date}}',
  },
  behavior: {
    title: 'Behaviour',
    owner: { star: 'Stars for {{name}}', setback: 'Setbacks for {{name}}' },
    average: 'Per recorded day',
    notes: 'Notes',
    empty: 'Nothing was logged for this behaviour in these {{total, number}} days.',
  },
  comparison: {
    title: 'Beside the period before',
    average: { star: 'Stars a recorded day', setback: 'Setbacks a recorded day' },
    current: 'These {{total, number}} days',
    previous: 'The {{total, number}} days before',
    missing: 'A comparison needs {{minimum, number}} recorded days in each period.',
    recordedDays:
      'Days recorded: {{current, number}} in this period, {{previous, number}} in the one before.',
  },
  tapHint: 'Tap a bar for its figures.',
  notRecorded: 'Not recorded',
  days: {
    title: 'Day by day',
    label: { star: 'Chart of stars by day', setback: 'Chart of setbacks by day' },
    zeroMark: 'A dot is a recorded day with 0.',
  },
  hours: {
    title: 'Time of day',
    label: {
      all: 'Chart of stars and setbacks by hour',
      star: 'Chart of stars by hour',
      setback: 'Chart of setbacks by hour',
    },
    unknownTime_one: '{{count, number}} entry is left out because its time is not known.',
    unknownTime_other: '{{count, number}} entries are left out because their time is not known.',
  },
  weekdays: {
    title: 'Day of the week',
    label: {
      all: 'Chart of stars and setbacks by weekday',
      star: 'Chart of stars by weekday',
      setback: 'Chart of setbacks by weekday',
    },
    recordedDays: 'Each bar is a total. Days recorded: {{counts}}.',
    dayCount: '{{recorded, number}}\u00A0×\u00A0{{weekday}}',
  },
  notes: {
    title: { star: 'Notes on stars', setback: 'Notes on setbacks' },
    empty: 'No notes in this period.',
  },
} as const;

export const summary = {
  title: 'Summary',
  heading: {
    changes: 'What changed',
    averages: 'Averages',
    overall: 'Overall',
    goalsAndStreaks: 'Goals and streaks',
    goals: 'Goals',
    streaks: 'Streaks',
    hours: 'When',
    notes: 'Notes',
    events: 'Events',
  },
  noEntries: 'No entries were recorded in these {{total, number}} days.',
  emptyHint: 'Go back to choose other dates, or to add a missed entry.',
  // `count` is the number of stars, or of setbacks in `noStars`.
  totals: {
    noStars_one:
      'Entries were recorded on {{recorded, number}} of {{total, number}} days: no stars and {{count, number}} setback.',
    noStars_other:
      'Entries were recorded on {{recorded, number}} of {{total, number}} days: no stars and {{count, number}} setbacks.',
    noSetbacks_one:
      'Entries were recorded on {{recorded, number}} of {{total, number}} days: {{count, number}} star and no setbacks.',
    noSetbacks_other:
      'Entries were recorded on {{recorded, number}} of {{total, number}} days: {{count, number}} stars and no setbacks.',
    oneSetback_one:
      'Entries were recorded on {{recorded, number}} of {{total, number}} days: {{count, number}} star and 1 setback.',
    oneSetback_other:
      'Entries were recorded on {{recorded, number}} of {{total, number}} days: {{count, number}} stars and 1 setback.',
    severalSetbacks_one:
      'Entries were recorded on {{recorded, number}} of {{total, number}} days: {{count, number}} star and {{setbacks, number}} setbacks.',
    severalSetbacks_other:
      'Entries were recorded on {{recorded, number}} of {{total, number}} days: {{count, number}} stars and {{setbacks, number}} setbacks.',
  },
  net: {
    up: 'That is a net gain of {{value, number}}.',
    down: 'That is a net of minus {{value, number}}.',
    equal: 'That is a net of 0.',
  },
  behavior: {
    uncompared: '“{{name}}” averaged {{average, number}} a recorded day.',
    long: {
      up: '“{{name}}” averaged {{average, number}} a recorded day, up from {{previous, number}} in the {{total, number}} days before.',
      down: '“{{name}}” averaged {{average, number}} a recorded day, down from {{previous, number}} in the {{total, number}} days before.',
      equal:
        '“{{name}}” averaged {{average, number}} a recorded day, the same as in the {{total, number}} days before.',
    },
    short: {
      up: '“{{name}}” averaged {{average, number}}, up from {{previous, number}}.',
      down: '“{{name}}” averaged {{average, number}}, down from {{previous, number}}.',
      equal: '“{{name}}” averaged {{average, number}}, the same as before.',
    },
    trackedFrom: 'It was counted from {{date}}.',
    removed: 'It was removed on {{date}}.',
  },
  average: {
    star: {
      uncompared: 'Stars averaged {{average, number}} a recorded day.',
      up: 'Stars averaged {{average, number}} a recorded day, up from {{previous, number}} in the {{total, number}} days before.',
      down: 'Stars averaged {{average, number}} a recorded day, down from {{previous, number}} in the {{total, number}} days before.',
      equal:
        'Stars averaged {{average, number}} a recorded day, the same as in the {{total, number}} days before.',
    },
    setback: {
      uncompared: 'Setbacks averaged {{average, number}} a recorded day.',
      up: 'Setbacks averaged {{average, number}} a recorded day, up from {{previous, number}} in the {{total, number}} days before.',
      down: 'Setbacks averaged {{average, number}} a recorded day, down from {{previous, number}} in the {{total, number}} days before.',
      equal:
        'Setbacks averaged {{average, number}} a recorded day, the same as in the {{total, number}} days before.',
    },
  },
  // A goal's first sentence is from `named`, and any further ones are from `continued`.
  goal: {
    target_one: '“{{title}}” was used with a target of {{count, number}} star.',
    target_other: '“{{title}}” was used with a target of {{count, number}} stars.',
    named: {
      achieved_one: '“{{title}}” was achieved once.',
      achieved_other: '“{{title}}” was achieved {{count, number}} times.',
      reused_one: '“{{title}}” was ended once and then used again.',
      reused_other: '“{{title}}” was ended {{count, number}} times and then used again.',
      active_one: '“{{title}}” now stands at {{progress, number}} of {{count, number}} star.',
      active_other: '“{{title}}” now stands at {{progress, number}} of {{count, number}} stars.',
      abandoned_one: '“{{title}}” was ended at {{progress, number}} of {{count, number}} star.',
      abandoned_other: '“{{title}}” was ended at {{progress, number}} of {{count, number}} stars.',
      unfinished: '“{{title}}” was under way at the end of the period.',
    },
    continued: {
      achieved_one: 'It was achieved once.',
      achieved_other: 'It was achieved {{count, number}} times.',
      reused_one: 'It was also ended once and then used again.',
      reused_other: 'It was also ended {{count, number}} times and then used again.',
      active_one: 'It now stands at {{progress, number}} of {{count, number}} star.',
      active_other: 'It now stands at {{progress, number}} of {{count, number}} stars.',
      abandoned_one: 'It was last ended at {{progress, number}} of {{count, number}} star.',
      abandoned_other: 'It was last ended at {{progress, number}} of {{count, number}} stars.',
      unfinished: 'It was under way at the end of the period.',
    },
  },
  streak: {
    current_one: 'The current streak is {{count, number}} day.',
    current_other: 'The current streak is {{count, number}} days.',
    dated_one: 'As of {{date}}, the current streak is {{count, number}} day.',
    dated_other: 'As of {{date}}, the current streak is {{count, number}} days.',
    best_one: 'The best streak of all time is {{count, number}} day.',
    best_other: 'The best streak of all time is {{count, number}} days.',
  },
  // Both figures in these sentences are at least 2.
  busiestHours: {
    star: '{{part, number}} of {{total, number}} stars were logged between {{start}} and {{end}}.',
    setback:
      '{{part, number}} of {{total, number}} setbacks were logged between {{start}} and {{end}}.',
  },
  busiestKnownHours: {
    star: '{{part, number}} of the {{total, number}} stars with a known time were logged between {{start}} and {{end}}.',
    setback:
      '{{part, number}} of the {{total, number}} setbacks with a known time were logged between {{start}} and {{end}}.',
  },
  // `times` is at least 2.
  topNote: {
    star: 'The most common star note was “{{note}}” ({{times, number}} times).',
    setback: 'The most common setback note was “{{note}}” ({{times, number}} times).',
  },
  tiedTopNote: {
    star: 'One of the most common star notes was “{{note}}” ({{times, number}} times).',
    setback: 'One of the most common setback notes was “{{note}}” ({{times, number}} times).',
  },
  event: '{{date}}: “{{text}}”.',
} as const;
