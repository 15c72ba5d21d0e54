import { randomUUID } from 'node:crypto';
import { getYear, toDateKey } from '../../../src/domain/dates';
import { seedGroup } from '../../seed/seedGroup';
import type { Scene } from '../Scene';

export const showOnboarding: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.launchApp();
  await phone.waitForText(t('welcome.start'));
  await capture('onboarding-welcome');
  await phone.pressControl(t('welcome.start'));
  await capture('onboarding-terms');
  await phone.pressControl(t('legal.privacy'));
  await capture('onboarding-privacy-policy');
  await phone.pressControl(t('common.back'));
  await phone.pressControl(t('onboarding.terms.accept'));

  await phone.fillField(t('profile.height'), '17');
  await phone.pressControl(t('common.continue'));
  await capture('onboarding-profile-errors');
  await phone.fillField(t('profile.nickname'), 'はる');
  await phone.fillField(t('profile.height'), '170');
  await phone.pressControl(t('profile.sexes.f'), 'radio');
  await phone.pressControl(t('profile.birthYear'));
  await capture('onboarding-birth-year');
  // From age 65 the preview's steps meet the default goal, and a milestone dialog covers Home.
  await phone.pressControl(String(getYear(toDateKey(Date.now())) - 64), 'radio');

  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('common.continue'));
  await phone.waitForText(t('common.loadFailed'));
  await capture('onboarding-municipality-offline');
  await phone.updateSimulator({ network: 'online' });
  await phone.pressControl(/萩市|Hagi City/, 'radio');
  await capture('onboarding-municipality');
  await phone.pressControl(t('common.continue'));

  await phone.fillField(t('groups.joinCode'), '0000 0000');
  await phone.pressControl(t('groups.join'));
  await phone.waitForText(t('failure.invalid_code'));
  await capture('onboarding-group-wrong-code');
  const group = await seedGroup(phone.server, { name: '総務課', residentIds: [randomUUID()] });
  await phone.fillField(t('groups.joinCode'), group.joinCode);
  await phone.pressControl(t('groups.join'));
  await phone.waitForText(t('groups.onboarding.joinsAtEnd'));
  await capture('onboarding-group-confirmed');
  await phone.pressControl(t('common.continue'));

  await capture('onboarding-health');
  await phone.pressControl(t('common.continue'));
  await phone.waitForSync();
  await capture('onboarding-first-home');
};
