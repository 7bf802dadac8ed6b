export const board = {
  goals: 'Goals',
  history: 'History',
  starsToday: 'Stars today',
  addStar: 'Add star',
  addStarLabel: 'Add star for {{name}}, today {{count}}',
  logSetback: 'Log setback',
  logSetbackLabel: 'Log setback for {{name}}, today {{count}}',
  logHiddenSetbackLabel: 'Log setback for {{name}}',
  setGoal: 'Set a goal',
  setGoalDetail: 'Choose a target and a reward together.',
} as const;

export const undo = {
  action: 'Undo',
  star: 'Star for {{name}}',
  setback: 'Setback for {{name}}',
  hiddenSetback: 'Logged',
} as const;

export const celebration = {
  headline: 'You did it, {{name}}.',
  overline: '{{title}} · {{target}} / {{target}} · Achieved',
  announcement: 'Goal achieved: {{names}}',
} as const;
