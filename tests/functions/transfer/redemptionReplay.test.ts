import { randomUUID } from 'node:crypto';
import { confirmRedemption } from '../../../functions/src/transfer/confirmRedemption';
import { handleResumeTransfer } from '../../../functions/src/transfer/resumeTransfer';
import { DAY_MS } from '../../../src/domain/dates';
import { createIsolatedUser, readUser } from '../../support/account/testUsers';
import { expectRefusal } from '../../support/server/expectRefusal';
import {
  enterWrongPins,
  expectCustomToken,
  issueTestCode,
  redeemTestCode,
  WRONG_PIN,
} from '../../support/transfer/transferCodes';

let owner;
let request;

function redeemCode(requestFields = {}) {
  return redeemTestCode(owner, { ...request, ...requestFields });
}

function resumeTransfer(requestId = request.requestId) {
  return handleResumeTransfer(owner, { code: request.code, requestId });
}

beforeEach(async () => {
  owner = await createIsolatedUser();
  request = await issueTestCode(owner);
});

describe('a replay of a completed redemption', () => {
  beforeEach(() => redeemCode());

  it('succeeds past the expiry', async () => {
    await expectCustomToken(redeemTestCode({ ...owner, now: owner.now + 30 * DAY_MS }, request));
  });

  it('keeps tokenVersion', async () => {
    await redeemCode();
    expect(await readUser(owner)).toMatchObject({ tokenVersion: 1 });
  });

  it('does not revoke the refresh tokens again', async () => {
    const revokeRefreshTokens = jest.spyOn(owner.auth, 'revokeRefreshTokens');
    await redeemCode();
    expect(revokeRefreshTokens).not.toHaveBeenCalled();
  });

  it('is refused with a wrong PIN', async () => {
    await expectRefusal(redeemCode({ pin: WRONG_PIN }), 'invalid_credentials');
  });

  it('succeeds after 5 wrong PINs against the used code', async () => {
    await enterWrongPins(owner, request, 5);
    await expectCustomToken(redeemCode());
  });

  it('succeeds through resumeTransfer without the PIN', async () => {
    await expectCustomToken(resumeTransfer());
  });

  it('is refused by resumeTransfer with another requestId', async () => {
    await expectRefusal(resumeTransfer(randomUUID()), 'invalid_credentials');
  });
});

describe('a replay of an incomplete redemption', () => {
  it('succeeds after the revocation failed', async () => {
    jest
      .spyOn(owner.auth, 'revokeRefreshTokens')
      .mockRejectedValueOnce(new Error('injected Auth failure'));
    await expect(redeemCode()).rejects.toThrow('injected Auth failure');
    await expectCustomToken(redeemCode());
  });

  it('gets no token while the revocation is in progress', async () => {
    let replayResult;
    jest.spyOn(owner.auth, 'revokeRefreshTokens').mockImplementationOnce(async () => {
      replayResult = await redeemCode().catch((error) => error);
    });
    await redeemCode();
    expect(replayResult).toMatchObject({ code: 'unavailable' });
  });

  it('is refused by resumeTransfer while the code is unused', async () => {
    await expectRefusal(resumeTransfer(), 'invalid_credentials');
  });
});

describe('with a second transfer', () => {
  let secondRequest;

  beforeEach(async () => {
    secondRequest = await issueTestCode(owner, 'recovery');
    await redeemCode();
  });

  it('a replay of the first is refused', async () => {
    await redeemTestCode(owner, secondRequest);
    await expectRefusal(redeemCode(), 'invalid_credentials');
  });

  it('its replay succeeds after a late call from the previous phone', async () => {
    await redeemTestCode(owner, secondRequest);
    await confirmRedemption({ ...owner, tokenVersion: 1 });
    await expectCustomToken(redeemTestCode(owner, secondRequest));
  });

  it('its replay succeeds when it commits between the two reads of confirmRedemption', async () => {
    const { firestore } = owner;
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
      await redeemTestCode(owner, secondRequest);
      return firestore.runTransaction(updateFunction);
    });
    await confirmRedemption({ ...owner, tokenVersion: 1 });
    await expectCustomToken(redeemTestCode(owner, secondRequest));
  });
});
