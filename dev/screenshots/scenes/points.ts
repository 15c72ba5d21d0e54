import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { Scene } from '../Scene';
import { openPoints } from './openScreens';

export const showPointsAndBenefitCard: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  await openPoints(phone);
  await capture('points');

  await phone.pressControl(t('earningGuide.title'));
  await capture('points-guide');
  await phone.pressControl(t('common.close'));
  await phone.pressControl(t('benefitCard.show'));
  await phone.waitForText(t('benefitCard.showToStaff'));
  await capture('benefit-card');
};

export const showBenefitCardNotReached: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.updateSimulator({ healthReadResult: 'empty' });
  await phone.signInAsNewResident({ municipalityId: '35213' });
  await openPoints(phone);
  await capture('points-empty');
  await phone.pressControl(t('benefitCard.show'));
  await phone.waitForText(t('benefitCard.sampleNotice'));
  await capture('benefit-card-not-reached');
};

export const showBenefitCardOffline: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ nickname: 'あいうえおかきくけこさし', pointsBalance: 123_456 });
  await openPoints(phone);
  await phone.pressControl(t('benefitCard.show'));
  await phone.waitForText(t('benefitCard.showToStaff'));
  await phone.updateSimulator({ network: 'offline' });
  await capture('benefit-card-offline');

  await phone.page.clock.setSystemTime(`${new Date().getFullYear() + 2}-01-01`);
  await phone.updateSimulator({});
  await phone.waitForText(t('benefitCard.expiredTitle'));
  await capture('benefit-card-expired');
};
