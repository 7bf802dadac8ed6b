import type * as en from '../en/history';
import type { Messages } from '../messages';

export const history: Messages<typeof en.history> = {
  title: 'Historial de {{name}}',
  range: 'Periodo',
  earlier: 'Periodo anterior',
  later: 'Periodo siguiente',
  today: 'Hoy',
  yesterday: 'Ayer',
  noEntries: 'Sin registros',
  counts: '{{stars}} · {{setbacks}}',
  countsLabel: '{{stars}}, {{setbacks}}, balance {{net}}',
  dayLabel: '{{day}}: {{figures}}',
  editHint: 'Editar o eliminar',
  chart: {
    label: 'Gráfico de estrellas y tropiezos por día, {{dates}}: {{figures}}',
    empty: 'No hay registros en este periodo',
    emptyHint: 'Da una estrella en el tablero o abre un día para añadir un registro olvidado.',
    cutBar: {
      star: 'La barra con un corte está acortada: tiene {{total, number}} estrellas.',
      setback: 'La barra con un corte está acortada: tiene {{total, number}} tropiezos.',
    },
    net: { marks: 'Balance', line: 'Balance, media de 7 días' },
    dayWithAverage:
      '{{day}}: {{figures}}. Media de 7 días: {{average, number(maximumFractionDigits: 1)}}.',
    event: '{{date}}: {{text}}',
    goalChange_one: '{{date}}: empezó «{{title}}», {{count, number}} estrella',
    goalChange_other: '{{date}}: empezó «{{title}}», {{count, number}} estrellas',
    showAllMarkers: 'Mostrar las {{markerCount, number}} fechas',
  },
  currentStreak: 'Racha actual',
  bestStreak: 'Mejor racha',
  streakRule: 'Una racha son días seguidos con más estrellas que tropiezos.',
  streakRuleWithSkips:
    'Una racha son días seguidos con más estrellas que tropiezos. Estos días se saltan si no tienen registros: {{weekdays}}.',
  entry: {
    title: { star: 'Estrella, {{time}}', setback: 'Tropiezo, {{time}}' },
    titleWithoutTime: { star: 'Estrella, sin hora', setback: 'Tropiezo, sin hora' },
    behavior: 'Conducta',
    noBehavior: 'Sin conducta',
    removedBehavior: '{{name}} (quitada)',
    delete: 'Eliminar registro',
    deleteTitle: '¿Eliminar este registro?',
    deleteMessage: {
      star: 'Estrella del {{date}} ({{time}}). No se puede deshacer.',
      setback: 'Tropiezo del {{date}} ({{time}}). No se puede deshacer.',
    },
    deleteMessageWithoutTime: {
      star: 'Estrella del {{date}}. No se puede deshacer.',
      setback: 'Tropiezo del {{date}}. No se puede deshacer.',
    },
    loadFailed: 'No se han podido cargar estos registros.',
  },
};

export const dayEvent: Messages<typeof en.dayEvent> = {
  add: 'Añadir evento',
  addLabel: 'Añadir evento, {{day}}',
  edit: 'Editar evento',
  label: 'Evento: {{text}}',
  count_one: '{{count, number}} evento',
  count_other: '{{count, number}} eventos',
  text: 'Evento',
  hint: 'Por ejemplo, «Cambió de escuela». Aparece en el gráfico y en el resumen.',
  required: 'Escribe qué pasó este día.',
  delete: 'Eliminar evento',
  deleteTitle: '¿Eliminar este evento?',
  deleteMessage: '«{{text}}», del {{date}}. No se puede deshacer.',
};

export const missedEntry: Messages<typeof en.missedEntry> = {
  title: 'Añadir registro olvidado',
  openLabel: 'Añadir registro olvidado, {{day}}',
  kind: 'Tipo',
  time: 'Hora',
  timeNotKnown: 'Sin hora',
  setTime: 'Indicar hora',
  timeNotKnownHint: 'Cuenta para el día, pero no para la hora del día.',
  hour: { label: 'Hora', decrease: 'Una hora antes', increase: 'Una hora después' },
  minute: { label: 'Minutos', decrease: 'Minutos antes', increase: 'Minutos después' },
  inFuture: 'Esa hora aún no ha llegado. Elige una anterior.',
  goal: {
    joins: 'Esta estrella contará para «{{title}}».',
    tooEarly: 'Esta estrella no contará para «{{title}}», que empezó después.',
    needsTime:
      'Esta estrella solo contará para «{{title}}» si indicas una hora posterior al inicio de la meta.',
  },
  note: 'Nota (opcional)',
  save: 'Añadir registro',
};
