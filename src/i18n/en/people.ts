export const welcome = {
  headline: 'Notice the\ngood moments.',
  star: { title: 'One tap, one star', detail: 'With a gentle sound and a burst to watch.' },
  goal: { title: 'Work toward a reward', detail: 'Setbacks never take progress away.' },
  privacy: { title: 'Stays on this phone', detail: 'No account, no internet, nothing shared.' },
} as const;

export const people = {
  title: 'People',
  add: 'Add person',
  streak: '{{count, number}}-day streak',
  noStreak: 'No streak',
  cardHint: 'Opens the board',
  listHint: 'Press and hold a card to edit, move or archive it.',
  search: {
    label: 'Search people',
    clear: 'Clear search',
    emptyTitle: 'No one by that name',
    emptyMessage: 'Check the spelling, or clear the search.',
  },
  allArchived: {
    title: 'Everyone is archived',
    message: 'Restore someone, or add a new person.',
  },
  selection: {
    start: 'Select',
    stop: 'Stop selecting',
    title: '{{count}} selected',
    selectAll: 'Select all',
    selectNone: 'Select none',
    addStar: 'Add star for {{people}}',
    setGoal: 'Set goal',
  },
  actions: {
    open: 'More actions',
    edit: 'Edit',
    editDetail: 'Name, colour, avatar and options',
    moveUp: 'Move up',
    moveDown: 'Move down',
    position: '{{position}} of {{total}} in the list',
    archive: 'Archive',
    archiveDetail: 'Hide {{name}} and keep the history',
    deleteDetail: 'Remove {{name}}, {{records}}',
    records: '{{entries}} and {{goals}}',
    uncountedRecords: 'their entries and their goals',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage: 'This removes {{name}}, {{records}}. It cannot be undone.',
  },
} as const;
