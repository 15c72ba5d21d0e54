import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../src/domain/dates';
import type { Scene } from '../Scene';

export const showDataExport: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ createdAt: Timestamp.fromMillis(Date.now() - 800 * DAY_MS) });
  await phone.pressControl(t('tabs.Menu'), 'tab');
  await phone.pressControl(t('menu.exportData'));
  await capture('data-export');
  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('dataExport.exportAll'));
  await phone.waitForText(t('dataExport.downloadFailed'));
  await capture('data-export-offline');
};
