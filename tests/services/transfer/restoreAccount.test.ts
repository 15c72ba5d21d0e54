import { registerAccount } from '../../../src/services/onboarding/registerAccount';
import { readUser, TEST_ACCOUNT_INPUT } from '../../support/account/testUsers';
import { dropReplies, dropRequests, isCallTo, network } from '../../support/phone/network';
import { createSignedInPhone, TestPhone } from '../../support/phone/TestPhone';
import { savePendingWeight } from '../../support/records/phoneRecords';
import { readDailySteps } from '../../support/steps/storedSteps';
import {
  issueTestCode,
  PIN,
  redeemTestCode,
  WRONG_PIN,
} from '../../support/transfer/transferCodes';
import { waitUntil } from '../../support/waitUntil';

const isSignIn = ({ url }) => url.includes('signInWithCustomToken');

let oldPhone: TestPhone;
let server;
let credentials;

beforeEach(async () => {
  oldPhone = await createSignedInPhone();
  server = oldPhone.server;
  credentials = await issueTestCode(server);
});

async function startNewPhone() {
  const phone = new TestPhone();
  await phone.startApp();
  return phone;
}

/** Attempts a restore under the current fault, and then removes the fault. */
async function failRestore(phone: TestPhone, pin = PIN) {
  await expect(phone.services.session.restoreAccount({ ...credentials, pin })).rejects.toThrow();
  network.interceptor = null;
  phone.keychain.shouldFailWrite = () => false;
}

function getOpenUserId(phone: TestPhone) {
  return phone.account?.user.get().id;
}

describe.each([
  ['the reply was dropped', () => dropReplies(isCallTo('redeemTransfer'))],
  ['the sign-in did not reach Auth', () => dropRequests(isSignIn)],
  [
    'the sign-in could not be stored',
    (phone) => (phone.keychain.shouldFailWrite = (key) => key.includes('authUser')),
  ],
])('after %s', (_, injectFault) => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await startNewPhone();
    injectFault(phone);
    await failRestore(phone);
  });

  it('a retry restores the account', async () => {
    await phone.services.session.restoreAccount(credentials);
    expect(getOpenUserId(phone)).toBe(server.userId);
  });

  it('the next launch restores the account', async () => {
    await phone.startApp();
    expect(getOpenUserId(phone)).toBe(server.userId);
  });
});

