import type * as en from '../en/errors';
import type { Messages } from '../messages';

export const errors: Messages<typeof en.errors> = {
  announcement: '{{title}}. {{message}}',
  notSaved: {
    storage:
      'Das wurde nicht gespeichert. Prüfe, ob auf deinem Handy Platz frei ist, und versuche es erneut.',
    damage: 'Das wurde nicht gespeichert. Deine Daten sind beschädigt: Wähle oben „Daten retten“.',
    unknown: 'Das wurde nicht gespeichert. Versuche es erneut.',
  },
  notDeleted: {
    storage:
      'Nichts wurde gelöscht. Prüfe, ob auf deinem Handy Platz frei ist, und versuche es erneut.',
    damage: 'Nichts wurde gelöscht. Deine Daten sind beschädigt: Wähle oben „Daten retten“.',
    unknown: 'Nichts wurde gelöscht. Versuche es erneut.',
  },
  load: {
    title: 'Das konnte nicht geladen werden',
    message: 'Nichts wurde gelöscht. Versuche es erneut.',
    damage: 'Deine Daten sind beschädigt. „Daten retten“ behält alles, was noch lesbar ist.',
  },
  render: {
    title: 'Diese Seite lässt sich nicht anzeigen',
    message: 'Alles, was du gespeichert hast, ist noch auf diesem Handy. Versuche es erneut.',
  },
  startup: {
    title: 'Deine Daten lassen sich nicht öffnen',
    storage:
      'Nichts wurde gelöscht oder zurückgesetzt. Prüfe, ob auf deinem Handy Platz frei ist, und versuche es erneut.',
    unknown: 'Nichts wurde gelöscht oder zurückgesetzt. Versuche es erneut.',
  },
  unsupportedSchema: {
    title: 'Starnook braucht ein Update',
    message:
      'Deine Daten wurden mit einer neueren Version der App gespeichert. Sie sind unverändert. Installiere das Update und versuche es erneut.',
  },
  retryFailed: {
    storage: 'Es klappt noch nicht. Schaffe Platz auf deinem Handy und versuche es erneut.',
    damage: 'Deine Daten sind noch beschädigt.',
    unknown:
      'Es klappt noch nicht. Aktualisiere die App oder starte dein Handy neu und versuche es erneut.',
  },
  advice: {
    storage: 'Prüfe, ob auf deinem Handy Platz frei ist, und versuche es erneut.',
    damage: 'Deine Daten sind beschädigt.',
    unknown: 'Versuche es erneut.',
  },
  write: {
    star_one: 'Ein Stern für {{names}} wurde nicht gespeichert.',
    star_other: '{{count, number}} Sterne für {{names}} wurden nicht gespeichert.',
    setback_one: 'Ein Ausrutscher für {{names}} wurde nicht gespeichert.',
    setback_other: '{{count, number}} Ausrutscher für {{names}} wurden nicht gespeichert.',
    hiddenEntry: 'Ein Eintrag für {{names}} wurde nicht gespeichert.',
    undo_one:
      '„Rückgängig“ wurde nicht gespeichert. Der Eintrag für {{names}} steht noch im Verlauf. Dort kannst du ihn löschen.',
    undo_other:
      '„Rückgängig“ wurde nicht gespeichert. Die Einträge für {{names}} stehen noch im Verlauf. Dort kannst du sie löschen.',
    restartGoal_one: 'Das Ziel von {{names}} wurde nicht neu gestartet.',
    restartGoal_other: 'Die Ziele von {{names}} wurden nicht neu gestartet.',
    archivePerson_one: '{{names}} wurde nicht archiviert.',
    archivePerson_other: '{{names}} wurden nicht archiviert.',
    restorePerson: '{{names}} wurde nicht zurückgeholt.',
    movePerson: '{{names}} wurde nicht verschoben.',
    changeSettings: 'Die Einstellung wurde nicht gespeichert.',
  },
};

export const recovery: Messages<typeof en.recovery> = {
  action: 'Daten retten',
  title: 'Deine Daten sind beschädigt',
  message: '„Daten retten“ behält alles, was noch lesbar ist, und zeigt dir das Ergebnis.',
  pending: 'Deine Daten werden gerettet. Das kann einige Minuten dauern. Lass die App geöffnet.',
  notNow: 'Jetzt nicht',
  failed: {
    storage:
      'Die Rettung wurde nicht abgeschlossen. Nichts ging verloren. Schaffe Platz und versuche es erneut.',
    damage: 'Deine Daten ließen sich nicht retten. Sie sind unverändert.',
    unknown: 'Die Rettung wurde nicht abgeschlossen. Nichts ging verloren. Versuche es erneut.',
  },
  complete: {
    title: 'Deine Daten sind gerettet',
    message: 'Alles war lesbar. Das ist jetzt gespeichert:',
  },
  partial: {
    title: 'Deine Daten sind zum Teil gerettet',
    message: 'Ein Teil war nicht lesbar und fehlt. Das ist jetzt gespeichert:',
  },
  unnamedPeople_one:
    '{{count, number}} Name war nicht lesbar. Die Person steht als #1 in der Liste. Bearbeite sie, um Name und Optionen neu festzulegen.',
  unnamedPeople_other:
    '{{count, number}} Namen waren nicht lesbar. Die Personen stehen als #1, #2 und so weiter in der Liste. Bearbeite sie, um Namen und Optionen neu festzulegen.',
  continue: 'Weiter',
};
