import type * as en from '../en/reports';
import type { Messages } from '../messages';

export const patterns: Messages<typeof en.patterns> = {
  title: 'Patrones',
  detail: 'Horas, días de la semana y notas',
  detailWithBehaviors: 'Conductas, horas y notas',
  empty: {
    title: 'No hay registros en este periodo',
    message:
      'Los patrones aparecen cuando hay estrellas o tropiezos. Vuelve atrás para elegir otras fechas.',
  },
  datesAndRecordedDays_one: '{{dates}} · {{count, number}}\u00A0día\u00A0registrado',
  datesAndRecordedDays_other: '{{dates}} · {{count, number}}\u00A0días\u00A0registrados',
  labeledValue: '{{title}}: {{value}}',
  allEntries: 'Todos los registros',
  recordedDays: 'Días registrados',
  recordedDaysValue: '{{recorded, number}} de {{total, number}}',
  starsPerSetback: 'Estrellas por tropiezo',
  noSetbacks: 'No aplica',
  behaviors: {
    caption: 'Media por día registrado, frente a los {{total, number}} días anteriores.',
    unassigned: 'Sin conducta',
    label: '{{name}}: {{average, number}} por día registrado',
    change: {
      up: 'Sube desde {{previous, number}}',
      down: 'Baja desde {{previous, number}}',
      equal: 'Sin cambios',
    },
    added: 'Añadida el {{date}}',
    firstEntry: 'Primer registro el {{date}}',
    removed: 'Quitada el {{date}}',
  },
  behavior: {
    title: 'Conducta',
    owner: {
      star: 'Estrellas de {{name}}',
      setback: 'Tropiezos de {{name}}',
    },
    average: 'Por día registrado',
    notes: 'Notas',
    empty: 'No hay registros de esta conducta en estos {{total, number}} días.',
  },
  comparison: {
    title: 'Frente al periodo anterior',
    average: {
      star: 'Estrellas por día registrado',
      setback: 'Tropiezos por día registrado',
    },
    current: 'Estos {{total, number}} días',
    previous: 'Los {{total, number}} días anteriores',
    missing: 'Para comparar hacen falta {{minimum, number}} días registrados en cada periodo.',
    recordedDays:
      'Días registrados: {{current, number}} en este periodo, {{previous, number}} en el anterior.',
  },
  tapHint: 'Toca una barra para ver sus cifras.',
  notRecorded: 'No registrado',
  days: {
    title: 'Día a día',
    label: {
      star: 'Gráfico de estrellas por día',
      setback: 'Gráfico de tropiezos por día',
    },
    zeroMark: 'Un punto es un día registrado con 0.',
  },
  hours: {
    title: 'Hora del día',
    label: {
      all: 'Gráfico de estrellas y tropiezos por hora',
      star: 'Gráfico de estrellas por hora',
      setback: 'Gráfico de tropiezos por hora',
    },
    unknownTime_one: 'No se incluye {{count, number}} registro porque no se sabe su hora.',
    unknownTime_other: 'No se incluyen {{count, number}} registros porque no se sabe su hora.',
  },
  weekdays: {
    title: 'Día de la semana',
    label: {
      all: 'Gráfico de estrellas y tropiezos por día de la semana',
      star: 'Gráfico de estrellas por día de la semana',
      setback: 'Gráfico de tropiezos por día de la semana',
    },
    recordedDays: 'Cada barra es un total. Días registrados: {{counts}}.',
    dayCount: '{{recorded, number}}\u00A0×\u00A0{{weekday}}',
  },
  notes: {
    title: {
      star: 'Notas de estrellas',
      setback: 'Notas de tropiezos',
    },
    empty: 'No hay notas en este periodo.',
  },
};

