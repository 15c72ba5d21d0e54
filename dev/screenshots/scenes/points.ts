import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { getRecordsCollection } from '../../../functions/src/firestore/collections';
import { addPointEntry } from '../../../functions/src/points/writePointChanges';
import { readCurrentUser } from '../../../functions/src/runtime/currentUser';
import type { ServerContext } from '../../../functions/src/runtime/serverContext';
import { getDayStart, getFiscalYear, toDateKey, type DateKey } from '../../../src/domain/dates';
import { createHealthRecord } from '../../../src/domain/records/healthRecord';
import { createRecordDocument } from '../../../src/domain/records/recordDocument';
import { seedYearlyTiers } from '../../seed/seedBenefits';
import { seedResident } from '../../seed/seedResident';
import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';
import { openPoints } from './openScreens';

const UNCAPPED_ENTRIES = [
  { reason: 'event', points: 20, title: '萩城下町ウォーキング', titleEn: 'Hagi castle town walk' },
  { reason: 'adjustment', points: -5, title: '重複して付いた分を取り消しました' },
] as const;

/** Seeds a resident whose first sync reaches the cap, with an event and an adjustment besides. */
async function seedCappedResident(server: ServerContext): Promise<string> {
  const { firestore, now } = server;
  const context = { ...server, userId: randomUUID(), tokenVersion: 0 };
  await seedResident(server, { id: context.userId, historyDayCount: 2, pointsBalance: 1160 });
  const checkup = createHealthRecord(
    { id: randomUUID(), type: 'checkup', checkupKind: 'specific', recordedAt: now },
    now,
  );
  await getRecordsCollection(firestore, context.userId)
    .doc(checkup.id)
    .set(createRecordDocument(checkup, context.userId, Timestamp));
  for (const fields of UNCAPPED_ENTRIES) {
    await firestore.runTransaction(async (transaction) => {
      const user = await readCurrentUser(context, transaction);
      await addPointEntry(context, transaction, user, {
        ...fields,
        id: fields.reason,
        refId: null,
      });
    });
  }
  return context.userId;
}

async function setPhoneDate(phone: PreviewPhone, date: DateKey): Promise<void> {
  await phone.page.clock.setSystemTime(getDayStart(date));
  await phone.updateSimulator({});
}

export const showPoints: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(await seedCappedResident(phone.server));
  await openPoints(phone);
  await capture('points');
  await phone.pressControl(t('earningGuide.title'));
  await capture('points-guide');
};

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
