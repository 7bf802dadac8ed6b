import type * as en from '../en/people';
import type { Messages } from '../messages';

export const welcome: Messages<typeof en.welcome> = {
  headline: 'Sieh die\nguten Momente.',
  star: { title: 'Einmal tippen, ein Stern', detail: 'Mit sanftem Ton und kleinem Sternenregen.' },
  goal: { title: 'Auf eine Belohnung hinarbeiten', detail: 'Ausrutscher kosten nie Fortschritt.' },
  privacy: {
    title: 'Bleibt auf diesem Handy',
    detail: 'Kein Konto, kein Internet, nichts wird geteilt.',
  },
};

export const people: Messages<typeof en.people> = {
  title: 'Personen',
  add: 'Person hinzufügen',
  streak_one: 'Serie: {{count, number}} Tag',
  streak_other: 'Serie: {{count, number}} Tage',
  noStreak: 'Keine Serie',
  cardHint: 'Öffnet die Tafel',
  listHint: 'Halte eine Karte gedrückt, um sie zu bearbeiten, zu verschieben oder zu archivieren.',
  search: {
    label: 'Personen suchen',
    open: 'Suchen',
    close: 'Suche schließen',
    clear: 'Suche leeren',
    emptyTitle: 'Niemand heißt so',
    emptyMessage: 'Prüfe die Schreibweise oder leere die Suche.',
    archived_one: '{{names}} ist archiviert',
    archived_other: '{{names}} sind archiviert',
    archivedMessage: 'Zurückholen geht unter „Archivierte Personen“.',
  },
  allArchived: {
    title: 'Alle sind archiviert',
    message: 'Hole jemanden zurück oder füge eine Person hinzu.',
  },
  actions: {
    open: 'Weitere Aktionen',
    edit: 'Bearbeiten',
    editDetail: 'Name, Farbe, Bild und Optionen',
    behaviors: 'Verhalten',
    behaviorsDetail: 'Eigene Tasten für die Tafel',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    position: '{{position, number}} von {{total, number}} in der Liste',
    archive: 'Archivieren',
    archiveDetail: '{{name}} ausblenden, Verlauf behalten',
    deleteDetail: '{{name}} samt Verlauf entfernen',
    deleteTitle: '{{name}} löschen?',
    deleteMessage:
      '{{name}}, {{entries}} und {{goals}} werden entfernt. Das lässt sich nicht rückgängig machen.',
    uncountedDeleteMessage:
      '{{name}} wird mit allen Einträgen und Zielen entfernt. Das lässt sich nicht rückgängig machen.',
  },
};

export const selection: Messages<typeof en.selection> = {
  start: 'Wählen',
  stop: 'Auswahl beenden',
  title: '{{count, number}} gewählt',
  selectAll: 'Alle',
  selectNone: 'Keine',
  hint: 'Tippe auf die Personen, die du wählen willst.',
  addStar_one: 'Stern geben für {{count, number}} Person',
  addStar_other: 'Stern geben für {{count, number}} Personen',
  addBehaviorStar_one: '{{behavior}}, Stern für {{count, number}} Person',
  addBehaviorStar_other: '{{behavior}}, Stern für {{count, number}} Personen',
  noSharedBehavior: 'Gemeinsame Verhaltensweisen erscheinen hier.',
  more: 'Mehr',
  setGoal: 'Ziel festlegen',
  setGoalDetail: 'Dasselbe Ziel für jede Person',
  addBehavior: 'Verhalten hinzufügen',
  addBehaviorDetail: 'Dasselbe Verhalten für jede Person',
  options: 'Optionen',
  optionsDetail: 'Nur Sterne, Leise und Serientage',
  saveAsGroup: 'Als Gruppe speichern',
  saveAsGroupDetail: 'Diese Personen mit einem Fingertipp wiederfinden',
  changeGroups: 'Gruppen ändern',
  changeGroupsDetail: 'In Gruppen aufnehmen oder daraus entfernen',
  archiveDetail: 'Ausblenden, Verlauf behalten',
  archiveTitle_one: '{{count, number}} Person archivieren?',
  archiveTitle_other: '{{count, number}} Personen archivieren?',
  archiveMessage:
    'Das blendet {{names}} aus. Der Verlauf bleibt. Zurückholen geht in den Einstellungen.',
};

export const groups: Messages<typeof en.groups> = {
  title: 'Gruppen',
  all: 'Alle',
  editAll: 'Gruppen bearbeiten',
  edit: 'Gruppe bearbeiten',
  listDetail: 'Wähle eine zum Umbenennen, Ändern oder Löschen.',
  name: 'Name der Gruppe',
  namePlaceholder: 'Roter Tisch',
  nameRequired: 'Gib einen Namen für die Gruppe ein.',
  save: 'Speichern',
  members: 'In dieser Gruppe: {{count, number}}',
  noActiveMember: 'Keine aktiven Mitglieder',
  archivedMembers_one: '{{count, number}} archivierte Person bleibt auch in dieser Gruppe.',
  archivedMembers_other: '{{count, number}} archivierte Personen bleiben auch in dieser Gruppe.',
  delete: 'Gruppe löschen',
  deleteTitle: '„{{name}}“ löschen?',
  deleteMessage: 'Nur die Gruppe wird entfernt. Die Personen und ihr Verlauf bleiben.',
};

export const recentStars: Messages<typeof en.recentStars> = {
  open: '7 Tage',
  title: 'Letzte 7 Tage',
  everyone: 'Alle',
  scope: '{{groupName}} · {{dates}}',
  headline_one: '{{count, number}} von {{total, number}} hatte in diesen 7 Tagen keinen Stern.',
  headline_other: '{{count, number}} von {{total, number}} hatten in diesen 7 Tagen keinen Stern.',
  everyoneStarred: 'Alle hatten in diesen 7 Tagen einen Stern.',
  order: 'Am längsten ohne Stern zuerst',
  lastStar: {
    never: 'Noch kein Stern',
    today: 'Zuletzt heute',
    yesterday: 'Zuletzt gestern',
    daysAgo_one: 'Zuletzt vor {{count, number}} Tag',
    daysAgo_other: 'Zuletzt vor {{count, number}} Tagen',
  },
  total_one: '{{count, number}} Stern in 7 Tagen für {{name}}',
  total_other: '{{count, number}} Sterne in 7 Tagen für {{name}}',
  dayCount: '{{weekday}}: {{starCount, number}}',
};

export const archivedPeople: Messages<typeof en.archivedPeople> = {
  title: 'Archivierte Personen',
  restore: 'Zurückholen',
  restoreLabel: '{{name}} zurückholen',
  deleteLabel: '{{name}} löschen',
  detail: 'Wen du zurückholst, steht mit dem ganzen Verlauf wieder in der Liste.',
  empty: {
    title: 'Niemand ist archiviert',
    message:
      'Um jemanden auszublenden und den Verlauf zu behalten, halte die Karte gedrückt und wähle „Archivieren“.',
  },
};
