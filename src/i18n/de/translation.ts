import type { translation as en } from '../en/translation';
import type { Messages } from '../messages';
import * as behaviors from './behaviors';
import * as board from './board';
import * as common from './common';
import * as errors from './errors';
import * as form from './form';
import * as goals from './goals';
import * as history from './history';
import * as note from './note';
import * as people from './people';
import * as personEdit from './personEdit';
import * as reports from './reports';
import * as settings from './settings';

export const translation: Messages<typeof en> = {
  ...behaviors,
  ...board,
  ...common,
  ...errors,
  ...form,
  ...goals,
  ...history,
  ...note,
  ...people,
  ...personEdit,
  ...reports,
  ...settings,
};
