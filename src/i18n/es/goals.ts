import type * as en from '../en/goals';
import type { Messages } from '../messages';

export const goals: Messages<typeof en.goals> = {
  title: 'Metas de {{name}}',
  progress_one: '{{progress}} / {{count}} estrella',
  progress_other: '{{progress}} / {{count}} estrellas',
  progressLabel_one: '{{title}}, {{progress}} de {{count}} estrella',
  progressLabel_other: '{{title}}, {{progress}} de {{count}} estrellas',
  status: { active: 'Activa', achieved: 'Lograda', abandoned: 'Finalizada' },
  repeatedStatus: '{{status}} ×{{count}}',
  workingFor: 'Para conseguir',
  everyStars: 'Cada {{interval}} estrellas',
  rewardLabel: '{{caption}}: {{reward}}',
  rewardHeading: {
    main_one: 'Premio',
    main_other: 'Premios',
    milestone_one: 'Premio pequeño',
    milestone_other: 'Premios pequeños',
  },
  repeatCount: '×{{goalCount}}',
  since: 'Desde el {{date}}',
  sinceToday: 'Desde hoy',
  past: 'Metas anteriores',
  new: 'Nueva meta',
  edit: 'Editar meta',
  startAgain: 'Repetir',
  noActiveGoal:
    'No hay ninguna meta activa. Empieza una nueva o toca una anterior para volver a usarla.',
  empty: {
    title: 'Aún no hay metas',
    message: 'Una meta es un número de estrellas por ganar, con un premio al final.',
  },
  end: {
    action: 'Finalizar meta',
    title: '¿Finalizar esta meta?',
    message:
      '«{{title}}» quedará finalizada con {{progress}}. Sus estrellas siguen en el Historial.',
  },
  reuse: 'Volver a usar',
  reuseDetail: 'Empieza una meta nueva con estos datos',
  remove: {
    detail: 'Las estrellas siguen en el Historial',
    title_one: '¿Eliminar esta meta?',
    title_other: '¿Eliminar estas {{count}} metas?',
    message:
      '«{{title}}» se quitará de las metas anteriores. Las estrellas siguen en el Historial.',
  },
};

export const goalEdit: Messages<typeof en.goalEdit> = {
  title: 'Título',
  titleRequired: 'Escribe un título.',
  target: 'Estrellas por ganar',
  targetOutOfRange: 'Escribe un número entero del {{min}} al {{max}}.',
  decreaseTarget: 'Menos estrellas',
  increaseTarget: 'Más estrellas',
  targetPresets: 'Cantidades habituales',
  rewardText: { main: 'Premio (opcional)', milestone: 'Premio pequeño' },
  rewardEmoji: { main: 'Imagen del premio (opcional)', milestone: 'Imagen del premio pequeño' },
  milestone: {
    interval: 'Estrellas para un premio pequeño (opcional)',
    none: 'No, sin premio pequeño',
    hint: 'Algo que conseguir de camino a la meta.',
    intervalHint: 'Se consigue cada {{interval}} estrellas, de camino a la meta.',
  },
  description: '¿Cómo se gana una estrella? (opcional)',
  descriptionHint: 'Nombra algo que puedas ver y elige el premio de común acuerdo.',
  save: 'Guardar meta',
  replace: {
    title_one: '¿Sustituir la meta activa?',
    title_other: '¿Sustituir {{count}} metas activas?',
    message_one: 'La meta «{{title}}» de {{names}} quedará finalizada. La nueva empieza en 0.',
    message_other: 'Las metas de {{names}} quedarán finalizadas. La nueva empieza en 0.',
    confirm: 'Sustituir',
  },
  achieve: {
    title: '¿Dar la meta por lograda?',
    message: 'Esta meta ya tiene {{stars}}, así que con un objetivo de {{target}} queda lograda.',
    confirm: 'Dar por lograda',
  },
};

export const rewards: Messages<typeof en.rewards> = {
  choose: { main: 'Elige un premio', milestone: 'Elige un premio pequeño' },
  addHint: 'Toca «Editar premios» para añadir opciones.',
  editList: 'Editar premios',
  title: 'Premios de {{name}}',
  intro: '{{name}} puede elegir uno de estos tocando el premio en el tablero.',
  add: 'Añadir premio',
  edit: 'Editar premio',
  pictureOnly: 'Solo imagen',
  editPictureOnly: 'Editar {{emoji}}, solo imagen',
  editorHint: 'Ponle un nombre, una imagen o las dos cosas.',
  text: 'Nombre',
  emoji: 'Imagen',
  required: 'Escribe un premio o elige una imagen.',
  duplicate: 'Este premio ya está en la lista.',
  remove: {
    action: 'Quitar premio',
    title: '¿Quitar este premio?',
    message: 'Se quitará de la lista. Una meta que ya lo tenga lo conserva.',
  },
};
