import { handleCreateAccount } from '../../functions/src/account/createAccount';
import {
  handleDeleteAccount,
  handleDiscardUnusedAccount,
} from '../../functions/src/account/deleteAccount';
import { handleGetAccount } from '../../functions/src/account/getAccount';
import { handleFinishDeletions } from '../../functions/src/account/purgeAccount';
import { handleListGroupMembers } from '../../functions/src/groups/listGroupMembers';
import { handleReportName } from '../../functions/src/publicNames/reportName';
import { handleComputeRankings } from '../../functions/src/rankings/computeRankings';
import { listDates } from '../../src/domain/dates';
import {
  createIsolatedContext,
  createTestUser,
  expectRefusal,
  readRecords,
  readUser,
  storeRecord,
  TEST_ACCOUNT_INPUT,
} from '../support/backend';
import { createSyncedUser, createTestGroup, readGroup, setContextTime } from '../support/community';
import { dumpFirestore } from '../support/dumpFirestore';
import { interleaveRankingRun } from '../support/rankingRuns';
import { issueTestCode } from '../support/transfer';

const NICKNAME = 'Kikuno';
const TOMBSTONE = { deleted: true, deletedAt: expect.anything(), tokenVersion: 0 };

let context;
let resident;

beforeEach(async () => {
  context = createIsolatedContext();
  resident = await createSyncedUser(
    context,
    { '2026-12-30': 8765, '2027-01-07': 8765 },
    { nickname: NICKNAME },
  );
  await context.auth.createUser({ uid: resident.userId });
  await storeRecord(resident, { type: 'weight', weightKg: 64.27 });
});

async function storeTenYears({ firestore, userId }) {
  const batch = firestore.batch();
  for (const date of listDates({ startDate: '2016-12-01', endDate: '2026-11-30' })) {
    batch.set(firestore.doc(`users/${userId}/dailySteps/${date}`), { userId, date, steps: 8765 });
    batch.set(firestore.doc(`users/${userId}/records/${date}`), { userId, weightKg: 64.27 });
    batch.set(firestore.doc(`users/${userId}/points/${date}_steps`), { userId, date, points: 10 });
  }
  batch.set(firestore.doc(`users/${userId}/checkIns/walk`), { userId, eventId: 'walk' });
  await batch.commit();
}

async function listMatchingPaths(pattern: RegExp) {
  const documents = Object.entries(await dumpFirestore(context.firestore));
  return documents
    .filter((document) => pattern.test(JSON.stringify(document)))
    .map(([path]) => path);
}

async function interruptDeletion(user = resident) {
  jest.spyOn(context.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('interrupted'));
  await expect(handleDeleteAccount(user)).rejects.toThrow('interrupted');
}

describe('deleteAccount', () => {
  it('leaves only bookkeeping of a resident with ten years of data', async () => {
    const neighbor = await createSyncedUser(context, { '2027-01-07': 3000 });
    await createTestGroup(resident, [neighbor]);
    await handleListGroupMembers({ ...neighbor, user: await readUser(neighbor) });
    await handleReportName(neighbor, { scope: 'individual', targetId: resident.userId });
    await issueTestCode(resident, 'transfer');
    await issueTestCode(resident, 'recovery');
    await handleComputeRankings(context);
    await storeTenYears(resident);

    await handleDeleteAccount(resident);

    expect(await listMatchingPaths(/Kikuno|:64\.27|:8765\b/)).toEqual([]);
    expect(await listMatchingPaths(new RegExp(resident.userId))).toEqual([
      `nameRemovals/${resident.userId}`,
      `users/${resident.userId}`,
    ]);
  }, 300_000);

  it('reduces the user document to a tombstone', async () => {
    await handleDeleteAccount(resident);
    expect(await readUser(resident)).toEqual(TOMBSTONE);
  });

  it('deletes the Auth user', async () => {
    await handleDeleteAccount(resident);
    await expect(context.auth.getUser(resident.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('keeps the records of other residents', async () => {
    const neighbor = await createTestUser(context);
    await storeRecord(neighbor, { type: 'weight', weightKg: 70 });
    await handleDeleteAccount(resident);
    expect(await readRecords(neighbor)).toMatchObject([{ weightKg: 70 }]);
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
    expect(await listMatchingPaths(/Kikuno/)).toContainEqual(
      expect.stringContaining('individual_month_2026-12-01'),
    );

    await handleDeleteAccount(setContextTime(resident, '2027-01-20T12:30'));

    expect(await listMatchingPaths(/Kikuno/)).toEqual([]);
  });

  it('keeps the name out of a ranking run in progress', async () => {
    await interleaveRankingRun(context, () => handleDeleteAccount(resident));
    expect(await listMatchingPaths(/Kikuno/)).toEqual([]);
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

describe('an interrupted deletion', () => {
  it('has already ended the session', async () => {
    await interruptDeletion();
    await expectRefusal(handleGetAccount(resident), 'session_revoked');
  });

  it.each([
    ['a retry', () => handleDeleteAccount(resident)],
    ['the sweep', () => handleFinishDeletions(context)],
  ])('is finished by %s', async (_, finishDeletion) => {
    await interruptDeletion();
    await finishDeletion();
    expect(await listMatchingPaths(/Kikuno|:64\.27|isDeletionPending/)).toEqual([]);
  });

  it('is finished by the sweep when only the Auth user remains', async () => {
    jest.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('interrupted'));
    await expect(handleDeleteAccount(resident)).rejects.toThrow('interrupted');
    await handleFinishDeletions(context);
    expect((await context.auth.listUsers()).users).toEqual([]);
  });

  it('does not block the sweep of other accounts when it fails again', async () => {
    const neighbor = await createSyncedUser(context, { '2027-01-07': 3000 });
    await interruptDeletion(resident);
    await interruptDeletion(neighbor);
    jest
      .spyOn(context.firestore, 'recursiveDelete')
      .mockRejectedValueOnce(new Error('interrupted'));

    await expect(handleFinishDeletions(context)).rejects.toThrow('1 of 2 deletions failed');

    expect(await listMatchingPaths(/isDeletionPending/)).toHaveLength(1);
  });
});

describe('finishDeletions', () => {
  it('changes nothing for an active account', async () => {
    const documents = await dumpFirestore(context.firestore);
    await handleFinishDeletions(context);
    expect(await dumpFirestore(context.firestore)).toEqual(documents);
  });
});

describe('discardUnusedAccount', () => {
  it('deletes an account that has never synced', async () => {
    const newcomer = await createTestUser(context);
    await handleDiscardUnusedAccount(newcomer);
    expect(await readUser(newcomer)).toEqual(TOMBSTONE);
  });

  it('keeps an account that has synced', async () => {
    await handleDiscardUnusedAccount(resident);
    expect(await readUser(resident)).toMatchObject({ nickname: NICKNAME, deleted: false });
  });
});
