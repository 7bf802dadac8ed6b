import { board, celebration, note, undo } from './board';
import { common } from './common';
import { errors } from './errors';
import { form } from './form';
import { goalEdit, goals } from './goals';
import { history, missedEntry } from './history';
import { people, personEdit, welcome } from './people';
import { patterns, summary } from './reports';
import { archive, settings, wipe } from './settings';

export const translation = {
  archive,
  board,
  celebration,
  common,
  errors,
  form,
  goalEdit,
  goals,
  history,
  missedEntry,
  note,
  patterns,
  people,
  personEdit,
  settings,
  summary,
  undo,
  welcome,
  wipe,
} as const;
