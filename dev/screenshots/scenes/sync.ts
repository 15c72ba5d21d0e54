import { DAY_MS } from '../../../src/domain/dates';
import { getUserPrefix, USER_KEYS } from '../../../src/services/storage/storageKeys';
import type { Scene } from '../Scene';
import { openPoints } from './openScreens';
import { scrollToText } from './scrollToText';

export const showSyncWarnings: Scene = async (phone, capture) => {
  const { t, page } = phone;
  const userId = await phone.signInAsNewResident({ historyDayCount: 10 });
  const outboxKey = getUserPrefix(userId) + USER_KEYS.outbox;
  await page.evaluate((key) => localStorage.setItem(key, '{'), outboxKey);
  await page.clock.setSystemTime(Date.now() - DAY_MS);
  await page.reload();
  await phone.waitForText(t('sync.wrongClock.title'));
  await capture('sync-wrong-clock-and-lost-entries');

  await phone.pressControl(t('common.close'));
  await page.clock.setSystemTime(Date.now());
  await phone.updateSimulator({});
  await phone.getByText(t('sync.wrongClock.title')).waitFor({ state: 'hidden' });
  await phone.updateSimulator({ network: 'offline', todaySteps: 9000 });
  await page.clock.setSystemTime(Date.now() + 22 * DAY_MS);
  await phone.updateSimulator({ todaySteps: 3200 });
  await scrollToText(phone, t('sync.pointsExpiring.title'));
  await capture('sync-points-expiring');
};

export const showHistoryDownload: Scene = async (phone, capture) => {
  const { t, page } = phone;
  const manifestKey = getUserPrefix(await phone.signInAsNewResident()) + USER_KEYS.manifest;

  for (const network of ['unresponsive', 'offline'] as const) {
    const stateName = network === 'offline' ? 'load-error' : 'loading';
    await phone.updateSimulator({ network, todaySteps: 4200 });
    await page.evaluate((key) => localStorage.removeItem(key), manifestKey);
    await page.reload();
    await openPoints(phone);
    await capture(`points-${stateName}`);
    await phone.pressControl(t('common.back'));
    await capture(`home-${stateName}`);
    await phone.pressControl(t('tabs.Records'), 'tab');
    await capture(`records-${stateName}`);
  }
};
