export const errors = {
  announcement: '{{title}}. {{message}}',
  notSaved: {
    storage: 'This was not saved. Check that your phone has free space, then try again.',
    damage: 'This was not saved. Your data is damaged: choose Recover at the top.',
    unknown: 'This was not saved. Try again.',
  },
  notDeleted: {
    storage: 'Nothing was deleted. Check that your phone has free space, then try again.',
    damage: 'Nothing was deleted. Your data is damaged: choose Recover at the top.',
    unknown: 'Nothing was deleted. Try again.',
  },
  load: {
    title: 'This could not be loaded',
    message: 'Nothing has been deleted. Try again.',
    damage: 'Your data is damaged. Recover keeps everything that can still be read.',
  },
  render: {
    title: 'This screen could not be shown',
    message: 'Everything you saved is still on this phone. Try\u00A0again.',
  },
  startup: {
    title: 'Your data could not be opened',
    storage:
      'Nothing has been deleted or reset. Check that your phone has free space, then try again.',
    unknown: 'Nothing has been deleted or reset. Try again.',
  },
  unsupportedSchema: {
    title: 'Update Starnook to continue',
    message:
      'Your data was saved by a newer version of the app. It has not been changed. Install the update, then try again.',
  },
  retryFailed: {
    storage: 'It still does not open. Free some space on your phone, then try again.',
    damage: 'Your data is still damaged.',
    unknown: 'It still does not open. Update the app or restart your phone, then try again.',
  },
  advice: {
    storage: 'Check that your phone has free space, then try again.',
    damage: 'Your data is damaged.',
    unknown: 'Try again.',
  },
  write: {
    star_one: 'A star for {{names}} was not saved.',
    star_other: '{{count, number}} stars for {{names}} were not saved.',
    setback_one: 'A setback for {{names}} was not saved.',
    setback_other: '{{count, number}} setbacks for {{names}} were not saved.',
    hiddenEntry: 'An entry for {{names}} was not saved.',
    undo_one:
      'Undo was not saved. The entry for {{names}} is still in History, where you can delete it.',
    undo_other:
      'Undo was not saved. The entries for {{names}} are still in History, where you can delete them.',
    restartGoal_one: 'The goal for {{names}} was not started again.',
    restartGoal_other: 'The goals for {{names}} were not started again.',
    archivePerson_one: '{{names}} was not archived.',
    archivePerson_other: '{{names}} were not archived.',
    restorePerson: '{{names}} was not restored.',
    movePerson: '{{names}} was not moved.',
    changeSettings: 'The setting was not saved.',
  },
} as const;

export const recovery = {
  action: 'Recover',
  title: 'Your data is damaged',
  message: 'Recover keeps everything that can still be read, and tells you what it found.',
  pending: 'Recovering your data. This can take a few minutes, so keep the app open.',
  notNow: 'Not now',
  failed: {
    storage: 'Recover did not finish, and nothing was lost. Free some space, then try again.',
    damage: 'Your data could not be recovered. It has not been changed.',
    unknown: 'Recover did not finish, and nothing was lost. Try again.',
  },
  complete: {
    title: 'Your data is recovered',
    message: 'Everything could be read. Starnook now holds:',
  },
  partial: {
    title: 'Your data is partly recovered',
    message: 'Some of it could not be read and is missing. Starnook now holds:',
  },
  unnamedPeople_one:
    '{{count, number}} name could not be read. That person is listed as #1. Edit them to set their name and options again.',
  unnamedPeople_other:
    '{{count, number}} names could not be read. Those people are listed as #1, #2 and so on. Edit them to set their names and options again.',
  continue: 'Continue',
} as const;
