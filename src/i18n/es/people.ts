import type * as en from '../en/people';
import type { Messages } from '../messages';

export const welcome: Messages<typeof en.welcome> = {
  headline: 'Fíjate en los\nbuenos momentos.',
  star: {
    title: 'Un toque, una estrella',
    detail: 'Con un sonido suave y una lluvia de estrellas.',
  },
  goal: { title: 'Avanza hacia un premio', detail: 'Los tropiezos nunca restan progreso.' },
  privacy: {
    title: 'Se queda en este teléfono',
    detail: 'Sin cuenta, sin internet y sin compartir nada.',
  },
};

export const people: Messages<typeof en.people> = {
  title: 'Personas',
  add: 'Añadir persona',
  streak_one: 'Racha: {{count, number}} día',
  streak_other: 'Racha: {{count, number}} días',
  noStreak: 'Sin racha',
  cardHint: 'Abre el tablero',
  listHint: 'Mantén pulsada una tarjeta para editarla, moverla o archivarla.',
  search: {
    label: 'Buscar personas',
    open: 'Buscar',
    close: 'Cerrar búsqueda',
    clear: 'Borrar búsqueda',
    emptyTitle: 'Nadie se llama así',
    emptyMessage: 'Revisa cómo lo has escrito o borra la búsqueda.',
    archived_one: '{{names}} está en el archivo',
    archived_other: '{{names}} están en el archivo',
    archivedMessage: 'Para restaurar a alguien, ve a «Personas archivadas».',
  },
  allArchived: {
    title: 'Todo el mundo está en el archivo',
    message: 'Restaura a alguien o añade otra persona.',
  },
  actions: {
    open: 'Más acciones',
    edit: 'Editar',
    editDetail: 'Nombre, color, avatar y opciones',
    behaviors: 'Conductas',
    behaviorsDetail: 'Botones de un toque para el tablero',
    moveUp: 'Subir',
    moveDown: 'Bajar',
    position: '{{position, number}} de {{total, number}} en la lista',
    archive: 'Archivar',
    archiveDetail: 'Ocultar a {{name}} y conservar su historial',
    deleteDetail: 'Eliminar a {{name}} y todo su historial',
    deleteTitle: '¿Eliminar a {{name}}?',
    deleteMessage: 'Esto elimina a {{name}}, con {{entries}} y {{goals}}. No se puede deshacer.',
    uncountedDeleteMessage:
      'Esto elimina a {{name}}, sus registros y sus metas. No se puede deshacer.',
  },
};

export const selection: Messages<typeof en.selection> = {
  start: 'Elegir',
  stop: 'Dejar de elegir',
  title: 'Selección: {{count, number}}',
  selectAll: 'Todas',
  selectNone: 'Ninguna',
  hint: 'Toca a las personas que quieras elegir.',
  addStar_one: 'Dar estrella a {{count, number}} persona',
  addStar_other: 'Dar estrella a {{count, number}} personas',
  addBehaviorStar_one: '{{behavior}}, estrella para {{count, number}} persona',
  addBehaviorStar_other: '{{behavior}}, estrella para {{count, number}} personas',
  noSharedBehavior: 'Aquí aparecen las conductas en común.',
  more: 'Más',
  setGoal: 'Fijar meta',
  setGoalDetail: 'La misma meta para cada persona',
  addBehavior: 'Añadir conducta',
  addBehaviorDetail: 'La misma conducta para cada persona',
  options: 'Opciones',
  optionsDetail: 'Solo estrellas, Silencio y días de racha',
  saveAsGroup: 'Guardar como grupo',
  saveAsGroupDetail: 'Vuelve a estas personas con un toque',
  changeGroups: 'Cambiar grupos',
  changeGroupsDetail: 'Añadir a un grupo o quitar de uno',
  archiveDetail: 'Ocultar y conservar el historial',
  archiveTitle_one: '¿Archivar a {{count, number}} persona?',
  archiveTitle_other: '¿Archivar a {{count, number}} personas?',
  archiveMessage:
    'Esto oculta a {{names}} y conserva su historial. Para restaurar a alguien, ve a Ajustes.',
};

export const groups: Messages<typeof en.groups> = {
  title: 'Grupos',
  all: 'Todas',
  editAll: 'Editar grupos',
  edit: 'Editar grupo',
  listDetail: 'Elige uno para renombrarlo, cambiarlo o eliminarlo.',
  name: 'Nombre del grupo',
  namePlaceholder: 'Mesa roja',
  nameRequired: 'Escribe un nombre para el grupo.',
  save: 'Guardar grupo',
  members: 'En este grupo: {{count, number}}',
  noActiveMember: 'Sin miembros activos',
  archivedMembers_one: '{{count, number}} persona archivada también sigue en este grupo.',
  archivedMembers_other: '{{count, number}} personas archivadas también siguen en este grupo.',
  delete: 'Eliminar grupo',
  deleteTitle: '¿Eliminar «{{name}}»?',
  deleteMessage: 'Solo se elimina el grupo. Sus personas y su historial se conservan.',
};

export const recentStars: Messages<typeof en.recentStars> = {
  open: '7 días',
  title: 'Últimos 7 días',
  everyone: 'Todo el mundo',
  scope: '{{groupName}} · {{dates}}',
  headline_one: '{{count, number}} de {{total, number}} no ha tenido estrellas en estos 7 días.',
  headline_other: '{{count, number}} de {{total, number}} no han tenido estrellas en estos 7 días.',
  everyoneStarred: 'Todo el mundo ha tenido una estrella en estos 7 días.',
  order: 'Más tiempo sin estrella primero',
  lastStar: {
    never: 'Aún sin estrellas',
    today: 'Última: hoy',
    yesterday: 'Última: ayer',
    daysAgo_one: 'Última: hace {{count, number}} día',
    daysAgo_other: 'Última: hace {{count, number}} días',
  },
  total_one: '{{count, number}} estrella en 7 días para {{name}}',
  total_other: '{{count, number}} estrellas en 7 días para {{name}}',
  dayCount: '{{weekday}}: {{starCount, number}}',
};

export const archivedPeople: Messages<typeof en.archivedPeople> = {
  title: 'Personas archivadas',
  restore: 'Restaurar',
  restoreLabel: 'Restaurar a {{name}}',
  deleteLabel: 'Eliminar a {{name}}',
  detail: 'Al restaurar a una persona, vuelve a la lista con todo su historial.',
  empty: {
    title: 'No hay nadie en el archivo',
    message:
      'Para ocultar a alguien y conservar su historial, mantén pulsada su tarjeta y elige «Archivar».',
  },
};
