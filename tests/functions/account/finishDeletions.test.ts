import { handleDeleteAccount } from '../../../functions/src/account/deleteAccount';
import { handleGetAccount } from '../../../functions/src/account/getAccount';
import { handleFinishDeletions } from '../../../functions/src/account/purgeAccount';
import { storeRecord } from '../../support/records/storedRecords';
import { createIsolatedContext } from '../../support/server/contexts';
import { dumpFirestore, listMatchingPaths } from '../../support/server/dumpFirestore';
import { expectRefusal } from '../../support/server/expectRefusal';
import { createSyncedUser } from '../../support/steps/syncSteps';

let context;
let resident;

function failNextRecursiveDelete() {
  jest.spyOn(context.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('interrupted'));
}

async function interruptDeletion(caller = resident) {
  failNextRecursiveDelete();
  await expect(handleDeleteAccount(caller)).rejects.toThrow('interrupted');
}

beforeEach(async () => {
  context = createIsolatedContext();
  resident = await createSyncedUser(context, { '2027-01-07': 8765 }, { nickname: 'Kikuno' });
  await context.auth.createUser({ uid: resident.userId });
  await storeRecord(resident, { type: 'weight', weightKg: 64.27 });
});

describe('an interrupted deletion', () => {
  it('has already ended the session', async () => {
    await interruptDeletion();
    await expectRefusal(handleGetAccount(resident), 'session_revoked');
  });

  it.each([
    ['a retry', () => handleDeleteAccount(resident)],
    ['finishDeletions', () => handleFinishDeletions(context)],
  ])('is finished by %s', async (_, finishDeletion) => {
    await interruptDeletion();
    await finishDeletion();
    expect(await listMatchingPaths(context, /Kikuno|:64\.27|isDeletionPending/)).toEqual([]);
  });

  it('is finished by finishDeletions when only the Auth user remains', async () => {
    jest.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('interrupted'));
    await expect(handleDeleteAccount(resident)).rejects.toThrow('interrupted');
    await handleFinishDeletions(context);
    expect((await context.auth.listUsers()).users).toEqual([]);
  });

  it('does not block the deletion of other accounts when it fails again', async () => {
    const otherResident = await createSyncedUser(context, { '2027-01-07': 3000 });
    await interruptDeletion(resident);
    await interruptDeletion(otherResident);
    failNextRecursiveDelete();

    await expect(handleFinishDeletions(context)).rejects.toThrow('1 of 2 deletions failed');

    expect(await listMatchingPaths(context, /isDeletionPending/)).toHaveLength(1);
  });
});

describe('finishDeletions', () => {
  it('changes nothing for an active account', async () => {
    const documents = await dumpFirestore(context.firestore);
    await handleFinishDeletions(context);
    expect(await dumpFirestore(context.firestore)).toEqual(documents);
  });
});
