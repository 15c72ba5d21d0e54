import { Timestamp } from 'firebase-admin/firestore';
import { handleCreateAccount } from '../../../functions/src/account/createAccount';
import {
  handleDeleteAccount,
  handleDiscardUnusedAccount,
} from '../../../functions/src/account/deleteAccount';
import { handleListGroupMembers } from '../../../functions/src/groups/listGroupMembers';
import { handleReportName } from '../../../functions/src/publicNames/reportName';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { listDates } from '../../../src/domain/dates';
import { createTestUser, readUser, TEST_ACCOUNT_INPUT } from '../../support/account/testUsers';
import { createTestGroup, readGroup } from '../../support/groups/testGroups';
import { interleaveRankingRun } from '../../support/rankings/rankingRuns';
import { readRecords, storeRecord } from '../../support/records/storedRecords';
import { setContextTime, createIsolatedContext } from '../../support/server/contexts';
import { listMatchingPaths } from '../../support/server/dumpFirestore';
import { expectRefusal } from '../../support/server/expectRefusal';
import { createSyncedUser } from '../../support/steps/syncSteps';
import { issueTestCode } from '../../support/transfer/transferCodes';

const NICKNAME = 'Kikuno';
const TOMBSTONE = { deleted: true, deletedAt: expect.anything(), tokenVersion: 0 };

let context;
let resident;

beforeEach(async () => {
  context = createIsolatedContext();
  resident = await createSyncedUser(
    context,
    { '2026-12-30': 8765, '2027-01-07': 8765 },
    { nickname: NICKNAME, createdAt: Timestamp.fromMillis(0) },
  );
  await context.auth.createUser({ uid: resident.userId });
  await storeRecord(resident, { type: 'weight', weightKg: 64.27 });
});

async function storeTenYearsOfData({ firestore, userId }) {
  const batch = firestore.batch();
  for (const date of listDates({ startDate: '2016-12-01', endDate: '2026-11-30' })) {
    batch.set(firestore.doc(`users/${userId}/dailySteps/${date}`), { userId, date, steps: 8765 });
    batch.set(firestore.doc(`users/${userId}/records/${date}`), { userId, weightKg: 64.27 });
    batch.set(firestore.doc(`users/${userId}/points/${date}_steps`), { userId, date, points: 10 });
  }
  batch.set(firestore.doc(`users/${userId}/checkIns/walk`), { userId, eventId: 'walk' });
  batch.set(firestore.doc(`users/${userId}/messages/reply`), {
    title: 'Reply',
    body: 'Thank you.',
  });
  await batch.commit();
}

describe('deleteAccount', () => {
  it('leaves only the tombstone and the removal record of a resident with ten years of data', async () => {
    const otherResident = await createSyncedUser(context, { '2027-01-07': 3000 });
    await createTestGroup(resident, [otherResident]);
    await handleListGroupMembers({ ...otherResident, user: await readUser(otherResident) });
    await handleReportName(otherResident, { scope: 'individual', targetId: resident.userId });
    await issueTestCode(resident, 'transfer');
    await issueTestCode(resident, 'recovery');
    await handleComputeRankings(context);
    await storeTenYearsOfData(resident);

    await handleDeleteAccount(resident);

    expect(await listMatchingPaths(context, /Kikuno|:64\.27|:8765\b/)).toEqual([]);
    expect(await listMatchingPaths(context, new RegExp(resident.userId))).toEqual([
      `nameRemovals/${resident.userId}`,
      `users/${resident.userId}`,
    ]);
  }, 300_000);

  it('reduces the user document to a tombstone', async () => {
    await handleDeleteAccount(resident);
    expect(await readUser(resident)).toEqual(TOMBSTONE);
  });

  it('removes the card number and free text from the staff log', async () => {
    const entry = { command: 'adjust-points', userId: resident.userId, points: 20 };
    const personalFields = { cardNumber: '123456789012', reason: 'Check-up', title: 'Hello' };
    const entryRef = await context.firestore
      .collection('staffLog')
      .add({ ...entry, ...personalFields });
    await handleDeleteAccount(resident);
    expect((await entryRef.get()).data()).toEqual(entry);
  });

  it('deletes the Auth user', async () => {
    await handleDeleteAccount(resident);
    await expect(context.auth.getUser(resident.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('keeps the records of other residents', async () => {
    const otherResident = await createTestUser(context);
    await storeRecord(otherResident, { type: 'weight', weightKg: 70 });
    await handleDeleteAccount(resident);
    expect(await readRecords(otherResident)).toMatchObject([{ weightKg: 70 }]);
  });

  it('passes an owned group to the remaining member', async () => {
    const member = await createTestUser(context);
    const { groupId } = await createTestGroup(resident, [member]);
    await handleDeleteAccount(resident);
    expect(await readGroup(context, groupId)).toMatchObject({
      ownerUserId: member.userId,
      memberCount: 1,
    });
  });

  it('removes the name from a final ranking', async () => {
    await handleComputeRankings(context);
    await handleComputeRankings(setContextTime(context, '2027-01-20T12:00'));
    expect(await listMatchingPaths(context, /Kikuno/)).toContainEqual(
      expect.stringContaining('individual_month_2026-12-01'),
    );

    await handleDeleteAccount(setContextTime(resident, '2027-01-20T12:30'));

    expect(await listMatchingPaths(context, /Kikuno/)).toEqual([]);
  });

  it('keeps the name out of a ranking run in progress', async () => {
    await interleaveRankingRun(context, () => handleDeleteAccount(resident));
    expect(await listMatchingPaths(context, /Kikuno/)).toEqual([]);
  });

  it('succeeds again after it has completed', async () => {
    await handleDeleteAccount(resident);
    await expect(handleDeleteAccount(resident)).resolves.toEqual({});
  });

  it('prevents the unexpired ID token from creating the account again', async () => {
    await handleDeleteAccount(resident);
    await expectRefusal(handleCreateAccount(resident, TEST_ACCOUNT_INPUT), 'session_revoked');
  });
});

describe('discardUnusedAccount', () => {
  it('deletes an account that has never synced', async () => {
    const unsyncedResident = await createTestUser(context);
    await handleDiscardUnusedAccount(unsyncedResident);
    expect(await readUser(unsyncedResident)).toEqual(TOMBSTONE);
  });

  it('keeps an account that has synced', async () => {
    await handleDiscardUnusedAccount(resident);
    expect(await readUser(resident)).toMatchObject({ nickname: NICKNAME, deleted: false });
  });
});
