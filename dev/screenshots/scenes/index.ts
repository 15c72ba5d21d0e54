import type { Scene } from '../Scene';
import * as account from './account';
import * as contests from './contests';
import * as course from './course';
import * as events from './events';
import * as groups from './groups';
import * as history from './history';
import * as home from './home';
import * as menu from './menu';
import * as notices from './notices';
import * as onboarding from './onboarding';
import * as points from './points';
import * as progress from './progress';
import * as rankings from './rankings';
import * as records from './records';
import * as reminders from './reminders';
import * as sync from './sync';
import * as transfer from './transfer';

export const SCENES: Record<string, Scene> = {
  ...onboarding,
  ...home,
  ...sync,
  ...course,
  ...records,
  ...points,
  ...history,
  ...rankings,
  ...groups,
  ...contests,
  ...events,
  ...notices,
  ...reminders,
  ...menu,
  ...account,
  ...transfer,
  ...progress,
};
