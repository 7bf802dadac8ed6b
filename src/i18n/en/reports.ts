export const patterns = {
  title: 'Patterns',
  detail: 'Time of day, weekdays and notes',
  empty: {
    title: 'No entries in this period',
    message: 'Patterns appear once stars or setbacks are logged. Go back to choose other dates.',
  },
  recordedDays: 'Days recorded',
  recordedDaysValue: '{{recorded}} of {{total}}',
  starsPerSetback: 'Stars per setback',
  noSetbacks: 'No setbacks',
  comparison: {
    title: 'Beside the period before',
    average: { star: 'Stars a recorded day', setback: 'Setbacks a recorded day' },
    current: 'These {{count}} days',
    previous: 'The {{count}} days before',
    recordedDays: 'Days recorded: {{current}} in this period, {{previous}} in the one before.',
  },
  tapHint: 'Tap a bar for its figures.',
  hours: { title: 'Time of day', label: 'Chart of stars and setbacks by hour. {{figures}}' },
  weekdays: {
    title: 'Day of the week',
    label: 'Chart of stars and setbacks by weekday. {{figures}}',
    recordedDays: 'Totals. Days recorded: {{counts}}.',
  },
  notes: {
    title: { star: 'Notes on stars', setback: 'Notes on setbacks' },
    empty: 'No notes in this period.',
  },
} as const;

export const summary = {
  title: 'Summary',
  noEntries: 'No entries were recorded in these {{count}} days.',
  totals:
    'Entries were recorded on {{recorded}} of {{total}} days: {{stars}} and {{setbacks}}, {{net}}.',
  noneOfKind: { star: 'no stars', setback: 'no setbacks' },
  netPositive: 'a net gain of {{count, number}}',
  netZero: 'a net of 0',
  netNegative: 'a net of minus {{count, number}}',
  average: {
    star: 'That is {{amount}} a recorded day{{change}}.',
    setback: 'Setbacks averaged {{value, number}} a recorded day{{change}}.',
  },
  change: {
    up: ', up from {{previous, number}} in the {{count}} days before',
    down: ', down from {{previous, number}} in the {{count}} days before',
    equal: ', the same as in the {{count}} days before',
  },
  noComparison:
    'There is not enough yet to compare with the {{total}} days before: each period needs {{minimum}} recorded days.',
  streaks: 'The current streak is {{current}}. The best is {{best}}.',
  datedStreaks: 'As of {{date}}, the current streak is {{current}}. The best is {{best}}.',
  goal: {
    none: 'No goal was active in this period.',
    sentence: '“{{title}}” {{outcome}}.',
    sentenceWithTarget: '“{{title}}”, with a target of {{target}}, {{outcome}}.',
    achieved: 'was achieved {{times}}',
    active: 'now stands at {{progress}} of {{target}}',
    abandoned: 'was ended at {{progress}} of {{target}}',
    unfinished: 'was under way at the end of the period',
  },
  topNote: {
    star: 'The most common star note was “{{note}}” ({{times}}).',
    setback: 'The most common setback note was “{{note}}” ({{times}}).',
  },
  tiedTopNote: {
    star: 'One of the most common star notes was “{{note}}” ({{times}}).',
    setback: 'One of the most common setback notes was “{{note}}” ({{times}}).',
  },
  busiestHours_one: '{{count, number}} of {{total}} was logged between {{start}} and {{end}}.',
  busiestHours_other: '{{count, number}} of {{total}} were logged between {{start}} and {{end}}.',
  noBusiestHours: {
    star: 'There are not enough stars yet to name a time of day: it needs {{minimum}}.',
    setback: 'There are not enough setbacks yet to name a time of day: it needs {{minimum}}.',
  },
} as const;
