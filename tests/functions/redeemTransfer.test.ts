import { randomUUID } from 'node:crypto';
import { handleIssueCode } from '../../functions/src/transfer/issueCode';
import { handleRedeemTransfer } from '../../functions/src/transfer/redeemTransfer';
import { DAY_MS } from '../../src/domain/dates';
import { formatCode } from '../../src/domain/input';
import {
  createIsolatedContext,
  createTestUser,
  expectRefusal,
  parseJapanTime,
  readUser,
} from '../support/backend';
import { dumpFirestore } from '../support/dumpFirestore';
import {
  enterWrongPins,
  issueTestCode,
  PIN,
  redeemTestCode,
  transferAccount,
  WRONG_PIN,
} from '../support/transfer';

let owner;

beforeEach(async () => {
  owner = await createTestUser(createIsolatedContext());
});

async function readCodeDocument() {
  return (await owner.firestore.collection('transferCodes').get()).docs[0].data();
}

function decodeToken(token: string) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

describe('issueTransfer', () => {
  it('returns a 12-character code that lasts 7 days', async () => {
    expect(await handleIssueCode(owner, 'transfer', { pin: PIN })).toEqual({
      code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{12}$/),
      expiresAt: parseJapanTime('2027-01-15T12:00'),
    });
  });

  it('stores neither the code nor the PIN', async () => {
    const { code } = await issueTestCode(owner);
    expect(JSON.stringify(await dumpFirestore(owner.firestore))).not.toMatch(
      new RegExp(`${code}|"${PIN}"`),
    );
  });

  it('leaves one code after concurrent calls', async () => {
    await Promise.all([issueTestCode(owner), issueTestCode(owner)]);
    expect((await owner.firestore.collection('transferCodes').get()).size).toBe(1);
  });
});

describe('redeemTransfer', () => {
  it('returns a custom token with the next tokenVersion', async () => {
    const { customToken } = await transferAccount(owner);
    expect(decodeToken(customToken)).toMatchObject({
      uid: owner.userId,
      claims: { tokenVersion: 1 },
    });
  });

  it('increments the stored tokenVersion', async () => {
    await transferAccount(owner);
    expect(await readUser(owner)).toMatchObject({ tokenVersion: 1 });
  });

  it('revokes the refresh tokens', async () => {
    await owner.auth.createUser({ uid: owner.userId });
    const revokeRefreshTokens = jest.spyOn(owner.auth, 'revokeRefreshTokens');
    await transferAccount(owner);
    expect(revokeRefreshTokens.mock.calls).toEqual([[owner.userId]]);
  });

  it('accepts a lower-case, spaced code and a full-width PIN', async () => {
    const request = await issueTestCode(owner);
    const typedRequest = {
      ...request,
      code: formatCode(request.code).toLowerCase(),
      pin: '０４８２',
    };
    await expect(redeemTestCode(owner, typedRequest)).resolves.toHaveProperty('customToken');
  });

  it('accepts a code 1 ms before its expiry', async () => {
    const request = await issueTestCode(owner);
    const redemption = redeemTestCode({ ...owner, now: owner.now + 7 * DAY_MS - 1 }, request);
    await expect(redemption).resolves.toHaveProperty('customToken');
  });

  it('refuses an expired code', async () => {
    const request = await issueTestCode(owner);
    await expectRefusal(
      redeemTestCode({ ...owner, now: owner.now + 7 * DAY_MS }, request),
      'invalid_credentials',
    );
  });

  it('refuses a used code', async () => {
    const { request } = await transferAccount(owner);
    await expectRefusal(
      redeemTestCode(owner, { ...request, requestId: randomUUID() }),
      'invalid_credentials',
    );
  });

  it.each(['transfer', 'recovery'] as const)('refuses a replaced %s code', async (kind) => {
    const request = await issueTestCode(owner, kind);
    await issueTestCode(owner, kind);
    await expectRefusal(redeemTestCode(owner, request), 'invalid_credentials');
  });

  it('refuses the code of an account whose deletion has started', async () => {
    const request = await issueTestCode(owner);
    await owner.firestore.doc(`users/${owner.userId}`).update({ deleted: true });
    await expectRefusal(redeemTestCode(owner, request), 'invalid_credentials');
  });

  it('refuses the code of the calling session', async () => {
    await expectRefusal(handleRedeemTransfer(owner, await issueTestCode(owner), owner), 'own_code');
  });

  it('accepts a caller whose session on the same account is outdated', async () => {
    await transferAccount(owner);
    const request = await issueTestCode({ ...owner, tokenVersion: 1 });
    await expect(handleRedeemTransfer(owner, request, owner)).resolves.toHaveProperty(
      'customToken',
    );
  });

  it('leaves the code unused when signing the token fails', async () => {
    jest.spyOn(owner.auth, 'createCustomToken').mockRejectedValueOnce(new Error('signBlob failed'));
    await expect(transferAccount(owner)).rejects.toThrow('signBlob failed');
    expect(await readCodeDocument()).toMatchObject({ used: false });
  });

  it('accepts one of two phones that redeem concurrently', async () => {
    const request = await issueTestCode(owner);
    const results = await Promise.allSettled([
      redeemTestCode(owner, request),
      redeemTestCode(owner, { ...request, requestId: randomUUID() }),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('PIN lock', () => {
  it('accepts the correct PIN after 4 wrong ones', async () => {
    const request = await issueTestCode(owner);
    await enterWrongPins(owner, request, 4);
    await expect(redeemTestCode(owner, request)).resolves.toHaveProperty('customToken');
  });

  it('reports the lock at the fifth wrong PIN', async () => {
    const reasons = await enterWrongPins(owner, await issueTestCode(owner), 5);
    expect(reasons.slice(3)).toEqual(['invalid_credentials', 'code_locked']);
  });

  it.each(['transfer', 'recovery'] as const)(
    'refuses the correct PIN of a locked %s code',
    async (kind) => {
      const request = await issueTestCode(owner, kind);
      await enterWrongPins(owner, request, 5);
      await expectRefusal(redeemTestCode(owner, request), 'code_locked');
    },
  );

  it('evaluates 5 of 8 concurrent wrong PINs', async () => {
    const request = { ...(await issueTestCode(owner)), pin: WRONG_PIN };
    const refusals = await Promise.all(
      Array.from({ length: 8 }, () => redeemTestCode(owner, request).catch((error) => error)),
    );
    expect(refusals.filter(({ details }) => details.reason === 'invalid_credentials')).toHaveLength(
      4,
    );
    expect(await readCodeDocument()).toMatchObject({ failedAttemptCount: 5 });
  });
});

describe('recovery code', () => {
  it('is accepted after ten years', async () => {
    const request = await issueTestCode(owner, 'recovery');
    const redemption = redeemTestCode(
      { ...owner, now: parseJapanTime('2037-01-08T12:00') },
      request,
    );
    await expect(redemption).resolves.toHaveProperty('customToken');
  });

  it('is accepted after a transfer code was issued and used', async () => {
    const request = await issueTestCode(owner, 'recovery');
    await transferAccount(owner);
    await expect(redeemTestCode(owner, request)).resolves.toHaveProperty('customToken');
  });

  it('cancels the transfer code of the lost phone when it is used', async () => {
    const transferRequest = await issueTestCode(owner);
    await transferAccount(owner, 'recovery');
    await expectRefusal(redeemTestCode(owner, transferRequest), 'invalid_credentials');
  });

  it('sets recoveryCodeStatus to used', async () => {
    await transferAccount(owner, 'recovery');
    expect(await readUser(owner)).toMatchObject({ recoveryCodeStatus: 'used' });
  });
});
