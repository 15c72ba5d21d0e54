import { getUserRef } from '../../../functions/src/firestore/collections';
import { SECOND_MS } from '../../../src/domain/dates';
import { readUser } from '../../support/account/testUsers';
import {
  dropReplies,
  isAuthRequest,
  isCallTo,
  network,
  replyWithError,
  waitForIdleNetwork,
} from '../../support/phone/network';
import { createSignedInPhone, TestPhone } from '../../support/phone/TestPhone';
import { savePendingWeight } from '../../support/records/phoneRecords';
import { readRecords } from '../../support/records/storedRecords';
import { issueTestCode, transferAccount } from '../../support/transfer/transferCodes';
import { waitUntil } from '../../support/waitUntil';

let phone: TestPhone;
let server;
let userRef;

beforeEach(async () => {
  phone = await createSignedInPhone();
  server = phone.server;
  userRef = getUserRef(server.firestore, server.userId);
});

function expectSessionState(expected: object) {
  return waitUntil(() => {
    const { status, cause, endCause } = phone.services.session.store.getState();
    expect({ status, cause, endCause }).toEqual(expected);
  });
}

function hasLocalData() {
  return [...phone.plainStorage.items.keys()].some((key) => key.startsWith('users/'));
}

const deleteAsStaff = () => userRef.update({ deleted: true, isDeletionPending: true });

describe.each([
  ['a transfer', () => transferAccount(server), 'transferred'],
  ['a deletion by staff', deleteAsStaff, 'deleted'],
  ['a transfer and a deletion', () => transferAccount(server).then(deleteAsStaff), 'deleted'],
])('after %s', (_, revokeSession, cause) => {
  beforeEach(() => revokeSession());

  it('a sync erases the local data when no entry is unsent', async () => {
    await phone.account.refresh();
    await expectSessionState({ status: 'signedOut', endCause: cause });
    expect(hasLocalData()).toBe(false);
  });

  it('a sync keeps the account loaded when an entry is unsent', async () => {
    await savePendingWeight(phone);
    await phone.account.refresh();
    await expectSessionState({ status: 'revoked', cause });
  });

  it(`deleteAccount ends the session as ${cause}`, async () => {
    await Promise.allSettled([phone.services.session.deleteAccount(phone.account)]);
    await expectSessionState({ status: 'signedOut', endCause: cause });
  });
});

// The Auth emulator accepts revoked tokens.
describe('when Auth replies TOKEN_EXPIRED', () => {
  beforeEach(() => replyWithError(isAuthRequest, 400, 'TOKEN_EXPIRED'));

  it('a launch erases the local data when no entry is unsent', async () => {
    await phone.startApp();
    await expectSessionState({ status: 'signedOut', endCause: 'tokenRevoked' });
    expect(hasLocalData()).toBe(false);
  });

  it('a launch keeps the account loaded when an entry is unsent', async () => {
    await savePendingWeight(phone);
    await phone.startApp();
    await expectSessionState({ status: 'revoked', cause: 'tokenRevoked' });
  });

  it('a token refresh ends the session', async () => {
    await expect(phone.services.backend.auth.currentUser.getIdToken(true)).rejects.toThrow();
    await expectSessionState({ status: 'signedOut', endCause: 'tokenRevoked' });
  });
});

describe('deleteAccount', () => {
  async function timeOutDeletion(isDelivered: boolean) {
    network.interceptor = async (request, send) => {
      if (!isCallTo('deleteAccount')(request)) return send();
      if (isDelivered) await send();
      phone.clock.advanceTime(15 * SECOND_MS);
      return new Promise(() => {});
    };
    await expect(phone.services.session.deleteAccount(phone.account)).rejects.toThrow('no reply');
    await waitForIdleNetwork();
  }

  it('ends the session when its reply is lost', async () => {
    dropReplies(isCallTo('deleteAccount'));
    await Promise.allSettled([phone.services.session.deleteAccount(phone.account)]);
    await expectSessionState({ status: 'signedOut', endCause: 'deleted' });
  });

  it('ends the session when it times out after the request arrived', async () => {
    await timeOutDeletion(true);
    await expectSessionState({ status: 'signedOut', endCause: 'deleted' });
  });

  it('keeps the session when it times out before the request arrived', async () => {
    await timeOutDeletion(false);
    await expectSessionState({ status: 'signedIn' });
  });
});

describe('after a backup is restored', () => {
  it('a missing user document erases nothing', async () => {
    await userRef.delete();
    await phone.account.refresh();
    await expectSessionState({ status: 'revoked', cause: 'missing' });
    expect(hasLocalData()).toBe(true);
  });

  it('unsent entries upload once the user document exists again', async () => {
    const user = await readUser(server);
    await userRef.delete();
    await savePendingWeight(phone);
    await phone.account.refresh();

    await userRef.set(user);
    await phone.services.session.resume();
    await phone.account.refresh();

    expect(await readRecords(server)).toMatchObject([{ weightKg: 64.2 }]);
  });

  it('a phone whose token is newer than the user document syncs', async () => {
    phone = new TestPhone();
    await phone.startApp();
    await phone.services.session.restoreAccount(await issueTestCode(server));
    await userRef.update({ tokenVersion: 0 });

    await savePendingWeight(phone);
    await phone.account.refresh();

    expect(await readUser(server)).toMatchObject({ tokenVersion: 1, pointsBalance: 2 });
  });
});
