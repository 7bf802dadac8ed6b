import type * as en from '../en/behaviors';
import type { Messages } from '../messages';

export const behaviors: Messages<typeof en.behaviors> = {
  title: 'Conductas de {{name}}',
  intro:
    'Cada una es un botón en el tablero de {{name}} y tiene sus propias cifras en el Historial.',
  link: 'Conductas',
  linkDetail: 'Indica por qué se da una estrella',
  section: { star: 'Cuenta como estrella', setback: 'Cuenta como tropiezo' },
  add: 'Añadir conducta',
  addLabel: 'Añadir conducta: {{section}}',
  addSuggestion: 'Añadir sugerencia: {{name}}',
  added: 'Se ha añadido «{{name}}».',
  reorder: 'Ordenar',
  reorderLabel: 'Ordenar: {{section}}',
  endReorder: 'Listo',
  endReorderLabel: 'Listo, dejar de ordenar: {{section}}',
  moveUp: 'Subir: {{name}}',
  moveDown: 'Bajar: {{name}}',
  moved: '«{{name}}» es ahora la número {{position}}.',
  edit: 'Editar conducta',
  kind: '¿Cómo cuenta?',
  name: 'Nombre',
  nameHint: {
    star: 'Nombra algo que puedas ver, como «Espera».',
    setback: 'Nombra algo que puedas ver, como «Se escapa».',
  },
  nameRequired: 'Escribe un nombre.',
  nameDuplicate: 'Ya hay una conducta con este nombre.',
  emoji: 'Imagen (opcional)',
  conflict: {
    title_one: '¿Añadirla para {{count}} persona?',
    title_other: '¿Añadirla para {{count}} personas?',
    full_one: '{{names}} no tiene sitio para otra conducta de este tipo.',
    full_other: '{{names}} no tienen sitio para otra conducta de este tipo.',
    duplicate_one: '{{names}} ya tiene una conducta con este nombre.',
    duplicate_other: '{{names}} ya tienen una conducta con este nombre.',
    confirm: 'Añadir',
  },
  remove: {
    action: 'Quitar conducta',
    title: '¿Quitar esta conducta?',
    message:
      '«{{name}}» se quitará del tablero. Sus registros conservan el nombre en el Historial.',
  },
  common: {
    brushesTeeth: 'Se lava los dientes',
    getsDressed: 'Se viste',
    shares: 'Comparte',
    tidiesUp: 'Recoge',
    waits: 'Espera',
    asksForBreak: 'Pide un descanso',
    finishesTask: 'Termina una tarea',
  },
};
