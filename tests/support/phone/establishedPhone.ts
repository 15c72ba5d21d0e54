import { Timestamp } from 'firebase-admin/firestore';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { DAY_MS } from '../../../src/domain/dates';
import { eraseLocalData } from './reinstallApp';
import { createSignedInPhone } from './TestPhone';

const ACCOUNT_AGE_DAYS = 800;

/** Returns a phone with an 800-day-old account. It downloads its history at the next launch. */
export async function createEstablishedPhone(userFields = {}) {
  const phone = await createSignedInPhone();
  const { firestore, userId, now } = phone.server;
  await getUserRef(firestore, userId).update({
    createdAt: Timestamp.fromMillis(now - ACCOUNT_AGE_DAYS * DAY_MS),
    dailyStepGoal: 8000,
    ...userFields,
  });
  await eraseLocalData(phone);
  await phone.startApp();
  return phone;
}
