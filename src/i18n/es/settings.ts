import type * as en from '../en/settings';
import type { Messages } from '../messages';

export const settings: Messages<typeof en.settings> = {
  sounds: 'Sonidos',
  cue: { star: 'Estrella', setback: 'Tropiezo', celebration: 'Celebración' },
  volume: {
    star: 'Volumen de la estrella',
    setback: 'Volumen del tropiezo',
    celebration: 'Volumen de la celebración',
  },
  preview: {
    star: 'Escuchar el sonido de la estrella',
    setback: 'Escuchar el sonido del tropiezo',
    celebration: 'Escuchar el sonido de la celebración',
  },
  silentMode: 'Con el teléfono en silencio no hay sonidos.',
  appearance: 'Aspecto',
  theme: 'Tema',
  themes: { light: 'Claro', dark: 'Oscuro', system: 'Sistema' },
  palette: 'Colores',
  palettes: { standard: 'Estándar', soft: 'Suaves', highContrast: 'Alto contraste' },
  font: 'Letra',
  fonts: { standard: 'Estándar', lexend: 'Lexend', atkinson: 'Atkinson Hyperlegible' },
  fontSample: { heading: 'Aa', body: '10 estrellas' },
  optionLabel: '{{group}}: {{option}}',
  reduceMotion: 'Reducir movimiento',
  reduceMotionDetail: 'Fundidos en vez de efectos, sin vibración.',
  reduceMotionSystemDetail: 'Tu teléfono ya tiene el movimiento reducido.',
  data: 'Tus datos',
  archivedLabel: 'Personas archivadas, {{personCount}}',
  privacy:
    'Todo se queda en este teléfono. Nada se recopila, se vende ni se comparte. No hay copia de seguridad: si pierdes o cambias el teléfono, el historial se va con él.',
  version: 'Starnook {{version}}',
};

export const privacy: Messages<typeof en.privacy> = {
  title: 'Privacidad',
  headline: 'Tus datos se quedan contigo.',
  summary:
    'Starnook no recopila, no vende y no comparte nada. Quienes hacen la app no pueden ver lo que anotas.',
  stored: {
    title: 'Qué se guarda',
    message:
      'Solo lo que anotas: personas, grupos, conductas, registros y sus horas, notas, eventos, metas, premios y ajustes. Se guarda en el espacio privado de la app, en este teléfono.',
  },
  network: {
    title: 'No se envía nada',
    message:
      'No hay cuenta, publicidad, seguimiento ni informes de fallos. La app nunca se conecta a internet y no pide ningún permiso.',
  },
  backup: {
    title: 'Sin copia de seguridad',
    message:
      'La app pide al teléfono que no incluya sus datos en copias ni transferencias. Si pierdes, restableces o cambias el teléfono, o quitas la app, el historial se pierde.',
  },
  access: {
    title: 'Quién puede verlo',
    message:
      'Cualquiera que pueda desbloquear este teléfono. La app no tiene bloqueo ni cifrado propios, así que usa un bloqueo de pantalla. Para una persona bastan su nombre o sus iniciales.',
  },
  deletion: {
    title: 'Eliminar',
    message:
      'Puedes eliminar un registro, una meta o una persona cuando quieras. «Eliminar todo», en Ajustes, borra todos los datos. Archivar a una persona no elimina nada.',
  },
};

export const wipe: Messages<typeof en.wipe> = {
  action: 'Eliminar todo',
  title: '¿Eliminar todos los datos?',
  message:
    'Esto elimina {{people}}, {{entries}} y {{goals}}, y restablece tus ajustes. No se puede deshacer.',
  uncountedMessage:
    'Esto elimina todas las personas, los registros y las metas, y restablece tus ajustes. No se puede deshacer.',
  keyword: 'DELETE',
  prompt: 'Escribe DELETE para confirmar',
  mismatch: 'Escribe solo DELETE, en mayúsculas.',
};
