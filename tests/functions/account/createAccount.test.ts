import { handleCreateAccount } from '../../../functions/src/account/createAccount';
import { handleGetAccount } from '../../../functions/src/account/getAccount';
import { createTestUser, readUser, TEST_ACCOUNT_INPUT } from '../../support/account/testUsers';
import { createIsolatedContext } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';

let caller;

beforeEach(async () => {
  caller = { ...createIsolatedContext(), userId: 'new-user', tokenVersion: 0 };
  await caller.firestore.doc('municipalities/35204').set({ name: '萩市', population: 44626 });
});

describe('createAccount', () => {
  it('stores the profile with a balance of 0', async () => {
    await handleCreateAccount(caller, TEST_ACCOUNT_INPUT);
    expect(await readUser(caller)).toMatchObject({
      ...TEST_ACCOUNT_INPUT,
      authUid: 'new-user',
      pointsBalance: 0,
    });
  });

  it('assigns a 12-digit card number', async () => {
    const user = await handleCreateAccount(caller, TEST_ACCOUNT_INPUT);
    expect(user.cardNumber).toMatch(/^\d{12}$/);
  });

  it('returns an existing account unchanged', async () => {
    const user = await handleCreateAccount(caller, TEST_ACCOUNT_INPUT);
    const retry = handleCreateAccount(caller, { ...TEST_ACCOUNT_INPUT, nickname: 'Other' });
    await expect(retry).resolves.toEqual(user);
  });

  it('refuses an unknown municipalityId', async () => {
    const input = { ...TEST_ACCOUNT_INPUT, municipalityId: '99999' };
    await expectRefusal(handleCreateAccount(caller, input), 'invalid_argument');
  });

  it('refuses the token of a transferred account', async () => {
    await createTestUser(caller, { id: 'new-user', tokenVersion: 1 });
    await expectRefusal(handleCreateAccount(caller, TEST_ACCOUNT_INPUT), 'session_revoked');
  });
});

describe('getAccount', () => {
  it('returns null before the account exists', async () => {
    expect(await handleGetAccount(caller)).toEqual({ user: null });
  });

  it('returns the stored user', async () => {
    const user = await handleCreateAccount(caller, TEST_ACCOUNT_INPUT);
    expect(await handleGetAccount(caller)).toEqual({ user });
  });
});
