import type { DateKey } from '../../domain/dates';
import { changeGoal } from '../../domain/steps/stepGoal';
import type { Setting } from '../account/AccountSettings';
import type { AccountStores } from '../account/AccountStores';
import { updateUser } from '../account/userDocument';

/** The last date on which the resident saved a goal or declined a suggested one. */
export const GOAL_REVIEWED_ON: Setting<DateKey | null> = {
  key: 'goalReviewedOn',
  defaultValue: null,
};

/** Needs a connection. */
export async function saveStepGoal(account: AccountStores, goal: number): Promise<void> {
  const { today } = account.device.store.getState();
  await updateUser(account, changeGoal(account.user.get(), goal, today));
  await account.settings.set(GOAL_REVIEWED_ON, today);
}
