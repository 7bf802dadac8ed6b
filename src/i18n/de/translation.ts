import type { translation as en } from '../en/translation';
import type { Messages } from '../messages';
import * as common from './common';
import * as settings from './settings';

export const translation: Partial<Messages<typeof en>> = {
  ...common,
  ...settings,
};
