export const form = {
  counter: '{{length}} / {{maxLength}}',
  counterOverflow: '{{maxLength}}+ / {{maxLength}}',
  tooLong: 'Use {{maxLength}} characters or fewer.',
  invalid: 'Correct the marked field, then save again.',
  forPeople: 'For {{names}}',
  editItem: 'Edit {{name}}',
  listFull: 'This list holds up to {{maxCount}}. Remove one to add another.',
  remove: 'Remove',
  off: 'Off',
  emoji: {
    none: 'None',
    type: 'Type an emoji',
    typed: 'Your own emoji',
    notOneEmoji: 'Enter one emoji, or leave this empty.',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
