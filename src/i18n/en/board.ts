export const board = {
  goals: 'Goals',
  history: 'History',
  note: 'Note',
  starsToday: 'Stars today',
  figureLabel: '{{title}}: {{value}}',
  addStar: 'Add star',
  addStarLabel: 'Add star for {{name}}, today {{count}}',
  logSetback: 'Log setback',
  logSetbackLabel: 'Log setback for {{name}}, today {{count}}',
  logHiddenSetbackLabel: 'Log setback for {{name}}',
  behaviorLabel: {
    star: 'Add star for {{name}}: {{behavior}}, today {{count}}',
    setback: 'Log setback for {{name}}: {{behavior}}, today {{count}}',
    hiddenSetback: 'Log setback for {{name}}: {{behavior}}',
    numberedSetback: 'Log setback for {{name}}: {{behavior}}, number {{position}}',
  },
  setGoal: 'Set a goal',
  setGoalDetail: 'Choose a target and a reward together.',
  reward: {
    remaining_one: 'In {{count}} more star',
    remaining_other: 'In {{count}} more stars',
    atTarget_one: 'At {{count}} star: {{reward}}',
    atTarget_other: 'At {{count}} stars: {{reward}}',
    changeHint: 'Changes the reward',
  },
} as const;

export const undo = {
  action: 'Undo',
  star: 'Star for {{name}}',
  setback: 'Setback for {{name}}',
  hiddenSetback: 'Logged',
  group: {
    star_one: 'Star for {{count}} person',
    star_other: 'Star for {{count}} people',
    setback_one: 'Setback for {{count}} person',
    setback_other: 'Setback for {{count}} people',
  },
  withBehavior: {
    star: 'Star for {{name}}: {{behavior}}',
    setback: 'Setback for {{name}}: {{behavior}}',
  },
} as const;

export const celebration = {
  headline: 'You did it, {{name}}.',
  overline: '{{title}} · {{target}}\u00a0/\u00a0{{target}}\u00a0·\u00a0Achieved',
  earned: 'Earned',
  earnedReward: 'Earned: {{reward}}',
  announcement: {
    achieved: 'Goal achieved: {{names}}',
    milestone: 'Small reward earned: {{names}}',
  },
} as const;
