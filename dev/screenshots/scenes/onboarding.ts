import { randomUUID } from 'node:crypto';
import { getYear, toDateKey } from '../../../src/domain/dates';
import { seedGroup } from '../../seed/seedGroup';
import type { Scene } from '../Scene';

export const showOnboarding: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.waitForText(t('welcome.start'));
  await capture('onboarding-welcome');
  await phone.press(t('welcome.start'));
  await capture('onboarding-terms');
  await phone.press(t('legal.privacy'));
  await capture('onboarding-privacy-policy');
  await phone.press(t('common.back'));
  await phone.press(t('onboarding.terms.accept'));

  await phone.fillField(t('profile.height'), '17');
  await phone.press(t('common.continue'));
  await capture('onboarding-profile-errors');
  await phone.fillField(t('profile.nickname'), 'はる');
  await phone.fillField(t('profile.height'), '170');
  await phone.press(t('profile.sexes.f'), 'radio');
  await phone.press(t('profile.birthYear'));
  await capture('onboarding-birth-year');
  // From age 65 the preview's steps meet the default goal, and a milestone dialog covers Home.
  await phone.press(String(getYear(toDateKey(Date.now())) - 64), 'radio');
  await capture('onboarding-profile');

  await phone.updateSimulator({ network: 'offline' });
  await phone.press(t('common.continue'));
  await phone.waitForText(t('common.loadFailed'));
  await capture('onboarding-municipality-offline');
  await phone.updateSimulator({ network: 'online' });
  await phone.press(/萩市|Hagi City/, 'radio');
  await capture('onboarding-municipality');
  await phone.press(t('common.continue'));

  await capture('onboarding-group');
  await phone.fillField(t('groups.joinCode'), '0000 0000');
  await phone.press(t('groups.join'));
  await phone.waitForText(t('failure.invalid_code'));
  await capture('onboarding-group-wrong-code');
  const group = await seedGroup(phone.server, { name: '総務課', residentIds: [randomUUID()] });
  await phone.fillField(t('groups.joinCode'), group.joinCode);
  await phone.press(t('groups.join'));
  await phone.waitForText(t('groups.joined'));
  await capture('onboarding-group-joined');
  await phone.press(t('common.continue'));

  await capture('onboarding-health');
  await phone.press(t('common.continue'));
  await phone.waitForSync();
  await capture('onboarding-first-home');
};
