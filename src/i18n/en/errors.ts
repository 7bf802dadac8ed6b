export const errors = {
  notSaved: {
    storage: 'This was not saved. Check that your phone has free space, then try again.',
    damage: 'This was not saved, because your data is damaged.',
    unknown: 'This was not saved. Try again.',
  },
  notDeleted: {
    storage: 'Nothing was deleted. Check that your phone has free space, then try again.',
    damage: 'Nothing was deleted, because your data is damaged.',
    unknown: 'Nothing was deleted. Try again.',
  },
  load: {
    title: 'This could not be loaded',
    message: 'Nothing has been deleted. Try again.',
  },
  render: {
    title: 'This screen could not be shown',
    message: 'Everything you saved is still on this phone. Try again.',
  },
  startup: {
    unreadable: {
      title: 'Your data could not be opened',
      message:
        'Nothing has been deleted or reset. Check that your phone has free space, then try again.',
    },
    unsupportedSchema: {
      title: 'Update Starnook to continue',
      message:
        'Your data was saved by a newer version of the app. It has not been changed. Install the update, then try again.',
    },
    stillUnreadable:
      'It still does not open, and nothing has been deleted. Check that your phone has free space, restart it and try again. If that does not help, you can delete all data and start afresh.',
  },
  write: {
    advice: 'Check that your phone has free space, then try again.',
    star_one: 'A star for {{names}} was not saved.',
    star_other: '{{count}} stars for {{names}} were not saved.',
    setback_one: 'A setback for {{names}} was not saved.',
    setback_other: '{{count}} setbacks for {{names}} were not saved.',
    undo: 'Undo was not saved. The entry for {{names}} is still in History, where you can delete it.',
    restartGoal: 'The goal for {{names}} was not started again.',
    archivePerson: '{{names}} was not archived.',
    restorePerson: '{{names}} was not restored.',
    movePerson: '{{names}} was not moved.',
    changeSettings: 'The setting was not saved.',
    vacuum:
      'Your change was saved, but traces of the old text may stay on this phone until you next delete or edit something.',
  },
} as const;
