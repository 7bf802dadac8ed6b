import type * as en from '../en/errors';
import type { Messages } from '../messages';

export const errors: Messages<typeof en.errors> = {
  announcement: '{{title}}. {{message}}',
  notSaved: {
    storage: 'No se ha guardado. Comprueba que tu teléfono tenga espacio y vuelve a intentarlo.',
    damage: 'No se ha guardado. Tus datos están dañados: elige «Recuperar» arriba.',
    unknown: 'No se ha guardado. Vuelve a intentarlo.',
  },
  notDeleted: {
    storage:
      'No se ha eliminado nada. Comprueba que tu teléfono tenga espacio y vuelve a intentarlo.',
    damage: 'No se ha eliminado nada. Tus datos están dañados: elige «Recuperar» arriba.',
    unknown: 'No se ha eliminado nada. Vuelve a intentarlo.',
  },
  load: {
    title: 'No se ha podido cargar',
    message: 'No se ha eliminado nada. Vuelve a intentarlo.',
    damage: 'Tus datos están dañados. «Recuperar» conserva todo lo que aún se puede leer.',
  },
  render: {
    title: 'No se ha podido mostrar esta pantalla',
    message: 'Todo lo que guardaste sigue en este teléfono. Vuelve a intentarlo.',
  },
  startup: {
    title: 'No se han podido abrir tus datos',
    storage:
      'No se ha eliminado ni restablecido nada. Comprueba que tu teléfono tenga espacio y vuelve a intentarlo.',
    unknown: 'No se ha eliminado ni restablecido nada. Vuelve a intentarlo.',
  },
  unsupportedSchema: {
    title: 'Actualiza Starnook para continuar',
    message:
      'Tus datos se guardaron con una versión más reciente de la app. No han cambiado. Instala la actualización y vuelve a intentarlo.',
  },
  retryFailed: {
    storage: 'Siguen sin abrirse. Libera espacio en tu teléfono y vuelve a intentarlo.',
    damage: 'Tus datos siguen dañados.',
    unknown: 'Siguen sin abrirse. Actualiza la app o reinicia tu teléfono y vuelve a intentarlo.',
  },
  advice: {
    storage: 'Comprueba que tu teléfono tenga espacio y vuelve a intentarlo.',
    damage: 'Tus datos están dañados.',
    unknown: 'Vuelve a intentarlo.',
  },
  write: {
    star_one: 'No se ha guardado una estrella para {{names}}.',
    star_other: 'No se han guardado {{count, number}} estrellas para {{names}}.',
    setback_one: 'No se ha guardado un tropiezo de {{names}}.',
    setback_other: 'No se han guardado {{count, number}} tropiezos de {{names}}.',
    hiddenEntry: 'No se ha guardado un registro de {{names}}.',
    undo_one:
      'No se ha podido deshacer. El registro de {{names}} sigue en el Historial, donde puedes eliminarlo.',
    undo_other:
      'No se ha podido deshacer. Los registros de {{names}} siguen en el Historial, donde puedes eliminarlos.',
    restartGoal_one: 'No se ha repetido la meta de {{names}}.',
    restartGoal_other: 'No se han repetido las metas de {{names}}.',
    archivePerson_one: 'No se ha archivado a {{names}}.',
    archivePerson_other: 'No se ha archivado a {{names}}.',
    restorePerson: 'No se ha restaurado a {{names}}.',
    movePerson: 'No se ha movido a {{names}}.',
    changeSettings: 'No se ha guardado el ajuste.',
  },
};

export const recovery: Messages<typeof en.recovery> = {
  action: 'Recuperar',
  title: 'Tus datos están dañados',
  message: '«Recuperar» conserva todo lo que aún se puede leer y te muestra el resultado.',
  pending: 'Recuperando tus datos. Puede tardar unos minutos: deja la app abierta.',
  notNow: 'Ahora no',
  failed: {
    storage:
      'La recuperación no ha terminado y no se ha perdido nada. Libera espacio y vuelve a intentarlo.',
    damage: 'No se han podido recuperar tus datos. No han cambiado.',
    unknown: 'La recuperación no ha terminado y no se ha perdido nada. Vuelve a intentarlo.',
  },
  complete: {
    title: 'Datos recuperados',
    message: 'Se ha podido leer todo. Starnook tiene ahora:',
  },
  partial: {
    title: 'Datos recuperados en parte',
    message: 'Falta una parte que no se ha podido leer. Starnook tiene ahora:',
  },
  unnamedPeople_one:
    'No se ha podido leer {{count, number}} nombre. Esa persona aparece como #1. Edítala para indicar de nuevo su nombre y sus opciones.',
  unnamedPeople_other:
    'No se han podido leer {{count, number}} nombres. Esas personas aparecen como #1, #2, etc. Edítalas para indicar de nuevo sus nombres y opciones.',
  continue: 'Continuar',
};