describe('on a new install', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await startNewPhone();
  });

  it('opens the account after the reply to its first authenticated call was dropped', async () => {
    dropReplies(isCallTo('getAccount'));
    await phone.services.session.restoreAccount(credentials);
    network.interceptor = null;
    await phone.services.session.resume();
    expect(getOpenUserId(phone)).toBe(server.userId);
  });

  it('does not send the code when the request cannot be stored', async () => {
    phone.keychain.shouldFailWrite = () => true;
    await failRestore(phone);
    expect(network.requests.filter(isCallTo('redeemTransfer'))).toEqual([]);
  });

  it('reports storage_failed when the request cannot be stored', async () => {
    phone.keychain.shouldFailWrite = () => true;
    await expect(phone.services.session.restoreAccount(credentials)).rejects.toMatchObject({
      reason: 'storage_failed',
    });
  });

  it('does not store the PIN', async () => {
    dropReplies(isCallTo('redeemTransfer'));
    await failRestore(phone);
    expect([...phone.keychain.items.values()].join()).not.toContain(`"${PIN}"`);
  });

  it('does not transfer at launch when the request never reached the server', async () => {
    dropRequests(isCallTo('redeemTransfer'));
    await failRestore(phone);
    await phone.startApp();
    expect(await readUser(server)).toMatchObject({ tokenVersion: 0 });
  });

  it('does not offer onboarding at launch while the outcome is unknown', async () => {
    dropReplies(isCallTo('redeemTransfer'));
    await failRestore(phone);
    network.setConnected(false);
    await phone.startApp();
    expect(phone.services.session.store.getState().status).toBe('unavailable');
  });

  it('offers onboarding at an offline launch after a used code', async () => {
    await redeemTestCode(server, credentials);
    await failRestore(phone);
    network.setConnected(false);
    await phone.startApp();
    expect(phone.services.session.store.getState().status).toBe('signedOut');
  });

  it('restores at launch after a dropped reply and then a wrong PIN', async () => {
    dropReplies(isCallTo('redeemTransfer'));
    await failRestore(phone);
    await failRestore(phone, WRONG_PIN);
    await phone.startApp();
    expect(getOpenUserId(phone)).toBe(server.userId);
  });

  it('does not resume over an account that was created after the attempt', async () => {
    dropReplies(isCallTo('redeemTransfer'));
    await failRestore(phone);
    const user = await registerAccount(phone.services, TEST_ACCOUNT_INPUT);
    await phone.services.session.openAccount(user);

    await phone.startApp();
    await phone.account.refresh();

    expect(network.requests.filter(isCallTo('resumeTransfer'))).toEqual([]);
  });

  it('deletes the account of an unfinished onboarding', async () => {
    const { id } = await registerAccount(phone.services, TEST_ACCOUNT_INPUT);
    await phone.services.session.restoreAccount(credentials);
    expect(await readUser({ ...server, userId: id })).toMatchObject({ deleted: true });
  });

  it('keeps the account of an unfinished onboarding after a wrong PIN', async () => {
    const { id } = await registerAccount(phone.services, TEST_ACCOUNT_INPUT);
    await failRestore(phone, WRONG_PIN);
    expect(await readUser({ ...server, userId: id })).toMatchObject({ deleted: false });
  });

  it.each([0, 300])('keeps 8,200 stored steps when the new health store has %d', async (steps) => {
    oldPhone.healthStore.stepsByDate = { [oldPhone.getDate()]: 8200 };
    await oldPhone.account.refresh();
    phone.healthStore.access = 'granted';
    phone.healthStore.stepsByDate = { [oldPhone.getDate()]: steps };

    await phone.services.session.restoreAccount(credentials);
    await phone.account.refresh();

    expect(await readDailySteps(server)).toMatchObject([{ steps: 8200 }]);
  });
});

describe('on a phone that has an account', () => {
  let phone: TestPhone;
  let replacedAccount;

  beforeEach(async () => {
    phone = await createSignedInPhone({ nickname: 'Kikuno' });
    replacedAccount = phone.server;
  });

  it('erases the local data of the replaced account', async () => {
    await phone.services.session.restoreAccount(credentials);
    await waitUntil(() => expect(getOpenUserId(phone)).toBe(server.userId));
    expect([...phone.plainStorage.items].join()).not.toContain(replacedAccount.userId);
  });

  it('keeps only the outbox of a replaced account with unsent entries', async () => {
    await savePendingWeight(phone);
    await phone.services.session.restoreAccount(credentials);
    const prefix = `users/${replacedAccount.userId}/`;
    const keys = [...phone.plainStorage.items.keys()].filter((key) => key.startsWith(prefix));
    expect(keys).toEqual([`${prefix}outbox`]);
  });

  it('leaves the replaced account recoverable', async () => {
    const recoveryRequest = await issueTestCode(replacedAccount, 'recovery');
    await phone.services.session.restoreAccount(credentials);
    await expect(redeemTestCode(replacedAccount, recoveryRequest)).resolves.toHaveProperty(
      'customToken',
    );
  });

  it('keeps the open account after a wrong PIN', async () => {
    await failRestore(phone, WRONG_PIN);
    expect(getOpenUserId(phone)).toBe(replacedAccount.userId);
  });

  it('switches at the next launch after the reply was dropped', async () => {
    dropReplies(isCallTo('redeemTransfer'));
    await failRestore(phone);
    await phone.startApp();
    await waitUntil(() => expect(getOpenUserId(phone)).toBe(server.userId));
  });
});
