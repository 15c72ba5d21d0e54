import type { Scene } from '../Scene';

export const showReminders: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident();
  await phone.pressControl(t('tabs.Menu'), 'tab');
  await phone.pressControl(t('reminders.title'));
  await phone.pressControl(t('reminders.dayParts.morning.title'), 'switch');
  await phone.pressControl(t('reminders.dayParts.evening.title'), 'switch');
  await phone.pressControl(t('reminders.municipalityEvents'), 'switch');
  await phone.waitForText(t('reminders.remindedEvents'));
  await capture('reminders');

  await phone.updateSimulator({ notificationPermission: 'denied' });
  await phone.waitForText(t('reminders.deniedTitle'));
  await capture('reminders-denied');
};
