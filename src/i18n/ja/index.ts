import * as account from './account';
import * as common from './common';
import * as dataExports from './dataExports';
import * as events from './events';
import * as failure from './failure';
import * as groups from './groups';
import * as help from './help';
import * as home from './home';
import * as menu from './menu';
import * as onboarding from './onboarding';
import * as points from './points';
import * as progress from './progress';
import * as rankings from './rankings';
import * as records from './records';
import * as reminders from './reminders';
import * as steps from './steps';

/** Hermes has no Intl.PluralRules, so Japanese plurals need both `_one` and `_other`. */
export const ja = {
  ...account,
  ...common,
  ...dataExports,
  ...events,
  ...failure,
  ...groups,
  ...help,
  ...home,
  ...menu,
  ...onboarding,
  ...points,
  ...progress,
  ...rankings,
  ...records,
  ...reminders,
  ...steps,
};
