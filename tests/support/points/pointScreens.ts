import { getUserRef } from '../../../functions/src/firestore/collections';
import { launchApp } from '../phone/screens';
import type { TestPhone } from '../phone/TestPhone';

/** Launches the app with `pointsBalance`, and without a milestone dialog. */
export async function launchWithBalance(phone: TestPhone, pointsBalance: number, userFields = {}) {
  const { firestore, userId } = phone.server;
  const fields = { pointsBalance, seenMilestoneIds: ['tier_bronze', 'tier_silver'], ...userFields };
  await getUserRef(firestore, userId).update(fields);
  await phone.account.user.update(fields);
  await launchApp(phone);
}
