import { registerAccount } from '../../../src/services/onboarding/registerAccount';
import { TEST_ACCOUNT_INPUT } from '../../support/account/testUsers';
import { TestPhone } from '../../support/phone/TestPhone';
import storageVersion1 from '../storage/fixtures/storageVersion1.json';

const HIDDEN_PREFIX = 'users/fixture-user/';

let phone: TestPhone;

function listHiddenKeys() {
  return [...phone.plainStorage.items.keys()].filter((key) => key.startsWith(HIDDEN_PREFIX));
}

function getSessionState() {
  return phone.services.session.store.getState();
}

beforeEach(async () => {
  phone = new TestPhone();
  for (const [key, value] of Object.entries(storageVersion1)) {
    if (key.startsWith(HIDDEN_PREFIX)) phone.plainStorage.items.set(key, JSON.stringify(value));
  }
  await phone.startApp();
});

describe('an account that format version 1 stored without currentUserId', () => {
  it('is loaded as revoked, with its unsent entries', () => {
    const { status, account } = getSessionState();
    expect(status).toBe('revoked');
    expect(account.localStore.getData().outbox).toMatchObject([
      { value: { weightKg: 64.2 } },
      { value: { deleted: true } },
    ]);
  });

  it('is removed by eraseAccount', async () => {
    await phone.services.session.eraseAccount(getSessionState().account);
    expect(listHiddenKeys()).toEqual([]);
  });

  it('does not interrupt a started onboarding', async () => {
    await phone.services.onboardingDraft.update({ hasAcceptedTerms: true });
    await phone.startApp();
    expect(getSessionState().status).toBe('signedOut');
  });

  it('keeps only its outbox when another account is open', async () => {
    const user = await registerAccount(phone.services, TEST_ACCOUNT_INPUT);
    await phone.services.session.openAccount(user);
    await phone.startApp();
    expect(listHiddenKeys()).toEqual([`${HIDDEN_PREFIX}outbox`]);
  });
});
