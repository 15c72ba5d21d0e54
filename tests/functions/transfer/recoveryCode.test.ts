import { createIsolatedUser, readUser } from '../../support/account/testUsers';
import { setContextTime } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';
import {
  enterWrongPins,
  expectCustomToken,
  issueTestCode,
  redeemTestCode,
  transferAccount,
} from '../../support/transfer/transferCodes';

describe('a recovery code', () => {
  let owner;
  let request;

  beforeEach(async () => {
    owner = await createIsolatedUser();
    request = await issueTestCode(owner, 'recovery');
  });

  it('is accepted after ten years', async () => {
    await expectCustomToken(redeemTestCode(setContextTime(owner, '2037-01-08T12:00'), request));
  });

  it('is accepted after a transfer code was issued and used', async () => {
    await transferAccount(owner);
    await expectCustomToken(redeemTestCode(owner, request));
  });

  it('is refused after it is replaced', async () => {
    await issueTestCode(owner, 'recovery');
    await expectRefusal(redeemTestCode(owner, request), 'invalid_credentials');
  });

  it('is locked by 5 wrong PINs', async () => {
    await enterWrongPins(owner, request, 5);
    await expectRefusal(redeemTestCode(owner, request), 'code_locked');
  });

  it('cancels the transfer code of the lost phone when it is used', async () => {
    const transferRequest = await issueTestCode(owner);
    await redeemTestCode(owner, request);
    await expectRefusal(redeemTestCode(owner, transferRequest), 'invalid_credentials');
  });

  it('sets recoveryCodeStatus to used', async () => {
    await redeemTestCode(owner, request);
    expect(await readUser(owner)).toMatchObject({ recoveryCodeStatus: 'used' });
  });
});
