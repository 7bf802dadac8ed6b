import type * as en from '../en/settings';
import type { Messages } from '../messages';

export const settings: Messages<typeof en.settings> = {
  sounds: 'Töne',
  cue: { star: 'Stern', setback: 'Ausrutscher', celebration: 'Feier' },
  volume: {
    star: 'Lautstärke für Sterne',
    setback: 'Lautstärke für Ausrutscher',
    celebration: 'Lautstärke für die Feier',
  },
  preview: {
    star: 'Ton für Sterne abspielen',
    setback: 'Ton für Ausrutscher abspielen',
    celebration: 'Ton für die Feier abspielen',
  },
  silentMode: 'Ist dein Handy stumm, bleiben die Töne aus.',
  appearance: 'Darstellung',
  theme: 'Design',
  themes: { light: 'Hell', dark: 'Dunkel', system: 'System' },
  palette: 'Farben',
  palettes: { standard: 'Standard', soft: 'Sanft', highContrast: 'Hoher Kontrast' },
  font: 'Schrift',
  fonts: { standard: 'Standard', lexend: 'Lexend', atkinson: 'Atkinson Hyperlegible' },
  fontSample: { heading: 'Aa', body: '10 Sterne' },
  optionLabel: '{{group}}: {{option}}',
  reduceMotion: 'Weniger Bewegung',
  reduceMotionDetail: 'Sanftes Einblenden statt Effekten, ohne Vibration.',
  reduceMotionSystemDetail: 'Dein Handy ist schon auf weniger Bewegung eingestellt.',
  data: 'Deine Daten',
  archivedLabel: 'Archivierte Personen, {{personCount}}',
  privacy:
    'Alles bleibt auf diesem Handy. Nichts wird gesammelt, verkauft oder geteilt. Es gibt kein Backup: Wenn du das Handy verlierst oder wechselst, ist auch der Verlauf weg.',
  version: 'Starnook {{version}}',
};

export const privacy: Messages<typeof en.privacy> = {
  title: 'Datenschutz',
  headline: 'Deine Daten bleiben bei dir.',
  summary:
    'Starnook sammelt nichts, verkauft nichts und teilt nichts. Auch das Team hinter der App sieht nicht, was du eingibst.',
  stored: {
    title: 'Was gespeichert wird',
    message:
      'Nur, was du eingibst: Personen, Gruppen, Verhalten, Einträge mit Uhrzeit, Notizen, Ereignisse, Ziele, Belohnungen und Einstellungen. Alles liegt im privaten Speicher der App auf diesem Handy.',
  },
  network: {
    title: 'Nichts wird gesendet',
    message:
      'Es gibt kein Konto, keine Werbung, kein Tracking und keine Fehlerberichte. Die App geht nie ins Internet und fragt nach keiner Berechtigung.',
  },
  backup: {
    title: 'Kein Backup',
    message:
      'Die App bittet dein Handy, ihre Daten nicht zu sichern und nicht zu übertragen. Wenn du das Handy verlierst, zurücksetzt oder wechselst oder die App entfernst, ist der Verlauf weg.',
  },
  access: {
    title: 'Wer es sehen kann',
    message:
      'Alle, die dieses Handy entsperren können. Die App hat keine eigene Sperre und verschlüsselt nichts selbst. Richte also eine Displaysperre ein. Für eine Person reichen Vorname oder Initialen.',
  },
  deletion: {
    title: 'Löschen',
    message:
      'Du kannst Einträge, Ziele und Personen jederzeit löschen. „Alle Daten löschen“ in den Einstellungen entfernt alles. Beim Archivieren wird nichts gelöscht.',
  },
};

export const wipe: Messages<typeof en.wipe> = {
  action: 'Alle Daten löschen',
  title: 'Alle Daten löschen?',
  message:
    'Das entfernt {{people}}, {{entries}} und {{goals}} und setzt deine Einstellungen zurück. Es lässt sich nicht rückgängig machen.',
  uncountedMessage:
    'Das entfernt alle Personen, Einträge und Ziele und setzt deine Einstellungen zurück. Es lässt sich nicht rückgängig machen.',
  keyword: 'DELETE',
  prompt: 'Gib zum Bestätigen DELETE ein',
  mismatch: 'Gib nur DELETE ein, in Großbuchstaben.',
};
