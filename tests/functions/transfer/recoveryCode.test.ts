import { handleConfirmRecoveryCode } from '../../../functions/src/transfer/confirmRecoveryCode';
import { getUserCodesQuery } from '../../../functions/src/transfer/transferCodes';
import { unlockRecoveryCode } from '../../../functions/src/transfer/unlockRecoveryCode';
import { createIsolatedUser, createTestUser, readUser } from '../../support/account/testUsers';
import { setContextTime } from '../../support/server/contexts';
import { expectRefusal } from '../../support/server/expectRefusal';
import {
  enterWrongPins,
  expectCustomToken,
  issueTestCode,
  issueUnconfirmedCode,
  redeemTestCode,
  transferAccount,
} from '../../support/transfer/transferCodes';

let owner;
let request;

beforeEach(async () => {
  owner = await createIsolatedUser();
});

describe('a confirmed recovery code', () => {
  beforeEach(async () => {
    request = await issueTestCode(owner, 'recovery');
  });

  it('is accepted after ten years', async () => {
    await expectCustomToken(redeemTestCode(setContextTime(owner, '2037-01-08T12:00'), request));
  });

  it('is accepted after a transfer code was issued and used', async () => {
    await transferAccount(owner);
    await expectCustomToken(redeemTestCode(owner, request));
  });

  it('is accepted while a newer code is unconfirmed', async () => {
    await issueUnconfirmedCode(owner);
    await expectCustomToken(redeemTestCode(owner, request));
  });

  it('can be confirmed again', async () => {
    await handleConfirmRecoveryCode(owner, { code: request.code.toLowerCase() });
    await expectCustomToken(redeemTestCode(owner, request));
  });

  it('stays active when an unconfirmed code is locked', async () => {
    await enterWrongPins(owner, await issueUnconfirmedCode(owner), 5);
    expect(await readUser(owner)).toMatchObject({ recoveryCodeStatus: 'active' });
  });

  it('cancels an unconfirmed code when it is used', async () => {
    const unconfirmedRequest = await issueUnconfirmedCode(owner);
    await redeemTestCode(owner, request);
    await expectRefusal(redeemTestCode(owner, unconfirmedRequest), 'invalid_credentials');
  });

  it('is kept with the 10 latest of 12 unconfirmed codes', async () => {
    for (let offsetMs = 1; offsetMs <= 12; offsetMs++) {
      await issueUnconfirmedCode({ ...owner, now: offsetMs });
    }
    const { docs } = await getUserCodesQuery(owner.firestore, owner.userId).get();
    expect(new Set(docs.map((code) => code.data().unconfirmedSince?.toMillis()))).toEqual(
      new Set([undefined, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]),
    );
  });

  it('is refused after a newer code is confirmed', async () => {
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

describe('an unconfirmed recovery code', () => {
  beforeEach(async () => {
    request = await issueUnconfirmedCode(owner);
  });

  it('is accepted, also after another one is issued', async () => {
    await issueUnconfirmedCode(owner);
    await expectCustomToken(redeemTestCode(owner, request));
  });

  it('leaves recoveryCodeStatus at none', async () => {
    expect(await readUser(owner)).toMatchObject({ recoveryCodeStatus: 'none' });
  });

  it('sets recoveryCodeStatus to active when it is confirmed', async () => {
    await handleConfirmRecoveryCode(owner, request);
    expect(await readUser(owner)).toMatchObject({ recoveryCodeStatus: 'active' });
  });

  it('cannot be confirmed once it is locked', async () => {
    await enterWrongPins(owner, request, 5);
    await expectRefusal(handleConfirmRecoveryCode(owner, request), 'invalid_code');
  });

  it('cannot be confirmed once it is used', async () => {
    await redeemTestCode(owner, request);
    const newPhone = { ...owner, tokenVersion: 1 };
    await expectRefusal(handleConfirmRecoveryCode(newPhone, request), 'invalid_code');
  });

  it('cannot be confirmed by another resident', async () => {
    const otherResident = await createTestUser(owner);
    await expectRefusal(handleConfirmRecoveryCode(otherResident, request), 'invalid_code');
  });
});

it('refuses to confirm a transfer code', async () => {
  await expectRefusal(handleConfirmRecoveryCode(owner, await issueTestCode(owner)), 'invalid_code');
});

describe('unlockRecoveryCode', () => {
  function runUnlock() {
    return owner.firestore.runTransaction((transaction) =>
      unlockRecoveryCode(owner, transaction, owner.userId),
    );
  }

  beforeEach(async () => {
    request = await issueTestCode(owner, 'recovery');
  });

  it('makes a locked code redeemable', async () => {
    await enterWrongPins(owner, request, 5);
    await runUnlock();
    await expectCustomToken(redeemTestCode(owner, request));
  });

  it('sets recoveryCodeStatus back to active', async () => {
    await enterWrongPins(owner, request, 5);
    await runUnlock();
    expect(await readUser(owner)).toMatchObject({ recoveryCodeStatus: 'active' });
  });

  it('returns false after 4 wrong PINs', async () => {
    await enterWrongPins(owner, request, 4);
    expect(await runUnlock()).toBe(false);
  });
});
