import { randomUUID } from 'node:crypto';
import { handleAcceptTerms } from '../../../functions/src/account/acceptTerms';
import { TERMS_VERSION } from '../../../src/domain/account/user';
import { createIsolatedUser, readUser, TEST_ACCOUNT_INPUT } from '../../support/account/testUsers';
import { callFunction, createIdToken } from '../../support/server/callFunction';
import { setContextTime } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';

describe('acceptTerms', () => {
  let resident;

  async function readAcceptance() {
    const { termsVersion, termsAcceptedAt } = await readUser(resident);
    return { termsVersion, acceptedAt: termsAcceptedAt.toMillis() };
  }

  beforeEach(async () => {
    resident = await createIsolatedUser({ termsVersion: 1 });
    await handleAcceptTerms(resident, { termsVersion: 2 });
  });

  it('stores the version and the time', async () => {
    expect(await readAcceptance()).toEqual({ termsVersion: 2, acceptedAt: resident.now });
  });

  it.each([1, 2])('ignores a later call with version %d', async (termsVersion) => {
    await handleAcceptTerms(setContextTime(resident, '2027-02-01T12:00'), { termsVersion });
    expect(await readAcceptance()).toEqual({ termsVersion: 2, acceptedAt: resident.now });
  });
});

it.each([0, TERMS_VERSION + 1])('createAccount refuses termsVersion %d', async (termsVersion) => {
  const input = { ...TEST_ACCOUNT_INPUT, termsVersion };
  const call = callFunction('createAccount', input, await createIdToken(randomUUID()));
  await expectRefusal(call, 'invalid_argument');
});
