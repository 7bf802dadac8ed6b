import type * as en from '../en/board';
import type { Messages } from '../messages';

export const board: Messages<typeof en.board> = {
  goals: 'Ziele',
  history: 'Verlauf',
  note: 'Notiz',
  starsToday: 'Sterne heute',
  figureLabel: '{{title}}: {{value}}',
  addStar: 'Stern geben',
  addStarLabel: 'Stern geben für {{name}}, heute {{count}}',
  logSetback: 'Ausrutscher notieren',
  logSetbackLabel: 'Ausrutscher notieren für {{name}}, heute {{count}}',
  logHiddenSetbackLabel: 'Ausrutscher notieren für {{name}}',
  behaviorLabel: {
    star: 'Stern geben für {{name}}: {{behavior}}, heute {{count}}',
    setback: 'Ausrutscher notieren für {{name}}: {{behavior}}, heute {{count}}',
    hiddenSetback: 'Ausrutscher notieren für {{name}}: {{behavior}}',
    numberedSetback: 'Ausrutscher notieren für {{name}}: {{behavior}}, Nummer {{position}}',
  },
  setGoal: 'Ziel festlegen',
  setGoalDetail: 'Wählt zusammen ein Ziel und eine Belohnung.',
  reward: {
    remaining_one: 'Noch {{count}} Stern',
    remaining_other: 'Noch {{count}} Sterne',
    atTarget_one: 'Bei {{count}} Stern: {{reward}}',
    atTarget_other: 'Bei {{count}} Sternen: {{reward}}',
    changeHint: 'Ändert die Belohnung',
  },
};

export const undo: Messages<typeof en.undo> = {
  action: 'Rückgängig',
  star: 'Stern für {{name}}',
  setback: 'Ausrutscher von {{name}}',
  hiddenSetback: 'Notiert',
  group: {
    star_one: 'Stern für {{count}} Person',
    star_other: 'Stern für {{count}} Personen',
    setback_one: 'Ausrutscher von {{count}} Person',
    setback_other: 'Ausrutscher von {{count}} Personen',
  },
  withBehavior: {
    star: 'Stern für {{name}}: {{behavior}}',
    setback: 'Ausrutscher von {{name}}: {{behavior}}',
  },
};

export const celebration: Messages<typeof en.celebration> = {
  headline: 'Geschafft, {{name}}.',
  overline: '{{title}} · {{target}}\u00a0/\u00a0{{target}}\u00a0·\u00a0Geschafft',
  earned: 'Verdient',
  earnedReward: 'Verdient: {{reward}}',
  announcement: {
    achieved: 'Ziel geschafft: {{names}}',
    milestone: 'Kleine Belohnung verdient: {{names}}',
  },
};
