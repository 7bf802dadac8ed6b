export const settings = {
  sounds: 'Sounds',
  cue: { star: 'Star', setback: 'Setback', celebration: 'Celebration' },
  volume: { star: 'Star volume', setback: 'Setback volume', celebration: 'Celebration volume' },
  preview: {
    star: 'Play star sound',
    setback: 'Play setback sound',
    celebration: 'Play celebration sound',
  },
  silentMode: 'Sounds stay off while your phone is on silent.',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  palette: 'Colours',
  palettes: { standard: 'Standard', soft: 'Soft', highContrast: 'High contrast' },
  font: 'Font',
  fonts: { standard: 'Standard', lexend: 'Lexend', atkinson: 'Atkinson Hyperlegible' },
  fontSample: { heading: 'Aa', body: '10 stars' },
  optionLabel: '{{group}}: {{option}}',
  reduceMotion: 'Reduce motion',
  reduceMotionDetail: 'Fades replace bursts, with no vibration.',
  reduceMotionSystemDetail: 'Motion is already reduced by your phone’s own setting.',
  data: 'Your data',
  archivedLabel: 'Archived people, {{personCount}}',
  privacy:
    'Everything stays on this phone. Nothing is collected, sold or shared. There is no backup, so if this phone is lost or replaced, the history goes with it.',
  version: 'Starnook {{version}}',
} as const;

export const privacy = {
  title: 'Privacy',
  headline: 'Your records stay with you.',
  summary:
    'Starnook collects nothing, sells nothing and shares nothing. Its makers cannot see what you enter.',
  stored: {
    title: 'What is stored',
    message:
      'Only what you enter: people, groups, behaviours, entries and their times, notes, events, goals, rewards and settings. It is kept in the app’s private storage on this phone.',
  },
  network: {
    title: 'Nothing is sent',
    message:
      'There is no account, advertising, tracking or crash reporting. The app never connects to the internet, and asks for no permission.',
  },
  backup: {
    title: 'No backup',
    message:
      'The app asks your phone to leave its data out of backups and transfers. If this phone is lost, reset or replaced, or the app is removed, the history is gone.',
  },
  access: {
    title: 'Who can see it',
    message:
      'Anyone who can unlock this phone. The app has no lock or encryption of its own, so use a screen lock. A first name or initials are enough for a person.',
  },
  deletion: {
    title: 'Deleting',
    message:
      'You can delete an entry, a goal or a person at any time. Delete all data, in Settings, removes everything. Archiving a person deletes nothing.',
  },
} as const;

export const wipe = {
  action: 'Delete all data',
  title: 'Delete all data?',
  message:
    'This removes {{people}}, {{entries}} and {{goals}}, and resets your settings. It cannot be undone.',
  uncountedMessage:
    'This removes every person, entry and goal, and resets your settings. It cannot be undone.',
  keyword: 'DELETE',
  prompt: 'Type DELETE to confirm',
  mismatch: 'Type only DELETE, in capitals.',
} as const;
