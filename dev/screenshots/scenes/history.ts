import { getUserPrefix, USER_KEYS } from '../../../src/services/storage/storageKeys';
import type { Scene } from '../Scene';
import { openPoints } from './openScreens';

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
