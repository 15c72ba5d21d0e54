import { getDayStart, getFiscalYear, toDateKey, type DateKey } from '../../../src/domain/dates';
import { seedYearlyTiers } from '../../seed/seedBenefits';
import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';
import { openPoints } from './openScreens';

async function setPhoneDate(phone: PreviewPhone, date: DateKey): Promise<void> {
  await phone.page.clock.setSystemTime(getDayStart(date));
  await phone.updateSimulator({});
}

export const showBenefitCard: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  await openPoints(phone);
  await phone.pressControl(t('benefitCard.show'));
  await phone.waitForText(t('benefitCard.showToStaff'));
  await capture('benefit-card');

  await phone.fillField(t('shops.search'), 'おんせん');
  await phone.pressControl(/かわべ温泉|Riverside/);
  await capture('shop-sheet');
};

export const showBenefitCardNotReached: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ historyDayCount: 14 });
  await openPoints(phone);
  await phone.pressControl(t('benefitCard.show'));
  await phone.waitForText(t('benefitCard.sampleNotice'));
  await capture('benefit-card-not-reached');

  await phone.fillField(t('shops.search'), 'ぷーる');
  await phone.waitForText(t('shops.noMatchTitle'));
  await capture('shop-search-empty');
};

/** The yearly tiers start in three years, so no other scene shows them. */
export const showBenefitCardOffline: Scene = async (phone, capture) => {
  const { t, server } = phone;
  const fiscalYear = getFiscalYear(toDateKey(server.now));
  await seedYearlyTiers(server, fiscalYear + 3);
  await seedYearlyTiers(server, fiscalYear + 4);
  await phone.launchApp();
  await phone.updateSimulator({ healthReadResult: 'empty' });
  await phone.signInAsNewResident({
    nickname: 'あいうえおかきくけこさし',
    pointsBalance: 123_456,
    pointsByFiscalYear: { [fiscalYear + 3]: 2400, [fiscalYear + 4]: 210 },
    seenMilestoneIds: ['tier_gold', `tier_gold${fiscalYear + 3}`],
  });
  await openPoints(phone);
  await phone.pressControl(t('benefitCard.show'));
  await phone.waitForText(t('benefitCard.showToStaff'));
  await phone.updateSimulator({ network: 'offline' });
  await setPhoneDate(phone, `${fiscalYear + 1}-03-20`);
  await phone.waitForText(t('benefitCard.expiringTitle'));
  await capture('benefit-card-offline');

  await setPhoneDate(phone, `${fiscalYear + 1}-04-01`);
  await phone.waitForText(t('benefitCard.expiredTitle'));
  await capture('benefit-card-expired');

  await setPhoneDate(phone, `${fiscalYear + 4}-04-20`);
  await phone.pressControl(t('common.back'));
  await phone.pressControl(t('common.back'));
  await openPoints(phone);
  await capture('points-yearly-empty');
};
