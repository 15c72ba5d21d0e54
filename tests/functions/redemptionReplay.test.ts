import { randomUUID } from 'node:crypto';
import { createEmulatorContext } from '../../dev/emulators/adminContext';
import { handleGetAccount } from '../../functions/src/account/getAccount';
import { runAndConfirmRedemption } from '../../functions/src/transfer/confirmRedemption';
import { handleResumeTransfer } from '../../functions/src/transfer/resumeTransfer';
import { DAY_MS } from '../../src/domain/dates';
import { createIsolatedContext, createTestUser, expectRefusal, readUser } from '../support/backend';
import { callOverHttp, createIdToken, exchangeCustomToken } from '../support/httpCallable';
import {
  enterWrongPins,
  issueTestCode,
  redeemTestCode,
  transferAccount,
  WRONG_PIN,
} from '../support/transfer';

let owner;

beforeEach(async () => {
  owner = await createTestUser(createIsolatedContext());
});

describe('a repeated redemption', () => {
  it('succeeds past the expiry', async () => {
    const { request } = await transferAccount(owner);
    const replay = redeemTestCode({ ...owner, now: owner.now + 30 * DAY_MS }, request);
    await expect(replay).resolves.toHaveProperty('customToken');
  });

  it('keeps tokenVersion', async () => {
    await redeemTestCode(owner, (await transferAccount(owner)).request);
    expect(await readUser(owner)).toMatchObject({ tokenVersion: 1 });
  });

  it('does not revoke the refresh tokens again', async () => {
    const { request } = await transferAccount(owner);
    const revokeRefreshTokens = jest.spyOn(owner.auth, 'revokeRefreshTokens');
    await redeemTestCode(owner, request);
    expect(revokeRefreshTokens).not.toHaveBeenCalled();
  });

  it('is refused with a wrong PIN', async () => {
    const { request } = await transferAccount(owner);
    await expectRefusal(
      redeemTestCode(owner, { ...request, pin: WRONG_PIN }),
      'invalid_credentials',
    );
  });

  it('succeeds after 5 wrong PINs against the used code', async () => {
    const { request } = await transferAccount(owner);
    await enterWrongPins(owner, request, 5);
    await expect(redeemTestCode(owner, request)).resolves.toHaveProperty('customToken');
  });

  it('is refused after another transfer', async () => {
    const recoveryRequest = await issueTestCode(owner, 'recovery');
    const transferRequest = await issueTestCode(owner);
    await redeemTestCode(owner, transferRequest);
    await redeemTestCode(owner, recoveryRequest);
    await expectRefusal(redeemTestCode(owner, transferRequest), 'invalid_credentials');
  });

  it('succeeds after the revocation failed', async () => {
    const request = await issueTestCode(owner);
    jest.spyOn(owner.auth, 'revokeRefreshTokens').mockRejectedValueOnce(new Error('Auth is down'));
    await expect(redeemTestCode(owner, request)).rejects.toThrow('Auth is down');
    await expect(redeemTestCode(owner, request)).resolves.toHaveProperty('customToken');
  });

  it('gets no token while the revocation is in progress', async () => {
    const request = await issueTestCode(owner);
    let replayResult;
    jest.spyOn(owner.auth, 'revokeRefreshTokens').mockImplementationOnce(async () => {
      replayResult = await redeemTestCode(owner, request).catch((error) => error);
    });
    await redeemTestCode(owner, request);
    expect(replayResult).toMatchObject({ code: 'unavailable' });
  });

  it('succeeds when it began during the first call of the previous phone', async () => {
    const recoveryRequest = await issueTestCode(owner, 'recovery');
    await transferAccount(owner);
    await runAndConfirmRedemption({ ...owner, tokenVersion: 1 }, async (context) => {
      await handleGetAccount(context);
      await redeemTestCode(owner, recoveryRequest);
    });
    await expect(redeemTestCode(owner, recoveryRequest)).resolves.toHaveProperty('customToken');
  });
});

describe('a repeated redemption over HTTP', () => {
  it.each([
    ['getAccount', {}],
    ['awardPoints', { dates: [] }],
  ])('is refused after the new phone has called %s', async (functionName, input) => {
    const { request, customToken } = await transferAccount(
      await createTestUser(createEmulatorContext()),
    );
    await callOverHttp(functionName, input, await exchangeCustomToken(customToken));
    await expectRefusal(callOverHttp('redeemTransfer', request), 'invalid_credentials');
  });

  it('succeeds after a call from the old phone', async () => {
    const resident = await createTestUser(createEmulatorContext());
    const oldIdToken = await createIdToken(resident.userId);
    const { request } = await transferAccount(resident);
    await expectRefusal(callOverHttp('getAccount', {}, oldIdToken), 'session_revoked');
    await expect(callOverHttp('redeemTransfer', request)).resolves.toHaveProperty('customToken');
  });
});

describe('resumeTransfer', () => {
  it('repeats a redemption without the PIN', async () => {
    const { code, requestId } = (await transferAccount(owner)).request;
    await expect(handleResumeTransfer(owner, { code, requestId })).resolves.toHaveProperty(
      'customToken',
    );
  });

  it('refuses another requestId', async () => {
    const { code } = (await transferAccount(owner)).request;
    await expectRefusal(
      handleResumeTransfer(owner, { code, requestId: randomUUID() }),
      'invalid_credentials',
    );
  });

  it('refuses an unused code', async () => {
    const { code, requestId } = await issueTestCode(owner);
    await expectRefusal(handleResumeTransfer(owner, { code, requestId }), 'invalid_credentials');
  });
});
