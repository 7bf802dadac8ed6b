export const history = {
  title: '{{name}}’s history',
  range: 'Range',
  earlier: 'Earlier period',
  later: 'Later period',
  today: 'Today',
  yesterday: 'Yesterday',
  noEntries: 'No entries',
  counts: '{{stars}} · {{setbacks}}',
  countsLabel: '{{stars}}, {{setbacks}}, net {{net}}',
  dayLabel: '{{day}}: {{figures}}',
  editHint: 'Edit or delete',
  chart: {
    label: 'Chart of stars and setbacks by day, {{dates}}: {{figures}}',
    empty: 'No entries in this period',
    emptyHint: 'Add a star on the board, or open a day to add a missed entry.',
    cutBar: {
      star: 'The bar with a gap is shortened: it has {{total, number}} stars.',
      setback: 'The bar with a gap is shortened: it has {{total, number}} setbacks.',
    },
    net: { marks: 'Net', line: 'Net, 7-day average' },
    dayWithAverage:
      '{{day}}: {{figures}}. 7-day average: {{average, number(maximumFractionDigits: 1)}}.',
    event: '{{date}}: {{text}}',
    goalChange_one: '{{date}}: “{{title}}” began, {{count, number}} star',
    goalChange_other: '{{date}}: “{{title}}” began, {{count, number}} stars',
    showAllMarkers: 'Show all {{markerCount, number}} dates',
  },
  currentStreak: 'Current streak',
  bestStreak: 'Best streak',
  streakRule: 'A streak is days in a row with more stars than setbacks.',
  streakRuleWithSkips:
    'A streak is days in a row with more stars than setbacks. It skips {{weekdays}} when there are no entries.',
  entry: {
    title: { star: 'Star at {{time}}', setback: 'Setback at {{time}}' },
    titleWithoutTime: { star: 'Star, time not known', setback: 'Setback, time not known' },
    behavior: 'Behaviour',
    noBehavior: 'No behaviour',
    removedBehavior: '{{name}} (removed)',
    delete: 'Delete entry',
    deleteTitle: 'Delete this entry?',
    deleteMessage: {
      star: 'Star at {{time}} on {{date}}. This cannot be undone.',
      setback: 'Setback at {{time}} on {{date}}. This cannot be undone.',
    },
    deleteMessageWithoutTime: {
      star: 'Star on {{date}}. This cannot be undone.',
      setback: 'Setback on {{date}}. This cannot be undone.',
    },
    loadFailed: 'These entries could not be loaded.',
  },
} as const;

export const dayEvent = {
  add: 'Add event',
  addLabel: 'Add event, {{day}}',
  edit: 'Edit event',
  label: 'Event: {{text}}',
  count_one: '{{count, number}} event',
  count_other: '{{count, number}} events',
  text: 'Event',
  hint: 'For example, “Started a new school”. It shows on the chart and in the summary.',
  required: 'Enter what happened on this day.',
  delete: 'Delete event',
  deleteTitle: 'Delete this event?',
  deleteMessage: '“{{text}}” on {{date}}. This cannot be undone.',
} as const;

export const missedEntry = {
  title: 'Add missed entry',
  openLabel: 'Add missed entry, {{day}}',
  kind: 'Kind',
  time: 'Time',
  timeNotKnown: 'Time not known',
  setTime: 'Set a time',
  timeNotKnownHint: 'It counts for the day, but not for time of day.',
  hour: { label: 'Hour', decrease: 'Earlier hour', increase: 'Later hour' },
  minute: { label: 'Minutes', decrease: 'Earlier minutes', increase: 'Later minutes' },
  inFuture: 'That time has not happened yet. Choose an earlier one.',
  goal: {
    joins: 'This star will count toward “{{title}}”.',
    tooEarly: 'This star will not count toward “{{title}}”, which began later.',
    needsTime:
      'This star will not count toward “{{title}}” unless you set a time after the goal began.',
  },
  note: 'Note (optional)',
  save: 'Add entry',
} as const;
