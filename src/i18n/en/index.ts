import type { ja } from '../ja';
import * as account from './account';
import * as benefits from './benefits';
import * as bloodPressurePage from './bloodPressurePage';
import * as common from './common';
import * as contests from './contests';
import * as course from './course';
import * as events from './events';
import * as failure from './failure';
import * as groups from './groups';
import * as help from './help';
import * as home from './home';
import * as menu from './menu';
import * as milestones from './milestones';
import * as notices from './notices';
import * as onboarding from './onboarding';
import * as points from './points';
import * as publicNames from './publicNames';
import * as rankings from './rankings';
import * as records from './records';
import * as reminders from './reminders';
import * as reports from './reports';
import * as sources from './sources';
import * as steps from './steps';
import * as sync from './sync';
import * as transfer from './transfer';

export const en: typeof ja = {
  ...account,
  ...benefits,
  ...bloodPressurePage,
  ...common,
  ...contests,
  ...course,
  ...events,
  ...failure,
  ...groups,
  ...help,
  ...home,
  ...menu,
  ...milestones,
  ...notices,
  ...onboarding,
  ...points,
  ...publicNames,
  ...rankings,
  ...records,
  ...reminders,
  ...reports,
  ...sources,
  ...steps,
  ...sync,
  ...transfer,
};
