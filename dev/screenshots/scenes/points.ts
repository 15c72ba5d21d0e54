import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { getRecordsCollection } from '../../../functions/src/firestore/collections';
import { addPointEntry } from '../../../functions/src/points/writePointChanges';
import { readCurrentUser } from '../../../functions/src/runtime/currentUser';
import type { ServerContext } from '../../../functions/src/runtime/serverContext';
import { createHealthRecord } from '../../../src/domain/records/healthRecord';
import { createRecordDocument } from '../../../src/domain/records/recordDocument';
import { seedResident } from '../../seed/seedResident';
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

export const showPoints: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(await seedCappedResident(phone.server));
  await openPoints(phone);
  await capture('points');
  await phone.pressControl(t('earningGuide.title'));
  await capture('points-guide');
};
