import type * as en from '../en/form';
import type { Messages } from '../messages';

export const form: Messages<typeof en.form> = {
  counter: '{{length}} / {{maxLength}}',
  counterOverflow: '{{maxLength}}+ / {{maxLength}}',
  tooLong: 'Usa {{maxLength}} caracteres como máximo.',
  invalid: 'Corrige el campo marcado y vuelve a guardar.',
  forPeople: 'Para {{names}}',
  editItem: 'Editar {{name}}',
  listFull: 'En esta lista caben {{maxCount}}. Quita algo para añadir más.',
  remove: 'Quitar',
  off: 'No',
  emoji: {
    none: 'Sin emoji',
    type: 'Escribir un emoji',
    typed: 'Tu propio emoji',
    notOneEmoji: 'Escribe un solo emoji o deja el campo vacío.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has introducido no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
