import { Timestamp } from 'firebase-admin/firestore';
import { getUserRef } from '../../functions/src/firestore/collections';
import { DAY_MS } from '../../src/domain/dates';
import { createSignedInPhone, type TestPhone } from './TestPhone';

const ACCOUNT_AGE_DAYS = 800;

/** Erases the phone's data but keeps its sign-in, so the next launch restores it from the server. */
export async function eraseLocalData(phone: TestPhone) {
  await phone.killApp();
  phone.plainStorage.items.clear();
}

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
