import { handleFinishDeletions } from '../../../functions/src/account/purgeAccount';
import { handleCancelDeletion } from '../../../functions/src/account/scheduleDeletion';
import { getMessagesCollection } from '../../../functions/src/notices/sendMessage';
import { scheduleTestDeletion } from '../../support/account/scheduleTestDeletion';
import { createIsolatedUser, readUser } from '../../support/account/testUsers';
import { parseJapanTime } from '../../support/parseJapanTime';
import { setContextTime } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';

const DUE_TIME = '2027-01-22T00:30';

let resident;

beforeEach(async () => {
  resident = setContextTime(await createIsolatedUser(), '2027-01-08T00:30');
  await scheduleTestDeletion(resident);
});

function runJobAt(dateTime: string) {
  return handleFinishDeletions(setContextTime(resident, dateTime));
}

async function readMessages() {
  const { docs } = await getMessagesCollection(resident.firestore, resident.userId).get();
  return docs.map((message) => message.data());
}

it('sends a message with the Japan date and the cancel action', async () => {
  expect(await readMessages()).toMatchObject([
    {
      body: expect.stringContaining('2027年1月22日'),
      bodyEn: expect.stringContaining('22 January 2027'),
      action: 'cancelDeletion',
    },
  ]);
});

it('keeps the first due time when it is scheduled again', async () => {
  const dueAt = await scheduleTestDeletion(setContextTime(resident, '2027-01-10T12:00'));
  expect(dueAt).toBe(parseJapanTime(DUE_TIME));
});

it('keeps the account one minute before 14 days have passed', async () => {
  await runJobAt('2027-01-22T00:29');
  expect(await readUser(resident)).toMatchObject({ deleted: false });
});

it('keeps the account after a cancellation', async () => {
  await handleCancelDeletion(resident);
  await runJobAt(DUE_TIME);
  expect(await readUser(resident)).toMatchObject({ deleted: false });
});

it('keeps the account after a cancellation between the query and the transaction of the job', async () => {
  const { firestore } = resident;
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (operation) => {
    await handleCancelDeletion(resident);
    return firestore.runTransaction(operation);
  });
  await runJobAt(DUE_TIME);
  expect(await readUser(resident)).toMatchObject({ deleted: false });
});

describe('after 14 days', () => {
  beforeEach(() => runJobAt(DUE_TIME));

  it('leaves a tombstone', async () => {
    expect(await readUser(resident)).toEqual({
      deleted: true,
      deletedAt: expect.anything(),
      tokenVersion: 0,
    });
  });

  it('deletes the messages', async () => {
    expect(await readMessages()).toEqual([]);
  });

  it('refuses a cancellation', async () => {
    await expectRefusal(handleCancelDeletion(resident), 'session_revoked');
  });
});
