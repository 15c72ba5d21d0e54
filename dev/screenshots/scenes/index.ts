import type { Scene } from '../Scene';
import * as account from './account';
import * as benefits from './benefits';
import * as bloodPressurePage from './bloodPressurePage';
import * as contests from './contests';
import * as course from './course';
import * as events from './events';
import * as groups from './groups';
import * as home from './home';
import * as menu from './menu';
import * as milestones from './milestones';
import * as notices from './notices';
import * as onboarding from './onboarding';
import * as points from './points';
import * as rankings from './rankings';
import * as records from './records';
import * as reminders from './reminders';
import * as reports from './reports';
import * as steps from './steps';
import * as sync from './sync';
import * as transfer from './transfer';

export const SCENES: Record<string, Scene> = {
  ...onboarding,
  ...home,
  ...sync,
  ...course,
  ...records,
  ...points,
  ...benefits,
  ...rankings,
  ...groups,
  ...contests,
  ...events,
  ...notices,
  ...reminders,
  ...bloodPressurePage,
  ...menu,
  ...account,
  ...transfer,
  ...steps,
  ...milestones,
  ...reports,
};
