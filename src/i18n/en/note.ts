export const note = {
  title: 'Note',
  pending: 'Next: {{note}}',
  clearPending: 'Remove the note for the next entry',
  target: 'Which entry is the note for?',
  lastEntry: { star: 'Last star', setback: 'Last setback', hidden: 'Last entry' },
  nextEntry: 'Next entry',
  lastEntryDetail: 'For the entry logged at {{time}}.',
  nextEntryDetail: 'For the next entry you log for {{name}}.',
  recent: 'Recent notes',
  text: 'What happened?',
  save: 'Save note',
} as const;