export const summary: Messages<typeof en.summary> = {
  title: 'Resumen',
  heading: {
    changes: 'Qué ha cambiado',
    averages: 'Medias',
    overall: 'En conjunto',
    goalsAndStreaks: 'Metas y rachas',
    goals: 'Metas',
    streaks: 'Rachas',
    hours: 'Cuándo',
    notes: 'Notas',
    events: 'Eventos',
  },
  noEntries: 'No hubo registros en estos {{total, number}} días.',
  emptyHint: 'Vuelve atrás para elegir otras fechas o añadir un registro olvidado.',
  totals: {
    noStars_one:
      'Hubo registros en {{recorded, number}} de {{total, number}} días: ninguna estrella y {{count, number}} tropiezo.',
    noStars_other:
      'Hubo registros en {{recorded, number}} de {{total, number}} días: ninguna estrella y {{count, number}} tropiezos.',
    noSetbacks_one:
      'Hubo registros en {{recorded, number}} de {{total, number}} días: {{count, number}} estrella y ningún tropiezo.',
    noSetbacks_other:
      'Hubo registros en {{recorded, number}} de {{total, number}} días: {{count, number}} estrellas y ningún tropiezo.',
    oneSetback_one:
      'Hubo registros en {{recorded, number}} de {{total, number}} días: {{count, number}} estrella y 1 tropiezo.',
    oneSetback_other:
      'Hubo registros en {{recorded, number}} de {{total, number}} días: {{count, number}} estrellas y 1 tropiezo.',
    severalSetbacks_one:
      'Hubo registros en {{recorded, number}} de {{total, number}} días: {{count, number}} estrella y {{setbacks, number}} tropiezos.',
    severalSetbacks_other:
      'Hubo registros en {{recorded, number}} de {{total, number}} días: {{count, number}} estrellas y {{setbacks, number}} tropiezos.',
  },
  net: {
    up: 'El balance es de +{{value, number}}.',
    down: 'El balance es de −{{value, number}}.',
    equal: 'El balance es de 0.',
  },
  behavior: {
    uncompared: 'La media de «{{name}}» fue de {{average, number}} por día registrado.',
    long: {
      up: 'La media de «{{name}}» subió a {{average, number}} por día registrado, frente a {{previous, number}} en los {{total, number}} días anteriores.',
      down: 'La media de «{{name}}» bajó a {{average, number}} por día registrado, frente a {{previous, number}} en los {{total, number}} días anteriores.',
      equal:
        'La media de «{{name}}» fue de {{average, number}} por día registrado, igual que en los {{total, number}} días anteriores.',
    },
    short: {
      up: 'La media de «{{name}}» subió de {{previous, number}} a {{average, number}}.',
      down: 'La media de «{{name}}» bajó de {{previous, number}} a {{average, number}}.',
      equal: 'La media de «{{name}}» se mantuvo en {{average, number}}.',
    },
    trackedFrom: 'Se contó desde el {{date}}.',
    removed: 'Se quitó el {{date}}.',
  },
  average: {
    star: {
      uncompared: 'La media de estrellas fue de {{average, number}} por día registrado.',
      up: 'La media de estrellas subió a {{average, number}} por día registrado, frente a {{previous, number}} en los {{total, number}} días anteriores.',
      down: 'La media de estrellas bajó a {{average, number}} por día registrado, frente a {{previous, number}} en los {{total, number}} días anteriores.',
      equal:
        'La media de estrellas fue de {{average, number}} por día registrado, igual que en los {{total, number}} días anteriores.',
    },
    setback: {
      uncompared: 'La media de tropiezos fue de {{average, number}} por día registrado.',
      up: 'La media de tropiezos subió a {{average, number}} por día registrado, frente a {{previous, number}} en los {{total, number}} días anteriores.',
      down: 'La media de tropiezos bajó a {{average, number}} por día registrado, frente a {{previous, number}} en los {{total, number}} días anteriores.',
      equal:
        'La media de tropiezos fue de {{average, number}} por día registrado, igual que en los {{total, number}} días anteriores.',
    },
  },
  goal: {
    target_one: '«{{title}}» se usó con un objetivo de {{count, number}} estrella.',
    target_other: '«{{title}}» se usó con un objetivo de {{count, number}} estrellas.',
    named: {
      achieved_one: '«{{title}}» se logró una vez.',
      achieved_other: '«{{title}}» se logró {{count, number}} veces.',
      reused_one: '«{{title}}» se finalizó una vez y después se volvió a usar.',
      reused_other: '«{{title}}» se finalizó {{count, number}} veces y después se volvió a usar.',
      active_one: '«{{title}}» va ahora por {{progress, number}} de {{count, number}} estrella.',
      active_other: '«{{title}}» va ahora por {{progress, number}} de {{count, number}} estrellas.',
      abandoned_one:
        '«{{title}}» se finalizó con {{progress, number}} de {{count, number}} estrella.',
      abandoned_other:
        '«{{title}}» se finalizó con {{progress, number}} de {{count, number}} estrellas.',
      unfinished: '«{{title}}» seguía en curso al final del periodo.',
    },
    continued: {
      achieved_one: 'Se logró una vez.',
      achieved_other: 'Se logró {{count, number}} veces.',
      reused_one: 'También se finalizó una vez y después se volvió a usar.',
      reused_other: 'También se finalizó {{count, number}} veces y después se volvió a usar.',
      active_one: 'Va ahora por {{progress, number}} de {{count, number}} estrella.',
      active_other: 'Va ahora por {{progress, number}} de {{count, number}} estrellas.',
      abandoned_one:
        'La última vez se finalizó con {{progress, number}} de {{count, number}} estrella.',
      abandoned_other:
        'La última vez se finalizó con {{progress, number}} de {{count, number}} estrellas.',
      unfinished: 'Seguía en curso al final del periodo.',
    },
  },
  streak: {
    current_one: 'La racha actual es de {{count, number}} día.',
    current_other: 'La racha actual es de {{count, number}} días.',
    dated_one: 'Hoy, {{date}}, la racha actual es de {{count, number}} día.',
    dated_other: 'Hoy, {{date}}, la racha actual es de {{count, number}} días.',
    best_one: 'La mejor racha de todo el historial es de {{count, number}} día.',
    best_other: 'La mejor racha de todo el historial es de {{count, number}} días.',
  },
  busiestHours: {
    star: 'En la franja de {{start}} a {{end}} se dieron {{part, number}} de {{total, number}} estrellas.',
    setback:
      'En la franja de {{start}} a {{end}} se anotaron {{part, number}} de {{total, number}} tropiezos.',
  },
  busiestKnownHours: {
    star: 'En la franja de {{start}} a {{end}} se dieron {{part, number}} de las {{total, number}} estrellas con hora conocida.',
    setback:
      'En la franja de {{start}} a {{end}} se anotaron {{part, number}} de los {{total, number}} tropiezos con hora conocida.',
  },
  topNote: {
    star: 'La nota más frecuente en las estrellas fue «{{note}}» ({{times, number}} veces).',
    setback: 'La nota más frecuente en los tropiezos fue «{{note}}» ({{times, number}} veces).',
  },
  tiedTopNote: {
    star: 'Una de las notas más frecuentes en las estrellas fue «{{note}}» ({{times, number}} veces).',
    setback:
      'Una de las notas más frecuentes en los tropiezos fue «{{note}}» ({{times, number}} veces).',
  },
  event: 'El {{date}}: «{{text}}».',
};
