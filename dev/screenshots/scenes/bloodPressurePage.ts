import type { Scene } from '../Scene';

export const showBloodPressurePage: Scene = async (phone, capture) => {
  const { t, page } = phone;
  await phone.signInAsNewResident();
  await phone.pressControl(t('tabs.Menu'), 'tab');
  await phone.updateSimulator({ network: 'unresponsive' });
  await phone.pressControl(t('bloodPressurePage.title'));
  await capture('blood-pressure-page-loading');

  await phone.updateSimulator({ network: 'offline' });
  await phone.waitForText(t('bloodPressurePage.loadFailed'));
  await capture('blood-pressure-page-offline');

  await phone.updateSimulator({ network: 'online' });
  await phone.pressControl(t('common.retry'));
  await page.frameLocator('iframe').getByText('135/85').waitFor();
  await capture('blood-pressure-page');
};
