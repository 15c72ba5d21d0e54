import { randomUUID } from 'node:crypto';
import { handleRedeemTransfer } from '../../../functions/src/transfer/redeemTransfer';
import { DAY_MS } from '../../../src/domain/dates';
import { formatCode } from '../../../src/domain/input';
import { createIsolatedUser, readUser } from '../../support/account/testUsers';
import { expectRefusal } from '../../support/server/expectRefusal';
import {
  enterWrongPins,
  expectCustomToken,
  issueTestCode,
  redeemTestCode,
  WRONG_PIN,
} from '../../support/transfer/transferCodes';

const CODE_LIFETIME_MS = 7 * DAY_MS;

let owner;
let request;

function redeemCode(requestFields = {}, elapsedMs = 0) {
  return redeemTestCode({ ...owner, now: owner.now + elapsedMs }, { ...request, ...requestFields });
}

async function readCodeDocument() {
  return (await owner.firestore.collection('transferCodes').get()).docs[0].data();
}

function decodeToken(token: string) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

beforeEach(async () => {
  owner = await createIsolatedUser();
  request = await issueTestCode(owner);
});

describe('redeemTransfer', () => {
  it('returns a custom token with the next tokenVersion', async () => {
    const { customToken } = await redeemCode();
    expect(decodeToken(customToken)).toMatchObject({
      uid: owner.userId,
      claims: { tokenVersion: 1 },
    });
  });

  it('increments the stored tokenVersion', async () => {
    await redeemCode();
    expect(await readUser(owner)).toMatchObject({ tokenVersion: 1 });
  });

  it('revokes the refresh tokens', async () => {
    await owner.auth.createUser({ uid: owner.userId });
    const revokeRefreshTokens = jest.spyOn(owner.auth, 'revokeRefreshTokens');
    await redeemCode();
    expect(revokeRefreshTokens.mock.calls).toEqual([[owner.userId]]);
  });

  it('accepts a lower-case, spaced code', async () => {
    await expectCustomToken(redeemCode({ code: formatCode(request.code).toLowerCase() }));
  });

  it('accepts a full-width PIN', async () => {
    await expectCustomToken(redeemCode({ pin: '０４８２' }));
  });

  it('accepts a code 1 ms before its expiry', async () => {
    await expectCustomToken(redeemCode({}, CODE_LIFETIME_MS - 1));
  });

  it('refuses an expired code', async () => {
    await expectRefusal(redeemCode({}, CODE_LIFETIME_MS), 'invalid_credentials');
  });

  it('refuses a used code', async () => {
    await redeemCode();
    await expectRefusal(redeemCode({ requestId: randomUUID() }), 'invalid_credentials');
  });

  it('refuses a replaced code', async () => {
    await issueTestCode(owner);
    await expectRefusal(redeemCode(), 'invalid_credentials');
  });

  it('refuses the code of an account whose deletion has started', async () => {
    await owner.firestore.doc(`users/${owner.userId}`).update({ deleted: true });
    await expectRefusal(redeemCode(), 'invalid_credentials');
  });

  it('refuses the code of the calling session', async () => {
    await expectRefusal(handleRedeemTransfer(owner, request, owner), 'own_code');
  });

  it('accepts a caller whose session on the same account is outdated', async () => {
    await redeemCode();
    const secondRequest = await issueTestCode({ ...owner, tokenVersion: 1 });
    await expectCustomToken(handleRedeemTransfer(owner, secondRequest, owner));
  });

  it('leaves the code unused when signing the token fails', async () => {
    jest.spyOn(owner.auth, 'createCustomToken').mockRejectedValueOnce(new Error('signBlob failed'));
    await expect(redeemCode()).rejects.toThrow('signBlob failed');
    expect(await readCodeDocument()).toMatchObject({ used: false });
  });

  it('accepts one of two phones that redeem concurrently', async () => {
    const results = await Promise.allSettled([
      redeemCode(),
      redeemCode({ requestId: randomUUID() }),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('PIN lock', () => {
  it('accepts the correct PIN after 4 wrong ones', async () => {
    await enterWrongPins(owner, request, 4);
    await expectCustomToken(redeemCode());
  });

  it('reports the lock at the fifth wrong PIN', async () => {
    const reasons = await enterWrongPins(owner, request, 5);
    expect(reasons.slice(3)).toEqual(['invalid_credentials', 'code_locked']);
  });

  it('refuses the correct PIN of a locked code', async () => {
    await enterWrongPins(owner, request, 5);
    await expectRefusal(redeemCode(), 'code_locked');
  });

  it('evaluates 5 of 8 concurrent wrong PINs', async () => {
    const reasons = await Promise.all(
      Array.from({ length: 8 }, () =>
        redeemCode({ pin: WRONG_PIN }).catch(({ details }) => details.reason),
      ),
    );
    expect(reasons.filter((reason) => reason === 'invalid_credentials')).toHaveLength(4);
    expect(await readCodeDocument()).toMatchObject({ failedAttemptCount: 5 });
  });
});
