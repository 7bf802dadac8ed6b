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
  privacy:
    'Everything stays on this phone. Nothing is collected, sold or shared. There is no backup, so if this phone is lost or replaced, the history goes with it.',
  version: 'Starnook {{version}}',
} as const;

export const archive = {
  title: 'Archived people',
  restore: 'Restore',
  restoreLabel: 'Restore {{name}}',
  detail: 'Restoring brings a person back to the list with all their history.',
  empty: {
    title: 'No one is archived',
    message:
      'To hide someone and keep their history, press and hold their card and choose Archive.',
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
