import { handleFinishDeletions } from '../../functions/src/account/purgeAccount';
import { createTestUser, createTestUsers } from '../support/account/testUsers';
import { createIsolatedContext } from '../support/server/contexts';
import { readCollection, runStaff, runStaffOrThrow } from '../support/staff/staffCommands';
import { storeDailySteps } from '../support/steps/storedSteps';

const CARD_NUMBER = '000011112222';

let context;
let restoredUser;

beforeEach(async () => {
  context = createIsolatedContext();
  [restoredUser] = await Promise.all([
    createTestUser(context, { id: 'restored', cardNumber: CARD_NUMBER }),
    createTestUser(context, { id: 'active' }),
    context.auth.createUser({ uid: 'active' }),
  ]);
});

async function repeatDeletions(...options) {
  const result = await runStaff(context, 'repeat-deletions', ...options);
  const users = await readCollection(context, 'users');
  return { ...result, deletedIds: users.filter(({ deleted }) => deleted).map(({ id }) => id) };
}

it('only lists the account without --apply', async () => {
  expect(await repeatDeletions()).toEqual({
    exitCode: 0,
    output: expect.stringContaining('run: 1\n  Haru (card 000011112222): 0 pt, last sync never'),
    deletedIds: [],
  });
});

it('marks only the account without an Auth user, across several lookups', async () => {
  const others = await createTestUsers(context, 100);
  await context.auth.importUsers(others.map(({ userId }) => ({ uid: userId })));
  expect((await repeatDeletions('--apply', '--count=1')).deletedIds).toEqual(['restored']);
});

it("has finishDeletions remove the account's data", async () => {
  await storeDailySteps(restoredUser, '2027-01-07', 8000);
  await runStaffOrThrow(context, 'repeat-deletions', '--apply', '--count=1');
  await handleFinishDeletions(context);
  expect(await readCollection(context, 'users/restored/dailySteps')).toEqual([]);
});

it('logs who deleted which account', async () => {
  await repeatDeletions('--apply', '--count=1');
  expect(await readCollection(context, 'staffLog')).toMatchObject([
    { operator: 'sato@office', command: 'repeat-deletions', userId: 'restored' },
  ]);
});

it('keeps an account that --keep names', async () => {
  expect(await repeatDeletions('--keep', CARD_NUMBER, '--apply', '--count=0')).toMatchObject({
    exitCode: 0,
    deletedIds: [],
  });
});

it.each([[[]], [['--count=2']]])('refuses --apply with the options %j', async (options) => {
  expect(await repeatDeletions('--apply', ...options)).toEqual({
    exitCode: 2,
    output: expect.stringContaining('pass --apply --count 1'),
    deletedIds: [],
  });
});

it('refuses when Auth is empty, even with one account', async () => {
  await context.auth.deleteUser('active');
  await context.firestore.doc('users/active').delete();
  expect(await repeatDeletions('--apply', '--count=1')).toEqual({
    exitCode: 2,
    output: expect.stringContaining('1 of 1 accounts have no Auth user'),
    deletedIds: [],
  });
});

it('refuses when more than 10% of the accounts, rounded up, have no Auth user', async () => {
  await createTestUser(context);
  expect(await repeatDeletions('--apply', '--count=2')).toEqual({
    exitCode: 2,
    output: expect.stringContaining('2 of 3 accounts have no Auth user'),
    deletedIds: [],
  });
});

it('marks no account when Auth is unreachable', async () => {
  jest.spyOn(context.auth, 'getUsers').mockRejectedValue(new Error('connection lost'));
  expect(await repeatDeletions('--apply', '--count=1')).toEqual({
    exitCode: 2,
    output: 'error: connection lost',
    deletedIds: [],
  });
});
