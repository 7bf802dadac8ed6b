import type { translation as en } from '../en/translation';
import type { PartialMessages } from '../messages';

/** Only the messages whose American spelling differs. The others come from `en`. */
export const translation: PartialMessages<typeof en> = {
  behaviors: {
    title: '{{name}}’s behaviors',
    link: 'Behaviors',
    add: 'Add behavior',
    addLabel: 'Add behavior: {{section}}',
    edit: 'Edit behavior',
    nameDuplicate: 'There is already a behavior with this name.',
    conflict: {
      full_one: '{{names}} has no room for another behavior of this kind.',
      full_other: '{{names}} have no room for another behavior of this kind.',
      duplicate_one: '{{names}} already has a behavior with this name.',
      duplicate_other: '{{names}} already have a behavior with this name.',
    },
    remove: {
      action: 'Remove behavior',
      title: 'Remove this behavior?',
    },
  },
  history: {
    entry: {
      behavior: 'Behavior',
      noBehavior: 'No behavior',
    },
  },
  people: {
    actions: {
      editDetail: 'Name, color, avatar and options',
      behaviors: 'Behaviors',
    },
  },
  selection: {
    noSharedBehavior: 'Shared behaviors appear here.',
    addBehavior: 'Add behavior',
    addBehaviorDetail: 'The same behavior for each person',
  },
  personEdit: {
    color: 'Color',
  },
  patterns: {
    detailWithBehaviors: 'Behaviors, time of day and notes',
    behaviors: {
      unassigned: 'No behavior',
    },
    behavior: {
      title: 'Behavior',
      empty: 'Nothing was logged for this behavior in these {{total, number}} days.',
    },
  },
  privacy: {
    stored: {
      message:
        'Only what you enter: people, groups, behaviors, entries and their times, notes, events, goals, rewards and settings. It is kept in the app’s private storage on this phone.',
    },
  },
  settings: {
    palette: 'Colors',
  },
};
