import * as behaviors from './behaviors';
import * as board from './board';
import * as common from './common';
import * as errors from './errors';
import * as form from './form';
import * as goals from './goals';
import * as history from './history';
import * as people from './people';
import * as reports from './reports';
import * as settings from './settings';

export const translation = {
  ...behaviors,
  ...board,
  ...common,
  ...errors,
  ...form,
  ...goals,
  ...history,
  ...people,
  ...reports,
  ...settings,
};
