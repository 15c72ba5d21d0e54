import { createEmulatorContext } from '../../dev/emulators/adminContext';
import { createTestUser, expectRefusal } from '../support/backend';
import { callOverHttp, createIdToken, exchangeCustomToken } from '../support/httpCallable';
import { expectCustomToken, transferAccount } from '../support/transfer';

let owner;

beforeEach(async () => {
  owner = await createTestUser(createEmulatorContext());
});

it.each([
  ['getAccount', {}],
  ['awardPoints', { dates: [] }],
])('refuses a replay after the new phone has called %s', async (functionName, input) => {
  const { request, customToken } = await transferAccount(owner);
  await callOverHttp(functionName, input, await exchangeCustomToken(customToken));
  await expectRefusal(callOverHttp('redeemTransfer', request), 'invalid_credentials');
});

it('accepts a replay after a call from the old phone', async () => {
  const oldIdToken = await createIdToken(owner.userId);
  const { request } = await transferAccount(owner);
  await expectRefusal(callOverHttp('getAccount', {}, oldIdToken), 'session_revoked');
  await expectCustomToken(callOverHttp('redeemTransfer', request));
});
