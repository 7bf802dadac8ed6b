import type * as en from '../en/board';
import type { Messages } from '../messages';

export const board: Messages<typeof en.board> = {
  goals: 'Metas',
  history: 'Historial',
  note: 'Nota',
  starsToday: 'Estrellas hoy',
  figureLabel: '{{title}}: {{value}}',
  addStar: 'Dar estrella',
  addStarLabel: 'Dar estrella a {{name}}, hoy {{count}}',
  logSetback: 'Anotar tropiezo',
  logSetbackLabel: 'Anotar tropiezo de {{name}}, hoy {{count}}',
  logHiddenSetbackLabel: 'Anotar tropiezo de {{name}}',
  behaviorLabel: {
    star: 'Dar estrella a {{name}}: {{behavior}}, hoy {{count}}',
    setback: 'Anotar tropiezo de {{name}}: {{behavior}}, hoy {{count}}',
    hiddenSetback: 'Anotar tropiezo de {{name}}: {{behavior}}',
    numberedSetback: 'Anotar tropiezo de {{name}}: {{behavior}}, número {{position}}',
  },
  setGoal: 'Fijar una meta',
  setGoalDetail: 'Una meta y un premio, de común acuerdo.',
  reward: {
    remaining_one: 'Falta {{count}} estrella',
    remaining_other: 'Faltan {{count}} estrellas',
    atTarget_one: 'Con {{count}} estrella: {{reward}}',
    atTarget_other: 'Con {{count}} estrellas: {{reward}}',
    changeHint: 'Cambia el premio',
  },
};

export const undo: Messages<typeof en.undo> = {
  action: 'Deshacer',
  star: 'Estrella para {{name}}',
  setback: 'Tropiezo de {{name}}',
  hiddenSetback: 'Anotado',
  group: {
    star_one: 'Estrella para {{count}} persona',
    star_other: 'Estrella para {{count}} personas',
    setback_one: 'Tropiezo de {{count}} persona',
    setback_other: 'Tropiezo de {{count}} personas',
  },
  withBehavior: {
    star: 'Estrella para {{name}}: {{behavior}}',
    setback: 'Tropiezo de {{name}}: {{behavior}}',
  },
};

export const celebration: Messages<typeof en.celebration> = {
  headline: 'Lo has logrado, {{name}}.',
  overline: '{{title}} · {{target}}\u00a0/\u00a0{{target}}\u00a0·\u00a0Lograda',
  earned: 'Conseguido',
  earnedReward: 'Conseguido: {{reward}}',
  announcement: {
    achieved: 'Meta lograda: {{names}}',
    milestone: 'Premio pequeño conseguido: {{names}}',
  },
};
