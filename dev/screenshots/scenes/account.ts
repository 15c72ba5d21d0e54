import { scheduleDeletion } from '../../../functions/src/account/scheduleDeletion';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { readCurrentUser } from '../../../functions/src/runtime/currentUser';
import { getUserPrefix, USER_KEYS } from '../../../src/services/storage/storageKeys';
import type { Scene } from '../Scene';

export const showAccountDeletion: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ pointsBalance: 1240 });
  await phone.pressControl(t('tabs.Menu'), 'tab');
  await phone.pressControl(t('menu.deleteAccount'));
  await capture('delete-account');
  await phone.pressControl(t('deleteAccount.submit'));
  await capture('delete-account-confirm');
  await phone.pressControl(t('deleteAccount.confirm'));
  await phone.waitForText(t('sessionEnd.deleted.title'));
  await capture('delete-account-done');
};

export const showScheduledDeletion: Scene = async (phone, capture) => {
  const { t, page, server } = phone;
  const resident = { ...server, userId: await phone.signInAsNewResident(), tokenVersion: 0 };
  await server.firestore.runTransaction(async (transaction) =>
    scheduleDeletion(server, transaction, await readCurrentUser(resident, transaction)),
  );
  await page.reload();
  await phone.waitForText(t('scheduledDeletion.message'));
  await capture('scheduled-deletion-home');
  await phone.pressControl(t('tabs.Menu'), 'tab');
  await phone.pressControl(new RegExp(`^${t('notices.title')}`));
  await phone.waitForText(t('notices.private'));
  await capture('scheduled-deletion-message');
  await phone.pressControl(t('scheduledDeletion.cancel'));
  await phone.waitForText(t('scheduledDeletion.notScheduled'));
  await capture('scheduled-deletion-cancelled');
};

export const showRequiredUpdates: Scene = async (phone, capture) => {
  const { t, page, server } = phone;
  const userId = await phone.signInAsNewResident();
  await getUserRef(server.firestore, userId).update({ termsVersion: 0 });
  await page.reload();
  await phone.waitForText(t('termsUpdate.description'));
  await capture('terms-update');
  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('onboarding.terms.accept'));
  await phone.waitForText(t('termsUpdate.postpone'));
  await capture('terms-update-offline');

  // `config/app` would apply to every scene, so the phone's stored copy is changed instead.
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: getUserPrefix(userId) + USER_KEYS.overview,
    value: JSON.stringify({ formatVersion: 1, value: { minimumVersion: '999.0.0' } }),
  });
  await page.reload();
  await phone.waitForText(t('appUpdate.title'));
  await capture('update-required');
};

export const showEndedSessions: Scene = async (phone, capture) => {
  const { t, page, server } = phone;
  await getUserRef(server.firestore, await phone.signInAsNewResident()).delete();
  await page.reload();
  await phone.waitForText(t('sessionEnd.missing.title'));
  await capture('account-missing');
  await phone.pressControl(t('sessionEnd.startAgain'));
  await capture('account-missing-confirm');

  await page.evaluate(() => {
    const authKeys = Object.keys(localStorage).filter((key) => key.includes('authUser'));
    authKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
  await phone.waitForText(t('sessionEnd.unknown.title'));
  await capture('account-moved-or-deleted');
};
