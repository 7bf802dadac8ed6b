import type * as en from '../en/goals';
import type { Messages } from '../messages';

export const goals: Messages<typeof en.goals> = {
  title: 'Ziele von {{name}}',
  progress_one: '{{progress}} / {{count}} Stern',
  progress_other: '{{progress}} / {{count}} Sterne',
  progressLabel_one: '{{title}}, {{progress}} von {{count}} Stern',
  progressLabel_other: '{{title}}, {{progress}} von {{count}} Sternen',
  status: { active: 'Aktiv', achieved: 'Geschafft', abandoned: 'Beendet' },
  repeatedStatus: '{{status}} ×{{count}}',
  workingFor: 'Sammelt für',
  everyStars: 'Alle {{interval}} Sterne',
  rewardLabel: '{{caption}}: {{reward}}',
  rewardHeading: {
    main_one: 'Belohnung',
    main_other: 'Belohnungen',
    milestone_one: 'Kleine Belohnung',
    milestone_other: 'Kleine Belohnungen',
  },
  repeatCount: '×{{goalCount}}',
  since: 'Seit {{date}}',
  sinceToday: 'Seit heute',
  past: 'Frühere Ziele',
  new: 'Neues Ziel',
  edit: 'Ziel bearbeiten',
  startAgain: 'Noch einmal',
  noActiveGoal:
    'Kein Ziel ist aktiv. Starte ein neues oder tippe auf ein früheres, um es wieder zu verwenden.',
  empty: {
    title: 'Noch keine Ziele',
    message: 'Ein Ziel ist eine Anzahl Sterne, mit einer Belohnung am Ende.',
  },
  end: {
    action: 'Ziel beenden',
    title: 'Dieses Ziel beenden?',
    message: '„{{title}}“ wird beendet (Stand: {{progress}}). Die Sterne bleiben im Verlauf.',
  },
  reuse: 'Erneut verwenden',
  reuseDetail: 'Neues Ziel mit diesen Angaben starten',
  remove: {
    detail: 'Die Sterne bleiben im Verlauf',
    title_one: 'Dieses Ziel löschen?',
    title_other: 'Diese {{count}} Ziele löschen?',
    message: '„{{title}}“ wird aus den früheren Zielen entfernt. Die Sterne bleiben im Verlauf.',
  },
};

export const goalEdit: Messages<typeof en.goalEdit> = {
  title: 'Titel',
  titleRequired: 'Gib einen Titel ein.',
  target: 'Sterne bis zum Ziel',
  targetOutOfRange: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
  decreaseTarget: 'Weniger Sterne',
  increaseTarget: 'Mehr Sterne',
  targetPresets: 'Übliche Werte',
  rewardText: { main: 'Belohnung (optional)', milestone: 'Kleine Belohnung' },
  rewardEmoji: { main: 'Bild der Belohnung (optional)', milestone: 'Bild der kleinen Belohnung' },
  milestone: {
    interval: 'Sterne für eine kleine Belohnung (optional)',
    none: 'Aus, keine kleine Belohnung',
    hint: 'Etwas, das es schon auf dem Weg zum Ziel gibt.',
    intervalHint: 'Es gibt sie alle {{interval}} Sterne, auf dem Weg zum Ziel.',
  },
  description: 'Wofür gibt es einen Stern? (optional)',
  descriptionHint: 'Nenne etwas, das du sehen kannst. Wählt die Belohnung gemeinsam.',
  save: 'Ziel speichern',
  replace: {
    title_one: 'Das aktive Ziel ersetzen?',
    title_other: '{{count}} aktive Ziele ersetzen?',
    message_one: 'Das Ziel „{{title}}“ von {{names}} wird beendet. Das neue Ziel beginnt bei 0.',
    message_other: 'Die Ziele von {{names}} werden beendet. Das neue Ziel beginnt bei 0.',
    confirm: 'Ersetzen',
  },
  achieve: {
    title: 'Das Ziel als geschafft werten?',
    message: 'Dieses Ziel hat schon {{stars}}. Mit der Anzahl {{target}} ist es geschafft.',
    confirm: 'Als geschafft werten',
  },
};

export const rewards: Messages<typeof en.rewards> = {
  choose: { main: 'Wähle eine Belohnung', milestone: 'Wähle eine kleine Belohnung' },
  addHint: 'Tippe für mehr Auswahl auf „Belohnungen bearbeiten“.',
  editList: 'Belohnungen bearbeiten',
  title: 'Belohnungen für {{name}}',
  intro: '{{name}} kann auf der Tafel die Belohnung antippen und eine von diesen wählen.',
  add: 'Neue Belohnung',
  edit: 'Belohnung bearbeiten',
  pictureOnly: 'Nur Bild',
  editPictureOnly: '{{emoji}} bearbeiten, nur Bild',
  editorHint: 'Gib ihr einen Namen, ein Bild oder beides.',
  text: 'Name',
  emoji: 'Bild',
  required: 'Gib eine Belohnung ein oder wähle ein Bild.',
  duplicate: 'Diese Belohnung ist schon in der Liste.',
  remove: {
    action: 'Belohnung entfernen',
    title: 'Diese Belohnung entfernen?',
    message: 'Sie wird von der Liste genommen. Ein Ziel, das sie hat, behält sie.',
  },
};
