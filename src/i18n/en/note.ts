export const note = {
  title: 'Note',
  tabs: 'Which entry is the note for?',
  latestEntry: {
    star: 'Star, {{time}}',
    setback: 'Setback, {{time}}',
    unspecified: 'Last entry, {{time}}',
  },
  latestEntryWithoutTime: { star: 'Last star', setback: 'Last setback', unspecified: 'Last entry' },
  newEntry: 'New entry',
  text: 'What happened?',
  recent: 'Recent notes',
  save: {
    star: 'Save to this star',
    setback: 'Save to this setback',
    unspecified: 'Save to this entry',
  },
  log: { star: 'Add star', setback: 'Log setback' },
  logLabel: { star: 'Add star with this note', setback: 'Log setback with this note' },
  loadFailed: 'The last entry could not be loaded. Close this and try again.',
} as const;
