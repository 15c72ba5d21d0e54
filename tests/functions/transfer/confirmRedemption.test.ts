import { createTestUser, readUser } from '../../support/account/testUsers';
import {
  callFunction,
  createIdToken,
  exchangeCustomToken,
} from '../../support/server/callFunction';
import { createTestContext } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';
import { expectCustomToken, transferAccount } from '../../support/transfer/transferCodes';

const CONFIRMING_CALLS = [
  ['getAccount', {}],
  ['awardPoints', { dates: [] }],
  ['listNotices', {}],
];

let owner;

beforeEach(async () => {
  owner = await createTestUser(createTestContext());
});

it.each(CONFIRMING_CALLS)(
  'refuses a replay after the new phone has called %s',
  async (functionName, input) => {
    const { request, customToken } = await transferAccount(owner);
    await callFunction(functionName, input, await exchangeCustomToken(customToken));
    await expectRefusal(callFunction('redeemTransfer', request), 'invalid_credentials');
  },
);

it('accepts a replay after a call from the old phone', async () => {
  const oldIdToken = await createIdToken(owner.userId);
  const { request } = await transferAccount(owner);
  await expectRefusal(callFunction('getAccount', {}, oldIdToken), 'session_revoked');
  await expectCustomToken(callFunction('redeemTransfer', request));
});

it.each(CONFIRMING_CALLS)('%s stores the tokenVersion of a newer token', async (name, input) => {
  await callFunction(name, input, await createIdToken(owner.userId, { tokenVersion: 2 }));
  expect((await readUser(owner)).tokenVersion).toBe(2);
});

it('leaves the document of a deleted account unchanged', async () => {
  const deletedUser = await createTestUser(createTestContext(), { deleted: true });
  const idToken = await createIdToken(deletedUser.userId, { tokenVersion: 2 });
  await expectRefusal(callFunction('getAccount', {}, idToken), 'session_revoked');
  expect((await readUser(deletedUser)).tokenVersion).toBe(0);
});
