import type * as en from '../en/personEdit';
import type { Messages } from '../messages';

export const personEdit: Messages<typeof en.personEdit> = {
  editTitle: 'Editar persona',
  name: 'Nombre',
  nameRequired: 'Escribe un nombre.',
  color: 'Color',
  colors: {
    violet: 'Violeta',
    sky: 'Celeste',
    teal: 'Turquesa',
    green: 'Verde',
    amber: 'Ámbar',
    orange: 'Naranja',
    pink: 'Rosa',
    slate: 'Gris',
  },
  avatar: 'Avatar (opcional)',
  saveAndAddAnother: 'Guardar y añadir otra',
  added: 'Se ha añadido a {{name}}.',
  joinsGroup: 'Se une al grupo «{{group}}».',
  options: {
    title: 'Opciones',
    detail: 'Solo estrellas, silencio, días, ficha',
    hideSetbacks: 'Solo estrellas',
    hideSetbacksDetail: 'Los tropiezos se anotan sin sonido y solo aparecen en el Historial.',
    isFeedbackMuted: 'Silencio',
    isFeedbackMutedDetail: 'Sin sonido ni vibración. Las estrellas aparecen sin moverse.',
    streakWeekdays: 'Días que cuentan',
    streakWeekdaysDetail: 'Una racha se salta los demás días si no tienen registros.',
    streakWeekdaysRequired: 'Elige al menos un día.',
    tokenEmoji: 'Ficha',
    tokenEmojiDetail: 'La imagen que llena una meta en el tablero.',
    ownToken: 'Ficha propia',
  },
};

export const peopleOptions: Messages<typeof en.peopleOptions> = {
  intro: 'Lo que cambies aquí se aplica a todas estas personas. Lo demás queda igual.',
  partlyOn: 'Activado para {{enabledCount}} de {{personCount}} personas.',
  differs: 'Varía según la persona.',
  newValue: { streakWeekdays: 'Días nuevos', tokenEmoji: 'Ficha nueva' },
  choice: { keep: 'Dejar', change: 'Cambiar', off: 'No', on: 'Sí' },
  choiceLabel: {
    keep: '{{option}}: dejar como está',
    change: '{{option}}: cambiar para toda la selección',
    off: '{{option}}: no, para toda la selección',
    on: '{{option}}: sí, para toda la selección',
  },
};
